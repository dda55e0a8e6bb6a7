package submission

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

// SelectVisibleAssignments starts a query on the assignments that user may see: a teacher's own,
// and the published or closed ones of a student's classes. The query joins classes.
func SelectVisibleAssignments(db *gorm.DB, user *model.User) *gorm.DB {
	query := db.Model(&model.Assignment{}).Joins("JOIN classes ON classes.id = assignments.class_id")
	if !user.IsTeacher() {
		query = query.Where("assignments.status <> 'draft'")
	}
	return classroom.WhereVisible(query, user)
}

// LoadAssignment returns an assignment that user may see, or a not_found error.
func LoadAssignment(db *gorm.DB, user *model.User, id uuid.UUID) (model.Assignment, error) {
	return database.TakeOne[model.Assignment](SelectVisibleAssignments(db, user).Where("assignments.id = ?", id), "assignment")
}

// FindCurrentAttempt returns a student's current attempt at an assignment, or nil.
func FindCurrentAttempt(db *gorm.DB, studentID, assignmentID uuid.UUID) (*Record, error) {
	return database.TakeOptional[Record](SelectRecords(db).
		Where("submissions.assignment_id = ? AND submissions.student_id = ? AND NOT submissions.is_superseded", assignmentID, studentID))
}

// StartSubmission returns the student's current attempt, and creates it under request.ID if there is none.
func (s *Service) StartSubmission(ctx context.Context, student *model.User, request contract.SubmissionStart) (contract.Submission, error) {
	db := s.db.WithContext(ctx)
	assignment, err := LoadAssignment(db, student, request.AssignmentID)
	if err != nil {
		return contract.Submission{}, err
	}
	isOpen := assignment.Status == contract.AssignmentStatusPublished
	if isOpen {
		attempt := newAttempt(request.ID, student.ID, contract.SubmissionKindHomework, s.now())
		attempt.AssignmentID = &assignment.ID
		if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&attempt).Error; err != nil {
			return contract.Submission{}, fmt.Errorf("create submission: %w", err)
		}
	}
	current, err := FindCurrentAttempt(db, student.ID, assignment.ID)
	switch {
	case err != nil:
		return contract.Submission{}, fmt.Errorf("load current attempt: %w", err)
	case current != nil:
		return s.PresentRecord(*current), nil
	case isOpen:
		return contract.Submission{}, apperror.ErrIDConflict
	default:
		return contract.Submission{}, errAssignmentClosed
	}
}

// OwnSet is a practice set or a placement: a submission that owns its exercises.
type OwnSet struct {
	ID        uuid.UUID
	StudentID uuid.UUID
	Kind      contract.SubmissionKind
	Title     string
	Exercises []contract.ExerciseContent
}

// CreateOwnSet validates and stores set within the caller's transaction.
func (s *Service) CreateOwnSet(tx *gorm.DB, set OwnSet) error {
	attempt := newAttempt(set.ID, set.StudentID, set.Kind, s.now())
	attempt.Title = set.Title
	rows := make([]model.Exercise, len(set.Exercises))
	for position, input := range set.Exercises {
		content, err := exercise.Normalize(input)
		if err != nil {
			return fmt.Errorf("validate exercise %d: %w", position, err)
		}
		rows[position] = model.Exercise{ID: uuid.New(), SubmissionID: &attempt.ID, Position: position, Content: content}
	}
	if err := tx.Create(&attempt).Error; err != nil {
		return fmt.Errorf("create submission: %w", err)
	}
	return tx.Create(&rows).Error
}

func newAttempt(id, studentID uuid.UUID, kind contract.SubmissionKind, startedAt time.Time) model.Submission {
	return model.Submission{
		ID: id, Kind: kind, StudentID: studentID, State: contract.SubmissionStateInProgress, AttemptNumber: 1, StartedAt: startedAt,
	}
}
