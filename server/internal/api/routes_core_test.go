package api_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// The pattern of each of these builders has one %s, which takes the id of the fixture's resource.

func useClass(pattern string, body any) func(fixture) (string, any) {
	return func(f fixture) (string, any) { return fmt.Sprintf(pattern, f.Class.ID), body }
}

func useAssignment(pattern string, body any) func(fixture) (string, any) {
	return func(f fixture) (string, any) { return fmt.Sprintf(pattern, f.Assignment.ID), body }
}

func useSubmission(pattern string, body any) func(fixture) (string, any) {
	return func(f fixture) (string, any) { return fmt.Sprintf(pattern, f.Result.Submission.ID), body }
}

func useExercise(pattern string, body any) func(fixture) (string, any) {
	return func(f fixture) (string, any) {
		return fmt.Sprintf(pattern, f.Teacher.CreateExercise(testapp.BuildChoice()).ID), body
	}
}

func useDraft(pattern string) func(fixture) (string, any) {
	return func(f fixture) (string, any) {
		return fmt.Sprintf(pattern, f.Teacher.CreateDraft(f.Class, testapp.BuildChoice()).Assignment.ID), nil
	}
}

// startNewAssignment returns an unsent answer to a new assignment that the fixture's student has started.
func startNewAssignment(f fixture) contract.AnswerInput {
	assignment := f.Teacher.Publish(f.Class, testapp.BuildChoice())
	return contract.AnswerInput{
		SubmissionID: f.Student.StartSubmission(assignment.Assignment.ID).ID, ExerciseID: assignment.ExerciseIds[0], Response: testapp.ChooseOption(0),
	}
}

