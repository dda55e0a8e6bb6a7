package api

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tongzhuo/server/internal/model"
)

// Keys of the values that middleware stores in the Gin context.
const (
	userKey      = "user"
	sessionIDKey = "sessionID"
	requestIDKey = "requestID"
)

// getRequestContext returns the context to give to a service. A handler's own ctx is Gin's pooled
// *gin.Context, which is never cancelled and is reused once the handler returns.
func getRequestContext(ctx context.Context) context.Context {
	return ctx.(*gin.Context).Request.Context()
}

// getCaller returns the request's context and the authenticated user.
func getCaller(ctx context.Context) (context.Context, *model.User) {
	return getRequestContext(ctx), ctx.(*gin.Context).MustGet(userKey).(*model.User)
}

func getSessionID(ctx context.Context) uuid.UUID {
	return ctx.(*gin.Context).MustGet(sessionIDKey).(uuid.UUID)
}

func getClientAddress(ctx context.Context) string {
	return ctx.(*gin.Context).ClientIP()
}
