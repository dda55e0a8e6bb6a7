package chinese

import (
	"slices"
	"strings"
	"unicode"
)

const (
	terminators = "。！？!?.．｡"
	// closingQuotes may end a sentence; the other closing marks enclose a part of one.
	closingQuotes = "”’」』\""
)

var closingMarks = map[rune]rune{
	'“': '”', '‘': '’', '「': '」', '『': '』', '"': '"', '《': '》', '〈': '〉', '（': '）', '(': ')', '【': '】', '[': ']',
}

// SplitSentences returns the sentences of text, trimmed. A line break always ends a sentence. Quotations,
// titles and brackets are never split, and a quotation stays with the words that attribute it.
func SplitSentences(text string) []string {
	var sentences []string
	for line := range strings.FieldsFuncSeq(text, func(character rune) bool { return character == '\n' || character == '\r' }) {
		for rest := []rune(line); len(rest) > 0; {
			end := findSentenceEnd(rest)
			if sentence := strings.TrimSpace(string(rest[:end])); sentence != "" {
				sentences = append(sentences, sentence)
			}
			rest = rest[end:]
		}
	}
	return sentences
}

// findSentenceEnd returns the length of the first sentence of line.
func findSentenceEnd(line []rune) int {
	for index := 0; index < len(line); index++ {
		if closingIndex := findClosingMark(line, index); closingIndex > 0 {
			if endsWithQuotation(line, index, closingIndex) {
				return skipTrailingMarks(line, closingIndex)
			}
			index = closingIndex
		} else if isTerminator(line, index) {
			return skipTrailingMarks(line, index)
		}
	}
	return len(line)
}

// findClosingMark returns the index of the mark that closes the one at index, or 0. The search is bounded,
// so that a mark left open does not swallow a whole essay.
func findClosingMark(line []rune, index int) int {
	const maxEnclosedLength = 200
	closing, isOpening := closingMarks[line[index]]
	if !isOpening {
		return 0
	}
	for end := index + 1; end < min(len(line), index+maxEnclosedLength); end++ {
		if line[end] == closing {
			return end
		}
		if line[end] == line[index] {
			break
		}
	}
	return 0
}

// endsWithQuotation reports whether the enclosed text is a complete quotation that nothing continues.
func endsWithQuotation(line []rune, openingIndex, closingIndex int) bool {
	if !strings.ContainsRune(closingQuotes, line[closingIndex]) || !strings.ContainsRune(terminators+"…", line[closingIndex-1]) {
		return false
	}
	if openingIndex > 0 {
		return strings.ContainsRune("：:，,", line[openingIndex-1])
	}
	const maxAttributionLength = 14
	following := line[closingIndex+1 : min(len(line), closingIndex+1+maxAttributionLength)]
	if clauseEnd := slices.IndexFunc(following, unicode.IsPunct); clauseEnd >= 0 {
		following = following[:clauseEnd]
	}
	return !strings.ContainsAny(string(following), "说說问問道答喊叫想是")
}

// isTerminator excludes the full stop of 1.75, example.com and a leading list number.
func isTerminator(line []rune, index int) bool {
	if line[index] != '.' && line[index] != '．' {
		return strings.ContainsRune(terminators, line[index])
	}
	isListNumber := index > 0 && index <= 2 && isDigit(line[0]) && isDigit(line[index-1])
	isInsideWord := index > 0 && index+1 < len(line) && isAlphanumeric(line[index-1]) && isAlphanumeric(line[index+1])
	isEllipsis := index > 0 && line[index-1] == '.' || index+1 < len(line) && line[index+1] == '.'
	return !isListNumber && !isInsideWord && !isEllipsis
}

func isAlphanumeric(character rune) bool {
	return isDigit(character) || unicode.Is(unicode.Latin, character)
}

// skipTrailingMarks returns the index after the terminators, closing marks and emoji that follow index.
func skipTrailingMarks(line []rune, index int) int {
	end := index + 1
	for end < len(line) && (strings.ContainsRune(terminators+"…", line[end]) ||
		unicode.In(line[end], unicode.Pe, unicode.Pf, unicode.So, unicode.Sk, unicode.Mark, unicode.Cf)) {
		end++
	}
	return end
}
