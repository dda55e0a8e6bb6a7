package speech

import (
	"encoding/binary"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func encodeChunk(id string, body []byte) []byte {
	chunk := slices.Concat(binary.LittleEndian.AppendUint32([]byte(id), uint32(len(body))), body)
	return append(chunk, make([]byte, len(body)%2)...)
}

func encodeFormat(format, channelCount uint16, sampleRate uint32, bitDepth uint16) []byte {
	body := make([]byte, 16)
	binary.LittleEndian.PutUint16(body, format)
	binary.LittleEndian.PutUint16(body[2:], channelCount)
	binary.LittleEndian.PutUint32(body[4:], sampleRate)
	binary.LittleEndian.PutUint32(body[8:], sampleRate*uint32(channelCount*bitDepth/8))
	binary.LittleEndian.PutUint16(body[12:], channelCount*bitDepth/8)
	binary.LittleEndian.PutUint16(body[14:], bitDepth)
	return encodeChunk("fmt ", body)
}

func encodeWAV(chunks ...[]byte) []byte {
	return encodeChunk("RIFF", append([]byte("WAVE"), slices.Concat(chunks...)...))
}

var (
	standardFormat = encodeFormat(formatPCM, 1, 16000, 16)
	twoSamples     = encodeChunk("data", []byte{0x00, 0x40, 0x00, 0x80})
)

func TestDecodeWAVReadsTheLayoutsThatEncodersWrite(t *testing.T) {
	extensibleFormat := slices.Concat(encodeFormat(formatExtensible, 1, 16000, 16)[8:], make([]byte, 8), []byte{formatPCM}, make([]byte, 15))
	for name, data := range map[string][]byte{
		"plain":               encodeWAV(standardFormat, twoSamples),
		"odd-sized metadata":  encodeWAV(standardFormat, encodeChunk("LIST", []byte("odd")), twoSamples),
		"trailing metadata":   encodeWAV(standardFormat, twoSamples, encodeChunk("id3 ", []byte("tags"))),
		"extensible format":   encodeWAV(encodeChunk("fmt ", extensibleFormat), twoSamples),
		"unknown data length": encodeWAV(standardFormat, []byte("data\xff\xff\xff\xff"), twoSamples[8:]),
	} {
		t.Run(name, func(t *testing.T) {
			audio, err := DecodeWAV(data)

			require.NoError(t, err)
			assert.Equal(t, []float32{0.5, -1}, audio.Samples)
		})
	}
}

func TestDecodeWAVKeepsTheDurationAtEveryRate(t *testing.T) {
	for _, rate := range []uint32{8000, 22050, 44100, 48000} {
		audio, err := DecodeWAV(encodeWAV(encodeFormat(formatPCM, 1, rate, 16), encodeChunk("data", make([]byte, 2*rate))))

		require.NoError(t, err)
		assert.Equal(t, time.Second, audio.Duration())
	}
}

func TestDecodeWAVNamesWhatIsUnsupported(t *testing.T) {
	for message, data := range map[string][]byte{
		"no RIFF WAVE header":     []byte("OggS and some more bytes"),
		"no complete fmt chunk":   encodeWAV(twoSamples),
		"no data chunk":           encodeWAV(standardFormat),
		"format is 3 at 32 bits":  encodeWAV(encodeFormat(3, 1, 16000, 32), twoSamples),
		"channel count is 2":      encodeWAV(encodeFormat(formatPCM, 2, 16000, 16), twoSamples),
		"sample rate is 0 Hz":     encodeWAV(encodeFormat(formatPCM, 1, 0, 16), twoSamples),
		"sample rate is 96000 Hz": encodeWAV(encodeFormat(formatPCM, 1, 96000, 16), twoSamples),
	} {
		_, err := DecodeWAV(data)

		requireCode(t, CodeInvalidAudio, err)
		assert.ErrorContains(t, err, message)
	}
}

func TestDecodeWAVRejectsARecordingPastTheLimit(t *testing.T) {
	_, err := DecodeWAV(encodeWAV(standardFormat, encodeChunk("data", make([]byte, 2*16000*122))))

	requireCode(t, CodeAudioTooLong, err)
}

// Whatever the bytes, decoding and scoring end in a result or a named error.
func FuzzDecodeWAV(f *testing.F) {
	f.Add(encodeWAV(standardFormat, twoSamples))
	f.Add(encodeWAV(standardFormat, encodeChunk("data", nil)))
	burst := slices.Concat(make([]byte, 800), slices.Repeat(slices.Concat([]byte{0, 0x60, 0, 0x30}, make([]byte, 96)), 20))
	f.Add(encodeWAV(encodeFormat(formatPCM, 1, 8000, 16), encodeChunk("LIST", []byte("odd")), encodeChunk("data", burst)))
	reference := buildTestReference(f, "你好")

	f.Fuzz(func(t *testing.T, data []byte) {
		audio, err := DecodeWAV(data)
		if err == nil {
			_, _, err = Score(audio, reference, PitchProfile{})
		}
		if err != nil {
			assert.IsType(t, &Error{}, err)
		}
	})
}
