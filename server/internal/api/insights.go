package api

import (
	"bytes"
	"context"

	"tongzhuo/server/internal/database"
)

// GetAssignmentInsights serves GET /assignments/{id}/insights.
func (s *Server) GetAssignmentInsights(ctx context.Context, request GetAssignmentInsightsRequestObject) (GetAssignmentInsightsResponseObject, error) {
	ctx, user := getCaller(ctx)
	insights, err := s.Insights.GetAssignmentInsights(ctx, user, request.ID)
	return GetAssignmentInsights200JSONResponse(insights), err
}

// ListExerciseAnswers serves GET /assignments/{id}/exercises/{exerciseId}/answers.
func (s *Server) ListExerciseAnswers(ctx context.Context, request ListExerciseAnswersRequestObject) (ListExerciseAnswersResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Insights.ListExerciseAnswers(ctx, user, request.ID, request.ExerciseID, database.PageRequest(request.Params))
	return ListExerciseAnswers200JSONResponse(page), err
}

// CorrectAnswerKey serves PUT /assignments/{id}/exercises/{exerciseId}/key.
func (s *Server) CorrectAnswerKey(ctx context.Context, request CorrectAnswerKeyRequestObject) (CorrectAnswerKeyResponseObject, error) {
	ctx, user := getCaller(ctx)
	result, err := s.Submissions.CorrectKey(ctx, user, request.ID, request.ExerciseID, *request.Body)
	return CorrectAnswerKey200JSONResponse(result), err
}

// GetClassInsights serves GET /classes/{id}/insights.
func (s *Server) GetClassInsights(ctx context.Context, request GetClassInsightsRequestObject) (GetClassInsightsResponseObject, error) {
	ctx, user := getCaller(ctx)
	insights, err := s.Insights.GetClassInsights(ctx, user, request.ID)
	return GetClassInsights200JSONResponse(insights), err
}

// GetGradebook serves GET /classes/{id}/gradebook.
func (s *Server) GetGradebook(ctx context.Context, request GetGradebookRequestObject) (GetGradebookResponseObject, error) {
	ctx, user := getCaller(ctx)
	gradebook, err := s.Insights.GetGradebook(ctx, user, request.ID)
	return GetGradebook200JSONResponse(gradebook), err
}

// ExportGradebook serves GET /classes/{id}/gradebook.xlsx.
func (s *Server) ExportGradebook(ctx context.Context, request ExportGradebookRequestObject) (ExportGradebookResponseObject, error) {
	ctx, user := getCaller(ctx)
	workbook, err := s.Insights.ExportGradebook(ctx, user, request.ID, request.Params)
	return ExportGradebook200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: bytes.NewReader(workbook), ContentLength: int64(len(workbook)),
	}, err
}

// ListSavedComments serves GET /saved-comments.
func (s *Server) ListSavedComments(ctx context.Context, _ ListSavedCommentsRequestObject) (ListSavedCommentsResponseObject, error) {
	ctx, user := getCaller(ctx)
	list, err := s.Insights.ListSavedComments(ctx, user)
	return ListSavedComments200JSONResponse(list), err
}

// SaveComment serves POST /saved-comments.
func (s *Server) SaveComment(ctx context.Context, request SaveCommentRequestObject) (SaveCommentResponseObject, error) {
	ctx, user := getCaller(ctx)
	list, err := s.Insights.SaveComment(ctx, user, request.Body.Text)
	return SaveComment200JSONResponse(list), err
}

// DeleteSavedComment serves DELETE /saved-comments/{id}.
func (s *Server) DeleteSavedComment(ctx context.Context, request DeleteSavedCommentRequestObject) (DeleteSavedCommentResponseObject, error) {
	ctx, user := getCaller(ctx)
	list, err := s.Insights.DeleteSavedComment(ctx, user, request.ID)
	return DeleteSavedComment200JSONResponse(list), err
}
