package submission

import (
	"cmp"
	"slices"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

// PresentRecord returns the API form of a submission.
func (s *Service) PresentRecord(record Record) contract.Submission {
	return contract.Submission{
		ID:              record.ID,
		Kind:            record.Kind,
		Title:           cmp.Or(record.AssignmentTitle, record.Title),
		AssignmentID:    model.FromNullable(record.AssignmentID),
		StudentID:       record.StudentID,
		State:           record.State,
		AttemptNumber:   record.AttemptNumber,
		AnsweredCount:   record.AnsweredCount,
		IsLate:          record.AssignmentID != nil && record.SubmittedAt != nil && record.SubmittedAt.After(record.DueAt),
		StartedAt:       record.StartedAt,
		SubmittedAt:     model.FromNullable(record.SubmittedAt),
		FinishedAt:      model.FromNullable(record.FinishedAt),
		TotalScore:      record.TotalScore,
		TeacherScore:    record.TeacherScore,
		TeacherComment:  record.TeacherComment,
		TeacherAudioID:  model.FromNullable(record.TeacherAudioID),
		TeacherAudioURL: s.signer.SignPath(model.FromNullable(record.TeacherAudioID), contract.FileKindAudio),
	}
}

// PresentAnswer returns the API form of one answer of submission.
func (s *Service) PresentAnswer(submission model.Submission, answer model.Answer) contract.Answer {
	audioFileID := model.FromNullable(answer.AudioFileID)
	presented := contract.Answer{
		ID:           answer.ID,
		SubmissionID: answer.SubmissionID,
		ExerciseID:   answer.ExerciseID,
		Response:     answer.Response,
		AudioFileID:  audioFileID,
		AudioURL:     s.signer.SignPath(audioFileID, contract.FileKindAudio),
		AutoScore:    answer.AutoScore,
		Feedback:     answer.Feedback,
		State:        answer.State,
		Annotations:  AnnotateAnswer(answer),
	}
	presented.Response.Turns = slices.Clone(answer.Response.Turns)
	for index := range presented.Response.Turns {
		turn := &presented.Response.Turns[index]
		turn.AudioURL = s.signer.SignPath(turn.AudioFileID, contract.FileKindAudio)
	}
	if submission.Kind == contract.SubmissionKindPlacement && submission.State == contract.SubmissionStateInProgress {
		presented.AutoScore = nil
	}
	return presented
}

// AnnotateAnswer returns the words and pinyin of the Chinese in an answer's turns and feedback.
func AnnotateAnswer(answer model.Answer) contract.Annotations {
	annotations := contract.Annotations{}
	for _, turn := range answer.Response.Turns {
		annotations.Add(turn.Text)
	}
	if feedback := answer.Feedback; feedback != nil {
		annotations.Add(feedback.ModelAnswer)
		for _, sentence := range feedback.Sentences {
			annotations.Add(sentence.Suggestion)
		}
	}
	return annotations
}

// presentExercises withholds the keys of a placement even after it ends, because its items are reused.
func (s *Service) presentExercises(submission model.Submission, rows []model.Exercise) []contract.Exercise {
	if submission.Kind != contract.SubmissionKindPlacement {
		return exercise.PresentAll(rows, s.signer)
	}
	exercises := make([]contract.Exercise, len(rows))
	for index, row := range rows {
		exercises[index] = exercise.PresentWithoutKey(row, s.signer)
	}
	return exercises
}
