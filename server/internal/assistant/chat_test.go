package assistant_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

const (
	answerText  = "Use 两 before a measure word."
	answerReply = `{"answer": "` + answerText + `", "examples": [{"chinese": "我有两个朋友。", "translation": "I have two friends."}]}`
)

func startApp(t testing.TB) (*testapp.App, *testapp.Client) {
	app := testapp.Start(t)
	app.Provider.SetReply("chat", answerReply)
	return app, app.CreateStudent()
}

func buildQuestion(threadID uuid.UUID, text string) contract.ChatRequest {
	return contract.ChatRequest{ThreadID: threadID, MessageID: uuid.New(), Text: text}
}

func parseEvents(t testing.TB, response testapp.Response) []contract.TurnEvent {
	var events []contract.TurnEvent
	for line := range bytes.Lines(response.RequireSuccess().Body) {
		var event contract.TurnEvent
		require.NoError(t, json.Unmarshal(line, &event))
		events = append(events, event)
	}
	return events
}

func listMessages(client *testapp.Client, threadID uuid.UUID) []contract.ChatMessage {
	return testapp.Call[contract.ChatMessagePage](client, "GET", "/chat-threads/"+threadID.String()+"/messages", nil).Items
}

func listThreads(client *testapp.Client) []contract.ChatThread {
	return testapp.Call[contract.ChatThreadPage](client, "GET", "/chat-threads?mode=chat", nil).Items
}

func TestChatStreamsTheAnswerBeforeItsMessages(t *testing.T) {
	_, student := startApp(t)

	events := parseEvents(t, student.Send("POST", "/ai/chat", buildQuestion(uuid.New(), "两?")))

	deltas := database.MapRows(events[:len(events)-2], func(event contract.TurnEvent) string { return event.Delta })
	assert.Greater(t, len(deltas), 1)
	assert.Equal(t, answerText, strings.Join(deltas, ""))
}

func TestChatStoresTheAnswerWithPinyin(t *testing.T) {
	_, student := startApp(t)
	threadID := uuid.New()

	student.Send("POST", "/ai/chat", buildQuestion(threadID, "两?")).RequireSuccess()

	messages := listMessages(student, threadID)
	require.Len(t, messages, 2)
	assert.Equal(t, []string{"wǒ"}, messages[0].Annotations["我有两个朋友。"][0].Pinyin)
}

func TestChatStoresNothingWhenTheAnswerIsInvalid(t *testing.T) {
	app, student := startApp(t)
	app.Provider.SetReply("chat", `{"answer": "Like this.", "examples": [{"chinese": "wo you", "translation": "I have"}]}`)

	events := parseEvents(t, student.Send("POST", "/ai/chat", buildQuestion(uuid.New(), "两?")))

	assert.Equal(t, "ai_unavailable", events[len(events)-1].Failure.Code)
	assert.Empty(t, listThreads(student))
}

func TestRefusalCarriesNoExamples(t *testing.T) {
	app, student := startApp(t)
	app.Provider.SetReply("chat", `{"answer": "Sorry.", "isRefusal": true, "examples": [{"chinese": "不行。", "translation": "No."}]}`)
	threadID := uuid.New()

	student.Send("POST", "/ai/chat", buildQuestion(threadID, "Fix my car")).RequireSuccess()

	assert.Empty(t, listMessages(student, threadID)[0].Examples)
}

func TestRepeatedQuestionGetsTheStoredAnswer(t *testing.T) {
	app, student := startApp(t)
	question := buildQuestion(uuid.New(), "两?")
	student.Send("POST", "/ai/chat", question).RequireSuccess()

	events := parseEvents(t, student.Send("POST", "/ai/chat", question))

	assert.Equal(t, answerText, events[1].Message.Text)
	assert.Len(t, app.Provider.RequestsFor("chat"), 1)
}

func TestHistoryIsBoundedAndKeepsTheFirstQuestion(t *testing.T) {
	app, student := startApp(t)
	threadID := uuid.New()
	for _, text := range append([]string{"first question"}, slices.Repeat([]string{strings.Repeat("问", 2000)}, 9)...) {
		student.Send("POST", "/ai/chat", buildQuestion(threadID, text)).RequireSuccess()
	}

	student.Send("POST", "/ai/chat", buildQuestion(threadID, "And?")).RequireSuccess()

	input := string(app.Provider.RequestsFor("chat")[10].Input)
	assert.Contains(t, input, "first question")
	assert.Less(t, strings.Count(input, "问"), 1500)
}

func TestCancelledChatCancelsTheProviderCall(t *testing.T) {
	app, student := startApp(t)
	app.Provider.Fail(1, fakeprovider.Stalled)
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		assert.Eventually(t, func() bool { return len(app.Provider.RequestsFor("chat")) == 1 }, time.Minute, 10*time.Millisecond)
		cancel()
	}()

	response, err := http.DefaultClient.Do(student.NewRequest("POST", "/ai/chat", buildQuestion(uuid.New(), "两?")).WithContext(ctx))

	if !assert.ErrorIs(t, err, context.Canceled) {
		response.Body.Close()
	}
	assert.Eventually(t, func() bool { return app.Provider.CancelledCount() == 1 }, time.Minute, 10*time.Millisecond)
}

func TestChatPastTheQuotaSaysWhenItResets(t *testing.T) {
	student := testapp.StartWith(t, testapp.Options{Environment: map[string]string{"AI_DAILY_QUOTA_STUDENT": "0"}}).CreateStudent()

	response := student.Send("POST", "/ai/chat", buildQuestion(uuid.New(), "两?"))

	assert.True(t, response.RequireError(http.StatusTooManyRequests, "ai_quota_exceeded").RetryAt.After(time.Now()))
}

func TestContinuedThreadIsListedFirst(t *testing.T) {
	_, student := startApp(t)
	first, second := uuid.New(), uuid.New()

	for _, threadID := range []uuid.UUID{first, second, first} {
		student.Send("POST", "/ai/chat", buildQuestion(threadID, "两?")).RequireSuccess()
	}

	assert.Equal(t, []uuid.UUID{first, second}, database.MapRows(listThreads(student), func(thread contract.ChatThread) uuid.UUID { return thread.ID }))
}

func TestDeletedThreadLeavesTheList(t *testing.T) {
	_, student := startApp(t)
	question := buildQuestion(uuid.New(), "两?")
	student.Send("POST", "/ai/chat", question).RequireSuccess()

	student.Send("DELETE", "/chat-threads/"+question.ThreadID.String(), nil).RequireSuccess()

	assert.Empty(t, listThreads(student))
}
