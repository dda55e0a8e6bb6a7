package speech

import (
	"encoding/json"
	"io/fs"
	"maps"
	"math"
	"slices"
)

// ProblemThreshold is the lowest score that is not a problem.
const ProblemThreshold = 60

// Features are the named inputs of one calibration model.
type Features map[string]float64

// linearModel is a fitted regression. A feature without a weight is ignored.
type linearModel struct {
	Bias    float64  `json:"bias"`
	Weights Features `json:"weights"`
}

func (m linearModel) predict(features Features) float64 {
	total := m.Bias
	// A fixed order of summation gives the same score on every run.
	for _, name := range slices.Sorted(maps.Keys(features)) {
		total += m.Weights[name] * features[name]
	}
	return total
}

// predictScore reads the model's output as the logit of a score from 0 to 100.
func (m linearModel) predictScore(features Features) int {
	return roundScore(100 * applySigmoid(m.predict(features)))
}

func roundScore(score float64) int {
	return int(math.Round(clamp(score, 0, 100)))
}

type syllableCalibration struct {
	Tone    linearModel `json:"tone"`
	Initial linearModel `json:"initial"`
	Final   linearModel `json:"final"`
}

// calibration is written by training/calibrate.py.
type calibration struct {
	Sentence syllableCalibration `json:"sentence"`
	Word     syllableCalibration `json:"word"`
	// Overall and Fluency predict the experts' ratings of a sentence, times 20.
	Overall linearModel `json:"overall"`
	Fluency linearModel `json:"fluency"`
	// The mismatch models are positive when a recording is of another text.
	SentenceMismatch linearModel `json:"sentenceMismatch"`
	WordMismatch     linearModel `json:"wordMismatch"`
}

func loadCalibration(files fs.FS) (calibration, error) {
	var loaded calibration
	data, err := fs.ReadFile(files, "calibration.json")
	if err != nil {
		return loaded, err
	}
	err = json.Unmarshal(data, &loaded)
	return loaded, err
}
