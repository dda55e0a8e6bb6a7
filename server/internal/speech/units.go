package speech

import (
	"math"
	"slices"

	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

// unitSearchMargin is how many frames of an adjacent pause a competing unit may take. Forced
// alignment tends to label sounds that the reference lacks, such as aspiration, as silence.
const unitSearchMargin = 8

// unitScores holds the best path's score through one syllable for each choice of initial, with
// any final, and for each choice of final, with any initial.
type unitScores struct {
	initials [phoneme.InitialCount]float64
	finals   [phoneme.FinalCount]float64
}

// scoreUnits recognizes the frames from start to end as one syllable, with optional silence in
// the margins before and after it.
func scoreUnits(stateScores nn.Matrix, start, end, marginBefore, marginAfter int) unitScores {
	var rows [][]float32
	for frame := start - marginBefore; frame < end+marginAfter; frame++ {
		rows = append(rows, stateScores.GetRow(frame))
	}
	reversedRows := slices.Clone(rows)
	slices.Reverse(reversedRows)

	// Both are indexed by unit, then by the position of the boundary between initial and final.
	var forward [phoneme.InitialCount][]float64
	var backward [phoneme.FinalCount][]float64
	for initial := range forward {
		forward[initial] = scorePrefixes(rows, phoneme.Initial(initial).ListStates(), marginBefore+1)
	}
	for final := range backward {
		states := phoneme.Final(final).ListStates()
		slices.Reverse(states)
		backward[final] = scorePrefixes(reversedRows, states, marginAfter+1)
		slices.Reverse(backward[final])
	}
	var scores unitScores
	joinWithBest(scores.initials[:], forward[:], backward[:])
	joinWithBest(scores.finals[:], backward[:], forward[:])
	return scores
}

// scorePrefixes returns, for each length from 0 to len(rows), the best score of that many rows
// as at most maxSilenceLength frames of silence followed by states.
func scorePrefixes(rows [][]float32, states []int, maxSilenceLength int) []float64 {
	states = append([]int{phoneme.SilenceState}, states...)
	totals := slices.Repeat([]float64{math.Inf(-1)}, len(states))
	totals[0] = 0
	prefixScores := append(make([]float64, 0, len(rows)+1), totals[len(states)-1])
	for frame, row := range rows {
		for index := len(states) - 1; index >= 0; index-- {
			totals[index] = max(totals[index], totals[max(index-1, 0)]) + float64(row[states[index]])
		}
		if frame >= maxSilenceLength {
			totals[0] = math.Inf(-1)
		}
		prefixScores = append(prefixScores, totals[len(states)-1])
	}
	return prefixScores
}

// joinWithBest sets each unit's score to its best total with any counterpart at any boundary.
func joinWithBest(scores []float64, units, counterparts [][]float64) {
	bestCounterpart := slices.Clone(counterparts[0])
	for _, counterpart := range counterparts {
		for boundary, score := range counterpart {
			bestCounterpart[boundary] = max(bestCounterpart[boundary], score)
		}
	}
	for index, unit := range units {
		scores[index] = math.Inf(-1)
		for boundary, score := range unit {
			scores[index] = max(scores[index], score+bestCounterpart[boundary])
		}
	}
}

// compareCandidates returns the best accepted candidate's score minus the best other's, and the
// index of that other candidate.
func compareCandidates(scores []float64, isAccepted func(index int) bool) (margin float64, rival int) {
	acceptedScore, rivalScore := math.Inf(-1), math.Inf(-1)
	for index, score := range scores {
		if isAccepted(index) {
			acceptedScore = max(acceptedScore, score)
		} else if score > rivalScore {
			rivalScore, rival = score, index
		}
	}
	const maxMargin = 200 // A very short segment has no path for most candidates.
	return min(acceptedScore-rivalScore, maxMargin), rival
}

// measureFit returns the mean, over the frames from start to end, of the best score among
// states: 0 when free recognition agrees on every frame, and more negative as it disagrees.
func measureFit(stateScores nn.Matrix, start, end int, states []int) float64 {
	total := 0.0
	for frame := start; frame < end; frame++ {
		best := float32(-maxStateFrameCost)
		for _, state := range states {
			best = max(best, stateScores.GetRow(frame)[state])
		}
		total += float64(best)
	}
	return total / float64(max(end-start, 1))
}
