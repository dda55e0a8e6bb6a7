package speech

import "fmt"

// ErrorCode names the reason why a recording or reference cannot be scored.
type ErrorCode string

// Every code is final: the same input always gives the same error, so callers must not retry.
const (
	CodeInvalidAudio     ErrorCode = "invalid_audio"
	CodeAudioTooLong     ErrorCode = "audio_too_long"
	CodeNoSpeech         ErrorCode = "no_speech"
	CodeTooNoisy         ErrorCode = "too_noisy"
	CodeAudioClipped     ErrorCode = "audio_clipped"
	CodeTextMismatch     ErrorCode = "text_mismatch"
	CodeEmptyReference   ErrorCode = "empty_reference"
	CodeReferenceTooLong ErrorCode = "reference_too_long"
	CodeInvalidPinyin    ErrorCode = "invalid_pinyin"
)

// Error is the type of every error that decoding, building a reference and scoring return.
type Error struct {
	Code    ErrorCode
	Message string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func newError(code ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}
