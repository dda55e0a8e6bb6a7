package api_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func buildAIDraftInput(f fixture) contract.AiDraftInput {
	f.App.Provider.SetReply(authoring.DraftPrompt, `{"exercises": [{"type": "free", "skill": "write", "prompt": "Describe your day."}]}`)
	return contract.AiDraftInput{
		Title: "Draft", DueAt: time.Now(), Material: "My day", Level: 1, Types: []contract.ExerciseType{contract.ExerciseTypeFree},
	}
}

// useDraftedExercise fills a pattern with the ids of an AI draft and of its exercise.
func useDraftedExercise(pattern string) func(fixture) (string, any) {
	return func(f fixture) (string, any) {
		draft := testapp.Call[contract.AssignmentDetail](f.Teacher, "POST", fmt.Sprintf("/classes/%s/ai-drafts", f.Class.ID), buildAIDraftInput(f))
		return fmt.Sprintf(pattern, draft.Assignment.ID, draft.ExerciseIds[0]), nil
	}
}

func init() {
	addRouteCases(map[string]routeCase{
		"POST /word-lists/text": {teacherOnly, false, useRequest("/word-lists/text", contract.WordListText{Text: "苹果"})},
		"POST /word-lists/file": {teacherOnly, false, useRequest("/word-lists/file", testapp.Form{File: []byte("苹果")})},
		"POST /classes/{id}/word-drafts": {teacherOnly, true, useClass("/classes/%s/word-drafts", contract.WordDraftInput{
			Title: "Draft", DueAt: time.Now(), Words: []contract.ListedWord{{Text: "苹果"}},
		})},
		"POST /classes/{id}/ai-drafts": {teacherOnly, true, func(f fixture) (string, any) {
			return fmt.Sprintf("/classes/%s/ai-drafts", f.Class.ID), buildAIDraftInput(f)
		}},
		"GET /assignments/{id}/source":      {teacherOnly, true, useAssignment("/assignments/%s/source", nil)},
		"POST /assignments/{id}/word-books": {teacherOnly, true, useAssignment("/assignments/%s/word-books", nil)},
		"POST /assignments/{id}/copies": {teacherOnly, true, func(f fixture) (string, any) {
			return fmt.Sprintf("/assignments/%s/copies", f.Assignment.ID),
				contract.AssignmentCopyInput{ClassIds: []uuid.UUID{f.Teacher.CreateClass().ID}, DueAt: time.Now()}
		}},
		"DELETE /assignments/{id}/exercises/{exerciseId}":          {teacherOnly, true, useDraftedExercise("/assignments/%s/exercises/%s")},
		"POST /assignments/{id}/exercises/{exerciseId}/regenerate": {teacherOnly, true, useDraftedExercise("/assignments/%s/exercises/%s/regenerate")},
	})
}
