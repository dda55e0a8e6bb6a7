package assistant_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/speech"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/recordings"
	"tongzhuo/server/test/testapp"
)

type voiceChat struct {
	*testapp.App
	student  *testapp.Client
	threadID uuid.UUID
}

func startVoiceChat(t testing.TB) voiceChat {
	app := testapp.StartWith(t, testapp.Options{Environment: map[string]string{"AI_DAILY_QUOTA_STUDENT": "1000000"}})
	app.Provider.SetTranscript(recordings.TeaText)
	app.Provider.SetReply("voice-turn", `{"reply": "你喜欢什么茶？", "translation": "What tea do you like?"}`)
	student := app.CreateStudent()
	thread := testapp.Call[contract.ChatThread](student, "POST", "/voice-threads", contract.VoiceStart{Topic: contract.VoiceTopicFood})
	return voiceChat{App: app, student: student, threadID: thread.ID}
}

func (c voiceChat) sendTurn(recording []byte) testapp.Response {
	fields := map[string]string{"threadId": c.threadID.String(), "messageId": uuid.NewString()}
	return c.student.Send("POST", "/ai/voice", testapp.Form{Fields: fields, File: recording})
}

func TestVoiceReplyComesAsTextAndAudio(t *testing.T) {
	chat := startVoiceChat(t)

	reply := parseEvents(t, chat.sendTurn(recordings.Tea))[1].Message

	assert.Equal(t, "你喜欢什么茶？", reply.Text)
	assert.Equal(t, "audio/wav", chat.student.Send("GET", reply.AudioURL, nil).RequireSuccess().Header.Get("Content-Type"))
}

func TestScoredTurnArrivesEvenIfTheReplyFails(t *testing.T) {
	chat := startVoiceChat(t)
	chat.Provider.SetReply("voice-turn", `{"reply": "What tea?", "translation": "What tea?"}`)

	events := parseEvents(t, chat.sendTurn(recordings.Tea))

	assert.Len(t, events[0].Message.Corrections.Syllables, 4)
	assert.Equal(t, "ai_unavailable", events[1].Failure.Code)
}

func TestSilentTurnIsRefusedBeforeTranscription(t *testing.T) {
	chat := startVoiceChat(t)

	chat.sendTurn(speech.EncodeWAV(speech.Audio{Samples: make([]float32, 32000)})).RequireError(http.StatusBadRequest, "no_speech")

	assert.Empty(t, chat.Provider.RequestsFor(fakeprovider.Transcription))
}

func TestDeletingAVoiceThreadDeletesItsRecordings(t *testing.T) {
	chat := startVoiceChat(t)
	recordingURL := parseEvents(t, chat.sendTurn(recordings.Tea))[0].Message.AudioURL

	chat.deleteThread()

	chat.student.Send("GET", recordingURL, nil).RequireError(http.StatusNotFound, "not_found")
}

func (c voiceChat) deleteThread() {
	c.student.Send("DELETE", "/chat-threads/"+c.threadID.String(), nil).RequireSuccess()
}

func (c voiceChat) countRows(t *testing.T, table string) int64 {
	var rowCount int64
	require.NoError(t, c.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func TestDeletingAVoiceThreadDeletesTheAudioOfItsReplies(t *testing.T) {
	chat := startVoiceChat(t)
	replyURL := parseEvents(t, chat.sendTurn(recordings.Tea))[1].Message.AudioURL

	chat.deleteThread()

	chat.student.Send("GET", replyURL, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestDeletingAVoiceThreadDeletesItsTranscripts(t *testing.T) {
	chat := startVoiceChat(t)
	chat.sendTurn(recordings.Tea).RequireSuccess()
	require.NotZero(t, chat.countRows(t, "scored_syllables"))

	chat.deleteThread()

	assert.Zero(t, chat.countRows(t, "speech_assessments")+chat.countRows(t, "scored_syllables"))
}

func TestDeletingAVoiceThreadDeletesTheRecordingOfAnUnansweredTurn(t *testing.T) {
	chat := startVoiceChat(t)
	chat.Provider.SetReply("voice-turn", `{}`)
	recordingURL := parseEvents(t, chat.sendTurn(recordings.Tea))[0].Message.AudioURL

	chat.deleteThread()

	chat.student.Send("GET", recordingURL, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestVoiceThreadDeletedDuringATurnStaysDeleted(t *testing.T) {
	chat := startVoiceChat(t)
	chat.Provider.SetReplyFunc("voice-turn", func(fakeprovider.Request) any {
		chat.deleteThread()
		return `{"reply": "好。", "translation": "Good."}`
	})

	events := parseEvents(t, chat.sendTurn(recordings.Tea))

	assert.Equal(t, "not_found", events[1].Failure.Code)
	assert.Zero(t, chat.countRows(t, "chat_threads"))
}

// BenchmarkVoiceTurn sends 5 s of speech to a server whose provider answers at once.
func BenchmarkVoiceTurn(b *testing.B) {
	chat := startVoiceChat(b)
	chat.Provider.SetTranscript(recordings.StudyText)
	sentence, err := speech.DecodeWAV(recordings.Study)
	require.NoError(b, err)
	audio := speech.Audio{Samples: make([]float32, 5*16000)}
	copy(audio.Samples, sentence.Samples)
	for b.Loop() {
		// A changed sample keeps the stored result of the previous turn from being reused.
		audio.Samples[0] += 1.0 / 8192
		require.NotNil(b, parseEvents(b, chat.sendTurn(speech.EncodeWAV(audio)))[1].Message)
	}
}
