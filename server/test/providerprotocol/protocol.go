// Package providerprotocol is the server side of the OpenAI-compatible HTTP protocol, shared by the
// test fake and the development sample provider.
package providerprotocol

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
)

// Route patterns, relative to the provider's base URL.
const (
	ChatRoute          = "POST /chat/completions"
	TranscriptionRoute = "POST /audio/transcriptions"
	SynthesisRoute     = "POST /audio/speech"
)

const streamChunkLength = 8

// ChatRequest is a chat completion request as the ai package builds it.
type ChatRequest struct {
	Prompt       string `json:"-"`
	Instructions string `json:"-"`
	// Message is the raw user message, delimiters included.
	Message  string `json:"-"`
	IsStream bool   `json:"-"`

	Level             int             `json:"learnerLevel"`
	InterfaceLanguage string          `json:"interfaceLanguage"`
	Input             json.RawMessage `json:"input"`
}

// ReadChatRequest parses the body of request.
func ReadChatRequest(request *http.Request) (ChatRequest, error) {
	var body struct {
		Stream   bool `json:"stream"`
		Messages []struct {
			Content string `json:"content"`
		} `json:"messages"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return ChatRequest{}, fmt.Errorf("decode chat request: %w", err)
	}
	if len(body.Messages) != 2 {
		return ChatRequest{}, errors.New("expected one system message and one user message")
	}
	chat := ChatRequest{Instructions: body.Messages[0].Content, Message: body.Messages[1].Content, IsStream: body.Stream}
	firstLine, _, _ := strings.Cut(chat.Instructions, "\n")
	chat.Prompt = strings.TrimPrefix(firstLine, "Task: ")
	data := strings.TrimSuffix(strings.TrimPrefix(chat.Message, "<data>"), "</data>")
	if err := json.Unmarshal([]byte(data), &chat); err != nil {
		return ChatRequest{}, fmt.Errorf("decode data of prompt %q: %w", chat.Prompt, err)
	}
	return chat, nil
}

// ChatReply is the model's answer to a ChatRequest.
type ChatReply struct {
	Content      string
	FinishReason string
	// AfterChunk, when set, runs after each streamed chunk, so that a caller can pace the stream.
	AfterChunk func()
}

// WriteChatReply answers as JSON or as server-sent events, as request asked. Like real providers it
// sends keep-alive padding, and ends a stream with a usage chunk that has no choices.
func WriteChatReply(writer http.ResponseWriter, request ChatRequest, reply ChatReply) {
	if !request.IsStream {
		writer.Header().Set("Content-Type", "application/json")
		_, _ = fmt.Fprint(writer, "\n\n")
		_ = json.NewEncoder(writer).Encode(buildChoice("message", reply.Content, reply.FinishReason))
		return
	}
	writer.Header().Set("Content-Type", "text/event-stream")
	_, _ = fmt.Fprint(writer, ": keep-alive\n\n")
	for chunk := range slices.Chunk([]rune(reply.Content), streamChunkLength) {
		writeEvent(writer, buildChoice("delta", string(chunk), nil))
		if reply.AfterChunk != nil {
			reply.AfterChunk()
		}
	}
	writeEvent(writer, buildChoice("delta", "", reply.FinishReason))
	writeEvent(writer, map[string]any{"choices": []any{}, "usage": map[string]int{"total_tokens": len(reply.Content)}})
	_, _ = fmt.Fprint(writer, "data: [DONE]\n\n")
}

// WriteTranscript answers a transcription request.
func WriteTranscript(writer http.ResponseWriter, text string) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(map[string]string{"text": text})
}

// WriteError answers with the protocol's error shape and invites an immediate retry.
func WriteError(writer http.ResponseWriter, status int, message string) {
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Retry-After", "0")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(map[string]any{"error": map[string]string{"message": message}})
}

func buildChoice(key, content string, finishReason any) map[string]any {
	return map[string]any{"choices": []map[string]any{{
		"index":         0,
		key:             map[string]string{"role": "assistant", "content": content},
		"finish_reason": finishReason,
	}}}
}

func writeEvent(writer http.ResponseWriter, event any) {
	_, _ = fmt.Fprint(writer, "data: ")
	_ = json.NewEncoder(writer).Encode(event)
	_, _ = fmt.Fprint(writer, "\n")
	_ = http.NewResponseController(writer).Flush()
}
