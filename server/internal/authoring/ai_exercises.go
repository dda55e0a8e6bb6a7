package authoring

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
)

// DraftPrompt names the prompt of GenerateExercises.
const DraftPrompt = "draft-exercises"

// Brief is the input of GenerateExercises.
type Brief struct {
	// Material is a topic or a lesson text.
	Material string `json:"material"`
	// Types holds one entry per exercise.
	Types []contract.ExerciseType `json:"types"`
	// Avoid summarizes existing exercises that the new ones must not repeat.
	Avoid []string `json:"avoid,omitempty"`
}

// DraftReply is the model's reply to DraftPrompt.
type DraftReply struct {
	Exercises []DraftedExercise `json:"exercises"`
}

// DraftedExercise holds the fields that a model may set. It names the correct option by its text,
// which models do more reliably than by index.
type DraftedExercise struct {
	Type          contract.ExerciseType   `json:"type"`
	Skill         contract.Skill          `json:"skill"`
	Prompt        string                  `json:"prompt"`
	ReferenceText string                  `json:"referenceText"`
	AudioText     string                  `json:"audioText"`
	IsTrue        *bool                   `json:"isTrue"`
	Options       []string                `json:"options"`
	CorrectOption string                  `json:"correctOption"`
	Pairs         []contract.Pair         `json:"pairs"`
	Orders        [][]string              `json:"orders"`
	SpeakingMode  contract.SpeakingMode   `json:"speakingMode"`
	Scenario      string                  `json:"scenario"`
	Dialogue      *contract.DialogueSetup `json:"dialogue"`
	Explanation   string                  `json:"explanation"`
}

// GenerateExercises asks the chat model for one exercise per entry of brief.Types, for the level and
// interface language of learner. The results pass the same rules as a teacher's own exercises; a
// reply with any invalid exercise is an ai.ErrInvalidReply. It stores nothing.
func GenerateExercises(ctx context.Context, client *ai.Client, learner ai.Learner, brief Brief) ([]contract.ExerciseContent, error) {
	var contents []contract.ExerciseContent
	request := ai.Request{Prompt: DraftPrompt, Learner: learner, Input: brief}
	_, err := ai.Complete(ctx, client, request, func(reply *DraftReply) (err error) {
		contents, err = convertDrafts(reply.Exercises, brief.Types)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("generate exercises: %w", err)
	}
	return contents, nil
}

func convertDrafts(drafts []DraftedExercise, types []contract.ExerciseType) ([]contract.ExerciseContent, error) {
	if len(drafts) != len(types) {
		return nil, fmt.Errorf("got %d exercises, expected %d", len(drafts), len(types))
	}
	contents := make([]contract.ExerciseContent, len(drafts))
	for index, draft := range drafts {
		if draft.Type != types[index] {
			return nil, fmt.Errorf("exercise %d is not of type %q", index, types[index])
		}
		content, err := exercise.Normalize(convertDraft(draft))
		if err != nil {
			// Not wrapped: a field error would reach the client as a fault of its own request.
			return nil, fmt.Errorf("exercise %d: %s", index, err.Error())
		}
		contents[index] = content
	}
	return contents, nil
}

func convertDraft(draft DraftedExercise) contract.ExerciseContent {
	content := contract.ExerciseContent{
		Type: draft.Type, Skill: draft.Skill, Prompt: draft.Prompt, ReferenceText: draft.ReferenceText,
		AudioText: draft.AudioText, Options: slices.Clone(draft.Options), SpeakingMode: draft.SpeakingMode,
		Scenario: draft.Scenario, Explanation: draft.Explanation,
		Answer: &contract.AnswerKey{Value: draft.IsTrue, Orders: draft.Orders},
	}
	// Models favour the first option.
	rand.Shuffle(len(content.Options), func(i, j int) {
		content.Options[i], content.Options[j] = content.Options[j], content.Options[i]
	})
	if index := slices.Index(content.Options, draft.CorrectOption); index >= 0 {
		content.Answer.OptionIndex = &index
	}
	for _, pair := range draft.Pairs {
		content.Pairs = append(content.Pairs, contract.Pair{Left: pair.Left, Right: pair.Right})
	}
	if setup := draft.Dialogue; setup != nil {
		content.Dialogue = &contract.DialogueSetup{
			StudentRole: setup.StudentRole, PartnerRole: setup.PartnerRole, Goal: setup.Goal, OpeningLine: setup.OpeningLine,
		}
	}
	return content
}
