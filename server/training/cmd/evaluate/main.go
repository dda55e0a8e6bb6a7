// Command evaluate prints the accuracy table of docs/speech-engine.md. It scores each speaker
// who has a fold with the model that left them out, and other held-out natives with the final model.
package main

import (
	"flag"
	"fmt"
	"log"
	"math/rand/v2"
	"os"
	"slices"

	"tongzhuo/server/internal/speech"
	"tongzhuo/server/training/dataset"
)

// otherSentenceLimit is the overall score that a recording of another text must stay under.
const otherSentenceLimit = 40

type evaluator struct {
	clips     []dataset.Clip
	models    map[int]*speech.Model
	inventory map[string]bool
}

func main() {
	corpusDirectory := flag.String("corpus", "", "directory of the extracted corpus")
	workDirectory := flag.String("work", "", "directory that holds models/")
	flag.Parse()
	if err := printEvaluation(*corpusDirectory, *workDirectory); err != nil {
		log.Fatal(err)
	}
}

func printEvaluation(corpusDirectory, workDirectory string) error {
	clips, err := dataset.Load(corpusDirectory)
	if err != nil {
		return err
	}
	models, err := dataset.LoadModels(workDirectory, speech.CalibrationStage)
	if err != nil {
		return err
	}
	run := evaluator{clips: clips, models: models, inventory: dataset.CollectInventory(clips)}
	clean, err := run.collectObservations(false)
	if err != nil {
		return err
	}
	noisy, err := run.collectObservations(true)
	if err != nil {
		return err
	}
	_, err = fmt.Fprint(os.Stdout, formatTable(clean, noisy))
	return err
}

func (e evaluator) collectObservations(isNoisy bool) (observations, error) {
	collected := observations{bySpeaker: map[string][]observation{}, profiles: map[string]speech.PitchProfile{}}
	for index, clip := range e.clips {
		if clip.Split == dataset.Train || (clip.Split == dataset.Calibration && !clip.IsWord()) {
			continue
		}
		audio, err := clip.ReadAudio()
		if err != nil {
			return observations{}, err
		}
		// Calibration draws its noise and other sentences with seed 1.
		random := rand.New(rand.NewPCG(2, uint64(index)))
		if isNoisy {
			audio.Samples = dataset.AddNoise(audio.Samples, dataset.EvaluationSNR, random)
		}
		current := &trial{clip: clip, audio: audio, model: e.models[clip.Fold], profile: collected.profiles[clip.Speaker]}
		result, profile, err := current.score(clip.Text, clip.Pinyin)
		current.observe(refusedRate, err != nil)
		switch {
		case clip.Split == dataset.Learner:
			current.observeLearner(result, err)
		case clip.IsWord():
			current.observeNative(nativeWordRate, result)
			current.observeWord(e.inventory)
		default:
			current.observeNative(nativeSentenceRate, result)
		}
		other := dataset.DrawOtherText(clip, e.clips, random)
		otherResult, _, err := current.score(other.Text, other.Pinyin)
		otherMeasure := otherSentenceRate
		if clip.IsWord() {
			otherMeasure = otherWordRate
		}
		current.observe(otherMeasure, err != nil || otherResult.Overall < otherSentenceLimit)
		collected.profiles[clip.Speaker] = profile
		collected.bySpeaker[clip.Speaker] = slices.Concat(collected.bySpeaker[clip.Speaker], current.observations)
	}
	return collected, nil
}
