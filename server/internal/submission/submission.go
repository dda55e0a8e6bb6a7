// Package submission runs an attempt from its first answer to the teacher's review.
// Every write can be replayed by the app's offline queue without a second effect.
package submission

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

var (
	errAssignmentClosed = apperror.New(apperror.KindConflict, "assignment_closed", "the assignment is closed")
	errAlreadySubmitted = apperror.New(apperror.KindConflict, "already_submitted", "the submission has been handed in")
	errAttemptReopened  = apperror.New(apperror.KindConflict, "attempt_reopened", "the teacher has reopened the assignment, and a later attempt exists")
)

// Publisher sends live updates.
type Publisher interface {
	Publish(ctx context.Context, userIDs []uuid.UUID, event events.Event)
}

// PendingListener is told which answers need marking, after their transaction has committed.
type PendingListener func(ctx context.Context, answerIDs []uuid.UUID)

// Service manages submissions and their answers.
type Service struct {
	db               *gorm.DB
	signer           exercise.PathSigner
	publisher        Publisher
	now              func() time.Time
	pendingListeners []PendingListener
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer exercise.PathSigner, publisher Publisher, now func() time.Time) *Service {
	return &Service{db: db, signer: signer, publisher: publisher, now: now}
}

// AddPendingListener registers listener. Call it before the service handles requests.
func (s *Service) AddPendingListener(listener PendingListener) {
	s.pendingListeners = append(s.pendingListeners, listener)
}

// Record is a submission with what its rules need from its assignment and class.
// Those fields are zero for practice and placement.
type Record struct {
	model.Submission
	AssignmentTitle  string
	AssignmentStatus contract.AssignmentStatus
	DueAt            time.Time
	ClassID          uuid.UUID
	TeacherID        *uuid.UUID
	IsMember         bool
}

// SelectRecords starts a query that yields Record rows.
func SelectRecords(db *gorm.DB) *gorm.DB {
	return db.Table("submissions").
		Select(`submissions.*, assignments.title AS assignment_title, assignments.status AS assignment_status,
			assignments.due_at, assignments.class_id, classes.teacher_id,
			EXISTS (SELECT FROM memberships
				WHERE memberships.class_id = assignments.class_id AND memberships.student_id = submissions.student_id) AS is_member`).
		Joins("LEFT JOIN assignments ON assignments.id = submissions.assignment_id").
		Joins("LEFT JOIN classes ON classes.id = assignments.class_id")
}

// LoadVisible returns a submission to its student or, once it is handed in, to the class's teacher.
func LoadVisible(db *gorm.DB, user *model.User, id uuid.UUID) (Record, error) {
	query := SelectRecords(db).Where("submissions.id = ?", id)
	if user.IsTeacher() {
		query = query.Where("classes.teacher_id = ? AND submissions.submitted_at IS NOT NULL", user.ID)
	} else {
		query = query.Where("submissions.student_id = ?", user.ID)
	}
	return database.TakeOne[Record](query, "submission")
}

// lockVisible is LoadVisible with a row lock, which serializes every write to one submission.
func lockVisible(tx *gorm.DB, user *model.User, id uuid.UUID) (Record, error) {
	return LoadVisible(tx.Clauses(database.ForUpdate), user, id)
}

// GetSubmission returns a submission with its exercises and answers.
func (s *Service) GetSubmission(ctx context.Context, user *model.User, id uuid.UUID) (contract.SubmissionDetail, error) {
	db := s.db.WithContext(ctx)
	record, err := LoadVisible(db, user, id)
	if err != nil {
		return contract.SubmissionDetail{}, err
	}
	exercises, err := ListExercises(db, record.Submission)
	if err != nil {
		return contract.SubmissionDetail{}, err
	}
	answers, err := s.ListAnswers(ctx, record.Submission)
	if err != nil {
		return contract.SubmissionDetail{}, err
	}
	student := *user
	if user.ID != record.StudentID {
		if student, err = database.TakeOne[model.User](db.Where("id = ?", record.StudentID), "student"); err != nil {
			return contract.SubmissionDetail{}, err
		}
	}
	return contract.SubmissionDetail{
		Submission:  s.PresentRecord(record),
		StudentName: student.DisplayName,
		Exercises:   s.presentExercises(record.Submission, exercises),
		Answers:     answers,
	}, nil
}

// ListExercises returns the exercises of a submission in order.
func ListExercises(db *gorm.DB, submission model.Submission) ([]model.Exercise, error) {
	var exercises []model.Exercise
	err := whereExercisesOf(db, submission).Order("position").Find(&exercises).Error
	return exercises, err
}

func whereExercisesOf(db *gorm.DB, submission model.Submission) *gorm.DB {
	if submission.AssignmentID != nil {
		return db.Model(&model.Exercise{}).Where("assignment_id = ?", submission.AssignmentID)
	}
	return db.Model(&model.Exercise{}).Where("submission_id = ?", submission.ID)
}

// ListAnswers returns the answers of a submission that the caller may see, in exercise order.
func (s *Service) ListAnswers(ctx context.Context, submission model.Submission) ([]contract.Answer, error) {
	var answers []model.Answer
	err := s.db.WithContext(ctx).
		Where("submission_id = ?", submission.ID).
		Order("(SELECT position FROM exercises WHERE exercises.id = answers.exercise_id)").
		Find(&answers).Error
	return database.MapRows(answers, func(answer model.Answer) contract.Answer { return s.PresentAnswer(submission, answer) }), err
}

// requireOpen refuses a change to an attempt that its student can no longer work on.
func requireOpen(record Record) error {
	switch {
	case record.State != contract.SubmissionStateInProgress:
		return errAlreadySubmitted
	case record.Kind != contract.SubmissionKindHomework:
		return nil
	case !record.IsMember:
		return apperror.NewNotFound("assignment")
	case record.AssignmentStatus == contract.AssignmentStatusClosed:
		return errAssignmentClosed
	}
	return nil
}

// publishEvent tells the student and the class's teacher about a committed change.
func (s *Service) publishEvent(ctx context.Context, record Record, eventType events.Type) {
	userIDs := []uuid.UUID{record.StudentID}
	if record.TeacherID != nil {
		userIDs = append(userIDs, *record.TeacherID)
	}
	s.publisher.Publish(ctx, userIDs, events.Event{
		Type: eventType, SubmissionID: record.ID, AssignmentID: model.FromNullable(record.AssignmentID), ClassID: record.ClassID,
	})
}
