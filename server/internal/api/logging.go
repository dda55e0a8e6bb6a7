package api

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest logs the route's pattern and never the URL, which can hold a signature or a learner's text.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Set(requestIDKey, requestID)
	c.Header("X-Request-Id", requestID)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Next()
	s.Logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startedAt).Milliseconds()))
}
