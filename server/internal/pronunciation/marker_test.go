package pronunciation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/recordings"
	"tongzhuo/server/test/testapp"
)

const contentScore = 40

var (
	readAloud      = contract.ExerciseContent{Type: contract.ExerciseTypeSpeaking, Skill: contract.SkillSpeak, SpeakingMode: contract.SpeakingModeSentence, ReferenceText: recordings.TeaText}
	freeSpeaking   = contract.ExerciseContent{Type: contract.ExerciseTypeSpeaking, Skill: contract.SkillSpeak, SpeakingMode: contract.SpeakingModeFree, Prompt: "What do you enjoy?"}
	freeExpression = contract.ExerciseContent{Type: contract.ExerciseTypeFree, Skill: contract.SkillSpeak, Prompt: "What do you enjoy?"}
)

func startMarking(t *testing.T) *testapp.App {
	t.Helper()
	app := testapp.StartWith(t, testapp.Options{HasWorkers: true})
	app.Provider.SetTranscript(recordings.StudyText)
	app.Provider.SetReply(marking.PromptFreeAnswer, map[string]any{
		"overall": contentScore, "headline": "Short", "comment": "Say why.", "modelAnswer": "我喜欢学习中文，因为很有意思。",
		"sentences": []map[string]any{{"number": 1, "suggestion": recordings.StudyText, "reason": "", "category": "correct"}},
	})
	return app
}

// markAnswer hands in one answer, with wav unless it is nil, and returns it once it is marked.
func markAnswer(t *testing.T, homework testapp.Homework, response contract.AnswerResponse, wav []byte) contract.Answer {
	t.Helper()
	student := homework.Student
	input := contract.AnswerInput{SubmissionID: student.StartSubmission(homework.Assignment.ID).ID, ExerciseID: homework.ExerciseIds[0], Response: response}
	if wav != nil {
		input.AudioFileID = student.UploadFile(contract.FileKindAudio, wav).ID
	}
	student.Send("PUT", "/answers/"+uuid.NewString(), input).RequireSuccess()
	student.Submit(input.SubmissionID)
	require.Eventually(t, func() bool {
		return student.GetSubmission(input.SubmissionID).Submission.State == contract.SubmissionStateMarked
	}, time.Minute, 50*time.Millisecond)
	return student.GetSubmission(input.SubmissionID).Answers[0]
}

func TestMarkEqualsTheFeedbackShownInTheRunner(t *testing.T) {
	t.Parallel()
	homework := startMarking(t).CreateHomework(readAloud)
	shown := scoreSentence(homework.Student, recordings.TeaWithFallingTone)

	answer := markAnswer(t, homework, contract.AnswerResponse{}, recordings.TeaWithFallingTone)

	assert.Equal(t, &shown, answer.Feedback.Speech)
	assert.Equal(t, &shown.Overall, answer.AutoScore)
}

func TestRecordingMadeOfflineIsScoredByTheWorker(t *testing.T) {
	t.Parallel()

	answer := markAnswer(t, startMarking(t).CreateHomework(readAloud), contract.AnswerResponse{}, recordings.Tea)

	assert.Len(t, answer.Feedback.Speech.Syllables, 4)
}

func TestSilentAnswerScoresZeroWithItsIssue(t *testing.T) {
	t.Parallel()

	answer := markAnswer(t, startMarking(t).CreateHomework(readAloud), contract.AnswerResponse{}, buildSilence())

	assert.Equal(t, &contract.AnswerFeedback{SpeechIssue: contract.SpeechIssueNoSpeech}, answer.Feedback)
}

func TestFreeSpeakingWeighsContentAndPronunciationEqually(t *testing.T) {
	t.Parallel()

	answer := markAnswer(t, startMarking(t).CreateHomework(freeSpeaking), contract.AnswerResponse{}, recordings.Study)

	assert.InDelta(t, float64(contentScore+answer.Feedback.Speech.Overall)/2, *answer.AutoScore, 0.5)
}

func TestRecordedFreeExpressionIsScoredOnContent(t *testing.T) {
	t.Parallel()

	answer := markAnswer(t, startMarking(t).CreateHomework(freeExpression), contract.AnswerResponse{}, recordings.Study)

	assert.Equal(t, contentScore, *answer.AutoScore)
	assert.Equal(t, recordings.StudyText, answer.Feedback.Speech.Text)
}

func TestTypedFreeSpeakingIsMarkedAsText(t *testing.T) {
	t.Parallel()
	app := startMarking(t)

	answer := markAnswer(t, app.CreateHomework(freeSpeaking), contract.AnswerResponse{Text: recordings.StudyText}, nil)

	assert.Equal(t, contentScore, *answer.AutoScore)
	assert.Empty(t, app.Provider.RequestsFor(fakeprovider.Transcription))
}

func TestSpokenDialogueTurnCarriesItsSyllableMarks(t *testing.T) {
	t.Parallel()
	app := startMarking(t)
	app.Provider.SetReply(marking.PromptDialogue, map[string]any{
		"overall": contentScore, "headline": "Short", "comment": "Say why.", "isGoalReached": true,
		"sentences": []map[string]any{{"number": 1, "category": "correct"}, {"number": 2, "category": "correct"}},
	})
	homework := app.CreateHomework(contract.ExerciseContent{
		Type: contract.ExerciseTypeDialogue, Skill: contract.SkillSpeak, Scenario: "The first day of class.",
		Dialogue: &contract.DialogueSetup{StudentRole: "A student", PartnerRole: "A classmate", Goal: "Say what you enjoy.", OpeningLine: "你好！"},
	})
	shown := testapp.Call[contract.SpeechResult](homework.Student, "POST", "/ai/speech", buildForm(contract.SpeakingModeFree, "", recordings.Study))
	turns := []contract.DialogueTurn{
		{Role: contract.DialogueTurnRoleAi, Text: "你好！"},
		{Role: contract.DialogueTurnRoleUser, Text: "你好！"},
		{Role: contract.DialogueTurnRoleAi, Text: "你喜欢做什么？"},
		{Role: contract.DialogueTurnRoleUser, Text: shown.Text, AudioFileID: homework.Student.UploadFile(contract.FileKindAudio, recordings.Study).ID},
	}

	answer := markAnswer(t, homework, contract.AnswerResponse{Turns: turns}, nil)

	sentences := homework.Teacher.GetSubmission(answer.SubmissionID).Answers[0].Feedback.Sentences
	assert.Equal(t, []*contract.SpeechResult{nil, &shown}, []*contract.SpeechResult{sentences[0].Speech, sentences[1].Speech})
}
