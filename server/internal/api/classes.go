package api

import (
	"context"

	"tongzhuo/server/internal/database"
)

// ListClasses serves GET /classes.
func (s *Server) ListClasses(ctx context.Context, request ListClassesRequestObject) (ListClassesResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Classes.ListClasses(ctx, user, database.PageRequest(request.Params))
	return ListClasses200JSONResponse(page), err
}

// CreateClass serves POST /classes.
func (s *Server) CreateClass(ctx context.Context, request CreateClassRequestObject) (CreateClassResponseObject, error) {
	ctx, user := getCaller(ctx)
	class, err := s.Classes.CreateClass(ctx, user, *request.Body)
	return CreateClass201JSONResponse(class), err
}

// JoinClass serves POST /classes/join.
func (s *Server) JoinClass(ctx context.Context, request JoinClassRequestObject) (JoinClassResponseObject, error) {
	ctx, user := getCaller(ctx)
	class, err := s.Classes.JoinClass(ctx, user, request.Body.Code)
	return JoinClass200JSONResponse(class), err
}

// GetClass serves GET /classes/{id}.
func (s *Server) GetClass(ctx context.Context, request GetClassRequestObject) (GetClassResponseObject, error) {
	ctx, user := getCaller(ctx)
	class, err := s.Classes.GetClass(ctx, user, request.ID)
	return GetClass200JSONResponse(class), err
}

// RenameClass serves PATCH /classes/{id}.
func (s *Server) RenameClass(ctx context.Context, request RenameClassRequestObject) (RenameClassResponseObject, error) {
	ctx, user := getCaller(ctx)
	class, err := s.Classes.RenameClass(ctx, user, request.ID, *request.Body)
	return RenameClass200JSONResponse(class), err
}

// CloseClass serves POST /classes/{id}/close.
func (s *Server) CloseClass(ctx context.Context, request CloseClassRequestObject) (CloseClassResponseObject, error) {
	ctx, user := getCaller(ctx)
	class, err := s.Classes.CloseClass(ctx, user, request.ID)
	return CloseClass200JSONResponse(class), err
}

// ReplaceJoinCode serves POST /classes/{id}/join-code.
func (s *Server) ReplaceJoinCode(ctx context.Context, request ReplaceJoinCodeRequestObject) (ReplaceJoinCodeResponseObject, error) {
	ctx, user := getCaller(ctx)
	class, err := s.Classes.ReplaceJoinCode(ctx, user, request.ID)
	return ReplaceJoinCode200JSONResponse(class), err
}

// LeaveClass serves DELETE /classes/{id}/membership.
func (s *Server) LeaveClass(ctx context.Context, request LeaveClassRequestObject) (LeaveClassResponseObject, error) {
	ctx, user := getCaller(ctx)
	return LeaveClass204Response{}, s.Classes.LeaveClass(ctx, user, request.ID)
}

// ListStudents serves GET /classes/{id}/students.
func (s *Server) ListStudents(ctx context.Context, request ListStudentsRequestObject) (ListStudentsResponseObject, error) {
	ctx, user := getCaller(ctx)
	roster, err := s.Classes.ListStudents(ctx, user, request.ID)
	return ListStudents200JSONResponse(roster), err
}

// RemoveStudent serves DELETE /classes/{id}/students/{studentId}.
func (s *Server) RemoveStudent(ctx context.Context, request RemoveStudentRequestObject) (RemoveStudentResponseObject, error) {
	ctx, user := getCaller(ctx)
	return RemoveStudent204Response{}, s.Classes.RemoveStudent(ctx, user, request.ID, request.StudentID)
}
