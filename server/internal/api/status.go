package api

import (
	"context"
	"time"
)

const readinessTimeout = 2 * time.Second

// GetHealth serves GET /health.
func (s *Server) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness serves GET /ready. Redis is not checked, because an instance takes answers without it.
func (s *Server) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(getRequestContext(ctx), readinessTimeout)
	defer cancel()
	if err := s.PingDatabase(ctx); err != nil {
		s.Logger.WarnContext(ctx, "not ready", "error", err)
		return nil, errUnavailable
	}
	return GetReadiness204Response{}, nil
}

// GetInfo serves GET /info.
func (s *Server) GetInfo(context.Context, GetInfoRequestObject) (GetInfoResponseObject, error) {
	return GetInfo200JSONResponse(s.Info), nil
}
