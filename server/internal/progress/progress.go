// Package progress summarizes a student's own work: streak, score trends and history.
package progress

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

const trendLength = 10

var skills = []contract.Skill{contract.SkillListen, contract.SkillSpeak, contract.SkillRead, contract.SkillWrite}

// trendQuery leaves out placement, whose hardest items are meant to be missed, and answers skipped
// for lack of a microphone.
const trendQuery = `
	SELECT skill, score FROM (
		SELECT exercises.skill, round(avg(answers.auto_score))::int AS score,
			row_number() OVER (PARTITION BY exercises.skill ORDER BY submissions.finished_at DESC, submissions.id) AS age
		FROM submissions
		JOIN answers ON answers.submission_id = submissions.id
		JOIN exercises ON exercises.id = answers.exercise_id
		WHERE submissions.student_id = ? AND submissions.finished_at IS NOT NULL AND submissions.kind <> 'placement'
			AND answers.state = 'scored' AND answers.response ->> 'skipped' IS DISTINCT FROM 'no_microphone'
		GROUP BY submissions.id, exercises.skill
	) AS points WHERE age <= ? ORDER BY age DESC`

// Service reads a student's progress.
type Service struct {
	db          *gorm.DB
	submissions *submission.Service
	now         func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, submissions *submission.Service, now func() time.Time) *Service {
	return &Service{db: db, submissions: submissions, now: now}
}

// GetProgress counts work on the day that the device finished it, so days spent offline count.
func (s *Service) GetProgress(ctx context.Context, student *model.User) (contract.StudyProgress, error) {
	zone, err := time.LoadLocation(student.TimeZone)
	if err != nil {
		return contract.StudyProgress{}, fmt.Errorf("load time zone: %w", err)
	}
	db := s.db.WithContext(ctx)
	var finishTimes, reviewTimes []time.Time
	if err := db.Table("submissions").Where("student_id = ? AND finished_at IS NOT NULL", student.ID).Pluck("finished_at", &finishTimes).Error; err != nil {
		return contract.StudyProgress{}, fmt.Errorf("list finish times: %w", err)
	}
	if err := db.Table("review_times").Where("user_id = ?", student.ID).Pluck("reviewed_at", &reviewTimes).Error; err != nil {
		return contract.StudyProgress{}, fmt.Errorf("list review times: %w", err)
	}
	trends, err := s.listTrends(ctx, student.ID)
	if err != nil {
		return contract.StudyProgress{}, err
	}
	days, today := buildCalendar(slices.Concat(finishTimes, reviewTimes), zone), toLocalDate(s.now(), zone)
	return contract.StudyProgress{
		StreakDays: days.countStreak(today), LongestStreakDays: days.countLongestStreak(),
		FinishedCount: len(finishTimes), Week: days.listWeek(today), Trends: trends,
	}, nil
}

func (s *Service) listTrends(ctx context.Context, studentID uuid.UUID) ([]contract.SkillTrend, error) {
	var points []struct {
		Skill contract.Skill
		Score int
	}
	if err := s.db.WithContext(ctx).Raw(trendQuery, studentID, trendLength).Find(&points).Error; err != nil {
		return nil, fmt.Errorf("list score trends: %w", err)
	}
	scores := map[contract.Skill][]int{}
	for _, point := range points {
		scores[point.Skill] = append(scores[point.Skill], point.Score)
	}
	return database.MapRows(skills, func(skill contract.Skill) contract.SkillTrend {
		return contract.SkillTrend{Skill: skill, Scores: scores[skill]}
	}), nil
}

// ListResults returns one page of the work that student has handed in, newest first.
func (s *Service) ListResults(ctx context.Context, student *model.User, page database.PageRequest) (contract.ResultPage, error) {
	query := submission.SelectRecords(s.db.WithContext(ctx)).
		// For a page of rows, PostgreSQL computes is_member by hashing every membership of the school.
		Select("submissions.*, assignments.title AS assignment_title, assignments.due_at").
		Where("submissions.student_id = ? AND submissions.submitted_at IS NOT NULL", student.ID)
	records, nextCursor, err := database.FindPage(query, database.PageOrder[submission.Record]{
		TimeColumn: "submissions.submitted_at", IDColumn: "submissions.id",
		GetKey: func(record submission.Record) (time.Time, uuid.UUID) { return *record.SubmittedAt, record.ID },
	}, page)
	return contract.ResultPage{Items: database.MapRows(records, s.submissions.PresentRecord), NextCursor: nextCursor}, err
}
