package storage

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"syscall"
	"time"
)

// partialFileName matches the name under which renameio writes a file before it renames it.
var partialFileName = regexp.MustCompile(`^\.[0-9a-f-]{36}\.(jpg|wav)\d+$`)

// Spool copies source to a file without a name, and returns its size and the file, positioned at its
// start. Closing the file frees its space, and so does a crash.
func (s *Store) Spool(source io.Reader) (*os.File, int64, error) {
	file, err := os.CreateTemp(s.directory, ".spool")
	if err != nil {
		return nil, 0, TranslateDiskError(err)
	}
	removeErr := os.Remove(file.Name())
	size, copyErr := io.Copy(file, source)
	_, seekErr := file.Seek(0, io.SeekStart)
	if err := errors.Join(removeErr, copyErr, seekErr); err != nil {
		return nil, 0, TranslateDiskError(errors.Join(err, file.Close()))
	}
	return file, size, nil
}

// RemovePartialFiles deletes what crashes left of the files that were being written before cutoff.
func (s *Store) RemovePartialFiles(cutoff time.Time) error {
	entries, err := os.ReadDir(s.directory)
	failures := []error{err}
	for _, entry := range entries {
		if !partialFileName.MatchString(entry.Name()) {
			continue
		}
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.Remove(filepath.Join(s.directory, entry.Name()))
		}
		if !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

// TranslateDiskError returns ErrFull for a write that failed for lack of space, and otherwise err.
func TranslateDiskError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG) {
		return ErrFull
	}
	return err
}
