package speech

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/chinese"
)

func TestNewReferenceExpectsThirdToneSandhi(t *testing.T) {
	assert.Equal(t, 2, buildTestReference(t, "你好").syllables[0].getDefaultTone())
}

func TestNewReferenceMergesErhuaIntoItsHost(t *testing.T) {
	syllables := buildTestReference(t, "一点儿").syllables

	require.Len(t, syllables, 2)
	assert.Equal(t, []character{{"点", "diǎn"}, {"儿", "r"}}, syllables[1].characters)
}

func TestNewReferenceReadsOutANumber(t *testing.T) {
	var characters []character
	for _, expected := range buildTestReference(t, "有25个").syllables {
		characters = append(characters, expected.characters...)
	}

	assert.Equal(t, []character{{"25", "èr"}, {"", "shí"}, {"", "wǔ"}}, characters[1:4])
}

func TestNewReferenceRejectsTextWithoutChinese(t *testing.T) {
	_, err := NewReference(chinese.Annotate("hello!"))

	requireCode(t, CodeEmptyReference, err)
}

func TestNewReferenceRejectsTextPastTheLimit(t *testing.T) {
	_, err := NewReference(chinese.Annotate(strings.Repeat("茶", MaxSyllableCount+1)))

	requireCode(t, CodeReferenceTooLong, err)
}

func TestNewPinyinReferenceUsesTheGivenReading(t *testing.T) {
	reference, err := NewPinyinReference("行。", []string{"hang2"})

	require.NoError(t, err)
	assert.Equal(t, []character{{"行", "háng"}}, reference.syllables[0].characters)
}

func TestNewPinyinReferenceAcceptsBarePinyin(t *testing.T) {
	reference, err := NewPinyinReference("", []string{"ma3"})

	require.NoError(t, err)
	assert.Equal(t, []character{{"", "mǎ"}}, reference.syllables[0].characters)
}

func TestNewPinyinReferenceRejectsAMissingSyllable(t *testing.T) {
	_, err := NewPinyinReference("你好", []string{"ni3"})

	requireCode(t, CodeInvalidPinyin, err)
}
