package practice

import (
	"context"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

const (
	toneWordCount = 8
	thirdTone     = 3
)

func (g generator) generateToneListening(ctx context.Context) ([]contract.ExerciseContent, error) {
	words, err := g.generateWords(ctx, wordCriteria{toneWordCount, 1, 2, hasUnambiguousTones})
	if err != nil {
		return nil, err
	}
	var exercises []contract.ExerciseContent
	for _, word := range words {
		exercises = append(exercises, buildToneChoice(word, g.random))
	}
	return exercises, nil
}

// hasUnambiguousTones reports whether any voice must say text with the tones that its pinyin shows:
// it has one reading in the dictionary, and no neutral tone or sandhi.
func hasUnambiguousTones(text string) bool {
	entries := chinese.Lookup(text)
	if len(entries) == 0 {
		return false
	}
	syllables := chinese.CollectSyllables(chinese.Annotate(text))
	for _, entry := range entries {
		if chinese.FormatNumbered(entry.Syllables) != chinese.FormatNumbered(syllables) {
			return false
		}
	}
	return !slices.ContainsFunc(syllables, func(syllable chinese.Syllable) bool {
		return syllable.Tone == chinese.NeutralTone || !slices.Equal(syllable.SpokenTones.List(), []int{syllable.Tone})
	})
}

func buildToneChoice(source word, random *rand.Rand) contract.ExerciseContent {
	syllables := chinese.CollectSyllables(chinese.Annotate(source.Text))
	var options []string
	var answerIndex int
	for index, tones := range listTonePatterns(syllables, random) {
		if slices.EqualFunc(tones, syllables, func(tone int, syllable chinese.Syllable) bool { return tone == syllable.Tone }) {
			answerIndex = index
		}
		options = append(options, formatToneOption(syllables, tones))
	}
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeChoice, Skill: contract.SkillListen, PromptKey: "chooseTones", AudioText: source.Text,
		Options: options, Answer: &contract.AnswerKey{OptionIndex: &answerIndex},
		Explanation: source.Text + ": " + source.Meaning,
	}
}

// listTonePatterns returns four patterns for one or two syllables, one of them correct. Two syllables
// get every combination of two tones each, so that the options do not reveal the answer.
func listTonePatterns(syllables []chinese.Syllable, random *rand.Rand) [][]int {
	if len(syllables) == 1 {
		return [][]int{{1}, {2}, {3}, {4}}
	}
	// No option has two third tones, which sound the same as a second tone and a third.
	firstTones := pickTonePair(syllables[0].Tone, syllables[1].Tone != thirdTone, random)
	secondTones := pickTonePair(syllables[1].Tone, !slices.Contains(firstTones, thirdTone), random)
	return [][]int{
		{firstTones[0], secondTones[0]}, {firstTones[0], secondTones[1]},
		{firstTones[1], secondTones[0]}, {firstTones[1], secondTones[1]},
	}
}

// pickTonePair returns tone and one other full tone, in ascending order.
func pickTonePair(tone int, allowsThirdTone bool, random *rand.Rand) []int {
	otherTones := slices.DeleteFunc([]int{1, 2, 3, 4}, func(other int) bool {
		return other == tone || (other == thirdTone && !allowsThirdTone)
	})
	otherTone := otherTones[random.IntN(len(otherTones))]
	return []int{min(tone, otherTone), max(tone, otherTone)}
}

// formatToneOption returns a label such as "xué xiào (2 + 4)".
func formatToneOption(syllables []chinese.Syllable, tones []int) string {
	var marked, numbers []string
	for index, syllable := range syllables {
		syllable.Tone = tones[index]
		marked = append(marked, syllable.Marked())
		numbers = append(numbers, strconv.Itoa(syllable.Tone))
	}
	return strings.Join(marked, " ") + " (" + strings.Join(numbers, " + ") + ")"
}
