package api

import (
	"context"
	"log/slog"

	"tongzhuo/server/internal/account"
	"tongzhuo/server/internal/assignment"
	"tongzhuo/server/internal/assistant"
	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/cards"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/events"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/insights"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/internal/metrics"
	"tongzhuo/server/internal/placement"
	"tongzhuo/server/internal/practice"
	"tongzhuo/server/internal/progress"
	"tongzhuo/server/internal/pronunciation"
	"tongzhuo/server/internal/storage"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/internal/synthesis"
	"tongzhuo/server/internal/userdata"
	"tongzhuo/server/internal/vocabulary"
)

// Server implements the operations of openapi.yaml on the feature services.
type Server struct {
	Logger       *slog.Logger
	Info         contract.ServerInfo
	Metrics      *metrics.Metrics
	PingDatabase func(ctx context.Context) error

	Accounts      *account.Service
	Assignments   *assignment.Service
	Assistant     *assistant.Service
	Authoring     *authoring.Service
	Cards         *cards.Service
	Classes       *classroom.Service
	Events        *events.Bus
	Files         *storage.Store
	Insights      *insights.Service
	Library       *exercise.Library
	Marking       *marking.Service
	Placement     *placement.Service
	Practice      *practice.Service
	Pronunciation *pronunciation.Service
	Submissions   *submission.Service

	PasswordResets *account.PasswordResets
	Progress       *progress.Service
	UserData       *userdata.Service
	Vocabulary     *vocabulary.Service
	Synthesis      *synthesis.Service
}
