package school

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"sync"
	"time"
)

// ErrRetryable marks a failure that a restart explains: no reply, or status 503.
var ErrRetryable = errors.New("server unavailable")

// Latencies collects durations by name. It is safe for concurrent use.
type Latencies struct {
	mutex  sync.Mutex
	byName map[string][]time.Duration
}

// Record adds one duration.
func (l *Latencies) Record(name string, duration time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.byName == nil {
		l.byName = map[string][]time.Duration{}
	}
	l.byName[name] = append(l.byName[name], duration)
}

// ListSorted returns the durations of each name in ascending order.
func (l *Latencies) ListSorted() map[string][]time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	sorted := map[string][]time.Duration{}
	for name, durations := range l.byName {
		sorted[name] = slices.Sorted(slices.Values(durations))
	}
	return sorted
}

// Request is one API call.
type Request struct {
	// Name groups the request's latency with others.
	Name         string
	Method, Path string
	// Body is sent as it is when ContentType is set, and otherwise as JSON.
	Body        any
	ContentType string
}

// Client is one phone: it has its own connection.
type Client struct {
	token     string
	getURL    func() string
	latencies *Latencies
	http      *http.Client
}

// NewClient returns a Client that asks getURL for the server's address before each request.
func NewClient(token string, getURL func() string, latencies *Latencies) *Client {
	return &Client{token: token, getURL: getURL, latencies: latencies, http: &http.Client{Transport: &http.Transport{}}}
}

// Close closes the connection.
func (c *Client) Close() { c.http.CloseIdleConnections() }

// Send makes one request that must succeed, and decodes its body into reply unless that is nil.
func (c *Client) Send(ctx context.Context, request Request, reply any) error {
	httpRequest, err := c.buildRequest(ctx, request)
	if err != nil {
		return err
	}
	startedAt := time.Now()
	response, err := c.http.Do(httpRequest)
	if err != nil {
		return fmt.Errorf("%s: %w: %w", request.Name, ErrRetryable, err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	c.latencies.Record(request.Name, time.Since(startedAt))
	switch {
	case err != nil || response.StatusCode == http.StatusServiceUnavailable:
		return fmt.Errorf("%s: %w: %s", request.Name, errors.Join(ErrRetryable, err), body)
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("%s: status %d: %s", request.Name, response.StatusCode, body)
	case reply == nil:
		return nil
	}
	return json.Unmarshal(body, reply)
}

func (c *Client) buildRequest(ctx context.Context, request Request) (*http.Request, error) {
	body, _ := request.Body.([]byte)
	if request.ContentType == "" && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return nil, err
		}
		request.ContentType = "application/json"
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.getURL()+request.Path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+c.token)
	httpRequest.Header.Set("Content-Type", request.ContentType)
	return httpRequest, nil
}
