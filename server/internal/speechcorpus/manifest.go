// Package speechcorpus reads the manifests that list recordings with their text and pinyin.
package speechcorpus

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"tongzhuo/server/internal/speech"
)

// Row is one recording of a manifest.
type Row struct {
	// Path is the WAV file's path, resolved against the manifest's directory.
	Path    string
	Speaker string
	// Text is empty for bare syllables.
	Text string
	// Pinyin has one numbered syllable per Chinese character, before third-tone sandhi.
	Pinyin []string
	// Columns holds every column by its name in the header.
	Columns map[string]string
}

// ReadManifest reads a tab-separated manifest whose header names at least path and pinyin.
// Fields are not quoted: a quotation mark is part of the text.
func ReadManifest(path string) ([]Row, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read manifest: %w", err)
	}
	isLineBreak := func(character rune) bool { return character == '\n' || character == '\r' }
	lines := strings.FieldsFunc(strings.TrimPrefix(string(data), "\uFEFF"), isLineBreak)
	if len(lines) == 0 {
		return nil, fmt.Errorf("manifest %s is empty", path)
	}
	header := strings.Split(lines[0], "\t")
	if !slices.Contains(header, "path") || !slices.Contains(header, "pinyin") {
		return nil, fmt.Errorf("manifest %s has header %q; expected the columns path and pinyin", path, header)
	}
	rows := make([]Row, 0, len(lines)-1)
	for _, line := range lines[1:] {
		rows = append(rows, parseRow(header, strings.Split(line, "\t"), filepath.Dir(path)))
	}
	return rows, nil
}

func parseRow(header, fields []string, directory string) Row {
	columns := make(map[string]string, len(header))
	for index := range min(len(header), len(fields)) {
		columns[header[index]] = fields[index]
	}
	path := columns["path"]
	if !filepath.IsAbs(path) {
		path = filepath.Join(directory, path)
	}
	return Row{
		Path:    path,
		Speaker: columns["speaker"],
		Text:    columns["text"],
		Pinyin:  strings.Fields(columns["pinyin"]),
		Columns: columns,
	}
}

// ReadAudio decodes the row's recording. An unreadable file is an invalid_audio error.
func (r Row) ReadAudio() (speech.Audio, error) {
	data, err := os.ReadFile(r.Path)
	if err != nil {
		return speech.Audio{}, &speech.Error{Code: speech.CodeInvalidAudio, Message: err.Error()}
	}
	return speech.DecodeWAV(data)
}
