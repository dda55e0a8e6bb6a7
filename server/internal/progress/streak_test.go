package progress

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStreak(t *testing.T) {
	for _, test := range []struct {
		name, zone, now                 string
		finishTimes                     []string
		expectedStreak, expectedLongest int
	}{
		{"no work", "UTC", "2026-03-10T12:00:00Z", nil, 0, 0},
		{"twice on one day", "UTC", "2026-03-10T12:00:00Z", []string{"2026-03-10T01:00:00Z", "2026-03-10T02:00:00Z"}, 1, 1},
		{"today is still open", "UTC", "2026-03-10T23:59:00Z", []string{"2026-03-08T12:00:00Z", "2026-03-09T12:00:00Z"}, 2, 2},
		{"a missed day", "UTC", "2026-03-11T00:01:00Z", []string{"2026-03-08T12:00:00Z", "2026-03-09T12:00:00Z"}, 0, 2},
		{"two local days in one UTC day", "Asia/Shanghai", "2026-03-10T17:00:00Z", []string{"2026-03-10T15:30:00Z", "2026-03-10T16:30:00Z"}, 2, 2},
		{"a day that has no midnight", "America/Santiago", "2026-09-07T15:00:00Z", []string{"2026-09-05T15:00:00Z", "2026-09-06T15:00:00Z", "2026-09-07T14:00:00Z"}, 3, 3},
	} {
		t.Run(test.name, func(t *testing.T) {
			zone, err := time.LoadLocation(test.zone)
			require.NoError(t, err)
			var finishTimes []time.Time
			for _, text := range test.finishTimes {
				finishTimes = append(finishTimes, parseTime(t, text))
			}

			days := buildCalendar(finishTimes, zone)

			assert.Equal(t, test.expectedStreak, days.countStreak(toLocalDate(parseTime(t, test.now), zone)))
			assert.Equal(t, test.expectedLongest, days.countLongestStreak())
		})
	}
}

func parseTime(t *testing.T, text string) time.Time {
	parsed, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return parsed
}
