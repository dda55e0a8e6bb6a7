package exercise

import (
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/speech"
)

func normalizeOpenQuestion(_ contract.ExerciseContent, content *contract.ExerciseContent) error {
	return requireQuestion(*content)
}

func normalizeDialogue(input contract.ExerciseContent, content *contract.ExerciseContent) (err error) {
	if content.Scenario, err = apperror.RequireText("scenario", input.Scenario); err != nil {
		return err
	}
	if input.Dialogue == nil {
		return newRequiredError("dialogue")
	}
	setup := *input.Dialogue
	fields := []struct {
		name  string
		value *string
	}{
		{"dialogue.studentRole", &setup.StudentRole},
		{"dialogue.partnerRole", &setup.PartnerRole},
		{"dialogue.goal", &setup.Goal},
		{"dialogue.openingLine", &setup.OpeningLine},
	}
	for _, field := range fields {
		if *field.value, err = apperror.RequireText(field.name, *field.value); err != nil {
			return err
		}
	}
	content.Dialogue = &setup
	return nil
}

func normalizeSpeaking(input contract.ExerciseContent, content *contract.ExerciseContent) error {
	content.SpeakingMode = input.SpeakingMode
	if content.SpeakingMode == "" {
		return newRequiredError("speakingMode")
	}
	if content.SpeakingMode == contract.SpeakingModeFree {
		return requireQuestion(*content)
	}
	switch syllableCount := len(chinese.CollectSyllables(chinese.Annotate(content.ReferenceText))); {
	case syllableCount == 0:
		return apperror.NewInvalidField("referenceText", apperror.FieldRequired, "must contain Chinese text")
	case syllableCount > speech.MaxSyllableCount:
		return apperror.NewInvalidField("referenceText", apperror.FieldTooLong, "must have at most %d syllables", speech.MaxSyllableCount)
	}
	return nil
}
