package assignment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

type progressRow struct {
	model.Assignment
	DraftExerciseCount int
	StudentCount       int
	HandedInCount      int
	ToReviewCount      int
	MeanScore          *int
}

var latestDueFirst = database.PageOrder[progressRow]{
	TimeColumn: "assignments.due_at",
	IDColumn:   "assignments.id",
	GetKey:     func(row progressRow) (time.Time, uuid.UUID) { return row.DueAt, row.ID },
}

// ListClassAssignments returns a class's assignments with counts over its current members.
func (s *Service) ListClassAssignments(ctx context.Context, teacher *model.User, classID uuid.UUID, page database.PageRequest) (contract.AssignmentProgressPage, error) {
	db := s.db.WithContext(ctx)
	class, err := classroom.LoadOwned(db, teacher, classID)
	if err != nil {
		return contract.AssignmentProgressPage{}, err
	}
	query := db.Table("assignments").
		Select(`assignments.*, progress.*,
			(SELECT count(*) FROM draft_exercises WHERE assignment_id = assignments.id) AS draft_exercise_count,
			(SELECT count(*) FROM memberships WHERE class_id = ?) AS student_count`, classID).
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS handed_in_count,
				count(*) FILTER (WHERE state <> 'returned') AS to_review_count,
				round(avg(coalesce(teacher_score, total_score)))::integer AS mean_score
			FROM submissions
			WHERE assignment_id = assignments.id AND NOT is_superseded AND submitted_at IS NOT NULL
				AND student_id IN (SELECT student_id FROM memberships WHERE class_id = ?)) AS progress`, classID).
		Where("assignments.class_id = ?", classID)
	rows, nextCursor, err := database.FindPage(query, latestDueFirst, page)
	items := database.MapRows(rows, func(row progressRow) contract.AssignmentProgress {
		if row.Status == contract.AssignmentStatusDraft {
			row.ExerciseCount = row.DraftExerciseCount
		}
		return contract.AssignmentProgress{
			Assignment: presentAssignment(row.Assignment, class.Name), StudentCount: row.StudentCount,
			HandedInCount: row.HandedInCount, ToReviewCount: row.ToReviewCount, MeanScore: row.MeanScore,
		}
	})
	return contract.AssignmentProgressPage{Items: items, NextCursor: nextCursor}, err
}
