package authoring_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

const (
	choiceDraft = `{"type": "choice", "skill": "read", "prompt": "What is 茶?", "options": ["tea", "milk", "water"], "correctOption": "tea"}`
	orderDraft  = `{"type": "order", "skill": "write", "orders": [["我", "喝", "茶"]]}`
)

var fruitWords = []contract.ListedWord{{Text: "苹果", Pinyin: "ping2guo3", Meaning: "Apfel"}, {Text: "香蕉"}, {Text: "西瓜"}}

type school struct {
	*testapp.App
	teacher *testapp.Client
	class   contract.Class
}

func startSchool(t *testing.T) school {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	return school{App: app, teacher: teacher, class: teacher.CreateClass()}
}

func (s school) sendWordDraft(words []contract.ListedWord) testapp.Response {
	return s.teacher.Send("POST", fmt.Sprintf("/classes/%s/word-drafts", s.class.ID), buildWordDraftInput(words))
}

func buildWordDraftInput(words []contract.ListedWord) contract.WordDraftInput {
	return contract.WordDraftInput{Title: "Fruit", DueAt: time.Now(), Words: words}
}

func (s school) createWordDraft() contract.AssignmentDetail {
	return testapp.Call[contract.AssignmentDetail](s.teacher, "POST", fmt.Sprintf("/classes/%s/word-drafts", s.class.ID), buildWordDraftInput(fruitWords))
}

func (s school) buildAIRequest(reply string, types ...contract.ExerciseType) (string, contract.AiDraftInput) {
	s.Provider.SetReply(authoring.DraftPrompt, `{"exercises": [`+reply+`]}`)
	return fmt.Sprintf("/classes/%s/ai-drafts", s.class.ID),
		contract.AiDraftInput{Title: "Drinks", DueAt: time.Now(), Material: "Drinks", Level: 2, Types: types}
}

func (s school) createAIDraft() contract.AssignmentDetail {
	path, input := s.buildAIRequest(choiceDraft+","+orderDraft, contract.ExerciseTypeChoice, contract.ExerciseTypeOrder)
	return testapp.Call[contract.AssignmentDetail](s.teacher, "POST", path, input)
}

func (s school) countLibrary() int {
	return len(testapp.Call[contract.ExercisePage](s.teacher, "GET", "/exercises", nil).Items)
}

func (s school) copyAssignment(original contract.AssignmentDetail, publish bool, classIDs ...uuid.UUID) testapp.Response {
	return s.teacher.Send("POST", fmt.Sprintf("/assignments/%s/copies", original.Assignment.ID),
		contract.AssignmentCopyInput{ClassIds: classIDs, DueAt: time.Now().Add(time.Hour), Publish: publish})
}

func (s school) listAssignments(class contract.Class) []contract.AssignmentProgress {
	return testapp.Call[contract.AssignmentProgressPage](s.teacher, "GET", fmt.Sprintf("/classes/%s/assignments", class.ID), nil).Items
}

func buildFirstExercisePath(draft contract.AssignmentDetail) string {
	return fmt.Sprintf("/assignments/%s/exercises/%s", draft.Assignment.ID, draft.ExerciseIds[0])
}

func TestParseWordListFileAppliesChosenRoles(t *testing.T) {
	s := startSchool(t)
	list := testapp.Call[contract.WordList](s.teacher, "POST", "/word-lists/file?roles=word&roles=ignored&roles=meaning",
		testapp.Form{File: []byte("苹果,apple,Apfel")})
	assert.Equal(t, []contract.ListedWord{{Text: "苹果", Pinyin: "píngguǒ", Meaning: "Apfel"}}, list.Words)
}

func TestParseWordListFileNamesCauseOfRefusal(t *testing.T) {
	startSchool(t).teacher.Send("POST", "/word-lists/file", testapp.Form{File: testapp.BuildPNG(2, 2)}).
		RequireError(http.StatusBadRequest, "word_list_unsupported_type")
}

