package classroom

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
)

// MaxStudents is the size limit of a class.
const MaxStudents = 500

var (
	errInvalidJoinCode = apperror.New(apperror.KindNotFound, "invalid_join_code", "no class has this code")
	errClassFull       = apperror.New(apperror.KindConflict, "class_full", fmt.Sprintf("the class has %d students, which is the limit", MaxStudents))

	joinRule = ratelimit.Rule{Name: "join", Count: 20, Period: time.Hour}
)

// JoinClass adds student to the class with this code. Joining again changes nothing.
func (s *Service) JoinClass(ctx context.Context, student *model.User, typedCode string) (contract.Class, error) {
	if err := s.limiter.CountAttempt(ctx, joinRule, student.ID.String()); err != nil {
		return contract.Class{}, err
	}
	var classID uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps concurrent joins from passing MaxStudents.
		class, err := database.TakeOptional[model.Class](
			tx.Clauses(database.ForUpdate).Where("join_code = ?", normalizeJoinCode(typedCode)))
		if err != nil {
			return err
		}
		if class == nil {
			return errInvalidJoinCode
		}
		classID = class.ID
		return s.addMember(tx, *class, student)
	})
	if err != nil {
		return contract.Class{}, err
	}
	return s.GetClass(ctx, student, classID)
}

func (s *Service) addMember(tx *gorm.DB, class model.Class, student *model.User) error {
	studentIDs, err := ListStudentIDs(tx, class.ID)
	switch {
	case err != nil:
		return err
	case slices.Contains(studentIDs, student.ID):
		return nil
	case class.IsClosed:
		return ErrClassClosed
	case len(studentIDs) >= MaxStudents:
		return errClassFull
	}
	return tx.Create(&model.Membership{ClassID: class.ID, StudentID: student.ID, JoinedAt: s.now()}).Error
}

// ListStudentIDs returns the members of a class.
func ListStudentIDs(db *gorm.DB, classID uuid.UUID) ([]uuid.UUID, error) {
	var studentIDs []uuid.UUID
	err := db.Model(&model.Membership{}).Where("class_id = ?", classID).Pluck("student_id", &studentIDs).Error
	return studentIDs, err
}

// LeaveClass ends a student's own membership.
func (s *Service) LeaveClass(ctx context.Context, student *model.User, classID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := deleteMembership(tx, classID, student.ID); err != nil {
			return err
		}
		return DeleteAbandoned(tx.Where("id = ?", classID))
	})
}

// RemoveStudent ends the membership of a student in the teacher's class.
func (s *Service) RemoveStudent(ctx context.Context, teacher *model.User, classID, studentID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := LoadOwned(db, teacher, classID); err != nil {
		return err
	}
	return deleteMembership(db, classID, studentID)
}

// ListStudents returns the roster of the teacher's class by name.
func (s *Service) ListStudents(ctx context.Context, teacher *model.User, classID uuid.UUID) (contract.Roster, error) {
	db := s.db.WithContext(ctx)
	if _, err := LoadOwned(db, teacher, classID); err != nil {
		return contract.Roster{}, err
	}
	students, err := ListRoster(db, classID)
	return contract.Roster{Items: students}, err
}

// ListRoster returns the members of a class by name.
func ListRoster(db *gorm.DB, classID uuid.UUID) ([]contract.RosterStudent, error) {
	var students []contract.RosterStudent
	err := db.Table("memberships").
		Select("users.id, users.display_name, users.level, memberships.joined_at").
		Joins("JOIN users ON users.id = memberships.student_id").
		Where("memberships.class_id = ?", classID).
		Order("lower(users.display_name), users.id").
		Find(&students).Error
	return students, err
}

func deleteMembership(db *gorm.DB, classID, studentID uuid.UUID) error {
	result := db.Delete(&model.Membership{}, "class_id = ? AND student_id = ?", classID, studentID)
	return database.RequireAffected(result, "membership")
}
