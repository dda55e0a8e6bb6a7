package ai

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/openai/openai-go/v3"
)

const (
	maxSynthesizedBytes = 16 << 20
	// maxTranscriptLength is twice what a fast speaker says in the longest recording.
	maxTranscriptLength = 2000
)

// CanTranscribe reports whether Transcribe has an endpoint.
func (c *Client) CanTranscribe() bool { return c.config.Transcription.IsConfigured() }

// CanSynthesize reports whether Synthesize has an endpoint.
func (c *Client) CanSynthesize() bool { return c.config.Synthesis.IsConfigured() }

// Transcribe returns the Mandarin spoken in wav, in either script, or "" when the provider heard none.
// Transcribers invent text for silence, so callers reject a silent recording first.
func (c *Client) Transcribe(ctx context.Context, wav []byte) (string, error) {
	if !c.CanTranscribe() {
		return "", fmt.Errorf("transcribe: %w", ErrNotConfigured)
	}
	requestCtx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()

	reply, err := c.transcription.New(requestCtx, openai.AudioTranscriptionNewParams{
		File:           openai.File(bytes.NewReader(wav), "recording.wav", "audio/wav"),
		Model:          c.config.Transcription.Model,
		Language:       openai.String("zh"),
		ResponseFormat: openai.AudioResponseFormatJSON,
	})
	switch {
	case err != nil:
		return "", wrapRequestError(ctx, "transcribe", err)
	case reply == nil || !reply.JSON.Text.Valid():
		return "", fmt.Errorf("transcribe: %w: text is missing", ErrInvalidReply)
	case strings.ContainsRune(reply.Text, 0):
		return "", fmt.Errorf("transcribe: %w: text contains U+0000", ErrInvalidReply)
	case utf8.RuneCountInString(reply.Text) > maxTranscriptLength:
		return "", fmt.Errorf("transcribe: %w: text exceeds %d characters", ErrInvalidReply, maxTranscriptLength)
	}
	return strings.TrimSpace(reply.Text), nil
}

// Synthesize returns text as a WAV file, the one audio format that storage serves.
func (c *Client) Synthesize(ctx context.Context, text string) ([]byte, error) {
	if !c.CanSynthesize() {
		return nil, fmt.Errorf("synthesize: %w", ErrNotConfigured)
	}
	requestCtx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()

	response, err := c.synthesis.New(requestCtx, openai.AudioSpeechNewParams{
		Input:          text,
		Model:          c.config.Synthesis.Model,
		Voice:          openai.AudioSpeechNewParamsVoiceUnion{OfString: openai.String(c.config.SynthesisVoice)},
		ResponseFormat: openai.AudioSpeechNewParamsResponseFormatWAV,
	})
	if err != nil {
		return nil, wrapRequestError(ctx, "synthesize", err)
	}
	defer func() { _ = response.Body.Close() }()

	data, err := io.ReadAll(io.LimitReader(response.Body, maxSynthesizedBytes+1))
	if err != nil {
		return nil, wrapRequestError(ctx, "synthesize", err)
	}
	if len(data) > maxSynthesizedBytes {
		return nil, fmt.Errorf("synthesize: %w: audio exceeds %d bytes", ErrInvalidReply, maxSynthesizedBytes)
	}
	if format := mimetype.Detect(data); !format.Is("audio/wav") {
		return nil, fmt.Errorf("synthesize: %w: body is %s", ErrInvalidReply, format)
	}
	return data, nil
}
