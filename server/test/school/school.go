// Package school generates a school in a database and simulates its students.
package school

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tongzhuo/server/internal/account"
	"tongzhuo/server/internal/model"
)

const (
	// Password is the password of every generated account.
	Password = "correct horse"
	// WeeksPerYear is the number of teaching weeks in a school year.
	WeeksPerYear = 40
	// ExerciseCount is the number of exercises in each assignment.
	ExerciseCount = 16
)

//go:embed school.sql
var script string

// Size describes a school.
type Size struct {
	StudentCount int
	// WeekCount is the length of the history. One more assignment is open.
	WeekCount int
	// PasswordCost is bcrypt's cost; 0 means its default.
	PasswordCost int
}

// Populate fills db, which is migrated and empty.
func Populate(ctx context.Context, db *gorm.DB, size Size) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), size.PasswordCost)
	if err != nil {
		return err
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`SELECT set_config('school.student_count', ?, true), set_config('school.week_count', ?, true),
			set_config('school.password_hash', ?, true), set_config('work_mem', '128MB', true)`,
			fmt.Sprint(size.StudentCount), fmt.Sprint(size.WeekCount), string(passwordHash)).Error
		if err != nil {
			return err
		}
		return tx.Exec(script).Error
	})
	if err != nil {
		return fmt.Errorf("generate school: %w", err)
	}
	return db.WithContext(ctx).Exec("VACUUM ANALYZE").Error
}

// GetStudentEmail returns the address of the student at index, from 0.
func GetStudentEmail(index int) string { return fmt.Sprintf("student%d@example.com", index) }

// CreateTokens signs every student in without bcrypt, as students who stay signed in are.
func CreateTokens(ctx context.Context, db *gorm.DB, secretKey string) ([]string, error) {
	var students []model.User
	if err := db.WithContext(ctx).Where("role = 'student'").Order("id").Find(&students).Error; err != nil {
		return nil, err
	}
	tokens := make([]string, len(students))
	err := db.Transaction(func(tx *gorm.DB) error {
		accounts := account.NewService(tx, nil, nil, secretKey, time.Now)
		for index := range students {
			session, err := accounts.CreateSession(ctx, &students[index])
			if err != nil {
				return err
			}
			tokens[index] = session.Token
		}
		return nil
	})
	return tokens, err
}
