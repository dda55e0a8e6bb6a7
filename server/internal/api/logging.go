package api

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// recordRequest logs and counts the route's pattern and never the URL, which can hold a signature or a learner's text.
func (s *Server) recordRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Set(requestIDKey, requestID)
	c.Header("X-Request-Id", requestID)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Next()
	duration := time.Since(startedAt)
	s.Metrics.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), duration)
	s.Logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", duration.Milliseconds()))
}
