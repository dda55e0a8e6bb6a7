// Package placement runs the placement assessment and writes its ability report. Answering,
// submitting and marking are those of any submission.
package placement

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

const retakeInterval = 7 * 24 * time.Hour

var errAlreadyPlaced = apperror.New(apperror.KindConflict, "already_placed", "the level comes from an ability report")

// placementAttempt records which bank items a placement submission holds.
type placementAttempt struct {
	SubmissionID uuid.UUID `gorm:"primaryKey"`
	StudentID    uuid.UUID
	ItemIDs      []string `gorm:"column:item_ids;serializer:json"`
	CreatedAt    time.Time
}

// Service manages placement assessments.
type Service struct {
	db          *gorm.DB
	submissions *submission.Service
	client      *ai.Client
	quota       *aiquota.Quota
	now         func() time.Time
}

// NewService returns a Service that applies the retake interval by now.
func NewService(db *gorm.DB, submissions *submission.Service, client *ai.Client, quota *aiquota.Quota, now func() time.Time) *Service {
	return &Service{db: db, submissions: submissions, client: client, quota: quota, now: now}
}

// GetPlacement returns the student's open attempt, newest report and retake date.
func (s *Service) GetPlacement(ctx context.Context, student *model.User) (contract.Placement, error) {
	return s.loadPlacement(s.db.WithContext(ctx), student.ID)
}

// StartAttempt returns the attempt that has no report yet, or else starts a new one.
func (s *Service) StartAttempt(ctx context.Context, student *model.User) (contract.PlacementAttempt, error) {
	var attempt contract.PlacementAttempt
	err := s.runWithStudentLock(ctx, student.ID, func(tx *gorm.DB) error {
		placement, err := s.loadPlacement(tx, student.ID)
		switch {
		case err != nil:
			return err
		case placement.OpenAttempt != nil:
			attempt = *placement.OpenAttempt
			return nil
		case !placement.RetakeAt.IsZero():
			return &apperror.Error{
				Kind: apperror.KindConflict, Code: "retake_too_soon",
				Message: "the last placement was less than 7 days ago", RetryAt: placement.RetakeAt,
			}
		}
		attempt, err = s.createAttempt(tx, student.ID)
		return err
	})
	return attempt, err
}

// SetStartingLevel sets the level of a student who has no report.
func (s *Service) SetStartingLevel(ctx context.Context, student *model.User, level int) error {
	return s.runWithStudentLock(ctx, student.ID, func(tx *gorm.DB) error {
		report, err := findNewestReport(tx, student.ID)
		if err != nil {
			return err
		}
		if report != nil {
			return errAlreadyPlaced
		}
		return updateLevel(tx, student.ID, level)
	})
}

// runWithStudentLock runs action in a transaction, one at a time for each student.
func (s *Service) runWithStudentLock(ctx context.Context, studentID uuid.UUID, action func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.TakeOne[model.User](tx.Clauses(database.ForUpdate).Where("id = ?", studentID), "user"); err != nil {
			return err
		}
		return action(tx)
	})
}

func (s *Service) loadPlacement(db *gorm.DB, studentID uuid.UUID) (contract.Placement, error) {
	var placement contract.Placement
	var err error
	placement.OpenAttempt, err = database.TakeOptional[contract.PlacementAttempt](db.Table("placement_attempts AS attempts").
		Select("attempts.submission_id, state, answered_count, jsonb_array_length(item_ids) AS item_count").
		Joins("JOIN submissions ON submissions.id = attempts.submission_id").
		Where("attempts.student_id = ?", studentID).
		Where("NOT EXISTS (SELECT FROM ability_reports WHERE submission_id = attempts.submission_id)"))
	if err != nil {
		return contract.Placement{}, fmt.Errorf("load open placement attempt: %w", err)
	}
	report, err := findNewestReport(db, studentID)
	if err != nil || report == nil {
		return placement, err
	}
	placement.Report = report.present()
	if retakeAt := report.CreatedAt.Add(retakeInterval); s.now().Before(retakeAt) {
		placement.RetakeAt = retakeAt
	}
	return placement, nil
}

func (s *Service) createAttempt(tx *gorm.DB, studentID uuid.UUID) (contract.PlacementAttempt, error) {
	var earlierAttempts []placementAttempt
	if err := tx.Where("student_id = ?", studentID).Order("created_at DESC").Find(&earlierAttempts).Error; err != nil {
		return contract.PlacementAttempt{}, fmt.Errorf("load placement attempts: %w", err)
	}
	var seenItemIDs []string
	for _, attempt := range earlierAttempts {
		seenItemIDs = append(seenItemIDs, attempt.ItemIDs...)
	}
	drawn := drawForm(seenItemIDs, rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())))

	set := submission.OwnSet{ID: uuid.New(), StudentID: studentID, Kind: contract.SubmissionKindPlacement, Exercises: drawn.exercises}
	if err := s.submissions.CreateOwnSet(tx, set); err != nil {
		return contract.PlacementAttempt{}, err
	}
	attempt := placementAttempt{SubmissionID: set.ID, StudentID: studentID, ItemIDs: drawn.itemIDs}
	if err := tx.Create(&attempt).Error; err != nil {
		return contract.PlacementAttempt{}, fmt.Errorf("create placement attempt: %w", err)
	}
	return contract.PlacementAttempt{SubmissionID: set.ID, State: contract.SubmissionStateInProgress, ItemCount: len(drawn.exercises)}, nil
}

func updateLevel(tx *gorm.DB, studentID uuid.UUID, level int) error {
	return database.RequireAffected(tx.Model(&model.User{ID: studentID}).Update("level", level), "user")
}
