package practice_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

const wordsPrompt = "practice-words"

var (
	tonesRequest = contract.PracticeRequest{Mode: contract.PracticeModeTones, Title: "Tone listening"}
	cannedWords  = strings.Fields("茶 书 猫 狗 鱼 山 学校 医院 银行 机场 超市 公园 咖啡 牛奶 面包 西瓜 香蕉 苹果 电影 足球")
)

type fixture struct {
	*testapp.App
	t       *testing.T
	student *testapp.Client
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	app := testapp.Start(t)
	var words []map[string]string
	for index, text := range cannedWords {
		words = append(words, map[string]string{"text": text, "meaning": fmt.Sprint("meaning ", index)})
	}
	app.Provider.SetReply(wordsPrompt, map[string]any{"words": words})
	app.Provider.SetReply("practice-texts", `{"texts": ["我想喝茶。", "你好吗？", "今天很冷。", "他是老师。", "我们走吧。"]}`)
	app.Provider.SetReply("practice-dialogue",
		`{"scenario": "A noodle shop.", "studentRole": "Guest", "partnerRole": "Waiter", "goal": "Order.", "openingLine": "你想吃什么？"}`)
	return fixture{app, t, app.CreateStudent()}
}

func (f fixture) startSet(request contract.PracticeRequest) contract.SubmissionDetail {
	return f.student.GetSubmission(testapp.Call[contract.PracticeSet](f.student, "POST", "/ai/practice", request).SubmissionID)
}

func (f fixture) getOverview() contract.PracticeOverview {
	return testapp.Call[contract.PracticeOverview](f.student, "GET", "/ai/practice", nil)
}

// recordWrongSecondTones stores a recording in which 茶 was twice heard with the fourth tone.
func (f fixture) recordWrongSecondTones() {
	require.NoError(f.t, f.DB.Exec(`
		WITH assessment AS (
			INSERT INTO speech_assessments (id, user_id, fingerprint, mode, result, created_at)
			VALUES (gen_random_uuid(), ?, '', 'word', '{}', now()) RETURNING id, user_id
		)
		INSERT INTO scored_syllables (assessment_id, position, user_id, hanzi, pinyin, tone, heard_tone, tone_score,
			initial, heard_initial, initial_score, final, heard_final, final_score, created_at)
		SELECT id, position, user_id, '茶', 'chá', 2, 4, 20, 'ch', 'ch', 90, 'a', 'a', 90, now()
		FROM assessment, generate_series(0, 1) AS position`, f.student.ID).Error)
}

// prepareTonesSet starts one set and runs the workers until the next one is prepared.
func (f fixture) prepareTonesSet() contract.SubmissionDetail {
	first := f.startSet(tonesRequest)
	stopWorkers := f.StartWorkers()
	defer stopWorkers()
	require.Eventually(f.t, func() bool {
		var rowCount int64
		return f.DB.Table("prepared_sets").Count(&rowCount).Error == nil && rowCount == 1
	}, 30*time.Second, 20*time.Millisecond)
	return first
}

func TestEachModeGivesItsExercises(t *testing.T) {
	f := startFixture(t)
	cases := map[string]struct {
		request       contract.PracticeRequest
		expectedType  contract.ExerciseType
		expectedCount int
	}{
		"characters":   {contract.PracticeRequest{Mode: "speaking", SpeakingMode: "char"}, "speaking", 6},
		"words":        {contract.PracticeRequest{Mode: "speaking", SpeakingMode: "word"}, "speaking", 6},
		"sentences":    {contract.PracticeRequest{Mode: "speaking", SpeakingMode: "sentence"}, "speaking", 5},
		"passage":      {contract.PracticeRequest{Mode: "speaking", SpeakingMode: "passage"}, "speaking", 1},
		"free speech":  {contract.PracticeRequest{Mode: "speaking", SpeakingMode: "free"}, "speaking", 1},
		"own text":     {contract.PracticeRequest{Mode: "speaking", Text: "你好。再见。"}, "speaking", 2},
		"vocabulary":   {contract.PracticeRequest{Mode: "vocabulary"}, "match", 4},
		"tones":        {contract.PracticeRequest{Mode: "tones"}, "choice", 8},
		"writing":      {contract.PracticeRequest{Mode: "writing"}, "composition", 1},
		"scenario":     {contract.PracticeRequest{Mode: "dialogue", Scenario: "restaurant"}, "dialogue", 1},
		"own scenario": {contract.PracticeRequest{Mode: "dialogue", Text: "Returning shoes"}, "dialogue", 1},
	}
	for name, testCase := range cases {
		testCase.request.Title = name
		exercises := f.startSet(testCase.request).Exercises

		require.Len(t, exercises, testCase.expectedCount, name)
		assert.Equal(t, testCase.expectedType, exercises[0].Type, name)
	}
}

