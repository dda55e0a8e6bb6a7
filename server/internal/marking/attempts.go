package marking

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

// maxAttempts is the number of failures that set an answer to error.
const maxAttempts = 3

// maxRetryAfter bounds the wait that a provider can ask for between attempts.
const maxRetryAfter = 30 * time.Second

// markAnswer scores or fails a pending answer. It does nothing while another worker holds it.
func (w *Worker) markAnswer(ctx context.Context, answerID uuid.UUID) error {
	held, err := acquireLease(ctx, w.options.DB, answerID)
	if err != nil || held == nil {
		return err
	}
	defer held.release()

	input, err := loadInput(w.options.DB.WithContext(ctx), answerID)
	if err != nil {
		return err
	}
	feedback, err := w.runAttempts(ctx, answerID, input)
	if err != nil {
		return err
	}
	if feedback != nil {
		return w.options.Results.CompleteAnswer(ctx, answerID, *feedback)
	}
	// Retry marking may follow the failure at once, and its task must find the lease free.
	held.release()
	return w.options.Results.FailAnswer(ctx, answerID)
}

// runAttempts returns nil feedback once the answer has no attempt left.
func (w *Worker) runAttempts(ctx context.Context, answerID uuid.UUID, input Input) (*contract.AnswerFeedback, error) {
	for {
		attempt, err := countAttempt(w.options.DB.WithContext(ctx), answerID)
		if err != nil || attempt == 0 {
			return nil, err
		}
		feedback, err := w.runMarker(ctx, input)
		if ctx.Err() != nil {
			return nil, uncountAttempt(w.options.DB.WithContext(context.WithoutCancel(ctx)), answerID, ctx.Err())
		}
		if err == nil {
			return &feedback, nil
		}
		w.options.Logger.WarnContext(ctx, "marking attempt failed", "answer_id", answerID, "attempt", attempt, "error", err)
		if attempt == maxAttempts {
			return nil, nil
		}
		select {
		case <-ctx.Done():
			return nil, ctx.Err()
		case <-time.After(max(w.options.Config.RetryDelay*time.Duration(attempt), min(ai.GetRetryAfter(err), maxRetryAfter))):
		}
	}
}

func (w *Worker) runMarker(ctx context.Context, input Input) (contract.AnswerFeedback, error) {
	mark, exists := w.options.Markers[input.Exercise.Type]
	if !exists {
		return contract.AnswerFeedback{}, fmt.Errorf("no marker for exercise type %q", input.Exercise.Type)
	}
	return mark(ctx, input)
}

// countAttempt returns the number of the attempt that now begins, or 0 when none is left.
// Counting beforehand means that an answer which crashes the process still ends in error.
func countAttempt(db *gorm.DB, answerID uuid.UUID) (int, error) {
	var attempt int
	err := db.Raw(`UPDATE answers SET attempt_count = attempt_count + 1
		WHERE id = ? AND state = 'pending' AND attempt_count < ? RETURNING attempt_count`, answerID, maxAttempts).Scan(&attempt).Error
	if err != nil {
		return 0, fmt.Errorf("count attempt: %w", err)
	}
	return attempt, nil
}

// uncountAttempt takes back an attempt that a shutdown interrupted, and returns cause.
func uncountAttempt(db *gorm.DB, answerID uuid.UUID, cause error) error {
	err := db.Exec("UPDATE answers SET attempt_count = attempt_count - 1 WHERE id = ? AND attempt_count > 0", answerID).Error
	if err != nil {
		return fmt.Errorf("uncount attempt: %w", err)
	}
	return cause
}

func loadInput(db *gorm.DB, answerID uuid.UUID) (Input, error) {
	answer, err := database.TakeOne[model.Answer](db.Where("id = ?", answerID), "answer")
	if err != nil {
		return Input{}, err
	}
	exercise, err := database.TakeOne[model.Exercise](db.Where("id = ?", answer.ExerciseID), "exercise")
	if err != nil {
		return Input{}, err
	}
	student, err := database.TakeOne[model.User](
		db.Where("id = (SELECT student_id FROM submissions WHERE submissions.id = ?)", answer.SubmissionID), "student")
	if err != nil {
		return Input{}, err
	}
	learner := ai.NewLearner(&student)
	learner.Level = cmp.Or(exercise.Content.Level, learner.Level)
	return Input{
		StudentID:   student.ID,
		Learner:     learner,
		Exercise:    exercise.Content,
		Response:    answer.Response,
		AudioFileID: model.FromNullable(answer.AudioFileID),
	}, nil
}
