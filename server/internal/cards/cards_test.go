package cards_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/test/testapp"
)

func listCards(student *testapp.Client) []contract.ReviewCard {
	return testapp.Call[contract.ReviewCardPage](student, "GET", "/review-cards", nil).Items
}

func getRightOption(card contract.ReviewCard) string {
	return card.Exercise.Options[*card.Exercise.Answer.OptionIndex]
}

// makeMistake returns homework whose one exercise the student has got wrong, and its card.
func makeMistake(app *testapp.App) (testapp.Homework, contract.ReviewCard) {
	homework := app.CreateHomework(testapp.BuildChoice())
	homework.HandIn(testapp.ChooseOption(1))
	return homework, listCards(homework.Student)[0]
}

func saveSchedule(student *testapp.Client, card contract.ReviewCard, reviewedAt time.Time, dayCount int) {
	schedule := contract.CardSchedule{DueAt: reviewedAt.AddDate(0, 0, dayCount), LastReviewAt: reviewedAt, Difficulty: 5, ScheduledDays: dayCount, ReviewCount: 1}
	student.Send("PUT", "/review-cards/"+card.Exercise.ID.String()+"/schedule", schedule).RequireSuccess()
}

func listCardsOfFeedback(t *testing.T, feedback contract.AnswerFeedback) []contract.ReviewCard {
	app := testapp.Start(t)
	homework := app.CreateHomework(testapp.BuildComposition())
	answerID := homework.HandIn(contract.AnswerResponse{Text: testapp.CompositionText}).Answers[0].ID
	require.NoError(t, app.Services.Submissions.CompleteAnswer(t.Context(), answerID, feedback))
	return listCards(homework.Student)
}

func TestOnlyWrongAnswersBecomeCards(t *testing.T) {
	homework := testapp.Start(t).CreateHomework(testapp.BuildChoice(), testapp.BuildMatch(), testapp.BuildOrder(contract.WordOrder{"我", "去"}))
	wrong := contract.AnswerResponse{Matches: []string{"two", "one", "three", "four"}}
	homework.HandIn(testapp.ChooseOption(0), wrong)

	cards := listCards(homework.Student)

	require.Len(t, cards, 1)
	assert.Equal(t, wrong, cards[0].Mistake)
}

func TestCorrectedSentenceBecomesAChoice(t *testing.T) {
	cards := listCardsOfFeedback(t, contract.AnswerFeedback{Overall: 80, Sentences: []contract.SentenceFeedback{
		{Original: "天气很好。", Suggestion: "天气很好。", Category: "correct"},
		{Original: "我买了一个书。", Suggestion: "我买了一本书。", Category: "measure_word"},
	}})

	require.Len(t, cards, 1)
	assert.Equal(t, "我买了一本书。", getRightOption(cards[0]))
}

func TestSyllableCardOffersWhatWasHeardAndNoOtherTrueReading(t *testing.T) {
	cards := listCardsOfFeedback(t, contract.AnswerFeedback{Overall: 50, Speech: &contract.SpeechResult{Text: "中", Syllables: []contract.SyllableResult{{
		Hanzi: "中", Pinyin: "zhōng", ToneScore: 90, InitialScore: 20, FinalScore: 90,
		Tone: 1, HeardTone: 1, Initial: "zh", HeardInitial: "z", Final: "ong", HeardFinal: "ong",
	}}}})

	assert.ElementsMatch(t, []string{"zhōng", "zōng", "zhóng", "zhǒng"}, cards[0].Exercise.Options)
}

func TestSavedWordIsReviewedButIsNoMistake(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	require.NoError(t, app.DB.Exec(`INSERT INTO saved_words VALUES (gen_random_uuid(), ?, '朋友', 'péngyou', 'friend', '朋友', 'pengyou', now())`, student.ID).Error)

	assert.Equal(t, "朋友", getRightOption(listCards(student)[0]))
	assert.Empty(t, testapp.Call[contract.ReviewCardPage](student, "GET", "/mistakes", nil).Items)
}

func TestPlacementAnswersNeverBecomeCards(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	set := submission.OwnSet{ID: uuid.New(), StudentID: student.ID, Kind: contract.SubmissionKindPlacement, Exercises: []contract.ExerciseContent{testapp.BuildChoice()}}
	require.NoError(t, app.Services.Submissions.CreateOwnSet(app.DB, set))
	student.SendAnswer(set.ID, student.GetSubmission(set.ID).Exercises[0].ID, testapp.ChooseOption(1)).RequireSuccess()
	student.Submit(set.ID)

	assert.Empty(t, listCards(student))
}

func TestRegradeUpdatesTheCard(t *testing.T) {
	app := testapp.Start(t)
	for optionIndex, expected := range map[int][]string{1: {}, 2: {"water"}} {
		homework, _ := makeMistake(app)
		keyPath := fmt.Sprintf("/assignments/%s/exercises/%s/key", homework.Assignment.ID, homework.ExerciseIds[0])

		homework.Teacher.Send("PUT", keyPath, contract.KeyCorrection{Response: testapp.ChooseOption(optionIndex)}).RequireSuccess()

		assert.Equal(t, expected, database.MapRows(listCards(homework.Student), getRightOption))
	}
}

func TestRemovedCardStaysRemoved(t *testing.T) {
	homework, card := makeMistake(testapp.Start(t))

	homework.Student.Send("DELETE", "/review-cards/"+card.Exercise.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listCards(homework.Student))
}

func TestRepeatedMistakeMakesItsCardDueAgain(t *testing.T) {
	app := testapp.Start(t)
	homework, card := makeMistake(app)
	saveSchedule(homework.Student, card, app.Now(), 30)

	homework.Student.HandIn(homework.Teacher.Publish(homework.Class, testapp.BuildChoice()), testapp.ChooseOption(2))

	cards := listCards(homework.Student)
	require.Len(t, cards, 1)
	assert.True(t, cards[0].DueAt.Before(app.Now()))
}

func TestEarlierReviewDoesNotReplaceALaterOne(t *testing.T) {
	app := testapp.Start(t)
	homework, card := makeMistake(app)
	saveSchedule(homework.Student, card, app.Now(), 8)

	saveSchedule(homework.Student, card, app.Now().Add(-time.Hour), 3)

	assert.Equal(t, 8, listCards(homework.Student)[0].Schedule.ScheduledDays)
}

func TestAnotherStudentCannotScheduleACard(t *testing.T) {
	app := testapp.Start(t)
	homework, card := makeMistake(app)

	saveSchedule(app.CreateStudent(), card, app.Now(), 8)

	assert.Nil(t, listCards(homework.Student)[0].Schedule)
}

func TestReviewExtendsTheStreak(t *testing.T) {
	app := testapp.Start(t)
	homework, card := makeMistake(app)
	app.AdvanceClock(24 * time.Hour)

	saveSchedule(homework.Student, card, app.Now(), 3)

	assert.Equal(t, 2, testapp.Call[contract.StudyProgress](homework.Student, "GET", "/me/progress", nil).StreakDays)
}

func TestListeningExerciseWithoutAudioMakesNoCard(t *testing.T) {
	content := testapp.BuildChoice()
	content.Skill = contract.SkillListen
	homework := testapp.Start(t).CreateHomework(content)
	homework.HandIn(testapp.ChooseOption(1))

	assert.Empty(t, listCards(homework.Student))
}
