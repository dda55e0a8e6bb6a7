package chinese

import (
	"strconv"
	"strings"
)

// NeutralTone is the tone number of an unstressed syllable.
const NeutralTone = 5

// erhuaBase is the base of the suffix 儿, which merges into the syllable before it.
const erhuaBase = "r"

// ToneSet is a set of tone numbers from 1 to 5.
type ToneSet uint8

func newToneSet(tones ...int) ToneSet {
	var set ToneSet
	for _, tone := range tones {
		set |= 1 << tone
	}
	return set
}

// Contains reports whether tone is in the set.
func (s ToneSet) Contains(tone int) bool {
	return tone >= 1 && tone <= NeutralTone && s&(1<<tone) != 0
}

// List returns the tones in ascending order.
func (s ToneSet) List() []int {
	var tones []int
	for tone := 1; tone <= NeutralTone; tone++ {
		if s.Contains(tone) {
			tones = append(tones, tone)
		}
	}
	return tones
}

// Syllable is the reading of one character.
type Syllable struct {
	// Base is lower-case pinyin without a tone, with "v" for ü. The erhua suffix is "r".
	Base string
	// Tone is the tone that textbooks print: 一 and 不 show their changed tone, third-tone sandhi is not shown.
	Tone int
	// SpokenTones are the tones that a speaker may correctly use here.
	SpokenTones ToneSet
	// Index is the code-point index of the character in the annotated text.
	Index int
}

// newSyllable converts trusted numbered pinyin such as "lv4".
func newSyllable(numbered string) Syllable {
	tone := int(numbered[len(numbered)-1] - '0')
	return Syllable{Base: numbered[:len(numbered)-1], Tone: tone, SpokenTones: newToneSet(tone)}
}

// newSyllables converts trusted numbered pinyin such as "ni3 hao3".
func newSyllables(numbered string) []Syllable {
	syllables := make([]Syllable, 0, strings.Count(numbered, " ")+1)
	for syllable := range strings.FieldsSeq(numbered) {
		syllables = append(syllables, newSyllable(syllable))
	}
	return syllables
}

// Numbered returns the syllable with a tone digit: "lv4".
func (s Syllable) Numbered() string {
	return s.Base + strconv.Itoa(s.Tone)
}

// toneMarks holds each letter's forms for tones 1 to 5.
var toneMarks = map[byte][5]string{
	'a': {"ā", "á", "ǎ", "à", "a"},
	'e': {"ē", "é", "ě", "è", "e"},
	'i': {"ī", "í", "ǐ", "ì", "i"},
	'o': {"ō", "ó", "ǒ", "ò", "o"},
	'u': {"ū", "ú", "ǔ", "ù", "u"},
	'v': {"ǖ", "ǘ", "ǚ", "ǜ", "ü"},
	'm': {"m̄", "ḿ", "m̌", "m̀", "m"},
	'n': {"n̄", "ń", "ň", "ǹ", "n"},
}

// Marked returns the syllable with a tone mark: "lǜ".
func (s Syllable) Marked() string {
	index := strings.IndexAny(s.Base, "aeo")
	if index < 0 {
		index = strings.LastIndexAny(s.Base, "iuv")
	}
	if index < 0 {
		index = strings.IndexAny(s.Base, "mn")
	}
	if index < 0 || s.Tone < 1 || s.Tone > NeutralTone {
		return s.Base
	}
	return strings.ReplaceAll(s.Base[:index], "v", "ü") + toneMarks[s.Base[index]][s.Tone-1] + s.Base[index+1:]
}

// FormatMarked writes syllables as one word, with an apostrophe before a vowel: "xī'ān".
func FormatMarked(syllables []Syllable) string {
	var word strings.Builder
	for index, syllable := range syllables {
		if index > 0 && startsWithVowel(syllable.Base) {
			word.WriteByte('\'')
		}
		word.WriteString(syllable.Marked())
	}
	return word.String()
}

// FormatNumbered writes syllables with tone digits and spaces: "xi1 an1".
func FormatNumbered(syllables []Syllable) string {
	parts := make([]string, len(syllables))
	for index, syllable := range syllables {
		parts[index] = syllable.Numbered()
	}
	return strings.Join(parts, " ")
}

func startsWithVowel(base string) bool {
	return base != "" && strings.ContainsRune("aeo", rune(base[0]))
}
