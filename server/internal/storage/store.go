// Package storage keeps photos and recordings in a private directory and signs the paths that
// serve them.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/renameio/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

// ErrFull reports a write that failed for lack of disk space.
var ErrFull = apperror.New(apperror.KindStorageFull, "storage_full", "the server's disk is full; nothing was stored")

// Store holds one row and one file on disk per upload.
type Store struct {
	db        *gorm.DB
	directory string
	secretKey []byte
	limits    Limits
	now       func() time.Time
}

// New returns a Store that writes to directory, creating it if needed.
func New(db *gorm.DB, directory, secretKey string, limits Limits, now func() time.Time) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, err
	}
	return &Store{db: db, directory: directory, secretKey: []byte(secretKey), limits: limits, now: now}, nil
}

// Directory returns the directory that holds the files.
func (s *Store) Directory() string { return s.directory }

// SaveUpload validates and stores a user's file. Saving the same id again changes nothing.
func (s *Store) SaveUpload(ctx context.Context, ownerID, id uuid.UUID, kind contract.FileKind, data []byte) (contract.StoredFile, error) {
	file := model.File{ID: id, OwnerID: &ownerID, Kind: kind}
	if kind == contract.FileKindAudio {
		return s.SaveRecording(ctx, file, data)
	}
	image, err := reencodeImage(ctx, data)
	if err != nil {
		return contract.StoredFile{}, err
	}
	return s.Save(ctx, file, image)
}

// SaveRecording validates and stores wav as file, whose kind and duration it sets.
func (s *Store) SaveRecording(ctx context.Context, file model.File, wav []byte) (contract.StoredFile, error) {
	audio, err := DecodeRecording(wav)
	if err != nil {
		return contract.StoredFile{}, err
	}
	file.Kind, file.DurationMs = contract.FileKindAudio, int(audio.Duration().Milliseconds())
	return s.Save(ctx, file, wav)
}

// Save stores data as a file of file.OwnerID. The caller has validated it: JPEG for an image, WAV for audio.
// The row commits only after the whole file is on disk.
func (s *Store) Save(ctx context.Context, file model.File, data []byte) (contract.StoredFile, error) {
	file.SizeBytes = len(data)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&file)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return requireSameFile(tx, file)
		}
		if err := s.requireWithinLimits(tx, *file.OwnerID); err != nil {
			return err
		}
		return renameio.WriteFile(s.buildDiskPath(file.ID, file.Kind), data, 0o600, renameio.WithTempDir(s.directory))
	})
	if err != nil {
		return contract.StoredFile{}, fmt.Errorf("save file %s: %w", file.ID, TranslateDiskError(err))
	}
	return contract.StoredFile{ID: file.ID, Kind: file.Kind, URL: s.SignPath(file.ID, file.Kind), DurationMs: file.DurationMs}, nil
}

func requireSameFile(tx *gorm.DB, file model.File) error {
	stored, err := database.TakeOne[model.File](tx.Where("id = ?", file.ID), "file")
	if err != nil {
		return err
	}
	if stored.Kind != file.Kind || model.FromNullable(stored.OwnerID) != model.FromNullable(file.OwnerID) {
		return apperror.ErrIDConflict
	}
	return nil
}

// Read returns a file's bytes. The caller has checked that the user may have them.
func (s *Store) Read(id uuid.UUID, kind contract.FileKind) ([]byte, error) {
	return os.ReadFile(s.buildDiskPath(id, kind))
}

// RemoveFromDisk deletes the bytes of files whose rows have been deleted.
func (s *Store) RemoveFromDisk(files []model.File) error {
	var failures []error
	for _, file := range files {
		if err := os.Remove(s.buildDiskPath(file.ID, file.Kind)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

// Reference is a request field that names a file.
type Reference struct {
	Field string
	ID    uuid.UUID
	Kind  contract.FileKind
}

// RequireUsable returns a field error unless each referenced file has the expected kind and is
// the user's own. A reference with a zero ID is ignored. It restarts the grace period
// of each file, so the clean-up cannot delete one that the caller is about to refer to.
func RequireUsable(db *gorm.DB, userID uuid.UUID, references ...Reference) error {
	for _, reference := range references {
		if reference.ID == uuid.Nil {
			continue
		}
		result := db.Exec("UPDATE files SET unreferenced_since = NULL WHERE id = ? AND kind = ? AND owner_id = ?",
			reference.ID, reference.Kind, userID)
		if result.Error != nil {
			return fmt.Errorf("claim file %s: %w", reference.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NewInvalidField(reference.Field, apperror.FieldInvalid, "must name an %s file that you uploaded", reference.Kind)
		}
	}
	return nil
}

func (s *Store) buildDiskPath(id uuid.UUID, kind contract.FileKind) string {
	return filepath.Join(s.directory, BuildFileName(id, kind))
}

// BuildFileName returns the name of a file within the directory.
func BuildFileName(id uuid.UUID, kind contract.FileKind) string {
	if kind == contract.FileKindImage {
		return id.String() + ".jpg"
	}
	return id.String() + ".wav"
}
