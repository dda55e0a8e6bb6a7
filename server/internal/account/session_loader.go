package account

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/model"
)

const (
	// maxBatchSize also bounds the prepared statements, of which each size has its own.
	maxBatchSize = 32
	// batchTimeout is the app's request timeout, after which no client waits for the result.
	batchTimeout = 10 * time.Second
)

// sessionLoader finds the users of sessions with one query at a time. The lookups that arrive
// during a query share the next one. Nothing is cached, and a lookup never joins a query that has
// started, so a revoked session is refused at once on every instance.
type sessionLoader struct {
	db *gorm.DB
	// queryMutex is held while a batch is read.
	queryMutex sync.Mutex
	// batchMutex guards openBatch and its sessionIDs.
	batchMutex sync.Mutex
	openBatch  *sessionBatch
}

type sessionBatch struct {
	sessionIDs []uuid.UUID
	// done is closed once rows and err are set.
	done chan struct{}
	rows []sessionUser
	err  error
}

type sessionUser struct {
	model.User
	SessionID uuid.UUID
}

// loadUser returns the user of a session, or nil when the session does not exist.
func (l *sessionLoader) loadUser(ctx context.Context, sessionID uuid.UUID) (*model.User, error) {
	batch := l.joinBatch(sessionID)
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case <-batch.done:
	}
	if batch.err != nil {
		return nil, batch.err
	}
	for _, row := range batch.rows {
		if row.SessionID == sessionID {
			return new(row.User), nil
		}
	}
	return nil, nil
}

func (l *sessionLoader) joinBatch(sessionID uuid.UUID) *sessionBatch {
	l.batchMutex.Lock()
	defer l.batchMutex.Unlock()
	if l.openBatch == nil || len(l.openBatch.sessionIDs) == maxBatchSize {
		l.openBatch = &sessionBatch{done: make(chan struct{})}
		go l.readBatch(l.openBatch)
	}
	l.openBatch.sessionIDs = append(l.openBatch.sessionIDs, sessionID)
	return l.openBatch
}

func (l *sessionLoader) readBatch(batch *sessionBatch) {
	defer close(batch.done)
	// The query serves several requests, so none of them may cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	l.queryMutex.Lock()
	defer l.queryMutex.Unlock()
	l.sealBatch(batch)
	batch.err = l.db.WithContext(ctx).Raw(`SELECT users.*, sessions.id AS session_id
		FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id IN ?`, batch.sessionIDs).Find(&batch.rows).Error
}

// sealBatch makes later lookups start a new batch.
func (l *sessionLoader) sealBatch(batch *sessionBatch) {
	l.batchMutex.Lock()
	defer l.batchMutex.Unlock()
	if l.openBatch == batch {
		l.openBatch = nil
	}
}
