package api

import "context"

// GetPlacement serves GET /ai/placement.
func (s *Server) GetPlacement(ctx context.Context, _ GetPlacementRequestObject) (GetPlacementResponseObject, error) {
	ctx, user := getCaller(ctx)
	placement, err := s.Placement.GetPlacement(ctx, user)
	return GetPlacement200JSONResponse(placement), err
}

// StartPlacement serves POST /ai/placement.
func (s *Server) StartPlacement(ctx context.Context, _ StartPlacementRequestObject) (StartPlacementResponseObject, error) {
	ctx, user := getCaller(ctx)
	attempt, err := s.Placement.StartAttempt(ctx, user)
	return StartPlacement200JSONResponse(attempt), err
}

// EnsureAbilityReport serves PUT /ai/placement/{id}/report.
func (s *Server) EnsureAbilityReport(ctx context.Context, request EnsureAbilityReportRequestObject) (EnsureAbilityReportResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Placement.EnsureReport(ctx, user, request.ID)
	return EnsureAbilityReport200JSONResponse(detail), err
}

// SetStartingLevel serves PUT /me/starting-level.
func (s *Server) SetStartingLevel(ctx context.Context, request SetStartingLevelRequestObject) (SetStartingLevelResponseObject, error) {
	ctx, user := getCaller(ctx)
	return SetStartingLevel204Response{}, s.Placement.SetStartingLevel(ctx, user, request.Body.Level)
}
