package progress

import (
	"time"

	"tongzhuo/server/internal/contract"
)

const daysPerWeek = 7

// calendar is the set of days with finished work. Each key is a local date at midnight UTC, so
// that stepping by a day is unaffected by daylight saving time.
type calendar map[time.Time]bool

func toLocalDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func buildCalendar(finishTimes []time.Time, zone *time.Location) calendar {
	days := calendar{}
	for _, finishTime := range finishTimes {
		days[toLocalDate(finishTime, zone)] = true
	}
	return days
}

// countRun returns the number of consecutive active days that end on lastDay.
func (c calendar) countRun(lastDay time.Time) int {
	dayCount := 0
	for c[lastDay.AddDate(0, 0, -dayCount)] {
		dayCount++
	}
	return dayCount
}

// countStreak keeps yesterday's streak alive until today has ended.
func (c calendar) countStreak(today time.Time) int {
	return max(c.countRun(today), c.countRun(today.AddDate(0, 0, -1)))
}

func (c calendar) countLongestStreak() int {
	longest := 0
	for day := range c {
		if isLastOfRun := !c[day.AddDate(0, 0, 1)]; isLastOfRun {
			longest = max(longest, c.countRun(day))
		}
	}
	return longest
}

func (c calendar) listWeek(today time.Time) []contract.StudyDay {
	week := make([]contract.StudyDay, daysPerWeek)
	for index := range week {
		day := today.AddDate(0, 0, index+1-daysPerWeek)
		week[index] = contract.StudyDay{Date: day.Format(time.DateOnly), IsActive: c[day]}
	}
	return week
}
