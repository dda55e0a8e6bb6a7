package insights

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

const (
	recentAssignmentCount = 5
	maxMissedWords        = 12
	maxFindingsPerList    = 5
	maxWordsPerFinding    = 6
)

type findingRow struct {
	Kind         contract.FindingKind
	Expected     string
	Heard        string
	StudentCount int
	Words        []string `gorm:"serializer:json"`
}

// GetClassInsights returns the mistakes that most students made in the class's latest assignments.
func (s *Service) GetClassInsights(ctx context.Context, teacher *model.User, classID uuid.UUID) (contract.ClassInsights, error) {
	db := s.db.WithContext(ctx)
	if _, err := classroom.LoadOwned(db, teacher, classID); err != nil {
		return contract.ClassInsights{}, err
	}
	var assignmentIDs []uuid.UUID
	err := db.Model(&model.Assignment{}).
		Where("class_id = ? AND EXISTS (SELECT FROM submissions WHERE assignment_id = assignments.id AND submitted_at IS NOT NULL)", classID).
		Order("due_at DESC").Limit(recentAssignmentCount).Pluck("id", &assignmentIDs).Error
	if err != nil || len(assignmentIDs) == 0 {
		return contract.ClassInsights{}, err
	}
	var studentCount int64
	if err := whereHandedIn(db.Table("submissions"), classID, assignmentIDs...).Distinct("student_id").Count(&studentCount).Error; err != nil {
		return contract.ClassInsights{}, fmt.Errorf("count students: %w", err)
	}
	var rows []findingRow
	err = selectHandedInAnswers(db, classID, assignmentIDs...).
		Select(`finding.kind, finding.expected, finding.heard, count(DISTINCT submissions.student_id) AS student_count,
			jsonb_agg(DISTINCT finding.word) FILTER (WHERE finding.word IS NOT NULL) AS words`).
		Joins(`CROSS JOIN jsonb_to_recordset(answers.findings) AS finding (kind text COLLATE "C", expected text COLLATE "C", heard text COLLATE "C", word text COLLATE "C")`).
		Where("answers.findings IS NOT NULL AND answers.exercise_id IN (SELECT id FROM exercises WHERE assignment_id IN ?)", assignmentIDs).
		Group("1, 2, 3").Order("student_count DESC, 1, 2, 3").Find(&rows).Error
	if err != nil {
		return contract.ClassInsights{}, fmt.Errorf("count findings: %w", err)
	}
	insights := groupFindings(rows)
	insights.AssignmentCount, insights.StudentCount = len(assignmentIDs), int(studentCount)
	return insights, nil
}

// groupFindings keeps the first rows of each list.
func groupFindings(rows []findingRow) contract.ClassInsights {
	var insights contract.ClassInsights
	for _, row := range rows {
		list, limit := &insights.Confusions, maxFindingsPerList
		switch row.Kind {
		case contract.FindingKindWord:
			list, limit = &insights.MissedWords, maxMissedWords
		case contract.FindingKindCategory:
			list = &insights.ErrorCategories
		}
		if len(*list) < limit {
			*list = append(*list, presentFinding(row))
		}
	}
	return insights
}

func presentFinding(row findingRow) contract.ClassFinding {
	finding := contract.ClassFinding{
		Kind: row.Kind, Expected: row.Expected, Heard: row.Heard, StudentCount: row.StudentCount,
		Words: row.Words[:min(len(row.Words), maxWordsPerFinding)],
	}
	if row.Kind == contract.FindingKindWord {
		finding.Pinyin = chinese.FormatPinyin(chinese.Annotate(row.Expected))
	}
	return finding
}
