package speech

import (
	"math"
	"slices"

	"tongzhuo/server/internal/chinese"
)

const (
	contourPointCount = 10
	// Chao's five levels span about ten semitones of an ordinary speaking voice.
	semitonesPerChaoLevel = 2.4
	centerChaoLevel       = 3.4
)

// Target shapes on Chao's scale, as evenly spaced knots.
var (
	citationShapes = [...][]float64{1: {4.7, 4.7}, 2: {2.8, 2.7, 3.6, 4.8}, 3: {2.4, 1.2, 1.4, 3.2}, 4: {5, 4.5, 3, 1.4}}
	halfThirdShape = []float64{2.6, 1.6, 1.2, 1.2}
	// neutralShapes is indexed by the preceding tone, or by 0 at the start.
	neutralShapes = [...][]float64{{3, 2.6}, {3, 2}, {3.6, 2.8}, {3, 3.8}, {2, 1.2}, {2.4, 1.8}}
)

// buildTargetContour returns the expected contour of tone after previousTone. A third tone rises
// only at the end of a phrase.
func buildTargetContour(tone, previousTone int, endsPhrase bool) []float64 {
	var knots []float64
	switch {
	case tone == chinese.NeutralTone:
		knots = neutralShapes[previousTone]
	case tone == 3 && !endsPhrase:
		knots = halfThirdShape
	default:
		knots = citationShapes[tone]
	}
	contour := make([]float64, contourPointCount)
	for index := range contour {
		position := float64(index*(len(knots)-1)) / (contourPointCount - 1)
		lower := min(int(position), len(knots)-2)
		contour[index] = roundToHundredths(knots[lower] + (knots[lower+1]-knots[lower])*(position-float64(lower)))
	}
	return contour
}

// buildPitchContour returns the voiced part of the syllable's final on Chao's scale, for a
// speaker whose mean level is center.
func buildPitchContour(pitch syllablePitch, center float64) []float64 {
	if pitch.semitones == nil {
		return []float64{}
	}
	start, end := pitch.finalStart+slices.Index(pitch.voicing[pitch.finalStart:], 1), len(pitch.voicing)
	for pitch.voicing[end-1] == 0 {
		end--
	}
	contour := resampleCurve(pitch.shape[start:end], contourPointCount)
	for index, semitones := range contour {
		level := centerChaoLevel + (pitch.level+semitones-center)/semitonesPerChaoLevel
		contour[index] = roundToHundredths(clamp(level, 0.5, 5.5))
	}
	return contour
}

func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}
