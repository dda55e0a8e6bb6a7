package api_test

import (
	"fmt"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func useFrozenExercise(action string, body any) func(fixture) (string, any) {
	return func(f fixture) (string, any) {
		return fmt.Sprintf("/assignments/%s/exercises/%s/%s", f.Assignment.ID, f.ExerciseIds[0], action), body
	}
}

// saveComment uses the teacher's address as the text, which makes a leak visible.
func saveComment(f fixture) contract.SavedComment {
	return testapp.Call[contract.SavedCommentList](f.Teacher, "POST", "/saved-comments", contract.SavedCommentInput{Text: f.Teacher.Email}).Items[0]
}

func init() {
	addRouteCases(map[string]routeCase{
		"GET /assignments/{id}/insights":                       {teacherOnly, true, useAssignment("/assignments/%s/insights", nil)},
		"GET /assignments/{id}/exercises/{exerciseId}/answers": {teacherOnly, true, useFrozenExercise("answers", nil)},
		"PUT /assignments/{id}/exercises/{exerciseId}/key":     {teacherOnly, true, useFrozenExercise("key", contract.KeyCorrection{Response: testapp.ChooseOption(1)})},
		"GET /classes/{id}/insights":                           {teacherOnly, true, useClass("/classes/%s/insights", nil)},
		"GET /classes/{id}/gradebook":                          {teacherOnly, true, useClass("/classes/%s/gradebook", nil)},
		"GET /classes/{id}/gradebook.xlsx":                     {teacherOnly, true, useClass("/classes/%s/gradebook.xlsx", nil)},
		"POST /saved-comments":                                 {teacherOnly, false, useRequest("/saved-comments", contract.SavedCommentInput{Text: "很好！"})},
		"GET /saved-comments": {teacherOnly, false, func(f fixture) (string, any) {
			saveComment(f)
			return "/saved-comments", nil
		}},
		"DELETE /saved-comments/{id}": {teacherOnly, true, func(f fixture) (string, any) { return "/saved-comments/" + saveComment(f).ID.String(), nil }},
	})
}
