package api

import (
	"context"
	"errors"

	"tongzhuo/server/internal/database"
)

// GetProgress serves GET /me/progress.
func (s *Server) GetProgress(ctx context.Context, _ GetProgressRequestObject) (GetProgressResponseObject, error) {
	ctx, student := getCaller(ctx)
	progress, err := s.Progress.GetProgress(ctx, student)
	return GetProgress200JSONResponse(progress), err
}

// ListResults serves GET /me/results.
func (s *Server) ListResults(ctx context.Context, request ListResultsRequestObject) (ListResultsResponseObject, error) {
	ctx, student := getCaller(ctx)
	page, err := s.Progress.ListResults(ctx, student, database.PageRequest(request.Params))
	return ListResults200JSONResponse(page), err
}

// RequestPasswordReset serves POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, s.PasswordResets.RequestCode(getRequestContext(ctx), getClientAddress(ctx), request.Body.Email)
}

// ConfirmPasswordReset serves POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request ConfirmPasswordResetRequestObject) (ConfirmPasswordResetResponseObject, error) {
	session, err := s.PasswordResets.ConfirmCode(getRequestContext(ctx), getClientAddress(ctx), *request.Body)
	return ConfirmPasswordReset200JSONResponse(session), err
}

// ChangePassword serves PUT /account/password.
func (s *Server) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	sessionID := getSessionID(ctx)
	ctx, user := getCaller(ctx)
	return ChangePassword204Response{}, s.Accounts.ChangePassword(ctx, user, sessionID, *request.Body)
}

// DeleteAccount serves DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	ctx, user := getCaller(ctx)
	return DeleteAccount204Response{}, s.UserData.DeleteAccount(ctx, user, request.Body.Password)
}

// ExportAccount serves GET /account/export.
func (s *Server) ExportAccount(ctx context.Context, _ ExportAccountRequestObject) (ExportAccountResponseObject, error) {
	ctx, user := getCaller(ctx)
	archive, err := s.UserData.Export(ctx, user)
	if err != nil {
		return nil, err
	}
	// The length lets the app tell a download that was cut off from a complete one.
	info, err := archive.Stat()
	if err != nil {
		return nil, errors.Join(err, archive.Close())
	}
	return ExportAccount200ApplicationZipResponse{Body: archive, ContentLength: info.Size()}, nil
}
