// Package synthesis turns Chinese text into stored audio through the AI provider.
package synthesis

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/speech"
	"tongzhuo/server/internal/storage"
)

// ErrUnavailable reports a server without a synthesis endpoint; the app then uses the device voice.
var ErrUnavailable = apperror.New(apperror.KindUnavailable, "synthesis_unavailable", "AI_SYNTHESIS_BASE_URL is not set")

type synthesizedText struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Fingerprint []byte    `gorm:"primaryKey"`
	FileID      uuid.UUID
}

// Service caches audio per user, so that deleting an account deletes what its owner had spoken aloud.
type Service struct {
	db       *gorm.DB
	provider *ai.Client
	files    *storage.Store
	quota    *aiquota.Quota
	// voice identifies the model and voice; changing either starts a new cache.
	voice string
}

// NewService returns a Service for the provider that config describes.
func NewService(db *gorm.DB, provider *ai.Client, config ai.Config, files *storage.Store, quota *aiquota.Quota) *Service {
	return &Service{db: db, provider: provider, files: files, quota: quota, voice: config.Synthesis.Model + "/" + config.SynthesisVoice}
}

// SynthesizePrompt is Synthesize for a teacher's request, which counts against the daily quota.
func (s *Service) SynthesizePrompt(ctx context.Context, user *model.User, text string) (contract.StoredFile, error) {
	text, err := apperror.RequireText("text", text)
	if err != nil {
		return contract.StoredFile{}, err
	}
	return s.loadOrCreate(ctx, user.ID, text, func(text string) (speech.Audio, error) {
		return aiquota.Run(ctx, s.quota, user, func(ctx context.Context) (speech.Audio, error) { return s.requestAudio(ctx, text) })
	})
}

// Synthesize returns a file of userID's that speaks text. The provider is called once per text.
func (s *Service) Synthesize(ctx context.Context, userID uuid.UUID, text string) (contract.StoredFile, error) {
	return s.loadOrCreate(ctx, userID, text, func(text string) (speech.Audio, error) { return s.requestAudio(ctx, text) })
}

// SynthesizeForThread returns a file that speaks text and is deleted with a voice thread, so it is not cached.
func (s *Service) SynthesizeForThread(ctx context.Context, userID, threadID uuid.UUID, text string) (contract.StoredFile, error) {
	audio, err := s.requestAudio(ctx, text)
	if err != nil {
		return contract.StoredFile{}, err
	}
	return s.saveAudio(ctx, model.File{OwnerID: &userID, ChatThreadID: &threadID}, audio)
}

func (s *Service) loadOrCreate(ctx context.Context, userID uuid.UUID, text string, create func(string) (speech.Audio, error)) (contract.StoredFile, error) {
	if !s.provider.CanSynthesize() {
		return contract.StoredFile{}, ErrUnavailable
	}
	text = strings.TrimSpace(text)
	fingerprint := sha256.Sum256([]byte(s.voice + "\n" + text))
	db := s.db.WithContext(ctx)

	cached, err := database.TakeOptional[model.File](db.
		Joins("JOIN synthesized_texts ON synthesized_texts.file_id = files.id").
		Where("synthesized_texts.user_id = ? AND fingerprint = ?", userID, fingerprint[:]))
	if err != nil {
		return contract.StoredFile{}, fmt.Errorf("load synthesized audio: %w", err)
	}
	if cached != nil {
		return contract.StoredFile{ID: cached.ID, Kind: cached.Kind, URL: s.files.SignPath(cached.ID, cached.Kind), DurationMs: cached.DurationMs}, nil
	}

	audio, err := create(text)
	if err != nil {
		return contract.StoredFile{}, err
	}
	stored, err := s.saveAudio(ctx, model.File{OwnerID: &userID}, audio)
	if err != nil {
		return contract.StoredFile{}, err
	}
	row := synthesizedText{UserID: userID, Fingerprint: fingerprint[:], FileID: stored.ID}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return contract.StoredFile{}, fmt.Errorf("cache synthesized audio: %w", err)
	}
	return stored, nil
}

func (s *Service) saveAudio(ctx context.Context, file model.File, audio speech.Audio) (contract.StoredFile, error) {
	file.ID, file.Kind, file.DurationMs = uuid.New(), contract.FileKindAudio, int(audio.Duration().Milliseconds())
	// Providers stream WAV with placeholder sizes in the header, which players cannot seek in.
	return s.files.Save(ctx, file, speech.EncodeWAV(audio))
}

func (s *Service) requestAudio(ctx context.Context, text string) (speech.Audio, error) {
	wav, err := s.provider.Synthesize(ctx, text)
	if err != nil {
		return speech.Audio{}, err
	}
	audio, err := speech.DecodeWAV(wav)
	if err != nil {
		return speech.Audio{}, fmt.Errorf("synthesize: %w: %w", ai.ErrInvalidReply, err)
	}
	if len(audio.Samples) == 0 {
		return speech.Audio{}, fmt.Errorf("synthesize: %w: audio is empty", ai.ErrInvalidReply)
	}
	return audio, nil
}
