package authoring

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/assignment"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/internal/wordlist"
)

const (
	// These bound the part of a regeneration prompt that lists the draft's existing exercises.
	maxAvoidedExercises = 20
	maxAvoidedLength    = 150
)

var (
	errNotDraft       = apperror.New(apperror.KindConflict, "assignment_published", "a published assignment keeps its exercises")
	errNotRegenerable = apperror.New(apperror.KindConflict, "not_regenerable", "the exercise was not drafted by the AI for this assignment")
)

// CreateWordDraft creates a four-skill draft from words, using the dictionary only.
func (s *Service) CreateWordDraft(ctx context.Context, teacher *model.User, classID uuid.UUID, input contract.WordDraftInput) (contract.AssignmentDetail, error) {
	words := make([]wordlist.Word, len(input.Words))
	for index, listed := range input.Words {
		word, err := completeListedWord(listed, fmt.Sprintf("words.%d", index))
		if err != nil {
			return contract.AssignmentDetail{}, err
		}
		words[index] = word
	}
	contents := BuildWordExercises(words, rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())))
	// Words with a meaning in common cannot share a matching exercise, so each needs one of its own.
	if len(contents) > assignment.MaxExercises {
		return contract.AssignmentDetail{}, apperror.NewInvalidField("words", apperror.FieldTooLong,
			"must make at most %d exercises; too many words have the same meaning", assignment.MaxExercises)
	}
	source := assignmentSource{Kind: contract.AssignmentSourceKindWords, Words: database.MapRows(words, presentWord)}
	return s.createGeneratedDraft(ctx, teacher, contract.AssignmentInput{ClassID: classID, Title: input.Title, DueAt: input.DueAt}, contents, source)
}

func completeListedWord(listed contract.ListedWord, field string) (wordlist.Word, error) {
	word, isPinyinValid := wordlist.CompleteWord(strings.TrimSpace(listed.Text), listed.Pinyin, strings.TrimSpace(listed.Meaning))
	switch {
	case !chinese.ContainsHan(word.Text) || len(word.Syllables) == 0:
		return word, apperror.NewInvalidField(field+".text", apperror.FieldInvalid, "must be a Chinese word")
	case !isPinyinValid:
		return word, apperror.NewInvalidField(field+".pinyin", apperror.FieldInvalid, "must be a reading of the word")
	case word.Meaning == "":
		return word, apperror.NewInvalidField(field+".meaning", apperror.FieldRequired, "is required for a word that is not in the dictionary")
	}
	return word, nil
}

// CreateAIDraft creates a draft whose exercises the chat model writes.
func (s *Service) CreateAIDraft(ctx context.Context, teacher *model.User, classID uuid.UUID, input contract.AiDraftInput) (contract.AssignmentDetail, error) {
	// The class is checked first, so that a refused request costs no AI call.
	class, err := classroom.LoadOwned(s.db.WithContext(ctx), teacher, classID)
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	if class.IsClosed {
		return contract.AssignmentDetail{}, classroom.ErrClassClosed
	}
	source := assignmentSource{Kind: contract.AssignmentSourceKindAi, Words: []contract.ListedWord{}, Material: input.Material, Level: input.Level}
	contents, err := s.generateWithinQuota(ctx, teacher, input.Level, Brief{Material: input.Material, Types: input.Types})
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	return s.createGeneratedDraft(ctx, teacher, contract.AssignmentInput{ClassID: classID, Title: input.Title, DueAt: input.DueAt}, contents, source)
}

func (s *Service) generateWithinQuota(ctx context.Context, teacher *model.User, level int, brief Brief) ([]contract.ExerciseContent, error) {
	return aiquota.Run(ctx, s.quota, teacher, func(ctx context.Context) ([]contract.ExerciseContent, error) {
		return GenerateExercises(ctx, s.provider, ai.Learner{Level: level, Language: string(teacher.UILanguage)}, brief)
	})
}

