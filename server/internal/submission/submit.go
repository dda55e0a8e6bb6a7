package submission

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/model"
)

// Submit hands an attempt in. Submitting it again changes nothing.
func (s *Service) Submit(ctx context.Context, student *model.User, id uuid.UUID, request contract.SubmitRequest) (contract.SubmissionDetail, error) {
	var result *stateUpdate
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := lockVisible(tx, student, id)
		if err != nil || record.State != contract.SubmissionStateInProgress {
			return err
		}
		if err := requireOpen(record); err != nil {
			return err
		}
		if err := skipUnanswered(tx, record.Submission); err != nil {
			return fmt.Errorf("skip unanswered exercises: %w", err)
		}
		now := s.now()
		record.State, record.SubmittedAt, record.FinishedAt = contract.SubmissionStateSubmitted, &now, &now
		if !request.FinishedAt.IsZero() && request.FinishedAt.Before(now) {
			record.FinishedAt = &request.FinishedAt
		}
		result, err = recomputeState(tx, record)
		return err
	})
	if err != nil {
		return contract.SubmissionDetail{}, err
	}
	if result != nil {
		s.publishEvent(ctx, result.record, events.HandedIn)
		s.publishStateUpdate(ctx, result)
		s.notifyPending(ctx, result.pendingAnswerIDs)
	}
	return s.GetSubmission(ctx, student, id)
}

func skipUnanswered(tx *gorm.DB, submission model.Submission) error {
	var exerciseIDs []uuid.UUID
	err := whereExercisesOf(tx, submission).
		Where("id NOT IN (SELECT exercise_id FROM answers WHERE answers.submission_id = ?)", submission.ID).
		Pluck("id", &exerciseIDs).Error
	if err != nil || len(exerciseIDs) == 0 {
		return err
	}
	answers := database.MapRows(exerciseIDs, func(exerciseID uuid.UUID) model.Answer {
		return model.Answer{
			ID: uuid.New(), SubmissionID: submission.ID, ExerciseID: exerciseID,
			Response:  contract.AnswerResponse{Skipped: contract.AnswerResponseSkippedUnanswered},
			AutoScore: new(0), State: contract.AnswerStateScored,
		}
	})
	return tx.Create(&answers).Error
}
