package authoring

import (
	"math/rand/v2"
	"slices"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/wordlist"
)

const (
	maxPairsPerMatch = 5
	maxItemsPerSkill = 4
	distractorCount  = 3
	// Two characters have a single wrong order, which the shuffle would give away.
	minOrderChipCount = 3
	// maxTileLength is the contract's limit for a side of a matching pair.
	maxTileLength = 100
)

// Instructions that the app translates.
const (
	promptKeyWordHeard       = "chooseWordHeard"
	promptKeyWordForMeaning  = "chooseWordForMeaning"
	promptKeySpelling        = "chooseSpelling"
	promptKeyOrderCharacters = "orderCharacters"
)

// BuildWordExercises returns exercises that cover all four skills, using only the dictionary. Every
// word appears in a matching exercise; up to maxItemsPerSkill words per skill get an exercise of
// their own. None of the exercises needs AI marking.
func BuildWordExercises(words []wordlist.Word, random *rand.Rand) []contract.ExerciseContent {
	if len(words) == 0 {
		return nil
	}
	builder := wordExerciseBuilder{words: words, random: random}
	exercises := builder.buildMatches()

	buildFunctions := []func(wordlist.Word) contract.ExerciseContent{
		builder.buildListening, builder.buildReading, builder.buildWriting, builder.buildSpeaking,
	}
	itemsPerSkill := min(maxItemsPerSkill, divideRoundingUp(len(words), len(buildFunctions)))
	queue := builder.shuffleWords()
	for skillIndex, buildExercise := range buildFunctions {
		for itemIndex := range itemsPerSkill {
			word := queue[(skillIndex*itemsPerSkill+itemIndex)%len(queue)]
			exercises = append(exercises, buildExercise(word))
		}
	}
	return exercises
}

// BuildMeaningChoice returns an exercise that gives the word's meaning and offers similar words.
func BuildMeaningChoice(word wordlist.Word, random *rand.Rand) contract.ExerciseContent {
	return wordExerciseBuilder{random: random}.buildReading(word)
}

type wordExerciseBuilder struct {
	words  []wordlist.Word
	random *rand.Rand
}

// shuffleWords puts last the words that a device voice would read differently from the teacher's
// pinyin, because listening exercises take their words from the front.
func (b wordExerciseBuilder) shuffleWords() []wordlist.Word {
	var defaultReadings, otherReadings []wordlist.Word
	for _, index := range b.random.Perm(len(b.words)) {
		if word := b.words[index]; len(listReadingOverrides(word)) == 0 {
			defaultReadings = append(defaultReadings, word)
		} else {
			otherReadings = append(otherReadings, word)
		}
	}
	return append(defaultReadings, otherReadings...)
}

// buildMatches groups the words evenly, never putting two interchangeable words in one group.
func (b wordExerciseBuilder) buildMatches() []contract.ExerciseContent {
	groupSize := divideRoundingUp(len(b.words), divideRoundingUp(len(b.words), maxPairsPerMatch))
	var groups [][]wordlist.Word
	for _, word := range b.words {
		index := slices.IndexFunc(groups, func(group []wordlist.Word) bool {
			return len(group) < groupSize && canJoinGroup(word, group)
		})
		if index < 0 {
			index, groups = len(groups), append(groups, nil)
		}
		groups[index] = append(groups[index], word)
	}

	var exercises []contract.ExerciseContent
	for _, group := range groups {
		for _, word := range b.words {
			if len(group) == 1 && canJoinGroup(word, group) {
				group = append(group, word)
			}
		}
		if len(group) > 1 {
			exercises = append(exercises, buildMatch(group))
		}
	}
	return exercises
}

func canJoinGroup(word wordlist.Word, group []wordlist.Word) bool {
	return !slices.ContainsFunc(group, func(member wordlist.Word) bool {
		return member.Text == word.Text || haveCommonGloss(listGlosses(member.Meaning), listGlosses(word.Meaning))
	})
}

