package cards

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/vocabulary"
)

// These bound the work of one request; the next one collects the rest.
const (
	maxAnswersPerCollection = 100
	maxWordsPerCollection   = 20
)

type answerRow struct {
	model.Answer
	Content     contract.ExerciseContent `gorm:"serializer:json"`
	SubmittedAt time.Time
}

type collectedAnswer struct {
	AnswerID        uuid.UUID `gorm:"primaryKey"`
	AnswerUpdatedAt time.Time
}

// collectMistakes makes cards of the handed-in answers that are new or have been regraded.
// Placement is left out, because a card shows its exercise's key.
func collectMistakes(db *gorm.DB, studentID uuid.UUID) error {
	var rows []answerRow
	err := db.Table("answers").
		Select("answers.*, submissions.submitted_at, (SELECT content FROM exercises WHERE exercises.id = answers.exercise_id)").
		Joins("JOIN submissions ON submissions.id = answers.submission_id").
		Joins("LEFT JOIN collected_answers ON collected_answers.answer_id = answers.id").
		Where("submissions.student_id = ? AND submissions.kind <> 'placement' AND submissions.submitted_at IS NOT NULL", studentID).
		Where("answers.state = 'scored' AND answers.updated_at IS DISTINCT FROM collected_answers.answer_updated_at").
		Where("answers.auto_score < ? OR answers.findings IS NOT NULL OR collected_answers.answer_id IS NOT NULL", exercise.MaxScore).
		Order("submissions.submitted_at DESC, answers.id").Limit(maxAnswersPerCollection).Find(&rows).Error
	if err != nil || len(rows) == 0 {
		return err
	}
	var cards []reviewCard
	for _, row := range rows {
		for _, card := range buildMistakeCards(row.Content, row.Answer) {
			card.UserID, card.AnswerID, card.DueAt, card.CreatedAt = studentID, &row.ID, row.SubmittedAt, row.SubmittedAt
			cards = append(cards, card)
		}
	}
	return db.Transaction(func(tx *gorm.DB) error { return replaceMistakeCards(tx, studentID, rows, dropRepeats(cards)) })
}

func replaceMistakeCards(tx *gorm.DB, studentID uuid.UUID, rows []answerRow, cards []reviewCard) error {
	// The lock serializes the requests that the app sends together, which collect the same answers.
	if err := tx.Clauses(database.ForUpdate).Take(&model.User{}, "id = ?", studentID).Error; err != nil {
		return err
	}
	// A regrade changes a card's key, and so its fingerprint, or makes the answer right.
	stale := tx.Where("answer_id IN ?", database.MapRows(rows, func(row answerRow) uuid.UUID { return row.ID }))
	if len(cards) > 0 {
		stale = stale.Where("fingerprint NOT IN ?", database.MapRows(cards, func(card reviewCard) []byte { return card.Fingerprint }))
	}
	if err := stale.Delete(&reviewCard{}).Error; err != nil {
		return err
	}
	versions := database.MapRows(rows, func(row answerRow) collectedAnswer { return collectedAnswer{row.ID, row.UpdatedAt} })
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&versions).Error; err != nil || len(cards) == 0 {
		return err
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "fingerprint"}},
		DoUpdates: clause.AssignmentColumns([]string{"answer_id", "content", "mistake", "due_at", "is_removed", "created_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.created_at > review_cards.created_at")}},
	}).CreateInBatches(&cards, maxListedCards).Error
}

// dropRepeats keeps the first card of each fingerprint; an upsert cannot touch a row twice.
func dropRepeats(cards []reviewCard) []reviewCard {
	isSeen := map[string]bool{}
	var distinct []reviewCard
	for _, card := range cards {
		if !isSeen[string(card.Fingerprint)] {
			isSeen[string(card.Fingerprint)] = true
			distinct = append(distinct, card)
		}
	}
	return distinct
}

// collectWords makes cards of the saved words that have a meaning and no card yet.
func collectWords(db *gorm.DB, studentID uuid.UUID) error {
	var words []vocabulary.SavedWord
	err := db.Where("user_id = ? AND meaning <> '' AND NOT EXISTS (SELECT FROM review_cards WHERE saved_word_id = saved_words.id)", studentID).
		Order("created_at DESC").Limit(maxWordsPerCollection).Find(&words).Error
	if err != nil || len(words) == 0 {
		return err
	}
	cards := database.MapRows(words, func(word vocabulary.SavedWord) reviewCard {
		card := buildWordCard(word)
		card.UserID, card.SavedWordID, card.DueAt, card.CreatedAt = studentID, &word.ID, word.CreatedAt, word.CreatedAt
		return card
	})
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&cards).Error
}
