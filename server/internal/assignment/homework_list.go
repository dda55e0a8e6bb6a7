package assignment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

// homeworkSortTime gives the whole list one descending key. Open work is mirrored past every
// allowed due date, so it comes first and its earliest due date leads.
const homeworkSortTime = `(CASE WHEN assignments.status = 'published' AND submissions.submitted_at IS NULL
	THEN to_timestamp(1e11 - date_part('epoch', assignments.due_at)) ELSE assignments.due_at END)`

// homeworkColumns is in the order in which scanHomeworkRows reads them.
const homeworkColumns = homeworkSortTime + `,
	assignments.id, assignments.class_id, classes.name, assignments.title, assignments.due_at,
	assignments.status, assignments.exercise_count, assignments.main_type, assignments.main_skill,
	submissions.id, submissions.state, submissions.attempt_number, submissions.answered_count,
	submissions.started_at, submissions.submitted_at, submissions.finished_at, submissions.total_score,
	submissions.teacher_score, submissions.teacher_comment, submissions.teacher_audio_id`

type homeworkRow struct {
	sortTime   time.Time
	assignment contract.Assignment
	// attempt is nil when the student has not started.
	attempt *model.Submission
}

var homeworkOrder = database.PageOrder[homeworkRow]{
	TimeColumn: homeworkSortTime,
	IDColumn:   "assignments.id",
	GetKey:     func(row homeworkRow) (time.Time, uuid.UUID) { return row.sortTime, row.assignment.ID },
}

// ListHomework returns a student's assignments with their current attempts, in one query.
func (s *Service) ListHomework(ctx context.Context, student *model.User, page database.PageRequest) (contract.HomeworkPage, error) {
	query := submission.SelectVisibleAssignments(s.db.WithContext(ctx), student).
		Select("?", gorm.Expr(homeworkColumns)).
		Joins(`LEFT JOIN submissions ON submissions.assignment_id = assignments.id
			AND submissions.student_id = ? AND NOT submissions.is_superseded`, student.ID)
	rows, nextCursor, err := database.ReadPage(query, homeworkOrder, page, scanHomeworkRows)
	items := database.MapRows(rows, func(row homeworkRow) contract.HomeworkItem {
		item := contract.HomeworkItem{Assignment: row.assignment}
		if row.attempt != nil {
			record := submission.Record{Submission: *row.attempt, AssignmentTitle: row.assignment.Title, DueAt: row.assignment.DueAt}
			record.Kind, record.AssignmentID, record.StudentID = contract.SubmissionKindHomework, new(row.assignment.ID), student.ID
			item.Submission = new(s.submissions.PresentRecord(record))
		}
		return item
	})
	return contract.HomeworkPage{Items: items, NextCursor: nextCursor}, err
}

// scanHomeworkRows names each destination, because GORM's Find takes twice as long on this busiest of reads.
func scanHomeworkRows(query *gorm.DB) ([]homeworkRow, error) {
	result, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = result.Close() }()
	var (
		row     homeworkRow
		attempt nullableAttempt
	)
	assignment := &row.assignment
	destinations := []any{
		&row.sortTime,
		&assignment.ID, &assignment.ClassID, &assignment.ClassName, &assignment.Title, &assignment.DueAt,
		&assignment.Status, &assignment.ExerciseCount, &assignment.MainType, &assignment.MainSkill,
		&attempt.id, &attempt.state, &attempt.attemptNumber, &attempt.answeredCount,
		&attempt.startedAt, &attempt.submittedAt, &attempt.finishedAt, &attempt.totalScore,
		&attempt.teacherScore, &attempt.teacherComment, &attempt.teacherAudioID,
	}
	var rows []homeworkRow
	for result.Next() {
		if err := result.Scan(destinations...); err != nil {
			return nil, err
		}
		row.attempt = attempt.toSubmission()
		rows = append(rows, row)
	}
	return rows, result.Err()
}

// nullableAttempt holds the columns of the outer-joined submission.
type nullableAttempt struct {
	id, teacherAudioID                                     *uuid.UUID
	state                                                  *contract.SubmissionState
	attemptNumber, answeredCount, totalScore, teacherScore *int
	startedAt, submittedAt, finishedAt                     *time.Time
	teacherComment                                         *string
}

func (a *nullableAttempt) toSubmission() *model.Submission {
	if a.id == nil {
		return nil
	}
	return &model.Submission{
		ID: *a.id, State: *a.state, AttemptNumber: *a.attemptNumber, AnsweredCount: *a.answeredCount,
		StartedAt: *a.startedAt, SubmittedAt: a.submittedAt, FinishedAt: a.finishedAt, TotalScore: a.totalScore,
		TeacherScore: a.teacherScore, TeacherComment: *a.teacherComment, TeacherAudioID: a.teacherAudioID,
	}
}
