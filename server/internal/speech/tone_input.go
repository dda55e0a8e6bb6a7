package speech

import (
	"math"
	"slices"

	"tongzhuo/server/internal/speech/dsp"
	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

const (
	initialPointCount = 3
	finalPointCount   = 13
	timbrePointCount  = 5
	// toneInputCount is the length of one syllable's input to the tone network: five curves, eight
	// scalars, the timbre and five flags. training/tones.py names the columns.
	toneInputCount = 5*(initialPointCount+finalPointCount) + 8 + (len(timbreBandEdges)-1)*timbrePointCount + 5

	semitonesPerUnit = 4
	// A larger step between adjacent frames is a tracking error or creak, not a pitch movement.
	maxSemitoneStep = 2.5
	// maxGapFrameCount caps the pause before and after a syllable; the recording's edges count as it.
	maxGapFrameCount = 15
)

// timbreBandEdges groups the mel bands, most finely where the first harmonics lie.
var timbreBandEdges = [...]int{0, 2, 4, 6, 9, 12, 16, 22, 30, 38, dsp.BandCount}

// syllablePitch is the part of the pitch track that lies within one syllable, in dsp frames.
type syllablePitch struct {
	// semitones is interpolated across unvoiced frames, and is nil if no frame is voiced.
	semitones []float64
	// shape is semitones without its jumps, relative to level.
	shape                        []float64
	voicing, periodicity, energy []float64
	// level is the median of the voiced frames of the final.
	level float64
	// finalStart is the index of the final's first frame.
	finalStart int
	timbre     []float64
}

func extractSyllablePitch(pitch dsp.Pitch, spectrum dsp.Spectrum, span toneSpan) syllablePitch {
	start, end := span.start, span.end
	result := syllablePitch{finalStart: span.vowelStart - span.start, timbre: measureTimbre(spectrum, span)}
	var semitones, voicedInFinal []float64
	for frame := start; frame < end; frame++ {
		value := float64(pitch.Semitones[frame])
		semitones = append(semitones, value)
		result.voicing = append(result.voicing, convertFlag(value > 0))
		result.periodicity = append(result.periodicity, 3*float64(pitch.Periodicity[frame])-2)
		result.energy = append(result.energy, (max(float64(pitch.Energy[frame]), -40)+10)/12)
		if value > 0 && frame-start >= result.finalStart {
			voicedInFinal = append(voicedInFinal, value)
		}
	}
	if len(voicedInFinal) > 0 {
		result.level = computeQuantile(voicedInFinal, 0.5)
		result.semitones = interpolateUnvoiced(semitones)
		result.shape = removeJumps(result.semitones)
		result.shape = shiftCurve(result.shape, -computeQuantile(result.shape[result.finalStart:], 0.5), 1)
	}
	return result
}

// measureTimbre returns the vowel's coarse spectrum over time, in which creaky voice shows.
func measureTimbre(spectrum dsp.Spectrum, span toneSpan) []float64 {
	var timbre []float64
	for group := range len(timbreBandEdges) - 1 {
		var curve []float64
		for frame := span.vowelStart; frame < span.end; frame++ {
			bands := spectrum.Bands[frame*dsp.BandCount:][timbreBandEdges[group]:timbreBandEdges[group+1]]
			curve = append(curve, float64(slices.Max(bands)-spectrum.Energy[frame]+20)/12)
		}
		timbre = append(timbre, resampleCurve(curve, timbrePointCount)...)
	}
	return timbre
}

// interpolateUnvoiced replaces zeros linearly between voiced frames and holds the outer ones.
func interpolateUnvoiced(semitones []float64) []float64 {
	curve := slices.Clone(semitones)
	previous := -1
	for index, value := range semitones {
		if value == 0 {
			continue
		}
		for gap := previous + 1; gap < index; gap++ {
			curve[gap] = value
			if previous >= 0 {
				curve[gap] += (semitones[previous] - value) * float64(index-gap) / float64(index-previous)
			}
		}
		previous = index
	}
	for index := previous + 1; index < len(curve); index++ {
		curve[index] = semitones[previous]
	}
	return curve
}

func removeJumps(semitones []float64) []float64 {
	curve := slices.Clone(semitones)
	for index := 1; index < len(curve); index++ {
		curve[index] = curve[index-1]
		if step := semitones[index] - semitones[index-1]; math.Abs(step) <= maxSemitoneStep {
			curve[index] += step
		}
	}
	return curve
}

// shiftCurve returns (value + offset) × scale for each of values.
func shiftCurve(values []float64, offset, scale float64) []float64 {
	curve := make([]float64, len(values))
	for index, value := range values {
		curve[index] = (value + offset) * scale
	}
	return curve
}

// BuildToneInputs returns one row for each syllable that was spoken. A row describes pitch,
// voice quality, timing and broad sound classes, but neither the syllable nor its expected tone.
func (u *Utterance) BuildToneInputs(profile PitchProfile) nn.Matrix {
	center, centerWeight := profile.estimateCenter(u.listLevels())
	inputs := nn.Matrix{RowCount: len(u.spokenIndexes), ColumnCount: toneInputCount}
	for _, index := range u.spokenIndexes {
		pitch, initial, final := u.pitches[index], u.reference.syllables[index].initial, u.reference.syllables[index].final
		height, shape, level := make([]float64, len(pitch.voicing)), make([]float64, len(pitch.voicing)), 0.0
		if pitch.semitones != nil {
			height = shiftCurve(pitch.semitones, -center, 1.0/semitonesPerUnit)
			shape = shiftCurve(pitch.shape, 0, 1.0/semitonesPerUnit)
			level = (pitch.level - center) / semitonesPerUnit
		}
		var row []float64
		for _, curve := range [][]float64{height, shape, pitch.voicing, pitch.periodicity, pitch.energy} {
			row = append(row, resampleCurve(curve[:max(pitch.finalStart, 1)], initialPointCount)...)
			row = append(row, resampleCurve(curve[pitch.finalStart:], finalPointCount)...)
		}
		gapBefore, gapAfter := u.measureGaps(index, maxGapFrameCount)
		row = append(row,
			level,
			2*math.Log(float64(len(pitch.voicing)-pitch.finalStart)/20),
			math.Log1p(float64(pitch.finalStart)/2)-1,
			math.Log1p(float64(gapBefore))/2,
			math.Log1p(float64(gapAfter))/2,
			2/max(centerWeight, 1),
			convertFlag(initial.IsVoiced()),
			convertFlag(initial == phoneme.NoInitial),
		)
		row = append(row, pitch.timbre...)
		// Aspiration, vowel height and a nasal ending shift pitch and loudness whatever the tone.
		for _, flag := range []bool{
			initial.IsAspirated(), initial.IsFricative(), final.StartsHigh(), final.EndsHigh(), final.IsNasal(),
		} {
			row = append(row, convertFlag(flag))
		}
		for _, value := range row {
			inputs.Values = append(inputs.Values, float32(clamp(value, -4, 4)))
		}
	}
	return inputs
}
