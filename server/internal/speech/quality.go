package speech

import (
	"math"

	"tongzhuo/server/internal/speech/dsp"
)

const (
	// Levels are in decibels relative to full scale.
	minSpeechLevel = -70
	// Unvoiced or steady sound below roomLevel is an empty room; above it, noise.
	roomLevel = -40
	// minDynamicRange is how far, in decibels, speech must rise above the quietest frames.
	minDynamicRange     = 7
	minVoicedFrameCount = 4
	maxClippedShare     = 0.1
	// Frames within activeRange decibels of the speech level count as speech.
	activeRange = 20
)

// CheckAudio returns the error that Score would for silence, noise or clipping. It needs no
// reference, so it can run before a recording is sent for transcription.
func CheckAudio(audio Audio) error {
	return checkQuality(audio, dsp.ComputeSpectrum(audio.Samples), dsp.TrackPitch(audio.Samples))
}

func checkQuality(audio Audio, spectrum dsp.Spectrum, pitch dsp.Pitch) error {
	if spectrum.Level < minSpeechLevel {
		return newError(CodeNoSpeech, "level is %.0f dBFS; the minimum is %d", spectrum.Level, minSpeechLevel)
	}
	energies := make([]float64, len(spectrum.Energy))
	voicedFrameCount, activeFrameCount := 0, 0
	for frame, energy := range spectrum.Energy {
		energies[frame] = float64(energy)
		if energy > -activeRange {
			activeFrameCount++
			if pitch.Semitones[frame] > 0 {
				voicedFrameCount++
			}
		}
	}
	dynamicRange := -computeQuantile(energies, 0.03)
	if voicedFrameCount >= minVoicedFrameCount {
		share := float64(countClippedSamples(audio.Samples)) / float64(activeFrameCount*dsp.FrameShift)
		if share > maxClippedShare {
			return newError(CodeAudioClipped, "%.0f%% of the speech samples are clipped", 100*share)
		}
		if dynamicRange >= minDynamicRange {
			return nil
		}
	}
	code := CodeNoSpeech
	if spectrum.Level > roomLevel && activeFrameCount > len(energies)/2 {
		code = CodeTooNoisy
	}
	return newError(code, "%d frames are voiced and the dynamic range is %.0f dB", voicedFrameCount, dynamicRange)
}

// countClippedSamples counts the samples near full scale or, if the gain was lowered after
// clipping, at the recording's own peak.
func countClippedSamples(samples []float32) int {
	peak := 0.0
	for _, sample := range samples {
		peak = max(peak, math.Abs(float64(sample)))
	}
	threshold, count := min(0.95, 0.995*peak), 0
	for _, sample := range samples {
		if math.Abs(float64(sample)) >= threshold {
			count++
		}
	}
	return count
}
