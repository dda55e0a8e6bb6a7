// Command export-frames writes the acoustic model's training data: frames-VARIANT.bin, with
// every clip's mel bands as one byte each, and clips.json, which describes the clips.
// Variant 0 is the original audio; any other variant seeds an augmentation.
package main

import (
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"math"
	"math/rand/v2"
	"os"
	"path/filepath"

	"tongzhuo/server/internal/speech/dsp"
	"tongzhuo/server/internal/speech/phoneme"
	"tongzhuo/server/training/dataset"
)

// stepsPerDecibel is the resolution of the exported bands. dsp.FloorDecibels maps to 0.
const stepsPerDecibel = 3

type clipRecord struct {
	Set        string            `json:"set"`
	Speaker    string            `json:"speaker"`
	Split      dataset.Split     `json:"split"`
	Fold       int               `json:"fold"`
	FrameCount int               `json:"frameCount"`
	States     [][2][]int        `json:"states"` // per syllable: the initial's and the final's
	Columns    map[string]string `json:"columns"`
}

func main() {
	corpusDirectory := flag.String("corpus", "", "directory of the extracted corpus")
	outputDirectory := flag.String("output", "", "directory to write to")
	variant := flag.Uint64("variant", 0, "augmentation seed; 0 for none")
	flag.Parse()
	if err := exportFrames(*corpusDirectory, *outputDirectory, *variant); err != nil {
		log.Fatal(err)
	}
}

func exportFrames(corpusDirectory, outputDirectory string, variant uint64) error {
	clips, err := dataset.Load(corpusDirectory)
	if err != nil {
		return err
	}
	var records []clipRecord
	var frames []byte
	for index, clip := range clips {
		audio, err := clip.ReadAudio()
		if err != nil {
			return fmt.Errorf("read %s: %w", clip.Path, err)
		}
		states, err := listStates(clip.Pinyin)
		if err != nil {
			return fmt.Errorf("parse the pinyin of %s: %w", clip.Path, err)
		}
		if variant != 0 {
			audio.Samples = dataset.Augment(audio.Samples, rand.New(rand.NewPCG(variant, uint64(index))))
		}
		spectrum := dsp.ComputeSpectrum(audio.Samples)
		// An even frame count keeps every clip aligned with the network's stride of two.
		frameCount := len(spectrum.Energy) &^ 1
		for _, decibels := range spectrum.Bands[:frameCount*dsp.BandCount] {
			steps := math.Round(float64(decibels-dsp.FloorDecibels) * stepsPerDecibel)
			frames = append(frames, byte(min(steps, math.MaxUint8)))
		}
		records = append(records, clipRecord{clip.Set, clip.Speaker, clip.Split, clip.Fold, frameCount, states, clip.Columns})
	}
	index, err := json.Marshal(records)
	if err != nil {
		return err
	}
	if err := os.WriteFile(filepath.Join(outputDirectory, "clips.json"), index, 0o600); err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(outputDirectory, fmt.Sprintf("frames-%d.bin", variant)), frames, 0o600)
}

func listStates(pinyin []string) ([][2][]int, error) {
	var states [][2][]int
	for _, syllable := range pinyin {
		initial, final, err := phoneme.Split(syllable[:len(syllable)-1])
		if err != nil {
			return nil, err
		}
		states = append(states, [2][]int{append([]int{}, initial.ListStates()...), final.ListStates()})
	}
	return states, nil
}
