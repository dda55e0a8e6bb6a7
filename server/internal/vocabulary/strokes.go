package vocabulary

import (
	"archive/zip"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"sync"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
)

// strokeArchive is written by cmd/pack-strokes. Its licence is data/ARPHICPL.TXT.
//
//go:embed data/strokes.zip
var strokeArchive string

var openStrokeArchive = sync.OnceValues(func() (*zip.Reader, error) {
	return zip.NewReader(strings.NewReader(strokeArchive), int64(len(strokeArchive)))
})

// GetStrokes returns the stroke data of character, or not_found for a rare one.
func GetStrokes(character string) (contract.CharacterStrokes, error) {
	var strokes contract.CharacterStrokes
	if err := requireChinese("character", character); err != nil {
		return strokes, err
	}
	archive, err := openStrokeArchive()
	if err != nil {
		return strokes, fmt.Errorf("open stroke archive: %w", err)
	}
	content, err := fs.ReadFile(archive, character+".json")
	if errors.Is(err, fs.ErrNotExist) {
		return strokes, apperror.NewNotFound("stroke data")
	}
	if err == nil {
		err = json.Unmarshal(content, &strokes)
	}
	if err != nil {
		return strokes, fmt.Errorf("read strokes of %q: %w", character, err)
	}
	return strokes, nil
}
