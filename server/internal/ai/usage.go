package ai

import (
	"context"
	"net/http"
	"sync/atomic"

	"github.com/openai/openai-go/v3/option"
)

type usageKey struct{}

// Usage records whether work done with one context has called the provider.
type Usage struct{ hasRequest atomic.Bool }

// TrackUsage returns a context whose provider requests are recorded in the returned Usage.
func TrackUsage(ctx context.Context) (context.Context, *Usage) {
	usage := &Usage{}
	return context.WithValue(ctx, usageKey{}, usage), usage
}

// HasRequest reports whether a request has been sent.
func (u *Usage) HasRequest() bool { return u.hasRequest.Load() }

func recordUsage(request *http.Request, next option.MiddlewareNext) (*http.Response, error) {
	if usage, ok := request.Context().Value(usageKey{}).(*Usage); ok {
		usage.hasRequest.Store(true)
	}
	return next(request)
}
