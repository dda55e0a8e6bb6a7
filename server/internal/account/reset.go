package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"math/big"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/width"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/mail"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
)

const (
	resetCodeCount    = 100_000_000
	resetCodeFormat   = "%08d"
	resetCodeLifetime = 15 * time.Minute
	maxResetAttempts  = 5
	deliveryTimeout   = 30 * time.Second
)

var (
	// errInvalidResetCode does not say which check failed, since that would reveal whether the address has an account.
	errInvalidResetCode  = apperror.New(apperror.KindInvalid, "invalid_reset_code", "code is wrong, expired or used up")
	errMailNotConfigured = apperror.New(apperror.KindUnavailable, "mail_not_configured", "the server has no SMTP_HOST")

	resetRequestRule = ratelimit.Rule{Name: "reset code", Count: 5, Period: time.Hour}
)

type passwordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeDigest   []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// PasswordResets replaces a forgotten password by a code sent to the account's address.
type PasswordResets struct {
	accounts   *Service
	sender     mail.Sender
	logger     *slog.Logger
	deliveries sync.WaitGroup
}

// NewPasswordResets returns a PasswordResets. With a nil sender it refuses to issue codes.
func NewPasswordResets(accounts *Service, sender mail.Sender, logger *slog.Logger) *PasswordResets {
	return &PasswordResets{accounts: accounts, sender: sender, logger: logger}
}

// RequestCode returns before it looks the address up, so neither the reply nor its timing reveals
// whether the address has an account.
func (r *PasswordResets) RequestCode(ctx context.Context, clientAddress, email string) error {
	if r.sender == nil {
		return errMailNotConfigured
	}
	email = NormalizeEmail(email)
	if err := r.accounts.limiter.CountAttempt(ctx, addressRule, clientAddress); err != nil {
		return err
	}
	if err := r.accounts.limiter.CountAttempt(ctx, resetRequestRule, email); err != nil {
		return err
	}
	r.deliveries.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
		defer cancel()
		if err := r.deliverCode(ctx, email); err != nil {
			// An SMTP error can quote the recipient.
			r.logger.ErrorContext(ctx, "reset code not sent", "error", strings.ReplaceAll(err.Error(), email, "[recipient]"))
		}
	})
	return nil
}

// WaitForDeliveries returns once every requested code has been sent or has failed.
func (r *PasswordResets) WaitForDeliveries() { r.deliveries.Wait() }

func (r *PasswordResets) deliverCode(ctx context.Context, email string) error {
	db := r.accounts.db.WithContext(ctx)
	user, err := database.TakeOptional[model.User](db.Where("email = ?", email))
	if err != nil || user == nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf(resetCodeFormat, number)
	reset := passwordReset{UserID: user.ID, CodeDigest: r.computeDigest(email, code), ExpiresAt: r.accounts.now().Add(resetCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}
	return r.sender.Send(ctx, buildResetMessage(user, code))
}

// ConfirmCode sets the new password, revokes every session and creates a new one.
func (r *PasswordResets) ConfirmCode(ctx context.Context, clientAddress string, request contract.PasswordResetConfirmation) (contract.Session, error) {
	if err := r.accounts.limiter.CountAttempt(ctx, addressRule, clientAddress); err != nil {
		return contract.Session{}, err
	}
	// Hashing comes first so that an unusable password costs no attempt.
	hash, err := r.accounts.passwords.Hash(ctx, "newPassword", request.NewPassword)
	if err != nil {
		return contract.Session{}, err
	}
	email := NormalizeEmail(request.Email)
	var user *model.User
	err = r.accounts.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A wrong code must commit, or its attempt would not count.
		if user, err = r.verifyCode(tx, email, request.Code); err != nil || user == nil {
			return err
		}
		return replacePassword(tx, user.ID, hash, uuid.Nil)
	})
	if err != nil {
		return contract.Session{}, err
	}
	if user == nil {
		return contract.Session{}, errInvalidResetCode
	}
	r.accounts.limiter.ResetAttempts(ctx, loginRule, email)
	return r.accounts.CreateSession(ctx, user)
}

// verifyCode counts one attempt and returns the user if code is valid. The update locks the
// row, so concurrent guesses cannot exceed maxResetAttempts.
func (r *PasswordResets) verifyCode(tx *gorm.DB, email, code string) (*model.User, error) {
	var resets []passwordReset
	err := tx.Model(&resets).Clauses(clause.Returning{}).
		Where("user_id = (SELECT id FROM users WHERE email = ?) AND attempt_count < ? AND expires_at > ?", email, maxResetAttempts, r.accounts.now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return nil, fmt.Errorf("count reset attempt: %w", err)
	}
	digits := strings.Join(strings.Fields(width.Fold.String(code)), "")
	if len(resets) == 0 || !hmac.Equal(resets[0].CodeDigest, r.computeDigest(email, digits)) {
		return nil, nil
	}
	return database.TakeOptional[model.User](tx.Where("id = ?", resets[0].UserID))
}

// computeDigest is keyed because an unkeyed hash of eight digits is reversed by enumeration.
func (r *PasswordResets) computeDigest(email, code string) []byte {
	digest := hmac.New(sha256.New, r.accounts.secretKey)
	digest.Write([]byte("password-reset\x00" + email + "\x00" + code))
	return digest.Sum(nil)
}
