package dsp

import (
	"math"

	"gonum.org/v1/gonum/dsp/fourier"
)

const (
	// BandCount is the number of mel bands in a frame.
	BandCount = 48
	// FloorDecibels is the lowest band or frame energy, relative to the speech level.
	FloorDecibels = -65

	windowLength     = 400
	transformLength  = 512
	lowestFrequency  = 60
	highestFrequency = 7600
	minimumPower     = 1e-14
)

// Spectrum is the short-time spectrum of a recording. Frame i is centred on (i + 0.5) × 10 ms.
type Spectrum struct {
	// Bands holds BandCount energies per frame, in decibels relative to Level.
	Bands []float32
	// Energy holds each frame's total energy, in decibels relative to Level.
	Energy []float32
	// Level is the speech level in decibels relative to full scale. Silence does not lower it.
	Level float64
}

type melFilter struct {
	firstBin int
	weights  []float32
}

var (
	melFilters     = buildMelFilters()
	analysisWindow = buildAnalysisWindow()
)

// ComputeSpectrum returns the log-mel spectrum of samples, which are at SampleRate.
func ComputeSpectrum(samples []float32) Spectrum {
	frameCount := len(samples) / FrameShift
	spectrum := Spectrum{Bands: make([]float32, frameCount*BandCount), Energy: make([]float32, frameCount)}
	transform := fourier.NewFFT(transformLength)
	window := make([]float32, windowLength)
	input := make([]float64, transformLength)
	coefficients := make([]complex128, transformLength/2+1)
	power := make([]float32, len(coefficients))
	for frame := range frameCount {
		copyWindow(window, samples, frame*FrameShift+(FrameShift-windowLength)/2)
		removeMean(window)
		for index, sample := range window {
			input[index] = float64(sample) * analysisWindow[index]
		}
		for bin, value := range transform.Coefficients(coefficients, input) {
			power[bin] = float32(real(value)*real(value) + imag(value)*imag(value))
		}
		for band, filter := range melFilters {
			energy := blas.Sdot(len(filter.weights), filter.weights, 1, power[filter.firstBin:], 1)
			spectrum.Bands[frame*BandCount+band] = energy
			spectrum.Energy[frame] += energy
		}
	}
	spectrum.Level = measureLevel(spectrum.Energy)
	convertToDecibels(spectrum.Bands, spectrum.Level)
	convertToDecibels(spectrum.Energy, spectrum.Level)
	return spectrum
}

// measureLevel returns the power-weighted mean of the frames' levels in decibels.
func measureLevel(powers []float32) float64 {
	weightedSum, totalPower := minimumPower*10*math.Log10(minimumPower), minimumPower
	for _, power := range powers {
		weightedSum += float64(power) * 10 * math.Log10(float64(power)+minimumPower)
		totalPower += float64(power)
	}
	return weightedSum / totalPower
}

func convertToDecibels(powers []float32, level float64) {
	scale, floor := math.Pow(10, -level/10), math.Pow(10, FloorDecibels/10.0)
	for index, power := range powers {
		powers[index] = float32(10 / math.Ln10 * math.Log(float64(power)*scale+floor))
	}
}

// buildAnalysisWindow returns a Hann window scaled so that a frame's bins sum to its mean square.
func buildAnalysisWindow() []float64 {
	scale := math.Sqrt(2 / (0.375 * windowLength * transformLength))
	window := make([]float64, windowLength)
	for index := range window {
		window[index] = scale * (0.5 - 0.5*math.Cos(2*math.Pi*(float64(index)+0.5)/windowLength))
	}
	return window
}

func buildMelFilters() []melFilter {
	toMel := func(frequency float64) float64 { return math.Log1p(frequency / 700) }
	spacing := (toMel(highestFrequency) - toMel(lowestFrequency)) / (BandCount + 1)
	filters := make([]melFilter, BandCount)
	for band := range filters {
		center := toMel(lowestFrequency) + float64(band+1)*spacing
		for bin := range transformLength / 2 {
			weight := 1 - math.Abs(toMel(float64(bin)*SampleRate/transformLength)-center)/spacing
			if weight <= 0 {
				continue
			}
			if filters[band].weights == nil {
				filters[band].firstBin = bin
			}
			filters[band].weights = append(filters[band].weights, float32(weight))
		}
	}
	return filters
}
