package speech

import (
	"fmt"
	"io/fs"
	"slices"

	"tongzhuo/server/internal/speech/dsp"
	"tongzhuo/server/internal/speech/nn"
	"tongzhuo/server/internal/speech/phoneme"
)

const (
	// acousticStride is the number of dsp frames in one frame of the acoustic model.
	acousticStride = 2
	// frameMilliseconds is the length of an acoustic frame, the unit of every alignment.
	frameMilliseconds = 20
)

var acousticDilations = []int{1, 2, 1, 3, 2, 1}

type acousticModel struct {
	network  *nn.Network
	logPrior []float32
}

func loadAcousticModel(files fs.FS) (acousticModel, error) {
	tensors, err := readTensors(files, "acoustic.bin")
	if err != nil {
		return acousticModel{}, err
	}
	logPrior := tensors["log_prior"].Values
	if len(logPrior) != phoneme.StateCount {
		return acousticModel{}, fmt.Errorf("log_prior has %d states; expected %d", len(logPrior), phoneme.StateCount)
	}
	network, err := nn.NewNetwork(tensors, acousticStride, acousticDilations)
	return acousticModel{network: network, logPrior: logPrior}, err
}

// computeStateScores returns, for each frame and HMM state, the log-likelihood minus that of the
// frame's best state. A path's total is thus its distance from free phone recognition.
func (m acousticModel) computeStateScores(bands []float32) nn.Matrix {
	input := nn.NewMatrix(len(bands)/dsp.BandCount, dsp.BandCount)
	for index, decibels := range bands {
		input.Values[index] = (decibels + 35) / 15
	}
	scores := m.network.Infer(input)
	for frame := range scores.RowCount {
		row := scores.GetRow(frame)
		for state := range row {
			row[state] -= m.logPrior[state]
		}
		best := slices.Max(row)
		for state := range row {
			row[state] -= best
		}
	}
	return scores
}
