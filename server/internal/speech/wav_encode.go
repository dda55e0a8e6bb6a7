package speech

import (
	"encoding/binary"
	"math"

	"tongzhuo/server/internal/speech/dsp"
)

// EncodeWAV returns audio as a mono 16-bit PCM WAV file. Samples outside -1 to 1 are clipped.
func EncodeWAV(audio Audio) []byte {
	const bytesPerSample = 2
	order := binary.LittleEndian
	dataSize := uint32(len(audio.Samples) * bytesPerSample)
	data := order.AppendUint32([]byte("RIFF"), 36+dataSize)
	data = order.AppendUint32(append(data, "WAVEfmt "...), 16)
	data = order.AppendUint16(order.AppendUint16(data, formatPCM), 1)
	data = order.AppendUint32(order.AppendUint32(data, dsp.SampleRate), dsp.SampleRate*bytesPerSample)
	data = order.AppendUint16(order.AppendUint16(data, bytesPerSample), 8*bytesPerSample)
	data = order.AppendUint32(append(data, "data"...), dataSize)
	for _, sample := range audio.Samples {
		data = order.AppendUint16(data, uint16(int16(max(math.MinInt16, min(math.MaxInt16, sample*32768)))))
	}
	return data
}
