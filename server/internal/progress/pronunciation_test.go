package progress_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// loadProfile stores 茶 as said in two weeks: twice with tone 4, then twice correctly.
func loadProfile(t *testing.T) contract.PronunciationProfile {
	app := testapp.Start(t)
	student, assessmentID := app.CreateStudent(), uuid.New()
	require.NoError(t, app.DB.Exec(`INSERT INTO speech_assessments VALUES (?, ?, '', 'word', '{}', now())`, assessmentID, student.ID).Error)
	for position, syllable := range []struct{ heardTone, toneScore, daysAgo int }{{4, 20, 14}, {4, 30, 14}, {2, 90, 0}, {2, 95, 0}} {
		require.NoError(t, app.DB.Exec(`INSERT INTO scored_syllables VALUES (?, ?, ?, '茶', 'chá', 2, ?, ?, 'ch', 'ch', 90, 'a', 'a', 90, ?)`,
			assessmentID, position, student.ID, syllable.heardTone, syllable.toneScore, app.Now().AddDate(0, 0, -syllable.daysAgo)).Error)
	}
	return testapp.Call[contract.PronunciationProfile](student, "GET", "/pronunciation-profile", nil)
}

func TestProfileListsTheWeakestSoundFirstWithItsWeeks(t *testing.T) {
	expected := contract.SoundAccuracy{Sound: contract.PracticeSound{Kind: "tone", Value: "2"}, SyllableCount: 4, Accuracy: 50, WeeklyAccuracy: []int{0, 100}}

	assert.Equal(t, expected, loadProfile(t).Sounds[0])
}

func TestProfileCountsConfusions(t *testing.T) {
	expected := contract.SoundConfusion{Expected: contract.PracticeSound{Kind: "tone", Value: "2"}, Heard: contract.PracticeSound{Kind: "tone", Value: "4"}, SyllableCount: 2}

	assert.Equal(t, []contract.SoundConfusion{expected}, loadProfile(t).Confusions)
}
