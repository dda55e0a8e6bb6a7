package speech

import (
	"math"
	"slices"

	"tongzhuo/server/internal/speech/dsp"
)

// A larger step between adjacent frames is a tracking error or creak, not a pitch movement.
const maxSemitoneStep = 2.5

// timbreBandEdges groups the mel bands, most finely where the first harmonics lie.
var timbreBandEdges = [...]int{0, 2, 4, 6, 9, 12, 16, 22, 30, 38, dsp.BandCount}

const timbreGroupCount = len(timbreBandEdges) - 1

// syllablePitch is the part of the pitch track that lies within one syllable, in dsp frames.
type syllablePitch struct {
	// semitones is interpolated across unvoiced frames, and is nil if no frame is voiced.
	semitones []float64
	// shape is semitones without its jumps, relative to level.
	shape                        []float64
	voicing, periodicity, energy []float64
	// level is the median of the voiced frames of the final.
	level float64
	// start is the syllable's first frame in the recording.
	start int
	// finalStart is the index of the final's first frame in the curves above.
	finalStart int
	// timbre has one curve over the final for each group of bands.
	timbre [timbreGroupCount][]float64
}

func extractSyllablePitch(pitch dsp.Pitch, spectrum dsp.Spectrum, span toneSpan) syllablePitch {
	start, end := span.start, span.end
	result := syllablePitch{start: start, finalStart: span.vowelStart - span.start, timbre: measureTimbre(spectrum, span)}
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
func measureTimbre(spectrum dsp.Spectrum, span toneSpan) (timbre [timbreGroupCount][]float64) {
	for group := range timbre {
		for frame := span.vowelStart; frame < span.end; frame++ {
			bands := spectrum.Bands[frame*dsp.BandCount:][timbreBandEdges[group]:timbreBandEdges[group+1]]
			timbre[group] = append(timbre[group], float64(slices.Max(bands)-spectrum.Energy[frame]+20)/12)
		}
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
