package speech

import (
	"strings"
	"unicode"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/speech/phoneme"
)

const (
	// MaxSyllableCount is the length limit of a text that a learner reads aloud.
	MaxSyllableCount = 400
	// maxTranscriptSyllableCount is more than anyone says in MaxDuration.
	maxTranscriptSyllableCount = 1000
	// maxWordSyllableCount is the longest reference that is calibrated as an isolated word.
	maxWordSyllableCount = 4

	// placeholderCharacter stands in for bare pinyin. No sandhi rule singles it out.
	placeholderCharacter = "口"
)

// boundary is what separates a syllable from the next one.
type boundary int

const (
	withinWord boundary = iota
	betweenWords
	// optionalBreak allows a pause: spaces, quotation marks, list commas and foreign words.
	optionalBreak
	// clauseBreak and sentenceBreak must be audible.
	clauseBreak
	sentenceBreak
)

// character is one row of the result.
type character struct {
	hanzi, pinyin string
}

// syllable is one spoken syllable. It has a second character if it ends in erhua.
type syllable struct {
	characters  []character
	initial     phoneme.Initial
	final       phoneme.Final
	printedTone int
	spokenTones chinese.ToneSet
	boundary    boundary
}

func (s syllable) hasErhua() bool { return len(s.characters) > 1 }

func (s syllable) listStates() []int {
	states := append(s.initial.ListStates(), s.final.ListStates()...)
	if s.hasErhua() {
		states = append(states, phoneme.Rhotic.ListStates()...)
	}
	return states
}

// getDefaultTone returns the printed tone, unless sandhi must change it.
func (s syllable) getDefaultTone() int {
	if s.spokenTones.Contains(s.printedTone) {
		return s.printedTone
	}
	return s.spokenTones.List()[0]
}

// Reference is the text that a recording is scored against.
type Reference struct {
	syllables    []syllable
	isTranscript bool
}

// NewReference returns the reference for reading the annotated words aloud.
func NewReference(words []chinese.Word) (Reference, error) {
	return buildReference(words, MaxSyllableCount)
}

// NewTranscriptReference returns the reference for free speech. The transcriber chose the
// punctuation, so the learner need not pause at it.
func NewTranscriptReference(words []chinese.Word) (Reference, error) {
	reference, err := buildReference(words, maxTranscriptSyllableCount)
	reference.isTranscript = true
	return reference, err
}

// NewPinyinReference returns the reference for text with one given syllable of numbered pinyin
// per Chinese character. With empty text, the result's hanzi are empty.
func NewPinyinReference(text string, numberedPinyin []string) (Reference, error) {
	isBare := text == ""
	if isBare {
		text = strings.Repeat(placeholderCharacter, len(numberedPinyin))
	}
	given, err := chinese.ResolveSpokenTones(text, numberedPinyin)
	if err != nil {
		return Reference{}, newError(CodeInvalidPinyin, "%v", err)
	}
	words := chinese.Annotate(text)
	for index, word := range words {
		count := chinese.CountHan(word.Text)
		words[index].Syllables, given = given[:count], given[count:]
		if isBare {
			words[index].Text = ""
		}
	}
	return NewReference(words)
}

func buildReference(words []chinese.Word, maxSyllableCount int) (Reference, error) {
	var reference Reference
	for _, word := range words {
		if err := reference.appendWord(word); err != nil {
			return Reference{}, err
		}
	}
	switch count := len(reference.syllables); {
	case count == 0:
		return Reference{}, newError(CodeEmptyReference, "reference has no Chinese syllables")
	case count > maxSyllableCount:
		return Reference{}, newError(CodeReferenceTooLong, "reference has %d syllables; the limit is %d", count, maxSyllableCount)
	}
	return reference, nil
}

func (r *Reference) appendWord(word chinese.Word) error {
	for index, reading := range word.Syllables {
		row := character{hanzi: getHanzi(word, index), pinyin: reading.Marked()}
		if last := len(r.syllables) - 1; reading.Base == "r" && last >= 0 && !r.syllables[last].hasErhua() {
			r.syllables[last].characters = append(r.syllables[last].characters, row)
			continue
		}
		initial, final, err := phoneme.Split(reading.Base)
		if err != nil {
			return newError(CodeInvalidPinyin, "%v", err)
		}
		if len(reading.SpokenTones.List()) == 0 {
			return newError(CodeInvalidPinyin, "syllable %q has no spoken tones", reading.Base)
		}
		r.syllables = append(r.syllables, syllable{
			characters: []character{row}, initial: initial, final: final,
			printedTone: reading.Tone, spokenTones: reading.SpokenTones,
		})
	}
	if last := len(r.syllables) - 1; last >= 0 {
		r.syllables[last].boundary = max(r.syllables[last].boundary, classifyBoundary(word))
	}
	return nil
}

// getHanzi returns the character of the word's syllable at index. A number has no character per
// syllable, so its first syllable carries all of its digits.
func getHanzi(word chinese.Word, index int) string {
	characters := []rune(word.Text)
	offset := word.Syllables[index].Index - word.Start
	if offset >= 0 && offset < len(characters) && chinese.IsHan(characters[offset]) {
		return string(characters[offset])
	}
	if index == 0 {
		return word.Text
	}
	return ""
}

func classifyBoundary(word chinese.Word) boundary {
	switch {
	case len(word.Syllables) > 0:
		return betweenWords
	case strings.ContainsFunc(word.Text, unicode.IsLetter):
		return optionalBreak
	case strings.ContainsAny(word.Text, "。！？；.!?;"):
		return sentenceBreak
	case strings.ContainsAny(word.Text, "，,"):
		return clauseBreak
	default:
		return optionalBreak
	}
}

// isWord reports whether the reference is a character or word, which is said in citation form.
func (r Reference) isWord() bool {
	return len(r.syllables) <= maxWordSyllableCount
}
