// Command pack-strokes writes the archive of stroke data that internal/vocabulary embeds: the files of the npm
// package hanzi-writer-data, unchanged, for the characters of the commonest words in both scripts.
package main

import (
	"archive/zip"
	"bytes"
	"errors"
	"flag"
	"io/fs"
	"log"
	"maps"
	"os"
	"path/filepath"
	"slices"

	"tongzhuo/server/internal/chinese"
)

const commonWordCount = 25_000

func main() {
	packageDirectory := flag.String("package", "", "directory of the npm package hanzi-writer-data (required)")
	output := flag.String("output", "internal/vocabulary/data/strokes.zip", "output file")
	flag.Parse()
	if err := packStrokes(*packageDirectory, *output); err != nil {
		log.Fatal(err)
	}
}

func packStrokes(packageDirectory, output string) error {
	if _, err := os.Stat(filepath.Join(packageDirectory, "一.json")); err != nil {
		return err
	}
	characters := map[rune]bool{}
	for _, entry := range chinese.ListCommonEntries(commonWordCount) {
		for _, character := range entry.Simplified + entry.Traditional {
			characters[character] = true
		}
	}
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, character := range slices.Sorted(maps.Keys(characters)) {
		name := string(character) + ".json"
		content, err := os.ReadFile(filepath.Join(packageDirectory, name))
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return err
		}
		file, err := writer.Create(name)
		if err != nil {
			return err
		}
		if _, err := file.Write(content); err != nil {
			return err
		}
	}
	if err := writer.Close(); err != nil {
		return err
	}
	return os.WriteFile(output, archive.Bytes(), 0o600)
}
