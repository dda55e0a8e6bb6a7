package phoneme

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func splitFinal(t *testing.T, syllable string) Final {
	t.Helper()
	_, final, err := Split(syllable)
	require.NoError(t, err)
	return final
}

func TestSplitUndoesSpellingRules(t *testing.T) {
	for syllable, expected := range map[string][2]string{
		"zhuang": {"zh", "uang"}, "ju": {"j", "ü"}, "xuan": {"x", "üan"}, "lve": {"l", "üe"}, "lu": {"l", "u"},
		"bo": {"b", "uo"}, "wo": {"", "uo"}, "wu": {"", "u"}, "wei": {"", "ui"}, "yi": {"", "i"}, "ying": {"", "ing"},
		"you": {"", "iu"}, "yong": {"", "iong"}, "yun": {"", "ün"}, "er": {"", "er"}, "ng": {"", "eng"},
	} {
		initial, final, err := Split(syllable)

		require.NoError(t, err)
		assert.Equal(t, expected, [2]string{initial.String(), final.String()}, syllable)
	}
}

func TestSplitSeparatesTheThreeVowelsSpelledI(t *testing.T) {
	finals := map[Final]bool{splitFinal(t, "ji"): true, splitFinal(t, "zi"): true, splitFinal(t, "zhi"): true}

	assert.Len(t, finals, 3)
}

func TestSplitRejectsAnUnknownFinal(t *testing.T) {
	_, _, err := Split("blah")

	assert.ErrorContains(t, err, `"blah"`)
}

func TestStatesAreNumberedWithoutGapsOrOverlap(t *testing.T) {
	states := []int{SilenceState}
	for initial := range Initial(InitialCount) {
		states = append(states, initial.ListStates()...)
	}
	for final := range Final(FinalCount) {
		states = append(states, final.ListStates()...)
	}

	require.Len(t, states, StateCount)
	for index, state := range states {
		assert.Equal(t, index, state)
	}
}

func TestOnlyErhuaMayDropAFinalsEnding(t *testing.T) {
	expected, heard := splitFinal(t, "dian"), splitFinal(t, "dia")

	assert.True(t, expected.Accepts(heard, true))
	assert.False(t, expected.Accepts(heard, false))
}
