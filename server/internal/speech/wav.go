package speech

import (
	"encoding/binary"
	"time"

	"tongzhuo/server/internal/speech/dsp"
)

const (
	// MaxDuration is the longest recording that the app makes.
	MaxDuration = 120 * time.Second
	// durationTolerance allows for the buffers that a recorder delivers after its timer fires.
	durationTolerance = time.Second

	minSampleRate = 8000
	maxSampleRate = 48000

	formatPCM        = 1
	formatExtensible = 0xFFFE
)

// Audio is a mono recording at 16 kHz, with samples from -1 to 1.
type Audio struct {
	Samples []float32
}

// Duration returns the length of the recording.
func (a Audio) Duration() time.Duration {
	return time.Duration(len(a.Samples)) * time.Second / dsp.SampleRate
}

// DecodeWAV decodes a mono 16-bit PCM WAV file at 8 to 48 kHz and resamples it to 16 kHz.
func DecodeWAV(data []byte) (Audio, error) {
	if len(data) < 12 || string(data[:4]) != "RIFF" || string(data[8:12]) != "WAVE" {
		return Audio{}, newError(CodeInvalidAudio, "data has no RIFF WAVE header")
	}
	sampleRate, err := parseFormat(findChunk(data[12:], "fmt "))
	if err != nil {
		return Audio{}, err
	}
	payload := findChunk(data[12:], "data")
	if payload == nil {
		return Audio{}, newError(CodeInvalidAudio, "WAV file has no data chunk")
	}
	sampleCount := len(payload) / 2
	duration := time.Duration(sampleCount) * time.Second / time.Duration(sampleRate)
	if duration > MaxDuration+durationTolerance {
		return Audio{}, newError(CodeAudioTooLong, "duration is %s; the limit is %s", duration, MaxDuration)
	}
	samples := make([]float32, sampleCount)
	for index := range samples {
		samples[index] = float32(int16(binary.LittleEndian.Uint16(payload[2*index:]))) / 32768
	}
	return Audio{Samples: dsp.Resample(samples, sampleRate, dsp.SampleRate)}, nil
}

// findChunk returns the body of the first chunk named id, or nil. A size past the end of the
// file, which streaming encoders write, means the rest of the file.
func findChunk(chunks []byte, id string) []byte {
	for len(chunks) >= 8 {
		body := chunks[8:]
		size := int(min(int64(binary.LittleEndian.Uint32(chunks[4:])), int64(len(body))))
		if string(chunks[:4]) == id {
			return body[:size]
		}
		chunks = body[min(size+size%2, len(body)):]
	}
	return nil
}

func parseFormat(chunk []byte) (sampleRate int, err error) {
	if len(chunk) < 16 {
		return 0, newError(CodeInvalidAudio, "WAV file has no complete fmt chunk")
	}
	format := binary.LittleEndian.Uint16(chunk)
	if format == formatExtensible && len(chunk) >= 26 {
		format = binary.LittleEndian.Uint16(chunk[24:])
	}
	channelCount := binary.LittleEndian.Uint16(chunk[2:])
	rate := binary.LittleEndian.Uint32(chunk[4:])
	bitDepth := binary.LittleEndian.Uint16(chunk[14:])
	switch {
	case format != formatPCM || bitDepth != 16:
		return 0, newError(CodeInvalidAudio, "format is %d at %d bits; expected 16-bit PCM", format, bitDepth)
	case channelCount != 1:
		return 0, newError(CodeInvalidAudio, "channel count is %d; expected 1", channelCount)
	case rate < minSampleRate || rate > maxSampleRate:
		return 0, newError(CodeInvalidAudio, "sample rate is %d Hz; expected %d to %d", rate, minSampleRate, maxSampleRate)
	}
	return int(rate), nil
}
