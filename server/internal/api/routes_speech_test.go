package api_test

import (
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/recordings"
	"tongzhuo/server/test/testapp"
)

func init() {
	speechForm := testapp.Form{Fields: map[string]string{"mode": "sentence", "text": recordings.TeaText}, File: recordings.Tea}
	addRouteCases(map[string]routeCase{
		"POST /ai/speech":    {anyRole, false, useRequest("/ai/speech", speechForm)},
		"POST /ai/synthesis": {teacherOnly, false, useRequest("/ai/synthesis", contract.SynthesisRequest{Text: "你好"})},
	})
}
