package authoring_test

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/wordlist"
)

const seedCount = 8

func buildExercises(t testing.TB, list string, seed uint64) []contract.ExerciseContent {
	t.Helper()
	parsed, err := wordlist.ParseText(list, wordlist.Options{})
	require.NoError(t, err)
	return authoring.BuildWordExercises(parsed.Words, rand.New(rand.NewPCG(seed, 0)))
}

// listChoices returns the choice exercises of skill that seedCount different seeds give.
func listChoices(t *testing.T, list string, skill contract.Skill) []contract.ExerciseContent {
	t.Helper()
	var choices []contract.ExerciseContent
	for seed := range uint64(seedCount) {
		for _, content := range buildExercises(t, list, seed) {
			if content.Type == contract.ExerciseTypeChoice && content.Skill == skill {
				choices = append(choices, content)
			}
		}
	}
	require.NotEmpty(t, choices)
	return choices
}

func joinCommonWords(offset, count int) string {
	var lines []string
	for _, entry := range chinese.ListCommonEntries(offset + count)[offset:] {
		lines = append(lines, entry.Simplified)
	}
	return strings.Join(lines, "\n")
}

func TestBuildWordExercisesGivesValidExercisesForFourSkills(t *testing.T) {
	for _, wordCount := range []int{1, 2, 6, 20, 200} {
		skills := map[contract.Skill]bool{}
		exercises := buildExercises(t, joinCommonWords(37*wordCount, wordCount), 1)
		for _, content := range exercises {
			_, err := exercise.Normalize(content)
			require.NoError(t, err, "%+v", content)
			skills[content.Skill] = true
		}
		assert.Len(t, skills, 4, "wordCount=%d", wordCount)
		assert.LessOrEqual(t, len(exercises), 100)
	}
}

func TestBuildWordExercisesMatchesEveryWord(t *testing.T) {
	words := strings.Fields("苹果 银行 朋友 绿色 一点儿 音乐 老师")
	var matched []string
	for _, content := range buildExercises(t, strings.Join(words, "、"), 1) {
		for _, pair := range content.Pairs {
			matched = append(matched, pair.Left)
		}
	}
	assert.ElementsMatch(t, words, matched)
}

func TestBuildWordExercisesSeparatesSynonymsInMatching(t *testing.T) {
	for _, content := range buildExercises(t, "高兴 happy\n开心 glad, happy\n苹果 apple\n银行 bank", 1) {
		hasWord := func(word string) bool {
			return slices.ContainsFunc(content.Pairs, func(pair contract.Pair) bool { return pair.Left == word })
		}
		assert.False(t, hasWord("高兴") && hasWord("开心"))
	}
}

func TestBuildWordExercisesOffersNoSynonymAsDistractor(t *testing.T) {
	for _, choice := range listChoices(t, "高兴 happy\n开心 happy", contract.SkillRead) {
		assert.NotSubset(t, choice.Options, []string{"高兴", "开心"})
	}
}

func TestBuildWordExercisesOffersNoHomophoneInListening(t *testing.T) {
	for _, choice := range listChoices(t, "他 he\n她 she", contract.SkillListen) {
		assert.NotSubset(t, choice.Options, []string{"他", "她"})
		assert.Equal(t, choice.AudioText, choice.Options[*choice.Answer.OptionIndex])
	}
}

func TestBuildWordExercisesMisspellsOneCharacter(t *testing.T) {
	for _, choice := range listChoices(t, "银行", contract.SkillWrite) {
		require.Len(t, choice.Options, 4)
		for _, option := range choice.Options {
			assert.Regexp(t, `^(银\p{Han}|\p{Han}行)$`, option)
		}
	}
}

func TestBuildWordExercisesKeepsTeachersReading(t *testing.T) {
	exercises := buildExercises(t, "好 hào to be fond of", 1)
	speaking := exercises[len(exercises)-1]
	assert.Equal(t, []contract.ReadingOverride{{Text: "好", Index: 0, Pinyin: "hao4"}}, speaking.Readings)
}

func BenchmarkBuildWordExercises(b *testing.B) {
	for name, wordCount := range map[string]int{"words=20": 20, "words=200": 200} {
		list := joinCommonWords(500, wordCount)
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				buildExercises(b, list, 1)
			}
		})
	}
}
