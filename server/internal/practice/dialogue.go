package practice

import (
	"context"
	"errors"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

type dialogueInput struct {
	Situation string   `json:"situation"`
	Recent    []string `json:"recent,omitempty"`
}

type dialogueReply struct {
	Scenario    string `json:"scenario" validate:"required,max=500"`
	StudentRole string `json:"studentRole" validate:"required,max=100"`
	PartnerRole string `json:"partnerRole" validate:"required,max=100"`
	Goal        string `json:"goal" validate:"required,max=300"`
	OpeningLine string `json:"openingLine" validate:"required,max=200"`
}

func (g generator) generateDialogue(ctx context.Context, request contract.PracticeRequest) ([]contract.ExerciseContent, error) {
	source, isBuiltIn := scenarios[request.Scenario]
	if !isBuiltIn {
		source = scenario{situation: request.Text, picture: customScenarioPicture}
	}
	aiRequest := ai.Request{Prompt: "practice-dialogue", Learner: g.learner, Input: dialogueInput{source.situation, g.recentTexts}}
	reply, err := ai.Complete(ctx, g.client, aiRequest, func(reply *dialogueReply) error {
		if !chinese.ContainsHan(reply.OpeningLine) {
			return errors.New("openingLine has no Chinese")
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return []contract.ExerciseContent{{
		Type: contract.ExerciseTypeDialogue, Skill: contract.SkillSpeak, Scenario: reply.Scenario,
		Dialogue: &contract.DialogueSetup{
			StudentRole: reply.StudentRole, PartnerRole: reply.PartnerRole, Goal: reply.Goal,
			OpeningLine: reply.OpeningLine, Picture: source.picture,
		},
	}}, nil
}
