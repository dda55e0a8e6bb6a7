// Package cards turns a student's mistakes and saved words into review cards. Each card is an
// objective exercise, so the app runs, scores and schedules it without a connection.
package cards

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

const (
	// maxListedCards is five daily reviews.
	maxListedCards = 100
	// reviewTimeStep divides the UTC offset of every time zone.
	reviewTimeStep = 15 * time.Minute
)

// Service keeps review cards.
type Service struct {
	db     *gorm.DB
	signer exercise.PathSigner
	now    func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer exercise.PathSigner, now func() time.Time) *Service {
	return &Service{db: db, signer: signer, now: now}
}

type reviewCard struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Kind        contract.CardKind
	Fingerprint []byte
	AnswerID    *uuid.UUID
	SavedWordID *uuid.UUID
	Content     contract.ExerciseContent `gorm:"serializer:json"`
	Mistake     contract.AnswerResponse  `gorm:"serializer:json"`
	Schedule    *contract.CardSchedule   `gorm:"serializer:json"`
	DueAt       time.Time
	ReviewedAt  *time.Time
	IsRemoved   bool
	CreatedAt   time.Time
}

var newestCardFirst = database.PageOrder[reviewCard]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(card reviewCard) (time.Time, uuid.UUID) { return card.CreatedAt, card.ID },
}

// ListDueSoonest returns the cards that are due first; with a submissionID, that submission's only.
func (s *Service) ListDueSoonest(ctx context.Context, student *model.User, submissionID uuid.UUID) (contract.ReviewCardPage, error) {
	query, err := s.selectCards(ctx, student)
	if err != nil {
		return contract.ReviewCardPage{}, err
	}
	if submissionID != uuid.Nil {
		query = query.Where("answer_id IN (SELECT id FROM answers WHERE submission_id = ?)", submissionID)
	}
	var cards []reviewCard
	err = query.Order("due_at, id").Limit(maxListedCards).Find(&cards).Error
	return contract.ReviewCardPage{Items: database.MapRows(cards, s.presentCard)}, err
}

// ListMistakes returns the notebook: every card but those of saved words.
func (s *Service) ListMistakes(ctx context.Context, student *model.User, params contract.ListMistakesParams) (contract.ReviewCardPage, error) {
	query, err := s.selectCards(ctx, student)
	if err != nil {
		return contract.ReviewCardPage{}, err
	}
	query = query.Where("kind <> ?", contract.CardKindWord)
	if params.Kind != "" {
		query = query.Where("kind = ?", params.Kind)
	}
	cards, nextCursor, err := database.FindPage(query, newestCardFirst, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return contract.ReviewCardPage{Items: database.MapRows(cards, s.presentCard), NextCursor: nextCursor}, err
}

// selectCards brings the student's cards up to date and starts a query on them.
func (s *Service) selectCards(ctx context.Context, student *model.User) (*gorm.DB, error) {
	db := s.db.WithContext(ctx)
	if err := collectMistakes(db, student.ID); err != nil {
		return nil, fmt.Errorf("collect mistakes: %w", err)
	}
	if err := collectWords(db, student.ID); err != nil {
		return nil, fmt.Errorf("collect saved words: %w", err)
	}
	return db.Where("user_id = ? AND NOT is_removed", student.ID), nil
}

// RemoveCard hides a card until its mistake is made again.
func (s *Service) RemoveCard(ctx context.Context, student *model.User, id uuid.UUID) error {
	result := s.db.WithContext(ctx).Model(&reviewCard{}).Where("id = ? AND user_id = ?", id, student.ID).Update("is_removed", true)
	return database.RequireAffected(result, "card")
}

// SaveSchedule stores the outcome of a review unless a later one is stored. A card that has gone
// since the app cached it is no error: the review still counts towards the streak.
func (s *Service) SaveSchedule(ctx context.Context, student *model.User, id uuid.UUID, schedule contract.CardSchedule) error {
	db := s.db.WithContext(ctx)
	reviewedAt := slices.MinFunc([]time.Time{schedule.LastReviewAt, s.now()}, time.Time.Compare)
	err := db.Select("Schedule", "DueAt", "ReviewedAt").
		Where("id = ? AND user_id = ? AND (reviewed_at IS NULL OR reviewed_at < ?)", id, student.ID, reviewedAt).
		Updates(&reviewCard{Schedule: &schedule, DueAt: schedule.DueAt, ReviewedAt: &reviewedAt}).Error
	if err != nil {
		return fmt.Errorf("store schedule: %w", err)
	}
	return db.Exec("INSERT INTO review_times VALUES (?, ?) ON CONFLICT DO NOTHING", student.ID, reviewedAt.Truncate(reviewTimeStep)).Error
}

func (s *Service) presentCard(card reviewCard) contract.ReviewCard {
	return contract.ReviewCard{
		Kind: card.Kind, Exercise: exercise.Present(model.Exercise{ID: card.ID, Content: card.Content}, s.signer),
		Mistake: card.Mistake, DueAt: card.DueAt, Schedule: card.Schedule, CreatedAt: card.CreatedAt,
	}
}
