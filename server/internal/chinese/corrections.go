package chinese

import (
	"cmp"
	_ "embed"
	"fmt"
	"math"
	"slices"
	"strings"
)

var (
	//go:embed data/word-readings.txt
	wordReadingsFile string
	//go:embed data/split-words.txt
	splitWordsFile string
	//go:embed data/main-meanings.txt
	mainMeaningsFile string
)

// applyCorrections adapts the generated dictionary to learners. Each data file describes its own format.
func (l *lexicon) applyCorrections() {
	for _, field := range slices.Concat(splitDataLines(wordReadingsFile)...) {
		spelling, pinyin, _ := strings.Cut(field, ":")
		l.requireWord(spelling).pinyin = strings.ReplaceAll(pinyin, "-", " ")
	}
	for _, spelling := range slices.Concat(splitDataLines(splitWordsFile)...) {
		l.requireWord(spelling).cost = float32(math.Inf(1))
	}
	for _, fields := range splitDataLines(mainMeaningsFile) {
		spelling, pinyin, _ := strings.Cut(fields[0], ":")
		word := l.requireWord(spelling)
		word.setMainMeaning(cmp.Or(pinyin, word.pinyin), strings.Join(fields[1:], " "))
	}
}

func (l *lexicon) requireWord(spelling string) *lexeme {
	word := l.words[spelling]
	if word == nil {
		panic(fmt.Sprintf("chinese: corrected word %q is not in the dictionary", spelling))
	}
	return word
}

// setMainMeaning puts meaning first in the record of pinyin that has its first sense, or else in the first
// record of pinyin, and puts that record before the others of the same reading.
func (w *lexeme) setMainMeaning(pinyin, meaning string) {
	senses := strings.Split(meaning, "; ")
	firstIndex := max(0, slices.IndexFunc(w.records, func(r record) bool { return r.pinyin == pinyin }))
	if index := slices.IndexFunc(w.records, func(r record) bool { return r.pinyin == pinyin && containsWord(r.meanings, senses[0]) }); index >= 0 {
		w.records[firstIndex], w.records[index] = w.records[index], w.records[firstIndex]
	}
	meanings := []string{meaning}
	for old := range strings.SplitSeq(w.records[firstIndex].meanings, "/") {
		if rest := slices.DeleteFunc(strings.Split(old, "; "), func(sense string) bool { return slices.Contains(senses, sense) }); len(rest) > 0 {
			meanings = append(meanings, strings.Join(rest, "; "))
		}
	}
	w.records[firstIndex].meanings = strings.Join(meanings, "/")
}
