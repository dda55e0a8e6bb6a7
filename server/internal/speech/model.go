package speech

import (
	"fmt"
	"io/fs"

	"tongzhuo/server/internal/speech/nn"
)

// Model holds the trained networks and their calibration. It is safe for concurrent use.
type Model struct {
	acoustic    acousticModel
	tone        toneModel
	calibration calibration
}

// Stage is a step of training. A model loaded up to a stage has the files that it produced.
type Stage int

const (
	// AcousticStage provides acoustic.bin, which is enough for Align.
	AcousticStage Stage = iota
	// ToneStage adds the tone networks, which is enough for CollectEvidence.
	ToneStage
	// CalibrationStage adds calibration.json, which completes the model.
	CalibrationStage
)

// LoadModel reads the files that training has written up to and including stage.
func LoadModel(files fs.FS, stage Stage) (*Model, error) {
	var model Model
	var err error
	if model.acoustic, err = loadAcousticModel(files); err != nil {
		return nil, fmt.Errorf("load acoustic model: %w", err)
	}
	if stage >= ToneStage {
		if model.tone, err = loadToneModel(files); err != nil {
			return nil, fmt.Errorf("load tone model: %w", err)
		}
	}
	if stage >= CalibrationStage {
		if model.calibration, err = loadCalibration(files); err != nil {
			return nil, fmt.Errorf("load calibration: %w", err)
		}
	}
	return &model, nil
}

func readTensors(files fs.FS, name string) (nn.Tensors, error) {
	data, err := fs.ReadFile(files, name)
	if err != nil {
		return nil, err
	}
	tensors, err := nn.ParseTensors(data)
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", name, err)
	}
	return tensors, nil
}
