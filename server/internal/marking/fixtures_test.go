package marking_test

import (
	"encoding/json"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

const (
	cannedScore = 84
	waitTimeout = 30 * time.Second
)

var (
	compositionResponse = contract.AnswerResponse{Text: testapp.CompositionText}
	freeExercise        = contract.ExerciseContent{Type: contract.ExerciseTypeFree, Skill: contract.SkillWrite, Prompt: "What do you drink?"}
	dialogueExercise    = contract.ExerciseContent{
		Type: contract.ExerciseTypeDialogue, Skill: contract.SkillSpeak, Scenario: "A tea house",
		Dialogue: &contract.DialogueSetup{StudentRole: "Guest", PartnerRole: "Waiter", Goal: "Order tea", OpeningLine: "您喝什么？"},
	}
)

// startApp runs a server whose provider finds every sentence correct. The workers are not started.
func startApp(t testing.TB, overrides map[string]string) *testapp.App {
	environment := map[string]string{"MARKING_RETRY_DELAY": "1ms"}
	maps.Copy(environment, overrides)
	app := testapp.StartWith(t, testapp.Options{Environment: environment})
	for _, prompt := range []string{marking.PromptComposition, marking.PromptFreeAnswer, marking.PromptDialogue} {
		app.Provider.SetReplyFunc(prompt, acceptEverySentence)
	}
	return app
}

func startAppWithWorkers(t testing.TB) *testapp.App {
	app := startApp(t, nil)
	app.StartWorkers()
	return app
}

func acceptEverySentence(request fakeprovider.Request) any {
	var input struct{ Sentences []map[string]any }
	_ = json.Unmarshal(request.Input, &input) // A malformed input yields a reply that the server refuses.
	for _, sentence := range input.Sentences {
		sentence["category"] = "correct"
	}
	return buildReply(input.Sentences...)
}

// buildReply returns a reply that suits all three marking prompts.
func buildReply(sentences ...map[string]any) map[string]any {
	return map[string]any{
		"sentences": sentences, "overall": cannedScore, "headline": "Clear", "comment": "Keep going.",
		"modelAnswer": "我喜欢喝茶。", "isGoalReached": true,
	}
}

// buildTurns returns a conversation in which the partner speaks first and the roles alternate.
func buildTurns(texts ...string) []contract.DialogueTurn {
	roles := []contract.DialogueTurnRole{contract.DialogueTurnRoleAi, contract.DialogueTurnRoleUser}
	turns := make([]contract.DialogueTurn, len(texts))
	for index, text := range texts {
		turns[index] = contract.DialogueTurn{Role: roles[index%len(roles)], Text: text}
	}
	return turns
}

func handInComposition(app *testapp.App) (testapp.Homework, contract.SubmissionDetail) {
	homework := app.CreateHomework(testapp.BuildComposition())
	return homework, homework.HandIn(compositionResponse)
}

func waitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(10 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}

func waitForState(t testing.TB, client *testapp.Client, submissionID uuid.UUID, state contract.SubmissionState) contract.SubmissionDetail {
	t.Helper()
	var detail contract.SubmissionDetail
	waitUntil(t, "the submission is "+string(state), func() bool {
		detail = client.GetSubmission(submissionID)
		return detail.Submission.State == state
	})
	return detail
}

func countCompositionRequests(app *testapp.App) int {
	return len(app.Provider.RequestsFor(marking.PromptComposition))
}

func waitForCompositionRequests(t testing.TB, app *testapp.App, requestCount int) {
	t.Helper()
	waitUntil(t, "the provider has the expected requests", func() bool { return countCompositionRequests(app) >= requestCount })
}

// holdCompositionReplies makes the provider wait with its replies until release is called.
func holdCompositionReplies(t testing.TB, app *testapp.App) (release func()) {
	released := make(chan struct{})
	app.Provider.SetReplyFunc(marking.PromptComposition, func(request fakeprovider.Request) any {
		select {
		case <-released:
		case <-t.Context().Done():
		}
		return acceptEverySentence(request)
	})
	return func() { close(released) }
}
