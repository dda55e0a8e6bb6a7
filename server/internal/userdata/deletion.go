// Package userdata exports and deletes everything that belongs to one user.
package userdata

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/account"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
	"tongzhuo/server/internal/storage"
)

// Service exports and deletes accounts.
type Service struct {
	db       *gorm.DB
	accounts *account.Service
	files    *storage.Store
	limiter  *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, accounts *account.Service, files *storage.Store, limiter *ratelimit.Limiter) *Service {
	return &Service{db: db, accounts: accounts, files: files, limiter: limiter}
}

// DeleteAccount removes user, every row that cascades from it, and its files.
func (s *Service) DeleteAccount(ctx context.Context, user *model.User, password string) error {
	if err := s.accounts.ConfirmPassword(ctx, user, "password", password); err != nil {
		return err
	}
	// Once files leave the disk, a dropped connection must not roll the rows back.
	return s.db.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		// The lock blocks a concurrent upload, whose file would otherwise stay on disk.
		if _, err := database.TakeOne[model.User](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where("id = ?", user.ID), "account"); err != nil {
			return err
		}
		var files []model.File
		if err := tx.Where("owner_id = ?", user.ID).Find(&files).Error; err != nil {
			return fmt.Errorf("list files: %w", err)
		}
		if err := retireClasses(tx, user); err != nil {
			return fmt.Errorf("close classes: %w", err)
		}
		if err := detachFiles(tx, user, files); err != nil {
			return fmt.Errorf("detach files: %w", err)
		}
		if err := tx.Delete(&model.User{}, "id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		// This precedes the commit so that a failure leaves an account that can be deleted again,
		// not files that no row names.
		return s.files.RemoveFromDisk(files)
	})
}

// retireClasses closes a teacher's classes and deletes what no student can see: drafts, source
// material, and classes with neither members nor results.
func retireClasses(tx *gorm.DB, teacher *model.User) error {
	var classIDs []uuid.UUID
	if err := tx.Model(&model.Class{}).Where("teacher_id = ?", teacher.ID).Pluck("id", &classIDs).Error; err != nil {
		return err
	}
	for _, classID := range classIDs {
		if err := classroom.CloseOwned(tx, teacher, classID); err != nil {
			return err
		}
	}
	if err := tx.Delete(&model.Assignment{}, "class_id IN ? AND status = ?", classIDs, contract.AssignmentStatusDraft).Error; err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM assignment_sources WHERE assignment_id IN (SELECT id FROM assignments WHERE class_id IN ?)", classIDs).Error; err != nil {
		return err
	}
	return tx.Delete(&model.Class{}, `id IN ?
		AND NOT EXISTS (SELECT FROM memberships WHERE class_id = classes.id)
		AND NOT EXISTS (SELECT FROM submissions JOIN assignments ON assignments.id = assignment_id WHERE class_id = classes.id)`,
		classIDs).Error
}

// detachFiles removes a teacher's photos and recordings from the published exercises that stay
// behind, so that the students' results link to no missing file.
func detachFiles(tx *gorm.DB, teacher *model.User, files []model.File) error {
	var exercises []model.Exercise
	err := tx.Where("assignment_id IN (SELECT assignments.id FROM assignments JOIN classes ON classes.id = class_id WHERE teacher_id = ?)",
		teacher.ID).Find(&exercises).Error
	if err != nil {
		return err
	}
	for _, exercise := range exercises {
		references := []*uuid.UUID{&exercise.Content.PromptAudioID}
		for index := range exercise.Content.Pairs {
			references = append(references, &exercise.Content.Pairs[index].LeftImageID)
		}
		isChanged := false
		for _, reference := range references {
			if slices.ContainsFunc(files, func(file model.File) bool { return file.ID == *reference }) {
				*reference, isChanged = uuid.Nil, true
			}
		}
		if !isChanged {
			continue
		}
		if err := tx.Select("Content").Updates(&exercise).Error; err != nil {
			return err
		}
	}
	return nil
}
