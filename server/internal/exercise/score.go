package exercise

import (
	"math"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
)

// MaxScore is the score of a fully correct answer.
const MaxScore = 100

// IsObjective reports whether answers of this type are scored against a key.
func IsObjective(exerciseType contract.ExerciseType) bool {
	return rulesByType[exerciseType].score != nil
}

// Score returns the score of a normalized response, or nil when it needs marking.
// testdata/scoring-cases.json keeps it equal to the app's scoring.
func Score(content contract.ExerciseContent, response contract.AnswerResponse) *int {
	switch {
	case response.Skipped != "":
		return new(0)
	case IsObjective(content.Type):
		return new(rulesByType[content.Type].score(content, response))
	default:
		return nil
	}
}

// ComputeTotal returns the rounded mean of one or more scores.
func ComputeTotal(scores []int) int {
	sum := 0
	for _, score := range scores {
		sum += score
	}
	return int(math.Round(float64(sum) / float64(len(scores))))
}

func scoreTrueFalse(content contract.ExerciseContent, response contract.AnswerResponse) int {
	return scoreAllOrNothing(*response.Value == *content.Answer.Value)
}

func scoreChoice(content contract.ExerciseContent, response contract.AnswerResponse) int {
	return scoreAllOrNothing(*response.OptionIndex == *content.Answer.OptionIndex)
}

func scoreOrder(content contract.ExerciseContent, response contract.AnswerResponse) int {
	return scoreAllOrNothing(isAcceptedOrder(content.Answer.Orders, response.Words))
}

func scoreMatch(content contract.ExerciseContent, response contract.AnswerResponse) int {
	scores := make([]int, len(content.Pairs))
	for index, pair := range content.Pairs {
		scores[index] = scoreAllOrNothing(response.Matches[index] == pair.Right)
	}
	return ComputeTotal(scores)
}

func scoreAllOrNothing(isCorrect bool) int {
	if isCorrect {
		return MaxScore
	}
	return 0
}

func listRightTiles(content contract.ExerciseContent) []string {
	return database.MapRows(content.Pairs, func(pair contract.Pair) string { return pair.Right })
}