// RegenerateExercise replaces an AI-drafted exercise with a new one of the same type, at the same index.
func (s *Service) RegenerateExercise(ctx context.Context, teacher *model.User, id, exerciseID uuid.UUID) (contract.AssignmentDetail, error) {
	draft, index, err := loadDraftExercise(s.db.WithContext(ctx), teacher, id, exerciseID)
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	if draft.source.Kind != contract.AssignmentSourceKindAi || !slices.Contains(draft.source.ExerciseIDs, exerciseID) {
		return contract.AssignmentDetail{}, errNotRegenerable
	}
	brief := Brief{Material: draft.source.Material, Types: []contract.ExerciseType{draft.exercises[index].Content.Type}}
	for _, row := range draft.exercises[:min(len(draft.exercises), maxAvoidedExercises)] {
		brief.Avoid = append(brief.Avoid, chinese.TruncateText(strings.Join(exercise.ListTexts(row.Content), " "), maxAvoidedLength))
	}
	contents, err := s.generateWithinQuota(ctx, teacher, draft.source.Level, brief)
	if err != nil {
		return contract.AssignmentDetail{}, err
	}

	return s.removeDraftExercise(ctx, teacher, id, exerciseID, func(tx *gorm.DB, source assignmentSource, removed model.DraftExercise) error {
		newIDs, err := addToLibrary(tx, teacher, contents)
		if err != nil {
			return err
		}
		removed.ExerciseID = newIDs[0]
		if err := tx.Create(&removed).Error; err != nil {
			return fmt.Errorf("add regenerated exercise: %w", err)
		}
		source.ExerciseIDs = append(source.ExerciseIDs, newIDs[0])
		return tx.Save(&source).Error
	})
}

// DropExercise takes an exercise out of a draft.
func (s *Service) DropExercise(ctx context.Context, teacher *model.User, id, exerciseID uuid.UUID) (contract.AssignmentDetail, error) {
	return s.removeDraftExercise(ctx, teacher, id, exerciseID, nil)
}

// removeDraftExercise takes an exercise out of a draft, then calls addReplacement, if given, in the same
// transaction. An exercise that was generated for the draft and is in no other leaves the Library too.
func (s *Service) removeDraftExercise(
	ctx context.Context, teacher *model.User, id, exerciseID uuid.UUID,
	addReplacement func(tx *gorm.DB, source assignmentSource, removed model.DraftExercise) error,
) (contract.AssignmentDetail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := submission.LoadAssignment(tx.Clauses(database.ForUpdate), teacher, id); err != nil {
			return err
		}
		draft, _, err := loadDraftExercise(tx, teacher, id, exerciseID)
		if err != nil {
			return err
		}
		removed := model.DraftExercise{AssignmentID: id, ExerciseID: exerciseID}
		if err := tx.Clauses(clause.Returning{}).Delete(&removed).Error; err != nil {
			return fmt.Errorf("remove exercise %s from draft: %w", exerciseID, err)
		}
		if slices.Contains(draft.source.ExerciseIDs, exerciseID) {
			isUnused := "NOT EXISTS (SELECT 1 FROM draft_exercises WHERE exercise_id = exercises.id)"
			if err := tx.Where(isUnused).Delete(&model.Exercise{ID: exerciseID}).Error; err != nil {
				return fmt.Errorf("delete generated exercise %s: %w", exerciseID, err)
			}
		}
		if addReplacement == nil {
			return nil
		}
		return addReplacement(tx, draft.source, removed)
	})
	if err != nil {
		return contract.AssignmentDetail{}, err
	}
	return s.assignments.GetAssignment(ctx, teacher, id)
}

// loadDraftExercise returns a teacher's draft and the index of exerciseID in it.
func loadDraftExercise(db *gorm.DB, teacher *model.User, id, exerciseID uuid.UUID) (sourcedAssignment, int, error) {
	draft, err := loadSourcedAssignment(db, teacher, id)
	if err != nil {
		return draft, 0, err
	}
	if draft.Status != contract.AssignmentStatusDraft {
		return draft, 0, errNotDraft
	}
	index := slices.Index(listIDs(draft.exercises), exerciseID)
	if index < 0 {
		return draft, 0, apperror.NewNotFound("exercise")
	}
	return draft, index, nil
}
