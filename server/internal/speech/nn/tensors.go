// Package nn runs the speech engine's convolutional networks.
package nn

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"io"
)

// Tensor is a row-major array of any rank.
type Tensor struct {
	Name   string `json:"name"`
	Shape  []int  `json:"shape"`
	Values []float32
}

// Tensors holds a weights file's tensors by name.
type Tensors map[string]Tensor

// ParseTensors reads the format that training/weights.py writes: a uint32 header length, a JSON
// list of names and shapes, then every tensor's float32 values, all little-endian.
func ParseTensors(data []byte) (Tensors, error) {
	reader := bytes.NewReader(data)
	var headerLength uint32
	if err := binary.Read(reader, binary.LittleEndian, &headerLength); err != nil {
		return nil, fmt.Errorf("read header length: %w", err)
	}
	header, err := io.ReadAll(io.LimitReader(reader, int64(headerLength)))
	if err != nil {
		return nil, fmt.Errorf("read header: %w", err)
	}
	var list []Tensor
	if err := json.Unmarshal(header, &list); err != nil {
		return nil, fmt.Errorf("parse header: %w", err)
	}
	tensors := make(Tensors, len(list))
	for _, tensor := range list {
		valueCount := 1
		for _, size := range tensor.Shape {
			valueCount *= size
		}
		tensor.Values = make([]float32, valueCount)
		if err := binary.Read(reader, binary.LittleEndian, tensor.Values); err != nil {
			return nil, fmt.Errorf("read tensor %s: %w", tensor.Name, err)
		}
		tensors[tensor.Name] = tensor
	}
	return tensors, nil
}
