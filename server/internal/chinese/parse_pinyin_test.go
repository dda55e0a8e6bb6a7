package chinese_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/chinese"
)

var typedPinyinCases = map[string]string{
	"lv4": "lv4", "lu:4": "lv4", "lǜ": "lv4", "Lǜ": "lv4", "lu\u0308\u0300": "lv4",
	"rènao": "re4 nao5", "dàngāo": "dan4 gao1", "xī'ān": "xi1 an1", "xīān": "xi1 an1", "xiān": "xian1",
	"ni3hao3": "ni3 hao3", "nǐ hǎo": "ni3 hao3", "Nĭ hăo!": "ni3 hao3", "ｎｉ３　ｈａｏ３": "ni3 hao3",
	"yìdiǎnr": "yi4 dian3 r5", "yi4dianr3": "yi4 dian3 r5", "nǚ'ér": "nv3 er2", "jü3": "ju3", "peng2you": "peng2 you5",
}

func TestParsePinyinAcceptsEveryCommonSpelling(t *testing.T) {
	for typed, expected := range typedPinyinCases {
		syllables, err := chinese.ParsePinyin(typed)

		require.NoError(t, err, typed)
		assert.Equal(t, expected, chinese.FormatNumbered(syllables), typed)
	}
}

func TestParsePinyinRejectsOtherText(t *testing.T) {
	for _, typed := range []string{"", " ", "apple", "ni7", "你好", "3"} {
		_, err := chinese.ParsePinyin(typed)

		assert.ErrorIs(t, err, chinese.ErrInvalidPinyin, typed)
	}
}

func TestFormatMarkedPlacesToneMarksAndApostrophes(t *testing.T) {
	for typed, expected := range map[string]string{"liu2": "liú", "gui4": "guì", "lve4": "lüè", "xi1an1": "xī'ān", "gou3": "gǒu"} {
		syllables, err := chinese.ParsePinyin(typed)

		require.NoError(t, err)
		assert.Equal(t, expected, chinese.FormatMarked(syllables))
	}
}

func FuzzParsePinyin(f *testing.F) {
	for typed := range typedPinyinCases {
		f.Add(typed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		syllables, err := chinese.ParsePinyin(typed)
		if err != nil {
			require.ErrorIs(t, err, chinese.ErrInvalidPinyin)
			return
		}
		reparsed, err := chinese.ParsePinyin(chinese.FormatNumbered(syllables))
		require.NoError(t, err)
		require.Equal(t, syllables, reparsed)
	})
}
