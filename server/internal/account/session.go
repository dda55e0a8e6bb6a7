package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

const sessionLifetime = 180 * 24 * time.Hour

var errUnauthorized = apperror.New(apperror.KindUnauthorized, "unauthorized", "the bearer token is missing, invalid, expired or revoked")

// CreateSession signs user in and returns a token that names the new session row.
func (s *Service) CreateSession(ctx context.Context, user *model.User) (contract.Session, error) {
	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return contract.Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secretKey)
	if err != nil {
		return contract.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return contract.Session{Token: token, Profile: PresentProfile(user)}, nil
}

// Authenticate returns the user and session id of a valid token.
func (s *Service) Authenticate(ctx context.Context, token string) (*model.User, uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secretKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return nil, uuid.Nil, errUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return nil, uuid.Nil, errUnauthorized
	}
	user, err := s.sessions.loadUser(ctx, sessionID)
	if err != nil {
		return nil, uuid.Nil, fmt.Errorf("load session: %w", err)
	}
	if user == nil {
		return nil, uuid.Nil, errUnauthorized
	}
	return user, sessionID, nil
}

// LogOut revokes one session.
func (s *Service) LogOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&model.Session{}, "id = ?", sessionID).Error
}
