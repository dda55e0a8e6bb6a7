package account

import (
	"cmp"
	"context"
	"crypto/rand"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"tongzhuo/server/internal/apperror"
)

// maxPasswordBytes is bcrypt's limit. Its comparison ignores further bytes instead of failing.
const maxPasswordBytes = 72

// PasswordHasher runs bcrypt on at most half of the cores, so that a burst of sign-ins leaves
// the rest to other routes.
type PasswordHasher struct {
	cost      int
	slots     *semaphore.Weighted
	dummyHash string
}

// NewPasswordHasher returns a PasswordHasher; a cost of 0 means bcrypt's default.
func NewPasswordHasher(cost int) (*PasswordHasher, error) {
	cost = cmp.Or(cost, bcrypt.DefaultCost)
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	if err != nil {
		return nil, err
	}
	slotCount := int64(max(1, runtime.GOMAXPROCS(0)/2))
	return &PasswordHasher{cost: cost, slots: semaphore.NewWeighted(slotCount), dummyHash: string(dummyHash)}, nil
}

// Hash returns the hash of password, which came in the request field named field.
func (h *PasswordHasher) Hash(ctx context.Context, field, password string) (string, error) {
	if err := h.acquireSlot(ctx, field, password); err != nil {
		return "", err
	}
	defer h.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// Verify reports whether password matches hash. An empty hash matches nothing, in the same time.
func (h *PasswordHasher) Verify(ctx context.Context, field, password, hash string) (bool, error) {
	if err := h.acquireSlot(ctx, field, password); err != nil {
		return false, err
	}
	defer h.slots.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(cmp.Or(hash, h.dummyHash)), []byte(password)) == nil, nil
}

func (h *PasswordHasher) acquireSlot(ctx context.Context, field, password string) error {
	if len(password) > maxPasswordBytes {
		return apperror.NewInvalidField(field, apperror.FieldTooLong, "must have at most %d bytes", maxPasswordBytes)
	}
	return h.slots.Acquire(ctx, 1)
}
