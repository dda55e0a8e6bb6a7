package synthesis_test

import (
	"encoding/binary"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

func synthesizeText(teacher *testapp.Client, text string) contract.StoredFile {
	return testapp.Call[contract.StoredFile](teacher, "POST", "/ai/synthesis", contract.SynthesisRequest{Text: text})
}

func TestRepeatedTextIsServedFromCache(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	teacher := app.CreateTeacher()

	first, second := synthesizeText(teacher, "你好"), synthesizeText(teacher, " 你好\n")

	assert.Equal(t, first, second)
	assert.Len(t, app.Provider.RequestsFor(fakeprovider.Synthesis), 1)
}

func TestTeachersDoNotShareAudio(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)

	assert.NotEqual(t, synthesizeText(app.CreateTeacher(), "你好").ID, synthesizeText(app.CreateTeacher(), "你好").ID)
}

func TestStreamedWAVIsStoredWithItsTrueSize(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)

	wav := app.NewAnonymous().Send("GET", synthesizeText(app.CreateTeacher(), "你好").URL, nil).RequireSuccess().Body

	assert.EqualValues(t, len(wav)-8, binary.LittleEndian.Uint32(wav[4:]))
}

func TestSynthesizedAudioCanBeAnExercisePrompt(t *testing.T) {
	t.Parallel()
	teacher := testapp.Start(t).CreateTeacher()
	file := synthesizeText(teacher, "咖啡")
	content := testapp.BuildChoice()
	content.PromptAudioID = file.ID

	assert.Equal(t, file.URL, teacher.CreateExercise(content).PromptAudioURL)
}

func TestProviderFailureIsNotCached(t *testing.T) {
	t.Parallel()
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	app.Provider.Fail(1, fakeprovider.Overloaded)

	teacher.Send("POST", "/ai/synthesis", contract.SynthesisRequest{Text: "你好"}).RequireError(http.StatusServiceUnavailable, "ai_unavailable")

	assert.Equal(t, 100, synthesizeText(teacher, "你好").DurationMs)
}

func TestSynthesisRefusesBlankOrLongText(t *testing.T) {
	t.Parallel()
	teacher := testapp.Start(t).CreateTeacher()

	for text, code := range map[string]string{" ": "required", strings.Repeat("茶", 401): "too_long"} {
		teacher.Send("POST", "/ai/synthesis", contract.SynthesisRequest{Text: text}).RequireFieldError("text", code)
	}
}
