// Package userdata exports and deletes everything that belongs to one user.
package userdata

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/account"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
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

// DeleteAccount removes user, every row that cascades from it, and its files. The pictures and
// synthesized audio of a teacher's published exercises stay, as part of the students' results.
func (s *Service) DeleteAccount(ctx context.Context, user *model.User, password string) error {
	if err := s.accounts.ConfirmPassword(ctx, user, "password", password); err != nil {
		return err
	}
	// Once files leave the disk, a dropped connection must not roll the rows back.
	return s.db.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		// The lock blocks a concurrent upload, whose file would otherwise stay on disk.
		if _, err := database.TakeOne[model.User](tx.Clauses(database.ForUpdateAndReferences).Where("id = ?", user.ID), "account"); err != nil {
			return err
		}
		if err := closeAndPruneClasses(tx, user); err != nil {
			return fmt.Errorf("close classes: %w", err)
		}
		if err := detachRecordings(tx, user); err != nil {
			return fmt.Errorf("detach recordings: %w", err)
		}
		if err := disownPublishedFiles(tx, user); err != nil {
			return fmt.Errorf("disown published files: %w", err)
		}
		var files []model.File
		if err := tx.Where("owner_id = ?", user.ID).Find(&files).Error; err != nil {
			return fmt.Errorf("list files: %w", err)
		}
		if err := tx.Delete(&model.User{}, "id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		if err := classroom.DeleteAbandoned(tx); err != nil {
			return err
		}
		// This precedes the commit so that a failure leaves an account that can be deleted again,
		// not files that no row names.
		return s.files.RemoveFromDisk(files)
	})
}

// closeAndPruneClasses closes a teacher's classes and deletes what no student can see: drafts, source
// material, and classes with neither members nor results.
func closeAndPruneClasses(tx *gorm.DB, teacher *model.User) error {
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
	return classroom.DeleteUnused(tx.Where("id IN ?", classIDs))
}

// selectPublishedExercises starts a query on the frozen exercises of a teacher's classes.
func selectPublishedExercises(tx *gorm.DB, teacher *model.User) *gorm.DB {
	return tx.Model(&model.Exercise{}).
		Where("assignment_id IN (SELECT assignments.id FROM assignments JOIN classes ON classes.id = class_id WHERE teacher_id = ?)", teacher.ID)
}

// detachRecordings removes the teacher's own voice from published exercises, and deletes the review
// cards that play it.
func detachRecordings(tx *gorm.DB, teacher *model.User) error {
	selectRecorded := func() *gorm.DB {
		return selectPublishedExercises(tx, teacher).
			Where("(content ->> 'promptAudioId')::uuid IN (SELECT id FROM files WHERE owner_id = ? EXCEPT SELECT file_id FROM synthesized_texts WHERE user_id = ?)",
				teacher.ID, teacher.ID)
	}
	err := tx.Exec("DELETE FROM review_cards WHERE kind = ? AND answer_id IN (SELECT id FROM answers WHERE exercise_id IN (?))",
		contract.CardKindExercise, selectRecorded().Select("id")).Error
	if err != nil {
		return err
	}
	return selectRecorded().Update("content", gorm.Expr("content - 'promptAudioId'")).Error
}

// disownPublishedFiles keeps the files of published exercises out of the deletion.
func disownPublishedFiles(tx *gorm.DB, teacher *model.User) error {
	var exercises []model.Exercise
	if err := selectPublishedExercises(tx, teacher).Find(&exercises).Error; err != nil {
		return err
	}
	var fileIDs []uuid.UUID
	for _, row := range exercises {
		for _, reference := range exercise.ListFiles(row.Content) {
			fileIDs = append(fileIDs, reference.ID)
		}
	}
	fileIDs = slices.DeleteFunc(fileIDs, func(id uuid.UUID) bool { return id == uuid.Nil })
	return tx.Model(&model.File{}).Where("id IN ?", fileIDs).Update("owner_id", nil).Error
}
