package dsp

import (
	"math"
	"slices"
)

const (
	pitchSampleRate   = 8000
	pitchCutoff       = 1300
	pitchFrameShift   = FrameShift * pitchSampleRate / SampleRate
	correlationLength = 160 // 20 ms
	minimumLag        = 13  // 615 Hz
	maximumLag        = 134 // 60 Hz
	candidateCount    = 7   // The first one is the unvoiced candidate.

	// Path costs, in units of normalized correlation.
	voicingThreshold  = 0.5
	silenceDecibels   = -32
	octaveCost        = 0.03
	octaveJumpCost    = 0.7
	voicingChangeCost = 0.25
	outlierCost       = 0.6
	// typicalOctaveRange is the distance from the median beyond which outlierCost applies.
	typicalOctaveRange = 0.65
)

// Pitch is the pitch track of a recording, on the same frames as Spectrum.
type Pitch struct {
	// Semitones holds each frame's pitch in semitones above 1 Hz, or 0 where it is unvoiced.
	Semitones []float32
	// Periodicity holds each frame's highest normalized correlation, from 0 to 1.
	Periodicity []float32
	// Energy holds each frame's energy below 1.3 kHz, in decibels relative to its speech level.
	Energy []float32
}

type pitchCandidate struct {
	octaves  float32 // log2 of the frequency; 0 for the unvoiced candidate and for unused entries
	strength float32
}

// TrackPitch finds pitch candidates by normalized cross-correlation and selects a smooth path
// through them. A second pass penalizes candidates far from the first pass's median, which
// removes most octave errors.
func TrackPitch(samples []float32) Pitch {
	frameCount := len(samples) / FrameShift
	signal := filterAndResample(samples, SampleRate, pitchSampleRate, pitchCutoff, 4)
	pitch := Pitch{Periodicity: make([]float32, frameCount), Energy: make([]float32, frameCount)}
	candidates := make([][candidateCount]pitchCandidate, frameCount)
	window := make([]float32, correlationLength+maximumLag+2)
	for frame := range frameCount {
		copyWindow(window, signal, frame*pitchFrameShift+(pitchFrameShift-len(window))/2)
		removeMean(window)
		correlations, power := correlate(window)
		pitch.Energy[frame] = power
		pitch.Periodicity[frame] = collectCandidates(&candidates[frame], &correlations)
	}
	convertToDecibels(pitch.Energy, measureLevel(pitch.Energy))
	for frame, energy := range pitch.Energy {
		candidates[frame][0].strength = voicingThreshold + max(0, silenceDecibels-energy)/20
	}
	pitch.Semitones = selectPitchPath(candidates)
	if median, isVoiced := pitch.FindMedian(); isVoiced {
		penalizeOutliers(candidates, float32(median/12))
		pitch.Semitones = selectPitchPath(candidates)
	}
	return pitch
}

// FindMedian returns the median of the loud voiced frames in semitones, and whether any exists.
func (p Pitch) FindMedian() (float64, bool) {
	var voiced []float32
	for frame, semitones := range p.Semitones {
		if semitones > 0 && p.Energy[frame] > -20 {
			voiced = append(voiced, semitones)
		}
	}
	if len(voiced) == 0 {
		return 0, false
	}
	slices.Sort(voiced)
	return float64(voiced[len(voiced)/2]), true
}

// correlate returns the normalized correlation at each lag, between two segments that lie
// symmetrically around the centre of window, and the power at that centre.
func correlate(window []float32) (correlations [maximumLag + 2]float32, power float32) {
	var cumulative [correlationLength + maximumLag + 3]float64
	for index, sample := range window {
		cumulative[index+1] = cumulative[index] + float64(sample)*float64(sample)
	}
	getEnergy := func(start int) float64 { return cumulative[start+correlationLength] - cumulative[start] }
	for lag := minimumLag - 1; lag < len(correlations); lag++ {
		start := (len(window) - correlationLength - lag) / 2
		product := blas.Sdot(correlationLength, window[start:], 1, window[start+lag:], 1)
		correlations[lag] = product / float32(math.Sqrt(getEnergy(start)*getEnergy(start+lag))+1e-12)
	}
	return correlations, float32(getEnergy((len(window)-correlationLength)/2) / correlationLength)
}

// collectCandidates keeps the strongest correlation peaks and returns the height of the highest.
func collectCandidates(candidates *[candidateCount]pitchCandidate, correlations *[maximumLag + 2]float32) float32 {
	var periodicity float32
	for lag := minimumLag; lag <= maximumLag; lag++ {
		before, peak, after := correlations[lag-1], correlations[lag], correlations[lag+1]
		if peak < 0.2 || peak <= before || peak < after {
			continue
		}
		offset := 0.5 * (after - before) / ((peak - before) + (peak - after))
		height := min(1, peak+0.25*(after-before)*offset)
		periodicity = max(periodicity, height)
		period := float64(lag) + float64(offset)
		candidate := pitchCandidate{
			octaves:  float32(math.Log2(pitchSampleRate / period)),
			strength: height - octaveCost*float32(math.Log2(period/minimumLag)),
		}
		for index := 1; index < candidateCount; index++ {
			if candidate.strength > candidates[index].strength {
				candidate, candidates[index] = candidates[index], candidate
			}
		}
	}
	return periodicity
}

func penalizeOutliers(candidates [][candidateCount]pitchCandidate, medianOctaves float32) {
	for frame := range candidates {
		for index, candidate := range candidates[frame] {
			if candidate.octaves > 0 {
				// Third tones reach further below the median than any tone does above it.
				distance := max(candidate.octaves-medianOctaves, 0.8*(medianOctaves-candidate.octaves))
				candidates[frame][index].strength -= outlierCost * max(0, distance-typicalOctaveRange)
			}
		}
	}
}

// selectPitchPath runs the Viterbi algorithm and returns each frame's pitch in semitones.
func selectPitchPath(candidates [][candidateCount]pitchCandidate) []float32 {
	backpointers := make([][candidateCount]uint8, len(candidates))
	var scores [candidateCount]float64
	for frame := range candidates {
		previousScores := scores
		for index, candidate := range candidates[frame] {
			scores[index] = math.Inf(-1)
			for previousIndex, previous := range candidates[max(frame-1, 0)] {
				score := previousScores[previousIndex] + float64(candidate.strength-getTransitionCost(previous, candidate))
				if score > scores[index] {
					scores[index], backpointers[frame][index] = score, uint8(previousIndex)
				}
			}
		}
	}
	semitones := make([]float32, len(candidates))
	index := slices.Index(scores[:], slices.Max(scores[:]))
	for frame := len(candidates) - 1; frame >= 0; frame-- {
		semitones[frame] = 12 * candidates[frame][index].octaves
		index = int(backpointers[frame][index])
	}
	return semitones
}

func getTransitionCost(from, to pitchCandidate) float32 {
	if (from.octaves == 0) != (to.octaves == 0) {
		return voicingChangeCost
	}
	return octaveJumpCost * float32(math.Abs(float64(from.octaves-to.octaves)))
}
