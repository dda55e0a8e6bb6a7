package nn

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/blas/blas32"
)

func drawView(random *rand.Rand, rowCount, columnCount int) blas32.General {
	stride := columnCount + random.IntN(3)
	values := make([]float32, (rowCount-1)*stride+columnCount)
	for index := range values {
		values[index] = float32(random.NormFloat64())
	}
	return newView(values, rowCount, columnCount, stride)
}

func TestMultiplyAddMatchesGonumForAnyShape(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 300 {
		rowCount, depth, columnCount := 1+random.IntN(13), 1+random.IntN(20), 1+random.IntN(50)
		left, right := drawView(random, rowCount, depth), drawView(random, depth, columnCount)
		actual := drawView(random, rowCount, columnCount)
		expected := newView(slices.Clone(actual.Data), rowCount, columnCount, actual.Stride)

		multiplyAdd(actual, left, right)
		multiplyAddPortable(expected, left, right)

		require.InDeltaSlice(t, expected.Data, actual.Data, 1e-4)
	}
}

func TestConvolutionPadsWithZeros(t *testing.T) {
	layer := convolution{tapCount: 3, inputCount: 1, outputCount: 1, stride: 1, dilation: 2, weights: []float32{100, 10, 1}, bias: []float32{0}}
	output := NewMatrix(3, 1)

	layer.apply(output, Matrix{RowCount: 3, ColumnCount: 1, Values: []float32{1, 2, 3}})

	assert.Equal(t, []float32{13, 20, 130}, output.Values)
}

func TestParseTensorsRejectsTruncatedValues(t *testing.T) {
	header := `[{"name":"bias","shape":[2]}]`

	_, err := ParseTensors(slices.Concat([]byte{byte(len(header)), 0, 0, 0}, []byte(header), make([]byte, 4)))

	assert.ErrorContains(t, err, "read tensor bias")
}

func TestNewNetworkNamesAMissingLayer(t *testing.T) {
	_, err := NewNetwork(Tensors{}, 1, nil)

	assert.ErrorContains(t, err, "layer stem")
}
