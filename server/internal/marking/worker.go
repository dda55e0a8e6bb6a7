package marking

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
)

const (
	taskType = "mark-answer"
	// taskCheckInterval replaces asynq's 1 s default, which would dominate the time to a result.
	taskCheckInterval = 50 * time.Millisecond
	enqueueTimeout    = time.Second
	recoveryBatchSize = 1000
	// recoveryUniqueIntervals is the number of searches that skip an answer which recovery has queued,
	// so that a backlog is not queued again and again.
	recoveryUniqueIntervals = 4
)

// Config tunes the background worker.
type Config struct {
	// Concurrency is the number of answers that one instance marks at a time.
	Concurrency int `env:"MARKING_CONCURRENCY" envDefault:"32"`
	// RetryDelay is the wait after the first failed attempt; it doubles after the second.
	RetryDelay time.Duration `env:"MARKING_RETRY_DELAY" envDefault:"2s"`
	// RecoveryInterval is the period of the search for pending answers that no worker holds.
	RecoveryInterval time.Duration `env:"MARKING_RECOVERY_INTERVAL" envDefault:"15s"`
}

// ResultStore stores the outcome of marking. Both methods ignore an answer that is not pending.
type ResultStore interface {
	CompleteAnswer(ctx context.Context, answerID uuid.UUID, feedback contract.AnswerFeedback) error
	FailAnswer(ctx context.Context, answerID uuid.UUID) error
}

// WorkerOptions holds the dependencies of a Worker.
type WorkerOptions struct {
	Config  Config
	DB      *gorm.DB
	Redis   redis.UniversalClient
	Queue   string
	Markers Markers
	Results ResultStore
	Logger  *slog.Logger
}

// Worker marks pending answers. A task in Redis is only a signal: the attempt count and the lease
// live in PostgreSQL, so a task may be lost or delivered twice.
type Worker struct {
	options WorkerOptions
	client  *asynq.Client
}

// NewWorker returns a Worker that can enqueue at once and marks during Run.
func NewWorker(options WorkerOptions) (*Worker, error) {
	if options.Config.Concurrency < 1 || options.Config.RecoveryInterval <= 0 {
		return nil, errors.New("MARKING_CONCURRENCY and MARKING_RECOVERY_INTERVAL must be positive")
	}
	return &Worker{options: options, client: asynq.NewClientFromRedisClient(options.Redis)}, nil
}

// Run marks answers until ctx ends. It then interrupts the answers in progress, without counting
// their attempts, and returns when they have been released.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.options.Redis, asynq.Config{
		Concurrency:       w.options.Config.Concurrency,
		Queues:            map[string]int{w.options.Queue: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{w.options.Logger},
		LogLevel:          asynq.WarnLevel,
	})
	// The task's own context ends when Redis is lost, which is no reason to abandon a provider call.
	err := server.Start(asynq.HandlerFunc(func(_ context.Context, task *asynq.Task) error {
		w.handleTask(ctx, task)
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start marking worker: %w", err)
	}
	defer server.Shutdown()
	w.runRecovery(ctx)
	return nil
}

// Enqueue queues one task per answer. A failure is only logged, because recovery queues them later.
func (w *Worker) Enqueue(ctx context.Context, answerIDs []uuid.UUID) {
	if err := w.enqueueTasks(ctx, answerIDs); err != nil {
		w.options.Logger.WarnContext(ctx, "answers left for recovery", "error", err)
	}
}

func (w *Worker) enqueueTasks(ctx context.Context, answerIDs []uuid.UUID, options ...asynq.Option) error {
	options = append(options, asynq.Queue(w.options.Queue), asynq.MaxRetry(0))
	for _, answerID := range answerIDs {
		enqueueCtx, cancel := context.WithTimeout(ctx, enqueueTimeout)
		_, err := w.client.EnqueueContext(enqueueCtx, asynq.NewTask(taskType, []byte(answerID.String())), options...)
		cancel()
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue answer %s: %w", answerID, err)
		}
	}
	return nil
}

// handleTask logs a failure and leaves the answer pending for recovery.
func (w *Worker) handleTask(ctx context.Context, task *asynq.Task) {
	answerID, err := uuid.ParseBytes(task.Payload())
	if err == nil {
		err = w.markAnswer(ctx, answerID)
	}
	if err != nil && ctx.Err() == nil {
		w.options.Logger.ErrorContext(ctx, "mark answer", "answer_id", answerID, "error", err)
	}
}

func (w *Worker) runRecovery(ctx context.Context) {
	ticker := time.NewTicker(w.options.Config.RecoveryInterval)
	defer ticker.Stop()
	// asynq refuses a TTL under one second.
	uniqueTTL := max(time.Second, recoveryUniqueIntervals*w.options.Config.RecoveryInterval)
	for {
		answerIDs, err := listUnleasedAnswers(w.options.DB.WithContext(ctx), recoveryBatchSize)
		if err == nil {
			err = w.enqueueTasks(ctx, answerIDs, asynq.Unique(uniqueTTL))
		}
		if err != nil && ctx.Err() == nil {
			w.options.Logger.WarnContext(ctx, "recover pending answers", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// asynqLogger sends asynq's messages to slog.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