func TestInvalidRequestNamesItsField(t *testing.T) {
	f := startFixture(t)
	cases := []struct{ body, field, code string }{
		{`{"mode": "speaking", "title": "Drill"}`, "speakingMode", "required"},
		{`{"mode": "speaking", "title": "Drill", "text": "hello"}`, "text", "invalid"},
		{`{"mode": "speaking", "title": "Drill", "text": "` + strings.Repeat("好", 401) + `"}`, "text", "too_long"},
		{`{"mode": "dialogue", "title": "Talk", "text": "  "}`, "scenario", "required"},
	}
	for _, testCase := range cases {
		f.student.Send("POST", "/ai/practice", testCase.body).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestSetIsGeneratedAtTheStudentsLevel(t *testing.T) {
	f := startFixture(t)
	f.student.Send("PUT", "/me/starting-level", contract.StartingLevel{Level: 5}).RequireSuccess()

	f.startSet(tonesRequest)

	assert.Equal(t, 5, f.Provider.RequestsFor(wordsPrompt)[0].Level)
}

func TestSetLeansOnSavedWords(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.Exec(`INSERT INTO saved_words (id, user_id, text, pinyin, meaning, simplified, pinyin_letters, created_at)
		VALUES (gen_random_uuid(), ?, '熊貓', 'xióngmāo', 'panda', '熊猫', 'xiongmao', now())`, f.student.ID).Error)

	f.startSet(tonesRequest)

	assert.Contains(t, string(f.Provider.RequestsFor(wordsPrompt)[0].Input), `"savedWords":["熊猫"]`)
}

func TestSetLeansOnWeakSounds(t *testing.T) {
	f := startFixture(t)
	f.recordWrongSecondTones()

	f.startSet(tonesRequest)

	assert.Contains(t, string(f.Provider.RequestsFor(wordsPrompt)[0].Input), `"sounds":[{"kind":"tone","value":"2"}]`)
}

func TestRequestedSoundsReplaceWeakSounds(t *testing.T) {
	f := startFixture(t)
	f.recordWrongSecondTones()
	request := tonesRequest
	request.Sounds = []contract.PracticeSound{{Kind: "tone", Value: "4"}}

	f.startSet(request)

	assert.Contains(t, string(f.Provider.RequestsFor(wordsPrompt)[0].Input), `"sounds":[{"kind":"tone","value":"4"}]`)
}

func TestProviderFailureStartsNoSet(t *testing.T) {
	f := startFixture(t)
	f.Provider.Fail(1, fakeprovider.Malformed)

	f.student.Send("POST", "/ai/practice", tonesRequest).RequireError(http.StatusServiceUnavailable, "ai_unavailable")

	assert.Nil(t, f.getOverview().UnfinishedSet)
}

func TestItemThatFailsExerciseValidationIsAProviderFailure(t *testing.T) {
	f := startFixture(t)
	f.Provider.SetReply("practice-dialogue",
		`{"scenario": "A shop.", "studentRole": " ", "partnerRole": "Clerk", "goal": "Buy.", "openingLine": "你好？"}`)

	request := contract.PracticeRequest{Mode: "dialogue", Scenario: "shopping", Title: "Market"}
	f.student.Send("POST", "/ai/practice", request).RequireError(http.StatusServiceUnavailable, "ai_unavailable")
}

func TestRepeatStartDoesNotWaitForTheModel(t *testing.T) {
	f := startFixture(t)
	f.prepareTonesSet()
	f.Provider.Fail(1, fakeprovider.Overloaded)

	assert.Len(t, f.startSet(tonesRequest).Exercises, 8)
}

func TestPreparedSetRepeatsNoWordOfTheLastOne(t *testing.T) {
	f := startFixture(t)
	first := f.prepareTonesSet()

	second := f.startSet(tonesRequest)

	words := map[string]bool{}
	for _, item := range append(first.Exercises, second.Exercises...) {
		words[item.AudioText] = true
	}
	assert.Len(t, words, 16)
}

func TestPreparedSetOfAnotherLevelIsDiscarded(t *testing.T) {
	f := startFixture(t)
	f.prepareTonesSet()
	f.student.Send("PUT", "/me/starting-level", contract.StartingLevel{Level: 4}).RequireSuccess()

	f.startSet(tonesRequest)

	requests := f.Provider.RequestsFor(wordsPrompt)
	assert.Equal(t, 4, requests[len(requests)-1].Level)
}

func TestOverviewOffersTheUnfinishedSet(t *testing.T) {
	f := startFixture(t)
	started := f.startSet(tonesRequest)
	f.student.SendAnswer(started.Submission.ID, started.Exercises[0].ID, contract.AnswerResponse{OptionIndex: new(0)}).RequireSuccess()

	expected := contract.PracticeSet{SubmissionID: started.Submission.ID, Title: "Tone listening", AnsweredCount: 1, ItemCount: 8}
	assert.Equal(t, &expected, f.getOverview().UnfinishedSet)
}

func TestOverviewOmitsAFinishedSet(t *testing.T) {
	f := startFixture(t)
	f.student.Submit(f.startSet(tonesRequest).Submission.ID)

	assert.Nil(t, f.getOverview().UnfinishedSet)
}

func TestFinishedSetGoesIntoHistoryAndStreak(t *testing.T) {
	f := startFixture(t)

	f.student.Submit(f.startSet(tonesRequest).Submission.ID)

	results := testapp.Call[contract.ResultPage](f.student, "GET", "/me/results", nil).Items
	require.Len(t, results, 1)
	assert.Equal(t, "Tone listening", results[0].Title)
	assert.Equal(t, 1, testapp.Call[contract.StudyProgress](f.student, "GET", "/me/progress", nil).StreakDays)
}
