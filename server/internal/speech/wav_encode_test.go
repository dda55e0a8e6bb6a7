package speech_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/speech"
)

func TestEncodedWAVDecodesToTheClippedSamples(t *testing.T) {
	decoded, err := speech.DecodeWAV(speech.EncodeWAV(speech.Audio{Samples: []float32{0, 0.5, -2, 2}}))

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float32{0, 0.5, -1, 1}, decoded.Samples, 1e-4)
}
