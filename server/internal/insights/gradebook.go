package insights

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

// columnScores holds one assignment's scores as two parallel lists, which are several times
// quicker to read than a row per score.
type columnScores struct {
	AssignmentID uuid.UUID
	StudentIDs   []uuid.UUID `gorm:"serializer:json;column:student_ids"`
	Scores       []*int      `gorm:"serializer:json"`
}

// GetGradebook returns the score of each member in each published or closed assignment.
func (s *Service) GetGradebook(ctx context.Context, teacher *model.User, classID uuid.UUID) (contract.Gradebook, error) {
	db := s.db.WithContext(ctx)
	if _, err := classroom.LoadOwned(db, teacher, classID); err != nil {
		return contract.Gradebook{}, err
	}
	var columns []contract.GradebookColumn
	err := db.Model(&model.Assignment{}).Where("class_id = ? AND status <> 'draft'", classID).Order("due_at, id").Find(&columns).Error
	if err != nil {
		return contract.Gradebook{}, fmt.Errorf("list assignments: %w", err)
	}
	students, err := classroom.ListRoster(db, classID)
	if err != nil {
		return contract.Gradebook{}, err
	}
	assignmentIDs := database.MapRows(columns, func(column contract.GradebookColumn) uuid.UUID { return column.ID })
	var scores []columnScores
	err = whereHandedIn(db.Table("submissions"), classID, assignmentIDs...).
		Select("assignment_id, to_json(array_agg(student_id)) AS student_ids, to_json(array_agg(coalesce(teacher_score, total_score))) AS scores").
		Group("assignment_id").Find(&scores).Error
	if err != nil {
		return contract.Gradebook{}, fmt.Errorf("list scores: %w", err)
	}
	return contract.Gradebook{Assignments: columns, Students: buildRows(students, assignmentIDs, scores)}, nil
}

func buildRows(students []contract.RosterStudent, assignmentIDs []uuid.UUID, columns []columnScores) []contract.GradebookRow {
	scoresByStudent := map[uuid.UUID][]*int{}
	for _, student := range students {
		scoresByStudent[student.ID] = make([]*int, len(assignmentIDs))
	}
	for _, column := range columns {
		columnIndex := slices.Index(assignmentIDs, column.AssignmentID)
		for index, studentID := range column.StudentIDs {
			if scores, isMember := scoresByStudent[studentID]; isMember {
				scores[columnIndex] = column.Scores[index]
			}
		}
	}
	return database.MapRows(students, func(student contract.RosterStudent) contract.GradebookRow {
		scores := scoresByStudent[student.ID]
		return contract.GradebookRow{StudentID: student.ID, StudentName: student.DisplayName, Scores: scores, MeanScore: computeMean(scores)}
	})
}

func computeMean(scores []*int) *int {
	var given []int
	for _, score := range scores {
		if score != nil {
			given = append(given, *score)
		}
	}
	if len(given) == 0 {
		return nil
	}
	return new(exercise.ComputeTotal(given))
}
