package api_test

import (
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// createCard gives the student one card, whose prompt is their address, which makes a leak visible.
func createCard(f fixture) uuid.UUID {
	content := testapp.BuildChoice()
	content.Prompt = f.Student.Email
	f.Student.HandIn(f.Teacher.Publish(f.Class, content), testapp.ChooseOption(1))
	return testapp.Call[contract.ReviewCardPage](f.Student, "GET", "/review-cards", nil).Items[0].Exercise.ID
}

func useCardList(path string) func(fixture) (string, any) {
	return func(f fixture) (string, any) {
		createCard(f)
		return path, nil
	}
}

func init() {
	schedule := contract.CardSchedule{DueAt: time.Now(), LastReviewAt: time.Now(), Difficulty: 5, ReviewCount: 1}
	addRouteCases(map[string]routeCase{
		"GET /review-cards":          {studentOnly, false, useCardList("/review-cards")},
		"GET /mistakes":              {studentOnly, false, useCardList("/mistakes")},
		"GET /pronunciation-profile": {studentOnly, false, useRequest("/pronunciation-profile", nil)},
		"DELETE /review-cards/{id}":  {studentOnly, true, func(f fixture) (string, any) { return "/review-cards/" + createCard(f).String(), nil }},
		// Another student's card is treated as one that has gone; internal/cards tests that it stays unchanged.
		"PUT /review-cards/{id}/schedule": {studentOnly, false, func(f fixture) (string, any) {
			return "/review-cards/" + createCard(f).String() + "/schedule", schedule
		}},
	})
}
