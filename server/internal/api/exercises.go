package api

import "context"

// ListExercises serves GET /exercises.
func (s *Server) ListExercises(ctx context.Context, request ListExercisesRequestObject) (ListExercisesResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Library.ListExercises(ctx, user, request.Params)
	return ListExercises200JSONResponse(page), err
}

// CreateExercise serves POST /exercises.
func (s *Server) CreateExercise(ctx context.Context, request CreateExerciseRequestObject) (CreateExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	exercise, err := s.Library.CreateExercise(ctx, user, *request.Body)
	return CreateExercise201JSONResponse(exercise), err
}

// GetExercise serves GET /exercises/{id}.
func (s *Server) GetExercise(ctx context.Context, request GetExerciseRequestObject) (GetExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	exercise, err := s.Library.GetExercise(ctx, user, request.ID)
	return GetExercise200JSONResponse(exercise), err
}

// UpdateExercise serves PUT /exercises/{id}.
func (s *Server) UpdateExercise(ctx context.Context, request UpdateExerciseRequestObject) (UpdateExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	exercise, err := s.Library.UpdateExercise(ctx, user, request.ID, *request.Body)
	return UpdateExercise200JSONResponse(exercise), err
}

// DeleteExercise serves DELETE /exercises/{id}.
func (s *Server) DeleteExercise(ctx context.Context, request DeleteExerciseRequestObject) (DeleteExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	return DeleteExercise204Response{}, s.Library.DeleteExercise(ctx, user, request.ID)
}

// DuplicateExercise serves POST /exercises/{id}/duplicate.
func (s *Server) DuplicateExercise(ctx context.Context, request DuplicateExerciseRequestObject) (DuplicateExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	exercise, err := s.Library.DuplicateExercise(ctx, user, request.ID)
	return DuplicateExercise201JSONResponse(exercise), err
}
