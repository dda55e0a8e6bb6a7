package insights

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

const maxSavedComments = 100

var errTooManyComments = apperror.New(apperror.KindConflict, "too_many_comments", fmt.Sprintf("%d comments are saved, which is the limit", maxSavedComments))

type savedComment struct {
	ID        uuid.UUID
	TeacherID uuid.UUID
	Text      string
	CreatedAt time.Time
}

// ListSavedComments returns a teacher's comments, newest first.
func (s *Service) ListSavedComments(ctx context.Context, teacher *model.User) (contract.SavedCommentList, error) {
	var list contract.SavedCommentList
	err := s.db.WithContext(ctx).Model(&savedComment{}).Where("teacher_id = ?", teacher.ID).Order("created_at DESC").Find(&list.Items).Error
	return list, err
}

// SaveComment adds a comment unless its text is already saved, and returns the list.
func (s *Service) SaveComment(ctx context.Context, teacher *model.User, text string) (contract.SavedCommentList, error) {
	text, err := apperror.RequireText("text", text)
	if err != nil {
		return contract.SavedCommentList{}, err
	}
	comment := savedComment{ID: uuid.New(), TeacherID: teacher.ID, Text: text}
	list, err := s.ListSavedComments(ctx, teacher)
	if err != nil {
		return list, err
	}
	if len(list.Items) >= maxSavedComments {
		return list, errTooManyComments
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&comment).Error; err != nil {
		return list, fmt.Errorf("save comment: %w", err)
	}
	return s.ListSavedComments(ctx, teacher)
}

// DeleteSavedComment removes one of a teacher's comments and returns the list.
func (s *Service) DeleteSavedComment(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.SavedCommentList, error) {
	result := s.db.WithContext(ctx).Delete(&savedComment{}, "id = ? AND teacher_id = ?", id, teacher.ID)
	if err := database.RequireAffected(result, "comment"); err != nil {
		return contract.SavedCommentList{}, err
	}
	return s.ListSavedComments(ctx, teacher)
}
