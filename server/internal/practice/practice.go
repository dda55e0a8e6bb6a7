// Package practice generates self-practice sets at a learner's level. Answering, submitting and
// marking are those of any submission.
package practice

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

// Options holds the dependencies of a Service.
type Options struct {
	DB          *gorm.DB
	Submissions *submission.Service
	AI          *ai.Client
	// Quota counts every provider request, those for prepared sets included.
	Quota *aiquota.Quota
	// Redis and Queue carry the tasks that prepare sets.
	Redis  redis.UniversalClient
	Queue  string
	Logger *slog.Logger
	Now    func() time.Time
}

// Service starts practice sets.
type Service struct {
	options Options
	tasks   *asynq.Client
}

// NewService returns a Service that prepares sets during RunPreparation.
func NewService(options Options) *Service {
	return &Service{options: options, tasks: asynq.NewClientFromRedisClient(options.Redis)}
}

// GetOverview returns the student's weak sounds, and their newest set if it is unfinished.
func (s *Service) GetOverview(ctx context.Context, student *model.User) (contract.PracticeOverview, error) {
	db := s.options.DB.WithContext(ctx)
	weakSounds, err := findWeakSounds(db, student.ID)
	if err != nil {
		return contract.PracticeOverview{}, err
	}
	newestSubmission := selectPracticeSubmissions(db, student.ID).Limit(1)
	unfinishedSet, err := database.TakeOptional[contract.PracticeSet](db.Table("(?) AS newest", newestSubmission).
		Select("id AS submission_id, title, answered_count, (SELECT count(*) FROM exercises WHERE submission_id = newest.id) AS item_count").
		Where("state = ?", contract.SubmissionStateInProgress))
	if err != nil {
		return contract.PracticeOverview{}, fmt.Errorf("load unfinished practice set: %w", err)
	}
	return contract.PracticeOverview{WeakSounds: weakSounds, UnfinishedSet: unfinishedSet}, nil
}

// StartSet creates a practice submission, from the prepared set when there is one.
func (s *Service) StartSet(ctx context.Context, student *model.User, request contract.PracticeRequest) (contract.PracticeSet, error) {
	request.Text = strings.TrimSpace(request.Text)
	if err := validateRequest(request); err != nil {
		return contract.PracticeSet{}, err
	}
	exercises, err := s.obtainExercises(ctx, student, request)
	if err != nil {
		return contract.PracticeSet{}, err
	}
	set := submission.OwnSet{
		ID: uuid.New(), StudentID: student.ID, Kind: contract.SubmissionKindPractice, Title: request.Title, Exercises: exercises,
	}
	err = s.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.options.Submissions.CreateOwnSet(tx, set) })
	if err != nil {
		return contract.PracticeSet{}, err
	}
	if isPreparable(request) {
		s.enqueuePreparation(ctx, student.ID, request)
	}
	return contract.PracticeSet{SubmissionID: set.ID, Title: set.Title, ItemCount: len(exercises)}, nil
}

func (s *Service) obtainExercises(ctx context.Context, student *model.User, request contract.PracticeRequest) ([]contract.ExerciseContent, error) {
	if request.Mode == contract.PracticeModeSpeaking && request.Text != "" {
		return buildOwnTextDrill(request.Text), nil
	}
	if isPreparable(request) {
		exercises, err := s.takePreparedSet(ctx, student, request)
		if err != nil || exercises != nil {
			return exercises, err
		}
	}
	return s.generateExercises(ctx, student, request)
}

// generateExercises asks the model for a set and validates it as a teacher's exercises are.
func (s *Service) generateExercises(ctx context.Context, student *model.User, request contract.PracticeRequest) ([]contract.ExerciseContent, error) {
	setGenerator, err := s.newGenerator(ctx, student, request)
	if err != nil {
		return nil, err
	}
	return aiquota.Run(ctx, s.options.Quota, student, func(ctx context.Context) ([]contract.ExerciseContent, error) {
		exercises, err := setGenerator.generateSet(ctx, request)
		if err != nil {
			return nil, err
		}
		for index, content := range exercises {
			if _, err := exercise.Normalize(content); err != nil {
				// Wrapping the field error would report it to the client as a fault of the request.
				return nil, fmt.Errorf("%w: exercise %d: %s", ai.ErrInvalidReply, index, err.Error())
			}
		}
		return exercises, nil
	})
}

func validateRequest(request contract.PracticeRequest) error {
	isSpeaking := request.Mode == contract.PracticeModeSpeaking
	switch {
	case isSpeaking && request.Text == "" && request.SpeakingMode == "":
		return apperror.NewInvalidField("speakingMode", apperror.FieldRequired, "is required without text")
	case isSpeaking && request.Text != "" && !chinese.ContainsHan(request.Text):
		return apperror.NewInvalidField("text", apperror.FieldInvalid, "must contain Chinese text")
	case request.Mode == contract.PracticeModeDialogue && request.Text == "" && request.Scenario == "":
		return apperror.NewInvalidField("scenario", apperror.FieldRequired, "is required without text")
	}
	return nil
}

// getLevel returns level 1 for a student who has neither been placed nor picked a level.
func getLevel(student *model.User) int {
	return cmp.Or(model.FromNullable(student.Level), 1)
}
