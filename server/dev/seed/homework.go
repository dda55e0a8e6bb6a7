package seed

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

// createDraft adds contents to the Library and puts them in a draft that is due at 18:00, dueInDays from today.
func (s *seeder) createDraft(title string, dueInDays int, contents ...contract.ExerciseContent) contract.AssignmentDetail {
	year, month, dayOfMonth := s.startedAt.Date()
	input := contract.AssignmentInput{ClassID: s.class.ID, Title: title, DueAt: time.Date(year, month, dayOfMonth+dueInDays, 18, 0, 0, 0, time.Local)}
	s.setClock(time.Duration(min(dueInDays-5, -2)) * day)
	for _, content := range contents {
		s.now = s.now.Add(time.Minute)
		input.ExerciseIds = append(input.ExerciseIds, requireValue(s.Services.Library.CreateExercise(s.ctx, s.teacher, content)).ID)
	}
	return requireValue(s.Services.Assignments.CreateAssignment(s.ctx, s.teacher, input))
}

// publish is createDraft followed by publishing.
func (s *seeder) publish(title string, dueInDays int, contents ...contract.ExerciseContent) contract.AssignmentDetail {
	draft := s.createDraft(title, dueInDays, contents...)
	s.lessons[title] = requireValue(s.Services.Assignments.PublishAssignment(s.ctx, s.teacher, draft.Assignment.ID))
	return s.lessons[title]
}

// answer starts an attempt and gives responses to the lesson's first exercises, in order.
func (s *seeder) answer(student *model.User, lesson contract.AssignmentDetail, responses ...contract.AnswerResponse) uuid.UUID {
	start := contract.SubmissionStart{ID: uuid.New(), AssignmentID: lesson.Assignment.ID}
	attempt := requireValue(s.Services.Submissions.StartSubmission(s.ctx, student, start))
	for index, response := range responses {
		input := contract.AnswerInput{SubmissionID: attempt.ID, ExerciseID: lesson.ExerciseIds[index], Response: response}
		requireValue(s.Services.Submissions.SaveAnswer(s.ctx, student, uuid.New(), input))
	}
	return attempt.ID
}

// handIn is answer followed by submit.
func (s *seeder) handIn(student *model.User, lesson contract.AssignmentDetail, responses ...contract.AnswerResponse) contract.SubmissionDetail {
	return requireValue(s.Services.Submissions.Submit(s.ctx, student, s.answer(student, lesson, responses...), contract.SubmitRequest{}))
}

// handInObjective has each of students answer an objective lesson shortly before it is due, or
// before now if that is earlier. Every seventh student is late where the due date has passed.
func (s *seeder) handInObjective(lesson contract.AssignmentDetail, students []*model.User) []contract.SubmissionDetail {
	var results []contract.SubmissionDetail
	for index, student := range students {
		s.now = slices.MinFunc([]time.Time{lesson.Assignment.DueAt, s.startedAt}, time.Time.Compare).
			Add(-time.Duration(10+s.random.IntN(600)) * time.Minute)
		if lateTime := lesson.Assignment.DueAt.Add(42 * time.Minute); index%7 == 6 && lateTime.Before(s.startedAt) {
			s.now = lateTime
		}
		results = append(results, s.handIn(student, lesson, s.simulateResponses(student, lesson.Exercises)...))
	}
	return results
}

// simulateResponses answers objective exercises with an accuracy that is steady for each student.
func (s *seeder) simulateResponses(student *model.User, exercises []contract.Exercise) []contract.AnswerResponse {
	accuracy := 0.85 - 0.08*float64(slices.Index(s.students, student)*7%5-1)
	responses := make([]contract.AnswerResponse, len(exercises))
	for index, exercise := range exercises {
		responses[index] = buildResponse(exercise.ExerciseContent, s.random.Float64() < accuracy)
	}
	return responses
}

func buildResponse(content contract.ExerciseContent, isCorrect bool) contract.AnswerResponse {
	swapLastTwo := func(texts []string) []string {
		texts = slices.Clone(texts)
		if !isCorrect {
			slices.Reverse(texts[len(texts)-2:])
		}
		return texts
	}
	switch content.Type {
	case contract.ExerciseTypeTruefalse:
		return contract.AnswerResponse{Value: new(*content.Answer.Value == isCorrect)}
	case contract.ExerciseTypeChoice:
		if isCorrect {
			return contract.AnswerResponse{OptionIndex: content.Answer.OptionIndex}
		}
		return contract.AnswerResponse{OptionIndex: new((*content.Answer.OptionIndex + 1) % len(content.Options))}
	case contract.ExerciseTypeMatch:
		var matches []string
		for _, pair := range content.Pairs {
			matches = append(matches, pair.Right)
		}
		return contract.AnswerResponse{Matches: swapLastTwo(matches)}
	default:
		return contract.AnswerResponse{Words: swapLastTwo(content.Answer.Orders[0])}
	}
}
