package api

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/storage"
)

// statusClientClosedRequest marks, in the log, a request whose client has gone.
const statusClientClosedRequest = 499

var errUnavailable = apperror.New(apperror.KindUnavailable, "unavailable", "the server cannot reach its database; try again shortly")

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:      http.StatusBadRequest,
	apperror.KindUnauthorized: http.StatusUnauthorized,
	apperror.KindForbidden:    http.StatusForbidden,
	apperror.KindNotFound:     http.StatusNotFound,
	apperror.KindConflict:     http.StatusConflict,
	apperror.KindTooLarge:     http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:  http.StatusTooManyRequests,
	apperror.KindUnavailable:  http.StatusServiceUnavailable,
	apperror.KindStorageFull:  http.StatusInsufficientStorage,
}

// writeError ends a request with the response for err.
func (s *Server) writeError(c *gin.Context, err error) {
	c.AbortWithStatusJSON(s.describeError(c, err))
}

// describeError returns the status and body for err. The text of an unexpected error is logged and never sent.
func (s *Server) describeError(c *gin.Context, err error) (int, contract.Error) {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[appErr.Kind], contract.Error{Code: appErr.Code, Message: appErr.Message, Fields: appErr.Fields, RetryAt: appErr.RetryAt}
	}
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		// A row that the request had loaded was deleted before the request wrote a reference to it.
		return s.describeError(c, apperror.NewNotFound("resource"))
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("body must have at most %d bytes", sizeErr.Limit)
		return http.StatusRequestEntityTooLarge, contract.Error{
			Code: "too_large", Message: message, Fields: []contract.FieldError{{Field: "body", Code: apperror.FieldTooLong, Message: message}},
		}
	}
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		return statusClientClosedRequest, contract.Error{Code: "cancelled", Message: "the client closed the request"}
	}
	s.Logger.Error("request failed", "requestId", c.GetString(requestIDKey), "route", c.FullPath(), "error", err)
	switch {
	case errors.Is(err, ai.ErrNotConfigured):
		return http.StatusNotImplemented, contract.Error{Code: "ai_not_configured", Message: "this server has no provider for that AI capability"}
	case ai.IsProviderFailure(err):
		return http.StatusServiceUnavailable, contract.Error{Code: "ai_unavailable", Message: "the AI provider gave no valid reply"}
	case database.IsDiskFull(err):
		return s.describeError(c, storage.ErrFull)
	case database.IsUnavailable(err):
		return s.describeError(c, errUnavailable)
	default:
		return http.StatusInternalServerError, contract.Error{Code: "internal", Message: "the server could not complete the request"}
	}
}

// writeDecodeError answers a request that passed the schema but does not fit its Go type, as 1e30 does not fit an int.
func (s *Server) writeDecodeError(c *gin.Context, err error) {
	field := "request"
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = cmp.Or(typeErr.Field, field)
	}
	s.writeError(c, apperror.NewInvalidField(field, apperror.FieldInvalid, "has a value that cannot be represented"))
}

func (s *Server) recoverPanic(c *gin.Context, value any) {
	s.writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

func isBodyTooLarge(err error) bool {
	_, ok := errors.AsType[*http.MaxBytesError](err)
	return ok
}
