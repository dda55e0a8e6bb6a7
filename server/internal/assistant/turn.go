package assistant

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
)

// The history that goes to the model fits, with the prompt and a question, in a 4,096-token context.
const (
	maxHistoryMessages      = 12
	maxHistoryLength        = 1500
	maxHistoryMessageLength = 500
)

// EventSink delivers one event of a turn to the client.
type EventSink func(event contract.TurnEvent) error

type historyEntry struct {
	Role contract.ChatMessageRole `json:"role"`
	Text string                   `json:"text"`
}

// loadHistory returns a thread's latest messages, oldest first. The first message is always
// included, because it holds the exercise that an "Ask why" thread is about.
func loadHistory(db *gorm.DB, threadID uuid.UUID) ([]historyEntry, error) {
	var rows []chatMessage
	err := db.Raw(`
		(SELECT id, role, text, examples, created_at FROM chat_messages WHERE thread_id = @thread ORDER BY created_at DESC LIMIT @count)
		UNION
		(SELECT id, role, text, examples, created_at FROM chat_messages WHERE thread_id = @thread ORDER BY created_at LIMIT 1)
		ORDER BY created_at`, map[string]any{"thread": threadID, "count": maxHistoryMessages}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load history: %w", err)
	}
	history := database.MapRows(rows, summarizeMessage)
	for measureHistory(history) > maxHistoryLength {
		history = slices.Delete(history, 1, 2)
	}
	return history, nil
}

func summarizeMessage(row chatMessage) historyEntry {
	text := row.Text
	for _, example := range row.Examples {
		text += "\n" + example.Chinese
	}
	return historyEntry{Role: row.Role, Text: chinese.TruncateText(text, maxHistoryMessageLength)}
}

func measureHistory(history []historyEntry) int {
	length := 0
	for _, entry := range history {
		length += utf8.RuneCountInString(entry.Text)
	}
	return length
}

// deriveReplyID gives the reply to a message a fixed id, so that a repeated request finds it.
func deriveReplyID(messageID uuid.UUID) uuid.UUID { return uuid.NewSHA1(messageID, []byte("reply")) }

// replayTurn sends the stored messages of a turn whose reply the client never received.
// It reports whether the turn was stored.
func (s *Service) replayTurn(ctx context.Context, threadID, messageID uuid.UUID, send EventSink) (bool, error) {
	var rows []chatMessage
	err := s.DB.WithContext(ctx).
		Where("thread_id = ? AND id IN ?", threadID, []uuid.UUID{messageID, deriveReplyID(messageID)}).
		Order("created_at").Find(&rows).Error
	if err != nil {
		return false, fmt.Errorf("load turn: %w", err)
	}
	return len(rows) > 0, s.sendMessages(send, rows...)
}

func (s *Service) sendMessages(send EventSink, rows ...chatMessage) error {
	for _, row := range rows {
		if err := send(contract.TurnEvent{Message: new(s.presentMessage(row))}); err != nil {
			return err
		}
	}
	return nil
}

// buildReply returns the message that follows question, with only its identity set.
func buildReply(question chatMessage) chatMessage {
	return chatMessage{
		ID: deriveReplyID(question.ID), ThreadID: question.ThreadID, Role: contract.ChatMessageRoleAi,
		// One tick of PostgreSQL's clock keeps a reply next to its question.
		CreatedAt: question.CreatedAt.Add(time.Microsecond),
	}
}

// storeMessages adds messages to thread, which it creates if it is new.
func (s *Service) storeMessages(ctx context.Context, thread chatThread, messages ...chatMessage) error {
	thread.UpdatedAt = s.Now()
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.RequireAffected(writeThread(tx, thread), "thread"); err != nil {
			return err
		}
		return tx.Create(&messages).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.ErrIDConflict
	}
	return err
}

// writeThread affects no row if the thread was deleted during the turn, or its id is another user's.
func writeThread(tx *gorm.DB, thread chatThread) *gorm.DB {
	if !thread.IsNew {
		return tx.Select("UpdatedAt").Updates(&thread)
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"updated_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Eq{Column: "chat_threads.user_id", Value: thread.UserID}}},
	}).Create(&thread)
}
