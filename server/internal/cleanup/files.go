package cleanup

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"tongzhuo/server/internal/model"
)

// GracePeriod is how long a file stays after the clean-up first finds no reference to it. An offline
// queue can hold an answer long after its recording was uploaded.
const GracePeriod = 30 * 24 * time.Hour

const uuidPattern = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"

// ReferenceColumns lists every column that can hold a file's id, alone or anywhere in JSON.
var ReferenceColumns = []string{
	"answers.audio_file_id",
	"answers.response",
	"chat_messages.audio_file_id",
	"exercises.content",
	"prepared_sets.exercises",
	"review_cards.content",
	"review_cards.mistake",
	"submissions.teacher_audio_id",
	"synthesized_texts.file_id",
}

// buildReferenceQuery selects every UUID in ReferenceColumns. It reads JSON as text, so a new field
// needs no change here.
func buildReferenceQuery() string {
	branches := make([]string, len(ReferenceColumns))
	for index, column := range ReferenceColumns {
		table, _, _ := strings.Cut(column, ".")
		branches[index] = fmt.Sprintf("SELECT (regexp_matches(%s::text, '%s', 'g'))[1] FROM %s", column, uuidPattern, table)
	}
	return strings.Join(branches, " UNION ")
}

// deleteOrphanedFiles cannot race with a request that starts to use a file: storage.RequireUsable
// clears unreferenced_since under a row lock, and the DELETE checks that column again.
func (c *Cleaner) deleteOrphanedFiles(ctx context.Context) error {
	var orphans []model.File
	err := c.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isLocked bool
		if err := tx.Raw("SELECT pg_try_advisory_xact_lock('files'::regclass::bigint)").Find(&isLocked).Error; err != nil || !isLocked {
			return err
		}
		if err := markUnreferencedFiles(tx, c.Now()); err != nil {
			return err
		}
		return tx.Raw("DELETE FROM files WHERE unreferenced_since < ? RETURNING *", c.Now().Add(-GracePeriod)).Find(&orphans).Error
	})
	if err != nil {
		return fmt.Errorf("delete orphaned files: %w", err)
	}
	c.Logger.InfoContext(ctx, "deleted orphaned files", "count", len(orphans))
	return c.Files.RemoveFromDisk(orphans)
}

// markUnreferencedFiles writes only the rows whose state has changed since the previous run.
func markUnreferencedFiles(tx *gorm.DB, now time.Time) error {
	return tx.Exec(`
		UPDATE files SET unreferenced_since = CASE WHEN referenced.id IS NULL THEN CAST(? AS timestamptz) END
		FROM files AS scanned LEFT JOIN (`+buildReferenceQuery()+`) AS referenced (id) ON referenced.id = scanned.id::text
		WHERE files.id = scanned.id AND (referenced.id IS NULL) = (scanned.unreferenced_since IS NULL)`, now).Error
}
