package speech

import (
	"slices"

	"tongzhuo/server/internal/speech/dsp"
)

const (
	// Frames this many decibels below a syllable's peak are an echo or a breath.
	toneEnergyRange = 24
	// Voiced frames within this many decibels of the peak belong to the vowel.
	vowelEnergyRange = 8
	// resumptionEnergyRange applies to voice that resumes after the alignment has ended.
	resumptionEnergyRange = 18
	// maxResumptionFrameCount bounds that search in a word, whose third tone may break in two.
	maxResumptionFrameCount = 22
	maxOverhangFrameCount   = 4
	minToneFrameCount       = 4
)

// toneSpan is the part of a syllable that carries its tone, in dsp frames.
type toneSpan struct {
	start, vowelStart, end int
}

// findToneSpan corrects the aligned boundaries by voicing and energy. The acoustic model lets an
// initial run into the vowel, a final run into its echo, and ends a syllable at a glottal break.
func (u *Utterance) findToneSpan(index int, pitch dsp.Pitch) toneSpan {
	position := u.segments[index]
	span := toneSpan{position.start * acousticStride, position.finalStart * acousticStride, position.end * acousticStride}
	peak := slices.Max(pitch.Energy[span.start:span.end])
	isVoicedWithin := func(frame int, energyRange float32) bool {
		return pitch.Semitones[frame] > 0 && pitch.Energy[frame] > peak-energyRange
	}
	if !u.reference.syllables[index].initial.IsVoiced() {
		for span.vowelStart > span.start+acousticStride && isVoicedWithin(span.vowelStart-1, vowelEnergyRange) {
			span.vowelStart--
		}
	}
	limit := maxOverhangFrameCount
	if u.reference.isWord() {
		limit = maxResumptionFrameCount
	}
	_, gap := u.measureGaps(index, 2*limit)
	searchEnd := min(span.end+gap/2*acousticStride, len(pitch.Energy))
	for frame := span.end; frame < searchEnd; frame++ {
		if isVoicedWithin(frame, resumptionEnergyRange) {
			span.end = frame + 1
		}
	}
	for span.end > span.vowelStart+minToneFrameCount && pitch.Energy[span.end-1] < peak-toneEnergyRange {
		span.end--
	}
	return span
}
