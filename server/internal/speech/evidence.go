package speech

import (
	"fmt"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

const (
	toneCount = chinese.NeutralTone
	// marginSmoothing is added to a unit's frame count, because its neighbours carry evidence too.
	marginSmoothing = 4
	// These costs, per frame, apply to a rival initial that learners seldom substitute.
	similarRivalCost    = 2.5
	dissimilarRivalCost = 1
)

// SyllableEvidence holds the uncalibrated measurements of one spoken syllable.
type SyllableEvidence struct {
	Tone Features `json:"tone"`
	// Initial is nil for a syllable without one.
	Initial Features `json:"initial"`
	Final   Features `json:"final"`

	// spokenTone is the likeliest of the correct tones; the rivals are the likeliest wrong units.
	spokenTone, rivalTone int
	rivalInitial          phoneme.Initial
	rivalFinal            phoneme.Final
}

// Evidence holds everything that the calibration turns into scores.
type Evidence struct {
	// Syllables has one entry per syllable that was spoken.
	Syllables []SyllableEvidence `json:"syllables"`
	Utterance Features           `json:"utterance"`
}

// CollectEvidence measures every spoken syllable and the utterance as a whole.
func (m *Model) CollectEvidence(utterance *Utterance, profile PitchProfile) Evidence {
	toneOutputs := m.tone.infer(utterance.BuildToneInputs(profile))
	syllables := make([]SyllableEvidence, len(utterance.spokenIndexes))
	for row, index := range utterance.spokenIndexes {
		syllables[row].measureTone(toneOutputs.GetRow(row), utterance.reference.syllables[index])
		syllables[row].measureUnits(utterance, index)
	}
	summary := utterance.summarize(syllables)
	for row, evidence := range syllables {
		// Experts tend to mark adjacent tones together.
		if row > 0 {
			evidence.Tone["previousError"] = applySigmoid(syllables[row-1].Tone["errorLogit"])
		}
		if row+1 < len(syllables) {
			evidence.Tone["nextError"] = applySigmoid(syllables[row+1].Tone["errorLogit"])
		}
		// How the rest of the recording sounds tells a weak microphone from a wrong sound.
		evidence.Tone["contextDoubt"] = summary["toneDoubt"]
		evidence.Final["contextDoubt"], evidence.Final["contextFit"] = summary["finalDoubt"], summary["fit"]
		if evidence.Initial != nil {
			evidence.Initial["contextDoubt"], evidence.Initial["contextFit"] = summary["initialDoubt"], summary["fit"]
		}
	}
	return Evidence{Syllables: syllables, Utterance: summary}
}

// measureTone reads the tone network's outputs: a logit for each tone being the one spoken, then
// a logit for an expert rejecting the syllable as each tone.
func (e *SyllableEvidence) measureTone(outputs []float32, expected syllable) {
	logProbabilities, errorLogits := outputs[:toneCount], outputs[toneCount:]
	nn.ApplyLogSoftmax(logProbabilities)
	var accepted, rejected, bestAccepted, bestRejected float64
	errorLogit := math.Inf(1)
	for tone := 1; tone <= toneCount; tone++ {
		probability := math.Exp(float64(logProbabilities[tone-1])) + 1e-7
		if expected.spokenTones.Contains(tone) {
			accepted += probability
			errorLogit = min(errorLogit, float64(errorLogits[tone-1]))
			if probability > bestAccepted {
				bestAccepted, e.spokenTone = probability, tone
			}
		} else {
			rejected += probability
			if probability > bestRejected {
				bestRejected, e.rivalTone = probability, tone
			}
		}
	}
	margin := math.Log(accepted / rejected)
	e.Tone = Features{
		"margin":     margin,
		"doubt":      rejected,
		"errorLogit": errorLogit,
		fmt.Sprintf("tone=%d", expected.getDefaultTone()): 1,
	}
}

func (e *SyllableEvidence) measureUnits(utterance *Utterance, index int) {
	expected, position, stateScores := utterance.reference.syllables[index], utterance.segments[index], utterance.stateScores
	marginBefore, marginAfter := utterance.measureGaps(index, unitSearchMargin)
	marginBefore, marginAfter = min(marginBefore, position.start), min(marginAfter, stateScores.RowCount-position.end)
	if expected.hasErhua() {
		marginAfter = 0
	}
	scores := scoreUnits(stateScores, position.start, position.finalEnd, marginBefore, marginAfter)

	finalMargin, rivalFinal := compareCandidates(scores.finals[:], func(candidate int) bool {
		return expected.final.Accepts(phoneme.Final(candidate), expected.hasErhua())
	})
	finalFit := measureFit(stateScores, position.finalStart, position.end, expected.listStates())
	e.rivalFinal = phoneme.Final(rivalFinal)
	e.Final = describeUnit(expected.final, finalMargin, finalFit, position.finalEnd-position.finalStart)
	addConfusions(e.Final, expected.final, scores.finals[:])
	if expected.initial == phoneme.NoInitial {
		return
	}
	initialMargin, rivalInitial := compareCandidates(scores.initials[:], func(candidate int) bool {
		return phoneme.Initial(candidate) == expected.initial
	})
	initialFit := measureFit(stateScores, position.start, position.finalStart, expected.initial.ListStates())
	e.rivalInitial = phoneme.Initial(rivalInitial)
	e.Initial = describeUnit(expected.initial, initialMargin, initialFit, position.finalStart-position.start)
	addConfusions(e.Initial, expected.initial, scores.initials[:])
	e.Initial["confusionMargin"] = measureConfusionMargin(scores, expected.initial, position.finalStart-position.start)
	e.Initial["otherMargin"], e.Final["otherMargin"] = e.Final["margin"], e.Initial["margin"]
}

// measureConfusionMargin returns the expected initial's lead per frame over its rivals. When an
// unlikely rival wins narrowly, the model has misheard more often than the learner has misspoken.
func measureConfusionMargin(scores unitScores, expected phoneme.Initial, frameCount int) float64 {
	weight := float64(frameCount + marginSmoothing)
	for rival := range phoneme.Initial(phoneme.InitialCount) {
		switch {
		case rival == expected || expected.IsConfusableWith(rival):
		case expected.Resembles(rival):
			scores.initials[rival] -= similarRivalCost * weight
		default:
			scores.initials[rival] -= dissimilarRivalCost * weight
		}
	}
	margin, _ := compareCandidates(scores.initials[:], func(candidate int) bool { return phoneme.Initial(candidate) == expected })
	return margin / weight
}

func describeUnit(unit fmt.Stringer, margin, fit float64, frameCount int) Features {
	return Features{
		"margin":                compress(margin / 3),
		"frameMargin":           margin / float64(frameCount+marginSmoothing),
		"doubt":                 applySigmoid(-margin / 3),
		"fit":                   compress(2 * fit),
		"duration":              math.Log(float64(frameCount)),
		"unit=" + unit.String(): 1,
	}
}

// addConfusions adds the probability of each likely rival, named after the pair of units, because
// listeners mind some substitutions far more than others.
func addConfusions[Unit phoneme.Initial | phoneme.Final](features Features, expected Unit, scores []float64) {
	const temperature, minProbability, featureScale = 5, 0.03, 6
	logits := floats.ScaleTo(make([]float64, len(scores)), 1.0/temperature, scores)
	normalizer := floats.LogSumExp(logits)
	for rival, logit := range logits {
		if probability := math.Exp(logit - normalizer); probability > minProbability && Unit(rival) != expected {
			features[fmt.Sprintf("confusion=%v>%v", expected, Unit(rival))] = featureScale * probability
		}
	}
}

// averageFeature returns the mean of the named feature over the syllables that have the part.
func averageFeature(syllables []SyllableEvidence, name string, getPart func(SyllableEvidence) Features) float64 {
	var values []float64
	for _, evidence := range syllables {
		if value, exists := getPart(evidence)[name]; exists {
			values = append(values, value)
		}
	}
	return computeMean(values)
}

// summarize returns the features of the sentence ratings and of the mismatch test.
func (u *Utterance) summarize(syllables []SyllableEvidence) Features {
	getTone := func(evidence SyllableEvidence) Features { return evidence.Tone }
	getInitial := func(evidence SyllableEvidence) Features { return evidence.Initial }
	getFinal := func(evidence SyllableEvidence) Features { return evidence.Final }
	var fits, finalDurations []float64
	for _, index := range u.spokenIndexes {
		position, pitch := u.segments[index], u.pitches[index]
		finalDurations = append(finalDurations, math.Log(float64(len(pitch.voicing)-pitch.finalStart)))
		fits = append(fits, measureFit(u.stateScores, position.start, position.end, u.reference.syllables[index].listStates()))
	}
	summary := u.measureTiming()
	summary["finalDuration"] = computeMean(finalDurations)
	summary["toneDoubt"] = averageFeature(syllables, "doubt", getTone)
	summary["initialDoubt"] = averageFeature(syllables, "doubt", getInitial)
	summary["initialMargin"] = averageFeature(syllables, "margin", getInitial)
	summary["finalDoubt"] = averageFeature(syllables, "doubt", getFinal)
	summary["finalMargin"] = averageFeature(syllables, "margin", getFinal)
	summary["fit"] = computeMean(fits)
	summary["replacedShare"] = u.measureReplacedShare()
	return summary
}

// measureReplacedShare estimates the share of the recording's syllables that stand where skipped
// ones should. Stopping early leaves no filler, and repeating oneself skips nothing.
func (u *Utterance) measureReplacedShare() float64 {
	const framesPerSyllable = 10
	spokenCount := float64(len(u.spokenIndexes))
	replacedCount := min(float64(len(u.segments))-spokenCount, float64(len(u.fillerFrames))/framesPerSyllable)
	return replacedCount / (spokenCount + replacedCount)
}

// isMostlyOtherSpeech reports whether speech with other sounds than the reference's outweighs
// the aligned syllables. It catches a sentence that happens to contain a short reference.
func (u *Utterance) isMostlyOtherSpeech() bool {
	const maxOwnSoundCost, toleratedFrameCount = 3, 30
	var states []int
	alignedFrameCount, otherFrameCount := 0, 0
	for index, expected := range u.reference.syllables {
		states = append(states, expected.listStates()...)
		alignedFrameCount += u.segments[index].end - u.segments[index].start
	}
	states = slices.Compact(slices.Sorted(slices.Values(states)))
	for _, frame := range u.fillerFrames {
		if measureFit(u.stateScores, frame, frame+1, states) < -maxOwnSoundCost {
			otherFrameCount++
		}
	}
	return otherFrameCount > alignedFrameCount+toleratedFrameCount
}
