package ai

import (
	"context"
	"fmt"
	"strings"
)

// Complete runs request and returns the reply as the struct T, validated by T's `validate` tags and
// by check, which may be nil. A number for which 0 is valid needs a pointer field tagged `required`.
func Complete[T any](ctx context.Context, client *Client, request Request, check Check[T]) (T, error) {
	var zero T
	params, err := client.buildChatParams(request)
	if err != nil {
		return zero, err
	}
	requestCtx, cancel := context.WithTimeout(ctx, client.config.Timeout)
	defer cancel()

	completion, err := client.chat.New(requestCtx, params)
	if err != nil {
		return zero, wrapRequestError(ctx, request.Prompt, err)
	}
	if completion == nil || len(completion.Choices) == 0 {
		return zero, fmt.Errorf("%s: %w: no choices", request.Prompt, ErrInvalidReply)
	}
	choice := completion.Choices[0]
	reply, err := parseReply(choice.Message.Content, choice.FinishReason, check)
	if err != nil {
		return zero, fmt.Errorf("%s: %w", request.Prompt, err)
	}
	return reply, nil
}

// Preview receives the text of one string field of a reply while the model generates it.
type Preview struct {
	// Field is the JSON key. The prompt should put it first in the object.
	Field string
	// OnText receives each new piece of the field's decoded text. An error cancels the request.
	OnText func(text string) error
}

// Stream is Complete with a preview. Previewed text is not validated: store only the returned reply.
func Stream[T any](ctx context.Context, client *Client, request Request, preview Preview, check Check[T]) (T, error) {
	var zero T
	params, err := client.buildChatParams(request)
	if err != nil {
		return zero, err
	}
	requestCtx, cancel := context.WithTimeout(ctx, client.config.Timeout)
	defer cancel()

	stream := client.chat.NewStreaming(requestCtx, params)
	defer func() { _ = stream.Close() }()

	var content strings.Builder
	var finishReason string
	field := newFieldReader(preview.Field)
	for content.Len() <= maxReplyBytes && stream.Next() {
		for _, choice := range stream.Current().Choices {
			content.WriteString(choice.Delta.Content)
			if choice.FinishReason != "" {
				finishReason = choice.FinishReason
			}
		}
		if text := field.readNewText(content.String()); text != "" {
			if err := preview.OnText(text); err != nil {
				return zero, fmt.Errorf("%s: deliver preview: %w", request.Prompt, err)
			}
		}
	}
	if err := stream.Err(); err != nil {
		return zero, wrapRequestError(ctx, request.Prompt, err)
	}
	reply, err := parseReply(content.String(), finishReason, check)
	if err != nil {
		return zero, fmt.Errorf("%s: %w", request.Prompt, err)
	}
	return reply, nil
}
