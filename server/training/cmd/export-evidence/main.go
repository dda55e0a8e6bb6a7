// Command export-evidence writes evidence.jsonl, the input of calibrate.py. Each speaker who has
// a fold is measured by the model that left them out, and other calibration natives by the final one.
package main

import (
	"bytes"
	"encoding/json"
	"flag"
	"log"
	"math/rand/v2"
	"os"
	"path/filepath"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/training/dataset"
)

// trial is one recording measured against one reference.
type trial struct {
	ClipIndex int `json:"clipIndex"`
	// Kind is correct, wrongTone, wrongInitial or otherText.
	Kind string `json:"kind"`
	// Row is the substituted syllable of a wrongTone or wrongInitial trial.
	Row      int                    `json:"row"`
	IsNoisy  bool                   `json:"isNoisy"`
	Labels   []speech.SyllableLabel `json:"labels"`
	Evidence speech.Evidence        `json:"evidence"`

	text   string
	pinyin []string
}

func main() {
	corpusDirectory := flag.String("corpus", "", "directory of the extracted corpus")
	workDirectory := flag.String("work", "", "directory that holds models/")
	flag.Parse()
	if err := exportEvidence(*corpusDirectory, *workDirectory); err != nil {
		log.Fatal(err)
	}
}

func exportEvidence(corpusDirectory, workDirectory string) error {
	clips, err := dataset.Load(corpusDirectory)
	if err != nil {
		return err
	}
	models, err := dataset.LoadModels(workDirectory, speech.ToneStage)
	if err != nil {
		return err
	}
	var output bytes.Buffer
	encoder, inventory := json.NewEncoder(&output), dataset.CollectInventory(clips)
	for _, isNoisy := range []bool{false, true} {
		profiles := map[string]speech.PitchProfile{}
		for index, clip := range clips {
			if clip.Split != dataset.Learner && clip.Split != dataset.Calibration {
				continue
			}
			audio, err := clip.ReadAudio()
			if err != nil {
				return err
			}
			random := rand.New(rand.NewPCG(1, uint64(index)))
			if isNoisy {
				audio.Samples = dataset.AddNoise(audio.Samples, dataset.EvaluationSNR, random)
			}
			model, profile := models[clip.Fold], profiles[clip.Speaker]
			for _, current := range listTrials(clip, clips, inventory, random) {
				utterance, err := alignTrial(model, audio, current)
				if err != nil {
					continue // The engine refuses it before any calibration applies.
				}
				if current.Kind == "correct" {
					profiles[clip.Speaker] = utterance.UpdateProfile(profile)
				}
				current.ClipIndex, current.IsNoisy = index, isNoisy
				current.Labels, current.Evidence = utterance.ListLabels(), model.CollectEvidence(utterance, profile)
				if err := encoder.Encode(current); err != nil {
					return err
				}
			}
		}
	}
	return os.WriteFile(filepath.Join(workDirectory, "evidence.jsonl"), output.Bytes(), 0o600)
}

func alignTrial(model *speech.Model, audio speech.Audio, current trial) (*speech.Utterance, error) {
	reference, err := speech.NewPinyinReference(current.text, current.pinyin)
	if err != nil {
		return nil, err
	}
	return model.Align(audio, reference)
}

// listTrials returns every substitution for a word, and one of each kind for a native's sentence.
func listTrials(clip dataset.Clip, clips []dataset.Clip, inventory map[string]bool, random *rand.Rand) []trial {
	other := dataset.DrawOtherText(clip, clips, random)
	trials := []trial{
		{Kind: "correct", text: clip.Text, pinyin: clip.Pinyin},
		{Kind: "otherText", text: other.Text, pinyin: other.Pinyin},
	}
	if clip.Split == dataset.Learner {
		return trials
	}
	appendSubstitutions := func(kind string, substitutions []dataset.Substitution) {
		if !clip.IsWord() && len(substitutions) > 0 {
			substitutions = []dataset.Substitution{substitutions[random.IntN(len(substitutions))]}
		}
		for _, substitution := range substitutions {
			trials = append(trials, trial{Kind: kind, Row: substitution.Row, text: clip.Text, pinyin: substitution.Pinyin})
		}
	}
	appendSubstitutions("wrongTone", dataset.ListWrongTones(clip.Pinyin))
	appendSubstitutions("wrongInitial", dataset.ListConfusableInitials(clip.Pinyin, inventory))
	return trials
}