func buildMatch(words []wordlist.Word) contract.ExerciseContent {
	content := contract.ExerciseContent{Type: contract.ExerciseTypeMatch, Skill: contract.SkillRead, DisableLookup: true}
	for _, word := range words {
		content.Pairs = append(content.Pairs, contract.Pair{Left: word.Text, Right: chinese.TruncateText(word.Meaning, maxTileLength)})
		content.Readings = append(content.Readings, listReadingOverrides(word)...)
	}
	return content
}

func (b wordExerciseBuilder) buildListening(word wordlist.Word) contract.ExerciseContent {
	content := b.buildChoice(word, b.findDistractors(word, scoreSoundSimilarity))
	content.Skill, content.PromptKey, content.AudioText = contract.SkillListen, promptKeyWordHeard, word.Text
	return content
}

func (b wordExerciseBuilder) buildReading(word wordlist.Word) contract.ExerciseContent {
	content := b.buildChoice(word, b.findDistractors(word, scoreFormSimilarity))
	content.Skill, content.PromptKey, content.ReferenceText = contract.SkillRead, promptKeyWordForMeaning, word.Meaning
	return content
}

func (b wordExerciseBuilder) buildWriting(word wordlist.Word) contract.ExerciseContent {
	var characters []string
	for _, character := range word.Text {
		characters = append(characters, string(character))
	}
	isOrderable := len(characters) == len(word.Syllables) &&
		len(slices.Compact(slices.Sorted(slices.Values(characters)))) >= minOrderChipCount
	if isOrderable {
		return contract.ExerciseContent{
			Type: contract.ExerciseTypeOrder, Skill: contract.SkillWrite, PromptKey: promptKeyOrderCharacters,
			ReferenceText: word.Meaning, Answer: &contract.AnswerKey{Orders: []contract.WordOrder{characters}},
			Explanation: describeWord(word), HidePinyin: true, DisableLookup: true,
		}
	}

	distractors := b.findMisspellings(word)
	for _, similarWord := range b.findDistractors(word, scoreFormSimilarity) {
		if len(distractors) < distractorCount && !slices.Contains(distractors, similarWord) {
			distractors = append(distractors, similarWord)
		}
	}
	content := b.buildChoice(word, distractors)
	content.Skill, content.PromptKey, content.HidePinyin = contract.SkillWrite, promptKeySpelling, true
	content.ReferenceText = chinese.FormatMarked(word.Syllables) + " · " + word.Meaning
	return content
}

func (wordExerciseBuilder) buildSpeaking(word wordlist.Word) contract.ExerciseContent {
	mode := contract.SpeakingModeWord
	if len(word.Syllables) == 1 {
		mode = contract.SpeakingModeChar
	}
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeSpeaking, Skill: contract.SkillSpeak, SpeakingMode: mode,
		ReferenceText: word.Text, Readings: listReadingOverrides(word),
	}
}

func (b wordExerciseBuilder) buildChoice(word wordlist.Word, distractors []string) contract.ExerciseContent {
	answerIndex := b.random.IntN(len(distractors) + 1)
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeChoice, Options: slices.Insert(distractors, answerIndex, word.Text),
		Answer: &contract.AnswerKey{OptionIndex: &answerIndex}, Explanation: describeWord(word),
		DisableLookup: true, Readings: listReadingOverrides(word),
	}
}

func describeWord(word wordlist.Word) string {
	return word.Text + " " + chinese.FormatMarked(word.Syllables) + ": " + word.Meaning
}

// listReadingOverrides returns the syllables in which the word's pinyin differs from its annotation.
func listReadingOverrides(word wordlist.Word) []contract.ReadingOverride {
	annotated := chinese.CollectSyllables(chinese.Annotate(word.Text))
	if len(annotated) != len(word.Syllables) {
		return nil
	}
	var overrides []contract.ReadingOverride
	for index, syllable := range word.Syllables {
		if syllable.Numbered() != annotated[index].Numbered() {
			overrides = append(overrides, contract.ReadingOverride{
				Text: word.Text, Index: annotated[index].Index, Pinyin: syllable.Numbered(),
			})
		}
	}
	return overrides
}

func divideRoundingUp(dividend, divisor int) int { return (dividend + divisor - 1) / divisor }
