package practice

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

// Spare candidates replace the ones that are unusable or were practised recently.
const (
	spareWordCount = 8
	spareTextCount = 2
)

// The kinds of the practice-texts prompt.
const (
	textKindSentence         = "sentence"
	textKindPassage          = "passage"
	textKindSpeakingQuestion = "speakingQuestion"
	textKindWritingTask      = "writingTask"
)

const maxTaskLength = 100

// guidance is the part of the input that the word and text prompts share.
type guidance struct {
	Count      int                      `json:"count"`
	Topic      string                   `json:"topic"`
	Sounds     []contract.PracticeSound `json:"sounds,omitempty"`
	SavedWords []string                 `json:"savedWords,omitempty"`
	Recent     []string                 `json:"recent,omitempty"`
}

type wordsInput struct {
	guidance
	MinCharacters int `json:"minCharacters"`
	MaxCharacters int `json:"maxCharacters"`
}

type word struct {
	Text    string `json:"text" validate:"required"`
	Meaning string `json:"meaning" validate:"required,max=100"`
}

type wordsReply struct {
	Words []word `json:"words" validate:"required,max=50,dive"`
}

type textsInput struct {
	guidance
	Kind          string `json:"kind"`
	MaxCharacters int    `json:"maxCharacters"`
}

type textsReply struct {
	Texts []string `json:"texts" validate:"required,max=20"`
}

// wordCriteria selects among the model's words. isUsable may be nil.
type wordCriteria struct {
	count, minLength, maxLength int
	isUsable                    func(text string) bool
}

func (c wordCriteria) accepts(text string) bool {
	length := utf8.RuneCountInString(text)
	return chinese.CountHan(text) == length && length >= c.minLength && length <= c.maxLength &&
		(c.isUsable == nil || c.isUsable(text))
}

func (g generator) buildGuidance(count int) guidance {
	return guidance{Count: count, Topic: g.pickTopic(), Sounds: g.sounds, SavedWords: g.savedWords, Recent: g.recentTexts}
}

// generateWords returns criteria.count words whose texts and meanings all differ.
func (g generator) generateWords(ctx context.Context, criteria wordCriteria) ([]word, error) {
	input := wordsInput{g.buildGuidance(criteria.count + spareWordCount), criteria.minLength, criteria.maxLength}
	request := ai.Request{Prompt: "practice-words", Learner: g.learner, Input: input}
	reply, err := ai.Complete(ctx, g.client, request, func(reply *wordsReply) error {
		var usable []word
		for _, candidate := range reply.Words {
			candidate = word{strings.TrimSpace(candidate.Text), strings.TrimSpace(candidate.Meaning)}
			isDuplicate := slices.ContainsFunc(usable, func(other word) bool {
				return other.Text == candidate.Text || strings.EqualFold(other.Meaning, candidate.Meaning)
			})
			if !isDuplicate && candidate.Meaning != "" && criteria.accepts(candidate.Text) {
				usable = append(usable, candidate)
			}
		}
		reply.Words = usable
		return checkUsableCount(len(usable), criteria.count)
	})
	if err != nil {
		return nil, err
	}
	return preferUnseen(reply.Words, criteria.count, g.recentTexts, func(w word) string { return w.Text }), nil
}

// generateTexts returns count different Chinese texts of kind.
func (g generator) generateTexts(ctx context.Context, kind string, count, maxLength int) ([]string, error) {
	input := textsInput{g.buildGuidance(count + spareTextCount), kind, maxLength}
	request := ai.Request{Prompt: "practice-texts", Learner: g.learner, Input: input}
	reply, err := ai.Complete(ctx, g.client, request, func(reply *textsReply) error {
		var usable []string
		for _, text := range reply.Texts {
			text = strings.TrimSpace(text)
			// Models count characters loosely, so only a text far over maxLength is refused.
			if chinese.ContainsHan(text) && utf8.RuneCountInString(text) <= 2*maxLength && !slices.Contains(usable, text) {
				usable = append(usable, text)
			}
		}
		reply.Texts = usable
		return checkUsableCount(len(usable), count)
	})
	if err != nil {
		return nil, err
	}
	return preferUnseen(reply.Texts, count, g.recentTexts, func(text string) string { return text }), nil
}

func checkUsableCount(usableCount, expectedCount int) error {
	if usableCount < expectedCount {
		return fmt.Errorf("%d usable entries, expected at least %d", usableCount, expectedCount)
	}
	return nil
}
