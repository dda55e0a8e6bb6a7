package assignment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

var errNotPublished = apperror.New(apperror.KindConflict, "assignment_not_published", "the assignment is a draft")

// PublishAssignment freezes a draft's exercises and shows it to the class. Publishing again changes nothing.
func (s *Service) PublishAssignment(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.AssignmentDetail, error) {
	return s.changeAssignment(ctx, teacher, id, func(tx *gorm.DB, assignment *model.Assignment) error {
		if assignment.Status != contract.AssignmentStatusDraft {
			return nil
		}
		if err := requireOpenClass(tx, teacher, assignment.ClassID); err != nil {
			return err
		}
		exercises, err := ListExercises(tx, *assignment)
		if err != nil {
			return err
		}
		if len(exercises) == 0 {
			return apperror.NewInvalidField("exerciseIds", apperror.FieldTooShort, "must have at least 1 entry to publish")
		}
		assignment.Status = contract.AssignmentStatusPublished
		summarizeExercises(assignment, exercises)
		return freezeExercises(tx, id, exercises)
	})
}

// CloseAssignment stops a published assignment from accepting work.
func (s *Service) CloseAssignment(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.AssignmentDetail, error) {
	return s.changeAssignment(ctx, teacher, id, func(_ *gorm.DB, assignment *model.Assignment) error {
		if assignment.Status == contract.AssignmentStatusDraft {
			return errNotPublished
		}
		assignment.Status = contract.AssignmentStatusClosed
		return nil
	})
}

func freezeExercises(tx *gorm.DB, assignmentID uuid.UUID, libraryRows []model.Exercise) error {
	copies := make([]model.Exercise, len(libraryRows))
	for position, row := range libraryRows {
		copies[position] = model.Exercise{ID: uuid.New(), AssignmentID: &assignmentID, Position: position, Content: row.Content}
	}
	if err := tx.Create(&copies).Error; err != nil {
		return fmt.Errorf("freeze exercises: %w", err)
	}
	return tx.Delete(&model.DraftExercise{}, "assignment_id = ?", assignmentID).Error
}

// changeAssignment locks a teacher's assignment, lets change edit it, and stores it. Unless it is
// still a draft, the class is told to refetch it.
func (s *Service) changeAssignment(
	ctx context.Context, teacher *model.User, id uuid.UUID, change func(tx *gorm.DB, assignment *model.Assignment) error,
) (contract.AssignmentDetail, error) {
	var assignment model.Assignment
	var studentIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if assignment, err = submission.LoadAssignment(tx.Clauses(database.ForUpdate), teacher, id); err != nil {
			return err
		}
		if err := change(tx, &assignment); err != nil {
			return err
		}
		if studentIDs, err = classroom.ListStudentIDs(tx, assignment.ClassID); err != nil {
			return err
		}
		return tx.Save(&assignment).Error
	})
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	if assignment.Status != contract.AssignmentStatusDraft {
		s.publisher.Publish(ctx, studentIDs, events.Event{Type: events.Published, AssignmentID: id, ClassID: assignment.ClassID})
	}
	return s.GetAssignment(ctx, teacher, id)
}
