package speech

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/test/testspeech"
)

// The reference sentence of the tests that score audio.
const (
	sentenceText   = "我们明天去学校"
	sentencePinyin = "wo3 men5 ming2 tian1 qu4 xue2 xiao4"
)

func synthesizeAudio(t testing.TB, pinyin string) Audio {
	t.Helper()
	audio, err := DecodeWAV(testspeech.Synthesize(t, pinyin))
	require.NoError(t, err)
	return audio
}

// scoreSpoken scores synthesized pinyin against text as a learner's first recording.
func scoreSpoken(t testing.TB, text, pinyin string) Result {
	t.Helper()
	result, _, err := Score(synthesizeAudio(t, pinyin), buildTestReference(t, text), PitchProfile{})
	require.NoError(t, err)
	return result
}

func buildTestReference(t testing.TB, text string) Reference {
	t.Helper()
	reference, err := NewReference(chinese.Annotate(text))
	require.NoError(t, err)
	return reference
}

func requireCode(t testing.TB, expected ErrorCode, err error) {
	t.Helper()
	var actual *Error
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expected, actual.Code, actual.Message)
}
