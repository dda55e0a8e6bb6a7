package assignment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

type homeworkRow struct {
	model.Assignment
	ClassName string
	SortTime  time.Time
	// Attempt has a zero ID when the student has not started.
	Attempt model.Submission `gorm:"embedded;embeddedPrefix:attempt_"`
}

// homeworkSortTime gives the whole list one descending key. Open work is mirrored past every
// allowed due date, so it comes first and its earliest due date leads.
const homeworkSortTime = `(CASE WHEN assignments.status = 'published' AND submissions.submitted_at IS NULL
	THEN to_timestamp(1e11 - date_part('epoch', assignments.due_at)) ELSE assignments.due_at END)`

const homeworkColumns = `assignments.*, classes.name AS class_name, ` + homeworkSortTime + ` AS sort_time,
	submissions.id AS attempt_id, submissions.state AS attempt_state,
	submissions.attempt_number AS attempt_attempt_number, submissions.answered_count AS attempt_answered_count,
	submissions.started_at AS attempt_started_at, submissions.submitted_at AS attempt_submitted_at,
	submissions.finished_at AS attempt_finished_at, submissions.total_score AS attempt_total_score,
	submissions.teacher_score AS attempt_teacher_score, submissions.teacher_comment AS attempt_teacher_comment,
	submissions.teacher_audio_id AS attempt_teacher_audio_id`

var homeworkOrder = database.PageOrder[homeworkRow]{
	TimeColumn: homeworkSortTime,
	IDColumn:   "assignments.id",
	GetKey:     func(row homeworkRow) (time.Time, uuid.UUID) { return row.SortTime, row.ID },
}

// ListHomework returns a student's assignments with their current attempts, in one query.
func (s *Service) ListHomework(ctx context.Context, student *model.User, page database.PageRequest) (contract.HomeworkPage, error) {
	query := submission.SelectVisibleAssignments(s.db.WithContext(ctx), student).
		Select(homeworkColumns).
		Joins(`LEFT JOIN submissions ON submissions.assignment_id = assignments.id
			AND submissions.student_id = ? AND NOT submissions.is_superseded`, student.ID)
	rows, nextCursor, err := database.FindPage(query, homeworkOrder, page)
	items := database.MapRows(rows, func(row homeworkRow) contract.HomeworkItem {
		item := contract.HomeworkItem{Assignment: presentAssignment(row.Assignment, row.ClassName)}
		if attempt := row.Attempt; attempt.ID != uuid.Nil {
			attempt.Kind, attempt.AssignmentID, attempt.StudentID = contract.SubmissionKindHomework, &row.ID, student.ID
			item.Submission = new(s.submissions.PresentRecord(submission.Record{Submission: attempt, AssignmentTitle: row.Title, DueAt: row.DueAt}))
		}
		return item
	})
	return contract.HomeworkPage{Items: items, NextCursor: nextCursor}, err
}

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
