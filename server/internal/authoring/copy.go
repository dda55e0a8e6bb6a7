package authoring

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/assignment"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

// CopyAssignment creates a draft in each class, all or none, and then publishes them if asked.
func (s *Service) CopyAssignment(ctx context.Context, teacher *model.User, id uuid.UUID, input contract.AssignmentCopyInput) (contract.AssignmentCopies, error) {
	var copyIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		copyIDs, err = createCopies(tx, teacher, id, input)
		return err
	})
	if err != nil {
		return contract.AssignmentCopies{}, err
	}

	finishCopy := s.assignments.GetAssignment
	if input.Publish {
		finishCopy = s.assignments.PublishAssignment
	}
	var copies contract.AssignmentCopies
	for _, copyID := range copyIDs {
		detail, err := finishCopy(ctx, teacher, copyID)
		if err != nil {
			return contract.AssignmentCopies{}, err
		}
		copies.Items = append(copies.Items, detail.Assignment)
	}
	return copies, nil
}

func createCopies(tx *gorm.DB, teacher *model.User, id uuid.UUID, input contract.AssignmentCopyInput) ([]uuid.UUID, error) {
	original, err := loadSourcedAssignment(tx, teacher, id)
	if err != nil {
		return nil, err
	}
	if input.Publish && len(original.exercises) == 0 {
		return nil, apperror.NewInvalidField("publish", apperror.FieldInvalid, "must be false for an assignment without exercises")
	}
	exerciseIDs := listIDs(original.exercises)
	if original.Status != contract.AssignmentStatusDraft {
		if exerciseIDs, err = restoreToLibrary(tx, teacher, original.exercises); err != nil {
			return nil, err
		}
	}

	// Each draft locks its class; a fixed order keeps two concurrent copies from deadlocking.
	classIDs := slices.SortedFunc(slices.Values(input.ClassIds), func(first, second uuid.UUID) int {
		return bytes.Compare(first[:], second[:])
	})
	copyIDs := make([]uuid.UUID, len(classIDs))
	for index, classID := range classIDs {
		draft := contract.AssignmentInput{ClassID: classID, Title: original.Title, DueAt: input.DueAt, ExerciseIds: exerciseIDs}
		if copyIDs[index], err = assignment.CreateDraft(tx, teacher, draft); err != nil {
			return nil, err
		}
		if original.source.Kind != contract.AssignmentSourceKindWords {
			continue
		}
		source := original.source
		source.AssignmentID, source.ExerciseIDs = copyIDs[index], []uuid.UUID{}
		if err := tx.Create(&source).Error; err != nil {
			return nil, fmt.Errorf("copy source of assignment %s: %w", id, err)
		}
	}
	return copyIDs, nil
}

// restoreToLibrary returns a Library exercise for each frozen one: an existing exercise with the same
// content, or a new one where the teacher has since edited or deleted it.
func restoreToLibrary(tx *gorm.DB, teacher *model.User, frozenRows []model.Exercise) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	for _, frozen := range frozenRows {
		content, err := json.Marshal(frozen.Content)
		if err != nil {
			return nil, fmt.Errorf("encode exercise %s: %w", frozen.ID, err)
		}
		var matchingIDs []uuid.UUID
		query := tx.Model(&model.Exercise{}).Where("owner_id = ? AND content = ?::jsonb", teacher.ID, string(content))
		if err := query.Pluck("id", &matchingIDs).Error; err != nil {
			return nil, fmt.Errorf("find Library exercise equal to %s: %w", frozen.ID, err)
		}
		matchingIDs = slices.DeleteFunc(matchingIDs, func(id uuid.UUID) bool { return slices.Contains(ids, id) })
		if len(matchingIDs) == 0 {
			if matchingIDs, err = addToLibrary(tx, teacher, []contract.ExerciseContent{frozen.Content}); err != nil {
				return nil, err
			}
		}
		ids = append(ids, matchingIDs[0])
	}
	return ids, nil
}
