package speech

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/speech/dsp"
)

func generateAudio(sampleCount int, getSample func(index int) float64) Audio {
	samples := make([]float32, sampleCount)
	for index := range samples {
		samples[index] = float32(getSample(index))
	}
	return Audio{Samples: samples}
}

func TestCheckAudioNamesWhatIsNotSpeech(t *testing.T) {
	const sampleCount = 3 * dsp.SampleRate
	random := rand.New(rand.NewPCG(1, 1))
	for _, testCase := range []struct {
		name      string
		getSample func(index int) float64
		expected  ErrorCode
	}{
		{"digital silence", func(int) float64 { return 0 }, CodeNoSpeech},
		{"a constant offset", func(int) float64 { return 0.2 }, CodeNoSpeech},
		{"a quiet room", func(int) float64 { return 0.002 * random.NormFloat64() }, CodeNoSpeech},
		{"one click", func(index int) float64 { return 0.9 * convertFlag(index == 9000) }, CodeNoSpeech},
		{"loud noise", func(int) float64 { return 0.1 * random.NormFloat64() }, CodeTooNoisy},
		{"a hum", func(index int) float64 { return 0.3*math.Sin(float64(index)/20) + 0.01*random.NormFloat64() }, CodeTooNoisy},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			requireCode(t, testCase.expected, CheckAudio(generateAudio(sampleCount, testCase.getSample)))
		})
	}
}

func TestCheckAudioRefusesClippingAtAnyLevel(t *testing.T) {
	samples := synthesizeAudio(t, sentencePinyin).Samples
	for _, ceiling := range []float64{1, 0.3} {
		clipped := generateAudio(len(samples), func(index int) float64 { return ceiling * clamp(20*float64(samples[index]), -1, 1) })

		requireCode(t, CodeAudioClipped, CheckAudio(clipped))
	}
}

func TestCheckAudioAcceptsQuietSpeech(t *testing.T) {
	samples := synthesizeAudio(t, sentencePinyin).Samples

	assert.NoError(t, CheckAudio(generateAudio(len(samples), func(index int) float64 { return float64(samples[index]) / 50 })))
}
