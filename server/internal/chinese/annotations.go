package chinese

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// AnnotatedWord is a word as the API sends it.
type AnnotatedWord struct {
	Text string `json:"text"`
	// Pinyin has one tone-marked element per code point, and is nil for text that has no reading.
	Pinyin []string `json:"pinyin,omitempty"`
}

// Annotations maps each Chinese string of a response to its words.
type Annotations map[string][]AnnotatedWord

// NewAnnotations annotates those of texts that contain Chinese. The result is never nil.
func NewAnnotations(texts ...string) Annotations {
	annotations := Annotations{}
	annotations.Add(texts...)
	return annotations
}

// Add annotates those of texts that contain Chinese and are not annotated yet.
func (a Annotations) Add(texts ...string) {
	for _, text := range texts {
		a.AddWithReadings(text, nil)
	}
}

// AddWithReadings annotates text with the given readings, which replace an earlier annotation of it.
func (a Annotations) AddWithReadings(text string, readings map[int]string) {
	if _, found := a[text]; found && len(readings) == 0 || !ContainsHan(text) {
		return
	}
	a[text] = ToAnnotatedWords(AnnotateWithReadings(text, readings))
}

// ToAnnotatedWords converts words to the form that the API sends.
func ToAnnotatedWords(words []Word) []AnnotatedWord {
	annotated := make([]AnnotatedWord, len(words))
	for index, word := range words {
		annotated[index].Text = word.Text
		if word.Syllables != nil {
			annotated[index].Pinyin = word.listPinyin(Syllable.Marked)
		}
	}
	return annotated
}

var latinPunctuation = strings.NewReplacer("，", ",", "、", ",", "。", ".", "！", "!", "？", "?", "；", ";", "：", ":",
	"（", "(", "）", ")", "《", "“", "》", "”", "「", "“", "」", "”")

// FormatPinyin writes words as running pinyin with Latin punctuation: "wǒ yào chá."
func FormatPinyin(words []Word) string {
	var text strings.Builder
	needsSpace := false
	for _, word := range words {
		piece := latinPunctuation.Replace(word.Text)
		if word.Syllables != nil {
			piece = FormatMarked(word.Syllables)
		}
		first, _ := utf8.DecodeRuneInString(piece)
		isOpening := unicode.In(first, unicode.Ps, unicode.Pi)
		isSpace := unicode.IsSpace(first)
		if needsSpace && !isSpace && (isOpening || !unicode.IsPunct(first)) {
			text.WriteByte(' ')
		}
		text.WriteString(piece)
		needsSpace = !isOpening && !isSpace
	}
	return text.String()
}
