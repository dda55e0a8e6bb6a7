package nn

import (
	"fmt"
	"math"
	"slices"
)

// Matrix is a sequence of feature vectors, one per row.
type Matrix struct {
	RowCount, ColumnCount int
	Values                []float32
}

// NewMatrix returns a matrix of zeros.
func NewMatrix(rowCount, columnCount int) Matrix {
	return Matrix{RowCount: rowCount, ColumnCount: columnCount, Values: make([]float32, rowCount*columnCount)}
}

// GetRow returns the row at index without copying it.
func (m Matrix) GetRow(index int) []float32 {
	return m.Values[index*m.ColumnCount : (index+1)*m.ColumnCount]
}

// Network is a stem convolution, residual convolutions and a linear output layer.
type Network struct {
	stem   convolution
	blocks []convolution
	output convolution
}

// NewNetwork builds a network from the layers named stem, block0 to blockN and output.
// It has one block per entry of dilations.
func NewNetwork(tensors Tensors, stride int, dilations []int) (*Network, error) {
	stem, err := newConvolution(tensors, "stem", stride, 1)
	if err != nil {
		return nil, err
	}
	output, err := newConvolution(tensors, "output", 1, 1)
	if err != nil {
		return nil, err
	}
	network := &Network{stem: stem, output: output}
	for index, dilation := range dilations {
		block, err := newConvolution(tensors, fmt.Sprintf("block%d", index), 1, dilation)
		if err != nil {
			return nil, err
		}
		network.blocks = append(network.blocks, block)
	}
	return network, nil
}

// Infer returns one row of logits for every stride rows of input.
func (n *Network) Infer(input Matrix) Matrix {
	rowCount := input.RowCount / n.stem.stride
	hidden := NewMatrix(rowCount, n.stem.outputCount)
	n.stem.apply(hidden, input)
	for index, value := range hidden.Values {
		hidden.Values[index] = max(value, 0)
	}
	residual := NewMatrix(rowCount, n.stem.outputCount)
	for _, block := range n.blocks {
		block.apply(residual, hidden)
		for index, value := range residual.Values {
			hidden.Values[index] += max(value, 0)
		}
	}
	logits := NewMatrix(rowCount, n.output.outputCount)
	n.output.apply(logits, hidden)
	return logits
}

// ApplyLogSoftmax converts logits to log probabilities in place.
func ApplyLogSoftmax(logits []float32) {
	highest := slices.Max(logits)
	sum := 0.0
	for _, logit := range logits {
		sum += math.Exp(float64(logit - highest))
	}
	normalizer := highest + float32(math.Log(sum))
	for index := range logits {
		logits[index] -= normalizer
	}
}

// convolution runs along the rows, with zeros before the first and after the last.
type convolution struct {
	tapCount, inputCount, outputCount int
	stride, dilation                  int
	weights                           []float32 // Indexed by tap, input and output.
	bias                              []float32
}

func newConvolution(tensors Tensors, name string, stride, dilation int) (convolution, error) {
	weights, bias := tensors[name+".weight"], tensors[name+".bias"]
	if len(weights.Shape) != 3 || len(bias.Values) != weights.Shape[2] {
		return convolution{}, fmt.Errorf("layer %s has weight shape %v and bias shape %v", name, weights.Shape, bias.Shape)
	}
	return convolution{
		tapCount: weights.Shape[0], inputCount: weights.Shape[1], outputCount: weights.Shape[2],
		stride: stride, dilation: dilation, weights: weights.Values, bias: bias.Values,
	}, nil
}

func (c convolution) apply(output, input Matrix) {
	for row := range output.RowCount {
		copy(output.GetRow(row), c.bias)
	}
	for tap := range c.tapCount {
		// Output row r reads input row r × stride + offset, where that row exists.
		offset := (tap - (c.tapCount-1)/2) * c.dilation
		first := (max(-offset, 0) + c.stride - 1) / c.stride
		end := min(output.RowCount, (input.RowCount-offset+c.stride-1)/c.stride)
		if first >= end {
			continue
		}
		multiplyAdd(
			newView(output.Values[first*c.outputCount:], end-first, c.outputCount, c.outputCount),
			newView(input.Values[(first*c.stride+offset)*c.inputCount:], end-first, c.inputCount, c.stride*c.inputCount),
			newView(c.weights[tap*c.inputCount*c.outputCount:], c.inputCount, c.outputCount, c.outputCount),
		)
	}
}
