package speech

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

// simulateStateScores returns the output of a perfect acoustic model for script, in which each
// toneless syllable takes two frames per state and each underscore is 200 ms of silence.
func simulateStateScores(t *testing.T, script string) nn.Matrix {
	t.Helper()
	scores := nn.Matrix{ColumnCount: phoneme.StateCount}
	for token := range strings.FieldsSeq(script) {
		states := slices.Repeat([]int{phoneme.SilenceState}, 5*len(token))
		if token[0] != '_' {
			initial, final, err := phoneme.Split(token)
			require.NoError(t, err)
			states = append(initial.ListStates(), final.ListStates()...)
		}
		for _, state := range states {
			row := slices.Repeat([]float32{-7}, phoneme.StateCount)
			row[state] = 0
			scores.Values = append(append(scores.Values, row...), row...)
			scores.RowCount += 2
		}
	}
	return scores
}

func simulateUtterance(t *testing.T, reference Reference, script string) *Utterance {
	t.Helper()
	utterance := &Utterance{alignment: align(simulateStateScores(t, script), reference.syllables), reference: reference}
	for index, position := range utterance.segments {
		if !position.isSkipped() {
			utterance.spokenIndexes = append(utterance.spokenIndexes, index)
		}
	}
	return utterance
}

func TestAlignFindsBoundariesAroundPauses(t *testing.T) {
	utterance := simulateUtterance(t, buildTestReference(t, "喝茶"), "_ he __ cha _")

	assert.Equal(t, []segment{{10, 14, 20, 20}, {40, 44, 50, 50}}, utterance.segments)
}

func TestAlignKeepsAMispronouncedSyllable(t *testing.T) {
	utterance := simulateUtterance(t, buildTestReference(t, "他想喝茶"), "_ ta xiang ke cha _")

	assert.Equal(t, []int{0, 1, 2, 3}, utterance.spokenIndexes)
}

func TestAlignSkipsSyllablesThatWereNotSaid(t *testing.T) {
	for script, expected := range map[string][]int{
		"_ ta xiang cha _": {0, 1, 3},
		"_ he cha _":       {2, 3},
		"_ ta xiang _":     {0, 1},
	} {
		assert.Equal(t, expected, simulateUtterance(t, buildTestReference(t, "他想喝茶"), script).spokenIndexes, script)
	}
}

func TestAlignDoesNotMoveTheLastSyllableOfAnUnfinishedReadingToALaterMatch(t *testing.T) {
	reference := buildTestReference(t, "他想喝茶。星期六早上我和朋友一起去公园跑步，中午我们在饭馆吃了饺子")

	utterance := simulateUtterance(t, reference, "_ ta xiang he chi _")

	assert.Equal(t, []int{0, 1, 2, 3}, utterance.spokenIndexes)
}

func TestAlignResumesAfterAnOmittedSentence(t *testing.T) {
	reference := buildTestReference(t, "他想喝茶。星期六早上我和朋友一起去公园跑步，中午我们在饭馆吃了饺子")

	utterance := simulateUtterance(t, reference, "_ ta xiang he cha _ zhong wu wo men zai fan guan chi le jiao zi _")

	assert.Len(t, utterance.spokenIndexes, 15)
}

func TestAlignAbsorbsARepetitionAsFiller(t *testing.T) {
	utterance := simulateUtterance(t, buildTestReference(t, "他想喝茶"), "_ ta xiang _ ta xiang he cha _")

	assert.Len(t, utterance.spokenIndexes, 4)
	assert.Len(t, utterance.fillerFrames, 20)
}

func TestAlignFollowsAPassageLongerThanTheSearchRadius(t *testing.T) {
	reference := buildTestReference(t, strings.Repeat("他想喝茶。", 100))

	utterance := simulateUtterance(t, reference, strings.Repeat("ta xiang he cha _ ", 100))

	require.Len(t, utterance.spokenIndexes, 400)
	assert.Equal(t, 99*50+30, utterance.segments[399].start)
}

func TestScoreUnitsNamesTheInitialAndFinalThatWereSaid(t *testing.T) {
	scores := scoreUnits(simulateStateScores(t, "_ pang _"), 10, 20, 5, 5)

	assert.Equal(t, "p", phoneme.Initial(slices.Index(scores.initials[:], slices.Max(scores.initials[:]))).String())
	assert.Equal(t, "ang", phoneme.Final(slices.Index(scores.finals[:], slices.Max(scores.finals[:]))).String())
}
