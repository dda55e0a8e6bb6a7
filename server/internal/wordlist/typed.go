package wordlist

import (
	"regexp"
	"slices"
	"strings"

	"tongzhuo/server/internal/chinese"
)

const (
	edgePunctuation = " -–—=:：,，;；、/|→>"
	// maxStackedLines is a word, its pinyin, its part of speech and its meaning.
	maxStackedLines = 4
	maxQuotedWords  = 1
)

var (
	// A word with its bracketed notes, inside a typed line.
	typedWordPattern = regexp.MustCompile(`[A-Z]?\p{Han}(?:[\p{Han}…]|/\p{Han})*[。！？]?(?:\s?[(（\[【][^()（）\[\]【】]*[)）\]】])*`)
	// The end of one entry and the first character of the next: "apple, 银", "apple 2. 银".
	entryBoundaryPattern = regexp.MustCompile(`(?:[,，、;；]\s*|\s\d{1,3}[.．、)]\s*)(\p{Han})`)
	// "生词：" in front of a list of words.
	listLabelPattern = regexp.MustCompile(`^(?:生词|生詞|词语|詞語|词汇|詞彙|单词|(?i:(?:new )?words|vocab(?:ulary)?))\s*[:：]\s*`)
	// A Chinese definition after a word: "苹果：一种水果".
	definitionPattern = regexp.MustCompile(`^(\p{Han}+)\s*(?:[:：=]|—+| - )\s*(\p{Han}[^、]*)$`)
	// Textbook part-of-speech labels: "n.", "(v.)", "（名）", "形".
	partOfSpeechPattern = regexp.MustCompile(`^(?:[(（\[]?(?i:n|v|adj|adv|pron|prep|conj|num|part|m|mw|interj|aux)\.[)）\]]?|[(（\[]?[名动形副代量数介连助叹]词?[)）\]]?)(?:\s+|$)`)
	sentenceEndPattern  = regexp.MustCompile(`[。！？]`)
)

// splitTypedRows turns free-form lines into rows of word, pinyin and meaning. A line with several
// entries gives several rows with the same number; a line that holds no entry stays as one cell.
func splitTypedRows(lines []row) []row {
	var rows []row
	for _, line := range joinStackedLines(lines) {
		for _, cells := range splitTypedLine(line.joinCells()) {
			rows = append(rows, row{number: line.number, cells: cells})
		}
		if len(rows) > MaxRows+maxPreambleRows {
			break
		}
	}
	return rows
}

// joinStackedLines joins the lines of a list that has each word, pinyin and meaning on a line of its
// own, as text copied from a web page or a PDF does. Every word must have the same number of lines
// below it; in a list with meanings above the words, the last one does not.
func joinStackedLines(lines []row) []row {
	var wordIndexes []int
	for index, line := range lines {
		if text := line.joinCells(); chinese.ContainsHan(text) && (len(wordIndexes) > 0 || !titlePattern.MatchString(text)) {
			wordIndexes = append(wordIndexes, index)
		}
	}
	if len(wordIndexes) < 2 {
		return lines
	}
	entryLineCount := wordIndexes[1] - wordIndexes[0]
	if entryLineCount == 1 || entryLineCount > maxStackedLines || len(lines)-wordIndexes[0] != entryLineCount*len(wordIndexes) {
		return lines
	}

	joined := slices.Clone(lines[:wordIndexes[0]])
	for entry := range slices.Chunk(lines[wordIndexes[0]:], entryLineCount) {
		if _, isWord := parseHeadword(entry[0].joinCells()); !isWord {
			return lines
		}
		merged := row{number: entry[0].number}
		for _, line := range entry {
			merged.cells = append(merged.cells, line.cells...)
		}
		joined = append(joined, merged)
	}
	return joined
}

func splitTypedLine(line string) [][]string {
	if isComment(line) || titlePattern.MatchString(line) || isHeader(row{cells: strings.Fields(line)}) && !hasPinyinAfterWord(line) {
		return [][]string{{line}}
	}
	text := listLabelPattern.ReplaceAllString(numberingPattern.ReplaceAllString(line, ""), "")
	if match := definitionPattern.FindStringSubmatch(text); match != nil {
		return [][]string{{match[1], "", match[2]}}
	}
	if !chinese.ContainsHan(text) || isSentence(text) {
		return [][]string{{line}}
	}

	var entries [][]string
	for _, entry := range splitEntries(text) {
		if hasOnlyWords(entry) {
			for _, word := range typedWordPattern.FindAllString(entry, MaxRows+maxPreambleRows+1) {
				entries = append(entries, []string{word, "", ""})
			}
			continue
		}
		for _, column := range splitSideBySideEntries(entry) {
			entries = append(entries, splitEntry(column))
		}
	}
	return entries
}

