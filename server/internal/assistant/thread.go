// Package assistant is the learner's tutor: chat, voice conversation and translation.
// What it stores is visible to its owner alone.
package assistant

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/pronunciation"
	"tongzhuo/server/internal/storage"
	"tongzhuo/server/internal/synthesis"
)

// Service runs the assistant.
type Service struct {
	DB            *gorm.DB
	Provider      *ai.Client
	Quota         *aiquota.Quota
	Files         *storage.Store
	Pronunciation *pronunciation.Service
	Synthesis     *synthesis.Service
	Logger        *slog.Logger
	Now           func() time.Time
}

type chatThread struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Mode      contract.ChatMode
	Title     string
	Topic     contract.VoiceTopic
	CreatedAt time.Time
	UpdatedAt time.Time
	// IsNew is true for a thread that is stored with its first messages.
	IsNew bool `gorm:"-"`
}

type chatMessage struct {
	ID          uuid.UUID
	ThreadID    uuid.UUID
	Role        contract.ChatMessageRole
	Text        string
	Examples    []contract.ExampleSentence `gorm:"serializer:json"`
	Translation string
	IsRefusal   bool
	AudioFileID *uuid.UUID
	Corrections *contract.SpeechResult `gorm:"serializer:json"`
	CreatedAt   time.Time
}

var lastUsedThreadFirst = database.PageOrder[chatThread]{
	TimeColumn: "updated_at",
	IDColumn:   "id",
	GetKey:     func(row chatThread) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
}

var newestMessageFirst = database.PageOrder[chatMessage]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row chatMessage) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListThreads returns a user's threads of one mode.
func (s *Service) ListThreads(ctx context.Context, user *model.User, params contract.ListChatThreadsParams) (contract.ChatThreadPage, error) {
	query := s.DB.WithContext(ctx).Where("user_id = ? AND mode = ?", user.ID, params.Mode)
	rows, nextCursor, err := database.FindPage(query, lastUsedThreadFirst, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return contract.ChatThreadPage{Items: database.MapRows(rows, presentThread), NextCursor: nextCursor}, err
}

// ListMessages returns one page of a user's thread, newest first.
func (s *Service) ListMessages(ctx context.Context, user *model.User, threadID uuid.UUID, page database.PageRequest) (contract.ChatMessagePage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := loadThread(db, user, threadID); err != nil {
		return contract.ChatMessagePage{}, err
	}
	rows, nextCursor, err := database.FindPage(db.Where("thread_id = ?", threadID), newestMessageFirst, page)
	return contract.ChatMessagePage{Items: database.MapRows(rows, s.presentMessage), NextCursor: nextCursor}, err
}

// DeleteThread deletes a user's thread with the audio and the speech assessments of its turns.
func (s *Service) DeleteThread(ctx context.Context, user *model.User, threadID uuid.UUID) error {
	var files []model.File
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock blocks the file of a concurrent turn, which would otherwise stay on disk.
		thread, err := loadThread(tx.Clauses(database.ForUpdateAndReferences), user, threadID)
		if err != nil {
			return err
		}
		if err := tx.Where("chat_thread_id = ?", threadID).Find(&files).Error; err != nil {
			return fmt.Errorf("list files: %w", err)
		}
		return tx.Delete(&thread).Error
	})
	if err != nil {
		return err
	}
	return s.Files.RemoveFromDisk(files)
}

func loadThread(db *gorm.DB, user *model.User, threadID uuid.UUID) (chatThread, error) {
	return database.TakeOne[chatThread](db.Where("id = ? AND user_id = ?", threadID, user.ID), "thread")
}

func presentThread(row chatThread) contract.ChatThread {
	return contract.ChatThread{ID: row.ID, Mode: row.Mode, Title: row.Title, Topic: row.Topic, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt}
}

func (s *Service) presentMessage(row chatMessage) contract.ChatMessage {
	annotations := chinese.NewAnnotations(row.Text)
	for _, example := range row.Examples {
		annotations.Add(example.Chinese)
	}
	return contract.ChatMessage{
		ID: row.ID, ThreadID: row.ThreadID, Role: row.Role, Text: row.Text, Examples: row.Examples,
		Translation: row.Translation, IsRefusal: row.IsRefusal, Corrections: row.Corrections,
		AudioURL:    s.Files.SignPath(model.FromNullable(row.AudioFileID), contract.FileKindAudio),
		Annotations: annotations, CreatedAt: row.CreatedAt,
	}
}
