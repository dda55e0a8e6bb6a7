package storage

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
)

// MediaPrefix starts the path of every served file.
const MediaPrefix = "/media"

// signatureWindow keeps a file's path the same for a day, so that HTTP caches hold it.
// A path stays valid until the end of the following window.
const signatureWindow = 24 * time.Hour

// SignPath returns the expiring path that serves a file, or "" for a zero id.
func (s *Store) SignPath(id uuid.UUID, kind contract.FileKind) string {
	if id == uuid.Nil {
		return ""
	}
	name := BuildFileName(id, kind)
	expires := strconv.FormatInt(s.now().Truncate(signatureWindow).Add(2*signatureWindow).Unix(), 10)
	return fmt.Sprintf("%s/%s?expires=%s&signature=%s", MediaPrefix, name, expires, s.computeSignature(name, expires))
}

// IsSignatureValid reports whether the parts of a path come from SignPath and have not expired.
func (s *Store) IsSignatureValid(name, expires, signature string) bool {
	expiresAt, err := strconv.ParseInt(expires, 10, 64)
	if err != nil || s.now().Unix() > expiresAt {
		return false
	}
	return hmac.Equal([]byte(signature), []byte(s.computeSignature(name, expires)))
}

func (s *Store) computeSignature(name, expires string) string {
	mac := hmac.New(sha256.New, s.secretKey)
	mac.Write([]byte("media\n" + name + "\n" + expires))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
