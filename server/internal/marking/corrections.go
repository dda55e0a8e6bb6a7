package marking

import (
	"fmt"
	"slices"
	"strings"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

// maxRowCount keeps the reply to a text of very many short sentences within a model's output limit.
const maxRowCount = 120

type numberedSentence struct {
	Number int    `json:"number"`
	Text   string `json:"text"`
}

// correctionReply is the shape that prompts/correction-rules.txt describes.
type correctionReply struct {
	Sentences []sentenceCorrection `json:"sentences" validate:"dive"`
	Overall   *int                 `json:"overall" validate:"required,min=0,max=100"`
	Headline  string               `json:"headline" validate:"required,max=200"`
	Comment   string               `json:"comment" validate:"required,max=1000"`
}

type sentenceCorrection struct {
	Number     int                         `json:"number"`
	Category   contract.CorrectionCategory `json:"category"`
	Suggestion string                      `json:"suggestion" validate:"max=4000"`
	Reason     string                      `json:"reason" validate:"max=1000"`
}

// splitIntoRows returns the sentences of text, with neighbours joined when they exceed maxRowCount.
func splitIntoRows(text string) []string {
	sentences := chinese.SplitSentences(text)
	if len(sentences) <= maxRowCount {
		return sentences
	}
	var rows []string
	for group := range slices.Chunk(sentences, (len(sentences)+maxRowCount-1)/maxRowCount) {
		rows = append(rows, strings.Join(group, ""))
	}
	return rows
}

func numberSentences(texts []string) []numberedSentence {
	sentences := make([]numberedSentence, len(texts))
	for index, text := range texts {
		sentences[index] = numberedSentence{Number: index + 1, Text: text}
	}
	return sentences
}

func (r correctionReply) validateAgainst(originals []string) error {
	if len(r.Sentences) != len(originals) {
		return fmt.Errorf("reply has %d sentences, expected %d", len(r.Sentences), len(originals))
	}
	for index, sentence := range r.Sentences {
		isCorrect := sentence.Category == contract.CorrectionCategoryCorrect
		switch {
		case sentence.Number != index+1:
			return fmt.Errorf("sentence at index %d has number %d", index, sentence.Number)
		case !sentence.Category.Valid():
			return fmt.Errorf("sentence %d has an unknown category", sentence.Number)
		case !isCorrect && (strings.TrimSpace(sentence.Suggestion) == "" || strings.TrimSpace(sentence.Reason) == ""):
			return fmt.Errorf("sentence %d has an error category without a suggestion and a reason", sentence.Number)
		}
	}
	return nil
}

// buildFeedback requires a reply that passed validateAgainst(originals).
func (r correctionReply) buildFeedback(originals []string) contract.AnswerFeedback {
	feedback := contract.AnswerFeedback{
		Overall:  *r.Overall,
		Headline: strings.TrimSpace(r.Headline),
		Comment:  strings.TrimSpace(r.Comment),
	}
	// No instruction hidden in the text can win points for an answer that holds no Chinese.
	if !slices.ContainsFunc(originals, chinese.ContainsHan) {
		feedback.Overall = 0
	}
	for index, original := range originals {
		feedback.Sentences = append(feedback.Sentences, r.Sentences[index].buildFeedback(original))
	}
	return feedback
}

// buildFeedback leaves original alone unless the model both names an error and changes more than the script.
func (c sentenceCorrection) buildFeedback(original string) contract.SentenceFeedback {
	feedback := contract.SentenceFeedback{Original: original, Suggestion: original, Category: contract.CorrectionCategoryCorrect}
	suggestion := strings.TrimSpace(c.Suggestion)
	switch {
	case c.Category == contract.CorrectionCategoryCorrect:
		feedback.Reason = strings.TrimSpace(c.Reason)
	case suggestion != original && suggestion != chinese.Simplify(original):
		feedback.Suggestion, feedback.Reason, feedback.Category = suggestion, strings.TrimSpace(c.Reason), c.Category
	}
	return feedback
}
