package testapp

import (
	"bytes"
	"image"
	"image/png"
	"math"
	"time"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/speech"
)

// CompositionText is a valid composition of three sentences.
const CompositionText = "我去了公园星期六，在那里看见了很多老朋友。那天的天气很好，公园里的人也很多。回家的路上我在书店买了一个书。"

// BuildChoice returns a choice exercise whose right option is the first.
func BuildChoice() contract.ExerciseContent {
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeChoice, Skill: contract.SkillRead, Prompt: "What does this word mean?",
		ReferenceText: "咖啡", Options: []string{"coffee", "tea", "water"}, Answer: &contract.AnswerKey{OptionIndex: new(0)},
	}
}

// ChooseOption returns a response to a choice exercise.
func ChooseOption(index int) contract.AnswerResponse {
	return contract.AnswerResponse{OptionIndex: &index}
}

// BuildMatch returns a matching exercise of four pairs.
func BuildMatch() contract.ExerciseContent {
	return contract.ExerciseContent{Type: contract.ExerciseTypeMatch, Skill: contract.SkillRead, Pairs: []contract.Pair{
		{Left: "一", Right: "one"}, {Left: "二", Right: "two"}, {Left: "三", Right: "three"}, {Left: "四", Right: "four"},
	}}
}

// BuildOrder returns a sentence-building exercise that accepts these orders.
func BuildOrder(orders ...contract.WordOrder) contract.ExerciseContent {
	return contract.ExerciseContent{Type: contract.ExerciseTypeOrder, Skill: contract.SkillWrite, Answer: &contract.AnswerKey{Orders: orders}}
}

// BuildComposition returns a composition exercise.
func BuildComposition() contract.ExerciseContent {
	return contract.ExerciseContent{Type: contract.ExerciseTypeComposition, Skill: contract.SkillWrite, Prompt: "Write about your weekend."}
}

// BuildPNG returns a transparent image.
func BuildPNG(width, height int) []byte {
	var buffer bytes.Buffer
	_ = png.Encode(&buffer, image.NewAlpha(image.Rect(0, 0, width, height))) // A bytes.Buffer accepts every write.
	return buffer.Bytes()
}

// BuildWAV returns a mono 16 kHz recording of a 220 Hz tone.
func BuildWAV(duration time.Duration) []byte {
	const sampleRate = 16000
	samples := make([]float32, int(duration.Seconds()*sampleRate))
	for index := range samples {
		samples[index] = float32(0.25 * math.Sin(2*math.Pi*220*float64(index)/sampleRate))
	}
	return speech.EncodeWAV(speech.Audio{Samples: samples})
}
