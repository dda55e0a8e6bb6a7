package insights_test

import (
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func handInAs(app *testapp.App, homework testapp.Homework, name string, responses ...contract.AnswerResponse) {
	student := app.CreateUser(contract.RoleStudent, name)
	student.JoinClass(homework.Class)
	student.HandIn(homework.AssignmentDetail, responses...)
}

func getForClass[Reply any](homework testapp.Homework, resource string) Reply {
	return testapp.Call[Reply](homework.Teacher, "GET", "/classes/"+homework.Class.ID.String()+"/"+resource, nil)
}

func markWith(t *testing.T, app *testapp.App, feedback contract.AnswerFeedback) contract.ClassInsights {
	homework := app.CreateHomework(testapp.BuildComposition())
	answerID := homework.HandIn(contract.AnswerResponse{Text: testapp.CompositionText}).Answers[0].ID
	require.NoError(t, app.Services.Submissions.CompleteAnswer(t.Context(), answerID, feedback))
	return getForClass[contract.ClassInsights](homework, "insights")
}

func TestItemHasItsMeanAndCommonestWrongAnswer(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	for _, optionIndex := range []int{0, 1, 2, 2} {
		handInAs(app, homework, "Student", testapp.ChooseOption(optionIndex))
	}

	item := testapp.Call[contract.AssignmentInsights](homework.Teacher, "GET", "/assignments/"+homework.Assignment.ID.String()+"/insights", nil).Items[0]

	assert.Equal(t, new(25), item.MeanScore)
	assert.Equal(t, &contract.WrongAnswer{Response: testapp.ChooseOption(2), StudentCount: 2}, item.CommonestWrongAnswer)
}

func TestAnswersByQuestionLeaveOutWorkInProgress(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	handInAs(app, homework, "Amara", testapp.ChooseOption(0))
	homework.Student.SendAnswer(homework.Student.StartSubmission(homework.Assignment.ID).ID, homework.ExerciseIds[0], testapp.ChooseOption(1))

	path := fmt.Sprintf("/assignments/%s/exercises/%s/answers", homework.Assignment.ID, homework.ExerciseIds[0])
	items := testapp.Call[contract.StudentAnswerPage](homework.Teacher, "GET", path, nil).Items

	require.Len(t, items, 1)
	assert.Equal(t, "Amara", items[0].StudentName)
}

func TestMissedWordsAreOrderedByStudentCount(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice(), testapp.BuildMatch())
	handInAs(app, homework, "Amara", testapp.ChooseOption(1), contract.AnswerResponse{Matches: []string{"one", "two", "three", ""}})
	handInAs(app, homework, "Diego", testapp.ChooseOption(2), contract.AnswerResponse{Matches: []string{"one", "two", "three", "four"}})

	assert.Equal(t, []contract.ClassFinding{
		{Kind: "word", Expected: "咖啡", Pinyin: "kāfēi", StudentCount: 2, Words: []string{"咖啡"}},
		{Kind: "word", Expected: "四", Pinyin: "sì", StudentCount: 1, Words: []string{"四"}},
	}, getForClass[contract.ClassInsights](homework, "insights").MissedWords)
}

func TestErrorCategoryCountsEachStudentOnce(t *testing.T) {
	insights := markWith(t, testapp.Start(t), contract.AnswerFeedback{Sentences: []contract.SentenceFeedback{
		{Category: "measure_word"}, {Category: "correct"}, {Category: "measure_word"},
	}})

	assert.Equal(t, []contract.ClassFinding{{Kind: "category", Expected: "measure_word", StudentCount: 1, Words: []string{}}}, insights.ErrorCategories)
}

func TestConfusionNamesTheWordItWasHeardIn(t *testing.T) {
	insights := markWith(t, testapp.Start(t), contract.AnswerFeedback{Speech: &contract.SpeechResult{Text: "我学中文", Syllables: []contract.SyllableResult{
		{Index: 2, Hanzi: "中", ToneScore: 90, FinalScore: 90, InitialScore: 30, Initial: "zh", HeardInitial: "z"},
	}}})

	assert.Equal(t, []contract.ClassFinding{{Kind: "initial", Expected: "zh", Heard: "z", StudentCount: 1, Words: []string{"中文"}}}, insights.Confusions)
}

func TestGradebookPrefersTheTeachersScoreAndLeavesMissingWorkEmpty(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice())
	homework.Teacher.Publish(homework.Class, testapp.BuildChoice())
	id := homework.HandIn(testapp.ChooseOption(0)).Submission.ID
	homework.Teacher.Send("PUT", "/submissions/"+id.String()+"/review", contract.Review{TeacherScore: new(0)}).RequireSuccess()

	assert.Equal(t, []*int{new(0), nil}, getForClass[contract.Gradebook](homework, "gradebook").Students[0].Scores)
}

func TestGradebookOfAClassWithoutAssignmentsListsItsStudents(t *testing.T) {
	app := testapp.Start(t)
	homework := testapp.Homework{Teacher: app.CreateTeacher()}
	homework.Class = homework.Teacher.CreateClass()
	app.CreateStudent().JoinClass(homework.Class)

	assert.Len(t, getForClass[contract.Gradebook](homework, "gradebook").Students, 1)
}

func TestExportKeepsNamesAsText(t *testing.T) {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildChoice())
	handInAs(app, homework, "=1+1", testapp.ChooseOption(0))
	handInAs(app, homework, "王小明", testapp.ChooseOption(1))

	response := homework.Teacher.Send("GET", "/classes/"+homework.Class.ID.String()+"/gradebook.xlsx", nil).RequireSuccess()

	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	assert.ElementsMatch(t, [][]string{{"Student", "Mean", "Lesson 1"}, {"=1+1", "100", "100"}, {"Student"}, {"王小明", "0", "0"}}, rows)
}

func TestSavingACommentTwiceKeepsOne(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	teacher.Send("POST", "/saved-comments", contract.SavedCommentInput{Text: "很好！"}).RequireSuccess()

	assert.Len(t, testapp.Call[contract.SavedCommentList](teacher, "POST", "/saved-comments", contract.SavedCommentInput{Text: "很好！ "}).Items, 1)
}
