package speech

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/speech/dsp"
)

// isFinalColumn is the column of ToneInputs.Frames that flags the frames of a final.
const isFinalColumn = 6

func buildTestToneInputs(t *testing.T, audio Audio, text string) ToneInputs {
	t.Helper()
	utterance, err := getEmbeddedModel().Align(audio, buildTestReference(t, text))
	require.NoError(t, err)
	return utterance.BuildToneInputs(PitchProfile{})
}

func TestToneInputsFillEveryRow(t *testing.T) {
	inputs := buildTestToneInputs(t, synthesizeAudio(t, sentencePinyin), sentenceText)

	assert.Len(t, inputs.Syllables.Values, 7*syllableInputCount)
	assert.Len(t, inputs.Frames.Values, inputs.Frames.RowCount*frameInputCount)
}

func TestToneInputsLocateEachFinalAmongTheFrames(t *testing.T) {
	inputs := buildTestToneInputs(t, synthesizeAudio(t, sentencePinyin), sentenceText)

	require.Len(t, inputs.Finals, 7)
	for frame := range inputs.Frames.RowCount {
		isInFinal := slices.ContainsFunc(inputs.Finals, func(final [2]int) bool { return final[0] <= frame && frame < final[1] })
		assert.Equal(t, isInFinal, inputs.Frames.GetRow(frame)[isFinalColumn] == 1, "frame %d", frame)
	}
}

func TestToneInputsShortenALongPause(t *testing.T) {
	samples := slices.Concat(synthesizeAudio(t, "ta1").Samples, make([]float32, 2*dsp.SampleRate), synthesizeAudio(t, "qu4").Samples)

	inputs := buildTestToneInputs(t, Audio{Samples: samples}, "他去")

	pauseFrameCount := 0
	for frame := inputs.Finals[0][1]; frame < inputs.Finals[1][0]; frame++ {
		if slices.Equal(inputs.Frames.GetRow(frame), make([]float32, frameInputCount)) {
			pauseFrameCount++
		}
	}
	assert.Equal(t, maxGapFrameCount, pauseFrameCount)
}
