// Package exercise validates, scores and presents exercises, and keeps each teacher's Library.
package exercise

import (
	"fmt"
	"slices"
	"strings"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

// typeRules holds what differs between exercise types.
type typeRules struct {
	// normalize copies the type's own fields from input to content and validates the result.
	normalize func(input contract.ExerciseContent, content *contract.ExerciseContent) error
	// normalizeResponse validates a response and keeps only the type's own fields.
	normalizeResponse func(content contract.ExerciseContent, response contract.AnswerResponse, hasAudio bool) (contract.AnswerResponse, error)
	// score is nil for the types that are marked after submit.
	score func(content contract.ExerciseContent, response contract.AnswerResponse) int
}

var rulesByType = map[contract.ExerciseType]typeRules{
	contract.ExerciseTypeTruefalse:   {normalizeTrueFalse, normalizeTrueFalseResponse, scoreTrueFalse},
	contract.ExerciseTypeChoice:      {normalizeChoice, normalizeChoiceResponse, scoreChoice},
	contract.ExerciseTypeMatch:       {normalizeMatch, normalizeMatchResponse, scoreMatch},
	contract.ExerciseTypeOrder:       {normalizeOrder, normalizeOrderResponse, scoreOrder},
	contract.ExerciseTypeFree:        {normalizeOpenQuestion, normalizeFreeResponse, nil},
	contract.ExerciseTypeComposition: {normalizeOpenQuestion, normalizeCompositionResponse, nil},
	contract.ExerciseTypeDialogue:    {normalizeDialogue, normalizeDialogueResponse, nil},
	contract.ExerciseTypeSpeaking:    {normalizeSpeaking, normalizeSpeakingResponse, nil},
}

// Normalize validates an exercise from any source against the ExerciseContent schema and the rules
// of its type. It returns the exercise with trimmed text and without the fields of other types.
func Normalize(input contract.ExerciseContent) (contract.ExerciseContent, error) {
	if err := contract.ValidateSchema("ExerciseContent", input); err != nil {
		return contract.ExerciseContent{}, apperror.NewInvalidFields(contract.ListFieldErrors(err))
	}
	content := contract.ExerciseContent{
		Type:          input.Type,
		Skill:         input.Skill,
		Prompt:        strings.TrimSpace(input.Prompt),
		PromptKey:     input.PromptKey,
		ReferenceText: strings.TrimSpace(input.ReferenceText),
		AudioText:     strings.TrimSpace(input.AudioText),
		PromptAudioID: input.PromptAudioID,
		Explanation:   strings.TrimSpace(input.Explanation),
		Level:         input.Level,
		HidePinyin:    input.HidePinyin,
		DisableLookup: input.DisableLookup,
	}
	if err := rulesByType[input.Type].normalize(input, &content); err != nil {
		return contract.ExerciseContent{}, err
	}
	var err error
	content.Readings, err = normalizeReadings(input.Readings, ListTexts(content))
	return content, err
}

// ListTexts returns each string of an exercise that a student may see.
func ListTexts(content contract.ExerciseContent) []string {
	texts := []string{content.Prompt, content.ReferenceText, content.AudioText, content.Scenario, content.Explanation}
	texts = append(texts, content.Options...)
	for _, pair := range content.Pairs {
		texts = append(texts, pair.Left, pair.Right)
	}
	if content.Answer != nil {
		for _, order := range content.Answer.Orders {
			texts = append(append(texts, order...), strings.Join(order, ""))
		}
	}
	if setup := content.Dialogue; setup != nil {
		texts = append(texts, setup.StudentRole, setup.PartnerRole, setup.Goal, setup.OpeningLine)
	}
	return slices.DeleteFunc(texts, func(text string) bool { return text == "" })
}

// normalizeReadings keeps the overrides whose text is still among texts, and follows its trimming.
func normalizeReadings(readings []contract.ReadingOverride, texts []string) ([]contract.ReadingOverride, error) {
	var kept []contract.ReadingOverride
	for index, reading := range readings {
		if syllables, err := chinese.ParsePinyin(reading.Pinyin); err != nil || len(syllables) != 1 {
			return nil, apperror.NewInvalidField(fmt.Sprintf("readings.%d.pinyin", index), apperror.FieldInvalid, "must be one pinyin syllable")
		}
		trimmed := strings.TrimSpace(reading.Text)
		leadingSpace, _, _ := strings.Cut(reading.Text, trimmed)
		reading.Text, reading.Index = trimmed, reading.Index-len([]rune(leadingSpace))
		if slices.Contains(texts, trimmed) && reading.Index >= 0 && reading.Index < len([]rune(trimmed)) {
			kept = append(kept, reading)
		}
	}
	return kept, nil
}

// trimTexts trims each entry of the list in field and refuses a blank one.
func trimTexts(field string, texts []string) ([]string, error) {
	trimmed := make([]string, len(texts))
	for index, text := range texts {
		var err error
		if trimmed[index], err = apperror.RequireText(fmt.Sprintf("%s.%d", field, index), text); err != nil {
			return nil, err
		}
	}
	return trimmed, nil
}

func newRequiredError(field string) error {
	return apperror.NewInvalidField(field, apperror.FieldRequired, "is required")
}
