package progress

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/speech"
)

const (
	profileWeekCount = 8
	maxConfusions    = 5
)

// soundsQuery has one row per tone, initial and final of each syllable that the student spoke since @since.
const soundsQuery = `
	FROM scored_syllables, LATERAL (VALUES
		('tone', tone::text, heard_tone::text, tone_score),
		('initial', initial, heard_initial, initial_score),
		('final', final, heard_final, final_score)) AS sound (kind, value, heard, score)
	WHERE user_id = @student AND created_at >= @since AND value <> ''`

type weeklySound struct {
	contract.PracticeSound
	SyllableCount int
	RightCount    int
}

type confusionRow struct {
	contract.PracticeSound
	Heard         string
	SyllableCount int
}

// GetPronunciationProfile returns how often the student got each sound right, week by week.
func (s *Service) GetPronunciationProfile(ctx context.Context, student *model.User) (contract.PronunciationProfile, error) {
	db := s.db.WithContext(ctx)
	arguments := map[string]any{
		"student": student.ID, "since": s.now().Add(-profileWeekCount * daysPerWeek * 24 * time.Hour),
		"threshold": speech.ProblemThreshold, "limit": maxConfusions,
	}
	var weeks []weeklySound
	err := db.Raw(`SELECT kind, value, count(*) AS syllable_count, count(*) FILTER (WHERE score >= @threshold) AS right_count`+soundsQuery+`
		GROUP BY kind, value, date_trunc('week', created_at) ORDER BY kind, value, date_trunc('week', created_at)`, arguments).Find(&weeks).Error
	if err != nil {
		return contract.PronunciationProfile{}, fmt.Errorf("count sounds: %w", err)
	}
	var confusions []confusionRow
	err = db.Raw(`SELECT kind, value, heard, count(*) AS syllable_count`+soundsQuery+` AND score < @threshold AND heard NOT IN (value, '')
		GROUP BY 1, 2, 3 ORDER BY 4 DESC, 1, 2, 3 LIMIT @limit`, arguments).Find(&confusions).Error
	if err != nil {
		return contract.PronunciationProfile{}, fmt.Errorf("count confusions: %w", err)
	}
	profile := contract.PronunciationProfile{Sounds: summarizeWeeks(weeks)}
	for _, row := range confusions {
		heard := contract.PracticeSound{Kind: row.Kind, Value: row.Heard}
		profile.Confusions = append(profile.Confusions, contract.SoundConfusion{Expected: row.PracticeSound, Heard: heard, SyllableCount: row.SyllableCount})
	}
	return profile, nil
}

// summarizeWeeks takes the weeks of each sound in order, and returns the least accurate sound first.
func summarizeWeeks(weeks []weeklySound) []contract.SoundAccuracy {
	var sounds []contract.SoundAccuracy
	rightCount := 0
	for index, week := range weeks {
		if index == 0 || week.PracticeSound != weeks[index-1].PracticeSound {
			sounds, rightCount = append(sounds, contract.SoundAccuracy{Sound: week.PracticeSound}), 0
		}
		sound := &sounds[len(sounds)-1]
		rightCount += week.RightCount
		sound.SyllableCount += week.SyllableCount
		sound.Accuracy = computePercentage(rightCount, sound.SyllableCount)
		sound.WeeklyAccuracy = append(sound.WeeklyAccuracy, computePercentage(week.RightCount, week.SyllableCount))
	}
	slices.SortStableFunc(sounds, func(first, second contract.SoundAccuracy) int { return cmp.Compare(first.Accuracy, second.Accuracy) })
	return sounds
}

func computePercentage(part, total int) int {
	return int(math.Round(100 * float64(part) / float64(total)))
}
