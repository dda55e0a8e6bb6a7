// Package speech scores Mandarin pronunciation: the tone, initial and final of every syllable,
// pauses and fluency. It does no I/O. docs/speech-engine.md describes the method.
package speech

import (
	"embed"
	"io/fs"
	"maps"
	"math"
	"slices"
	"sync"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/speech/phoneme"
)

const (
	// confidentScore is the lowest score at which the expected unit is reported as heard.
	confidentScore = 80
	// pausePenalty is what a pause problem takes off a word's fluency.
	pausePenalty = 45
	// maxOtherTextScore caps the overall score of a recording that is probably of another text.
	maxOtherTextScore = 35
	// refusalMismatch is the mismatch logit above which a sentence is not scored at all.
	refusalMismatch = 2
)

//go:embed weights
var embeddedWeights embed.FS

var getEmbeddedModel = sync.OnceValue(func() *Model {
	files, err := fs.Sub(embeddedWeights, "weights")
	if err != nil {
		panic(err)
	}
	model, err := LoadModel(files, CalibrationStage)
	if err != nil {
		panic(err)
	}
	return model
})

// Score assesses audio against reference with the embedded model. It returns the learner's
// updated profile, or the given one with an error.
func Score(audio Audio, reference Reference, profile PitchProfile) (Result, PitchProfile, error) {
	return getEmbeddedModel().Score(audio, reference, profile)
}

// Score is the package's Score with this model.
func (m *Model) Score(audio Audio, reference Reference, profile PitchProfile) (Result, PitchProfile, error) {
	utterance, err := m.Align(audio, reference)
	if err != nil {
		return Result{}, profile, err
	}
	evidence := m.CollectEvidence(utterance, profile)
	mismatch := m.calibration.SentenceMismatch.predict(evidence.Utterance)
	if reference.isWord() {
		mismatch = m.calibration.WordMismatch.predict(evidence.Utterance)
	}
	// A badly pronounced word still gets its scores, which say more than a refusal.
	if utterance.isMostlyOtherSpeech() || (!reference.isWord() && mismatch > refusalMismatch) {
		return Result{}, profile, newError(CodeTextMismatch, "the recording does not match the reference")
	}
	syllables := m.scoreSyllables(utterance, evidence)
	addContours(syllables, utterance, profile)

	overall, fluency := m.rateSentence(evidence)
	if reference.isWord() {
		overall, fluency = rateWord(syllables)
	}
	if mismatch > 0 {
		overall = min(overall, maxOtherTextScore)
	}
	completeness := float64(len(utterance.spokenIndexes)) / float64(len(syllables))
	return Result{
		Overall:      roundScore(min(overall, 100) * completeness),
		Fluency:      roundScore(fluency),
		Completeness: roundScore(100 * completeness),
		SpeechRate:   roundToHundredths(utterance.measureSpeechRate()),
		Syllables:    expandToCharacters(syllables, reference),
	}, utterance.UpdateProfile(profile), nil
}

// scoreSyllables returns one result per syllable of the reference, without text or contours.
func (m *Model) scoreSyllables(utterance *Utterance, evidence Evidence) []SyllableResult {
	models := m.calibration.Sentence
	if utterance.reference.isWord() {
		models = m.calibration.Word
	}
	results := make([]SyllableResult, len(utterance.segments))
	for index, pauseKind := range utterance.classifyPauses() {
		expected, position := utterance.reference.syllables[index], utterance.segments[index]
		results[index] = SyllableResult{
			PauseIssue: pauseKind != "",
			PauseKind:  pauseKind,
			Skipped:    position.isSkipped(),
			StartMs:    position.start * frameMilliseconds,
			EndMs:      position.end * frameMilliseconds,
			Tone:       expected.getDefaultTone(),
			Initial:    expected.initial.String(),
			Final:      expected.final.String(),
		}
	}
	for row, index := range utterance.spokenIndexes {
		results[index].applyEvidence(evidence.Syllables[row], models)
	}
	return results
}

func (s *SyllableResult) applyEvidence(evidence SyllableEvidence, models syllableCalibration) {
	s.ToneScore, s.InitialScore, s.FinalScore = models.Tone.predictScore(evidence.Tone), 100, models.Final.predictScore(evidence.Final)
	if evidence.Initial != nil {
		s.InitialScore = models.Initial.predictScore(evidence.Initial)
	}
	s.HeardTone, s.HeardInitial, s.HeardFinal = evidence.spokenTone, s.Initial, s.Final
	if s.ToneScore >= confidentScore {
		s.Tone = evidence.spokenTone
	} else {
		s.HeardTone = evidence.rivalTone
	}
	if s.InitialScore < confidentScore {
		s.HeardInitial = evidence.rivalInitial.String()
	}
	if s.FinalScore < confidentScore {
		s.HeardFinal = evidence.rivalFinal.String()
	}
}

