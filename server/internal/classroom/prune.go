package classroom

import (
	"fmt"

	"gorm.io/gorm"

	"tongzhuo/server/internal/model"
)

// DeleteUnused deletes the classes in query that have neither a member nor a former member's work.
func DeleteUnused(query *gorm.DB) error {
	err := query.Delete(&model.Class{}, `NOT EXISTS (SELECT FROM memberships WHERE class_id = classes.id)
		AND NOT EXISTS (SELECT FROM submissions JOIN assignments ON assignments.id = assignment_id WHERE class_id = classes.id)`).Error
	if err != nil {
		return fmt.Errorf("delete unused classes: %w", err)
	}
	return nil
}

// DeleteAbandoned is DeleteUnused for the classes whose teacher has deleted the account.
func DeleteAbandoned(query *gorm.DB) error {
	return DeleteUnused(query.Where("teacher_id IS NULL"))
}
