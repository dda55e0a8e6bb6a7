package main

import (
	"strconv"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/training/dataset"
)

// trial scores one recording against several references and records the outcomes.
type trial struct {
	clip         dataset.Clip
	audio        speech.Audio
	model        *speech.Model
	profile      speech.PitchProfile
	observations []observation
}

func (t *trial) score(text string, pinyin []string) (speech.Result, speech.PitchProfile, error) {
	reference, err := speech.NewPinyinReference(text, pinyin)
	if err != nil {
		return speech.Result{}, t.profile, err
	}
	return t.model.Score(t.audio, reference, t.profile)
}

func (t *trial) observe(target measure, isTrue bool) {
	t.observePair(target, 0, convertFlag(isTrue))
}

func (t *trial) observePair(target measure, score, label float64) {
	t.observations = append(t.observations, observation{measure: target, score: score, label: label})
}

// observeLearner compares the result with the experts' labels. A refusal counts as scores of 0.
func (t *trial) observeLearner(result speech.Result, err error) {
	if err != nil {
		result.Syllables = make([]speech.SyllableResult, len(t.clip.Pinyin))
	}
	for row, syllable := range result.Syllables {
		isError := func(column string) bool { return t.clip.Columns[column][row] >= '2' }
		isToneError, isUnitError := isError("tone_error_votes"), isError("initial_error_votes") || isError("final_error_votes")
		unitScore := min(syllable.InitialScore, syllable.FinalScore)
		t.observePair(toneAUC, float64(syllable.ToneScore), convertFlag(!isToneError))
		t.observePair(unitAUC, float64(unitScore), convertFlag(!isUnitError))
		isMarked := min(syllable.ToneScore, unitScore) < speech.ProblemThreshold
		if isToneError || isUnitError {
			t.observe(learnerErrorRate, isMarked)
		} else {
			t.observe(learnerCorrectRate, !isMarked)
		}
	}
	if accuracy, err := strconv.ParseFloat(t.clip.Columns["accuracy"], 64); err == nil {
		t.observePair(overallCorrelation, float64(result.Overall), accuracy)
	}
	if fluency, err := strconv.ParseFloat(t.clip.Columns["fluency"], 64); err == nil {
		t.observePair(fluencyCorrelation, float64(result.Fluency), fluency)
	}
}

// observeNative counts every syllable of a refused recording as marked.
func (t *trial) observeNative(target measure, result speech.Result) {
	for row := range t.clip.Pinyin {
		t.observe(target, row < len(result.Syllables) && !result.Syllables[row].HasProblem())
	}
}

func (t *trial) observeWord(inventory map[string]bool) {
	getToneScore := func(syllable speech.SyllableResult) int { return syllable.ToneScore }
	getInitialScore := func(syllable speech.SyllableResult) int { return syllable.InitialScore }
	t.observeSubstitutions(wrongToneRate, dataset.ListWrongTones(t.clip.Pinyin), getToneScore)
	t.observeSubstitutions(wrongInitialRate, dataset.ListConfusableInitials(t.clip.Pinyin, inventory), getInitialScore)

	first := trial{clip: t.clip, audio: t.audio, model: t.model}
	result, _, _ := first.score(t.clip.Text, t.clip.Pinyin)
	first.observeNative(firstNativeWordRate, result)
	first.observeSubstitutions(firstWrongToneRate, dataset.ListWrongTones(t.clip.Pinyin), getToneScore)
	t.observations = append(t.observations, first.observations...)
}

// observeSubstitutions counts a substitution as caught only if that very score marks it.
func (t *trial) observeSubstitutions(target measure, substitutions []dataset.Substitution, getScore func(speech.SyllableResult) int) {
	for _, substitution := range substitutions {
		result, _, err := t.score(t.clip.Text, substitution.Pinyin)
		t.observe(target, err == nil && getScore(result.Syllables[substitution.Row]) < speech.ProblemThreshold)
	}
}

func convertFlag(isSet bool) float64 {
	if isSet {
		return 1
	}
	return 0
}
