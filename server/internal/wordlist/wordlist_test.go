package wordlist_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/traditionalchinese"
	"golang.org/x/text/unicode/norm"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/wordlist"
)

var expectedWords = []string{
	"苹果|píngguǒ|apple", "银行|yínháng|bank", "朋友|péngyou|friend",
	"绿色|lǜsè|green", "一点儿|yìdiǎnr|a little, a bit", "音乐|yīnyuè|music",
}

func formatWords(list wordlist.List) []string {
	lines := []string{}
	for _, word := range list.Words {
		lines = append(lines, word.Text+"|"+chinese.FormatMarked(word.Syllables)+"|"+word.Meaning)
	}
	return lines
}

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return data
}

func parseText(t *testing.T, text string) wordlist.List {
	t.Helper()
	list, err := wordlist.ParseText(text, wordlist.Options{})
	require.NoError(t, err)
	return list
}

func buildWorkbook(t testing.TB, sheets map[string][][]any) []byte {
	t.Helper()
	file := excelize.NewFile()
	for _, name := range []string{"Notes", "Week 1", "Week 2"} {
		_, err := file.NewSheet(name)
		require.NoError(t, err)
		for index, cells := range sheets[name] {
			require.NoError(t, file.SetSheetRow(name, fmt.Sprintf("B%d", index+1), &cells))
		}
	}
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func TestParseFileReadsEveryExportFormat(t *testing.T) {
	for _, name := range []string{
		"anki.txt", "clean.csv", "excel-gb18030.csv", "excel-semicolon-title.csv",
		"excel-unicode.txt", "pleco.txt", "quizlet.txt", "typed-numbered.txt",
	} {
		t.Run(name, func(t *testing.T) {
			list, err := wordlist.ParseFile(readFixture(t, name), wordlist.Options{})
			require.NoError(t, err)
			assert.Equal(t, expectedWords, formatWords(list))
			assert.Empty(t, list.Problems)
		})
	}
}

func TestParseFileCompletesBareWordsFromDictionary(t *testing.T) {
	list, err := wordlist.ParseFile(readFixture(t, "typed-words-only.txt"), wordlist.Options{})
	require.NoError(t, err)
	require.Len(t, list.Words, len(expectedWords))
	for index, line := range formatWords(list) {
		fields := strings.Split(expectedWords[index], "|")
		assert.Contains(t, line, fields[0]+"|"+fields[1]+"|")
	}
	assert.Equal(t, "apple", list.Words[0].Meaning)
}

func TestParseTextIgnoresLayoutVariants(t *testing.T) {
	clean := string(readFixture(t, "clean.csv"))
	for name, text := range map[string]string{
		"carriage returns":      strings.ReplaceAll(clean, "\n", "\r"),
		"decomposed accents":    norm.NFD.String(clean),
		"no header":             clean[strings.Index(clean, "\n"):],
		"space after separator": strings.ReplaceAll(strings.ReplaceAll(clean, ", ", ","), ",", ", "),
		"extra column":          strings.ReplaceAll(clean, "\n", ",checked\n"),
		"empty first column":    "," + strings.ReplaceAll(clean, "\n", "\n,"),
		"separator hint":        "sep=,\n" + clean,
		"code fence":            "```csv\n" + clean + "```\n",
		"Chinese title":         "水果和朋友,,\n,,\n" + clean,
	} {
		t.Run(name, func(t *testing.T) {
			list := parseText(t, text)
			assert.Equal(t, expectedWords, formatWords(list))
			assert.Empty(t, list.Problems)
		})
	}
}

func TestParseTextReadsEntryForms(t *testing.T) {
	for _, text := range []string{
		"苹果 apple\n银行 bank",
		"苹果 - apple\n银行 - bank",
		"苹果：apple\n银行：bank",
		"apple = 苹果\nbank = 银行",
		"苹果 apple, 银行 bank",
		"苹果 apple píngguǒ\n银行 bank yínháng",
		"苹果(ping2 guo3) apple\n银行(yin2 hang2) bank",
		"苹果 (apple)\n银行 (bank)",
		"• 苹果 pingguo apple\n• 银行 yinhang bank",
		"第三课 生词\n1、苹果 píngguǒ n. apple\n2、银行 （名） yínháng bank",
		"生词 拼音 意思\n苹果 pínɡɡuǒ apple\n银行 yínhánɡ bank",
		"生词：苹果、银行",
		"苹果 píngguǒ 名 apple 银行 yínháng 名 bank",
		"第三课\n苹果\npíngguǒ\napple\n\n银行\nyínháng\nbank",
		"苹果，píngguǒ，apple\n银行，yínháng，bank",
		"苹果\tpíngguǒ - apple\n银行\tyínháng - bank",
		"1\t苹果\t蘋果\tpíngguǒ\tn.\tapple\t我吃苹果。\n2\t银行\t銀行\tyínháng\tn.\tbank\t我去银行。",
		"| Chinese | English |\n|---|---|\n| **苹果** | apple |\n| 银行 | bank |",
		"Word,Chinese\napple,苹果\nbank,银行",
	} {
		t.Run(text, func(t *testing.T) {
			list := parseText(t, text)
			assert.Equal(t, expectedWords[:2], formatWords(list))
			assert.Empty(t, list.Problems)
		})
	}
}

func TestParseTextDoesNotPairWordWithNextWordsMeaning(t *testing.T) {
	assert.Equal(t, expectedWords[:2], formatWords(parseText(t, "Apfel\n苹果\nBank\n银行")))
}

func TestCompleteWordAcceptsThePinyinThatImportReturns(t *testing.T) {
	for entries := range slices.Chunk(chinese.ListCommonEntries(8000), wordlist.MaxRows) {
		var text strings.Builder
		for _, entry := range entries {
			fmt.Fprintf(&text, "%s\t%s\tmeaning of it\n", entry.Simplified, chinese.FormatNumbered(entry.Syllables))
		}
		list := parseText(t, text.String())
		assert.Len(t, list.Words, len(entries))
		assert.Empty(t, list.Problems)
		for _, word := range list.Words {
			pinyin := chinese.FormatMarked(word.Syllables)
			completed, isPinyinValid := wordlist.CompleteWord(word.Text, pinyin, "")
			assert.True(t, isPinyinValid, "%s %s", word.Text, pinyin)
			assert.Equal(t, pinyin, chinese.FormatMarked(completed.Syllables))
		}
	}
}

func TestParseTextSplitsEntriesTypedOnOneLine(t *testing.T) {
	assert.Equal(t, expectedWords[:3], formatWords(parseText(t, "苹果 apple 银行 bank 朋友 friend")))
}

func TestParseTextKeepsChineseQuotedInMeaning(t *testing.T) {
	assert.Equal(t, []string{"本|běn|measure word for 书 and magazines"}, formatWords(parseText(t, "本 measure word for 书 and magazines")))
}

func TestParseTextKeepsMeaningThatLooksLikePinyin(t *testing.T) {
	assert.Equal(t, []string{"他|tā|he", "茶|chá|té"}, formatWords(parseText(t, "他 he\n茶 té")))
}

func TestParseTextKeepsEntryThatLooksLikeHeader(t *testing.T) {
	list := parseText(t, "意思,yìsi,meaning\n词,cí,definition")
	assert.Equal(t, []string{"意思|yìsi|meaning", "词|cí|definition"}, formatWords(list))
}

func TestParseTextKeepsBothReadingsOfPolyphone(t *testing.T) {
	list := parseText(t, "长 cháng long\n长 zhǎng to grow")
	assert.Equal(t, []string{"长|cháng|long", "长|zhǎng|to grow"}, formatWords(list))
}

func TestParseTextKeepsRowsBelowUnclosedQuote(t *testing.T) {
	list := parseText(t, "苹果\t\"apple\n银行\tbank")
	assert.Equal(t, []string{`苹果|píngguǒ|"apple`, expectedWords[1]}, formatWords(list))
}

func TestParseTextTakesTitleFromFirstRow(t *testing.T) {
	assert.Equal(t, "Lesson 3", parseText(t, string(readFixture(t, "excel-semicolon-title.csv"))).Title)
}

func TestParseTextListsUnreadableRowsByNumber(t *testing.T) {
	list := parseText(t, "word,pinyin,meaning\n苹果,píngguǒ,apple\n\n,chá,tea\n苹果,píngguǒ,apple\n银行,yínháo,bank\n果银友,,\n")
	assert.Equal(t, expectedWords[:2], formatWords(list))
	assert.Equal(t, []wordlist.Problem{
		{RowNumber: 4, Cause: wordlist.CauseNoChinese, Excerpt: "chá tea"},
		{RowNumber: 5, Cause: wordlist.CauseDuplicate, Excerpt: "苹果 píngguǒ apple"},
		{RowNumber: 6, Cause: wordlist.CausePinyinMismatch, Excerpt: "银行 yínháo bank"},
		{RowNumber: 7, Cause: wordlist.CauseNoMeaning, Excerpt: "果银友"},
	}, list.Problems)
}

func TestParseTextAppliesChosenRoles(t *testing.T) {
	roles := []wordlist.Role{wordlist.RoleWord, wordlist.RoleIgnored, wordlist.RoleMeaning}
	list, err := wordlist.ParseText("苹果,apple,Apfel\n银行,bank,Bank", wordlist.Options{Roles: roles})
	require.NoError(t, err)
	assert.Equal(t, []string{"苹果|píngguǒ|Apfel", "银行|yínháng|Bank"}, formatWords(list))
}

func TestParseFileReadsUTF8WithEmoji(t *testing.T) {
	list, err := wordlist.ParseFile([]byte("苹果,apple 🍎\n银行,bank"), wordlist.Options{})
	require.NoError(t, err)
	assert.Equal(t, []string{"苹果|píngguǒ|apple 🍎", expectedWords[1]}, formatWords(list))
}

func TestParseFileAppliesChosenEncoding(t *testing.T) {
	data, err := traditionalchinese.Big5.NewEncoder().Bytes([]byte("銀行,bank"))
	require.NoError(t, err)
	list, err := wordlist.ParseFile(data, wordlist.Options{Encoding: "big5"})
	require.NoError(t, err)
	assert.Equal(t, []string{"銀行|yínháng|bank"}, formatWords(list))
}

var weeklySheets = map[string][][]any{
	"Notes":  {{"Bring the textbook"}},
	"Week 1": {{"Fruit"}, {}, {"No.", "English", "生词"}, {1, "apple", "苹果"}},
	"Week 2": {{"银行", "bank"}},
}

func TestParseFileReadsFirstSheetWithChinese(t *testing.T) {
	list, err := wordlist.ParseFile(buildWorkbook(t, weeklySheets), wordlist.Options{})
	require.NoError(t, err)
	assert.Equal(t, expectedWords[:1], formatWords(list))
	assert.Equal(t, []string{"Week 1", "Week 2"}, list.Sheets)
}

func TestParseFileReadsChosenSheet(t *testing.T) {
	list, err := wordlist.ParseFile(buildWorkbook(t, weeklySheets), wordlist.Options{Sheet: "Week 2"})
	require.NoError(t, err)
	assert.Equal(t, expectedWords[1:2], formatWords(list))
}

func TestParseFileReadsFormulaErrorAsEmptyCell(t *testing.T) {
	sheets := map[string][][]any{"Week 1": {{"#REF!", "苹果", "apple"}, {2, "银行", "#N/A"}, {3, "朋友", "friend"}}}

	list, err := wordlist.ParseFile(buildWorkbook(t, sheets), wordlist.Options{})

	require.NoError(t, err)
	assert.Equal(t, expectedWords[:3], formatWords(list))
}

func TestParseFileNamesCauseOfRefusal(t *testing.T) {
	var picture bytes.Buffer
	require.NoError(t, png.Encode(&picture, image.NewGray(image.Rect(0, 0, 1, 1))))
	workbook := buildWorkbook(t, weeklySheets)

	for name, testCase := range map[string]struct {
		data   []byte
		reason wordlist.Reason
	}{
		"empty file":         {nil, wordlist.ReasonEmpty},
		"header only":        {[]byte("生词,拼音,意思\n"), wordlist.ReasonEmpty},
		"picture":            {picture.Bytes(), wordlist.ReasonUnsupportedType},
		"PDF":                {[]byte("%PDF-1.7\n"), wordlist.ReasonUnsupportedType},
		"truncated workbook": {workbook[:len(workbook)-100], wordlist.ReasonDamagedWorkbook},
		"grade table":        {[]byte("name,score\nAmara,92\n"), wordlist.ReasonNoChinese},
		"essay":              {[]byte("今天是星期天，我和朋友去了商店。我们买了很多水果。\n"), wordlist.ReasonRunningText},
		"too many bytes":     {make([]byte, wordlist.MaxBytes+1), wordlist.ReasonTooLarge},
		"too many rows":      {bytes.Repeat([]byte("苹果,apple\n"), wordlist.MaxRows+1), wordlist.ReasonTooManyRows},
		"too many in a line": {bytes.Repeat([]byte("苹果、"), wordlist.MaxRows+1), wordlist.ReasonTooManyRows},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := wordlist.ParseFile(testCase.data, wordlist.Options{})
			var refusal *wordlist.Error
			require.ErrorAs(t, err, &refusal)
			assert.Equal(t, testCase.reason, refusal.Reason)
		})
	}
}

