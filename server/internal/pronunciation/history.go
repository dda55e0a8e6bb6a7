package pronunciation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/speech"
)

type assessment struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	ChatThreadID *uuid.UUID
	Fingerprint  []byte
	Mode         contract.SpeakingMode
	Result       contract.SpeechResult `gorm:"serializer:json"`
	CreatedAt    time.Time
}

func (assessment) TableName() string { return "speech_assessments" }

type pitchProfile struct {
	UserID  uuid.UUID           `gorm:"primaryKey"`
	Profile speech.PitchProfile `gorm:"serializer:json"`
}

// ScoredSyllable is what was expected and what was heard in one syllable that a learner spoke.
type ScoredSyllable struct {
	AssessmentID uuid.UUID `gorm:"primaryKey"`
	Position     int       `gorm:"primaryKey;autoIncrement:false"`
	UserID       uuid.UUID
	Hanzi        string
	Pinyin       string
	Tone         int
	HeardTone    int
	ToneScore    int
	Initial      string
	HeardInitial string
	InitialScore int
	Final        string
	HeardFinal   string
	FinalScore   int
	CreatedAt    time.Time
}

func (s *Service) findAssessment(ctx context.Context, learnerID uuid.UUID, fingerprint []byte) (*assessment, error) {
	row, err := database.TakeOptional[assessment](s.db.WithContext(ctx).Where("user_id = ? AND fingerprint = ?", learnerID, fingerprint))
	if err != nil {
		return nil, fmt.Errorf("load speech assessment: %w", err)
	}
	return row, nil
}

// loadPitchProfile returns the zero profile for a learner's first recording.
func (s *Service) loadPitchProfile(ctx context.Context, learnerID uuid.UUID) (speech.PitchProfile, error) {
	var row pitchProfile
	if err := s.db.WithContext(ctx).Where("user_id = ?", learnerID).Find(&row).Error; err != nil {
		return speech.PitchProfile{}, fmt.Errorf("load pitch profile: %w", err)
	}
	return row.Profile, nil
}

// saveAssessment stores nothing if a concurrent request has stored the same recording.
func (s *Service) saveAssessment(ctx context.Context, row assessment, profile speech.PitchProfile) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if insert.Error != nil || insert.RowsAffected == 0 {
			return insert.Error
		}
		if syllables := listSpokenSyllables(row); len(syllables) > 0 {
			if err := tx.Create(&syllables).Error; err != nil {
				return err
			}
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&pitchProfile{UserID: row.UserID, Profile: profile}).Error
	})
	if err != nil {
		return fmt.Errorf("save speech assessment: %w", err)
	}
	return nil
}

func listSpokenSyllables(row assessment) []ScoredSyllable {
	var spoken []ScoredSyllable
	for position, syllable := range row.Result.Syllables {
		if syllable.Skipped {
			continue
		}
		spoken = append(spoken, ScoredSyllable{
			AssessmentID: row.ID,
			Position:     position,
			UserID:       row.UserID,
			Hanzi:        syllable.Hanzi,
			Pinyin:       syllable.Pinyin,
			Tone:         syllable.Tone,
			HeardTone:    syllable.HeardTone,
			ToneScore:    syllable.ToneScore,
			Initial:      syllable.Initial,
			HeardInitial: syllable.HeardInitial,
			InitialScore: syllable.InitialScore,
			Final:        syllable.Final,
			HeardFinal:   syllable.HeardFinal,
			FinalScore:   syllable.FinalScore,
		})
	}
	return spoken
}
