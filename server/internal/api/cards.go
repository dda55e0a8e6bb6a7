package api

import "context"

// ListReviewCards serves GET /review-cards.
func (s *Server) ListReviewCards(ctx context.Context, request ListReviewCardsRequestObject) (ListReviewCardsResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Cards.ListDueSoonest(ctx, user, request.Params.SubmissionID)
	return ListReviewCards200JSONResponse(page), err
}

// RemoveReviewCard serves DELETE /review-cards/{id}.
func (s *Server) RemoveReviewCard(ctx context.Context, request RemoveReviewCardRequestObject) (RemoveReviewCardResponseObject, error) {
	ctx, user := getCaller(ctx)
	return RemoveReviewCard204Response{}, s.Cards.RemoveCard(ctx, user, request.ID)
}

// SaveCardSchedule serves PUT /review-cards/{id}/schedule.
func (s *Server) SaveCardSchedule(ctx context.Context, request SaveCardScheduleRequestObject) (SaveCardScheduleResponseObject, error) {
	ctx, user := getCaller(ctx)
	return SaveCardSchedule204Response{}, s.Cards.SaveSchedule(ctx, user, request.ID, *request.Body)
}

// ListMistakes serves GET /mistakes.
func (s *Server) ListMistakes(ctx context.Context, request ListMistakesRequestObject) (ListMistakesResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Cards.ListMistakes(ctx, user, request.Params)
	return ListMistakes200JSONResponse(page), err
}

// GetPronunciationProfile serves GET /pronunciation-profile.
func (s *Server) GetPronunciationProfile(ctx context.Context, _ GetPronunciationProfileRequestObject) (GetPronunciationProfileResponseObject, error) {
	ctx, user := getCaller(ctx)
	profile, err := s.Progress.GetPronunciationProfile(ctx, user)
	return GetPronunciationProfile200JSONResponse(profile), err
}
