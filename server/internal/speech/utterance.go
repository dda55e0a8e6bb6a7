package speech

import (
	"tongzhuo/server/internal/speech/dsp"
	"tongzhuo/server/internal/speech/nn"
)

// Utterance is a recording aligned with its reference. Training exports features from it; other
// callers need only Score.
type Utterance struct {
	alignment
	reference   Reference
	stateScores nn.Matrix
	// spokenIndexes lists the syllables that were not skipped.
	spokenIndexes []int
	pitches       []syllablePitch
}

// Align checks the recording's quality and finds each syllable of the reference in it.
func (m *Model) Align(audio Audio, reference Reference) (*Utterance, error) {
	if len(reference.syllables) == 0 {
		return nil, newError(CodeEmptyReference, "reference has no Chinese syllables")
	}
	spectrum, pitch := dsp.ComputeSpectrum(audio.Samples), dsp.TrackPitch(audio.Samples)
	if err := checkQuality(audio, spectrum, pitch); err != nil {
		return nil, err
	}
	stateScores := m.acoustic.computeStateScores(spectrum.Bands)
	utterance := &Utterance{
		alignment:   align(stateScores, reference.syllables),
		reference:   reference,
		stateScores: stateScores,
		pitches:     make([]syllablePitch, len(reference.syllables)),
	}
	for index, position := range utterance.segments {
		if !position.isSkipped() {
			utterance.spokenIndexes = append(utterance.spokenIndexes, index)
		}
	}
	for _, index := range utterance.spokenIndexes {
		utterance.pitches[index] = extractSyllablePitch(pitch, spectrum, utterance.findToneSpan(index, pitch))
	}
	if len(utterance.spokenIndexes) == 0 {
		return nil, newError(CodeTextMismatch, "none of the %d reference syllables was spoken", len(reference.syllables))
	}
	return utterance, nil
}

// measureGaps returns the frames, at most limit, between the syllable and its spoken neighbours.
// Without a neighbour the gap is limit.
func (u *Utterance) measureGaps(index, limit int) (before, after int) {
	before, after = limit, limit
	if index > u.spokenIndexes[0] {
		// A skipped segment lies at the end of the spoken one before it.
		before = min(limit, u.segments[index].start-u.segments[index-1].end)
	}
	for _, next := range u.segments[index+1:] {
		if !next.isSkipped() {
			return before, min(limit, next.start-u.segments[index].end)
		}
	}
	return before, after
}

// listLevels returns the pitch level of each voiced syllable.
func (u *Utterance) listLevels() []float64 {
	var levels []float64
	for _, pitch := range u.pitches {
		if pitch.semitones != nil {
			levels = append(levels, pitch.level)
		}
	}
	return levels
}

// UpdateProfile returns profile with this utterance's pitch added.
func (u *Utterance) UpdateProfile(profile PitchProfile) PitchProfile {
	var levels []float64
	for index, pitch := range u.pitches {
		if pitch.semitones != nil {
			levels = append(levels, pitch.level-toneOffsets[u.reference.syllables[index].getDefaultTone()])
		}
	}
	return profile.addLevels(levels)
}

// SyllableLabel is what training needs to know of a reference syllable.
type SyllableLabel struct {
	// Row is the index of the syllable's first character in Result.Syllables.
	Row         int   `json:"row"`
	SpokenTones []int `json:"spokenTones"`
}

// ListLabels returns one label for each syllable that was spoken.
func (u *Utterance) ListLabels() []SyllableLabel {
	var labels []SyllableLabel
	row := 0
	for index, expected := range u.reference.syllables {
		if !u.segments[index].isSkipped() {
			labels = append(labels, SyllableLabel{Row: row, SpokenTones: expected.spokenTones.List()})
		}
		row += len(expected.characters)
	}
	return labels
}
