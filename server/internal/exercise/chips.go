package exercise

import (
	"maps"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

// annotateChips reads each chip of a sentence-building exercise as it is read in the sentence:
// alone, a chip such as 得 or 只 would get its commonest reading.
func annotateChips(annotations contract.Annotations, content contract.ExerciseContent) {
	chips := content.Answer.Orders[0]
	sentence := strings.Join(chips, "")
	sentenceReadings := GetReadings(content, sentence)
	offsets := make([]int, len(chips)+1)
	for chipIndex, chip := range chips {
		offsets[chipIndex+1] = offsets[chipIndex] + utf8.RuneCountInString(chip)
		for index, pinyin := range GetReadings(content, chip) {
			sentenceReadings[offsets[chipIndex]+index] = pinyin
		}
	}
	pinyin := chinese.ListNumberedPinyin(chinese.AnnotateWithReadings(sentence, sentenceReadings))

	inContext := contract.Annotations{}
	inContext.AddWithReadings(sentence, sentenceReadings)
	for chipIndex, chip := range chips {
		chipReadings := map[int]string{}
		for index, character := range []rune(chip) {
			if chinese.IsHan(character) {
				chipReadings[index] = pinyin[offsets[chipIndex]+index]
			}
		}
		inContext.AddWithReadings(chip, chipReadings)
	}
	maps.Copy(annotations, inContext)
}
