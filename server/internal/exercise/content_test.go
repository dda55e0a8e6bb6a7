package exercise_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/test/testapp"
)

func decodeJSON[Value any](t *testing.T, text string) Value {
	var value Value
	require.NoError(t, json.Unmarshal([]byte(text), &value))
	return value
}

func getErrorField(t *testing.T, err error) string {
	var appErr *apperror.Error
	require.ErrorAs(t, err, &appErr)
	return appErr.Fields[0].Field
}

func TestNormalizeNamesTheInvalidField(t *testing.T) {
	for _, test := range []struct{ name, fields, expectedField string }{
		{"unknown type", `"type": "essay"`, "type"},
		{"true/false without a key", `"type": "truefalse", "prompt": "?"`, "answer.value"},
		{"nothing to read or hear", `"type": "truefalse", "prompt": " ", "answer": {"value": true}`, "prompt"},
		{"one option", `"type": "choice", "options": ["a"]`, "options"},
		{"blank option", `"type": "choice", "options": ["a", " "]`, "options.1"},
		{"repeated option", `"type": "choice", "options": ["a", "a "]`, "options.1"},
		{"key past the options", `"type": "choice", "options": ["a", "b"], "answer": {"optionIndex": 2}`, "answer.optionIndex"},
		{"negative key", `"type": "choice", "options": ["a", "b"], "answer": {"optionIndex": -1}`, "answer.optionIndex"},
		{"pair without a left tile", `"type": "match", "pairs": [{"left": "一", "right": "1"}, {"right": "2"}]`, "pairs.1.left"},
		{"repeated left tile", `"type": "match", "pairs": [{"left": "一", "right": "1"}, {"left": "一", "right": "2"}]`, "pairs.1.left"},
		{"second order with other words", `"type": "order", "answer": {"orders": [["我", "去"], ["你", "去"]]}`, "answer.orders.1"},
		{"every order accepted", `"type": "order", "answer": {"orders": [["我", "去"], ["去", "我"]]}`, "answer.orders"},
		{"dialogue without roles", `"type": "dialogue", "scenario": "At a café"`, "dialogue"},
		{"speaking without Chinese", `"type": "speaking", "speakingMode": "word", "referenceText": "hello"`, "referenceText"},
		{"speaking past 400 syllables", `"type": "speaking", "speakingMode": "passage", "referenceText": "` + strings.Repeat("好", 401) + `"`, "referenceText"},
		{"reading that is not pinyin", `"type": "free", "prompt": "行", "readings": [{"text": "行", "index": 0, "pinyin": "qqq"}]`, "readings.0.pinyin"},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, err := exercise.Normalize(decodeJSON[contract.ExerciseContent](t, `{"skill": "read", `+test.fields+`}`))
			assert.Equal(t, test.expectedField, getErrorField(t, err))
		})
	}
}

func TestNormalizeDropsTheFieldsOfOtherTypes(t *testing.T) {
	input := testapp.BuildChoice()
	input.Pairs, input.Scenario = testapp.BuildMatch().Pairs, "At a café"

	content, err := exercise.Normalize(input)

	require.NoError(t, err)
	assert.Equal(t, testapp.BuildChoice(), content)
}

func TestReadingStaysOnItsCharacterWhenTextIsTrimmed(t *testing.T) {
	input := testapp.BuildComposition()
	input.Prompt = " 行"
	input.Readings = []contract.ReadingOverride{{Text: " 行", Index: 1, Pinyin: "hang2"}}

	content, err := exercise.Normalize(input)

	require.NoError(t, err)
	assert.Equal(t, []string{"háng"}, exercise.Annotate(content)["行"][0].Pinyin)
}

func TestChipIsReadAsInItsSentence(t *testing.T) {
	annotations := exercise.Annotate(testapp.BuildOrder(contract.WordOrder{"我", "不", "是", "老师"}))

	assert.Equal(t, []string{"bú"}, annotations["不"][0].Pinyin)
}

func TestNormalizeResponseNamesTheInvalidField(t *testing.T) {
	order := testapp.BuildOrder(contract.WordOrder{"我", "喝", "茶"})
	free := contract.ExerciseContent{Type: contract.ExerciseTypeFree}
	for _, test := range []struct {
		name                    string
		content                 contract.ExerciseContent
		response, expectedField string
	}{
		{"no option", testapp.BuildChoice(), `{"value": true}`, "response.optionIndex"},
		{"option past the list", testapp.BuildChoice(), `{"optionIndex": 3}`, "response.optionIndex"},
		{"too few matches", testapp.BuildMatch(), `{"matches": ["one"]}`, "response.matches"},
		{"one tile used for every pair", testapp.BuildMatch(), `{"matches": ["one", "one", "one", "one"]}`, "response.matches"},
		{"word that is no chip", order, `{"words": ["我喝茶"]}`, "response.words"},
		{"composition of 49 characters", testapp.BuildComposition(), `{"text": "` + strings.Repeat("𧒽", 49) + `"}`, "response.text"},
		{"free answer of 1,001 characters", free, `{"text": "` + strings.Repeat("好", 1001) + `"}`, "response.text"},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, err := exercise.NormalizeResponse(test.content, decodeJSON[contract.AnswerResponse](t, test.response), false)
			assert.Equal(t, test.expectedField, getErrorField(t, err))
		})
	}
}
