package api

import "context"

// GetHealth serves GET /health.
func (s *Server) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetInfo serves GET /info.
func (s *Server) GetInfo(context.Context, GetInfoRequestObject) (GetInfoResponseObject, error) {
	return GetInfo200JSONResponse(s.Info), nil
}
