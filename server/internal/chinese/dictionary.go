package chinese

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"sync"
)

// MeasureWord is a classifier that counts a noun.
type MeasureWord struct {
	Simplified string
	Syllables  []Syllable
}

// Entry is one reading of a dictionary word.
type Entry struct {
	Simplified, Traditional string
	// Syllables show the changed tones of 一 and 不, as annotated text does.
	Syllables    []Syllable
	Meanings     []string
	MeasureWords []MeasureWord
	// Frequency counts the headword, whatever its reading, in about 100 million words.
	Frequency int
	// PartOfSpeech is jieba's tag for the headword ("n", "v", "a", ...), or "".
	PartOfSpeech string
	IsProperNoun bool
}

var (
	// crossReference matches CC-CEDICT's notation for another word: 一點|一点[yi1 dian3].
	crossReference = regexp.MustCompile(`(?:\p{Han}+\|)?(\p{Han}*) ?\[([A-Za-z:1-5 ,·-]+)\]`)
	// vulgarMeaning is left out of a word that has other meanings.
	vulgarMeaning  = regexp.MustCompile(`\(vulgar\)`)
	variantMeaning = regexp.MustCompile(`^(?:(?:\w+ )?variant of|see) (?:\p{Han}+\|)?(\p{Han}+)`)
	usageNote      = regexp.MustCompile(`\([^)]*\)`)
)

// ShortMeaning returns the first sense without its usage notes: "apple".
func (e Entry) ShortMeaning() string {
	if len(e.Meanings) == 0 {
		return ""
	}
	sense, _, _ := strings.Cut(usageNote.ReplaceAllString(e.Meanings[0], ""), ";")
	if sense = strings.ReplaceAll(strings.Join(strings.Fields(sense), " "), " ,", ","); sense != "" {
		return sense
	}
	return strings.Trim(e.Meanings[0], "()")
}

// Lookup returns the entries of word, in either script: the commonest reading first, and surnames and archaic
// readings last. It returns nil for an unknown word.
func Lookup(word string) []Entry {
	l := getLexicon()
	found := cmp.Or(l.words[l.simplifyCharacters(word)], l.words[word])
	if found == nil {
		return nil
	}
	entries := l.listEntries(found)
	if simplified, isShared := sharedCharacters[word]; isShared {
		entries = append(l.listEntries(l.words[simplified]), entries...)
	}
	// 隻 and 只 share a lexeme, but 隻 has only its own meanings.
	isSameSpelling := func(entry Entry) bool { return entry.Traditional == word }
	if slices.ContainsFunc(entries, isSameSpelling) && entries[0].Simplified != word {
		return slices.DeleteFunc(entries, func(entry Entry) bool { return !isSameSpelling(entry) })
	}
	return entries
}

func (l *lexicon) listEntries(word *lexeme) []Entry {
	var preferred, others []Entry
	for _, record := range word.records {
		entry := l.newEntry(word, record)
		switch {
		case len(entry.Meanings) == 0:
		case strings.ToLower(record.pinyin) == word.pinyin && (!entry.IsProperNoun || record.pinyin == word.records[0].pinyin):
			preferred = append(preferred, entry)
		default:
			others = append(others, entry)
		}
	}
	return append(preferred, others...)
}

func (l *lexicon) newEntry(word *lexeme, source record) Entry {
	pinyin := strings.ToLower(source.pinyin)
	// A corrected reading that no record has replaces that of the first record.
	if source == word.records[0] && !slices.ContainsFunc(word.records, func(r record) bool { return strings.EqualFold(r.pinyin, word.pinyin) }) {
		pinyin = word.pinyin
	}
	headword := []token{{Word: Word{Syllables: newSyllables(pinyin)}, kind: tokenHan, key: word.simplified, characters: []rune(word.simplified)}}
	splitPhrases(headword)[0].applyDisplayedChanges()
	for index := range headword[0].Syllables {
		headword[0].Syllables[index].Index = index
	}
	entry := Entry{
		Simplified:   word.simplified,
		Traditional:  source.traditional,
		Syllables:    headword[0].Syllables,
		Meanings:     l.listMeanings(word, source),
		Frequency:    word.frequency,
		PartOfSpeech: word.partOfSpeech,
		IsProperNoun: source.pinyin[0] < 'a',
	}
	for measureWord := range strings.SplitSeq(source.measureWords, ",") {
		if simplified, reading, found := strings.Cut(measureWord, " "); found {
			entry.MeasureWords = append(entry.MeasureWords, MeasureWord{Simplified: simplified, Syllables: newSyllables(reading)})
		}
	}
	return entry
}

// listMeanings replaces "variant of X" with the meanings of X, and drops it where X is the word itself.
func (l *lexicon) listMeanings(word *lexeme, source record) []string {
	var meanings []string
	for meaning := range strings.SplitSeq(source.meanings, "/") {
		variant := variantMeaning.FindStringSubmatch(meaning)
		switch {
		case meaning == "" || vulgarMeaning.MatchString(meaning) && len(meanings) > 0:
		case variant != nil && variant[1] == word.simplified && len(word.records) > 1:
		case variant != nil && meaning == source.meanings && l.words[variant[1]] != nil:
			meanings = strings.Split(l.words[variant[1]].records[0].meanings, "/")
		default:
			meanings = append(meanings, meaning)
		}
	}
	for index, meaning := range meanings {
		meanings[index] = crossReference.ReplaceAllStringFunc(meaning, formatCrossReference)
	}
	return meanings
}

func formatCrossReference(reference string) string {
	parts := crossReference.FindStringSubmatch(reference)
	syllables, err := ParsePinyin(parts[2])
	switch {
	case err != nil:
		return reference
	case parts[1] == "":
		return " " + FormatMarked(syllables)
	}
	return parts[1] + " " + FormatMarked(syllables)
}

// ListReadings returns the distinct readings of character, the commonest first.
func ListReadings(character rune) []Syllable {
	l := getLexicon()
	word := l.words[l.simplifyCharacters(string(character))]
	if word == nil {
		return nil
	}
	readings := []Syllable{newSyllable(word.pinyin)}
	for _, record := range word.records {
		if reading := newSyllable(strings.ToLower(record.pinyin)); !slices.Contains(readings, reading) {
			readings = append(readings, reading)
		}
	}
	return readings
}

// getLexemesByFrequency returns the lexemes that have meanings, the commonest first.
var getLexemesByFrequency = sync.OnceValue(func() []*lexeme {
	l := getLexicon()
	words := make([]*lexeme, 0, len(l.lexemes))
	for index := range l.lexemes {
		if l.lexemes[index].records[0].meanings != "" {
			words = append(words, &l.lexemes[index])
		}
	}
	slices.SortStableFunc(words, func(a, b *lexeme) int { return b.frequency - a.frequency })
	return words
})

// ListCommonEntries returns the first entry of the limit commonest words that are not proper nouns.
func ListCommonEntries(limit int) []Entry {
	l := getLexicon()
	var entries []Entry
	for _, word := range getLexemesByFrequency() {
		if len(entries) >= limit {
			break
		}
		if found := l.listEntries(word); len(found) > 0 && !found[0].IsProperNoun {
			entries = append(entries, found[0])
		}
	}
	return entries
}
