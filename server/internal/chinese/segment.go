package chinese

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

type tokenKind int

const (
	tokenOther tokenKind = iota
	tokenHan
	tokenNumber
	tokenLatin
)

// token is a word while it is being annotated.
type token struct {
	Word
	kind tokenKind
	// key is what rules match: a word in simplified characters, or else the text itself.
	key     string
	lexeme  *lexeme
	classes wordClass
	// characters holds the simplified character of each syllable. For a number it is the number in words.
	characters []rune
}

// numberPattern matches a time, a fraction, or a decimal with optional thousands separators and percent sign.
var numberPattern = regexp.MustCompile(`^(?:[012]?\d:[0-5]\d\b|\d{1,2}/\d{1,3}\b|(?:\d{1,3}(?:,\d{3})+\b|[0-9０-９]+)(?:[.．][0-9０-９]+)?[%％]?)`)

// boundaryMarks end a clause. Quotation marks and brackets do not.
const boundaryMarks = "，。！？；：、…—,.!?;:\n"

func (l *lexicon) tokenize(text string) []token {
	tokens := make([]token, 0, len(text)/4+1)
	for text != "" {
		kind, length := scanRun(text)
		run := text[:length]
		text = text[length:]
		if kind == tokenHan {
			tokens = l.appendWords(tokens, run)
			continue
		}
		next := token{Word: Word{Text: run}, kind: kind, key: run}
		if kind == tokenNumber {
			next.classes = classNumber
		} else if strings.Contains(boundaryMarks, run) || strings.TrimSpace(run) == "" {
			next.classes = classBoundary
		}
		tokens = append(tokens, next)
	}
	tokens = l.applySplitRules(tokens)
	start := 0
	for index := range tokens {
		tokens[index].Start = start
		start += utf8.RuneCountInString(tokens[index].Text)
	}
	return tokens
}

// applySplitRules replaces each word that a rule rejects, such as 地点 in 高兴地点头, with its characters.
func (l *lexicon) applySplitRules(tokens []token) []token {
	result := make([]token, 0, len(tokens))
	for index, word := range tokens {
		if utf8.RuneCountInString(word.key) == 1 || l.applyRules(tokens, index) != splitAction {
			result = append(result, word)
			continue
		}
		for _, character := range word.Text {
			result = l.appendWords(result, string(character))
		}
	}
	return result
}

// scanRun returns the kind and the byte length of the run that text starts with.
func scanRun(text string) (tokenKind, int) {
	first, size := utf8.DecodeRuneInString(text)
	measureRun := func(continues func(rune) bool) int {
		if length := strings.IndexFunc(text[size:], func(next rune) bool { return !continues(next) }); length >= 0 {
			return size + length
		}
		return len(text)
	}
	switch {
	case IsHan(first):
		return tokenHan, measureRun(IsHan)
	case isDigit(first):
		return tokenNumber, len(numberPattern.FindString(text))
	case unicode.IsLetter(first):
		return tokenLatin, measureRun(func(next rune) bool {
			return !IsHan(next) && (unicode.In(next, unicode.Letter, unicode.Mark, unicode.Digit) || next == '\'')
		})
	case unicode.IsSpace(first) || unicode.IsPunct(first):
		return tokenOther, size
	}
	// An emoji can be several symbols with joiners and modifiers.
	return tokenOther, measureRun(func(next rune) bool { return unicode.In(next, unicode.Symbol, unicode.Mark, unicode.Cf) })
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9' || character >= '０' && character <= '９'
}

// appendWords segments a run of Chinese characters into the sequence of dictionary words with the highest
// unigram probability.
func (l *lexicon) appendWords(tokens []token, run string) []token {
	type step struct {
		offset, end int
		cost        float32
		lexeme      *lexeme
	}
	simplified := l.simplifyCharacters(run)
	steps := make([]step, 0, len(run)/3+1)
	for offset := range simplified {
		steps = append(steps, step{offset: offset})
	}
	length := len(steps)
	steps = append(steps, step{offset: len(simplified)})

	unknownCost := computeWordCost(0)
	for start := length - 1; start >= 0; start-- {
		best := &steps[start]
		best.end, best.cost = start+1, unknownCost+steps[start+1].cost
		for end := start + 1; end <= length; end++ {
			word, isPrefix := l.words[simplified[best.offset:steps[end].offset]]
			if !isPrefix {
				break
			}
			if word != nil && word.cost+steps[end].cost <= best.cost {
				best.end, best.cost, best.lexeme = end, word.cost+steps[end].cost, word
			}
		}
		if end := start + 4; end <= length {
			if word := l.findReduplication(simplified[best.offset:steps[end].offset]); word != nil && word.cost+steps[end].cost < best.cost {
				best.end, best.cost, best.lexeme = end, word.cost+steps[end].cost, word
			}
		}
	}

	for start := 0; start < length; start = steps[start].end {
		size := measureCodePoints(run, steps[start].end-start)
		next := token{Word: Word{Text: run[:size]}, kind: tokenHan, key: run[:size], classes: classHan}
		if word := steps[start].lexeme; word != nil {
			next.key, next.lexeme, next.classes = word.simplified, word, word.classes
		}
		tokens = append(tokens, next)
		run = run[size:]
	}
	return tokens
}

// findReduplication returns a lexeme for four characters that double an adjective: 干干净净 from 干净.
func (l *lexicon) findReduplication(spelling string) *lexeme {
	half := len(spelling) / 2
	first, second := spelling[:half/2], spelling[half:half+half/2]
	if spelling[half/2:half] != first || spelling[half+half/2:] != second || l.words[spelling] != nil {
		return nil
	}
	base := l.words[first+second]
	if base == nil || base.classes&classAdjective == 0 {
		return nil
	}
	firstPinyin, secondPinyin, _ := strings.Cut(base.pinyin, " ")
	if strings.HasSuffix(secondPinyin, "5") && l.words[second] != nil {
		secondPinyin = l.words[second].pinyin
	}
	pinyin := strings.Join([]string{firstPinyin, firstPinyin, secondPinyin, secondPinyin}, " ")
	return &lexeme{simplified: spelling, pinyin: pinyin, cost: base.cost, classes: base.classes}
}

// measureCodePoints returns the byte length of the first count code points of text.
func measureCodePoints(text string, count int) int {
	for offset := range text {
		if count == 0 {
			return offset
		}
		count--
	}
	return len(text)
}

// sharedCharacters occur in simplified words (著名, 乾隆), but standing alone they are traditional forms.
var sharedCharacters = map[string]string{"著": "着", "乾": "干"}

// Simplify converts traditional characters to simplified ones, word by word. The code-point count is kept.
func Simplify(text string) string {
	var simplified strings.Builder
	for _, token := range getLexicon().tokenize(text) {
		simplified.WriteString(cmp.Or(sharedCharacters[token.key], token.key))
	}
	return simplified.String()
}
