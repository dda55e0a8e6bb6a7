package practice

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/chinese"
)

func TestHasUnambiguousTones(t *testing.T) {
	expectedByText := map[string]bool{
		"学校": true, "茶": true, "手机": true,
		"水果": false, // third-tone sandhi
		"朋友": false, // neutral tone
		"长":  false, // two readings
		"茶猫": false, // not a word
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, hasUnambiguousTones(text), text)
	}
}

func TestToneChoiceOfOneSyllableOffersTheFourTones(t *testing.T) {
	content := buildToneChoice(word{"茶", "tea"}, rand.New(rand.NewPCG(1, 2)))

	assert.Equal(t, []string{"chā (1)", "chá (2)", "chǎ (3)", "chà (4)"}, content.Options)
	assert.Equal(t, 1, *content.Answer.OptionIndex)
}

func TestToneChoiceKeyPointsAtTheWordsPinyin(t *testing.T) {
	content := buildToneChoice(word{"学校", "school"}, rand.New(rand.NewPCG(1, 2)))

	assert.Equal(t, "xué xiào (2 + 4)", content.Options[*content.Answer.OptionIndex])
}

func TestTonePatternsAreDistinctAndNeverTwoThirdTones(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		tones := []int{1 + random.IntN(4), 1 + random.IntN(4)}
		if slices.Equal(tones, []int{3, 3}) {
			continue
		}
		patterns := listTonePatterns([]chinese.Syllable{{Tone: tones[0]}, {Tone: tones[1]}}, random)

		assert.Contains(t, patterns, tones)
		assert.NotContains(t, patterns, []int{3, 3})
		assert.Len(t, slices.CompactFunc(patterns, slices.Equal), 4)
	}
}
