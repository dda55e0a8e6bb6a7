package userdata

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"maps"
	"os"
	"slices"
	"time"

	"gorm.io/gorm"

	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
	"tongzhuo/server/internal/storage"
)

var exportRule = ratelimit.Rule{Name: "export", Count: 5, Period: time.Hour}

// omittedTables hold credentials or the server's own bookkeeping.
var omittedTables = []string{"sessions", "password_resets", "marking_leases"}

// explicitQueries replace or add to the queries derived from the schema. A teacher's classes and
// assignments outlive the account. A placement's keys, and its scores before it ends, stay secret.
var explicitQueries = map[string]string{
	"users":       "SELECT id, email, role, display_name, ui_language, time_zone, level, created_at FROM users WHERE id = @user",
	"classes":     "SELECT * FROM classes WHERE teacher_id = @user",
	"assignments": "SELECT * FROM assignments WHERE class_id IN (SELECT id FROM classes WHERE teacher_id = @user)",
	"assignment_sources": `SELECT * FROM assignment_sources WHERE assignment_id IN (
		SELECT assignments.id FROM assignments JOIN classes ON classes.id = class_id WHERE teacher_id = @user)`,
	"exercises": `SELECT * FROM exercises WHERE owner_id = @user
		UNION SELECT * FROM exercises WHERE submission_id IN (SELECT id FROM submissions WHERE student_id = @user AND kind = 'practice')
		UNION SELECT * FROM exercises WHERE assignment_id IN (SELECT assignment_id FROM submissions WHERE student_id = @user)
		UNION SELECT * FROM exercises WHERE assignment_id IN (
			SELECT assignments.id FROM assignments JOIN classes ON classes.id = class_id WHERE teacher_id = @user)`,
	// The findings column names the right option of a wrong answer.
	"answers": `SELECT id, submission_id, exercise_id, response, audio_file_id, auto_score, feedback, state, updated_at
		FROM answers WHERE submission_id IN (
		SELECT id FROM submissions WHERE student_id = @user AND NOT (kind = 'placement' AND state = 'in_progress'))`,
}

// snapshot is what the database holds about one user at one instant.
type snapshot struct {
	// tables maps a table's name to its rows as a JSON array.
	tables map[string]string
	files  []model.File
}

// Export returns a ZIP archive of data/TABLE.json and files/NAME entries; the caller closes it.
// The archive is completed on disk first, so a failure is an error and not a truncated download.
func (s *Service) Export(ctx context.Context, user *model.User) (*os.File, error) {
	if err := s.limiter.CountAttempt(ctx, exportRule, user.ID.String()); err != nil {
		return nil, err
	}
	data, err := s.loadSnapshot(ctx, user)
	if err != nil {
		return nil, err
	}
	archive, err := os.CreateTemp("", "export-*.zip")
	if err != nil {
		return nil, storage.TranslateDiskError(err)
	}
	// An unlinked file lasts until it is closed.
	err = errors.Join(os.Remove(archive.Name()), s.writeArchive(archive, data))
	if _, seekErr := archive.Seek(0, io.SeekStart); err != nil || seekErr != nil {
		return nil, storage.TranslateDiskError(errors.Join(err, seekErr, archive.Close()))
	}
	return archive, nil
}

func (s *Service) loadSnapshot(ctx context.Context, user *model.User) (snapshot, error) {
	data := snapshot{tables: map[string]string{}}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		queries, err := ListOwnedRowQueries(tx)
		if err != nil {
			return err
		}
		maps.Copy(queries, explicitQueries)
		for table, query := range queries {
			if slices.Contains(omittedTables, table) {
				continue
			}
			var rows sql.NullString
			err := tx.Raw("SELECT jsonb_pretty(jsonb_agg(owned)) FROM ("+query+") AS owned", sql.Named("user", user.ID)).Row().Scan(&rows)
			if err != nil {
				return fmt.Errorf("export table %s: %w", table, err)
			}
			if rows.Valid {
				data.tables[table] = rows.String
			}
		}
		return tx.Where("owner_id = ?", user.ID).Find(&data.files).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return data, err
}

func (s *Service) writeArchive(writer io.Writer, data snapshot) error {
	archive := zip.NewWriter(writer)
	for _, table := range slices.Sorted(maps.Keys(data.tables)) {
		if err := s.addEntry(archive, "data/"+table+".json", zip.Deflate, []byte(data.tables[table])); err != nil {
			return err
		}
	}
	for _, file := range data.files {
		content, err := s.files.Read(file.ID, file.Kind)
		if err != nil {
			return fmt.Errorf("read file %s: %w", file.ID, err)
		}
		if err := s.addEntry(archive, "files/"+storage.BuildFileName(file.ID, file.Kind), zip.Store, content); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (s *Service) addEntry(archive *zip.Writer, name string, method uint16, content []byte) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: s.db.NowFunc()})
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}
