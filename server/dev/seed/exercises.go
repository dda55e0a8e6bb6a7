package seed

import (
	"slices"
	"strings"

	"tongzhuo/server/internal/contract"
)

func buildChoice(prompt, text string, rightIndex int, explanation string, options ...string) contract.ExerciseContent {
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeChoice, Skill: contract.SkillRead, Prompt: prompt, ReferenceText: text,
		Options: options, Answer: &contract.AnswerKey{OptionIndex: &rightIndex}, Explanation: explanation,
	}
}

func buildTrueFalse(statement, text string, isTrue bool, explanation string) contract.ExerciseContent {
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeTruefalse, Skill: contract.SkillRead, Prompt: statement, ReferenceText: text,
		Answer: &contract.AnswerKey{Value: &isTrue}, Explanation: explanation,
	}
}

// convertToListening has the student hear an exercise's text instead of reading it.
func convertToListening(content contract.ExerciseContent) contract.ExerciseContent {
	content.Skill, content.AudioText, content.ReferenceText = contract.SkillListen, content.ReferenceText, ""
	return content
}

// buildMatch takes each pair as two consecutive strings.
func buildMatch(prompt string, tiles ...string) contract.ExerciseContent {
	content := contract.ExerciseContent{Type: contract.ExerciseTypeMatch, Skill: contract.SkillRead, Prompt: prompt}
	for pair := range slices.Chunk(tiles, 2) {
		content.Pairs = append(content.Pairs, contract.Pair{Left: pair[0], Right: pair[1]})
	}
	return content
}

// buildPictureMatch takes each pair as the name of a bundled picture followed by its word.
func buildPictureMatch(tiles ...string) contract.ExerciseContent {
	content := buildMatch("", tiles...)
	for index, pair := range content.Pairs {
		content.Pairs[index] = contract.Pair{LeftPicture: pair.Left, Right: pair.Right}
	}
	return content
}

// buildOrder takes each accepted order as words separated by spaces.
func buildOrder(meaning, explanation string, orders ...string) contract.ExerciseContent {
	content := contract.ExerciseContent{
		Type: contract.ExerciseTypeOrder, Skill: contract.SkillWrite, Prompt: meaning, Answer: &contract.AnswerKey{}, Explanation: explanation,
	}
	for _, order := range orders {
		content.Answer.Orders = append(content.Answer.Orders, strings.Fields(order))
	}
	return content
}
