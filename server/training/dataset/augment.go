package dataset

import (
	"math"
	"math/rand/v2"
	"slices"

	"tongzhuo/server/internal/speech/dsp"
)

const (
	// WomanPitchSemitones is the median pitch (165 Hz) above which a voice counts as a woman's.
	WomanPitchSemitones = 88.4

	unvoicedPeriod = 80
)

// Augment returns the recording in another voice and room, with its timing unchanged.
func Augment(samples []float32, random *rand.Rand) []float32 {
	if random.Float64() < 0.7 {
		samples = changeVoice(samples, random)
	}
	return ChangeRoom(samples, random)
}

// ChangeRoom adds reverberation, noise, both or neither.
func ChangeRoom(samples []float32, random *rand.Rand) []float32 {
	if random.Float64() < 0.35 {
		samples = addReverberation(samples, random)
	}
	if random.Float64() < 0.5 {
		samples = AddNoise(samples, drawUniform(random, 10, 30), random)
	}
	return samples
}

// AddNoise adds noise of a random colour, from white to brown, at snr decibels below the
// recording's mean power.
func AddNoise(samples []float32, snr float64, random *rand.Rand) []float32 {
	pole := max(0, drawUniform(random, -0.4, 0.97))
	noise := make([]float32, len(samples))
	state := 0.0
	for index := range noise {
		state = pole*state + random.NormFloat64()
		noise[index] = float32(state)
	}
	gain := float32(math.Sqrt(sumSquares(samples) / sumSquares(noise) / math.Pow(10, snr/10)))
	for index, sample := range samples {
		noise[index] = sample + gain*noise[index]
	}
	return noise
}

// addReverberation adds sparse reflections that decay exponentially.
func addReverberation(samples []float32, random *rand.Rand) []float32 {
	output := slices.Clone(samples)
	decayLength := drawUniform(random, 0.1, 0.5) * dsp.SampleRate
	gain := drawUniform(random, 0.05, 0.25)
	for range 60 {
		delay := 30 + int(random.Float64()*decayLength/2)
		amplitude := float32(gain * random.NormFloat64() * math.Pow(1000, -float64(delay)/decayLength))
		for index := delay; index < len(output); index++ {
			output[index] += amplitude * samples[index-delay]
		}
	}
	return output
}

// changeVoice turns a man into a woman or child, and a woman into a man or child.
func changeVoice(samples []float32, random *rand.Rand) []float32 {
	pitch := dsp.TrackPitch(samples)
	median, isVoiced := pitch.FindMedian()
	if !isVoiced {
		return samples
	}
	pitchRatio, formantRatio := drawUniform(random, 1.4, 2.2), drawUniform(random, 1.08, 1.28)
	if median > WomanPitchSemitones {
		pitchRatio, formantRatio = drawUniform(random, 0.9, 1.25), drawUniform(random, 0.97, 1.15)
		if random.Float64() < 0.5 {
			pitchRatio, formantRatio = drawUniform(random, 0.55, 0.85), drawUniform(random, 0.82, 0.95)
		}
	}
	// Resampling raises formants and pitch by formantRatio and undoes the stretch.
	stretched := overlapAdd(samples, pitch, formantRatio, pitchRatio/formantRatio, random)
	output := make([]float32, len(samples))
	copy(output, dsp.Resample(stretched, int(formantRatio*dsp.SampleRate), dsp.SampleRate))
	return output
}

// overlapAdd multiplies the duration by stretch and the pitch by pitchRatio (TD-PSOLA).
func overlapAdd(samples []float32, pitch dsp.Pitch, stretch, pitchRatio float64, random *rand.Rand) []float32 {
	output := make([]float32, int(float64(len(samples))*stretch))
	mark := 0
	for position := 0.0; int(position) < len(output); {
		source := int(position / stretch)
		semitones := pitch.Semitones[min(source/dsp.FrameShift, len(pitch.Semitones)-1)]
		if semitones == 0 {
			// The jitter keeps repeated noise from sounding periodic.
			mark = source + random.IntN(unvoicedPeriod) - unvoicedPeriod/2
			addGrain(output, int(position), samples, mark, unvoicedPeriod, 1.1)
			position += unvoicedPeriod
			continue
		}
		period := dsp.SampleRate / math.Exp2(float64(semitones)/12)
		for float64(source-mark) > period/2 {
			mark = findPeak(samples, mark+int(period), int(period/6))
		}
		addGrain(output, int(position), samples, mark, int(period), 1/math.Sqrt(pitchRatio))
		position += period / pitchRatio
	}
	return output
}

func findPeak(samples []float32, center, radius int) int {
	if center-radius < 0 || center+radius >= len(samples) {
		return center
	}
	window := samples[center-radius : center+radius+1]
	return center - radius + slices.Index(window, slices.Max(window))
}

func addGrain(output []float32, target int, samples []float32, source, radius int, gain float64) {
	for offset := max(-radius, -target, -source); offset < min(radius, len(output)-target, len(samples)-source); offset++ {
		// Smoothstep is within 1% of a Hann window and needs no cosine.
		ramp := 1 - math.Abs(float64(offset))/float64(radius)
		output[target+offset] += float32(gain*ramp*ramp*(3-2*ramp)) * samples[source+offset]
	}
}

func sumSquares(samples []float32) float64 {
	sum := 0.0
	for _, sample := range samples {
		sum += float64(sample) * float64(sample)
	}
	return sum
}

func drawUniform(random *rand.Rand, low, high float64) float64 {
	return low + (high-low)*random.Float64()
}
