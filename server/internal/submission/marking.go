package submission

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

var errNotSubmitted = apperror.New(apperror.KindConflict, "not_submitted", "the submission has not been handed in")

// stateUpdate is the result of recomputing a submission from its answers.
type stateUpdate struct {
	record           Record
	previousState    contract.SubmissionState
	pendingAnswerIDs []uuid.UUID
}

// recomputeState derives the state and total of a handed-in submission from its answers, and stores them.
// A returned submission keeps its state, so late marking never undoes a review.
// The caller holds the submission's lock.
func recomputeState(tx *gorm.DB, record Record) (*stateUpdate, error) {
	var answers []model.Answer
	if err := tx.Select("id", "state", "auto_score").Where("submission_id = ?", record.ID).Find(&answers).Error; err != nil {
		return nil, fmt.Errorf("load answers: %w", err)
	}
	result := stateUpdate{previousState: record.State}
	var scores []int
	for _, answer := range answers {
		if answer.AutoScore != nil {
			scores = append(scores, *answer.AutoScore)
		}
		if answer.State == contract.AnswerStatePending {
			result.pendingAnswerIDs = append(result.pendingAnswerIDs, answer.ID)
		}
	}
	if len(scores) == len(answers) {
		record.TotalScore = new(exercise.ComputeTotal(scores))
	}
	switch {
	case record.State == contract.SubmissionStateReturned:
	case len(result.pendingAnswerIDs) > 0:
		record.State = contract.SubmissionStateMarking
	case len(scores) < len(answers):
		record.State = contract.SubmissionStateFailed
	default:
		record.State = contract.SubmissionStateMarked
	}
	result.record = record
	return &result, tx.Select("State", "TotalScore", "SubmittedAt", "FinishedAt").Updates(&record.Submission).Error
}

var eventByState = map[contract.SubmissionState]events.Type{
	contract.SubmissionStateMarking: events.Marking,
	contract.SubmissionStateMarked:  events.Marked,
	contract.SubmissionStateFailed:  events.Failed,
}

// publishStateUpdate publishes a committed stateUpdate: its new state, or else that an answer has changed.
func (s *Service) publishStateUpdate(ctx context.Context, result *stateUpdate) {
	if result.record.State == result.previousState {
		s.publishEvent(ctx, result.record, events.AnswerScored)
		return
	}
	s.publishEvent(ctx, result.record, eventByState[result.record.State])
}

func (s *Service) notifyPending(ctx context.Context, answerIDs []uuid.UUID) {
	if len(answerIDs) == 0 {
		return
	}
	for _, listener := range s.pendingListeners {
		// The work is committed, so it is queued even if the client has gone.
		listener(context.WithoutCancel(ctx), answerIDs)
	}
}

// CompleteAnswer stores the feedback and score of a pending answer. It ignores any other answer,
// so a task that is delivered twice scores once.
func (s *Service) CompleteAnswer(ctx context.Context, answerID uuid.UUID, feedback contract.AnswerFeedback) error {
	return s.finishAnswer(ctx, model.Answer{
		ID: answerID, State: contract.AnswerStateScored, AutoScore: &feedback.Overall,
		Feedback: &feedback, Findings: exercise.ListFeedbackFindings(feedback),
	})
}

// FailAnswer sets a pending answer to error. It ignores any other answer.
func (s *Service) FailAnswer(ctx context.Context, answerID uuid.UUID) error {
	return s.finishAnswer(ctx, model.Answer{ID: answerID, State: contract.AnswerStateError})
}

func (s *Service) finishAnswer(ctx context.Context, answer model.Answer) error {
	var result *stateUpdate
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := database.TakeOptional[Record](SelectRecords(tx).Clauses(database.ForUpdate).
			Where("submissions.id = (SELECT submission_id FROM answers WHERE answers.id = ?) AND submissions.submitted_at IS NOT NULL", answer.ID))
		if err != nil || record == nil {
			return err
		}
		update := tx.Select("State", "AutoScore", "Feedback", "Findings").Where("state = ?", contract.AnswerStatePending).Updates(&answer)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		result, err = recomputeState(tx, *record)
		return err
	})
	if err != nil {
		return fmt.Errorf("finish answer %s: %w", answer.ID, err)
	}
	if result != nil {
		s.publishStateUpdate(ctx, result)
	}
	return nil
}

// RetryMarking marks the failed answers of a submission again, and leaves the scored ones.
func (s *Service) RetryMarking(ctx context.Context, user *model.User, id uuid.UUID) (contract.SubmissionDetail, error) {
	var result *stateUpdate
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := lockVisible(tx, user, id)
		if err != nil {
			return err
		}
		if record.State == contract.SubmissionStateInProgress {
			return errNotSubmitted
		}
		update := tx.Model(&model.Answer{}).
			Where("submission_id = ? AND state = ?", id, contract.AnswerStateError).
			Updates(map[string]any{"state": contract.AnswerStatePending, "attempt_count": 0})
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		result, err = recomputeState(tx, record)
		return err
	})
	if err != nil {
		return contract.SubmissionDetail{}, err
	}
	if result != nil {
		s.publishStateUpdate(ctx, result)
		s.notifyPending(ctx, result.pendingAnswerIDs)
	}
	return s.GetSubmission(ctx, user, id)
}
