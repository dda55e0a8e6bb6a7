package chinese

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"
)

// Match qualities. A result's score is its quality plus the natural logarithm of its frequency (0 to 15).
const (
	qualityNone     = 0.0
	qualityContains = 1.0
	qualityPrefix   = 8.0
	qualitySense    = 9.0
	qualityExact    = 16.0
	qualityHeadword = 40.0

	rareReadingPenalty = 5.0
	// characterPenalty applies to English queries: a lone character such as 师 is often only part of a word.
	characterPenalty = 1.5
)

// searchRow is a record prepared for matching.
type searchRow struct {
	word   *lexeme
	record *record
	// letters is the pinyin without tones or spaces, and meanings is in lower case.
	letters, meanings string
}

// getSearchRows keeps the lexicon's order, so that a search reads memory sequentially.
var getSearchRows = sync.OnceValue(func() []searchRow {
	var rows []searchRow
	lexemes := getLexicon().lexemes
	for wordIndex := range lexemes {
		word := &lexemes[wordIndex]
		if word.records[0].meanings == "" {
			continue
		}
		for index := range word.records {
			record := &word.records[index]
			rows = append(rows, searchRow{word, record, extractLetters(record.pinyin), strings.ToLower(record.meanings)})
		}
	}
	return rows
})

func extractLetters(pinyin string) string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, pinyin)
}

// Search returns at most limit entries, the best match first. query is Chinese characters in either script,
// pinyin with or without tones, or English.
func Search(query string, limit int) []Entry {
	type result struct {
		row   *searchRow
		score float64
	}
	l := getLexicon()
	rateRow := newMatcher(strings.ToLower(strings.Join(strings.Fields(query), " ")))
	var results []result
	rows := getSearchRows()
	for index := range rows {
		row := &rows[index]
		quality := rateRow(row)
		if quality == qualityNone {
			continue
		}
		score := quality + math.Log1p(float64(row.word.frequency))
		// The frequency is the headword's, which its rarer readings do not deserve.
		if !strings.EqualFold(row.record.pinyin, row.word.pinyin) || row.record.pinyin[0] < 'a' && row.record != &row.word.records[0] {
			score -= rareReadingPenalty
		}
		results = append(results, result{row, score})
	}
	slices.SortStableFunc(results, func(a, b result) int {
		return cmp.Or(cmp.Compare(b.score, a.score), b.row.word.frequency-a.row.word.frequency)
	})

	var entries []Entry
	for _, result := range results {
		if len(entries) >= limit {
			break
		}
		entry := l.newEntry(result.row.word, *result.row.record)
		isListed := slices.ContainsFunc(entries, func(listed Entry) bool {
			return listed.Simplified == entry.Simplified && slices.Equal(listed.Syllables, entry.Syllables)
		})
		if len(entry.Meanings) > 0 && !isListed {
			entries = append(entries, entry)
		}
	}
	return entries
}

func newMatcher(query string) func(*searchRow) float64 {
	if ContainsHan(query) {
		simplified := Simplify(strings.TrimFunc(query, func(character rune) bool { return !IsHan(character) }))
		isPhrase := Lookup(simplified) == nil
		return func(row *searchRow) float64 { return rateHeadword(row.word.simplified, simplified, isPhrase) }
	}
	if !strings.ContainsFunc(query, unicode.IsLetter) {
		return func(*searchRow) float64 { return qualityNone }
	}
	syllables, _ := ParsePinyin(query)
	letters := extractLetters(query)
	if syllables != nil {
		letters = extractLetters(FormatNumbered(syllables))
	}
	english := strings.TrimPrefix(query, "to ")
	// Without tones or separators, "xian" may be one syllable or two.
	if letters == query {
		syllables = nil
	}
	return func(row *searchRow) float64 {
		meaningQuality := rateMeanings(row.meanings, english)
		if meaningQuality >= qualitySense && utf8.RuneCountInString(row.word.simplified) == 1 {
			meaningQuality -= characterPenalty
		}
		return max(ratePinyin(row, letters, syllables), meaningQuality)
	}
}

func rateHeadword(headword, query string, isPhrase bool) float64 {
	switch {
	case headword == query:
		return qualityHeadword
	case strings.HasPrefix(headword, query):
		return qualityPrefix
	case strings.Contains(headword, query):
		return qualityContains
	case isPhrase && strings.Contains(query, headword):
		// A phrase finds its words, the longest first.
		return qualityContains + float64(len(headword))
	}
	return qualityNone
}

// ratePinyin requires the tones and syllable boundaries that were typed. syllables is nil where there are none.
func ratePinyin(row *searchRow, letters string, syllables []Syllable) float64 {
	if !strings.HasPrefix(row.letters, letters) {
		return qualityNone
	}
	if syllables != nil {
		readings := newSyllables(strings.ToLower(row.record.pinyin))
		characters := []rune(row.word.simplified)
		for index, typed := range syllables {
			if index >= len(readings) || !strings.HasPrefix(readings[index].Base, typed.Base) {
				return qualityNone
			}
			hasVariableTone := characters[index] == '一' || characters[index] == '不' || index > 0 && readings[index].Tone == NeutralTone
			if typed.Tone != NeutralTone && typed.Tone != readings[index].Tone && !hasVariableTone {
				return qualityNone
			}
		}
	}
	if row.letters == letters {
		return qualityExact
	}
	return qualityContains
}

// rateMeanings prefers a sense that is exactly the query, and the earlier the better.
func rateMeanings(meanings, query string) float64 {
	if !containsWord(meanings, query) {
		return qualityNone
	}
	senses := strings.FieldsFunc(usageNote.ReplaceAllString(meanings, ""), func(character rune) bool { return character == '/' || character == ';' })
	for index, sense := range senses {
		if strings.TrimPrefix(strings.Trim(sense, " !?"), "to ") == query {
			return max(qualitySense, qualityExact-float64(index))
		}
	}
	return qualityContains
}

func containsWord(text, word string) bool {
	isLetterAt := func(index int) bool {
		return index >= 0 && index < len(text) && text[index] >= 'a' && text[index] <= 'z'
	}
	for start := 0; ; start++ {
		offset := strings.Index(text[start:], word)
		if offset < 0 {
			return false
		}
		start += offset
		if !isLetterAt(start-1) && !isLetterAt(start+len(word)) {
			return true
		}
	}
}
