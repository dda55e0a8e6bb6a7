package placement

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
)

// The assumptions of the simulation, explained in docs/practice.md.
const (
	learnersPerLevel = 4000
	slipRate         = 0.05
	guessRate        = 0.5
	// An item marked by the AI or the speech engine scores uniformly within these bounds.
	minKnownOpenScore   = 80
	maxGuessedOpenScore = 20
)

type simulatedLearner struct {
	// level 0 knows no item.
	level         int
	guessRate     float64
	hasMicrophone bool
	random        *rand.Rand
}

func (l simulatedLearner) simulateMeanScore() int {
	var scores []itemScore
	for _, content := range drawForm(nil, l.random).exercises {
		if content.Skill != contract.SkillSpeak || l.hasMicrophone {
			scores = append(scores, itemScore{score: l.simulateItemScore(content)})
		}
	}
	return computeMean(scores)
}

func (l simulatedLearner) simulateItemScore(content contract.ExerciseContent) int {
	isOpen := content.Type == contract.ExerciseTypeFree || content.Type == contract.ExerciseTypeSpeaking
	isKnown := content.Level <= l.level
	switch {
	case isKnown && l.random.Float64() < slipRate:
		return 0
	case isKnown && isOpen:
		return minKnownOpenScore + l.random.IntN(100-minKnownOpenScore+1)
	case isKnown:
		return 100
	case l.random.Float64() >= l.guessRate:
		return 0
	case isOpen:
		return l.random.IntN(maxGuessedOpenScore + 1)
	default:
		return l.guessObjectiveScore(content)
	}
}

func (l simulatedLearner) guessObjectiveScore(content contract.ExerciseContent) int {
	var isCorrect bool
	switch content.Type {
	case contract.ExerciseTypeMatch:
		correctCount := 0
		for pairIndex, chosenIndex := range l.random.Perm(len(content.Pairs)) {
			if pairIndex == chosenIndex {
				correctCount++
			}
		}
		return 100 * correctCount / len(content.Pairs)
	case contract.ExerciseTypeOrder:
		words := content.Answer.Orders[0]
		// Anyone can tell that the chip with the full stop comes last.
		if strings.HasSuffix(words[len(words)-1], "。") {
			words = words[:len(words)-1]
		}
		isCorrect = slices.IsSorted(l.random.Perm(len(words)))
	default:
		isCorrect = l.random.IntN(len(content.Options)) == *content.Answer.OptionIndex
	}
	if isCorrect {
		return 100
	}
	return 0
}

func TestSimulatedLearnersArePlacedAtTheirLevel(t *testing.T) {
	for _, hasMicrophone := range []bool{true, false} {
		for level := 1; level <= 6; level++ {
			t.Run(fmt.Sprintf("level %d microphone %t", level, hasMicrophone), func(t *testing.T) {
				learner := simulatedLearner{level, guessRate, hasMicrophone, rand.New(rand.NewPCG(1, uint64(level)))}
				var exactCount, withinOneCount float64
				for range learnersPerLevel {
					difference := getLevel(learner.simulateMeanScore()) - level
					if difference == 0 {
						exactCount++
					}
					if difference >= -1 && difference <= 1 {
						withinOneCount++
					}
				}
				exactRate, withinOneRate := exactCount/learnersPerLevel, withinOneCount/learnersPerLevel
				t.Logf("exact %.1f%%, within one level %.2f%%", 100*exactRate, 100*withinOneRate)
				assert.GreaterOrEqual(t, exactRate, 0.80)
				assert.GreaterOrEqual(t, withinOneRate, 0.99)
			})
		}
	}
}

func TestGuessingEverythingHasExpectedMeanUnder15(t *testing.T) {
	for _, hasMicrophone := range []bool{true, false} {
		learner := simulatedLearner{guessRate: 1, hasMicrophone: hasMicrophone, random: rand.New(rand.NewPCG(1, 0))}
		sum := 0.0
		for range learnersPerLevel {
			sum += float64(learner.simulateMeanScore())
		}
		t.Logf("microphone %t: expected mean %.1f", hasMicrophone, sum/learnersPerLevel)
		assert.Less(t, sum/learnersPerLevel, 15.0)
	}
}
