// Package classroom manages classes, join codes and rosters.
package classroom

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
)

// ErrClassClosed refuses a new member or assignment.
var ErrClassClosed = apperror.New(apperror.KindConflict, "class_closed", "the class is closed")

// Service manages classes.
type Service struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
	now     func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, now func() time.Time) *Service {
	return &Service{db: db, limiter: limiter, now: now}
}

type classRow struct {
	model.Class
	TeacherName  string
	StudentCount int
}

var newestClassFirst = database.PageOrder[classRow]{
	TimeColumn: "classes.created_at",
	IDColumn:   "classes.id",
	GetKey:     func(row classRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// WhereVisible limits a query on classes to those that user teaches or has joined.
func WhereVisible(query *gorm.DB, user *model.User) *gorm.DB {
	if user.IsTeacher() {
		return query.Where("classes.teacher_id = ?", user.ID)
	}
	return query.Where("classes.id IN (SELECT class_id FROM memberships WHERE student_id = ?)", user.ID)
}

// LoadOwned returns a class of this teacher, or a not_found error.
func LoadOwned(db *gorm.DB, teacher *model.User, classID uuid.UUID) (model.Class, error) {
	return database.TakeOne[model.Class](db.Where("id = ? AND teacher_id = ?", classID, teacher.ID), "class")
}

// ListClasses returns the classes that user teaches or has joined.
func (s *Service) ListClasses(ctx context.Context, user *model.User, page database.PageRequest) (contract.ClassPage, error) {
	rows, nextCursor, err := database.FindPage(s.selectClasses(ctx, user), newestClassFirst, page)
	items := database.MapRows(rows, func(row classRow) contract.Class { return presentClass(row, user) })
	return contract.ClassPage{Items: items, NextCursor: nextCursor}, err
}

// GetClass returns one class that user teaches or has joined.
func (s *Service) GetClass(ctx context.Context, user *model.User, classID uuid.UUID) (contract.Class, error) {
	row, err := database.TakeOne[classRow](s.selectClasses(ctx, user).Where("classes.id = ?", classID), "class")
	return presentClass(row, user), err
}

// CreateClass creates a class with a new join code.
func (s *Service) CreateClass(ctx context.Context, teacher *model.User, input contract.ClassInput) (contract.Class, error) {
	name, err := apperror.RequireText("name", input.Name)
	if err != nil {
		return contract.Class{}, err
	}
	class := model.Class{ID: uuid.New(), TeacherID: &teacher.ID, Name: name}
	err = writeUniqueJoinCode(func(joinCode string) error {
		class.JoinCode = joinCode
		return s.db.WithContext(ctx).Create(&class).Error
	})
	if err != nil {
		return contract.Class{}, fmt.Errorf("create class: %w", err)
	}
	return s.GetClass(ctx, teacher, class.ID)
}

// RenameClass changes the name of a class.
func (s *Service) RenameClass(ctx context.Context, teacher *model.User, classID uuid.UUID, input contract.ClassInput) (contract.Class, error) {
	name, err := apperror.RequireText("name", input.Name)
	if err != nil {
		return contract.Class{}, err
	}
	if err := updateOwned(s.db.WithContext(ctx), teacher, classID, "name", name); err != nil {
		return contract.Class{}, err
	}
	return s.GetClass(ctx, teacher, classID)
}

// ReplaceJoinCode gives a class a new code; the old one stops working.
func (s *Service) ReplaceJoinCode(ctx context.Context, teacher *model.User, classID uuid.UUID) (contract.Class, error) {
	err := writeUniqueJoinCode(func(joinCode string) error {
		return updateOwned(s.db.WithContext(ctx), teacher, classID, "join_code", joinCode)
	})
	if err != nil {
		return contract.Class{}, err
	}
	return s.GetClass(ctx, teacher, classID)
}

// CloseClass closes a class and its published assignments. Results stay readable.
func (s *Service) CloseClass(ctx context.Context, teacher *model.User, classID uuid.UUID) (contract.Class, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return CloseOwned(tx, teacher, classID) })
	if err != nil {
		return contract.Class{}, err
	}
	return s.GetClass(ctx, teacher, classID)
}

// CloseOwned is CloseClass within the caller's transaction.
func CloseOwned(tx *gorm.DB, teacher *model.User, classID uuid.UUID) error {
	if err := updateOwned(tx, teacher, classID, "is_closed", true); err != nil {
		return err
	}
	return tx.Model(&model.Assignment{}).
		Where("class_id = ? AND status = ?", classID, contract.AssignmentStatusPublished).
		Update("status", contract.AssignmentStatusClosed).Error
}

func (s *Service) selectClasses(ctx context.Context, user *model.User) *gorm.DB {
	return WhereVisible(s.db.WithContext(ctx).Table("classes"), user).
		Select(`classes.*, users.display_name AS teacher_name,
			(SELECT count(*) FROM memberships WHERE class_id = classes.id) AS student_count`).
		Joins("LEFT JOIN users ON users.id = classes.teacher_id")
}

func updateOwned(db *gorm.DB, teacher *model.User, classID uuid.UUID, column string, value any) error {
	result := db.Model(&model.Class{}).Where("id = ? AND teacher_id = ?", classID, teacher.ID).Update(column, value)
	return database.RequireAffected(result, "class")
}

func presentClass(row classRow, viewer *model.User) contract.Class {
	class := contract.Class{
		ID: row.ID, TeacherID: model.FromNullable(row.TeacherID), TeacherName: row.TeacherName,
		Name: row.Name, IsClosed: row.IsClosed, StudentCount: row.StudentCount, CreatedAt: row.CreatedAt,
	}
	if viewer.IsTeacher() {
		class.JoinCode = row.JoinCode
	}
	return class
}
