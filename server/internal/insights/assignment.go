// Package insights tells a teacher what to reteach, and keeps the gradebook and saved comments.
// It reads the homework of the teacher's own classes only, with a fixed number of queries per request.
package insights

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/assignment"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

// Service computes insights.
type Service struct {
	db          *gorm.DB
	signer      exercise.PathSigner
	submissions *submission.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer exercise.PathSigner, submissions *submission.Service) *Service {
	return &Service{db: db, signer: signer, submissions: submissions}
}

// whereHandedIn limits a query on submissions to the current, handed-in attempts of a class's members.
func whereHandedIn(query *gorm.DB, classID uuid.UUID, assignmentIDs ...uuid.UUID) *gorm.DB {
	return query.
		Where("submissions.assignment_id IN ? AND NOT submissions.is_superseded AND submissions.submitted_at IS NOT NULL", assignmentIDs).
		Where("submissions.student_id IN (SELECT student_id FROM memberships WHERE class_id = ?)", classID)
}

func selectHandedInAnswers(db *gorm.DB, classID uuid.UUID, assignmentIDs ...uuid.UUID) *gorm.DB {
	return whereHandedIn(db.Table("answers").Joins("JOIN submissions ON submissions.id = answers.submission_id"), classID, assignmentIDs...)
}

type itemSummary struct {
	ExerciseID  uuid.UUID
	AnswerCount int
	MeanScore   *int
}

type wrongAnswerRow struct {
	ExerciseID   uuid.UUID
	Response     contract.AnswerResponse `gorm:"serializer:json"`
	StudentCount int
}

// GetAssignmentInsights returns each exercise with its mean score and commonest wrong answer.
func (s *Service) GetAssignmentInsights(ctx context.Context, teacher *model.User, assignmentID uuid.UUID) (contract.AssignmentInsights, error) {
	db := s.db.WithContext(ctx)
	homework, err := submission.LoadAssignment(db, teacher, assignmentID)
	if err != nil {
		return contract.AssignmentInsights{}, err
	}
	exercises, err := assignment.ListExercises(db, homework)
	if err != nil {
		return contract.AssignmentInsights{}, err
	}
	var summaries []itemSummary
	err = selectHandedInAnswers(db, homework.ClassID, assignmentID).
		Select("exercise_id, count(*) AS answer_count, round(avg(auto_score))::integer AS mean_score").
		Group("exercise_id").Find(&summaries).Error
	if err != nil {
		return contract.AssignmentInsights{}, fmt.Errorf("summarize answers: %w", err)
	}
	var wrongAnswers []wrongAnswerRow
	err = selectHandedInAnswers(db, homework.ClassID, assignmentID).
		Select("DISTINCT ON (exercise_id) exercise_id, response, count(*) AS student_count").
		Where("auto_score < ? AND feedback IS NULL AND response -> 'skipped' IS NULL", exercise.MaxScore).
		Group("exercise_id, response").Order("exercise_id, student_count DESC, response").Find(&wrongAnswers).Error
	if err != nil {
		return contract.AssignmentInsights{}, fmt.Errorf("count wrong answers: %w", err)
	}

	items := make([]contract.ItemInsight, len(exercises))
	itemByID := map[uuid.UUID]*contract.ItemInsight{}
	for index, row := range exercises {
		items[index].Exercise = exercise.Present(row, s.signer)
		itemByID[row.ID] = &items[index]
	}
	for _, summary := range summaries {
		item := itemByID[summary.ExerciseID]
		item.AnswerCount, item.MeanScore = summary.AnswerCount, summary.MeanScore
	}
	for _, wrong := range wrongAnswers {
		itemByID[wrong.ExerciseID].CommonestWrongAnswer = &contract.WrongAnswer{Response: wrong.Response, StudentCount: wrong.StudentCount}
	}
	return contract.AssignmentInsights{Items: items}, nil
}

type studentAnswerRow struct {
	model.Answer
	StudentName string
	SubmittedAt time.Time
}

var latestAnswerFirst = database.PageOrder[studentAnswerRow]{
	TimeColumn: "submissions.submitted_at",
	IDColumn:   "answers.id",
	GetKey:     func(row studentAnswerRow) (time.Time, uuid.UUID) { return row.SubmittedAt, row.ID },
}

// ListExerciseAnswers returns the class's answers to one exercise.
func (s *Service) ListExerciseAnswers(
	ctx context.Context, teacher *model.User, assignmentID, exerciseID uuid.UUID, page database.PageRequest,
) (contract.StudentAnswerPage, error) {
	db := s.db.WithContext(ctx)
	homework, err := submission.LoadAssignment(db, teacher, assignmentID)
	if err != nil {
		return contract.StudentAnswerPage{}, err
	}
	query := selectHandedInAnswers(db, homework.ClassID, assignmentID).
		Select("answers.*, users.display_name AS student_name, submissions.submitted_at").
		Joins("JOIN users ON users.id = submissions.student_id").
		Where("answers.exercise_id = ?", exerciseID)
	rows, nextCursor, err := database.FindPage(query, latestAnswerFirst, page)
	handedIn := model.Submission{Kind: contract.SubmissionKindHomework}
	items := database.MapRows(rows, func(row studentAnswerRow) contract.StudentAnswer {
		return contract.StudentAnswer{StudentName: row.StudentName, Answer: s.submissions.PresentAnswer(handedIn, row.Answer)}
	})
	return contract.StudentAnswerPage{Items: items, NextCursor: nextCursor}, err
}
