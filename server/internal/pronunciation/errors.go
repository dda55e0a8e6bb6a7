package pronunciation

import (
	"errors"
	"fmt"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/speech"
)

var errTranscriptionUnavailable = apperror.New(apperror.KindUnavailable, "transcription_unavailable", "AI_TRANSCRIPTION_BASE_URL is not set")

// FindIssue reports whether err from Assess means that the recording can never be scored.
func FindIssue(err error) (contract.SpeechIssue, bool) {
	appErr, ok := errors.AsType[*apperror.Error](err)
	if !ok || !contract.SpeechIssue(appErr.Code).Valid() {
		return "", false
	}
	return contract.SpeechIssue(appErr.Code), true
}

func newIssueError(issue contract.SpeechIssue, message string) error {
	return apperror.New(apperror.KindInvalid, string(issue), message)
}

// translateEngineError turns a *speech.Error into the error that the client sees.
func translateEngineError(err error, mode contract.SpeakingMode) error {
	engineErr, ok := errors.AsType[*speech.Error](err)
	if !ok {
		return err
	}
	isFree := mode == contract.SpeakingModeFree
	switch issue := contract.SpeechIssue(engineErr.Code); {
	case isFree && issue == contract.SpeechIssueTextMismatch:
		// The transcriber was told to expect Chinese, so it wrote Chinese for another language.
		return newIssueError(contract.SpeechIssueNotChinese, engineErr.Message)
	case issue.Valid():
		return newIssueError(issue, engineErr.Message)
	case isFree:
		return fmt.Errorf("%w: transcript is unusable: %w", ai.ErrInvalidReply, err)
	case engineErr.Code == speech.CodeReferenceTooLong:
		return apperror.NewInvalidField("text", apperror.FieldTooLong, "must have at most %d syllables", speech.MaxSyllableCount)
	default:
		return apperror.NewInvalidField("text", apperror.FieldInvalid, "must be Chinese text: %s", engineErr.Message)
	}
}
