package submission

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

// CorrectKey changes the key of a published exercise, then scores its answers and their
// submissions again. A teacher's own score is a separate column, so it stays.
func (s *Service) CorrectKey(
	ctx context.Context, teacher *model.User, assignmentID, exerciseID uuid.UUID, correction contract.KeyCorrection,
) (contract.RegradeResult, error) {
	var assignment model.Assignment
	var studentIDs []uuid.UUID
	var changed []Record
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// The lock also holds back new submissions, whose answers would be scored with the old key.
		if assignment, err = LoadAssignment(tx.Clauses(database.ForUpdateAndReferences), teacher, assignmentID); err != nil {
			return err
		}
		row, err := database.TakeOne[model.Exercise](tx.Where("id = ? AND assignment_id = ?", exerciseID, assignmentID), "exercise")
		if err != nil {
			return err
		}
		if row.Content, err = exercise.CorrectKey(row.Content, correction); err != nil {
			return err
		}
		if err := tx.Select("Content").Updates(&row).Error; err != nil {
			return fmt.Errorf("store key: %w", err)
		}
		if changed, err = regradeAnswers(tx, row); err != nil {
			return fmt.Errorf("regrade exercise %s: %w", exerciseID, err)
		}
		studentIDs, err = classroom.ListStudentIDs(tx, assignment.ClassID)
		return err
	})
	if err != nil {
		return contract.RegradeResult{}, err
	}
	s.publisher.Publish(ctx, studentIDs, events.Event{Type: events.Published, AssignmentID: assignmentID, ClassID: assignment.ClassID})
	for _, record := range changed {
		// The teacher has the reply, and needs no event per student.
		record.TeacherID = nil
		s.publishEvent(ctx, record, events.AnswerScored)
	}
	return contract.RegradeResult{ChangedCount: len(changed)}, nil
}

// regradeAnswers returns the submissions in which the score of row's answer changed.
func regradeAnswers(tx *gorm.DB, row model.Exercise) ([]Record, error) {
	var records []Record
	err := SelectRecords(tx).Clauses(database.ForUpdate).
		Where("submissions.assignment_id = ?", row.AssignmentID).Order("submissions.id").Find(&records).Error
	if err != nil {
		return nil, err
	}
	var answers []model.Answer
	if err := tx.Where("exercise_id = ?", row.ID).Find(&answers).Error; err != nil {
		return nil, err
	}
	isChanged := map[uuid.UUID]bool{}
	for _, answer := range answers {
		score := exercise.Score(row.Content, answer.Response)
		isChanged[answer.SubmissionID] = *score != *answer.AutoScore
		answer.AutoScore, answer.Findings = score, exercise.ListMissedWords(row.Content, answer.Response)
		if err := tx.Select("AutoScore", "Findings").Updates(&answer).Error; err != nil {
			return nil, err
		}
	}
	changed := slices.DeleteFunc(records, func(record Record) bool { return !isChanged[record.ID] })
	for _, record := range changed {
		if record.State == contract.SubmissionStateInProgress {
			continue
		}
		if _, err := recomputeState(tx, record); err != nil {
			return nil, err
		}
	}
	return changed, nil
}
