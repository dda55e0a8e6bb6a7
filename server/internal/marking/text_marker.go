package marking

import (
	"cmp"
	"context"
	"strings"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
)

// The prompt files of this package.
const (
	PromptComposition  = "mark-composition"
	PromptFreeAnswer   = "mark-free"
	PromptDialogue     = "mark-dialogue"
	PromptDialogueTurn = "dialogue-turn"
	PromptDialogueHint = "dialogue-hint"
)

type textMarker struct {
	client *ai.Client
}

type writingInput struct {
	Task         string             `json:"task"`
	Material     string             `json:"material,omitempty"`
	IsTranscript bool               `json:"isTranscript,omitempty"`
	Sentences    []numberedSentence `json:"sentences"`
}

type dialogueInput struct {
	RolePlay  rolePlay           `json:"rolePlay"`
	Sentences []numberedSentence `json:"sentences"`
}

type freeAnswerReply struct {
	correctionReply
	ModelAnswer string `json:"modelAnswer" validate:"required,max=1000"`
}

type dialogueMarkReply struct {
	correctionReply
	IsGoalReached *bool `json:"isGoalReached" validate:"required"`
}

func (m textMarker) markComposition(ctx context.Context, input Input) (contract.AnswerFeedback, error) {
	originals := splitIntoRows(input.Response.Text)
	request := ai.Request{Prompt: PromptComposition, Learner: input.Learner, Input: buildWritingInput(input, originals)}
	reply, err := ai.Complete(ctx, m.client, request, func(reply *correctionReply) error {
		return reply.validateAgainst(originals)
	})
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	return reply.buildFeedback(originals), nil
}

func (m textMarker) markFreeAnswer(ctx context.Context, input Input) (contract.AnswerFeedback, error) {
	originals := splitIntoRows(input.Response.Text)
	request := ai.Request{Prompt: PromptFreeAnswer, Learner: input.Learner, Input: buildWritingInput(input, originals)}
	reply, err := ai.Complete(ctx, m.client, request, func(reply *freeAnswerReply) error {
		return reply.validateAgainst(originals)
	})
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	feedback := reply.buildFeedback(originals)
	feedback.ModelAnswer = strings.TrimSpace(reply.ModelAnswer)
	return feedback, nil
}

func (m textMarker) markDialogue(ctx context.Context, input Input) (contract.AnswerFeedback, error) {
	var originals []string
	for _, turn := range input.Response.Turns {
		if turn.Role == contract.DialogueTurnRoleUser {
			originals = append(originals, turn.Text)
		}
	}
	setup := cmp.Or(input.Exercise.Dialogue, &contract.DialogueSetup{})
	request := ai.Request{Prompt: PromptDialogue, Learner: input.Learner, Input: dialogueInput{
		RolePlay:  buildRolePlay(input.Exercise.Scenario, *setup, input.Response.Turns),
		Sentences: numberSentences(originals),
	}}
	reply, err := ai.Complete(ctx, m.client, request, func(reply *dialogueMarkReply) error {
		return reply.validateAgainst(originals)
	})
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	feedback := reply.buildFeedback(originals)
	feedback.IsGoalReached = reply.IsGoalReached
	return feedback, nil
}

func buildWritingInput(input Input, originals []string) writingInput {
	return writingInput{
		Task:         cmp.Or(input.Exercise.Prompt, "Respond to the material in Chinese, or write freely if there is none."),
		Material:     strings.TrimSpace(input.Exercise.ReferenceText + "\n" + input.Exercise.AudioText),
		IsTranscript: input.IsTranscript,
		Sentences:    numberSentences(originals),
	}
}
