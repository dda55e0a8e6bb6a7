// Package dsp computes the speech engine's frame features: log-mel bands, energy and pitch.
// Training reads the same features through the export commands in server/training.
package dsp

import (
	"math"

	"gonum.org/v1/gonum/blas/gonum"
)

const (
	// SampleRate is the rate, in hertz, of the samples that the features are computed from.
	SampleRate = 16000
	// FrameShift is the number of samples between frames (10 ms).
	FrameShift = 160

	resamplePhaseCount    = 256
	resampleZeroCrossings = 16
)

var blas gonum.Implementation

// Resample converts samples from sourceRate to targetRate with a windowed-sinc filter.
func Resample(samples []float32, sourceRate, targetRate int) []float32 {
	if sourceRate == targetRate {
		return samples
	}
	cutoff := 0.48 * float64(min(sourceRate, targetRate))
	return filterAndResample(samples, sourceRate, targetRate, cutoff, resampleZeroCrossings)
}

// filterAndResample removes frequencies above cutoff (hertz) while it converts the rate.
func filterAndResample(samples []float32, sourceRate, targetRate int, cutoff float64, zeroCrossings int) []float32 {
	bandwidth := 2 * cutoff / float64(sourceRate)
	radius := int(math.Ceil(float64(zeroCrossings) / bandwidth))
	kernels := make([][]float32, resamplePhaseCount)
	output := make([]float32, len(samples)*targetRate/sourceRate)
	for index := range output {
		center := index * sourceRate / targetRate
		phase := index * sourceRate % targetRate * resamplePhaseCount / targetRate
		if kernels[phase] == nil {
			kernels[phase] = buildSincKernel(bandwidth, radius, float64(phase)/resamplePhaseCount)
		}
		start, end := max(center-radius, 0), min(center+radius+1, len(samples))
		output[index] = blas.Sdot(end-start, samples[start:end], 1, kernels[phase][start-center+radius:], 1)
	}
	return output
}

func buildSincKernel(bandwidth float64, radius int, offset float64) []float32 {
	kernel := make([]float32, 2*radius+1)
	for index := range kernel {
		distance := float64(index-radius) - offset
		value := bandwidth
		if distance != 0 {
			value = math.Sin(math.Pi*bandwidth*distance) / (math.Pi * distance)
		}
		kernel[index] = float32(value * (0.5 + 0.5*math.Cos(math.Pi*distance/float64(radius+1))))
	}
	return kernel
}

// copyWindow fills window with the samples from start on, with zeros outside the signal.
func copyWindow(window, samples []float32, start int) {
	clear(window)
	if start < len(samples) && -start < len(window) {
		copy(window[max(-start, 0):], samples[max(start, 0):])
	}
}

func removeMean(window []float32) {
	var sum float32
	for _, sample := range window {
		sum += sample
	}
	mean := sum / float32(len(window))
	for index := range window {
		window[index] -= mean
	}
}
