package speech

import (
	"encoding/json"
	"fmt"
	"io/fs"

	"tongzhuo/server/internal/speech/nn"
)

var toneDilations = []int{1, 1, 1, 1, 1}

// Model holds the trained networks and their calibration. It is safe for concurrent use.
type Model struct {
	acoustic    acousticModel
	tone        *nn.Network
	calibration calibration
}

// Stage is a step of training. A model loaded up to a stage has the files that it produced.
type Stage int

const (
	// AcousticStage provides acoustic.bin, which is enough for Align.
	AcousticStage Stage = iota
	// ToneStage adds tone.bin, which is enough for CollectEvidence.
	ToneStage
	// CalibrationStage adds calibration.json, which completes the model.
	CalibrationStage
)

// LoadModel reads the files that training has written up to and including stage.
func LoadModel(files fs.FS, stage Stage) (*Model, error) {
	var model Model
	parsers := []struct {
		name  string
		parse func(data []byte) error
	}{
		AcousticStage:    {"acoustic.bin", model.parseAcoustic},
		ToneStage:        {"tone.bin", model.parseTone},
		CalibrationStage: {"calibration.json", model.parseCalibration},
	}
	for _, parser := range parsers[:stage+1] {
		data, err := fs.ReadFile(files, parser.name)
		if err != nil {
			return nil, fmt.Errorf("read speech model: %w", err)
		}
		if err := parser.parse(data); err != nil {
			return nil, fmt.Errorf("parse %s: %w", parser.name, err)
		}
	}
	return &model, nil
}

func (m *Model) parseAcoustic(data []byte) (err error) {
	m.acoustic, err = parseAcousticModel(data)
	return err
}

func (m *Model) parseTone(data []byte) error {
	tensors, err := nn.ParseTensors(data)
	if err != nil {
		return err
	}
	m.tone, err = nn.NewNetwork(tensors, 1, toneDilations)
	return err
}

func (m *Model) parseCalibration(data []byte) error {
	return json.Unmarshal(data, &m.calibration)
}
