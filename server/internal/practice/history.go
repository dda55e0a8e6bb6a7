package practice

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

// These bound the prompt for a provider with a small context.
const (
	recentSetCount     = 10
	maxRecentTextCount = 80
	maxSavedWordCount  = 12
)

// newGenerator gathers what the student's history says about their next set.
func (s *Service) newGenerator(ctx context.Context, student *model.User, request contract.PracticeRequest) (generator, error) {
	db := s.options.DB.WithContext(ctx)
	setGenerator := generator{
		client:  s.options.AI,
		random:  rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())),
		learner: ai.Learner{Level: getLevel(student), Language: string(student.UILanguage)},
		sounds:  request.Sounds,
	}
	var err error
	isAboutSounds := request.Mode == contract.PracticeModeSpeaking || request.Mode == contract.PracticeModeTones
	if isAboutSounds && len(request.Sounds) == 0 {
		if setGenerator.sounds, err = findWeakSounds(db, student.ID); err != nil {
			return generator{}, err
		}
	}
	if setGenerator.savedWords, err = listSavedWords(db, student.ID); err != nil {
		return generator{}, err
	}
	setGenerator.recentTexts, err = listRecentTexts(db, student.ID)
	return setGenerator, err
}

// selectPracticeSubmissions orders the student's practice submissions newest first.
func selectPracticeSubmissions(db *gorm.DB, studentID uuid.UUID) *gorm.DB {
	return db.Model(&model.Submission{}).
		Where("student_id = ? AND kind = ?", studentID, contract.SubmissionKindPractice).Order("started_at DESC")
}

// listRecentTexts returns the words and texts of the student's latest sets, newest first.
func listRecentTexts(db *gorm.DB, studentID uuid.UUID) ([]string, error) {
	var exercises []model.Exercise
	recentSubmissionIDs := selectPracticeSubmissions(db, studentID).Select("id").Limit(recentSetCount)
	if err := db.Where("submission_id IN (?)", recentSubmissionIDs).Order("created_at DESC").Find(&exercises).Error; err != nil {
		return nil, fmt.Errorf("load recent practice exercises: %w", err)
	}
	var texts []string
	for _, row := range exercises {
		texts = append(texts, listPractisedTexts(row.Content)...)
	}
	return texts[:min(len(texts), maxRecentTextCount)], nil
}

// listSavedWords returns the words that the student saved last.
func listSavedWords(db *gorm.DB, studentID uuid.UUID) ([]string, error) {
	var words []string
	err := db.Table("saved_words").Where("user_id = ?", studentID).Order("created_at DESC").Limit(maxSavedWordCount).Pluck("simplified", &words).Error
	if err != nil {
		return nil, fmt.Errorf("load saved words: %w", err)
	}
	return words, nil
}
