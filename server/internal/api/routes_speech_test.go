package api_test

import "tongzhuo/server/internal/contract"

func init() {
	addRouteCases(map[string]routeCase{
		"POST /ai/synthesis": {teacherOnly, false, useRequest("/ai/synthesis", contract.SynthesisRequest{Text: "你好"})},
	})
}
