package main

import (
	"fmt"
	"strings"

	"gonum.org/v1/gonum/integrate"
	"gonum.org/v1/gonum/stat"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/training/dataset"
)

// measure is a row of the table.
type measure int

const (
	toneAUC measure = iota
	unitAUC
	overallCorrelation
	fluencyCorrelation
	nativeSentenceRate
	nativeWordRate
	wrongToneRate
	wrongInitialRate
	otherSentenceRate
	otherWordRate
	firstNativeWordRate
	firstWrongToneRate
	learnerErrorRate
	learnerCorrectRate
	refusedRate
)

var tableRows = [...]struct {
	title, target string
	summarize     func(scores, labels []float64) string
}{
	toneAUC:             {"Learners' tone errors (AUC)", "0.90", formatAUC},
	unitAUC:             {"Learners' initial or final errors (AUC)", "0.90", formatAUC},
	overallCorrelation:  {"Overall against the experts (r)", "0.72", formatCorrelation},
	fluencyCorrelation:  {"Fluency against the experts (r)", "0.72", formatCorrelation},
	nativeSentenceRate:  {"Native syllables unmarked, sentences", "95%", formatRate},
	nativeWordRate:      {"Native syllables unmarked, words", "95%", formatRate},
	wrongToneRate:       {"Wrong tone in a word caught", "95%", formatRate},
	wrongInitialRate:    {"Confusable initial in a word caught", "80%", formatRate},
	otherSentenceRate:   {"Different sentence under 40 or refused", "95%", formatRate},
	otherWordRate:       {"Different word under 40 or refused", "", formatRate},
	firstNativeWordRate: {"Native syllables unmarked, words, no pitch profile", "", formatRate},
	firstWrongToneRate:  {"Wrong tone in a word caught, no pitch profile", "", formatRate},
	learnerErrorRate:    {"Learners' wrong syllables scored under 60", "", formatRate},
	learnerCorrectRate:  {"Learners' correct syllables scored 60 or more", "", formatRate},
	refusedRate:         {"Recordings of the right text refused", "", formatRate},
}

// observation pairs the engine's score with the truth. A rate uses only the label.
type observation struct {
	measure      measure
	score, label float64
}

type observations struct {
	bySpeaker map[string][]observation
	profiles  map[string]speech.PitchProfile
}

// isWoman goes by pitch, as the corpus does, which has no record of gender.
func (o observations) isWoman(speaker string) bool {
	return o.profiles[speaker].MeanSemitones > dataset.WomanPitchSemitones
}

func (o observations) selectValues(target measure, includesSpeaker func(string) bool) (scores, labels []float64) {
	for speaker, speakerObservations := range o.bySpeaker {
		for _, current := range speakerObservations {
			if current.measure == target && includesSpeaker(speaker) {
				scores, labels = append(scores, current.score), append(labels, current.label)
			}
		}
	}
	return scores, labels
}

func formatTable(clean, noisy observations) string {
	isAnyone := func(string) bool { return true }
	isMan := func(speaker string) bool { return !clean.isWoman(speaker) }
	lines := []string{"| Measure | Target | All | Women | Men | 15 dB SNR | Count |", "|---|---|---|---|---|---|---|"}
	for index, row := range tableRows {
		target := measure(index)
		scores, labels := clean.selectValues(target, isAnyone)
		lines = append(lines, fmt.Sprintf("| %s | %s | %s | %s | %s | %s | %d |", row.title, row.target,
			row.summarize(scores, labels),
			row.summarize(clean.selectValues(target, clean.isWoman)),
			row.summarize(clean.selectValues(target, isMan)),
			row.summarize(noisy.selectValues(target, isAnyone)),
			len(labels)))
	}
	return strings.Join(lines, "\n") + "\n"
}

func formatAUC(scores, labels []float64) string {
	classes := make([]bool, len(labels))
	for index, label := range labels {
		classes[index] = label == 1
	}
	stat.SortWeightedLabeled(scores, classes, nil)
	truePositiveRates, falsePositiveRates, _ := stat.ROC(nil, scores, classes, nil)
	return fmt.Sprintf("%.3f", integrate.Trapezoidal(falsePositiveRates, truePositiveRates))
}

func formatCorrelation(scores, labels []float64) string {
	return fmt.Sprintf("%.3f", stat.Correlation(scores, labels, nil))
}

func formatRate(_, labels []float64) string {
	return fmt.Sprintf("%.1f%%", 100*stat.Mean(labels, nil))
}
