package main

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"maps"
	"math"
	"os"
	"slices"

	"tongzhuo/server/internal/chinese"
)

const (
	// dictionaryScale weighs the dictionary's evidence against the labelled sentences.
	dictionaryScale = 2.0
	epochCount      = 8
	learningRate    = 0.15
	minimumWeight   = 0.02
)

// contextWeights maps a context to the weight that it gives each reading.
type contextWeights map[string]map[string]float64

func (w contextWeights) add(context, reading string, weight float64) {
	if w[context] == nil {
		w[context] = map[string]float64{}
	}
	w[context][reading] += weight
}

// countDictionaryContexts weighs each pair of a polyphone and its neighbour by the dictionary words that
// contain it, so that 车行 in 租车行 informs 修车行.
func countDictionaryContexts() contextWeights {
	weights := contextWeights{}
	for _, entry := range chinese.ListCommonEntries(math.MaxInt) {
		characters := []rune(entry.Simplified)
		for index, character := range characters {
			reading := entry.Syllables[index]
			// In a two-character word the pair is the word itself, which segmentation has already rejected.
			if len(characters) < 3 || reading.Tone == chinese.NeutralTone || character == '一' || character == '不' || len(chinese.ListReadings(character)) < 2 {
				continue
			}
			if index > 0 {
				weights.add(chinese.FormatLeftContext(string(character), characters[index-1]), reading.Numbered(), 1)
			}
			if index+1 < len(characters) {
				weights.add(chinese.FormatRightContext(string(character), characters[index+1]), reading.Numbered(), 1)
			}
		}
	}
	for _, readings := range weights {
		for reading, count := range readings {
			readings[reading] = dictionaryScale * math.Log1p(count)
		}
	}
	return weights
}

// fit adjusts the weights by stochastic gradient descent on a multinomial logistic loss.
func (w contextWeights) fit(examples []example) {
	for range epochCount {
		for _, example := range examples {
			if contexts := chinese.ListContexts(example.text, example.index); contexts != nil {
				w.applyGradient(contexts, chinese.ListReadings([]rune(example.text)[example.index]), example.reading)
			}
		}
	}
}

func (w contextWeights) applyGradient(contexts []string, candidates []chinese.Syllable, expected string) {
	likelihoods := make([]float64, len(candidates))
	total := 0.0
	for index, candidate := range candidates {
		score := 0.0
		if index == 0 {
			score = chinese.DefaultReadingWeight
		}
		for _, context := range contexts {
			score += w[context][candidate.Numbered()]
		}
		likelihoods[index] = math.Exp(score)
		total += likelihoods[index]
	}
	for index, candidate := range candidates {
		gradient := -likelihoods[index] / total
		if candidate.Numbered() == expected {
			gradient++
		}
		for _, context := range contexts {
			w.add(context, candidate.Numbered(), learningRate*gradient)
		}
	}
}

func (w contextWeights) write(path string) error {
	var file bytes.Buffer
	writer := gzip.NewWriter(&file)
	for _, context := range slices.Sorted(maps.Keys(w)) {
		for _, reading := range slices.Sorted(maps.Keys(w[context])) {
			if weight := w[context][reading]; math.Abs(weight) >= minimumWeight {
				if _, err := fmt.Fprintf(writer, "%s\t%s\t%.2f\n", context, reading, weight); err != nil {
					return err
				}
			}
		}
	}
	if err := writer.Close(); err != nil {
		return err
	}
	return os.WriteFile(path, file.Bytes(), 0o600)
}
