package ai

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"
)

// maxReplyBytes is several times the reply to the longest composition.
const maxReplyBytes = 256 << 10

const finishReasonStop = "stop"

var (
	replyValidator = validator.New(validator.WithRequiredStructEnabled())
	// escapedNUL matches \u0000 unless its backslash is itself escaped. PostgreSQL cannot store U+0000.
	escapedNUL = regexp.MustCompile(`(?:^|[^\\])(?:\\\\)*\\u0000`)
)

// Check validates what `validate` struct tags cannot, such as a count that depends on the input.
// It may normalize the reply in place. Its error is logged, so it must not quote learner text.
type Check[T any] func(reply *T) error

// parseReply decodes content into the struct T, then applies T's `validate` tags and check.
func parseReply[T any](content, finishReason string, check Check[T]) (T, error) {
	var reply T
	err := decodeReply(content, finishReason, &reply)
	if err == nil && check != nil {
		err = check(&reply)
	}
	if err != nil {
		var zero T
		return zero, fmt.Errorf("%w: %w", ErrInvalidReply, err)
	}
	return reply, nil
}

func decodeReply(content, finishReason string, reply any) error {
	switch {
	case finishReason != finishReasonStop:
		return fmt.Errorf("finish_reason is %q", finishReason)
	case len(content) > maxReplyBytes:
		return fmt.Errorf("content exceeds %d bytes", maxReplyBytes)
	case !strings.HasPrefix(strings.TrimSpace(content), "{"):
		return errors.New("content is not a JSON object")
	case escapedNUL.MatchString(content):
		return errors.New("content contains U+0000")
	}
	if err := json.Unmarshal([]byte(content), reply); err != nil {
		return err
	}
	return replyValidator.Struct(reply)
}
