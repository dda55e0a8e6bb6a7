package api

import "context"

// StartSubmission serves POST /submissions.
func (s *Server) StartSubmission(ctx context.Context, request StartSubmissionRequestObject) (StartSubmissionResponseObject, error) {
	ctx, user := getCaller(ctx)
	submission, err := s.Submissions.StartSubmission(ctx, user, *request.Body)
	return StartSubmission200JSONResponse(submission), err
}

// GetSubmission serves GET /submissions/{id}.
func (s *Server) GetSubmission(ctx context.Context, request GetSubmissionRequestObject) (GetSubmissionResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Submissions.GetSubmission(ctx, user, request.ID)
	return GetSubmission200JSONResponse(detail), err
}

// SaveAnswer serves PUT /answers/{id}.
func (s *Server) SaveAnswer(ctx context.Context, request SaveAnswerRequestObject) (SaveAnswerResponseObject, error) {
	ctx, user := getCaller(ctx)
	answer, err := s.Submissions.SaveAnswer(ctx, user, request.ID, *request.Body)
	return SaveAnswer200JSONResponse(answer), err
}

// SubmitSubmission serves POST /submissions/{id}/submit.
func (s *Server) SubmitSubmission(ctx context.Context, request SubmitSubmissionRequestObject) (SubmitSubmissionResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Submissions.Submit(ctx, user, request.ID, *request.Body)
	return SubmitSubmission200JSONResponse(detail), err
}

// RetryMarking serves POST /submissions/{id}/retry.
func (s *Server) RetryMarking(ctx context.Context, request RetryMarkingRequestObject) (RetryMarkingResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Submissions.RetryMarking(ctx, user, request.ID)
	return RetryMarking200JSONResponse(detail), err
}

// ReviewSubmission serves PUT /submissions/{id}/review.
func (s *Server) ReviewSubmission(ctx context.Context, request ReviewSubmissionRequestObject) (ReviewSubmissionResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Submissions.Review(ctx, user, request.ID, *request.Body)
	return ReviewSubmission200JSONResponse(detail), err
}

// ReopenSubmission serves POST /submissions/{id}/reopen.
func (s *Server) ReopenSubmission(ctx context.Context, request ReopenSubmissionRequestObject) (ReopenSubmissionResponseObject, error) {
	ctx, user := getCaller(ctx)
	submission, err := s.Submissions.Reopen(ctx, user, request.ID)
	return ReopenSubmission200JSONResponse(submission), err
}

// ListSubmissions serves GET /assignments/{id}/submissions.
func (s *Server) ListSubmissions(ctx context.Context, request ListSubmissionsRequestObject) (ListSubmissionsResponseObject, error) {
	ctx, user := getCaller(ctx)
	list, err := s.Submissions.ListSubmissions(ctx, user, request.ID)
	return ListSubmissions200JSONResponse(list), err
}

// ReturnMarkedSubmissions serves POST /assignments/{id}/return-all.
func (s *Server) ReturnMarkedSubmissions(ctx context.Context, request ReturnMarkedSubmissionsRequestObject) (ReturnMarkedSubmissionsResponseObject, error) {
	ctx, user := getCaller(ctx)
	count, err := s.Submissions.ReturnMarked(ctx, user, request.ID)
	return ReturnMarkedSubmissions200JSONResponse(count), err
}
