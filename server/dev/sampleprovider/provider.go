// Package sampleprovider stands in for the AI provider during development. Its replies come from
// simple rules over the input, one file per feature, and the app labels them as samples.
package sampleprovider

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/test/providerprotocol"
)

const (
	// streamChunkInterval is slow enough to watch an answer being written.
	streamChunkInterval = 20 * time.Millisecond
)

// Request carries the prompt name, the learner's level and the English name of the interface language.
type Request = providerprotocol.ChatRequest

// samplers maps a prompt name to its sample reply. Each feature's file fills it from init.
var samplers = map[string]func(Request) (any, error){}

// registerSampler makes buildReply answer prompt. Input is the decoded ai.Request.Input.
func registerSampler[Input any](prompt string, buildReply func(input Input, request Request) any) {
	samplers[prompt] = func(request Request) (any, error) {
		var input Input
		if err := json.Unmarshal(request.Input, &input); err != nil {
			return nil, fmt.Errorf("decode input of prompt %q: %w", prompt, err)
		}
		return buildReply(input, request), nil
	}
}

// BuildConfig returns the settings for a Provider served at baseURL. Speech synthesis stays off, so
// the app uses the device voice.
func BuildConfig(baseURL string) ai.Config {
	endpoint := ai.Endpoint{BaseURL: baseURL, Model: "sample"}
	return ai.Config{Chat: endpoint, Transcription: endpoint, Timeout: time.Minute}
}

// Provider is an http.Handler. Besides the provider protocol it serves PUT and DELETE
// /outages/{text}: between the two, every chat request whose input contains text gets status 503.
type Provider struct {
	*http.ServeMux
	outages sync.Map
}

// New returns a Provider with no outage.
func New() *Provider {
	provider := &Provider{ServeMux: http.NewServeMux()}
	provider.HandleFunc(providerprotocol.ChatRoute, provider.handleChat)
	provider.HandleFunc(providerprotocol.TranscriptionRoute, handleTranscription)
	provider.HandleFunc("PUT /outages/{text}", func(_ http.ResponseWriter, request *http.Request) {
		provider.outages.Store(request.PathValue("text"), true)
	})
	provider.HandleFunc("DELETE /outages/{text}", func(_ http.ResponseWriter, request *http.Request) {
		provider.outages.Delete(request.PathValue("text"))
	})
	return provider
}

func (p *Provider) handleChat(writer http.ResponseWriter, request *http.Request) {
	chat, err := providerprotocol.ReadChatRequest(request)
	if err != nil {
		providerprotocol.WriteError(writer, http.StatusBadRequest, err.Error())
		return
	}
	if p.hasOutage(string(chat.Input)) {
		providerprotocol.WriteError(writer, http.StatusServiceUnavailable, "outage requested through /outages")
		return
	}
	content, err := buildContent(chat)
	if err != nil {
		providerprotocol.WriteError(writer, http.StatusBadRequest, err.Error())
		return
	}
	providerprotocol.WriteChatReply(writer, chat, providerprotocol.ChatReply{
		Content:      content,
		FinishReason: "stop",
		AfterChunk:   func() { time.Sleep(streamChunkInterval) },
	})
}

func (p *Provider) hasOutage(input string) bool {
	for text := range p.outages.Range {
		if strings.Contains(input, fmt.Sprint(text)) {
			return true
		}
	}
	return false
}

func buildContent(chat Request) (string, error) {
	buildReply, exists := samplers[chat.Prompt]
	if !exists {
		return "", fmt.Errorf("no sampler for prompt %q", chat.Prompt)
	}
	reply, err := buildReply(chat)
	if err != nil {
		return "", err
	}
	content, err := json.Marshal(reply)
	return string(content), err
}
