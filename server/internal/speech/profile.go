package speech

import "math"

const (
	// maxProfileSyllableCount bounds the profile's memory, so that it follows a changing voice.
	maxProfileSyllableCount = 150
	// maxProfileWeight is the profile's weight against a recording's own syllables.
	maxProfileWeight = 10
	// A sentence this many semitones from the profile is in another voice.
	otherVoiceDistance         = 5
	minOtherVoiceSyllableCount = 5
)

// toneOffsets holds each tone's typical level in semitones from the speaker's mean. Removing it
// keeps the profile steady while a learner drills one tone.
var toneOffsets = [...]float64{1: 2.5, 2: -1, 3: -3.5, 4: 1, 5: -1.5}

// PitchProfile is a learner's usual pitch, which lets the engine judge the height of a single
// syllable. The zero value is the profile before the first recording.
type PitchProfile struct {
	// MeanSemitones is the mean level of the learner's syllables, in semitones above 1 Hz.
	MeanSemitones float64 `json:"meanSemitones"`
	SyllableCount int     `json:"syllableCount"`
}

// estimateCenter returns the speaker's mean level from the profile and one recording's syllable
// levels, and the number of syllables that the estimate is worth.
func (p PitchProfile) estimateCenter(levels []float64) (center, weight float64) {
	profileWeight := float64(min(p.discardOtherVoice(levels).SyllableCount, maxProfileWeight))
	weight = profileWeight + float64(len(levels))
	return (profileWeight*p.MeanSemitones + float64(len(levels))*computeMean(levels)) / max(weight, 1), weight
}

// addLevels returns the profile after a recording whose levels have had toneOffsets removed.
func (p PitchProfile) addLevels(levels []float64) PitchProfile {
	p = p.discardOtherVoice(levels)
	for _, level := range levels {
		deviation := level - p.MeanSemitones
		if p.SyllableCount >= minOtherVoiceSyllableCount {
			// Creaky voice and octave errors must not move a settled profile far.
			deviation = clamp(deviation, -otherVoiceDistance, otherVoiceDistance)
		}
		p.SyllableCount = min(p.SyllableCount+1, maxProfileSyllableCount)
		p.MeanSemitones += deviation / float64(p.SyllableCount)
	}
	return p
}

func (p PitchProfile) discardOtherVoice(levels []float64) PitchProfile {
	if len(levels) >= minOtherVoiceSyllableCount && math.Abs(computeMean(levels)-p.MeanSemitones) > otherVoiceDistance {
		return PitchProfile{}
	}
	return p
}
