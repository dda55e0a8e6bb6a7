// Package dataset loads the speech corpus, splits it by speaker and augments its recordings.
package dataset

import (
	"hash/crc32"
	"path/filepath"
	"strings"

	"tongzhuo/server/internal/speechcorpus"
)

// Split says what a speaker's recordings are used for.
type Split string

const (
	// Train speakers are natives who train the networks.
	Train Split = "train"
	// Calibration speakers are natives who set the thresholds and train no network.
	Calibration Split = "calibration"
	// Test speakers are natives who only appear in the evaluation.
	Test Split = "test"
	// Learner speakers have expert labels and are cross-validated by Clip.Fold.
	Learner Split = "learner"

	// FoldCount is the number of cross-validation folds over speakers.
	FoldCount = 4
	// NoFold is the fold of a speaker who is not cross-validated.
	NoFold = -1

	// EvaluationSNR is the signal-to-noise ratio, in decibels, of the noisy condition.
	EvaluationSNR = 15

	// Speakers with more clips than this always train, so holding speakers out costs little data.
	maxHeldOutClipCount = 25
)

var setNames = []string{"cmn-syllables", "cmn-words", "aishell3", "common-voice", "ompal", "commons-words"}

// Clip is one recording of the corpus.
type Clip struct {
	speechcorpus.Row
	Set   string
	Split Split
	// Fold is the speaker's cross-validation fold, or NoFold. Learners have one, and so do the few
	// speakers who set the thresholds for words, because no others remain to test those on.
	Fold int
}

// IsWord reports whether the clip comes from a set of isolated words or syllables.
func (c Clip) IsWord() bool {
	return c.Set == "commons-words" || strings.HasPrefix(c.Set, "cmn-")
}

// Load reads every manifest in corpusDirectory, in a fixed order.
func Load(corpusDirectory string) ([]Clip, error) {
	var clips []Clip
	for _, set := range setNames {
		rows, err := speechcorpus.ReadManifest(filepath.Join(corpusDirectory, set+".tsv"))
		if err != nil {
			return nil, err
		}
		clipCounts, speakerIndexes := map[string]int{}, map[string]int{}
		for _, row := range rows {
			if clipCounts[row.Speaker] == 0 {
				speakerIndexes[row.Speaker] = len(speakerIndexes)
			}
			clipCounts[row.Speaker]++
		}
		for _, row := range rows {
			clip := Clip{Row: row, Set: set, Split: chooseSplit(set, row.Speaker, clipCounts[row.Speaker]), Fold: NoFold}
			if clip.Split == Learner || set == "commons-words" {
				clip.Fold = speakerIndexes[row.Speaker] % FoldCount
			}
			clips = append(clips, clip)
		}
	}
	return clips, nil
}

func chooseSplit(set, speaker string, clipCount int) Split {
	switch {
	case set == "ompal":
		return Learner
	case set == "commons-words":
		return Calibration
	case set != "common-voice" || clipCount > maxHeldOutClipCount:
		return Train
	}
	bucket := crc32.ChecksumIEEE([]byte(speaker)) % 8
	// The corpus has few women, so a larger share of them is needed for a usable test set.
	isWoman := strings.HasPrefix(speaker, "cv-f")
	switch {
	case bucket == 0 || (isWoman && bucket == 1):
		return Test
	case bucket == 2:
		return Calibration
	default:
		return Train
	}
}
