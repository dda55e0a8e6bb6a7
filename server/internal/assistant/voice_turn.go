package assistant

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/pronunciation"
)

// VoiceTurn is one recording in a voice thread.
type VoiceTurn struct {
	ThreadID, MessageID uuid.UUID
	WAV                 []byte
}

type voiceInput struct {
	Topic   contract.VoiceTopic `json:"topic"`
	History []historyEntry      `json:"history"`
	Turn    string              `json:"turn"`
}

type voiceReply struct {
	Reply       string `json:"reply" validate:"max=200"`
	Translation string `json:"translation" validate:"required,max=600"`
}

func checkVoiceReply(reply *voiceReply) error {
	if !chinese.ContainsHan(reply.Reply) {
		return errors.New("reply has no Chinese")
	}
	return nil
}

// SendVoiceTurn sends the scored turn, then the reply to it. Both are stored once the reply is valid.
func (s *Service) SendVoiceTurn(ctx context.Context, user *model.User, turn VoiceTurn, send EventSink) error {
	thread, err := loadThread(s.DB.WithContext(ctx).Where("mode = ?", contract.ChatModeVoice), user, turn.ThreadID)
	if err != nil {
		return err
	}
	if isStored, err := s.replayTurn(ctx, thread.ID, turn.MessageID, send); isStored || err != nil {
		return err
	}
	// Transcription and reply count as one request of the quota.
	messages, err := aiquota.Run(ctx, s.Quota, user, func(ctx context.Context) ([]chatMessage, error) {
		spoken, err := s.scoreTurn(ctx, user, turn)
		if err != nil {
			return nil, err
		}
		if err := s.sendMessages(send, spoken); err != nil {
			return nil, err
		}
		reply, err := s.requestVoiceReply(ctx, user, thread, spoken)
		return []chatMessage{spoken, reply}, err
	})
	if err != nil {
		return err
	}
	if err := s.storeMessages(ctx, thread, messages...); err != nil {
		return err
	}
	return s.sendMessages(send, messages[1])
}

// scoreTurn transcribes, scores and keeps a recording.
func (s *Service) scoreTurn(ctx context.Context, user *model.User, turn VoiceTurn) (chatMessage, error) {
	request := pronunciation.Request{ChatThreadID: turn.ThreadID, Mode: contract.SpeakingModeFree, WAV: turn.WAV}
	if !user.IsTeacher() {
		request.LearnerID = user.ID
	}
	result, err := s.Pronunciation.Assess(ctx, request)
	if err != nil {
		return chatMessage{}, err
	}
	recording, err := s.Files.SaveRecording(ctx, model.File{ID: turn.MessageID, OwnerID: &user.ID, ChatThreadID: &turn.ThreadID}, turn.WAV)
	return chatMessage{
		ID: turn.MessageID, ThreadID: turn.ThreadID, Role: contract.ChatMessageRoleUser,
		Text: result.Text, AudioFileID: &recording.ID, Corrections: &result, CreatedAt: s.Now(),
	}, err
}

func (s *Service) requestVoiceReply(ctx context.Context, user *model.User, thread chatThread, spoken chatMessage) (chatMessage, error) {
	history, err := loadHistory(s.DB.WithContext(ctx), thread.ID)
	if err != nil {
		return chatMessage{}, err
	}
	task := ai.Request{Prompt: "voice-turn", Learner: ai.NewLearner(user), Input: voiceInput{Topic: thread.Topic, History: history, Turn: spoken.Text}}
	reply, err := ai.Complete(ctx, s.Provider, task, checkVoiceReply)
	if err != nil {
		return chatMessage{}, err
	}
	message := buildReply(spoken)
	message.Text, message.Translation = reply.Reply, reply.Translation
	message.AudioFileID = s.obtainAudio(ctx, func() (contract.StoredFile, error) {
		return s.Synthesis.SynthesizeForThread(ctx, user.ID, thread.ID, reply.Reply)
	})
	return message, nil
}
