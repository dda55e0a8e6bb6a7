// Package testspeech makes Mandarin recordings for tests. It needs espeak-ng.
package testspeech

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// Synthesize returns a WAV file of numbered pinyin such as "ni2 hao3", with its tones as written.
func Synthesize(t testing.TB, pinyin string) []byte {
	t.Helper()
	data, err := exec.CommandContext(t.Context(), "espeak-ng", "-v", "cmn-latn-pinyin+f3", "-s", "130", "--stdout", pinyin).Output()
	require.NoError(t, err, "run espeak-ng")
	return data
}
