package placement

import (
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
)

// minMeanScores holds the lowest mean score of levels 2 to 6.
var minMeanScores = []int{20, 40, 55, 70, 85}

// itemScore is the score of one item that counts towards the mean.
type itemScore struct {
	skill contract.Skill
	score int
}

func getLevel(meanScore int) int {
	level := 1
	for _, minMeanScore := range minMeanScores {
		if meanScore >= minMeanScore {
			level++
		}
	}
	return level
}

// computeMean returns the rounded mean of scores, which must not be empty.
func computeMean(scores []itemScore) int {
	return exercise.ComputeTotal(database.MapRows(scores, func(item itemScore) int { return item.score }))
}

// computeSkillMean returns nil when no item of skill counts.
func computeSkillMean(scores []itemScore, skill contract.Skill) *int {
	var skillScores []itemScore
	for _, item := range scores {
		if item.skill == skill {
			skillScores = append(skillScores, item)
		}
	}
	if len(skillScores) == 0 {
		return nil
	}
	return new(computeMean(skillScores))
}