func TestCreateWordDraftMakesNoAIRequest(t *testing.T) {
	s := startSchool(t)
	draft := s.createWordDraft()
	assert.Equal(t, contract.Pair{Left: "苹果", Right: "Apfel"}, draft.Exercises[0].Pairs[0])
	assert.Empty(t, s.Provider.RequestsFor(authoring.DraftPrompt))
}

func TestCreateWordDraftNamesInvalidWord(t *testing.T) {
	s := startSchool(t)
	s.sendWordDraft([]contract.ListedWord{{Text: "apple"}}).RequireFieldError("words.0.text", "invalid")
	s.sendWordDraft([]contract.ListedWord{{Text: "苹果", Pinyin: "cha2"}}).RequireFieldError("words.0.pinyin", "invalid")
	s.sendWordDraft([]contract.ListedWord{{Text: "果银友"}}).RequireFieldError("words.0.meaning", "required")
}

func TestCreateWordDraftInClosedClassLeavesLibraryEmpty(t *testing.T) {
	s := startSchool(t)
	s.teacher.Send("POST", fmt.Sprintf("/classes/%s/close", s.class.ID), nil).RequireSuccess()
	s.sendWordDraft(fruitWords).RequireError(http.StatusConflict, "class_closed")
	assert.Zero(t, s.countLibrary())
}

func TestCreateAIDraftKeepsAnswerThroughShuffle(t *testing.T) {
	choice := startSchool(t).createAIDraft().Exercises[0]
	assert.Equal(t, "tea", choice.Options[*choice.Answer.OptionIndex])
}

func TestCreateAIDraftRefusesInvalidReply(t *testing.T) {
	s := startSchool(t)
	for _, reply := range []string{
		orderDraft,
		choiceDraft + "," + choiceDraft,
		`{"type": "choice", "skill": "read", "prompt": "?", "options": ["tea", "milk"], "correctOption": "coffee"}`,
		`{"type": "choice", "skill": "think", "prompt": "?", "options": ["tea", "milk"], "correctOption": "tea"}`,
	} {
		path, input := s.buildAIRequest(reply, contract.ExerciseTypeChoice)
		s.teacher.Send("POST", path, input).RequireError(http.StatusServiceUnavailable, "ai_unavailable")
	}
	assert.Empty(t, s.listAssignments(s.class))
}

func TestRegenerateExerciseReplacesItAtSameIndex(t *testing.T) {
	s := startSchool(t)
	draft := s.createAIDraft()
	s.buildAIRequest(`{"type": "choice", "skill": "read", "prompt": "What is 水?", "options": ["tea", "water"], "correctOption": "water"}`)

	changed := testapp.Call[contract.AssignmentDetail](s.teacher, "POST", buildFirstExercisePath(draft)+"/regenerate", nil)

	assert.Equal(t, "What is 水?", changed.Exercises[0].Prompt)
	assert.Equal(t, draft.ExerciseIds[1], changed.ExerciseIds[1])
	assert.Equal(t, 2, s.countLibrary())
}

func TestRegenerateExerciseKeepsItWhenProviderFails(t *testing.T) {
	s := startSchool(t)
	draft := s.createAIDraft()
	s.Provider.Fail(1, fakeprovider.Overloaded)

	s.teacher.Send("POST", buildFirstExercisePath(draft)+"/regenerate", nil).RequireError(http.StatusServiceUnavailable, "ai_unavailable")

	reloaded := testapp.Call[contract.AssignmentDetail](s.teacher, "GET", "/assignments/"+draft.Assignment.ID.String(), nil)
	assert.Equal(t, draft.ExerciseIds, reloaded.ExerciseIds)
}

func TestDropExerciseDeletesGeneratedExercise(t *testing.T) {
	s := startSchool(t)
	draft := s.createAIDraft()
	changed := testapp.Call[contract.AssignmentDetail](s.teacher, "DELETE", buildFirstExercisePath(draft), nil)
	assert.Equal(t, draft.ExerciseIds[1:], changed.ExerciseIds)
	assert.Equal(t, 1, s.countLibrary())
}

