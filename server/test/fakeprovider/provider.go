// Package fakeprovider is an OpenAI-compatible provider for tests: canned replies and injected faults.
package fakeprovider

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/test/providerprotocol"
)

// Names under which RequestsFor lists the audio requests.
const (
	Transcription = "transcription"
	Synthesis     = "synthesis"
)

// SynthesizedAudio is the body of every speech reply: 0.1 s of silence at 24 kHz, with the
// placeholder sizes of a streamed WAV file.
var SynthesizedAudio = "RIFF\xff\xff\xff\xffWAVEfmt \x10\x00\x00\x00\x01\x00\x01\x00\xc0\x5d\x00\x00\x80\xbb\x00\x00\x02\x00\x10\x00" +
	"data\xff\xff\xff\xff" + string(make([]byte, 4800))

// Request is a request that the provider received. For audio, Message holds the raw body.
type Request = providerprotocol.ChatRequest

// Provider is safe for concurrent use. A prompt with no canned reply gets status 404.
type Provider struct {
	url     string
	stopped chan struct{}

	mutex          sync.Mutex
	replies        map[string]func(Request) any
	transcript     string
	delay          time.Duration
	faults         []Fault
	requests       []Request
	cancelledCount int
}

// Start serves a Provider until the test ends.
func Start(t testing.TB) *Provider {
	t.Helper()
	provider := &Provider{replies: map[string]func(Request) any{}, stopped: make(chan struct{})}
	mux := http.NewServeMux()
	mux.HandleFunc(providerprotocol.ChatRoute, provider.handleChat)
	mux.HandleFunc(providerprotocol.TranscriptionRoute, provider.handleTranscription)
	mux.HandleFunc(providerprotocol.SynthesisRoute, provider.handleSynthesis)
	server := httptest.NewServer(mux)
	provider.url = server.URL
	t.Cleanup(func() {
		close(provider.stopped)
		server.Close()
	})
	return provider
}

// Config points all three capabilities at the provider.
func (p *Provider) Config() ai.Config {
	endpoint := ai.Endpoint{BaseURL: p.url, APIKey: "fake-key", Model: "fake-model"}
	return ai.Config{Chat: endpoint, Transcription: endpoint, Synthesis: endpoint, SynthesisVoice: "fake-voice", Timeout: time.Minute}
}

// NewClient returns a client with Config.
func (p *Provider) NewClient(t testing.TB) *ai.Client {
	t.Helper()
	client, err := ai.NewClient(p.Config())
	require.NoError(t, err)
	return client
}

// SetReply answers prompt with reply: a string is sent as it is, and any other value as JSON.
func (p *Provider) SetReply(prompt string, reply any) {
	p.SetReplyFunc(prompt, func(Request) any { return reply })
}

// SetReplyFunc is SetReply for a reply that depends on the request. buildReply may block.
func (p *Provider) SetReplyFunc(prompt string, buildReply func(Request) any) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.replies[prompt] = buildReply
}

// SetTranscript sets the text of every transcription.
func (p *Provider) SetTranscript(text string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.transcript = text
}

// SetDelay makes every request wait before its reply.
func (p *Provider) SetDelay(delay time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.delay = delay
}

// Fail makes the next requestCount requests, of any kind, end in fault.
func (p *Provider) Fail(requestCount int, fault Fault) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.faults = append(p.faults, slices.Repeat([]Fault{fault}, requestCount)...)
}

// Recover discards the faults that have not been used.
func (p *Provider) Recover() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.faults = nil
}

// RequestsFor returns the requests received for prompt, Transcription or Synthesis, oldest first.
func (p *Provider) RequestsFor(prompt string) []Request {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(p.requests), func(request Request) bool { return request.Prompt != prompt })
}

// CancelledCount returns the number of stalled or delayed requests that the client abandoned.
func (p *Provider) CancelledCount() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.cancelledCount
}

func (p *Provider) handleChat(writer http.ResponseWriter, request *http.Request) {
	chat, err := providerprotocol.ReadChatRequest(request)
	if err != nil {
		providerprotocol.WriteError(writer, http.StatusBadRequest, err.Error())
		return
	}
	if !p.admitRequest(writer, request, chat) {
		return
	}
	content, err := p.buildContent(chat)
	if err != nil {
		providerprotocol.WriteError(writer, http.StatusNotFound, err.Error())
		return
	}
	providerprotocol.WriteChatReply(writer, chat, providerprotocol.ChatReply{Content: content, FinishReason: "stop"})
}

func (p *Provider) handleTranscription(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	if p.admitRequest(writer, request, Request{Prompt: Transcription, Message: string(body)}) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		providerprotocol.WriteTranscript(writer, p.transcript)
	}
}

func (p *Provider) handleSynthesis(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	if p.admitRequest(writer, request, Request{Prompt: Synthesis, Message: string(body)}) {
		writer.Header().Set("Content-Type", "audio/wav")
		_, _ = io.WriteString(writer, SynthesizedAudio)
	}
}

// admitRequest records received and applies the delay and the next fault. It returns false when the
// request needs no further reply.
func (p *Provider) admitRequest(writer http.ResponseWriter, request *http.Request, received Request) bool {
	// net/http notices a closed connection only after the body has been read to its end.
	_, _ = io.Copy(io.Discard, request.Body)

	p.mutex.Lock()
	p.requests = append(p.requests, received)
	delay := p.delay
	var fault Fault
	if len(p.faults) > 0 {
		fault, p.faults = p.faults[0], p.faults[1:]
	}
	p.mutex.Unlock()

	if fault != "" {
		p.writeFault(writer, request, received, fault)
		return false
	}
	return p.waitFor(request, time.After(delay))
}

// waitFor returns true when timer fires before the client or the test gives up.
func (p *Provider) waitFor(request *http.Request, timer <-chan time.Time) bool {
	select {
	case <-timer:
		return true
	case <-p.stopped:
		return false
	case <-request.Context().Done():
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.cancelledCount++
		return false
	}
}

func (p *Provider) buildContent(chat Request) (string, error) {
	p.mutex.Lock()
	buildReply, exists := p.replies[chat.Prompt]
	p.mutex.Unlock()
	if !exists {
		return "", fmt.Errorf("no canned reply for prompt %q", chat.Prompt)
	}
	reply := buildReply(chat)
	if text, isText := reply.(string); isText {
		return text, nil
	}
	encoded, err := json.Marshal(reply)
	return string(encoded), err
}
