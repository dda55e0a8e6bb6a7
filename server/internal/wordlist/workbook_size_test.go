package wordlist_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/wordlist"
)

const (
	// sharedCell holds the workbook's one shared string.
	sharedCell = `<c t="s"><v>0</v></c>`
	numberCell = `<c><v>1</v></c>`
)

// buildRawWorkbook returns a workbook of one sheet, given as the XML of its rows.
func buildRawWorkbook(t testing.TB, rows, sharedString string) []byte {
	t.Helper()
	blank, err := excelize.NewFile().WriteToBuffer()
	require.NoError(t, err)
	source, err := zip.NewReader(bytes.NewReader(blank.Bytes()), int64(blank.Len()))
	require.NoError(t, err)
	parts := map[string]string{
		"xl/worksheets/sheet1.xml": "<worksheet><sheetData>" + rows + "</sheetData></worksheet>",
		"xl/sharedStrings.xml":     `<sst xmlns="` + excelize.NameSpaceSpreadSheet.Value + `"><si><t>` + sharedString + "</t></si></sst>",
	}
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for _, entry := range source.File {
		if _, isReplaced := parts[entry.Name]; !isReplaced {
			require.NoError(t, archive.Copy(entry))
		}
	}
	for name, content := range parts {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		_, err = writer.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func repeatRow(cells string, rowCount int) string {
	return strings.Repeat("<row>"+cells+"</row>", rowCount)
}

// buildLargestList has MaxRows words and a note in each other column.
func buildLargestList(t testing.TB) []byte {
	var rows strings.Builder
	for _, entry := range chinese.ListCommonEntries(wordlist.MaxRows) {
		fmt.Fprintf(&rows, `<row><c t="str"><v>%s</v></c>%s</row>`, entry.Simplified, strings.Repeat(sharedCell, wordlist.MaxColumns-1))
	}
	return buildRawWorkbook(t, rows.String(), "a note of about fifty characters in every column")
}

// buildOversizedWorkbooks returns small files, keyed by the words of their refusal.
func buildOversizedWorkbooks(t testing.TB) map[string][]byte {
	longText := strings.Repeat("好", excelize.TotalCellChars)
	return map[string][]byte{
		"bytes unzipped": buildRawWorkbook(t, repeatRow(numberCell, 700_000), ""),
		"XML elements":   buildRawWorkbook(t, repeatRow(strings.Repeat("<c/>", 10), 100_000), ""),
		"cells in a row": buildRawWorkbook(t, repeatRow(strings.Repeat(sharedCell, excelize.MaxColumns), 1), longText),
		"bytes of text":  buildRawWorkbook(t, repeatRow(strings.Repeat(sharedCell, wordlist.MaxColumns), wordlist.MaxRows), longText),
		"4000000 cells":  buildRawWorkbook(t, repeatRow(`<c r="XFD1"><v>1</v></c>`, 60_000), ""),
	}
}

func TestParseFileReadsTheLargestWorkbookList(t *testing.T) {
	list, err := wordlist.ParseFile(buildLargestList(t), wordlist.Options{})

	require.NoError(t, err)
	assert.Len(t, list.Words, wordlist.MaxRows)
}

func TestParseFileRefusesWorkbookThatExpandsPastALimit(t *testing.T) {
	for expected, data := range buildOversizedWorkbooks(t) {
		_, err := wordlist.ParseFile(data, wordlist.Options{})

		assert.ErrorContains(t, err, expected)
	}
}

func BenchmarkParseWorkbook(b *testing.B) {
	workbooks := buildOversizedWorkbooks(b)
	workbooks["largest list"] = buildLargestList(b)
	workbooks["most numbers"] = buildRawWorkbook(b, repeatRow(sharedCell, 1)+repeatRow(strings.Repeat(numberCell, 10), 47_000), "苹果")
	for name, data := range workbooks {
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				_, _ = wordlist.ParseFile(data, wordlist.Options{})
			}
		})
	}
}
