package placement

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
)

func newSeededRandom() *rand.Rand { return rand.New(rand.NewPCG(1, 2)) }

// runForEachItem calls test with every item of the bank as an exercise.
func runForEachItem(t *testing.T, test func(t *testing.T, source item, content contract.ExerciseContent)) {
	for _, slot := range bank {
		for _, source := range slot.Items {
			t.Run(source.ID, func(t *testing.T) { test(t, source, slot.buildExercise(source, newSeededRandom())) })
		}
	}
}

func TestFormHas20MixedItemsAnd3SpeakingItems(t *testing.T) {
	countBySkill := map[contract.Skill]int{}
	for _, content := range drawForm(nil, newSeededRandom()).exercises {
		countBySkill[content.Skill]++
	}
	expected := map[contract.Skill]int{contract.SkillListen: 7, contract.SkillRead: 8, contract.SkillWrite: 5, contract.SkillSpeak: 3}
	assert.Equal(t, expected, countBySkill)
}

func TestFormRisesFromLevel1ToLevel6(t *testing.T) {
	var levels []int
	for _, content := range drawForm(nil, newSeededRandom()).exercises {
		levels = append(levels, content.Level)
	}
	assert.Equal(t, []int{1, 2, 3, 4, 5, 6}, slices.Compact(levels))
}

func TestThreeAttemptsRepeatNoItem(t *testing.T) {
	random := newSeededRandom()
	var seenItemIDs []string
	for range 3 {
		seenItemIDs = append(drawForm(seenItemIDs, random).itemIDs, seenItemIDs...)
	}
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(seenItemIDs))), 3*len(bank))
}

func TestFourthAttemptRepeatsTheOldestItems(t *testing.T) {
	random := newSeededRandom()
	firstItemIDs := drawForm(nil, random).itemIDs
	seenItemIDs := firstItemIDs
	for range 2 {
		seenItemIDs = append(drawForm(seenItemIDs, random).itemIDs, seenItemIDs...)
	}
	assert.Equal(t, firstItemIDs, drawForm(seenItemIDs, random).itemIDs)
}

func TestEveryItemPassesExerciseValidation(t *testing.T) {
	runForEachItem(t, func(t *testing.T, _ item, content contract.ExerciseContent) {
		_, err := exercise.Normalize(content)
		require.NoError(t, err)
	})
}

func TestNoItemNeedsEnglish(t *testing.T) {
	isLatin := func(character rune) bool { return unicode.Is(unicode.Latin, character) }
	runForEachItem(t, func(t *testing.T, _ item, content contract.ExerciseContent) {
		assert.False(t, strings.ContainsFunc(strings.Join(exercise.ListTexts(content), ""), isLatin))
	})
}

func TestChoiceKeyPointsAtTheAnswer(t *testing.T) {
	runForEachItem(t, func(t *testing.T, source item, content contract.ExerciseContent) {
		if content.Type == contract.ExerciseTypeChoice {
			assert.Equal(t, source.Answer, content.Options[*content.Answer.OptionIndex])
		}
	})
}

func TestOnlyListeningItemsHaveAudio(t *testing.T) {
	runForEachItem(t, func(t *testing.T, _ item, content contract.ExerciseContent) {
		assert.Equal(t, content.Skill == contract.SkillListen, content.AudioText != "")
	})
}
