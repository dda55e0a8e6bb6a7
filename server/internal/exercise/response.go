package exercise

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
)

const (
	maxFreeLength        = 1000
	minCompositionLength = 50
	// MaxDialogueTurns is the number of turns that a student has in a dialogue.
	MaxDialogueTurns = 10
)

// NormalizeResponse validates a response to content and keeps only the fields of its type.
// hasAudio says whether the answer has a recording.
func NormalizeResponse(content contract.ExerciseContent, response contract.AnswerResponse, hasAudio bool) (contract.AnswerResponse, error) {
	if response.Skipped != "" {
		return contract.AnswerResponse{Skipped: response.Skipped}, nil
	}
	return rulesByType[content.Type].normalizeResponse(content, response, hasAudio)
}

func normalizeTrueFalseResponse(_ contract.ExerciseContent, response contract.AnswerResponse, _ bool) (contract.AnswerResponse, error) {
	if response.Value == nil {
		return response, newRequiredError("response.value")
	}
	return contract.AnswerResponse{Value: response.Value}, nil
}

func normalizeChoiceResponse(content contract.ExerciseContent, response contract.AnswerResponse, _ bool) (contract.AnswerResponse, error) {
	if response.OptionIndex == nil {
		return response, newRequiredError("response.optionIndex")
	}
	if *response.OptionIndex >= len(content.Options) {
		return response, apperror.NewInvalidField("response.optionIndex", apperror.FieldOutOfRange, "must be less than %d", len(content.Options))
	}
	return contract.AnswerResponse{OptionIndex: response.OptionIndex}, nil
}

func normalizeMatchResponse(content contract.ExerciseContent, response contract.AnswerResponse, _ bool) (contract.AnswerResponse, error) {
	if len(response.Matches) != len(content.Pairs) {
		return response, apperror.NewInvalidField("response.matches", apperror.FieldOutOfRange, "must have %d entries", len(content.Pairs))
	}
	chosen := slices.DeleteFunc(slices.Clone(response.Matches), func(text string) bool { return text == "" })
	return contract.AnswerResponse{Matches: response.Matches}, requireDrawnFrom("response.matches", chosen, listRightTiles(content))
}

func normalizeOrderResponse(content contract.ExerciseContent, response contract.AnswerResponse, _ bool) (contract.AnswerResponse, error) {
	if len(response.Words) == 0 {
		return response, newRequiredError("response.words")
	}
	return contract.AnswerResponse{Words: response.Words}, requireDrawnFrom("response.words", response.Words, content.Answer.Orders[0])
}

// requireDrawnFrom refuses chosen unless it uses each of tiles at most once.
func requireDrawnFrom(field string, chosen, tiles []string) error {
	remaining := slices.Clone(tiles)
	for _, text := range chosen {
		index := slices.Index(remaining, text)
		if index < 0 {
			return apperror.NewInvalidField(field, apperror.FieldInvalid, "must use each of the exercise's tiles at most once")
		}
		remaining = slices.Delete(remaining, index, index+1)
	}
	return nil
}

func normalizeFreeResponse(_ contract.ExerciseContent, response contract.AnswerResponse, hasAudio bool) (contract.AnswerResponse, error) {
	text := strings.TrimSpace(response.Text)
	if text == "" && !hasAudio {
		return response, newRequiredError("response.text")
	}
	if utf8.RuneCountInString(text) > maxFreeLength {
		return response, apperror.NewInvalidField("response.text", apperror.FieldTooLong, "must have at most %d characters", maxFreeLength)
	}
	return contract.AnswerResponse{Text: text}, nil
}

func normalizeCompositionResponse(_ contract.ExerciseContent, response contract.AnswerResponse, _ bool) (contract.AnswerResponse, error) {
	text := strings.TrimSpace(response.Text)
	if utf8.RuneCountInString(text) < minCompositionLength {
		return response, apperror.NewInvalidField("response.text", apperror.FieldTooShort, "must have at least %d characters", minCompositionLength)
	}
	return contract.AnswerResponse{Text: text}, nil
}

func normalizeDialogueResponse(_ contract.ExerciseContent, response contract.AnswerResponse, _ bool) (contract.AnswerResponse, error) {
	turns := slices.Clone(response.Turns)
	studentTurnCount := 0
	for index := range turns {
		turn := &turns[index]
		text, err := apperror.RequireText(fmt.Sprintf("response.turns.%d.text", index), turn.Text)
		if err != nil {
			return response, err
		}
		turn.Text, turn.AudioURL = text, ""
		if turn.Role == contract.DialogueTurnRoleUser {
			studentTurnCount++
		}
	}
	if studentTurnCount == 0 || studentTurnCount > MaxDialogueTurns {
		return response, apperror.NewInvalidField("response.turns", apperror.FieldOutOfRange, "must have 1 to %d user turns", MaxDialogueTurns)
	}
	return contract.AnswerResponse{Turns: turns}, nil
}

func normalizeSpeakingResponse(content contract.ExerciseContent, response contract.AnswerResponse, hasAudio bool) (contract.AnswerResponse, error) {
	if content.SpeakingMode == contract.SpeakingModeFree {
		return normalizeFreeResponse(content, response, hasAudio)
	}
	if !hasAudio {
		return response, newRequiredError("audioFileId")
	}
	return contract.AnswerResponse{}, nil
}
