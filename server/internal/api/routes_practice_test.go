package api_test

import (
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func init() {
	addRouteCases(map[string]routeCase{
		"GET /ai/placement":  {studentOnly, false, useRequest("/ai/placement", nil)},
		"POST /ai/placement": {studentOnly, false, useRequest("/ai/placement", nil)},
		"PUT /ai/placement/{id}/report": {studentOnly, true, func(f fixture) (string, any) {
			attempt := testapp.Call[contract.PlacementAttempt](f.Student, "POST", "/ai/placement", nil)
			f.Student.Submit(attempt.SubmissionID)
			f.App.Provider.SetReply("placement-report", `{"strengths": ["Reading"], "weaknesses": ["Tones"]}`)
			return "/ai/placement/" + attempt.SubmissionID.String() + "/report", nil
		}},
		"PUT /me/starting-level": {studentOnly, false, useRequest("/me/starting-level", contract.StartingLevel{Level: 2})},
		"GET /ai/practice":       {studentOnly, false, useRequest("/ai/practice", nil)},
		"POST /ai/practice": {studentOnly, false, useRequest("/ai/practice", contract.PracticeRequest{
			Mode: contract.PracticeModeSpeaking, Text: "你好。", Title: "My own text",
		})},
	})
}
