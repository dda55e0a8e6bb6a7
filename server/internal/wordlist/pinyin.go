package wordlist

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tongzhuo/server/internal/chinese"
)

// toTonelessLetters reduces pinyin to lower-case letters without tones, and ü to u.
func toTonelessLetters(pinyin string) string {
	return strings.Map(func(r rune) rune {
		switch {
		case r == 'v':
			return 'u'
		case unicode.IsLetter(r):
			return r
		}
		return -1
	}, norm.NFD.String(strings.ToLower(pinyin)))
}

// isReadingOf reports whether pinyin, ignoring tones, spells a reading of each character of word.
// This tells pinyin from a meaning that happens to be a syllable, as in "他 he".
func isReadingOf(word, pinyin string) bool {
	letters := toTonelessLetters(pinyin)
	// Some readings occur in one word only, as the shi of 钥匙 does.
	if slices.ContainsFunc(chinese.Lookup(word), func(entry chinese.Entry) bool { return isSpelledAs(entry, letters) }) {
		return true
	}
	remainders := []string{letters}
	for _, character := range chinese.Simplify(word) {
		spellings := listSpellings(character)
		var next []string
		for _, remainder := range remainders {
			for _, spelling := range spellings {
				if rest, found := strings.CutPrefix(remainder, spelling); found && !slices.Contains(next, rest) {
					next = append(next, rest)
				}
			}
		}
		remainders = next
	}
	return pinyin != "" && slices.Contains(remainders, "")
}

func listSpellings(character rune) []string {
	if !chinese.IsHan(character) {
		return []string{"", toTonelessLetters(string(character))}
	}
	var spellings []string
	if character == '儿' {
		spellings = append(spellings, "r")
	}
	for _, reading := range chinese.ListReadings(character) {
		spellings = append(spellings, toTonelessLetters(reading.Base))
	}
	return spellings
}

// parseTonedPinyin parses pinyin that has a syllable per character of word and at least one tone.
func parseTonedPinyin(word, pinyin string) ([]chinese.Syllable, bool) {
	syllables, err := chinese.ParsePinyin(strings.Trim(pinyin, "()（）[]/.!?。！？ "))
	if err != nil || len(syllables) != chinese.CountHan(word) {
		return nil, false
	}
	return syllables, slices.ContainsFunc(syllables, func(s chinese.Syllable) bool { return s.Tone != chinese.NeutralTone })
}

// CompleteWord returns the word with the given pinyin and meaning, taking what is missing from the
// dictionary. Pinyin that is not a reading of text is replaced, and isPinyinValid is then false.
func CompleteWord(text, pinyin, meaning string) (word Word, isPinyinValid bool) {
	word = Word{Text: text, Meaning: meaning}
	isPinyinValid = isReadingOf(text, pinyin)
	if syllables, hasTones := parseTonedPinyin(text, pinyin); hasTones && isPinyinValid {
		word.Syllables = syllables
	}

	entries := chinese.Lookup(text)
	entryIndex := findEntry(entries, word.Syllables, pinyin)
	if word.Syllables == nil && entryIndex > 0 {
		word.Syllables = entries[entryIndex].Syllables
	}
	if word.Syllables == nil {
		word.Syllables = chinese.CollectSyllables(chinese.Annotate(text))
	}
	if word.Meaning == "" && len(entries) > 0 {
		word.Meaning = entries[entryIndex].ShortMeaning()
	}
	return word, isPinyinValid || pinyin == ""
}

// findEntry returns the index of the entry with the given syllables, else of the one spelled as
// pinyin without tones, else 0 for the commonest reading.
func findEntry(entries []chinese.Entry, syllables []chinese.Syllable, pinyin string) int {
	numbered, letters := chinese.FormatNumbered(syllables), toTonelessLetters(pinyin)
	if index := slices.IndexFunc(entries, func(entry chinese.Entry) bool {
		return chinese.FormatNumbered(entry.Syllables) == numbered
	}); index >= 0 {
		return index
	}
	return max(0, slices.IndexFunc(entries, func(entry chinese.Entry) bool { return isSpelledAs(entry, letters) }))
}

func isSpelledAs(entry chinese.Entry, tonelessLetters string) bool {
	return toTonelessLetters(chinese.FormatNumbered(entry.Syllables)) == tonelessLetters
}