func addContours(results []SyllableResult, utterance *Utterance, profile PitchProfile) {
	// Without a profile, the tones that were heard are the best guide to the speaker's register.
	var levels []float64
	for index, pitch := range utterance.pitches {
		if pitch.semitones != nil {
			levels = append(levels, pitch.level-toneOffsets[results[index].HeardTone])
		}
	}
	center, _ := profile.estimateCenter(levels)
	previousTone := 0
	for index := range results {
		endsPhrase := index == len(results)-1 || utterance.reference.syllables[index].boundary >= clauseBreak
		results[index].PitchContour = buildPitchContour(utterance.pitches[index], center)
		results[index].TargetContour = buildTargetContour(results[index].Tone, previousTone, endsPhrase)
		previousTone = results[index].Tone
	}
}

// rateSentence predicts the experts' ratings. Besides the utterance's own features it uses
// shortfalls: the root of the syllables' mean error, from 0 to 1.
func (m *Model) rateSentence(evidence Evidence) (overall, fluency float64) {
	var tones, initials, finals []float64
	models := m.calibration.Sentence
	for _, parts := range evidence.Syllables {
		// The tone networks were trained to match the ratings, so their own estimate serves best.
		tones = append(tones, applySigmoid(parts.Tone["errorLogit"]))
		finals = append(finals, applySigmoid(-models.Final.predict(parts.Final)))
		if parts.Initial != nil {
			initials = append(initials, applySigmoid(-models.Initial.predict(parts.Initial)))
		}
	}
	features := maps.Clone(evidence.Utterance)
	features["shortfall"] = math.Sqrt(computeMean(tones) + (computeMean(initials)+computeMean(finals))/2)
	features["toneShortfall"] = math.Sqrt(computeMean(tones))
	// Experts also count wrong tones, so the same share weighs more in a longer sentence.
	features["totalToneShortfall"] = math.Sqrt(computeMean(tones) * math.Exp(features["length"]))
	return m.calibration.Overall.predict(features), m.calibration.Fluency.predict(features)
}

// rateWord rates a reference too short for the sentence regressions. One wrong part makes a word
// another word, so the lowest score counts for half, or for one syllable's share of a longer text.
func rateWord(syllables []SyllableResult) (overall, fluency float64) {
	var scores []float64
	fluency = 100
	for _, result := range syllables {
		if result.Skipped {
			continue
		}
		scores = append(scores, float64(result.ToneScore), float64(result.FinalScore))
		if result.Initial != "" {
			scores = append(scores, float64(result.InitialScore))
		}
		fluency -= pausePenalty * convertFlag(result.PauseIssue)
	}
	lowestWeight := 1 / float64(max(len(syllables), 2))
	return (1-lowestWeight)*computeMean(scores) + lowestWeight*slices.Min(scores), fluency
}

// expandToCharacters names each result and adds one for the 儿 of erhua.
func expandToCharacters(syllables []SyllableResult, reference Reference) []SyllableResult {
	rows := make([]SyllableResult, 0, len(syllables))
	for index, result := range syllables {
		characters := reference.syllables[index].characters
		result.Hanzi, result.Pinyin = characters[0].hanzi, characters[0].pinyin
		if len(characters) == 1 {
			rows = append(rows, result)
			continue
		}
		suffix := SyllableResult{
			Hanzi: characters[1].hanzi, Pinyin: characters[1].pinyin,
			PauseIssue: result.PauseIssue, PauseKind: result.PauseKind,
			Skipped: result.Skipped, StartMs: result.StartMs, EndMs: result.EndMs,
			Tone: chinese.NeutralTone, Final: phoneme.Rhotic.String(),
			PitchContour: []float64{}, TargetContour: buildTargetContour(chinese.NeutralTone, result.Tone, false),
		}
		if !result.Skipped {
			suffix.ToneScore, suffix.InitialScore, suffix.FinalScore = 100, 100, 100
			suffix.HeardTone, suffix.HeardFinal = suffix.Tone, suffix.Final
		}
		result.PauseIssue, result.PauseKind = false, ""
		rows = append(rows, result, suffix)
	}
	return rows
}
