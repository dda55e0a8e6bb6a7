package exercise

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/speech"
)

// maxWordLength tells a word or set phrase from a sentence.
const maxWordLength = 4

// ListMissedWords returns the words that a wrong objective answer shows the student not to know.
// An exercise about a whole sentence names no word.
func ListMissedWords(content contract.ExerciseContent, response contract.AnswerResponse) []model.Finding {
	if !IsObjective(content.Type) || response.Skipped != "" || *Score(content, response) == MaxScore {
		return nil
	}
	switch content.Type {
	case contract.ExerciseTypeMatch:
		var findings []model.Finding
		for index, pair := range content.Pairs {
			if response.Matches[index] != pair.Right {
				findings = append(findings, findFirstWord(pair.Left, pair.Right)...)
			}
		}
		return findings
	case contract.ExerciseTypeChoice:
		return findFirstWord(content.ReferenceText, content.AudioText, content.Options[*content.Answer.OptionIndex])
	default:
		return findFirstWord(content.ReferenceText, content.AudioText)
	}
}

// findFirstWord returns a finding for the first of texts that is a Chinese word, if any is.
func findFirstWord(texts ...string) []model.Finding {
	for _, text := range texts {
		length := utf8.RuneCountInString(text)
		if length > 0 && length <= maxWordLength && chinese.CountHan(text) == length {
			return []model.Finding{{Kind: contract.FindingKindWord, Expected: text, Word: text}}
		}
	}
	return nil
}

// ListFeedbackFindings returns the error categories, mispronounced words and confused sounds of a marked answer.
func ListFeedbackFindings(feedback contract.AnswerFeedback) []model.Finding {
	var findings []model.Finding
	for _, sentence := range feedback.Sentences {
		if sentence.Category != contract.CorrectionCategoryCorrect {
			findings = append(findings, model.Finding{Kind: contract.FindingKindCategory, Expected: string(sentence.Category)})
		}
	}
	if feedback.Speech != nil {
		words := chinese.Annotate(feedback.Speech.Text)
		for _, syllable := range feedback.Speech.Syllables {
			findings = append(findings, listSyllableFindings(syllable, findWordAt(words, syllable))...)
		}
	}
	slices.SortFunc(findings, func(first, second model.Finding) int {
		return cmp.Or(cmp.Compare(first.Kind, second.Kind), strings.Compare(first.Expected, second.Expected),
			strings.Compare(first.Heard, second.Heard), strings.Compare(first.Word, second.Word))
	})
	return slices.Compact(findings)
}

func findWordAt(words []chinese.Word, syllable contract.SyllableResult) string {
	for _, word := range slices.Backward(words) {
		if word.Start <= syllable.Index {
			return word.Text
		}
	}
	return syllable.Hanzi
}

// IsMispronounced reports whether a syllable was spoken with a problem in its tone, initial or final.
func IsMispronounced(syllable contract.SyllableResult) bool {
	return !syllable.Skipped && min(syllable.ToneScore, syllable.InitialScore, syllable.FinalScore) < speech.ProblemThreshold
}

func listSyllableFindings(syllable contract.SyllableResult, word string) []model.Finding {
	if !IsMispronounced(syllable) {
		return nil
	}
	findings := findFirstWord(word)
	addConfusion := func(kind contract.FindingKind, score int, expected, heard string) {
		if score < speech.ProblemThreshold && heard != expected && heard != "" && expected != "" {
			findings = append(findings, model.Finding{Kind: kind, Expected: expected, Heard: heard, Word: word})
		}
	}
	addConfusion(contract.FindingKindTone, syllable.ToneScore, strconv.Itoa(syllable.Tone), strconv.Itoa(syllable.HeardTone))
	addConfusion(contract.FindingKindInitial, syllable.InitialScore, syllable.Initial, syllable.HeardInitial)
	addConfusion(contract.FindingKindFinal, syllable.FinalScore, syllable.Final, syllable.HeardFinal)
	return findings
}
