// Package account handles sign-up, sessions and the profile.
package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/width"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
)

var (
	errEmailTaken = &apperror.Error{
		Kind: apperror.KindConflict, Code: "email_taken", Message: "email already has an account",
		Fields: []contract.FieldError{{Field: "email", Code: apperror.FieldDuplicate, Message: "email already has an account"}},
	}
	// errInvalidCredentials is not a 401, which tells the app that its session has ended.
	errInvalidCredentials = apperror.New(apperror.KindInvalid, "invalid_credentials", "email or password is wrong")

	loginRule = ratelimit.Rule{Name: "login", Count: 10, Period: 15 * time.Minute}
	// addressRule lets a whole school behind one address sign in together.
	addressRule = ratelimit.Rule{Name: "address", Count: 2000, Period: 5 * time.Minute}
)

// Service manages accounts.
type Service struct {
	db        *gorm.DB
	sessions  *sessionLoader
	limiter   *ratelimit.Limiter
	passwords *PasswordHasher
	secretKey []byte
	now       func() time.Time
}

// NewService returns a Service that signs tokens with secretKey.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, passwords *PasswordHasher, secretKey string, now func() time.Time) *Service {
	return &Service{db: db, sessions: &sessionLoader{db: db}, limiter: limiter, passwords: passwords, secretKey: []byte(secretKey), now: now}
}

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, clientAddress string, request contract.SignUpRequest) (contract.Session, error) {
	if err := s.limiter.CountAttempt(ctx, addressRule, clientAddress); err != nil {
		return contract.Session{}, err
	}
	user := model.User{ID: uuid.New(), Email: NormalizeEmail(request.Email), Role: request.Role, TimeZone: "UTC"}
	if address, err := mail.ParseAddress(user.Email); err != nil || address.Address != user.Email {
		return contract.Session{}, apperror.NewInvalidField("email", apperror.FieldInvalid, "must be an e-mail address")
	}
	profile := contract.ProfileUpdate{DisplayName: request.DisplayName, UILanguage: request.UILanguage, TimeZone: request.TimeZone}
	if err := applyProfileUpdate(&user, profile); err != nil {
		return contract.Session{}, err
	}
	var err error
	if user.PasswordHash, err = s.passwords.Hash(ctx, "password", request.Password); err != nil {
		return contract.Session{}, err
	}
	err = s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return contract.Session{}, errEmailTaken
	}
	if err != nil {
		return contract.Session{}, fmt.Errorf("create user: %w", err)
	}
	return s.CreateSession(ctx, &user)
}

// LogIn checks a password and creates a session. An unknown address takes as long as a known one.
func (s *Service) LogIn(ctx context.Context, clientAddress string, request contract.LogInRequest) (contract.Session, error) {
	email := NormalizeEmail(request.Email)
	if err := s.limiter.CountAttempt(ctx, addressRule, clientAddress); err != nil {
		return contract.Session{}, err
	}
	if err := s.limiter.CountAttempt(ctx, loginRule, email); err != nil {
		return contract.Session{}, err
	}
	user, err := database.TakeOptional[model.User](s.db.WithContext(ctx).Where("email = ?", email))
	if err != nil {
		return contract.Session{}, fmt.Errorf("load user: %w", err)
	}
	isCorrect, err := s.passwords.Verify(ctx, "password", request.Password, model.FromNullable(user).PasswordHash)
	if err != nil {
		return contract.Session{}, err
	}
	if !isCorrect {
		return contract.Session{}, errInvalidCredentials
	}
	s.limiter.ResetAttempts(ctx, loginRule, email)
	return s.CreateSession(ctx, user)
}

// UpdateProfile changes the fields that update sets.
func (s *Service) UpdateProfile(ctx context.Context, user *model.User, update contract.ProfileUpdate) (contract.Profile, error) {
	updated := *user
	if err := applyProfileUpdate(&updated, update); err != nil {
		return contract.Profile{}, err
	}
	// GORM skips zero fields, so concurrent updates of different fields both take effect.
	changes := model.User{ID: user.ID, DisplayName: strings.TrimSpace(update.DisplayName), UILanguage: update.UILanguage, TimeZone: update.TimeZone}
	if err := s.db.WithContext(ctx).Updates(&changes).Error; err != nil {
		return contract.Profile{}, fmt.Errorf("update profile: %w", err)
	}
	return PresentProfile(&updated), nil
}

func applyProfileUpdate(user *model.User, update contract.ProfileUpdate) (err error) {
	if user.DisplayName, err = apperror.RequireText("displayName", cmp.Or(update.DisplayName, user.DisplayName)); err != nil {
		return err
	}
	user.UILanguage = cmp.Or(update.UILanguage, user.UILanguage)
	user.TimeZone = cmp.Or(update.TimeZone, user.TimeZone)
	if _, err := time.LoadLocation(user.TimeZone); err != nil || user.TimeZone == "Local" {
		return apperror.NewInvalidField("timeZone", apperror.FieldInvalid, "must be an IANA time zone name")
	}
	return nil
}

// NormalizeEmail drops case, outer spaces and the full-width forms that Chinese keyboards type.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(width.Fold.String(email)))
}

// PresentProfile returns the API form of a user.
func PresentProfile(user *model.User) contract.Profile {
	return contract.Profile{
		ID: user.ID, Email: user.Email, Role: user.Role, DisplayName: user.DisplayName,
		UILanguage: user.UILanguage, TimeZone: user.TimeZone, Level: user.Level, CreatedAt: user.CreatedAt,
	}
}
