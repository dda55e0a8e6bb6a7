package api_test

import (
	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/recordings"
	"tongzhuo/server/test/testapp"
)

func createChatThread(f fixture) contract.ChatRequest {
	f.App.Provider.SetReply("chat", `{"answer": "Good question."}`)
	question := contract.ChatRequest{ThreadID: uuid.New(), MessageID: uuid.New(), Text: f.Student.Email}
	f.Student.Send("POST", "/ai/chat", question).RequireSuccess()
	return question
}

// createTranslation uses the student's address as the text, which makes a leak visible.
func createTranslation(f fixture) contract.Translation {
	f.App.Provider.SetReply("translate", `{"sourceLanguage": "en", "chinese": "地址"}`)
	return testapp.Call[contract.Translation](f.Student, "POST", "/ai/translate", contract.TranslationRequest{Text: f.Student.Email})
}

func init() {
	addRouteCases(map[string]routeCase{
		"POST /ai/chat": {anyRole, true, func(f fixture) (string, any) {
			return "/ai/chat", contract.ChatRequest{ThreadID: createChatThread(f).ThreadID, MessageID: uuid.New(), Text: "Why?"}
		}},
		"POST /voice-threads": {anyRole, false, useRequest("/voice-threads", contract.VoiceStart{Topic: contract.VoiceTopicFamily})},
		"POST /ai/voice": {anyRole, true, func(f fixture) (string, any) {
			f.App.Provider.SetTranscript(recordings.StudyText)
			f.App.Provider.SetReply("voice-turn", `{"reply": "为什么？", "translation": "Why?"}`)
			thread := testapp.Call[contract.ChatThread](f.Student, "POST", "/voice-threads", contract.VoiceStart{Topic: contract.VoiceTopicFood})
			fields := map[string]string{"threadId": thread.ID.String(), "messageId": uuid.NewString()}
			return "/ai/voice", testapp.Form{Fields: fields, File: recordings.Study}
		}},
		"GET /chat-threads": {anyRole, false, func(f fixture) (string, any) {
			createChatThread(f)
			return "/chat-threads?mode=chat", nil
		}},
		"DELETE /chat-threads/{id}": {anyRole, true, func(f fixture) (string, any) {
			return "/chat-threads/" + createChatThread(f).ThreadID.String(), nil
		}},
		"GET /chat-threads/{id}/messages": {anyRole, true, func(f fixture) (string, any) {
			return "/chat-threads/" + createChatThread(f).ThreadID.String() + "/messages", nil
		}},
		"POST /ai/translate": {anyRole, false, useProviderReply("/ai/translate", contract.TranslationRequest{Text: "tea"},
			"translate", `{"sourceLanguage": "en", "chinese": "茶"}`)},
		"GET /translations": {anyRole, false, func(f fixture) (string, any) {
			createTranslation(f)
			return "/translations", nil
		}},
		"DELETE /translations/{id}": {anyRole, true, func(f fixture) (string, any) {
			return "/translations/" + createTranslation(f).ID.String(), nil
		}},
	})
}