func init() {
	addRouteCases(map[string]routeCase{
		"GET /health": {public, false, useRequest("/health", nil)},
		"GET /ready":  {public, false, useRequest("/ready", nil)},
		"GET /info":   {public, false, useRequest("/info", nil)},
		"POST /auth/signup": {public, false, func(fixture) (string, any) {
			return "/auth/signup", contract.SignUpRequest{
				Email: uuid.NewString() + "@example.com", Password: testapp.Password, DisplayName: "New", Role: contract.RoleStudent, UILanguage: contract.LanguageEn,
			}
		}},
		"POST /auth/login": {public, false, func(f fixture) (string, any) {
			return "/auth/login", contract.LogInRequest{Email: f.Student.Email, Password: testapp.Password}
		}},
		"POST /auth/logout": {anyRole, false, useRequest("/auth/logout", nil)},
		"GET /me":           {anyRole, false, useRequest("/me", nil)},
		"PATCH /me":         {anyRole, false, useRequest("/me", contract.ProfileUpdate{DisplayName: "Renamed"})},

		"GET /classes":  {anyRole, false, useRequest("/classes", nil)},
		"POST /classes": {teacherOnly, false, useRequest("/classes", contract.ClassInput{Name: "New"})},
		"POST /classes/join": {studentOnly, false, func(f fixture) (string, any) {
			return "/classes/join", contract.JoinRequest{Code: f.App.CreateTeacher().CreateClass().JoinCode}
		}},
		"GET /classes/{id}":               {anyRole, true, useClass("/classes/%s", nil)},
		"PATCH /classes/{id}":             {teacherOnly, true, useClass("/classes/%s", contract.ClassInput{Name: "Renamed"})},
		"POST /classes/{id}/close":        {teacherOnly, true, useClass("/classes/%s/close", nil)},
		"POST /classes/{id}/join-code":    {teacherOnly, true, useClass("/classes/%s/join-code", nil)},
		"DELETE /classes/{id}/membership": {studentOnly, true, useClass("/classes/%s/membership", nil)},
		"GET /classes/{id}/students":      {teacherOnly, true, useClass("/classes/%s/students", nil)},
		"GET /classes/{id}/assignments":   {teacherOnly, true, useClass("/classes/%s/assignments", nil)},
		"DELETE /classes/{id}/students/{studentId}": {teacherOnly, true, func(f fixture) (string, any) {
			return fmt.Sprintf("/classes/%s/students/%s", f.Class.ID, f.Student.ID), nil
		}},

		"GET /exercises":                 {teacherOnly, false, useRequest("/exercises", nil)},
		"POST /exercises":                {teacherOnly, false, useRequest("/exercises", testapp.BuildChoice())},
		"GET /exercises/{id}":            {teacherOnly, true, useExercise("/exercises/%s", nil)},
		"PUT /exercises/{id}":            {teacherOnly, true, useExercise("/exercises/%s", testapp.BuildMatch())},
		"DELETE /exercises/{id}":         {teacherOnly, true, useExercise("/exercises/%s", nil)},
		"POST /exercises/{id}/duplicate": {teacherOnly, true, useExercise("/exercises/%s/duplicate", nil)},

		"GET /assignments": {studentOnly, false, useRequest("/assignments", nil)},
		"POST /assignments": {teacherOnly, true, func(f fixture) (string, any) {
			return "/assignments", contract.AssignmentInput{ClassID: f.Class.ID, Title: "New", ExerciseIds: []uuid.UUID{}, DueAt: time.Now()}
		}},
		"GET /assignments/{id}":             {anyRole, true, useAssignment("/assignments/%s", nil)},
		"PATCH /assignments/{id}":           {teacherOnly, true, useAssignment("/assignments/%s", contract.AssignmentUpdate{Title: "Renamed"})},
		"DELETE /assignments/{id}":          {teacherOnly, true, useDraft("/assignments/%s")},
		"POST /assignments/{id}/publish":    {teacherOnly, true, useDraft("/assignments/%s/publish")},
		"POST /assignments/{id}/close":      {teacherOnly, true, useAssignment("/assignments/%s/close", nil)},
		"GET /assignments/{id}/submissions": {teacherOnly, true, useAssignment("/assignments/%s/submissions", nil)},
		"POST /assignments/{id}/return-all": {teacherOnly, true, useAssignment("/assignments/%s/return-all", nil)},

		"POST /submissions": {studentOnly, true, func(f fixture) (string, any) {
			return "/submissions", contract.SubmissionStart{ID: uuid.New(), AssignmentID: f.Teacher.Publish(f.Class, testapp.BuildChoice()).Assignment.ID}
		}},
		"GET /submissions/{id}": {anyRole, true, useSubmission("/submissions/%s", nil)},
		"POST /submissions/{id}/submit": {studentOnly, true, func(f fixture) (string, any) {
			input := startNewAssignment(f)
			f.Student.SendAnswer(input.SubmissionID, input.ExerciseID, input.Response).RequireSuccess()
			return fmt.Sprintf("/submissions/%s/submit", input.SubmissionID), contract.SubmitRequest{}
		}},
		"POST /submissions/{id}/retry":  {anyRole, true, useSubmission("/submissions/%s/retry", nil)},
		"PUT /submissions/{id}/review":  {teacherOnly, true, useSubmission("/submissions/%s/review", contract.Review{TeacherScore: new(90)})},
		"POST /submissions/{id}/reopen": {teacherOnly, true, useSubmission("/submissions/%s/reopen", nil)},
		"PUT /answers/{id}": {studentOnly, true, func(f fixture) (string, any) {
			return "/answers/" + uuid.NewString(), startNewAssignment(f)
		}},

		"PUT /files/{id}": {anyRole, false, func(fixture) (string, any) {
			return "/files/" + uuid.NewString(), testapp.Form{Fields: map[string]string{"kind": "image"}, File: testapp.BuildPNG(2, 2)}
		}},
		"GET /media/{name}": {public, false, func(f fixture) (string, any) {
			return f.Teacher.UploadFile(contract.FileKindImage, testapp.BuildPNG(2, 2)).URL, nil
		}},
	})
}
