package chinese_test

import (
	"os"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/chinese"
)

// readSpan returns the numbered pinyin of the bracketed span of markedText.
func readSpan(markedText string) string {
	before, rest, _ := strings.Cut(markedText, "[")
	span, after, _ := strings.Cut(rest, "]")
	start := utf8.RuneCountInString(before)
	pinyin := chinese.ListNumberedPinyin(chinese.Annotate(before + span + after))
	return strings.Join(strings.Fields(strings.Join(pinyin[start:start+utf8.RuneCountInString(span)], " ")), " ")
}

// readCases returns the rows of a file of marked sentences and their expected pinyin.
func readCases(t *testing.T, path string) [][]string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var cases [][]string
	for _, line := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
		cases = append(cases, strings.Split(line, "\t"))
	}
	return cases
}

func listTexts(words []chinese.Word) []string {
	var texts []string
	for _, word := range words {
		texts = append(texts, word.Text)
	}
	return texts
}

func TestAnnotateReadsReferenceCases(t *testing.T) {
	for _, row := range readCases(t, "testdata/pinyin-cases.tsv") {
		assert.Equal(t, row[1], readSpan(row[0]), row[0])
	}
}

func TestAnnotateReadsLearnerCases(t *testing.T) {
	for _, row := range readCases(t, "testdata/learner-cases.tsv") {
		assert.Equal(t, row[1], readSpan(row[0]), row[0])
	}
}

func TestAnnotateReadsNumbersByTheirUse(t *testing.T) {
	for markedText, expected := range map[string]string{
		"一共[105]元":           "yi4 bai3 ling2 wu3",
		"有[2,000]人":          "liang3 qian1",
		"有[100010]人":         "shi2 wan4 ling2 yi1 shi2",
		"我要[1]个":             "yi2",
		"第[2]课":              "er4",
		"[2]月[1]号":           "er4",
		"三月[1]号":             "yi1",
		"身高[1.75]米":          "yi1 dian3 qi1 wu3",
		"涨了[30%]":            "bai3 fen1 zhi1 san1 shi2",
		"[8:05]上课":           "ba1 dian3 ling2 wu3",
		"吃了[1/3]":            "san1 fen1 zhi1 yi1",
		"有[5000]年的历史":        "wu3 qian1",
		"我住[301]房间":          "san1 ling2 yao1",
		"我有[１２]本书":           "shi2 er4",
		"Lesson [3] is easy": "",
	} {
		assert.Equal(t, expected, readSpan(markedText), markedText)
	}
}

func TestAnnotatePutsWholeNumberOnFirstDigit(t *testing.T) {
	assert.Equal(t, []string{"shi2 er4", "", "ben3"}, chinese.ListNumberedPinyin(chinese.Annotate("12本")))
}

func TestAnnotatePassesLatinTextAndEmojiThrough(t *testing.T) {
	words := chinese.Annotate("我有iPhone和3个App😀")

	assert.Equal(t, []string{"我", "有", "iPhone", "和", "3", "个", "App", "😀"}, listTexts(words))
	assert.Nil(t, words[2].Syllables)
	assert.Nil(t, words[7].Syllables)
}

func TestAnnotateCountsCharacterOutsideBMPOnce(t *testing.T) {
	assert.Len(t, chinese.ListNumberedPinyin(chinese.Annotate("𧒽测试")), 3)
	assert.Equal(t, 3, chinese.CountHan("𧒽测试"))
}

func TestAnnotateJoinsErhuaToItsWord(t *testing.T) {
	assert.Equal(t, []string{"拿", "碗儿", "吧"}, listTexts(chinese.Annotate("拿碗儿吧")))
}

func TestAnnotateJoinsNumeralsIntoWordsOfBoundedLength(t *testing.T) {
	assert.Equal(t, []string{"五十六"}, listTexts(chinese.Annotate("五十六")))
	assert.Len(t, chinese.Annotate(strings.Repeat("九", 80)), 10)
}

func TestAnnotateWithReadingsReplacesOneCharacter(t *testing.T) {
	words := chinese.AnnotateWithReadings("𧒽银行", map[int]string{2: "xíng"})

	assert.Equal(t, []string{"yin2", "xing2"}, chinese.ListNumberedPinyin(words)[1:])
}

func TestAnnotateWithReadingsIgnoresUnusableReadings(t *testing.T) {
	words := chinese.AnnotateWithReadings("好！", map[int]string{0: "xyz", 1: "ma1", 7: "ma1"})

	assert.Equal(t, []string{"hao3", ""}, chinese.ListNumberedPinyin(words))
}

func TestSpokenTonesFollowSandhiAndOptionalNeutralTone(t *testing.T) {
	for text, expected := range map[string][][]int{
		"你好":   {{2}, {3}},
		"你追我赶": {{3}, {1}, {2}, {3}},
		"好，好":  {{3}, {3}},
		"我很好":  {{2, 3}, {2}, {3}},
		"姐姐":   {{3}, {5}},
		"知道":   {{1}, {4, 5}},
		"不是":   {{2}, {4, 5}},
	} {
		var actual [][]int
		for _, syllable := range chinese.CollectSyllables(chinese.Annotate(text)) {
			actual = append(actual, syllable.SpokenTones.List())
		}
		assert.Equal(t, expected, actual, text)
	}
}

func TestResolveSpokenTonesAcceptsChangedToneOfDictionaryPinyin(t *testing.T) {
	syllables, err := chinese.ResolveSpokenTones("不对！", []string{"bu4", "dui4"})

	require.NoError(t, err)
	assert.True(t, syllables[0].SpokenTones.Contains(2))
}

func TestResolveSpokenTonesRejectsWrongSyllableCount(t *testing.T) {
	_, err := chinese.ResolveSpokenTones("你好", []string{"ni3"})

	assert.ErrorContains(t, err, "2 Chinese characters")
}

func TestNewAnnotationsSkipsTextWithoutChinese(t *testing.T) {
	expected := chinese.Annotations{"茶。": {{Text: "茶", Pinyin: []string{"chá"}}, {Text: "。"}}}

	assert.Equal(t, expected, chinese.NewAnnotations("茶。", "tea", ""))
}

func TestFormatPinyinGroupsWordsAndConvertsPunctuation(t *testing.T) {
	assert.Equal(t, "tā shuō: “wǒ qù xī'ān.”", chinese.FormatPinyin(chinese.Annotate("他说：“我去西安。”")))
}

func TestSimplifyConvertsByWord(t *testing.T) {
	assert.Equal(t, "他看着著名的乾隆，头发干了", chinese.Simplify("他看著著名的乾隆，頭髮乾了"))
}
