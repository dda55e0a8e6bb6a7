package speech

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

var settledProfile = PitchProfile{MeanSemitones: 90, SyllableCount: maxProfileSyllableCount}

func TestAFirstRecordingIsCenteredOnItself(t *testing.T) {
	center, weight := PitchProfile{}.estimateCenter([]float64{80, 84})

	assert.Equal(t, [2]float64{82, 2}, [2]float64{center, weight})
}

func TestASingleSyllableIsJudgedAgainstTheProfile(t *testing.T) {
	center, _ := settledProfile.estimateCenter([]float64{84})

	assert.InDelta(t, 90, center, 1)
}

func TestAnOctaveErrorBarelyMovesASettledProfile(t *testing.T) {
	assert.InDelta(t, 90, settledProfile.addLevels([]float64{78}).MeanSemitones, 0.05)
}

func TestASentenceInAnotherVoiceRestartsTheProfile(t *testing.T) {
	profile := settledProfile.addLevels(slices.Repeat([]float64{80}, 6))

	assert.Equal(t, PitchProfile{MeanSemitones: 80, SyllableCount: 6}, profile)
}