func FuzzParseFile(f *testing.F) {
	paths, err := filepath.Glob("testdata/*.[ct]*")
	require.NoError(f, err)
	for _, path := range paths {
		f.Add(readFixture(f, filepath.Base(path)))
	}
	f.Add(buildWorkbook(f, weeklySheets))
	f.Fuzz(func(t *testing.T, data []byte) {
		list, err := wordlist.ParseFile(data, wordlist.Options{})
		if err != nil {
			var refusal *wordlist.Error
			require.ErrorAs(t, err, &refusal)
			return
		}
		for _, word := range list.Words {
			require.True(t, chinese.ContainsHan(word.Text))
			require.True(t, utf8.ValidString(word.Meaning))
			require.NotEmpty(t, word.Meaning)
			require.NotContains(t, word.Meaning, "\x00")
		}
	})
}

func BenchmarkParseFile(b *testing.B) {
	for _, rowCount := range []int{20, wordlist.MaxRows} {
		var file bytes.Buffer
		for _, entry := range chinese.ListCommonEntries(rowCount) {
			fmt.Fprintf(&file, "%s\t%s\t%s\n", entry.Simplified, chinese.FormatMarked(entry.Syllables), entry.ShortMeaning())
		}
		b.Run(fmt.Sprintf("rows=%d", rowCount), func(b *testing.B) {
			for b.Loop() {
				_, err := wordlist.ParseFile(file.Bytes(), wordlist.Options{})
				require.NoError(b, err)
			}
		})
	}
}

