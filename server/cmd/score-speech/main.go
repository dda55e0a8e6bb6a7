// Command score-speech scores every recording of a manifest and prints one JSON line per row:
// the result, or {"error": CODE}.
//
//	go run ./cmd/score-speech MANIFEST
//
// The manifest is tab-separated, with the columns path (relative to the manifest), speaker, text
// (may be empty) and pinyin. A speaker's pitch profile is built from their earlier rows.
package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/internal/speechcorpus"
)

func main() {
	if len(os.Args) != 2 {
		fmt.Fprintln(os.Stderr, "usage: score-speech MANIFEST")
		os.Exit(2)
	}
	if err := scoreManifest(os.Args[1], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "score-speech:", err)
		os.Exit(1)
	}
}

func scoreManifest(path string, output io.Writer) error {
	rows, err := speechcorpus.ReadManifest(path)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(output)
	profiles := map[string]speech.PitchProfile{}
	for _, row := range rows {
		result, profile, err := scoreRow(row, profiles[row.Speaker])
		var line any = result
		if refusal, isRefusal := errors.AsType[*speech.Error](err); isRefusal {
			line = map[string]speech.ErrorCode{"error": refusal.Code}
		} else if err != nil {
			return fmt.Errorf("score %s: %w", row.Path, err)
		}
		// Rows that name no speaker may be by different people.
		if row.Speaker != "" {
			profiles[row.Speaker] = profile
		}
		if err := encoder.Encode(line); err != nil {
			return fmt.Errorf("write result: %w", err)
		}
	}
	return nil
}

func scoreRow(row speechcorpus.Row, profile speech.PitchProfile) (speech.Result, speech.PitchProfile, error) {
	reference, err := speech.NewPinyinReference(row.Text, row.Pinyin)
	if err != nil {
		return speech.Result{}, profile, err
	}
	audio, err := row.ReadAudio()
	if err != nil {
		return speech.Result{}, profile, err
	}
	return speech.Score(audio, reference, profile)
}
