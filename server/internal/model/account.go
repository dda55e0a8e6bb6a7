// Package model maps the tables that several features share. A table that one feature owns is
// mapped in that feature's package.
package model

import (
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
)

// User is an account and its profile.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	Role         contract.Role
	DisplayName  string
	UILanguage   contract.Language `gorm:"column:ui_language"`
	TimeZone     string
	Level        *int
	CreatedAt    time.Time
}

// IsTeacher reports whether the account has the teacher role.
func (u *User) IsTeacher() bool { return u.Role == contract.RoleTeacher }

// Session is one sign-in; deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// File is a stored photo or recording.
type File struct {
	ID      uuid.UUID
	OwnerID *uuid.UUID
	// ChatThreadID is set for the audio of a voice turn, which is deleted with its thread.
	ChatThreadID *uuid.UUID
	Kind         contract.FileKind
	DurationMs   int
	SizeBytes    int
	CreatedAt    time.Time
}
