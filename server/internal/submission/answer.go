package submission

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/storage"
)

// SaveAnswer stores a student's answer and scores it if it is objective. The first answer to an
// objective exercise is final; an open answer can be replaced until submit.
func (s *Service) SaveAnswer(ctx context.Context, student *model.User, id uuid.UUID, input contract.AnswerInput) (contract.Answer, error) {
	var presented contract.Answer
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := lockVisible(tx, student, input.SubmissionID)
		if err != nil {
			return err
		}
		row, err := database.TakeOne[model.Exercise](whereExercisesOf(tx, record.Submission).Where("id = ?", input.ExerciseID), "exercise")
		if err != nil {
			return err
		}
		answer, err := buildAnswer(id, row.Content, input)
		if err != nil {
			return err
		}
		if err := storage.RequireUsable(tx, student.ID, listRecordings(answer)...); err != nil {
			return err
		}
		answer, err = storeAnswer(tx, record, answer, exercise.IsObjective(row.Content.Type))
		presented = s.PresentAnswer(record.Submission, answer)
		return err
	})
	return presented, err
}

func buildAnswer(id uuid.UUID, content contract.ExerciseContent, input contract.AnswerInput) (model.Answer, error) {
	response, err := exercise.NormalizeResponse(content, input.Response, input.AudioFileID != uuid.Nil)
	if err != nil {
		return model.Answer{}, err
	}
	answer := model.Answer{
		ID: id, SubmissionID: input.SubmissionID, ExerciseID: input.ExerciseID,
		Response: response, AutoScore: exercise.Score(content, response), State: contract.AnswerStateScored,
		Findings: exercise.ListMissedWords(content, response),
	}
	if answer.AutoScore == nil {
		answer.State, answer.AudioFileID = contract.AnswerStatePending, model.ToNullable(input.AudioFileID)
	}
	return answer, nil
}

func listRecordings(answer model.Answer) []storage.Reference {
	references := []storage.Reference{{Field: "audioFileId", ID: model.FromNullable(answer.AudioFileID), Kind: contract.FileKindAudio}}
	for index, turn := range answer.Response.Turns {
		field := fmt.Sprintf("response.turns.%d.audioFileId", index)
		references = append(references, storage.Reference{Field: field, ID: turn.AudioFileID, Kind: contract.FileKindAudio})
	}
	return references
}

// storeAnswer returns the answer that is stored afterwards. The caller holds the submission's lock.
func storeAnswer(tx *gorm.DB, record Record, answer model.Answer, isObjective bool) (model.Answer, error) {
	stored, err := database.TakeOptional[model.Answer](tx.Where("submission_id = ? AND exercise_id = ?", answer.SubmissionID, answer.ExerciseID))
	if err != nil {
		return answer, fmt.Errorf("load answer: %w", err)
	}
	if stored != nil && isSameAnswer(*stored, answer) {
		return *stored, nil
	}
	if err := requireOpen(record); err != nil {
		return answer, err
	}
	if stored == nil {
		return answer, insertAnswer(tx, &answer)
	}
	// A skip is not a Check, so the student may come back to the exercise.
	if isObjective && stored.Response.Skipped == "" {
		return *stored, nil
	}
	answer.ID = stored.ID
	return answer, tx.Select("Response", "AudioFileID", "AutoScore", "Findings", "State").Updates(&answer).Error
}

func insertAnswer(tx *gorm.DB, answer *model.Answer) error {
	err := tx.Create(answer).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.ErrIDConflict
	}
	if err != nil {
		return fmt.Errorf("create answer: %w", err)
	}
	return tx.Exec("UPDATE submissions SET answered_count = answered_count + 1 WHERE id = ?", answer.SubmissionID).Error
}

func isSameAnswer(first, second model.Answer) bool {
	return reflect.DeepEqual(first.Response, second.Response) && reflect.DeepEqual(first.AudioFileID, second.AudioFileID)
}
