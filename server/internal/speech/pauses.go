package speech

import "math"

// PauseKind names what is wrong with the gap after a syllable.
type PauseKind string

// The empty PauseKind means that the gap is fine.
const (
	PauseBreakInWord PauseKind = "break_in_word"
	PauseHesitation  PauseKind = "hesitation"
	PauseRunOn       PauseKind = "run_on"
)

// maxPauseMilliseconds is the longest gap that is not a problem, by boundary.
var maxPauseMilliseconds = [...]int{
	withinWord: 400, betweenWords: 900, optionalBreak: 1500, clauseBreak: 1500, sentenceBreak: 2500,
}

const (
	// freePauseMilliseconds of a pause at punctuation do not lower fluency.
	freePauseMilliseconds = 1000
	// minPauseMilliseconds is the shortest gap that listeners hear as a pause.
	minPauseMilliseconds = 120
	// minClauseLength is the number of syllables below which natives may read through a comma.
	minClauseLength = 5
)

// getGapMilliseconds returns the gap after a syllable, if it and the next one were both spoken.
func (u *Utterance) getGapMilliseconds(index int) (gap int, exists bool) {
	if index+1 == len(u.segments) || u.segments[index].isSkipped() || u.segments[index+1].isSkipped() {
		return 0, false
	}
	return (u.segments[index+1].start - u.segments[index].end) * frameMilliseconds, true
}

// classifyPauses returns the problem, if any, after each syllable of the reference.
func (u *Utterance) classifyPauses() []PauseKind {
	kinds := make([]PauseKind, len(u.segments))
	meanDuration, clauseLength := computeMean(u.listDurations()), 0
	for index, expected := range u.reference.syllables {
		clauseLength++
		gap, exists := u.getGapMilliseconds(index)
		// Lengthening the last syllable marks a break as well as silence does.
		isUnmarked := gap == 0 && u.getDuration(index) <= meanDuration
		needsBreak := expected.boundary == sentenceBreak || (expected.boundary == clauseBreak && clauseLength >= minClauseLength)
		switch {
		case !exists:
		case gap > maxPauseMilliseconds[expected.boundary] && expected.boundary == withinWord:
			kinds[index] = PauseBreakInWord
		case gap > maxPauseMilliseconds[expected.boundary]:
			kinds[index] = PauseHesitation
		case needsBreak && isUnmarked && !u.reference.isTranscript:
			kinds[index] = PauseRunOn
		}
		if expected.boundary >= clauseBreak {
			clauseLength = 0
		}
	}
	return kinds
}

// getDuration returns the length of a syllable in seconds.
func (u *Utterance) getDuration(index int) float64 {
	return float64((u.segments[index].end-u.segments[index].start)*frameMilliseconds) / 1000
}

func (u *Utterance) listDurations() []float64 {
	durations := make([]float64, len(u.spokenIndexes))
	for row, index := range u.spokenIndexes {
		durations[row] = u.getDuration(index)
	}
	return durations
}

// measureSpeechRate returns syllables per second, from the first syllable to the last.
func (u *Utterance) measureSpeechRate() float64 {
	first, last := u.segments[u.spokenIndexes[0]], u.segments[u.spokenIndexes[len(u.spokenIndexes)-1]]
	return float64(len(u.spokenIndexes)) * 1000 / float64((last.end-first.start)*frameMilliseconds)
}

// measureTiming returns the fluency features. All are rates, so they carry over from the
// sentences that the experts rated to passages.
func (u *Utterance) measureTiming() Features {
	var pauseSeconds, pauseCount, wordBreakCount float64
	for index, expected := range u.reference.syllables {
		gap, _ := u.getGapMilliseconds(index)
		if expected.boundary >= optionalBreak {
			gap -= freePauseMilliseconds
		}
		if gap >= minPauseMilliseconds {
			pauseSeconds += float64(gap) / 1000
			pauseCount++
			wordBreakCount += convertFlag(expected.boundary == withinWord)
		}
	}
	durations := u.listDurations()
	count, meanDuration := float64(len(durations)), computeMean(durations)
	return Features{
		"duration":          math.Log(meanDuration),
		"durationAndPauses": math.Log(meanDuration + pauseSeconds/count),
		"pauseTime":         math.Sqrt(pauseSeconds / count),
		"pauseRate":         pauseCount / count,
		"wordBreakRate":     wordBreakCount / count,
		"length":            math.Log(min(count, 15)),
	}
}
