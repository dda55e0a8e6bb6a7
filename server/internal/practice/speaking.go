package practice

import (
	"context"
	"slices"
	"unicode/utf8"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

const (
	spokenWordCount     = 6
	spokenSentenceCount = 5
	maxWordLength       = 4
	// maxOwnSentenceCount is the most sentences of a learner's text that are drilled one by one.
	maxOwnSentenceCount = 12
)

// The greatest length of a text to read aloud, by level.
var (
	maxSentenceLengths = map[int]int{1: 10, 2: 14, 3: 18, 4: 22, 5: 26, 6: 30}
	maxPassageLengths  = map[int]int{1: 30, 2: 45, 3: 60, 4: 80, 5: 100, 6: 120}
)

func (g generator) generateSpeaking(ctx context.Context, mode contract.SpeakingMode) ([]contract.ExerciseContent, error) {
	texts, err := g.generateSpeakingTexts(ctx, mode)
	if err != nil {
		return nil, err
	}
	var exercises []contract.ExerciseContent
	for _, text := range texts {
		exercises = append(exercises, buildSpeaking(mode, text))
	}
	return exercises, nil
}

func (g generator) generateSpeakingTexts(ctx context.Context, mode contract.SpeakingMode) ([]string, error) {
	switch mode {
	case contract.SpeakingModeChar:
		return g.generateWordTexts(ctx, wordCriteria{spokenWordCount, 1, 1, nil})
	case contract.SpeakingModeWord:
		return g.generateWordTexts(ctx, wordCriteria{spokenWordCount, 2, maxWordLength, nil})
	case contract.SpeakingModeSentence:
		return g.generateTexts(ctx, textKindSentence, spokenSentenceCount, maxSentenceLengths[g.learner.Level])
	case contract.SpeakingModePassage:
		return g.generateTexts(ctx, textKindPassage, 1, maxPassageLengths[g.learner.Level])
	default:
		return g.generateTexts(ctx, textKindSpeakingQuestion, 1, maxTaskLength)
	}
}

func (g generator) generateWordTexts(ctx context.Context, criteria wordCriteria) ([]string, error) {
	words, err := g.generateWords(ctx, criteria)
	if err != nil {
		return nil, err
	}
	var texts []string
	for _, word := range words {
		texts = append(texts, word.Text)
	}
	return texts, nil
}

// buildOwnTextDrill makes an exercise of each sentence or line with Chinese in it, or a single
// passage when there are too many. It needs no model.
func buildOwnTextDrill(text string) []contract.ExerciseContent {
	sentences := slices.DeleteFunc(chinese.SplitSentences(text), func(sentence string) bool {
		return !chinese.ContainsHan(sentence)
	})
	if len(sentences) > maxOwnSentenceCount {
		return []contract.ExerciseContent{buildSpeaking(contract.SpeakingModePassage, text)}
	}
	var exercises []contract.ExerciseContent
	for _, sentence := range sentences {
		exercises = append(exercises, buildSpeaking(inferSpeakingMode(sentence), sentence))
	}
	return exercises
}

func inferSpeakingMode(sentence string) contract.SpeakingMode {
	length := utf8.RuneCountInString(sentence)
	switch {
	case length == 1:
		return contract.SpeakingModeChar
	case length <= maxWordLength && chinese.CountHan(sentence) == length:
		return contract.SpeakingModeWord
	default:
		return contract.SpeakingModeSentence
	}
}

func buildSpeaking(mode contract.SpeakingMode, text string) contract.ExerciseContent {
	content := contract.ExerciseContent{Type: contract.ExerciseTypeSpeaking, Skill: contract.SkillSpeak, SpeakingMode: mode}
	if mode == contract.SpeakingModeFree {
		content.Prompt = text
	} else {
		content.ReferenceText = text
	}
	return content
}
