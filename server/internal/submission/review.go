package submission

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/storage"
)

// ListSubmissions returns each student of an assignment's class, by name, with their current attempt.
func (s *Service) ListSubmissions(ctx context.Context, teacher *model.User, assignmentID uuid.UUID) (contract.StudentSubmissionList, error) {
	db := s.db.WithContext(ctx)
	assignment, err := LoadAssignment(db, teacher, assignmentID)
	if err != nil {
		return contract.StudentSubmissionList{}, err
	}
	students, err := classroom.ListRoster(db, assignment.ClassID)
	if err != nil {
		return contract.StudentSubmissionList{}, fmt.Errorf("list students: %w", err)
	}
	var records []Record
	err = SelectRecords(db).Where("submissions.assignment_id = ? AND NOT submissions.is_superseded", assignmentID).Find(&records).Error
	if err != nil {
		return contract.StudentSubmissionList{}, fmt.Errorf("list submissions: %w", err)
	}
	submissionByStudent := make(map[uuid.UUID]*contract.Submission, len(records))
	for _, record := range records {
		submissionByStudent[record.StudentID] = new(s.PresentRecord(record))
	}
	return contract.StudentSubmissionList{Items: database.MapRows(students, func(student contract.RosterStudent) contract.StudentSubmission {
		return contract.StudentSubmission{StudentID: student.ID, StudentName: student.DisplayName, Submission: submissionByStudent[student.ID]}
	})}, nil
}

// Review replaces the teacher's score and comment and returns the submission to its student.
func (s *Service) Review(ctx context.Context, teacher *model.User, id uuid.UUID, review contract.Review) (contract.SubmissionDetail, error) {
	var record Record
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if record, err = lockVisible(tx, teacher, id); err != nil {
			return err
		}
		if record.IsSuperseded {
			return errAttemptReopened
		}
		if review.TeacherScore == nil && record.TotalScore == nil {
			return apperror.NewInvalidField("teacherScore", apperror.FieldRequired, "is required while the submission has no totalScore")
		}
		recording := storage.Reference{Field: "teacherAudioId", ID: review.TeacherAudioID, Kind: contract.FileKindAudio}
		if err := storage.RequireUsable(tx, teacher.ID, recording); err != nil {
			return err
		}
		record.State = contract.SubmissionStateReturned
		record.TeacherScore = review.TeacherScore
		record.TeacherComment = strings.TrimSpace(review.TeacherComment)
		record.TeacherAudioID = model.ToNullable(review.TeacherAudioID)
		return tx.Select("State", "TeacherScore", "TeacherComment", "TeacherAudioID").Updates(&record.Submission).Error
	})
	if err != nil {
		return contract.SubmissionDetail{}, err
	}
	s.publishEvent(ctx, record, events.Returned)
	return s.GetSubmission(ctx, teacher, id)
}

// ReturnMarked returns every marked submission of an assignment with its automatic total.
func (s *Service) ReturnMarked(ctx context.Context, teacher *model.User, assignmentID uuid.UUID) (contract.ReturnedCount, error) {
	var assignment model.Assignment
	var returned []model.Submission
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if assignment, err = lockAssignment(tx, teacher, assignmentID); err != nil {
			return err
		}
		return tx.Model(&returned).Clauses(clause.Returning{}).
			Where("assignment_id = ? AND state = ? AND NOT is_superseded", assignmentID, contract.SubmissionStateMarked).
			Update("state", contract.SubmissionStateReturned).Error
	})
	if err != nil {
		return contract.ReturnedCount{}, fmt.Errorf("return submissions: %w", err)
	}
	for _, submission := range returned {
		s.publishEvent(ctx, Record{Submission: submission, ClassID: assignment.ClassID}, events.Returned)
	}
	return contract.ReturnedCount{ReturnedCount: len(returned)}, nil
}

// Reopen gives the student a new, empty attempt and returns it. The earlier one stays in their history.
func (s *Service) Reopen(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.Submission, error) {
	var current *Record
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := LoadVisible(tx, teacher, id)
		if err != nil {
			return err
		}
		if _, err := lockAssignment(tx, teacher, *record.AssignmentID); err != nil {
			return err
		}
		if record, err = lockVisible(tx, teacher, id); err != nil {
			return err
		}
		if !record.IsSuperseded {
			if err := s.supersedeAttempt(tx, record); err != nil {
				return err
			}
		}
		current, err = FindCurrentAttempt(tx, record.StudentID, *record.AssignmentID)
		return err
	})
	if err != nil {
		return contract.Submission{}, err
	}
	s.publishEvent(ctx, *current, events.Reopened)
	return s.PresentRecord(*current), nil
}

func (s *Service) supersedeAttempt(tx *gorm.DB, record Record) error {
	if record.AssignmentStatus == contract.AssignmentStatusClosed {
		return errAssignmentClosed
	}
	if err := tx.Model(&record.Submission).Update("is_superseded", true).Error; err != nil {
		return fmt.Errorf("supersede submission: %w", err)
	}
	next := newAttempt(uuid.New(), record.StudentID, record.Kind, s.now())
	next.AssignmentID, next.AttemptNumber = record.AssignmentID, record.AttemptNumber+1
	return tx.Create(&next).Error
}

// lockAssignment must precede the lock of a submission, which is the order in which CorrectKey takes them.
func lockAssignment(tx *gorm.DB, teacher *model.User, id uuid.UUID) (model.Assignment, error) {
	return LoadAssignment(tx.Clauses(database.ForUpdate), teacher, id)
}
