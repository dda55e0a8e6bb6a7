package speech

import (
	"fmt"
	"io/fs"

	"tongzhuo/server/internal/speech/nn"
)

const (
	// toneMemberCount is the number of networks of each kind.
	toneMemberCount = 3
	// frameNetworkStride is the number of dsp frames in one output row of a frame network.
	frameNetworkStride = 3
)

var (
	syllableNetworkDilations = []int{1, 1, 1, 1, 1}
	frameNetworkDilations    = []int{1, 2, 4, 8, 1, 1}
)

// toneModel is an ensemble of two kinds of network, which make different mistakes: one reads whole
// syllables stretched to one length, and the other reads frames in real time.
type toneModel struct {
	syllableNetworks, frameNetworks []*nn.Network
}

func loadToneModel(files fs.FS) (toneModel, error) {
	syllableNetworks, err := loadToneNetworks(files, "syllable", 1, syllableNetworkDilations)
	if err != nil {
		return toneModel{}, err
	}
	frameNetworks, err := loadToneNetworks(files, "frame", frameNetworkStride, frameNetworkDilations)
	return toneModel{syllableNetworks: syllableNetworks, frameNetworks: frameNetworks}, err
}

func loadToneNetworks(files fs.FS, kind string, stride int, dilations []int) ([]*nn.Network, error) {
	var networks []*nn.Network
	for member := 1; member <= toneMemberCount; member++ {
		name := fmt.Sprintf("tone-%s-%d.bin", kind, member)
		tensors, err := readTensors(files, name)
		if err != nil {
			return nil, err
		}
		network, err := nn.NewNetwork(tensors, stride, dilations)
		if err != nil {
			return nil, fmt.Errorf("build %s: %w", name, err)
		}
		networks = append(networks, network)
	}
	return networks, nil
}

// infer returns the mean of the networks' logits, one row per syllable. A frame network's logits
// for a syllable are their mean over the frames of its final.
func (m toneModel) infer(inputs ToneInputs) nn.Matrix {
	mean := nn.NewMatrix(inputs.Syllables.RowCount, 2*toneCount)
	networkCount := len(m.syllableNetworks) + len(m.frameNetworks)
	for _, network := range m.syllableNetworks {
		addFraction(mean.Values, network.Infer(inputs.Syllables).Values, networkCount)
	}
	for _, network := range m.frameNetworks {
		logits := network.Infer(inputs.Frames)
		for row, final := range inputs.Finals {
			for frame := final[0]; frame < final[1]; frame++ {
				addFraction(mean.GetRow(row), logits.GetRow(frame/frameNetworkStride), networkCount*(final[1]-final[0]))
			}
		}
	}
	return mean
}

func addFraction(totals, values []float32, divisor int) {
	for index, value := range values {
		totals[index] += value / float32(divisor)
	}
}
