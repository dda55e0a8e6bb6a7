package assistant

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

const maxTitleLength = 80

type chatInput struct {
	History  []historyEntry `json:"history"`
	Question string         `json:"question"`
}

type chatReply struct {
	Answer    string        `json:"answer" validate:"max=4000"`
	Examples  []chatExample `json:"examples" validate:"max=5,dive"`
	IsRefusal bool          `json:"isRefusal"`
}

type chatExample struct {
	Chinese     string `json:"chinese" validate:"max=200"`
	Translation string `json:"translation" validate:"required,max=500"`
}

func checkChatReply(reply *chatReply) error {
	if reply.Answer = strings.TrimSpace(reply.Answer); reply.Answer == "" {
		return errors.New("answer is blank")
	}
	if reply.IsRefusal {
		reply.Examples = nil
	}
	for index, example := range reply.Examples {
		if !chinese.ContainsHan(example.Chinese) {
			return fmt.Errorf("examples[%d].chinese has no Chinese", index)
		}
	}
	return nil
}

// SendChatMessage streams the answer to a question, and stores both once the answer is valid.
func (s *Service) SendChatMessage(ctx context.Context, user *model.User, request contract.ChatRequest, send EventSink) error {
	text, err := apperror.RequireText("text", request.Text)
	if err != nil {
		return err
	}
	thread, err := s.loadOrBuildChatThread(ctx, user, request)
	if err != nil {
		return err
	}
	if isStored, err := s.replayTurn(ctx, thread.ID, request.MessageID, send); isStored || err != nil {
		return err
	}
	history, err := loadHistory(s.DB.WithContext(ctx), thread.ID)
	if err != nil {
		return err
	}

	task := ai.Request{Prompt: "chat", Learner: ai.NewLearner(user), Input: chatInput{History: history, Question: text}}
	preview := ai.Preview{Field: "answer", OnText: func(piece string) error { return send(contract.TurnEvent{Delta: piece}) }}
	reply, err := aiquota.Run(ctx, s.Quota, user, func(ctx context.Context) (chatReply, error) {
		return ai.Stream(ctx, s.Provider, task, preview, checkChatReply)
	})
	if err != nil {
		return err
	}

	question := chatMessage{ID: request.MessageID, ThreadID: thread.ID, Role: contract.ChatMessageRoleUser, Text: text, CreatedAt: s.Now()}
	answer := buildReply(question)
	answer.Text, answer.IsRefusal = reply.Answer, reply.IsRefusal
	answer.Examples = database.MapRows(reply.Examples, func(example chatExample) contract.ExampleSentence { return contract.ExampleSentence(example) })
	if err := s.storeMessages(ctx, thread, question, answer); err != nil {
		return err
	}
	return s.sendMessages(send, question, answer)
}

// loadOrBuildChatThread returns the user's thread, or a new one that is not yet stored.
func (s *Service) loadOrBuildChatThread(ctx context.Context, user *model.User, request contract.ChatRequest) (chatThread, error) {
	thread, err := database.TakeOptional[chatThread](s.DB.WithContext(ctx).Where("id = ?", request.ThreadID))
	switch {
	case err != nil:
		return chatThread{}, fmt.Errorf("load thread: %w", err)
	case thread == nil:
		title := chinese.TruncateText(strings.Join(strings.Fields(request.Text), " "), maxTitleLength)
		return chatThread{ID: request.ThreadID, UserID: user.ID, Mode: contract.ChatModeChat, Title: title, IsNew: true}, nil
	case thread.UserID != user.ID || thread.Mode != contract.ChatModeChat:
		return chatThread{}, apperror.NewNotFound("thread")
	}
	return *thread, nil
}
