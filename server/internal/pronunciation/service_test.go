package pronunciation_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/pronunciation"
	"tongzhuo/server/internal/speech"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/recordings"
	"tongzhuo/server/test/testapp"
)

func buildForm(mode contract.SpeakingMode, text string, wav []byte) testapp.Form {
	return testapp.Form{Fields: map[string]string{"mode": string(mode), "text": text}, File: wav}
}

func buildSilence() []byte {
	return speech.EncodeWAV(speech.Audio{Samples: make([]float32, 32000)})
}

func scoreSentence(client *testapp.Client, wav []byte) contract.SpeechResult {
	return testapp.Call[contract.SpeechResult](client, "POST", "/ai/speech", buildForm(contract.SpeakingModeSentence, recordings.TeaText, wav))
}

func listScoredSyllables(t *testing.T, app *testapp.App) []pronunciation.ScoredSyllable {
	t.Helper()
	var rows []pronunciation.ScoredSyllable
	require.NoError(t, app.DB.Order("created_at, position").Find(&rows).Error)
	return rows
}

func TestEachSyllableHasItsIndexInTheText(t *testing.T) {
	t.Parallel()
	form := buildForm(contract.SpeakingModeSentence, "“我想\r\n喝茶。”", recordings.Tea)

	result := testapp.Call[contract.SpeechResult](testapp.Start(t).CreateStudent(), "POST", "/ai/speech", form)

	indices := map[string]int{}
	for _, syllable := range result.Syllables {
		indices[syllable.Hanzi] = syllable.Index
	}
	assert.Equal(t, map[string]int{"我": 1, "想": 2, "喝": 4, "茶": 5}, indices)
}

func TestReadingsOverrideTheExpectedPinyin(t *testing.T) {
	t.Parallel()
	form := buildForm(contract.SpeakingModeSentence, recordings.TeaText, recordings.Tea)
	form.Fields["readings"] = `{"2": "he4"}`

	result := testapp.Call[contract.SpeechResult](testapp.Start(t).CreateStudent(), "POST", "/ai/speech", form)

	assert.Equal(t, "hè", result.Syllables[2].Pinyin)
}

func TestHistoryRecordsTheExpectedAndHeardTone(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)

	scoreSentence(app.CreateStudent(), recordings.TeaWithFallingTone)

	tea := listScoredSyllables(t, app)[3]
	assert.Equal(t, []any{"茶", 2, 4}, []any{tea.Hanzi, tea.Tone, tea.HeardTone})
}

func TestConcurrentRepeatsAreCountedOnce(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	student := app.CreateStudent()

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { scoreSentence(student, recordings.Tea) })
	}
	requests.Wait()

	assert.Len(t, listScoredSyllables(t, app), 4)
}

func TestEachRecordingUpdatesThePitchProfile(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	student := app.CreateStudent()
	var first, second string

	scoreSentence(student, recordings.Tea)
	require.NoError(t, app.DB.Raw("SELECT profile FROM pitch_profiles").Scan(&first).Error)
	scoreSentence(student, recordings.TeaWithFallingTone)
	require.NoError(t, app.DB.Raw("SELECT profile FROM pitch_profiles").Scan(&second).Error)

	assert.NotEqual(t, first, second)
}

func TestTeacherPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)

	scoreSentence(app.CreateTeacher(), recordings.Tea)

	assert.Empty(t, listScoredSyllables(t, app))
}

func TestFreeSpeechIsScoredAgainstItsSimplifiedTranscript(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	app.Provider.SetTranscript("我喜歡學習中文。")

	result := testapp.Call[contract.SpeechResult](app.CreateStudent(), "POST", "/ai/speech", buildForm(contract.SpeakingModeFree, "", recordings.Study))

	assert.Equal(t, recordings.StudyText, result.Text)
	assert.Len(t, result.Syllables, 7)
}

func TestSilenceNeverReachesTheTranscriber(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)

	app.CreateStudent().Send("POST", "/ai/speech", buildForm(contract.SpeakingModeFree, "", buildSilence())).RequireError(http.StatusBadRequest, "no_speech")

	assert.Empty(t, app.Provider.RequestsFor(fakeprovider.Transcription))
}

func TestTranscriptWithoutChineseIsRefused(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	app.Provider.SetTranscript("I would like some tea.")

	app.CreateStudent().Send("POST", "/ai/speech", buildForm(contract.SpeakingModeFree, "", recordings.Tea)).RequireError(http.StatusBadRequest, "not_chinese")
}

func TestUnusableRecordingIsRefusedByName(t *testing.T) {
	t.Parallel()
	student := testapp.Start(t).CreateStudent()

	for code, wav := range map[string][]byte{
		"recording_too_short": testapp.BuildWAV(500 * time.Millisecond),
		"recording_too_long":  testapp.BuildWAV(125 * time.Second),
		"invalid_audio":       []byte("not a WAV file"),
		"no_speech":           buildSilence(),
	} {
		student.Send("POST", "/ai/speech", buildForm(contract.SpeakingModeSentence, recordings.TeaText, wav)).RequireError(http.StatusBadRequest, code)
	}
}

func TestInvalidFormNamesTheField(t *testing.T) {
	t.Parallel()
	student := testapp.Start(t).CreateStudent()

	for _, test := range []struct{ field, value, code string }{
		{"mode", "song", "invalid"},
		{"text", "hello", "invalid"},
		{"text", strings.Repeat("茶", 401), "too_long"},
		{"text", strings.Repeat("a", 2001), "too_long"},
		{"readings", "[1]", "invalid"},
	} {
		form := buildForm(contract.SpeakingModeSentence, recordings.TeaText, recordings.Tea)
		form.Fields[test.field] = test.value
		student.Send("POST", "/ai/speech", form).RequireFieldError(test.field, test.code)
	}
}

func TestContractStatesTheEnginesProblemThreshold(t *testing.T) {
	assert.NoError(t, contract.ValidateSchema("ProblemThreshold", speech.ProblemThreshold))
}
