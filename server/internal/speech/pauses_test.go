package speech

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/chinese"
)

func TestClassifyPauses(t *testing.T) {
	for _, testCase := range []struct {
		name, script string
		expected     []PauseKind
	}{
		{"a pause at the full stop", "ta shi lao shi _____ ni ne", []PauseKind{"", "", "", "", "", ""}},
		{"a short pause between words", "ta shi ___ lao shi _ ni ne", []PauseKind{"", "", "", "", "", ""}},
		{"a break inside a word", "ta shi lao ___ shi _ ni ne", []PauseKind{"", "", PauseBreakInWord, "", "", ""}},
		{"a long hesitation", "ta shi ______ lao shi _ ni ne", []PauseKind{"", PauseHesitation, "", "", "", ""}},
		{"no pause at the full stop", "ta shi lao shi ni ne", []PauseKind{"", "", "", PauseRunOn, "", ""}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			utterance := simulateUtterance(t, buildTestReference(t, "他是老师。你呢？"), testCase.script)

			assert.Equal(t, testCase.expected, utterance.classifyPauses())
		})
	}
}

func TestATranscriptsPunctuationNeedsNoPause(t *testing.T) {
	reference, err := NewTranscriptReference(chinese.Annotate("他是老师。你呢？"))
	require.NoError(t, err)

	kinds := simulateUtterance(t, reference, "ta shi lao shi ni ne").classifyPauses()

	assert.NotContains(t, kinds, PauseRunOn)
}

func TestAPauseAtPunctuationDoesNotCountAgainstFluency(t *testing.T) {
	utterance := simulateUtterance(t, buildTestReference(t, "他是老师。你呢？"), "ta shi lao shi ____ ni ne")

	assert.Zero(t, utterance.measureTiming()["pauseRate"])
}

func TestSpeechRateLeavesOutSilenceAtTheEdges(t *testing.T) {
	utterance := simulateUtterance(t, buildTestReference(t, "他想喝茶"), "_____ ta xiang _ he cha _____")

	assert.InDelta(t, 4, utterance.measureSpeechRate(), 1e-9)
}
