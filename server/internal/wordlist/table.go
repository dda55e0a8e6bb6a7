package wordlist

import (
	"encoding/csv"
	"slices"
	"strings"

	"tongzhuo/server/internal/chinese"
)

// maxRecordLines bounds a quoted field, so that an unclosed quote cannot consume the rows below it.
const maxRecordLines = 8

var separators = []rune{'\t', ';', ',', '|', '，', '；'}

// row is a line or spreadsheet row with cleaned cells, at least one of which holds a letter.
type row struct {
	number int
	cells  []string
}

func (r row) getCell(index int) string {
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

func (r row) getFilledCells() []string {
	return slices.DeleteFunc(slices.Clone(r.cells), func(cell string) bool { return cell == "" })
}

func (r row) joinCells() string { return strings.Join(r.getFilledCells(), " ") }

func appendRow(rows []row, number int, rawCells []string) []row {
	if !slices.ContainsFunc(rawCells, hasLetter) {
		return rows
	}
	cells := make([]string, min(len(rawCells), MaxColumns))
	for index := range cells {
		cells[index] = cleanCell(rawCells[index])
	}
	if !slices.ContainsFunc(cells, hasLetter) {
		return rows
	}
	return append(rows, row{number: number, cells: cells})
}

// splitLines splits lines by the separator that gives the most table rows. When no separator does
// so for most lines with Chinese, each line becomes a row of one cell.
func splitLines(lines []string) []row {
	var bestRows []row
	for index, line := range lines {
		bestRows = appendRow(bestRows, index+1, []string{line})
	}
	bestCount := countRows(bestRows, func(r row) bool { return chinese.ContainsHan(r.cells[0]) }) / 2

	for _, separator := range separators {
		if !slices.ContainsFunc(lines, func(line string) bool { return strings.ContainsRune(line, separator) }) {
			continue
		}
		rows := readRecords(lines, separator)
		count := countRows(rows, isTableRow)
		if slices.ContainsFunc(rows, isHeader) {
			count = len(rows)
		}
		if count > bestCount {
			bestRows, bestCount = rows, count
		}
	}
	return bestRows
}

func countRows(rows []row, matches func(row) bool) int {
	count := 0
	for _, r := range rows {
		if matches(r) {
			count++
		}
	}
	return count
}

// isTableRow reports whether a row has a word in a cell of its own and a cell without Chinese.
func isTableRow(r row) bool {
	hasWord, hasOtherCell := false, false
	for _, cell := range r.cells {
		_, isWord := parseHeadword(cell)
		hasWord = hasWord || isWord
		hasOtherCell = hasOtherCell || (cell != "" && !chinese.ContainsHan(cell))
	}
	return hasWord && hasOtherCell
}

func readRecords(lines []string, separator rune) []row {
	var rows []row
	for index := 0; index < len(lines); index++ {
		cells, lineCount := readRecord(lines[index:min(index+maxRecordLines, len(lines))], separator)
		rows = appendRow(rows, index+1, cells)
		index += lineCount - 1
	}
	return rows
}

// readRecord reads the record that starts at lines[0]. Quizlet and Pleco do not quote fields, so a
// line that is not valid CSV keeps its quotation marks as text.
func readRecord(lines []string, separator rune) (cells []string, lineCount int) {
	// Only lines with a letter count against MaxRows, so the others must cost no CSV reader.
	if strings.Contains(lines[0], `"`) && slices.ContainsFunc(lines, hasLetter) {
		reader := csv.NewReader(strings.NewReader(strings.Join(lines, "\n")))
		reader.Comma = separator
		reader.TrimLeadingSpace = separator != '\t'
		if record, err := reader.Read(); err == nil {
			return record, 1 + strings.Count(strings.Join(record, ""), "\n")
		}
	}
	if !hasLetter(lines[0]) {
		return nil, 1
	}
	return strings.SplitN(lines[0], string(separator), MaxColumns), 1
}
