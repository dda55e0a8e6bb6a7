package api

import "context"

// GetPracticeOverview serves GET /ai/practice.
func (s *Server) GetPracticeOverview(ctx context.Context, _ GetPracticeOverviewRequestObject) (GetPracticeOverviewResponseObject, error) {
	ctx, user := getCaller(ctx)
	overview, err := s.Practice.GetOverview(ctx, user)
	return GetPracticeOverview200JSONResponse(overview), err
}

// StartPractice serves POST /ai/practice.
func (s *Server) StartPractice(ctx context.Context, request StartPracticeRequestObject) (StartPracticeResponseObject, error) {
	ctx, user := getCaller(ctx)
	set, err := s.Practice.StartSet(ctx, user, *request.Body)
	return StartPractice201JSONResponse(set), err
}
