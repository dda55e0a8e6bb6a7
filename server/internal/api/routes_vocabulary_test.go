package api_test

import (
	"net/url"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func init() {
	tea := url.PathEscape("茶")
	addRouteCases(map[string]routeCase{
		"POST /annotations":                    {anyRole, false, useRequest("/annotations", contract.AnnotationRequest{Texts: []string{"茶"}})},
		"GET /dictionary/entries":              {anyRole, false, useRequest("/dictionary/entries?query=tea", nil)},
		"GET /dictionary/word":                 {anyRole, false, useRequest("/dictionary/word?text="+tea, nil)},
		"GET /dictionary/translation":          {anyRole, false, useRequest("/dictionary/translation?language=en&text="+tea, nil)},
		"GET /characters/{character}/readings": {anyRole, false, useRequest("/characters/"+tea+"/readings", nil)},
		"GET /characters/{character}/strokes":  {anyRole, false, useRequest("/characters/"+tea+"/strokes", nil)},
		"GET /saved-words":                     {anyRole, false, useRequest("/saved-words", nil)},
		"POST /saved-words":                    {anyRole, false, useRequest("/saved-words", contract.SavedWordInput{Text: "茶"})},
		"DELETE /saved-words/{id}": {anyRole, true, func(f fixture) (string, any) {
			word := testapp.Call[contract.SavedWord](f.Student, "POST", "/saved-words", contract.SavedWordInput{Text: "茶"})
			return "/saved-words/" + word.ID.String(), nil
		}},
	})
}
