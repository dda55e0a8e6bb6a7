package dsp

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// synthesizeGlide returns one second of harmonics whose fundamental moves evenly in semitones.
func synthesizeGlide(rate int, startFrequency, endFrequency float64, harmonics ...int) []float32 {
	samples := make([]float32, rate)
	phase := 0.0
	for index := range samples {
		phase += 2 * math.Pi * startFrequency * math.Pow(endFrequency/startFrequency, float64(index)/float64(rate)) / float64(rate)
		for _, harmonic := range harmonics {
			samples[index] += float32(0.3 * math.Sin(float64(harmonic)*phase) / float64(harmonic))
		}
	}
	return samples
}

func convertToSemitones(frequency float64) float64 { return 12 * math.Log2(frequency) }

func TestResamplePreservesATone(t *testing.T) {
	for _, rate := range []int{8000, 11025, 22050, 44100, 48000} {
		t.Run(fmt.Sprint(rate), func(t *testing.T) {
			resampled := Resample(synthesizeGlide(rate, 1000, 1000, 1), rate, SampleRate)

			require.Len(t, resampled, SampleRate)
			for index := 200; index < SampleRate-200; index++ {
				seconds := float64(index)/SampleRate + 1/float64(rate)
				require.InDelta(t, 0.3*math.Sin(2*math.Pi*1000*seconds), resampled[index], 0.003)
			}
		})
	}
}

func TestResampleRemovesFrequenciesThatWouldAlias(t *testing.T) {
	resampled := Resample(synthesizeGlide(48000, 11000, 11000, 1), 48000, SampleRate)

	assert.Less(t, slices.Max(resampled[200:SampleRate-200]), float32(0.001))
}

func TestComputeSpectrumMeasuresTheLevelOfASine(t *testing.T) {
	spectrum := ComputeSpectrum(synthesizeGlide(SampleRate, 1000, 1000, 1))

	assert.InDelta(t, 10*math.Log10(0.3*0.3/2), spectrum.Level, 0.2)
}

func TestComputeSpectrumIgnoresGainAndTrailingSilence(t *testing.T) {
	loud := synthesizeGlide(SampleRate, 150, 300, 1, 2, 3, 4)
	quiet := make([]float32, 5*len(loud))
	for index, sample := range loud {
		quiet[index] = sample / 50
	}

	const valueCount = 90 * BandCount
	assert.InDeltaSlice(t, ComputeSpectrum(loud).Bands[:valueCount], ComputeSpectrum(quiet).Bands[:valueCount], 0.1)
}

func TestTrackPitchFollowsGlidesFromMenToChildren(t *testing.T) {
	for _, glide := range [][2]float64{{70, 120}, {180, 95}, {200, 340}, {560, 300}} {
		t.Run(fmt.Sprint(glide), func(t *testing.T) {
			pitch := TrackPitch(synthesizeGlide(SampleRate, glide[0], glide[1], 1, 2, 3, 4))

			start, end := convertToSemitones(glide[0]), convertToSemitones(glide[1])
			for frame := 3; frame < 97; frame++ {
				require.InDelta(t, start+(end-start)*(float64(frame)+0.5)/100, pitch.Semitones[frame], 0.2)
			}
		})
	}
}

func TestTrackPitchFindsAMissingFundamental(t *testing.T) {
	median, _ := TrackPitch(synthesizeGlide(SampleRate, 110, 110, 3, 4, 5, 6)).FindMedian()

	assert.InDelta(t, convertToSemitones(110), median, 0.2)
}

func TestTrackPitchLeavesNoiseUnvoiced(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	noise := make([]float32, SampleRate)
	for index := range noise {
		noise[index] = float32(0.1 * random.NormFloat64())
	}

	_, isVoiced := TrackPitch(noise).FindMedian()

	assert.False(t, isVoiced)
}