func TestParseTextAllocatesNothingPerLineOfUnclosedQuotes(t *testing.T) {
	const lineCount = 50_000
	text := "苹果,apple\n" + strings.Repeat("\"\n", lineCount)

	allocationCount := testing.AllocsPerRun(1, func() { _, _ = wordlist.ParseText(text, wordlist.Options{}) })

	assert.Less(t, int(allocationCount), lineCount/10)
}

// BenchmarkParseMalformedFile reads files of the largest size that hold one word and a repeated filler.
func BenchmarkParseMalformedFile(b *testing.B) {
	for name, filler := range map[string]string{
		"unclosed quotes":  "\"\n",
		"empty rows":       ",,\n",
		"empty lines":      "\n",
		"quoted long rows": "\"" + strings.Repeat("苹果,", 300) + "\n",
		"bracketed words":  strings.Repeat("苹果(a) ", 200) + "\n",
		"markup":           strings.Repeat("<b>,&", 400) + "\n",
		"invalid UTF-8":    strings.Repeat("\xb0\xa1,", 600) + "\n",
	} {
		const firstLine = "苹果\t;,|，；apple\n"
		file := []byte(firstLine + strings.Repeat(filler, (wordlist.MaxBytes-len(firstLine))/len(filler)))
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				_, _ = wordlist.ParseFile(file, wordlist.Options{})
			}
		})
	}
}
