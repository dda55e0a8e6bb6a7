// Package apperror defines the errors that a client may see. Any other error is logged and
// reaches the client as "internal".
package apperror

import (
	"fmt"
	"strings"
	"time"

	"tongzhuo/server/internal/contract"
)

// Kind is the class of a failure; the API maps each kind to one HTTP status.
type Kind int

// The kinds of failure.
const (
	KindInvalid Kind = iota
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
	KindStorageFull
)

// The codes of a field error.
const (
	FieldRequired   = "required"
	FieldTooShort   = "too_short"
	FieldTooLong    = "too_long"
	FieldOutOfRange = "out_of_range"
	FieldDuplicate  = "duplicate"
	FieldInvalid    = "invalid"
)

// Error is a failure with a stable Code that the app translates.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  []contract.FieldError
	RetryAt time.Time
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// New returns an Error without field errors.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewNotFound reports a resource that does not exist or is not the caller's.
func NewNotFound(resource string) *Error {
	return New(KindNotFound, "not_found", resource+" not found")
}

// NewInvalidField reports one invalid request field. The message continues the field's name.
func NewInvalidField(field, code, format string, arguments ...any) *Error {
	message := field + " " + fmt.Sprintf(format, arguments...)
	return NewInvalidFields([]contract.FieldError{{Field: field, Code: code, Message: message}})
}

// RequireText returns text without its outer spaces, or an error for field if nothing is left.
func RequireText(field, text string) (string, error) {
	if text = strings.TrimSpace(text); text == "" {
		return "", NewInvalidField(field, FieldRequired, "must not be blank")
	}
	return text, nil
}

// NewInvalidFields reports one or more invalid request fields.
func NewInvalidFields(fields []contract.FieldError) *Error {
	return &Error{Kind: KindInvalid, Code: "invalid_request", Message: fields[0].Message, Fields: fields}
}

// ErrIDConflict reports an app-generated id that already names another resource.
var ErrIDConflict = New(KindConflict, "id_conflict", "id already names another resource")
