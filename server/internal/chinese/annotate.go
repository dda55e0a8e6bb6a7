package chinese

import (
	"fmt"
	"strings"
	"unicode/utf8"
)

// Word is a dictionary word, a number, or a piece of other text such as a Latin word or a punctuation mark.
type Word struct {
	Text string
	// Start is the code-point index of the word in the annotated text.
	Start int
	// Syllables has one element per character of a Chinese word. Every syllable of a number has the Index of
	// its first digit. It is nil for other text.
	Syllables []Syllable
}

// Annotate splits text into words and reads them. The words concatenate back to text.
func Annotate(text string) []Word {
	return AnnotateWithReadings(text, nil)
}

// AnnotateWithReadings is Annotate with the pinyin of some characters given, by code-point index. A reading
// that is not one syllable of pinyin, or whose index is not a Chinese character, is ignored.
func AnnotateWithReadings(text string, readings map[int]string) []Word {
	overrides := make(map[int]Syllable, len(readings))
	for index, typed := range readings {
		if syllables, err := ParsePinyin(typed); err == nil && len(syllables) == 1 {
			overrides[index] = syllables[0]
		}
	}
	return getLexicon().annotate(text, overrides)
}

// ResolveSpokenTones returns the syllables of text when each Chinese character has the given pinyin.
// numberedPinyin has one element per Chinese character.
func ResolveSpokenTones(text string, numberedPinyin []string) ([]Syllable, error) {
	if count := CountHan(text); count != len(numberedPinyin) {
		return nil, fmt.Errorf("text has %d Chinese characters but numberedPinyin has %d syllables", count, len(numberedPinyin))
	}
	overrides := map[int]Syllable{}
	for index, character := range []rune(text) {
		if !IsHan(character) {
			continue
		}
		typed := numberedPinyin[len(overrides)]
		syllables, err := ParsePinyin(typed)
		if err != nil || len(syllables) != 1 {
			return nil, fmt.Errorf("%w: %q is not one syllable", ErrInvalidPinyin, typed)
		}
		overrides[index] = syllables[0]
	}
	resolved := make([]Syllable, 0, len(overrides))
	for _, syllable := range CollectSyllables(getLexicon().annotate(text, overrides)) {
		if _, isGiven := overrides[syllable.Index]; isGiven {
			resolved = append(resolved, syllable)
		}
	}
	return resolved, nil
}

func (l *lexicon) annotate(text string, overrides map[int]Syllable) []Word {
	tokens := l.tokenize(text)
	for index := range tokens {
		switch tokens[index].kind {
		case tokenHan:
			l.readWord(tokens, index)
		case tokenNumber:
			readNumber(tokens, index)
		}
	}
	// The first pass lets 一 and 不 see a given neighbour; the second restores given tones that were changed.
	applyOverrides(tokens, overrides)
	phrases := splitPhrases(tokens)
	for _, phrase := range phrases {
		phrase.applyDisplayedChanges()
	}
	replacedTones := applyOverrides(tokens, overrides)
	for _, phrase := range phrases {
		l.applySpokenChanges(phrase)
	}
	for syllable, tone := range replacedTones {
		syllable.SpokenTones |= newToneSet(tone)
	}
	return joinTokens(tokens)
}

func (l *lexicon) readWord(tokens []token, index int) {
	word := &tokens[index]
	word.characters = []rune(word.key)
	pinyin := l.traditionalReadings[word.Text]
	if pinyin == "" {
		pinyin = l.applyRules(tokens, index)
	}
	switch {
	case pinyin != "" && pinyin != splitAction:
	case word.isAmbiguousCharacter():
		pinyin = l.predictReading(tokens, index)
	case word.lexeme != nil:
		pinyin = word.lexeme.pinyin
	default:
		return
	}
	word.Syllables = newSyllables(pinyin)
	for offset := range word.Syllables {
		word.Syllables[offset].Index = word.Start + offset
	}
}

// applyOverrides sets the given readings. It returns the tone that it replaced on each 一 and 不, because
// pinyin that gives their dictionary tone is still spoken with the changed one.
func applyOverrides(tokens []token, overrides map[int]Syllable) map[*Syllable]int {
	if len(overrides) == 0 {
		return nil
	}
	replacedTones := map[*Syllable]int{}
	for index := range tokens {
		word := &tokens[index]
		for offset, character := range word.characters {
			override, found := overrides[word.Start+offset]
			if !found || word.kind != tokenHan {
				continue
			}
			if word.Syllables == nil {
				word.Syllables = make([]Syllable, 1)
			}
			syllable := &word.Syllables[offset]
			if character == '一' || character == '不' {
				replacedTones[syllable] = syllable.Tone
			}
			*syllable = override
			syllable.Index = word.Start + offset
		}
	}
	return replacedTones
}

// joinTokens converts tokens to words. It joins the suffix 儿 to its word, and the parts of a numeral such as 五十六.
func joinTokens(tokens []token) []Word {
	// The bound keeps a long run of numerals linear in time, and breakable across lines.
	const maxNumeralLength = 8
	words := make([]Word, 0, len(tokens))
	for index, token := range tokens {
		previous := getToken(tokens, index-1)
		isSuffix := isErhua(token.Syllables) && !isErhua(previous.Syllables)
		continuesNumeral := previous.kind == tokenHan && isNumeral(previous.key) && isNumeral(token.key) &&
			len(words[len(words)-1].Syllables) < maxNumeralLength
		if previous.kind == tokenHan && previous.Syllables != nil && (isSuffix || continuesNumeral) {
			last := &words[len(words)-1]
			last.Text += token.Text
			last.Syllables = append(last.Syllables, token.Syllables...)
			continue
		}
		words = append(words, token.Word)
	}
	return words
}

func isNumeral(word string) bool {
	return !strings.ContainsFunc(word, func(character rune) bool { return !strings.ContainsRune(numerals+"百千万亿", character) })
}

func isErhua(syllables []Syllable) bool {
	return len(syllables) == 1 && syllables[0].Base == erhuaBase
}

// CollectSyllables returns the syllables of words in order.
func CollectSyllables(words []Word) []Syllable {
	var syllables []Syllable
	for _, word := range words {
		syllables = append(syllables, word.Syllables...)
	}
	return syllables
}

// ListNumberedPinyin returns one element per code point of words: numbered pinyin, or "" where there is none.
// The first digit of a number carries its whole reading.
func ListNumberedPinyin(words []Word) []string {
	pinyin := []string{}
	for _, word := range words {
		pinyin = append(pinyin, word.listPinyin(Syllable.Numbered)...)
	}
	return pinyin
}

func (w Word) listPinyin(format func(Syllable) string) []string {
	parts := make([][]string, utf8.RuneCountInString(w.Text))
	for _, syllable := range w.Syllables {
		parts[syllable.Index-w.Start] = append(parts[syllable.Index-w.Start], format(syllable))
	}
	pinyin := make([]string, len(parts))
	for index, part := range parts {
		pinyin[index] = strings.Join(part, " ")
	}
	return pinyin
}
