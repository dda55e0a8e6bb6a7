package seed

import (
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/test/recordings"
)

func buildSpeaking(mode contract.SpeakingMode, text string) contract.ExerciseContent {
	return contract.ExerciseContent{Type: contract.ExerciseTypeSpeaking, Skill: contract.SkillSpeak, SpeakingMode: mode, ReferenceText: text}
}

// seedSpeaking publishes an exercise in every speaking mode, and a lesson that part of the class has
// handed in with synthetic recordings. The worker scores them once the server starts.
func seedSpeaking(s *seeder) {
	freeSpeaking := buildSpeaking(contract.SpeakingModeFree, "")
	freeSpeaking.Prompt = "What do you enjoy studying?"
	s.publish("Third-tone pairs", 5,
		buildSpeaking(contract.SpeakingModeChar, "好"),
		buildSpeaking(contract.SpeakingModeWord, "水果"),
		buildSpeaking(contract.SpeakingModeSentence, "我想买五把雨伞。"),
		buildSpeaking(contract.SpeakingModePassage, "我每天早上九点起床，先洗澡，再吃早饭。老李也很早起，他喜欢在小区里跑步。晚上我们一起练习口语。"),
		freeSpeaking,
	)

	tea := buildSpeaking(contract.SpeakingModeSentence, recordings.TeaText)
	tea.PromptAudioID = s.uploadRecording(s.teacher, recordings.Tea)
	lesson := s.publish("Rising tones", 2, tea, buildSpeaking(contract.SpeakingModeSentence, recordings.StudyText))
	for index, student := range s.students[:6] {
		s.setClock(-time.Duration(index+4) * time.Hour)
		teaRecording := recordings.TeaWithFallingTone
		if index%3 == 2 {
			teaRecording = recordings.Tea
		}
		s.handInRecordings(student, lesson, teaRecording, recordings.Study)
	}
}

func (s *seeder) uploadRecording(owner *model.User, wav []byte) uuid.UUID {
	return requireValue(s.Services.Files.SaveUpload(s.ctx, owner.ID, uuid.New(), contract.FileKindAudio, wav)).ID
}

func (s *seeder) handInRecordings(student *model.User, lesson contract.AssignmentDetail, wavs ...[]byte) {
	submissionID := s.answer(student, lesson)
	for index, wav := range wavs {
		input := contract.AnswerInput{SubmissionID: submissionID, ExerciseID: lesson.ExerciseIds[index], AudioFileID: s.uploadRecording(student, wav)}
		requireValue(s.Services.Submissions.SaveAnswer(s.ctx, student, uuid.New(), input))
	}
	requireValue(s.Services.Submissions.Submit(s.ctx, student, submissionID, contract.SubmitRequest{}))
}
