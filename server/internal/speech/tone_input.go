package speech

import (
	"math"

	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

const (
	initialPointCount = 3
	finalPointCount   = 13
	timbrePointCount  = 5
	soundClassCount   = 7
	// syllableInputCount is the length of a syllable's row: five curves, six scalars, the sound
	// classes and the timbre. training/tone_syllables.py names the columns.
	syllableInputCount = 5*(initialPointCount+finalPointCount) + 6 + soundClassCount + timbreGroupCount*timbrePointCount
	// frameInputCount is the length of a frame's row: ten scalars, the sound classes and the
	// timbre. training/tone_frames.py names the columns.
	frameInputCount = 10 + soundClassCount + timbreGroupCount

	semitonesPerUnit = 4
	// slopeScale makes a slope the pitch movement in 100 ms.
	slopeScale = 10
	// maxGapFrameCount caps a pause next to a syllable. A syllable's row counts it in acoustic
	// frames, and takes the recording's edges for such a pause; Frames counts it in dsp frames.
	maxGapFrameCount = 15
	maxInputValue    = 4
)

// ToneInputs describes the spoken syllables to the tone networks: pitch, voice quality, timing and
// broad sound classes, but neither a syllable's identity nor its expected tone.
type ToneInputs struct {
	// Syllables has one row per syllable, whatever its length.
	Syllables nn.Matrix
	// Frames has one row per dsp frame. A pause is rows of zeros.
	Frames nn.Matrix
	// Finals holds, for each syllable, the first row of its final in Frames and the row after it.
	Finals [][2]int
}

// toneFeatures is one syllable's pitch relative to the speaker's, in the networks' units.
type toneFeatures struct {
	syllablePitch
	height, contour                  []float64
	relativeLevel, centerUncertainty float64
	finalDuration                    float64
	soundClasses                     []float64
}

// BuildToneInputs returns the inputs for the syllables that were spoken.
func (u *Utterance) BuildToneInputs(profile PitchProfile) ToneInputs {
	center, centerWeight := profile.estimateCenter(u.listLevels())
	inputs := ToneInputs{Syllables: nn.Matrix{ColumnCount: syllableInputCount}, Frames: nn.Matrix{ColumnCount: frameInputCount}}
	previousEnd := u.pitches[u.spokenIndexes[0]].start
	for _, index := range u.spokenIndexes {
		features := newToneFeatures(u.pitches[index], u.reference.syllables[index], center, centerWeight)
		appendInputRow(&inputs.Syllables, features.describeSyllable(u.measureGaps(index, maxGapFrameCount)))

		appendZeroRows(&inputs.Frames, min(features.start-previousEnd, maxGapFrameCount))
		firstRow, frameCount := inputs.Frames.RowCount, len(features.voicing)
		for frame := range frameCount {
			appendInputRow(&inputs.Frames, features.describeFrame(frame))
		}
		inputs.Finals = append(inputs.Finals, [2]int{firstRow + features.finalStart, firstRow + frameCount})
		previousEnd = features.start + frameCount
	}
	appendZeroRows(&inputs.Frames, (frameNetworkStride-inputs.Frames.RowCount%frameNetworkStride)%frameNetworkStride)
	return inputs
}

func newToneFeatures(pitch syllablePitch, expected syllable, center, centerWeight float64) toneFeatures {
	frameCount := len(pitch.voicing)
	features := toneFeatures{
		syllablePitch:     pitch,
		height:            make([]float64, frameCount),
		contour:           make([]float64, frameCount),
		centerUncertainty: 2 / max(centerWeight, 1),
		finalDuration:     2 * math.Log(float64(frameCount-pitch.finalStart)/20),
	}
	if pitch.semitones != nil {
		features.height = shiftCurve(pitch.semitones, -center, 1.0/semitonesPerUnit)
		features.contour = shiftCurve(pitch.shape, 0, 1.0/semitonesPerUnit)
		features.relativeLevel = (pitch.level - center) / semitonesPerUnit
	}
	// Voicing, aspiration, vowel height and a nasal ending shift pitch and loudness whatever the tone.
	initial, final := expected.initial, expected.final
	for _, flag := range [soundClassCount]bool{
		initial.IsVoiced(), initial == phoneme.NoInitial, initial.IsAspirated(), initial.IsFricative(),
		final.StartsHigh(), final.EndsHigh(), final.IsNasal(),
	} {
		features.soundClasses = append(features.soundClasses, convertFlag(flag))
	}
	return features
}

func (f toneFeatures) describeSyllable(gapBefore, gapAfter int) []float64 {
	row := make([]float64, 0, syllableInputCount)
	for _, curve := range [][]float64{f.height, f.contour, f.voicing, f.periodicity, f.energy} {
		row = append(row, resampleCurve(curve[:max(f.finalStart, 1)], initialPointCount)...)
		row = append(row, resampleCurve(curve[f.finalStart:], finalPointCount)...)
	}
	row = append(row,
		f.relativeLevel,
		f.finalDuration,
		math.Log1p(float64(f.finalStart)/2)-1,
		math.Log1p(float64(gapBefore))/2,
		math.Log1p(float64(gapAfter))/2,
		f.centerUncertainty,
	)
	row = append(row, f.soundClasses...)
	for _, curve := range f.timbre {
		row = append(row, resampleCurve(curve, timbrePointCount)...)
	}
	return row
}

func (f toneFeatures) describeFrame(frame int) []float64 {
	finalIndex, finalLength := frame-f.finalStart, len(f.voicing)-f.finalStart
	isFinal := convertFlag(finalIndex >= 0)
	row := append(make([]float64, 0, frameInputCount),
		f.height[frame],
		slopeScale*(f.contour[frame]-f.contour[max(frame-1, 0)])*f.voicing[frame],
		f.voicing[frame],
		f.periodicity[frame],
		f.energy[frame],
		1-isFinal,
		isFinal,
		isFinal*(float64(2*finalIndex+1)/float64(finalLength)-1),
		isFinal*f.finalDuration,
		f.centerUncertainty,
	)
	row = append(row, f.soundClasses...)
	for _, curve := range f.timbre {
		row = append(row, isFinal*curve[max(finalIndex, 0)])
	}
	return row
}

func appendInputRow(inputs *nn.Matrix, row []float64) {
	for _, value := range row {
		inputs.Values = append(inputs.Values, float32(clamp(value, -maxInputValue, maxInputValue)))
	}
	inputs.RowCount++
}

func appendZeroRows(inputs *nn.Matrix, rowCount int) {
	inputs.Values = append(inputs.Values, make([]float32, rowCount*inputs.ColumnCount)...)
	inputs.RowCount += rowCount
}
