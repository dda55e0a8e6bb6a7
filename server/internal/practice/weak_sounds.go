package practice

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/pronunciation"
	"tongzhuo/server/internal/speech"
)

// A sound is weak when, in the last recentSyllableCount syllables, it was a problem at least
// minProblemCount times and in at least minProblemRate of its syllables.
const (
	recentSyllableCount = 300
	minProblemCount     = 2
	minProblemRate      = 0.25
	maxWeakSoundCount   = 3
)

// findWeakSounds returns the student's weak sounds, weakest first.
func findWeakSounds(db *gorm.DB, studentID uuid.UUID) ([]contract.PracticeSound, error) {
	var syllables []pronunciation.ScoredSyllable
	if err := db.Where("user_id = ?", studentID).Order("created_at DESC").Limit(recentSyllableCount).Find(&syllables).Error; err != nil {
		return nil, fmt.Errorf("load scored syllables: %w", err)
	}
	return rankWeakSounds(syllables), nil
}

func rankWeakSounds(syllables []pronunciation.ScoredSyllable) []contract.PracticeSound {
	syllableCounts, problemCounts := map[contract.PracticeSound]int{}, map[contract.PracticeSound]int{}
	countSound := func(kind contract.PracticeSoundKind, value string, score int) {
		sound := contract.PracticeSound{Kind: kind, Value: value}
		syllableCounts[sound]++
		if value != "" && score < speech.ProblemThreshold {
			problemCounts[sound]++
		}
	}
	for _, syllable := range syllables {
		countSound(contract.PracticeSoundKindTone, strconv.Itoa(syllable.Tone), syllable.ToneScore)
		countSound(contract.PracticeSoundKindInitial, syllable.Initial, syllable.InitialScore)
		countSound(contract.PracticeSoundKindFinal, syllable.Final, syllable.FinalScore)
	}

	getProblemRate := func(sound contract.PracticeSound) float64 {
		return float64(problemCounts[sound]) / float64(syllableCounts[sound])
	}
	weakSounds := []contract.PracticeSound{}
	for sound := range problemCounts {
		if problemCounts[sound] >= minProblemCount && getProblemRate(sound) >= minProblemRate {
			weakSounds = append(weakSounds, sound)
		}
	}
	slices.SortFunc(weakSounds, func(a, b contract.PracticeSound) int {
		return cmp.Or(cmp.Compare(getProblemRate(b), getProblemRate(a)), cmp.Compare(a.Value, b.Value))
	})
	return weakSounds[:min(len(weakSounds), maxWeakSoundCount)]
}
