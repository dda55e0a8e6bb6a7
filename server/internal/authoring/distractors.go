package authoring

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"sync"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/wordlist"
)

const (
	// commonEntryCount bounds distractors to words that a learner may have met.
	commonEntryCount = 3000
	// listWordBonus prefers the lesson's own words, which cannot be ruled out as unfamiliar.
	listWordBonus = 3
)

var (
	glossSeparatorPattern = regexp.MustCompile(`[,;/，；]`)
	glossNotePattern      = regexp.MustCompile(`\([^)]*\)`)
)

// candidate is a word with the dictionary facts that decide whether it is a fair distractor.
type candidate struct {
	text         string
	traditional  string
	syllables    []chinese.Syllable
	partOfSpeech string
	glosses      []string
}

var getCommonCandidates = sync.OnceValue(func() []candidate {
	var candidates []candidate
	for _, entry := range chinese.ListCommonEntries(commonEntryCount) {
		common := newCandidate(wordlist.Word{Text: entry.Simplified, Syllables: entry.Syllables})
		common.traditional = entry.Traditional
		candidates = append(candidates, common)
	}
	return candidates
})

func newCandidate(word wordlist.Word) candidate {
	result := candidate{text: word.Text, traditional: word.Text, syllables: word.Syllables, glosses: listGlosses(word.Meaning)}
	for _, entry := range chinese.Lookup(word.Text) {
		result.partOfSpeech = cmp.Or(result.partOfSpeech, entry.PartOfSpeech)
		result.glosses = append(result.glosses, listGlosses(strings.Join(entry.Meanings, ";"))...)
	}
	return result
}

// getText returns the candidate in the script of word.
func (c candidate) getText(word wordlist.Word) string {
	if chinese.Simplify(word.Text) != word.Text {
		return c.traditional
	}
	return c.text
}

// listGlosses splits a meaning into its senses, in a form in which equal senses compare equal.
func listGlosses(meaning string) []string {
	var glosses []string
	for _, sense := range glossSeparatorPattern.Split(glossNotePattern.ReplaceAllString(strings.ToLower(meaning), ""), -1) {
		if gloss := strings.TrimPrefix(strings.TrimSpace(sense), "to "); gloss != "" {
			glosses = append(glosses, gloss)
		}
	}
	if len(glosses) == 0 && meaning != "" {
		return []string{meaning}
	}
	return glosses
}

func haveCommonGloss(first, second []string) bool {
	return slices.ContainsFunc(first, func(gloss string) bool { return slices.Contains(second, gloss) })
}

// findDistractors returns the words most similar to word that are neither its synonyms nor its homophones.
func (b wordExerciseBuilder) findDistractors(word wordlist.Word, scoreSimilarity func(target, other candidate) int) []string {
	type scoredText struct {
		text  string
		score float64
	}
	target := newCandidate(word)
	var ranking []scoredText
	addCandidate := func(other candidate, bonus int) {
		if !slices.EqualFunc(other.syllables, target.syllables, isSameSyllable) && !haveCommonGloss(other.glosses, target.glosses) {
			// The random fraction only breaks ties.
			ranking = append(ranking, scoredText{other.getText(word), float64(scoreSimilarity(target, other)+bonus) + b.random.Float64()})
		}
	}
	for _, other := range b.words {
		addCandidate(newCandidate(other), listWordBonus)
	}
	for _, other := range getCommonCandidates() {
		addCandidate(other, 0)
	}
	slices.SortFunc(ranking, func(first, second scoredText) int { return cmp.Compare(second.score, first.score) })

	var texts []string
	for _, ranked := range ranking {
		if len(texts) < distractorCount && ranked.text != word.Text && !slices.Contains(texts, ranked.text) {
			texts = append(texts, ranked.text)
		}
	}
	return texts
}

func isSameSyllable(first, second chinese.Syllable) bool {
	return first.Base == second.Base && first.Tone == second.Tone
}

func scoreLengthSimilarity(target, other candidate) int {
	difference := len(target.syllables) - len(other.syllables)
	return -4 * max(difference, -difference)
}

// scoreSoundSimilarity rewards an equal syllable, initial, final or tone at the same index.
func scoreSoundSimilarity(target, other candidate) int {
	score := scoreLengthSimilarity(target, other)
	for index := range min(len(target.syllables), len(other.syllables)) {
		first, second := target.syllables[index], other.syllables[index]
		switch {
		case first.Base == second.Base:
			score += 4
		case getFinal(first) == getFinal(second):
			score += 2
		case first.Base[0] == second.Base[0]:
			score++
		}
		if first.Tone == second.Tone {
			score++
		}
	}
	return score
}

func getFinal(syllable chinese.Syllable) string {
	return strings.TrimLeft(syllable.Base, "bpmfdtnlgkhjqxzcsryw")
}

// scoreFormSimilarity rewards the same part of speech and a character in common.
func scoreFormSimilarity(target, other candidate) int {
	score := scoreLengthSimilarity(target, other)
	if target.partOfSpeech == other.partOfSpeech {
		score += 2
	}
	if strings.ContainsAny(other.text, target.text) {
		score += 2
	}
	return score
}

// findMisspellings replaces one character of word at a time with a common character of the same
// sound, which is the mistake that a pinyin keyboard invites.
func (b wordExerciseBuilder) findMisspellings(word wordlist.Word) []string {
	characters := []rune(word.Text)
	if len(characters) != len(word.Syllables) {
		return nil
	}
	target := newCandidate(word)
	replacements := make([][]string, len(characters))
	for index, syllable := range word.Syllables {
		for _, homophone := range listHomophones(word, syllable) {
			text := string(slices.Replace(slices.Clone(characters), index, index+1, homophone))
			isAcceptedSpelling := text == word.Text || haveCommonGloss(newCandidate(wordlist.Word{Text: text}).glosses, target.glosses)
			if len(replacements[index]) < distractorCount && !isAcceptedSpelling {
				replacements[index] = append(replacements[index], text)
			}
		}
	}

	var texts []string
	for rank := range distractorCount {
		for _, index := range b.random.Perm(len(characters)) {
			if rank < len(replacements[index]) && len(texts) < distractorCount {
				texts = append(texts, replacements[index][rank])
			}
		}
	}
	return texts
}

// listHomophones returns the characters of common words that are read as syllable in any tone,
// those in the same tone first.
func listHomophones(word wordlist.Word, syllable chinese.Syllable) []rune {
	var sameTone, otherTone []rune
	for _, common := range getCommonCandidates() {
		for index, character := range []rune(common.getText(word)) {
			switch {
			case index >= len(common.syllables) || common.syllables[index].Base != syllable.Base:
			case slices.Contains(sameTone, character) || slices.Contains(otherTone, character):
			case common.syllables[index].Tone == syllable.Tone:
				sameTone = append(sameTone, character)
			default:
				otherTone = append(otherTone, character)
			}
		}
	}
	return append(sameTone, otherTone...)
}
