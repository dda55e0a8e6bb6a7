package pronunciation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/internal/storage"
)

type dialogueMarker struct {
	service  *Service
	files    *storage.Store
	markText marking.Marker
}

// markAnswer adds its syllable marks to the feedback of each spoken turn. They do not affect the score.
func (m dialogueMarker) markAnswer(ctx context.Context, input marking.Input) (contract.AnswerFeedback, error) {
	feedback, err := m.markText(ctx, input)
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	studentTurns := slices.DeleteFunc(slices.Clone(input.Response.Turns), func(turn contract.DialogueTurn) bool {
		return turn.Role != contract.DialogueTurnRoleUser
	})
	for index, turn := range studentTurns {
		if turn.AudioFileID == uuid.Nil {
			continue
		}
		if feedback.Sentences[index].Speech, err = m.findResult(ctx, input.StudentID, turn.AudioFileID); err != nil {
			return contract.AnswerFeedback{}, err
		}
	}
	return feedback, nil
}

// findResult returns the result that was stored when the app had the turn transcribed, or nil.
func (m dialogueMarker) findResult(ctx context.Context, studentID, audioFileID uuid.UUID) (*contract.SpeechResult, error) {
	wav, err := m.files.Read(audioFileID, contract.FileKindAudio)
	if err != nil {
		return nil, fmt.Errorf("read recording %s: %w", audioFileID, err)
	}
	stored, err := m.service.findAssessment(ctx, studentID, computeFingerprint(Request{Mode: contract.SpeakingModeFree, WAV: wav}))
	if err != nil || stored == nil {
		return nil, err
	}
	return &stored.Result, nil
}
