package exercise_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
)

type scoringCases struct {
	Items []struct {
		Name     string
		Exercise contract.ExerciseContent
		Response contract.AnswerResponse
		Score    int
	}
	Totals []struct {
		Name   string
		Scores []int
		Total  int
	}
}

func loadScoringCases(t *testing.T) scoringCases {
	data, err := os.ReadFile("testdata/scoring-cases.json")
	require.NoError(t, err)
	var cases scoringCases
	require.NoError(t, json.Unmarshal(data, &cases))
	return cases
}

func TestScoreMatchesTheSharedCases(t *testing.T) {
	for _, test := range loadScoringCases(t).Items {
		t.Run(test.Name, func(t *testing.T) {
			response, err := exercise.NormalizeResponse(test.Exercise, test.Response, false)
			require.NoError(t, err)
			assert.Equal(t, &test.Score, exercise.Score(test.Exercise, response))
		})
	}
}

func TestComputeTotalMatchesTheSharedCases(t *testing.T) {
	for _, test := range loadScoringCases(t).Totals {
		assert.Equal(t, test.Total, exercise.ComputeTotal(test.Scores), test.Name)
	}
}