func TestDropExerciseKeepsTeachersOwnExercise(t *testing.T) {
	s := startSchool(t)
	draft := s.teacher.CreateDraft(s.class, testapp.BuildChoice())
	s.teacher.Send("DELETE", buildFirstExercisePath(draft), nil).RequireSuccess()
	assert.Equal(t, 1, s.countLibrary())
}

func TestDropExerciseKeepsExerciseThatAnotherDraftUses(t *testing.T) {
	s := startSchool(t)
	draft, otherClass := s.createAIDraft(), s.teacher.CreateClass()
	s.copyAssignment(draft, false, otherClass.ID).RequireSuccess()
	s.teacher.Send("DELETE", buildFirstExercisePath(draft), nil).RequireSuccess()
	assert.Equal(t, 2, s.listAssignments(otherClass)[0].Assignment.ExerciseCount)
}

func TestCopyAssignmentPublishesFrozenExercises(t *testing.T) {
	s := startSchool(t)
	original := s.teacher.Publish(s.class, testapp.BuildChoice(), testapp.BuildMatch())
	libraryID := testapp.Call[contract.ExercisePage](s.teacher, "GET", "/exercises", nil).Items[0].ID
	s.teacher.Send("DELETE", "/exercises/"+libraryID.String(), nil).RequireSuccess()
	otherClass, student := s.teacher.CreateClass(), s.CreateStudent()
	student.JoinClass(otherClass)

	s.copyAssignment(original, true, otherClass.ID).RequireSuccess()

	homework := testapp.Call[contract.HomeworkPage](student, "GET", "/assignments", nil).Items
	require.Len(t, homework, 1)
	assert.Equal(t, 2, homework[0].Assignment.ExerciseCount)
	assert.Equal(t, 2, s.countLibrary())
}

func TestCopyAssignmentCopiesToNoClassWhenOneIsRefused(t *testing.T) {
	s := startSchool(t)
	ownClass, foreignClass := s.teacher.CreateClass(), s.CreateTeacher().CreateClass()
	s.copyAssignment(s.createWordDraft(), false, ownClass.ID, foreignClass.ID).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, s.listAssignments(ownClass))
}

func TestGetSourceExtractsWordsOfHandBuiltAssignment(t *testing.T) {
	s := startSchool(t)
	draft := s.teacher.CreateDraft(s.class, testapp.BuildOrder(contract.WordOrder{"我", "喜欢", "咖啡"}))
	source := testapp.Call[contract.AssignmentSource](s.teacher, "GET", fmt.Sprintf("/assignments/%s/source", draft.Assignment.ID), nil)
	assert.Equal(t, []string{"喜欢", "咖啡"}, source.Words)
}

func TestSendWordsGivesStudentsTheTeachersMeanings(t *testing.T) {
	s := startSchool(t)
	student := s.CreateStudent()
	student.JoinClass(s.class)

	sent := testapp.Call[contract.SentWords](s.teacher, "POST", fmt.Sprintf("/assignments/%s/word-books", s.createWordDraft().Assignment.ID), nil)

	assert.Equal(t, contract.SentWords{WordCount: 3, StudentCount: 1}, sent)
	var meaning string
	require.NoError(t, s.DB.Table("saved_words").Where("user_id = ? AND text = ?", student.ID, "苹果").Pluck("meaning", &meaning).Error)
	assert.Equal(t, "Apfel", meaning)
}

func TestWordDraftThatWouldExceedTheExerciseLimitIsRefused(t *testing.T) {
	var words []contract.ListedWord
	for index, entry := range chinese.ListCommonEntries(200) {
		words = append(words, contract.ListedWord{Text: entry.Simplified, Meaning: []string{"noun", "verb"}[index%2]})
	}

	startSchool(t).sendWordDraft(words).RequireFieldError("words", "too_long")
}
