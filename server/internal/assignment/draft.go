package assignment

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

// MaxExercises is the size limit of an assignment.
const MaxExercises = 100

var errAlreadyPublished = apperror.New(apperror.KindConflict, "assignment_published", "a published assignment keeps its class and exercises and cannot be deleted")

// CreateAssignment creates a draft.
func (s *Service) CreateAssignment(ctx context.Context, teacher *model.User, input contract.AssignmentInput) (contract.AssignmentDetail, error) {
	var id uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		id, err = CreateDraft(tx, teacher, input)
		return err
	})
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	return s.GetAssignment(ctx, teacher, id)
}

// CreateDraft is CreateAssignment within the caller's transaction. It returns the draft's id.
func CreateDraft(tx *gorm.DB, teacher *model.User, input contract.AssignmentInput) (uuid.UUID, error) {
	if err := requireOpenClass(tx, teacher, input.ClassID); err != nil {
		return uuid.Nil, err
	}
	title, err := apperror.RequireText("title", input.Title)
	if err != nil {
		return uuid.Nil, err
	}
	draft := model.Assignment{ID: uuid.New(), ClassID: input.ClassID, Title: title, DueAt: input.DueAt, Status: contract.AssignmentStatusDraft}
	if err := tx.Create(&draft).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create assignment: %w", err)
	}
	return draft.ID, replaceDraftExercises(tx, teacher, draft.ID, input.ExerciseIds)
}

// UpdateAssignment changes the fields that update sets. After publishing, only the title and due date change.
func (s *Service) UpdateAssignment(ctx context.Context, teacher *model.User, id uuid.UUID, update contract.AssignmentUpdate) (contract.AssignmentDetail, error) {
	return s.changeAssignment(ctx, teacher, id, func(tx *gorm.DB, assignment *model.Assignment) (err error) {
		isClassChanged := update.ClassID != uuid.Nil && update.ClassID != assignment.ClassID
		if assignment.Status != contract.AssignmentStatusDraft && (isClassChanged || update.ExerciseIds != nil) {
			return errAlreadyPublished
		}
		if isClassChanged {
			if err := requireOpenClass(tx, teacher, update.ClassID); err != nil {
				return err
			}
			assignment.ClassID = update.ClassID
		}
		if !update.DueAt.IsZero() {
			assignment.DueAt = update.DueAt
		}
		if assignment.Title, err = apperror.RequireText("title", cmp.Or(update.Title, assignment.Title)); err != nil || update.ExerciseIds == nil {
			return err
		}
		return replaceDraftExercises(tx, teacher, id, update.ExerciseIds)
	})
}

// DeleteAssignment deletes a draft.
func (s *Service) DeleteAssignment(ctx context.Context, teacher *model.User, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		assignment, err := submission.LoadAssignment(tx.Clauses(database.ForUpdate), teacher, id)
		if err != nil {
			return err
		}
		if assignment.Status != contract.AssignmentStatusDraft {
			return errAlreadyPublished
		}
		return tx.Delete(&assignment).Error
	})
}

func replaceDraftExercises(tx *gorm.DB, teacher *model.User, assignmentID uuid.UUID, exerciseIDs []uuid.UUID) error {
	if err := tx.Delete(&model.DraftExercise{}, "assignment_id = ?", assignmentID).Error; err != nil || len(exerciseIDs) == 0 {
		return err
	}
	var ownedIDs []uuid.UUID
	if err := tx.Model(&model.Exercise{}).Where("id IN ? AND owner_id = ?", exerciseIDs, teacher.ID).Pluck("id", &ownedIDs).Error; err != nil {
		return fmt.Errorf("load exercises: %w", err)
	}
	rows := make([]model.DraftExercise, len(exerciseIDs))
	for position, exerciseID := range exerciseIDs {
		if !slices.Contains(ownedIDs, exerciseID) || slices.Contains(exerciseIDs[:position], exerciseID) {
			return apperror.NewInvalidField(fmt.Sprintf("exerciseIds.%d", position), apperror.FieldInvalid, "must name a distinct exercise of your Library")
		}
		rows[position] = model.DraftExercise{AssignmentID: assignmentID, ExerciseID: exerciseID, Position: position}
	}
	return tx.Create(&rows).Error
}

// requireOpenClass locks the class, so that it cannot close while the caller adds an assignment to it.
func requireOpenClass(tx *gorm.DB, teacher *model.User, classID uuid.UUID) error {
	class, err := classroom.LoadOwned(tx.Clauses(database.ForUpdate), teacher, classID)
	if err == nil && class.IsClosed {
		return classroom.ErrClassClosed
	}
	return err
}
