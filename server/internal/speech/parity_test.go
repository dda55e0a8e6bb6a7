package speech

import (
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/speech/nn"
)

// loadParityTensors returns the inputs and PyTorch outputs that training/export_parity.py wrote.
func loadParityTensors(t *testing.T) nn.Tensors {
	t.Helper()
	data, err := os.ReadFile("testdata/parity.bin")
	require.NoError(t, err)
	tensors, err := nn.ParseTensors(data)
	require.NoError(t, err)
	return tensors
}

func convertToMatrix(tensor nn.Tensor) nn.Matrix {
	return nn.Matrix{RowCount: tensor.Shape[0], ColumnCount: tensor.Shape[1], Values: tensor.Values}
}

func TestAcousticInferenceMatchesTheTrainer(t *testing.T) {
	tensors, model := loadParityTensors(t), getEmbeddedModel().acoustic
	expected := convertToMatrix(tensors["acoustic_logits"])
	model.logPrior = make([]float32, len(model.logPrior))
	for frame := range expected.RowCount {
		row := expected.GetRow(frame)
		best := slices.Max(row)
		for state := range row {
			row[state] -= best
		}
	}

	assert.InDeltaSlice(t, expected.Values, model.computeStateScores(tensors["decibels"].Values).Values, 1e-3)
}

func TestToneInferenceMatchesTheTrainer(t *testing.T) {
	tensors := loadParityTensors(t)
	inputs := ToneInputs{Syllables: convertToMatrix(tensors["tone_syllables"]), Frames: convertToMatrix(tensors["tone_frames"])}
	for final := range slices.Chunk(tensors["tone_finals"].Values, 2) {
		inputs.Finals = append(inputs.Finals, [2]int{int(final[0]), int(final[1])})
	}
	require.Equal(t, syllableInputCount, inputs.Syllables.ColumnCount)
	require.Equal(t, frameInputCount, inputs.Frames.ColumnCount)

	outputs := getEmbeddedModel().tone.infer(inputs)

	assert.InDeltaSlice(t, tensors["tone_logits"].Values, outputs.Values, 1e-3)
}
