// Package assignment builds, publishes and lists homework.
package assignment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

// Service manages assignments.
type Service struct {
	db          *gorm.DB
	signer      exercise.PathSigner
	submissions *submission.Service
	publisher   submission.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer exercise.PathSigner, submissions *submission.Service, publisher submission.Publisher) *Service {
	return &Service{db: db, signer: signer, submissions: submissions, publisher: publisher}
}

type assignmentRow struct {
	model.Assignment
	ClassName string
}

// GetAssignment returns an assignment with its exercises and, for a student, the current attempt.
func (s *Service) GetAssignment(ctx context.Context, user *model.User, id uuid.UUID) (contract.AssignmentDetail, error) {
	db := s.db.WithContext(ctx)
	row, err := database.TakeOne[assignmentRow](submission.SelectVisibleAssignments(db, user).
		Select("assignments.*, classes.name AS class_name").Where("assignments.id = ?", id), "assignment")
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	exercises, err := ListExercises(db, row.Assignment)
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	summarizeExercises(&row.Assignment, exercises)
	detail := contract.AssignmentDetail{
		Assignment:  presentAssignment(row.Assignment, row.ClassName),
		ExerciseIds: database.MapRows(exercises, func(row model.Exercise) uuid.UUID { return row.ID }),
		Exercises:   exercise.PresentAll(exercises, s.signer),
	}
	if user.IsTeacher() {
		return detail, nil
	}
	attempt, err := submission.FindCurrentAttempt(db, user.ID, id)
	if err != nil || attempt == nil {
		return detail, err
	}
	detail.Submission = new(s.submissions.PresentRecord(*attempt))
	detail.Answers, err = s.submissions.ListAnswers(ctx, attempt.Submission)
	return detail, err
}

// ListExercises returns an assignment's exercises in order: Library rows for a draft, frozen copies afterwards.
func ListExercises(db *gorm.DB, assignment model.Assignment) ([]model.Exercise, error) {
	query := db.Where("assignment_id = ?", assignment.ID).Order("position")
	if assignment.Status == contract.AssignmentStatusDraft {
		query = db.Joins("JOIN draft_exercises ON draft_exercises.exercise_id = exercises.id").
			Where("draft_exercises.assignment_id = ?", assignment.ID).Order("draft_exercises.position")
	}
	var exercises []model.Exercise
	if err := query.Find(&exercises).Error; err != nil {
		return nil, fmt.Errorf("list exercises of assignment %s: %w", assignment.ID, err)
	}
	return exercises, nil
}

// summarizeExercises sets the count and the commonest type and skill, which lists show.
func summarizeExercises(assignment *model.Assignment, exercises []model.Exercise) {
	assignment.ExerciseCount = len(exercises)
	assignment.MainType = findCommonest(exercises, func(row model.Exercise) contract.ExerciseType { return row.Content.Type })
	assignment.MainSkill = findCommonest(exercises, func(row model.Exercise) contract.Skill { return row.Content.Skill })
}

func findCommonest[Value comparable](exercises []model.Exercise, getValue func(model.Exercise) Value) Value {
	counts := map[Value]int{}
	var commonest Value
	for _, row := range exercises {
		value := getValue(row)
		counts[value]++
		if counts[value] > counts[commonest] {
			commonest = value
		}
	}
	return commonest
}

func presentAssignment(row model.Assignment, className string) contract.Assignment {
	return contract.Assignment{
		ID: row.ID, ClassID: row.ClassID, ClassName: className, Title: row.Title, DueAt: row.DueAt,
		Status: row.Status, ExerciseCount: row.ExerciseCount, MainType: row.MainType, MainSkill: row.MainSkill,
	}
}
