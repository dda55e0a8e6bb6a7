// Package ai is the client of the OpenAI-compatible provider that the operator configures.
// Each call is exactly one request: callers own the retry policy.
package ai

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
)

// maxIdleConnections keeps a connection for each concurrent marking job; net/http keeps two by default.
const maxIdleConnections = 64

var (
	// ErrUnavailable means that the provider refused the request, timed out or was unreachable.
	ErrUnavailable = errors.New("AI provider unavailable")
	// ErrInvalidReply means that the provider answered with something other than the expected shape.
	ErrInvalidReply = errors.New("invalid AI reply")
	// ErrNotConfigured means that the optional capability has no endpoint.
	ErrNotConfigured = errors.New("AI capability not configured")
)

// Client calls the provider. It is safe for concurrent use.
type Client struct {
	config        Config
	chat          openai.ChatCompletionService
	transcription openai.AudioTranscriptionService
	synthesis     openai.AudioSpeechService
}

// NewClient returns an error when config is invalid, which includes a missing chat endpoint.
func NewClient(config Config) (*Client, error) {
	if err := config.Validate(); err != nil {
		return nil, fmt.Errorf("configure AI provider: %w", err)
	}
	httpClient := &http.Client{Transport: &http.Transport{
		Proxy:               http.ProxyFromEnvironment,
		MaxIdleConnsPerHost: maxIdleConnections,
		IdleConnTimeout:     config.Timeout,
	}}
	// openai.NewClient would read OPENAI_* variables and send that key to whichever host is configured.
	buildOptions := func(endpoint Endpoint) []option.RequestOption {
		return []option.RequestOption{
			option.WithHTTPClient(httpClient),
			option.WithBaseURL(endpoint.BaseURL),
			option.WithAPIKey(endpoint.APIKey),
			option.WithMaxRetries(0),
			option.WithMiddleware(recordUsage),
		}
	}
	return &Client{
		config:        config,
		chat:          openai.NewChatCompletionService(buildOptions(config.Chat)...),
		transcription: openai.NewAudioTranscriptionService(buildOptions(config.Transcription)...),
		synthesis:     openai.NewAudioSpeechService(buildOptions(config.Synthesis)...),
	}, nil
}

// IsProviderFailure reports whether err is the provider's fault rather than the caller's or the server's.
func IsProviderFailure(err error) bool {
	return errors.Is(err, ErrUnavailable) || errors.Is(err, ErrInvalidReply)
}

// GetRetryAfter returns the wait that the provider asked for when it refused a request, or 0.
func GetRetryAfter(err error) time.Duration {
	refusal, isRefusal := errors.AsType[*openai.Error](err)
	if !isRefusal || refusal.Response == nil {
		return 0
	}
	seconds, err := strconv.ParseUint(refusal.Response.Header.Get("Retry-After"), 10, 32)
	if err != nil {
		return 0
	}
	return time.Duration(seconds) * time.Second
}

// wrapRequestError keeps a cancellation by the caller distinct from a failure of the provider.
func wrapRequestError(callerCtx context.Context, operation string, err error) error {
	if callerCtx.Err() != nil {
		return fmt.Errorf("%s: %w", operation, callerCtx.Err())
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("%s: %w: no reply within AI_TIMEOUT", operation, ErrUnavailable)
	}
	return fmt.Errorf("%s: %w: %w", operation, ErrUnavailable, err)
}
