package marking

import "gorm.io/gorm"

// Backlog describes the handed-in answers that wait for a mark.
type Backlog struct {
	AnswerCount int
	// AgeSeconds is the time since the oldest one was handed in, or 0 when there is none.
	AgeSeconds float64
}

// MeasureBacklog returns the backlog of all instances.
func MeasureBacklog(db *gorm.DB) (Backlog, error) {
	var backlog Backlog
	err := selectHandedInPending(db).
		Select("count(*) AS answer_count, coalesce(date_part('epoch', now() - min(submissions.submitted_at)), 0) AS age_seconds").
		Find(&backlog).Error
	return backlog, err
}