// isSentence tells running text from a phrase such as "你好吗？".
func isSentence(text string) bool {
	return sentenceEndPattern.MatchString(text) && !strings.Contains(text, "、") && hasOnlyWords(text) &&
		(strings.ContainsAny(text, "，：") || chinese.CountHan(text) > MaxWordLength)
}

func hasOnlyWords(text string) bool {
	return !hasLetter(typedWordPattern.ReplaceAllString(text, ""))
}

func hasPinyinAfterWord(line string) bool {
	return chinese.ContainsHan(line) && splitEntry(line)[1] != ""
}

func splitEntries(text string) []string {
	// In "apple, 苹果" the comma separates the fields of one entry.
	if firstWord := typedWordPattern.FindStringIndex(text); firstWord[0] > 0 {
		return []string{text}
	}
	var entries []string
	start := 0
	for _, match := range entryBoundaryPattern.FindAllStringSubmatchIndex(text, MaxRows+maxPreambleRows+1) {
		entries = append(entries, text[start:match[0]])
		start = match[2]
	}
	return append(entries, text[start:])
}

// splitSideBySideEntries splits entries with only a space between them, as on a page in two columns.
// A meaning may quote a Chinese word, so a word starts an entry only if its pinyin follows it or
// the text has more words than a meaning would quote.
func splitSideBySideEntries(text string) []string {
	var words [][]int
	for _, bounds := range typedWordPattern.FindAllStringIndex(text, MaxRows+maxPreambleRows+1) {
		if bounds[0] == 0 || text[bounds[0]-1] == ' ' && !partOfSpeechPattern.MatchString(text[bounds[0]:]) {
			words = append(words, bounds)
		}
	}
	if len(words) == 0 || words[0][0] > 0 {
		return []string{text}
	}

	var entries []string
	start := 0
	for index, bounds := range words[1:] {
		end := len(text)
		if index+2 < len(words) {
			end = words[index+2][0]
		}
		followsOtherText := hasLetter(text[words[index][1]:bounds[0]])
		if followsOtherText && (len(words) > maxQuotedWords+1 || splitEntry(text[bounds[0]:end])[1] != "") {
			entries = append(entries, text[start:bounds[0]])
			start = bounds[0]
		}
	}
	return append(entries, text[start:])
}

// splitEntry splits an entry that holds Chinese into word, pinyin and meaning, in whichever order
// they were typed.
func splitEntry(entry string) []string {
	bounds := typedWordPattern.FindStringIndex(entry)
	wordCell := entry[bounds[0]:bounds[1]]
	word, _ := parseHeadword(wordCell)

	pinyin, after := cutPinyin(word.text, entry[bounds[1]:])
	before := strings.Trim(entry[:bounds[0]], edgePunctuation)
	if pinyin == "" {
		pinyin, before = cutPinyin(word.text, before)
	}
	return []string{wordCell, pinyin, strings.TrimSpace(before + " " + after)}
}

// cutPinyin removes the pinyin of word, and any part-of-speech label, from the start or end of text.
func cutPinyin(word, text string) (pinyin, rest string) {
	trimText := func(text string) string {
		return strings.Trim(partOfSpeechPattern.ReplaceAllString(strings.Trim(text, edgePunctuation), ""), edgePunctuation)
	}
	text = trimText(text)
	tokens := strings.SplitAfter(text, " ")
	for count := 1; count <= min(len(tokens), chinese.CountHan(word)+1); count++ {
		prefix := strings.Trim(strings.Join(tokens[:count], ""), edgePunctuation)
		if isPinyinFor(word, prefix) {
			return prefix, trimText(strings.Join(tokens[count:], ""))
		}
	}
	for count := 1; count <= min(len(tokens), chinese.CountHan(word)+1); count++ {
		suffix := strings.Join(tokens[len(tokens)-count:], "")
		if hasLetter(tokens[len(tokens)-count]) && isReadingOf(word, suffix) {
			return suffix, trimText(strings.Join(tokens[:len(tokens)-count], ""))
		}
	}
	return "", text
}

// isPinyinFor also accepts mistyped pinyin of several syllables, which would otherwise become part
// of the meaning. One accented syllable can be a meaning, as in "茶 té".
func isPinyinFor(word, text string) bool {
	syllables, hasTones := parseTonedPinyin(word, text)
	return isReadingOf(word, text) || hasTones && len(syllables) > 1
}
