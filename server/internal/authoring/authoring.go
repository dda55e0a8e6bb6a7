// Package authoring makes draft assignments from word lists and from AI briefs, and reuses
// assignments across classes.
package authoring

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/assignment"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/internal/vocabulary"
)

// Service generates and copies assignments.
type Service struct {
	db          *gorm.DB
	assignments *assignment.Service
	wordBooks   *vocabulary.Service
	provider    *ai.Client
	quota       *aiquota.Quota
}

// NewService returns a Service.
func NewService(db *gorm.DB, assignments *assignment.Service, wordBooks *vocabulary.Service, provider *ai.Client, quota *aiquota.Quota) *Service {
	return &Service{db: db, assignments: assignments, wordBooks: wordBooks, provider: provider, quota: quota}
}

// assignmentSource records how a generated assignment was made.
type assignmentSource struct {
	AssignmentID uuid.UUID `gorm:"primaryKey"`
	Kind         contract.AssignmentSourceKind
	Words        []contract.ListedWord `gorm:"serializer:json"`
	Material     string
	Level        int
	ExerciseIDs  []uuid.UUID `gorm:"serializer:json;column:exercise_ids"`
}

// sourcedAssignment is an assignment with its current exercises and its source.
type sourcedAssignment struct {
	model.Assignment
	exercises []model.Exercise
	source    assignmentSource
}

func loadSourcedAssignment(db *gorm.DB, teacher *model.User, id uuid.UUID) (sourcedAssignment, error) {
	row, err := submission.LoadAssignment(db, teacher, id)
	if err != nil {
		return sourcedAssignment{}, err
	}
	exercises, err := assignment.ListExercises(db, row)
	if err != nil {
		return sourcedAssignment{}, err
	}
	source := assignmentSource{Kind: contract.AssignmentSourceKindManual}
	if err := db.Where("assignment_id = ?", id).Find(&source).Error; err != nil {
		return sourcedAssignment{}, fmt.Errorf("load source of assignment %s: %w", id, err)
	}
	return sourcedAssignment{Assignment: row, exercises: exercises, source: source}, nil
}

// GetSource tells how an assignment was made and which words it teaches.
func (s *Service) GetSource(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.AssignmentSource, error) {
	loaded, err := loadSourcedAssignment(s.db.WithContext(ctx), teacher, id)
	if err != nil {
		return contract.AssignmentSource{}, err
	}
	return contract.AssignmentSource{
		Kind: loaded.source.Kind,
		GeneratedExerciseIds: slices.DeleteFunc(listIDs(loaded.exercises), func(id uuid.UUID) bool {
			return !slices.Contains(loaded.source.ExerciseIDs, id)
		}),
		Words: database.MapRows(loaded.listWords(), func(word contract.ListedWord) string { return word.Text }),
	}, nil
}

// createGeneratedDraft stores contents in the teacher's Library and makes a draft of them.
func (s *Service) createGeneratedDraft(
	ctx context.Context, teacher *model.User, input contract.AssignmentInput, contents []contract.ExerciseContent, source assignmentSource,
) (contract.AssignmentDetail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if input.ExerciseIds, err = addToLibrary(tx, teacher, contents); err != nil {
			return err
		}
		source.ExerciseIDs = input.ExerciseIds
		if source.AssignmentID, err = assignment.CreateDraft(tx, teacher, input); err != nil {
			return err
		}
		return tx.Create(&source).Error
	})
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	return s.assignments.GetAssignment(ctx, teacher, source.AssignmentID)
}

func addToLibrary(tx *gorm.DB, teacher *model.User, contents []contract.ExerciseContent) ([]uuid.UUID, error) {
	rows := make([]model.Exercise, len(contents))
	for index, content := range contents {
		row, err := exercise.BuildLibraryRow(tx, teacher, content)
		if err != nil {
			return nil, err
		}
		rows[index] = row
	}
	if err := tx.Create(&rows).Error; err != nil {
		return nil, fmt.Errorf("add exercises to Library: %w", err)
	}
	return listIDs(rows), nil
}

func listIDs(rows []model.Exercise) []uuid.UUID {
	return database.MapRows(rows, func(row model.Exercise) uuid.UUID { return row.ID })
}
