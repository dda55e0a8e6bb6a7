package exercise

import (
	"slices"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

// PathSigner turns a file id into the path that serves it.
type PathSigner interface {
	SignPath(id uuid.UUID, kind contract.FileKind) string
}

// Present returns the API form of an exercise, with its pinyin and signed file paths.
func Present(row model.Exercise, signer PathSigner) contract.Exercise {
	content := row.Content
	content.PromptAudioURL = signer.SignPath(content.PromptAudioID, contract.FileKindAudio)
	content.Pairs = slices.Clone(content.Pairs)
	for index := range content.Pairs {
		content.Pairs[index].LeftImageURL = signer.SignPath(content.Pairs[index].LeftImageID, contract.FileKindImage)
	}
	return contract.Exercise{ExerciseContent: content, ID: row.ID, OwnerID: row.OwnerID, MaxScore: MaxScore, Annotations: Annotate(content)}
}

// PresentAll is Present for each row.
func PresentAll(rows []model.Exercise, signer PathSigner) []contract.Exercise {
	exercises := make([]contract.Exercise, len(rows))
	for index, row := range rows {
		exercises[index] = Present(row, signer)
	}
	return exercises
}

// PresentWithoutKey is Present with nothing that gives the answer away: the chips and the right
// tiles are sorted, so their order says nothing about the key.
func PresentWithoutKey(row model.Exercise, signer PathSigner) contract.Exercise {
	content := &row.Content
	if content.Type == contract.ExerciseTypeOrder {
		content.Options = sortWords(content.Answer.Orders[0])
	}
	rightTiles := sortWords(listRightTiles(*content))
	content.Pairs = slices.Clone(content.Pairs)
	for index := range content.Pairs {
		content.Pairs[index].Right = rightTiles[index]
	}
	content.Answer, content.Explanation = nil, ""
	texts := ListTexts(*content)
	content.Readings = slices.DeleteFunc(slices.Clone(content.Readings), func(reading contract.ReadingOverride) bool {
		return !slices.Contains(texts, reading.Text)
	})
	presented := Present(row, signer)
	presented.IsKeyWithheld = true
	return presented
}

// Annotate returns the words and pinyin of each string in content, with the teacher's readings.
func Annotate(content contract.ExerciseContent) contract.Annotations {
	annotations := contract.Annotations{}
	for _, text := range ListTexts(content) {
		annotations.AddWithReadings(text, GetReadings(content, text))
	}
	if content.Answer != nil && len(content.Answer.Orders) > 0 {
		annotateChips(annotations, content)
	}
	return annotations
}

// GetReadings returns the teacher's readings of one string, by code point index.
func GetReadings(content contract.ExerciseContent, text string) map[int]string {
	readings := map[int]string{}
	for _, reading := range content.Readings {
		if reading.Text == text {
			readings[reading.Index] = reading.Pinyin
		}
	}
	return readings
}
