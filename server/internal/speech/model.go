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
	acoustic     acousticModel
	toneEnsemble []*nn.Network
	calibration  calibration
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
	parsers := []struct {
		stage Stage
		name  string
		parse func(data []byte) error
	}{
		{AcousticStage, "acoustic.bin", model.parseAcoustic},
		{ToneStage, "tone-1.bin", model.parseTone},
		{ToneStage, "tone-2.bin", model.parseTone},
		{ToneStage, "tone-3.bin", model.parseTone},
		{CalibrationStage, "calibration.json", model.parseCalibration},
	}
	for _, parser := range parsers {
		if parser.stage > stage {
			break
		}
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
	network, err := nn.NewNetwork(tensors, 1, toneDilations)
	if err != nil {
		return err
	}
	m.toneEnsemble = append(m.toneEnsemble, network)
	return nil
}

// inferTones returns the mean of the tone networks' logits.
func (m *Model) inferTones(inputs nn.Matrix) nn.Matrix {
	mean := nn.NewMatrix(inputs.RowCount, 2*toneCount)
	for _, network := range m.toneEnsemble {
		for index, logit := range network.Infer(inputs).Values {
			mean.Values[index] += logit / float32(len(m.toneEnsemble))
		}
	}
	return mean
}

func (m *Model) parseCalibration(data []byte) error {
	return json.Unmarshal(data, &m.calibration)
}
