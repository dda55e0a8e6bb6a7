package api

import (
	"context"

	"tongzhuo/server/internal/database"
)

// ListHomework serves GET /assignments.
func (s *Server) ListHomework(ctx context.Context, request ListHomeworkRequestObject) (ListHomeworkResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Assignments.ListHomework(ctx, user, database.PageRequest(request.Params))
	return ListHomework200JSONResponse(page), err
}

// CreateAssignment serves POST /assignments.
func (s *Server) CreateAssignment(ctx context.Context, request CreateAssignmentRequestObject) (CreateAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Assignments.CreateAssignment(ctx, user, *request.Body)
	return CreateAssignment201JSONResponse(detail), err
}

// GetAssignment serves GET /assignments/{id}.
func (s *Server) GetAssignment(ctx context.Context, request GetAssignmentRequestObject) (GetAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Assignments.GetAssignment(ctx, user, request.ID)
	return GetAssignment200JSONResponse(detail), err
}

// UpdateAssignment serves PATCH /assignments/{id}.
func (s *Server) UpdateAssignment(ctx context.Context, request UpdateAssignmentRequestObject) (UpdateAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Assignments.UpdateAssignment(ctx, user, request.ID, *request.Body)
	return UpdateAssignment200JSONResponse(detail), err
}

// DeleteAssignment serves DELETE /assignments/{id}.
func (s *Server) DeleteAssignment(ctx context.Context, request DeleteAssignmentRequestObject) (DeleteAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	return DeleteAssignment204Response{}, s.Assignments.DeleteAssignment(ctx, user, request.ID)
}

// PublishAssignment serves POST /assignments/{id}/publish.
func (s *Server) PublishAssignment(ctx context.Context, request PublishAssignmentRequestObject) (PublishAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Assignments.PublishAssignment(ctx, user, request.ID)
	return PublishAssignment200JSONResponse(detail), err
}

// CloseAssignment serves POST /assignments/{id}/close.
func (s *Server) CloseAssignment(ctx context.Context, request CloseAssignmentRequestObject) (CloseAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Assignments.CloseAssignment(ctx, user, request.ID)
	return CloseAssignment200JSONResponse(detail), err
}

// ListClassAssignments serves GET /classes/{id}/assignments.
func (s *Server) ListClassAssignments(ctx context.Context, request ListClassAssignmentsRequestObject) (ListClassAssignmentsResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Assignments.ListClassAssignments(ctx, user, request.ID, database.PageRequest(request.Params))
	return ListClassAssignments200JSONResponse(page), err
}
