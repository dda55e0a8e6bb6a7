package practice

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

const (
	prepareTaskType        = "prepare-practice-set"
	preparationConcurrency = 8
	enqueueTimeout         = time.Second
)

// maxPreparedSetAge bounds how far a set can lag behind the learner's weak sounds and saved words.
const maxPreparedSetAge = 14 * 24 * time.Hour

// preparedSet is the next set of one variant, generated ahead of its start.
type preparedSet struct {
	StudentID uuid.UUID `gorm:"primaryKey"`
	Variant   string    `gorm:"primaryKey"`
	Level     int
	Language  contract.Language
	Exercises []contract.ExerciseContent `gorm:"serializer:json"`
	CreatedAt time.Time
}

type preparePayload struct {
	StudentID uuid.UUID                `json:"studentId"`
	Request   contract.PracticeRequest `json:"request"`
}

// isPreparable is false for a request with its own text or sounds, which is unlikely to come again.
func isPreparable(request contract.PracticeRequest) bool {
	return request.Text == "" && len(request.Sounds) == 0
}

func getVariant(request contract.PracticeRequest) string {
	switch request.Mode {
	case contract.PracticeModeSpeaking:
		return string(request.Mode) + ":" + string(request.SpeakingMode)
	case contract.PracticeModeDialogue:
		return string(request.Mode) + ":" + string(request.Scenario)
	default:
		return string(request.Mode)
	}
}

// takePreparedSet removes the prepared set of request and returns it, or nil when none is current.
func (s *Service) takePreparedSet(ctx context.Context, student *model.User, request contract.PracticeRequest) ([]contract.ExerciseContent, error) {
	var taken preparedSet
	err := s.options.DB.WithContext(ctx).Clauses(clause.Returning{}).
		Where("student_id = ? AND variant = ?", student.ID, getVariant(request)).Delete(&taken).Error
	if err != nil {
		return nil, fmt.Errorf("take prepared set: %w", err)
	}
	if taken.Level != getLevel(student) || taken.Language != student.UILanguage || s.options.Now().Sub(taken.CreatedAt) > maxPreparedSetAge {
		return nil, nil
	}
	return taken.Exercises, nil
}

// enqueuePreparation only logs a failure: the next start then waits for the model.
func (s *Service) enqueuePreparation(ctx context.Context, studentID uuid.UUID, request contract.PracticeRequest) {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	payload, err := json.Marshal(preparePayload{studentID, request})
	if err == nil {
		_, err = s.tasks.EnqueueContext(ctx, asynq.NewTask(prepareTaskType, payload), asynq.Queue(s.options.Queue), asynq.MaxRetry(0))
	}
	if err != nil {
		s.options.Logger.WarnContext(ctx, "practice set preparation not enqueued", "error", err)
	}
}

// RunPreparation prepares sets until ctx ends. It has a queue of its own, so it never delays marking.
func (s *Service) RunPreparation(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(s.options.Redis, asynq.Config{
		Concurrency: preparationConcurrency,
		Queues:      map[string]int{s.options.Queue: 1},
		// The marking worker already reports an unreachable Redis.
		LogLevel: asynq.FatalLevel,
	})
	// A failed task is logged and not archived, because a prepared set is only a cache.
	err := server.Start(asynq.HandlerFunc(func(_ context.Context, task *asynq.Task) error {
		if err := s.prepareSet(ctx, task); err != nil && ctx.Err() == nil {
			s.options.Logger.WarnContext(ctx, "practice set not prepared", "error", err)
		}
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start practice worker: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// prepareSet generates and stores the next set of the task's student and variant.
func (s *Service) prepareSet(ctx context.Context, task *asynq.Task) error {
	var payload preparePayload
	if err := json.Unmarshal(task.Payload(), &payload); err != nil {
		return fmt.Errorf("decode %s payload: %w", prepareTaskType, err)
	}
	db := s.options.DB.WithContext(ctx)
	student, err := database.TakeOptional[model.User](db.Where("id = ?", payload.StudentID))
	if err != nil || student == nil {
		return err
	}
	exercises, err := s.generateExercises(ctx, student, payload.Request)
	if err != nil {
		return err
	}
	prepared := preparedSet{
		StudentID: student.ID, Variant: getVariant(payload.Request),
		Level: getLevel(student), Language: student.UILanguage, Exercises: exercises, CreatedAt: s.options.Now(),
	}
	replace := clause.OnConflict{
		Columns:   []clause.Column{{Name: "student_id"}, {Name: "variant"}},
		DoUpdates: clause.AssignmentColumns([]string{"level", "language", "exercises", "created_at"}),
	}
	if err := db.Clauses(replace).Create(&prepared).Error; err != nil {
		return fmt.Errorf("store prepared set: %w", err)
	}
	return nil
}
