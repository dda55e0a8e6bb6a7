package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
)

var (
	errWrongPassword = apperror.New(apperror.KindInvalid, "wrong_password", "the password does not match the account's")

	confirmationRule = ratelimit.Rule{Name: "password confirmation", Count: 10, Period: 15 * time.Minute}
)

// ConfirmPassword checks the password of a signed-in user, which came in the request field named field.
func (s *Service) ConfirmPassword(ctx context.Context, user *model.User, field, password string) error {
	if err := s.limiter.CountAttempt(ctx, confirmationRule, user.ID.String()); err != nil {
		return err
	}
	isCorrect, err := s.passwords.Verify(ctx, field, password, user.PasswordHash)
	if err != nil {
		return err
	}
	if !isCorrect {
		return errWrongPassword
	}
	s.limiter.ResetAttempts(ctx, confirmationRule, user.ID.String())
	return nil
}

// ChangePassword sets a new password and revokes every session but sessionID.
func (s *Service) ChangePassword(ctx context.Context, user *model.User, sessionID uuid.UUID, change contract.PasswordChange) error {
	if err := s.ConfirmPassword(ctx, user, "currentPassword", change.CurrentPassword); err != nil {
		return err
	}
	hash, err := s.passwords.Hash(ctx, "newPassword", change.NewPassword)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return replacePassword(tx, user.ID, hash, sessionID) })
}

// replacePassword also voids the user's reset code and every session but keptSessionID.
func replacePassword(tx *gorm.DB, userID uuid.UUID, hash string, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&passwordReset{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete reset code: %w", err)
	}
	if err := tx.Model(&model.User{ID: userID}).Update("password_hash", hash).Error; err != nil {
		return fmt.Errorf("update password: %w", err)
	}
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	return nil
}
