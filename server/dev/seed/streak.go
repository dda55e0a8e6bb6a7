package seed

import (
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/submission"
)

// seedStreak gives the student login one practice set on each of the last five days.
func seedStreak(s *seeder) {
	student := s.students[0]
	sets := []submission.OwnSet{
		{Title: "Review: time", Exercises: listTimeExercises()},
		{Title: "Review: measure words", Exercises: listMeasureWordExercises()},
		{Title: "Review: weather", Exercises: listWeatherExercises()},
		{Title: "Review: fruit", Exercises: listFruitExercises()},
		{Title: "Review: family", Exercises: listFamilyExercises()},
	}
	for index, set := range sets {
		s.setClock(-time.Duration(index+1) * day)
		set.ID, set.StudentID, set.Kind = uuid.New(), student.ID, contract.SubmissionKindPractice
		checkError(s.Services.Submissions.CreateOwnSet(s.DB, set))
		exercises := requireValue(s.Services.Submissions.GetSubmission(s.ctx, student, set.ID)).Exercises
		for _, exercise := range exercises {
			// Older sets have more mistakes, so the trends rise.
			response := buildResponse(exercise.ExerciseContent, s.random.Float64() < 0.9-0.1*float64(index))
			input := contract.AnswerInput{SubmissionID: set.ID, ExerciseID: exercise.ID, Response: response}
			requireValue(s.Services.Submissions.SaveAnswer(s.ctx, student, uuid.New(), input))
		}
		requireValue(s.Services.Submissions.Submit(s.ctx, student, set.ID, contract.SubmitRequest{}))
	}
}
