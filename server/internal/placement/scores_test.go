package placement

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
)

func TestGetLevelAtEveryBoundary(t *testing.T) {
	expectedLevels := map[int]int{0: 1, 19: 1, 20: 2, 39: 2, 40: 3, 54: 3, 55: 4, 69: 4, 70: 5, 84: 5, 85: 6, 100: 6}
	for meanScore, expected := range expectedLevels {
		assert.Equal(t, expected, getLevel(meanScore), "mean score %d", meanScore)
	}
}

func TestComputeMeanRoundsHalfUp(t *testing.T) {
	assert.Equal(t, 20, computeMean([]itemScore{{score: 19}, {score: 20}}))
}

func TestComputeSkillMeanIgnoresOtherSkills(t *testing.T) {
	scores := []itemScore{{contract.SkillRead, 100}, {contract.SkillListen, 0}, {contract.SkillRead, 50}}
	assert.Equal(t, new(75), computeSkillMean(scores, contract.SkillRead))
}

func TestComputeSkillMeanIsNilWithoutItems(t *testing.T) {
	assert.Nil(t, computeSkillMean([]itemScore{{contract.SkillRead, 100}}, contract.SkillSpeak))
}
