package main

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/test/testspeech"
)

const header = "path\tspeaker\ttext\tpinyin\n"

// runManifest scores a manifest that lies beside ma4.wav and returns the output's lines.
func runManifest(t *testing.T, manifest string) []string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "ma4.wav"), testspeech.Synthesize(t, "ma4"), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "set.tsv"), []byte(manifest), 0o600))
	var output bytes.Buffer
	require.NoError(t, scoreManifest(filepath.Join(directory, "set.tsv"), &output))
	return strings.Split(strings.TrimSuffix(output.String(), "\n"), "\n")
}

func TestPrintsAResultOrAnErrorForEachRowInOrder(t *testing.T) {
	lines := runManifest(t, header+"missing.wav\ta\t骂\tma4\nma4.wav\ta\t\tma4\nma4.wav\ta\t骂\tblah\n")

	require.Len(t, lines, 3)
	assert.JSONEq(t, `{"error":"invalid_audio"}`, lines[0])
	var result speech.Result
	require.NoError(t, json.Unmarshal([]byte(lines[1]), &result))
	assert.Equal(t, "mà", result.Syllables[0].Pinyin)
	assert.JSONEq(t, `{"error":"invalid_pinyin"}`, lines[2])
}

func TestBuildsEachProfileFromThatSpeakersEarlierRows(t *testing.T) {
	lines := runManifest(t, header+"ma4.wav\ta\t马\tma3\nma4.wav\tb\t马\tma3\nma4.wav\ta\t马\tma3\n")

	assert.Equal(t, lines[0], lines[1])
	assert.NotEqual(t, lines[0], lines[2])
}

func TestReadsAManifestSavedOnWindows(t *testing.T) {
	manifest := header + "ma4.wav\ta\t“骂”\tma4\n"

	assert.Equal(t, runManifest(t, manifest), runManifest(t, "\uFEFF"+strings.ReplaceAll(manifest, "\n", "\r\n")))
}

func TestRejectsAManifestWithoutAHeader(t *testing.T) {
	path := filepath.Join(t.TempDir(), "set.tsv")
	require.NoError(t, os.WriteFile(path, []byte("ma4.wav\ta\t骂\tma4\n"), 0o600))

	assert.ErrorContains(t, scoreManifest(path, &bytes.Buffer{}), "expected the columns path and pinyin")
}
