package exercise

import (
	"slices"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
)

// CorrectKey returns content with the correction's response as a right answer. Its options, tiles
// and chips stay the same, so every stored response can be scored against the new key.
// The explanation is dropped if the previous answer is no longer right.
func CorrectKey(content contract.ExerciseContent, correction contract.KeyCorrection) (contract.ExerciseContent, error) {
	if !IsObjective(content.Type) || correction.Response.Skipped != "" {
		return content, apperror.NewInvalidField("response", apperror.FieldInvalid, "must answer an exercise that has a key")
	}
	response, err := NormalizeResponse(content, correction.Response, false)
	if err != nil {
		return content, err
	}
	previousAnswer := buildRightResponse(content)
	switch content.Type {
	case contract.ExerciseTypeMatch:
		content.Pairs = slices.Clone(content.Pairs)
		for index, right := range response.Matches {
			content.Pairs[index].Right = right
		}
	case contract.ExerciseTypeOrder:
		orders := content.Answer.Orders
		if len(response.Words) != len(orders[0]) {
			return content, apperror.NewInvalidField("response.words", apperror.FieldInvalid, "must use all %d words", len(orders[0]))
		}
		if !correction.KeepsAcceptedOrders {
			orders = nil
		}
		if !isAcceptedOrder(orders, response.Words) {
			orders = append(slices.Clone(orders), response.Words)
		}
		content.Answer = &contract.AnswerKey{Orders: orders}
	default:
		content.Answer = &contract.AnswerKey{Value: response.Value, OptionIndex: response.OptionIndex}
	}
	if *Score(content, previousAnswer) < MaxScore {
		content.Explanation = ""
	}
	return Normalize(content)
}

// buildRightResponse returns the response that an objective exercise shows as its answer.
func buildRightResponse(content contract.ExerciseContent) contract.AnswerResponse {
	switch content.Type {
	case contract.ExerciseTypeMatch:
		return contract.AnswerResponse{Matches: database.MapRows(content.Pairs, func(pair contract.Pair) string { return pair.Right })}
	case contract.ExerciseTypeOrder:
		return contract.AnswerResponse{Words: content.Answer.Orders[0]}
	default:
		return contract.AnswerResponse{Value: content.Answer.Value, OptionIndex: content.Answer.OptionIndex}
	}
}
