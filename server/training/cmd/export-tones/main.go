// Command export-tones writes the tone networks' training data: tones-VARIANT.bin, with each
// clip's syllable rows and then its frame rows as float32, and tones-VARIANT.json, which labels them.
// Variant 0 is the original audio; any other variant seeds an augmentation.
package main

import (
	"encoding/binary"
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"math/rand/v2"
	"os"
	"path/filepath"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/training/dataset"
)

// firstRecordingShare is the share of augmented clips that are analyzed without a pitch profile.
const firstRecordingShare = 0.3

type clipRecord struct {
	// ClipIndex is an index into clips.json.
	ClipIndex  int                    `json:"clipIndex"`
	Syllables  []speech.SyllableLabel `json:"syllables"`
	FrameCount int                    `json:"frameCount"`
	Finals     [][2]int               `json:"finals"`
}

func main() {
	corpusDirectory := flag.String("corpus", "", "directory of the extracted corpus")
	modelDirectory := flag.String("model", "", "directory that holds acoustic.bin")
	outputDirectory := flag.String("output", "", "directory to write to")
	variant := flag.Uint64("variant", 0, "augmentation seed; 0 for none")
	flag.Parse()
	if err := exportTones(*corpusDirectory, *modelDirectory, *outputDirectory, *variant); err != nil {
		log.Fatal(err)
	}
}

func exportTones(corpusDirectory, modelDirectory, outputDirectory string, variant uint64) error {
	clips, err := dataset.Load(corpusDirectory)
	if err != nil {
		return err
	}
	model, err := speech.LoadModel(os.DirFS(modelDirectory), speech.AcousticStage)
	if err != nil {
		return err
	}
	var records []clipRecord
	var inputs []float32
	profiles := map[string]speech.PitchProfile{}
	for index, clip := range clips {
		random := rand.New(rand.NewPCG(variant, uint64(index)))
		utterance, err := alignClip(model, clip, variant != 0, random)
		if err != nil {
			log.Printf("skip %s: %v", clip.Path, err)
			continue
		}
		profile := profiles[clip.Speaker]
		profiles[clip.Speaker] = utterance.UpdateProfile(profile)
		if variant != 0 && random.Float64() < firstRecordingShare {
			profile = speech.PitchProfile{}
		}
		clipInputs := utterance.BuildToneInputs(profile)
		inputs = append(append(inputs, clipInputs.Syllables.Values...), clipInputs.Frames.Values...)
		records = append(records, clipRecord{index, utterance.ListLabels(), clipInputs.Frames.RowCount, clipInputs.Finals})
	}
	labels, err := json.Marshal(records)
	if err != nil {
		return err
	}
	values, err := binary.Append(nil, binary.LittleEndian, inputs)
	if err != nil {
		return err
	}
	prefix := filepath.Join(outputDirectory, fmt.Sprintf("tones-%d", variant))
	if err := os.WriteFile(prefix+".bin", values, 0o600); err != nil {
		return err
	}
	return os.WriteFile(prefix+".json", labels, 0o600)
}

// alignClip keeps the speaker's voice when it augments, so that the pitch profile stays valid.
func alignClip(model *speech.Model, clip dataset.Clip, isAugmented bool, random *rand.Rand) (*speech.Utterance, error) {
	audio, err := clip.ReadAudio()
	if err != nil {
		return nil, err
	}
	reference, err := speech.NewPinyinReference(clip.Text, clip.Pinyin)
	if err != nil {
		return nil, err
	}
	if isAugmented {
		audio.Samples = dataset.ChangeRoom(audio.Samples, random)
	}
	return model.Align(audio, reference)
}
