package chinese_test

import (
	"flag"
	"os"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tongzhuo/server/internal/chinese"
)

func TestMain(m *testing.M) {
	// Flags on the command line are parsed later, so they still override these.
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "2000", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

// anyText mixes the characters that have special handling with arbitrary code points and invalid UTF-8.
var anyText = rapid.OneOf(
	rapid.StringOf(rapid.OneOf(
		rapid.RuneFrom([]rune("一不儿了得地著乾個年第点0112２9.,:/%． \n。“”\"《》aé😀\u200d𧒽〇")),
		rapid.RuneFrom(nil, unicode.Han),
		rapid.Rune(),
	)),
	rapid.Map(rapid.SliceOf(rapid.Byte()), func(raw []byte) string { return string(raw) }),
)

func TestWordsConcatenateToInput(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := anyText.Draw(t, "text")
		require.Equal(t, text, strings.Join(listTexts(chinese.Annotate(text)), ""))
	})
}

func TestPinyinHasOneElementPerCodePoint(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := anyText.Draw(t, "text")
		readings := rapid.MapOf(rapid.IntRange(-1, 20), rapid.SampledFrom([]string{"r5", "hǎo", "?"})).Draw(t, "readings")
		require.Len(t, chinese.ListNumberedPinyin(chinese.AnnotateWithReadings(text, readings)), utf8.RuneCountInString(text))
	})
}

func TestEverySyllableHasSpokenTone(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, syllable := range chinese.CollectSyllables(chinese.Annotate(anyText.Draw(t, "text"))) {
			require.NotEmpty(t, syllable.SpokenTones.List())
		}
	})
}

func TestSentencesKeepEveryVisibleCharacter(t *testing.T) {
	removeSpaces := func(text string) string { return strings.Join(strings.Fields(text), "") }
	rapid.Check(t, func(t *rapid.T) {
		text := strings.ToValidUTF8(anyText.Draw(t, "text"), "")
		require.Equal(t, removeSpaces(text), removeSpaces(strings.Join(chinese.SplitSentences(text), "")))
	})
}
