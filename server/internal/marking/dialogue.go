package marking

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

// rolePlay is a dialogue as the prompts describe it.
type rolePlay struct {
	Scenario           string         `json:"scenario"`
	StudentRole        string         `json:"studentRole"`
	PartnerRole        string         `json:"partnerRole"`
	Goal               string         `json:"goal"`
	Turns              []rolePlayTurn `json:"turns"`
	RemainingTurnCount int            `json:"remainingTurnCount"`
}

type rolePlayTurn struct {
	Speaker      string `json:"speaker"`
	Text         string `json:"text"`
	IsTranscript bool   `json:"isTranscript,omitempty"`
}

type partnerReply struct {
	Text       string `json:"text" validate:"required,max=500"`
	IsFinished *bool  `json:"isFinished" validate:"required"`
}

type hintReply struct {
	Advice string `json:"advice" validate:"required,max=500"`
	Phrase string `json:"phrase" validate:"required,max=200"`
}

// GetDialogueReply returns the partner's reply to the student's turn that ends request.Turns.
func (s *Service) GetDialogueReply(ctx context.Context, user *model.User, request contract.DialogueRequest) (contract.DialogueReply, error) {
	if err := validateTurns(request.Turns, contract.DialogueTurnRoleUser); err != nil {
		return contract.DialogueReply{}, err
	}
	input := buildRolePlay(request.Scenario, request.Dialogue, request.Turns)
	reply, err := aiquota.Run(ctx, s.quota, user, func(ctx context.Context) (partnerReply, error) {
		return ai.Complete(ctx, s.client, ai.Request{Prompt: PromptDialogueTurn, Learner: ai.NewLearner(user), Input: input},
			func(reply *partnerReply) error { return requireChinese(reply.Text) })
	})
	if err != nil {
		return contract.DialogueReply{}, err
	}
	text := strings.TrimSpace(reply.Text)
	return contract.DialogueReply{
		Text:        text,
		IsFinished:  *reply.IsFinished || input.RemainingTurnCount == 0,
		Annotations: chinese.NewAnnotations(text, request.Turns[len(request.Turns)-1].Text),
	}, nil
}

// GetDialogueHint suggests a response to the partner's turn that ends request.Turns.
func (s *Service) GetDialogueHint(ctx context.Context, user *model.User, request contract.DialogueRequest) (contract.DialogueHint, error) {
	if err := validateTurns(request.Turns, contract.DialogueTurnRoleAi); err != nil {
		return contract.DialogueHint{}, err
	}
	input := buildRolePlay(request.Scenario, request.Dialogue, request.Turns)
	reply, err := aiquota.Run(ctx, s.quota, user, func(ctx context.Context) (hintReply, error) {
		return ai.Complete(ctx, s.client, ai.Request{Prompt: PromptDialogueHint, Learner: ai.NewLearner(user), Input: input},
			func(reply *hintReply) error { return requireChinese(reply.Phrase) })
	})
	if err != nil {
		return contract.DialogueHint{}, err
	}
	return contract.DialogueHint{Advice: reply.Advice, Phrase: reply.Phrase, Annotations: chinese.NewAnnotations(reply.Phrase)}, nil
}

// validateTurns requires turns that start with the partner, alternate and end with lastRole.
func validateTurns(turns []contract.DialogueTurn, lastRole contract.DialogueTurnRole) error {
	roles := []contract.DialogueTurnRole{contract.DialogueTurnRoleAi, contract.DialogueTurnRoleUser}
	for index, turn := range turns {
		if expected := roles[index%len(roles)]; turn.Role != expected {
			return apperror.NewInvalidField(fmt.Sprintf("turns.%d.role", index), apperror.FieldInvalid, "must be %s", expected)
		}
		if _, err := apperror.RequireText(fmt.Sprintf("turns.%d.text", index), turn.Text); err != nil {
			return err
		}
	}
	if len(turns) == 0 || turns[len(turns)-1].Role != lastRole {
		return apperror.NewInvalidField("turns", apperror.FieldInvalid, "must end with a turn of role %s", lastRole)
	}
	return nil
}

func buildRolePlay(scenario string, setup contract.DialogueSetup, turns []contract.DialogueTurn) rolePlay {
	play := rolePlay{
		Scenario:           scenario,
		StudentRole:        setup.StudentRole,
		PartnerRole:        setup.PartnerRole,
		Goal:               setup.Goal,
		RemainingTurnCount: exercise.MaxDialogueTurns,
	}
	for _, turn := range turns {
		speaker := "partner"
		if turn.Role == contract.DialogueTurnRoleUser {
			speaker = "learner"
			play.RemainingTurnCount--
		}
		play.Turns = append(play.Turns, rolePlayTurn{Speaker: speaker, Text: turn.Text, IsTranscript: turn.AudioFileID != uuid.Nil})
	}
	return play
}

func requireChinese(text string) error {
	if !chinese.ContainsHan(text) {
		return errors.New("reply contains no Chinese")
	}
	return nil
}
