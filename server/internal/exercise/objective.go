package exercise

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
)

const (
	minOptions = 2
	maxOptions = 6
	minPairs   = 2
)

func normalizeTrueFalse(input contract.ExerciseContent, content *contract.ExerciseContent) error {
	if input.Answer == nil || input.Answer.Value == nil {
		return newRequiredError("answer.value")
	}
	content.Answer = &contract.AnswerKey{Value: input.Answer.Value}
	return requireQuestion(*content)
}

func normalizeChoice(input contract.ExerciseContent, content *contract.ExerciseContent) error {
	options, err := trimTexts("options", input.Options)
	if err != nil {
		return err
	}
	if len(options) < minOptions || len(options) > maxOptions {
		return apperror.NewInvalidField("options", apperror.FieldOutOfRange, "must have %d to %d entries", minOptions, maxOptions)
	}
	for index, option := range options {
		if slices.Contains(options[:index], option) {
			return apperror.NewInvalidField(fmt.Sprintf("options.%d", index), apperror.FieldDuplicate, "repeats an earlier option")
		}
	}
	if input.Answer == nil || input.Answer.OptionIndex == nil {
		return newRequiredError("answer.optionIndex")
	}
	if *input.Answer.OptionIndex >= len(options) {
		return apperror.NewInvalidField("answer.optionIndex", apperror.FieldOutOfRange, "must be less than %d", len(options))
	}
	content.Options = options
	content.Answer = &contract.AnswerKey{OptionIndex: input.Answer.OptionIndex}
	return requireQuestion(*content)
}

func normalizeMatch(input contract.ExerciseContent, content *contract.ExerciseContent) error {
	if len(input.Pairs) < minPairs {
		return apperror.NewInvalidField("pairs", apperror.FieldTooShort, "must have at least %d entries", minPairs)
	}
	for index, pair := range input.Pairs {
		pair.Left, pair.Right, pair.LeftImageURL = strings.TrimSpace(pair.Left), strings.TrimSpace(pair.Right), ""
		if pair.Left == "" && pair.LeftImageID == uuid.Nil && pair.LeftPicture == "" {
			return newRequiredError(fmt.Sprintf("pairs.%d.left", index))
		}
		if pair.Right == "" {
			return newRequiredError(fmt.Sprintf("pairs.%d.right", index))
		}
		// Two identical left tiles would leave the student to guess which one takes which right tile.
		isSameTile := func(other contract.Pair) bool {
			return other.Left == pair.Left && other.LeftImageID == pair.LeftImageID && other.LeftPicture == pair.LeftPicture
		}
		if slices.ContainsFunc(content.Pairs, isSameTile) {
			return apperror.NewInvalidField(fmt.Sprintf("pairs.%d.left", index), apperror.FieldDuplicate, "repeats an earlier tile")
		}
		content.Pairs = append(content.Pairs, pair)
	}
	return nil
}

func normalizeOrder(input contract.ExerciseContent, content *contract.ExerciseContent) error {
	if input.Answer == nil || len(input.Answer.Orders) == 0 {
		return newRequiredError("answer.orders")
	}
	var orders []contract.WordOrder
	for index, order := range input.Answer.Orders {
		field := fmt.Sprintf("answer.orders.%d", index)
		words, err := trimTexts(field, order)
		if err != nil {
			return err
		}
		if index > 0 && !slices.Equal(sortWords(words), sortWords(orders[0])) {
			return apperror.NewInvalidField(field, apperror.FieldInvalid, "must have the same words as answer.orders.0")
		}
		orders = append(orders, words)
	}
	if !hasWrongOrder(orders) {
		return apperror.NewInvalidField("answer.orders", apperror.FieldInvalid, "must leave at least one order of the words wrong")
	}
	content.Answer = &contract.AnswerKey{Orders: orders}
	return nil
}

// hasWrongOrder reports whether swapping two chips gives an order that is not accepted,
// which lets the app show a shuffle that is not already an answer.
func hasWrongOrder(orders []contract.WordOrder) bool {
	for first := range orders[0] {
		for second := range first {
			swapped := slices.Clone(orders[0])
			swapped[first], swapped[second] = swapped[second], swapped[first]
			if !isAcceptedOrder(orders, swapped) {
				return true
			}
		}
	}
	return false
}

// isAcceptedOrder compares sentences rather than chips, so chips with the same text are interchangeable.
func isAcceptedOrder(orders []contract.WordOrder, words []string) bool {
	sentence := strings.Join(words, "")
	return slices.ContainsFunc(orders, func(order contract.WordOrder) bool { return strings.Join(order, "") == sentence })
}

func sortWords(words []string) []string { return slices.Sorted(slices.Values(words)) }

// requireQuestion refuses an exercise that gives the student nothing to read or hear.
func requireQuestion(content contract.ExerciseContent) error {
	if content.Prompt+content.PromptKey+content.ReferenceText+content.AudioText == "" && content.PromptAudioID == uuid.Nil {
		return newRequiredError("prompt")
	}
	return nil
}
