package speech

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/stat"
)

// computeMean returns 0 for no values.
func computeMean(values []float64) float64 {
	if len(values) == 0 {
		return 0
	}
	return stat.Mean(values, nil)
}

// computeQuantile returns 0 for no values.
func computeQuantile(values []float64, fraction float64) float64 {
	if len(values) == 0 {
		return 0
	}
	return stat.Quantile(fraction, stat.Empirical, slices.Sorted(slices.Values(values)), nil)
}

func clamp(value, low, high float64) float64 {
	return min(max(value, low), high)
}

func applySigmoid(logit float64) float64 {
	return 1 / (1 + math.Exp(-logit))
}

// compress is a signed logarithm: linear near 0, with large values damped.
func compress(value float64) float64 {
	return math.Asinh(value)
}

func convertFlag(isSet bool) float64 {
	if isSet {
		return 1
	}
	return 0
}

// resampleCurve returns pointCount evenly spaced means of values, which is not empty.
func resampleCurve(values []float64, pointCount int) []float64 {
	points := make([]float64, pointCount)
	for index := range points {
		start := index * len(values) / pointCount
		end := ((index+1)*len(values) + pointCount - 1) / pointCount
		points[index] = computeMean(values[start:end])
	}
	return points
}
