package api_test

import (
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/test/testapp"
)

// useProviderReply builds a request that the provider answers with reply.
func useProviderReply(path string, body any, prompt, reply string) func(fixture) (string, any) {
	return func(f fixture) (string, any) {
		f.App.Provider.SetReply(prompt, reply)
		return path, body
	}
}

func init() {
	setup := contract.DialogueSetup{StudentRole: "Guest", PartnerRole: "Waiter", Goal: "Order tea", OpeningLine: "您喝什么？"}
	turns := []contract.DialogueTurn{{Role: contract.DialogueTurnRoleAi, Text: "您喝什么？"}, {Role: contract.DialogueTurnRoleUser, Text: "茶"}}
	composition := contract.MarkRequest{Exercise: testapp.BuildComposition(), Response: contract.AnswerResponse{Text: testapp.CompositionText}}
	addRouteCases(map[string]routeCase{
		"POST /ai/mark": {anyRole, false, useProviderReply("/ai/mark", composition, marking.PromptComposition,
			`{"overall": 90, "headline": "Clear", "comment": "Good.", "sentences": [
				{"number": 1, "category": "correct"}, {"number": 2, "category": "correct"}, {"number": 3, "category": "correct"}]}`)},
		"POST /ai/dialogue/turn": {anyRole, false, useProviderReply("/ai/dialogue/turn",
			contract.DialogueRequest{Dialogue: setup, Turns: turns}, marking.PromptDialogueTurn, `{"text": "好的。", "isFinished": true}`)},
		"POST /ai/dialogue/hint": {anyRole, false, useProviderReply("/ai/dialogue/hint",
			contract.DialogueRequest{Dialogue: setup, Turns: turns[:1]}, marking.PromptDialogueHint, `{"advice": "Order.", "phrase": "我要…"}`)},
		// The socket authenticates with its first message; events_test.go covers that.
		"GET /events": {public, false, useRequest("/events", nil)},
	})
}
