package practice

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/pronunciation"
)

// repeatSyllable returns count attempts at chá with the given tone and initial scores.
func repeatSyllable(count, toneScore, initialScore int) []pronunciation.ScoredSyllable {
	syllable := pronunciation.ScoredSyllable{
		Tone: 2, ToneScore: toneScore, Initial: "ch", InitialScore: initialScore, Final: "a", FinalScore: 90,
	}
	return slices.Repeat([]pronunciation.ScoredSyllable{syllable}, count)
}

func TestWeakSoundsAreRankedByProblemRate(t *testing.T) {
	syllables := slices.Concat(repeatSyllable(2, 30, 30), repeatSyllable(2, 90, 30))

	expected := []contract.PracticeSound{{Kind: "initial", Value: "ch"}, {Kind: "tone", Value: "2"}}
	assert.Equal(t, expected, rankWeakSounds(syllables))
}

func TestOneSlipIsNotAWeakSound(t *testing.T) {
	assert.Empty(t, rankWeakSounds(repeatSyllable(1, 30, 90)))
}

func TestRareProblemIsNotAWeakSound(t *testing.T) {
	assert.Empty(t, rankWeakSounds(slices.Concat(repeatSyllable(2, 30, 90), repeatSyllable(18, 90, 90))))
}
