package assistant

import (
	"context"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

// openingLines use level 1 and 2 words, so that any learner can start without waiting for the model.
var openingLines = map[contract.VoiceTopic]string{
	contract.VoiceTopicWeekend:  "你周末喜欢做什么？",
	contract.VoiceTopicFood:     "你最喜欢吃什么？",
	contract.VoiceTopicTravel:   "你想去哪儿旅游？",
	contract.VoiceTopicSchool:   "你在哪儿学习中文？",
	contract.VoiceTopicFamily:   "你家有几个人？",
	contract.VoiceTopicAnything: "你好！你今天怎么样？",
}

// StartVoiceThread creates a thread that holds the topic's opening line.
func (s *Service) StartVoiceThread(ctx context.Context, user *model.User, topic contract.VoiceTopic) (contract.ChatThread, error) {
	now := s.Now()
	thread := chatThread{
		ID: uuid.New(), UserID: user.ID, Mode: contract.ChatModeVoice, Title: openingLines[topic], Topic: topic,
		CreatedAt: now, UpdatedAt: now, IsNew: true,
	}
	opening := chatMessage{ID: uuid.New(), ThreadID: thread.ID, Role: contract.ChatMessageRoleAi, Text: thread.Title, CreatedAt: now}
	opening.AudioFileID = s.obtainAudio(ctx, func() (contract.StoredFile, error) { return s.Synthesis.Synthesize(ctx, user.ID, opening.Text) })
	return presentThread(thread), s.storeMessages(ctx, thread, opening)
}

// obtainAudio returns nil when there is no audio, and the app then uses the device voice.
func (s *Service) obtainAudio(ctx context.Context, synthesize func() (contract.StoredFile, error)) *uuid.UUID {
	if !s.Provider.CanSynthesize() {
		return nil
	}
	file, err := synthesize()
	if err != nil {
		s.Logger.WarnContext(ctx, "synthesize voice reply", "error", err)
		return nil
	}
	return &file.ID
}
