package api

import (
	"context"

	"tongzhuo/server/internal/account"
)

// SignUp serves POST /auth/signup.
func (s *Server) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	session, err := s.Accounts.SignUp(getRequestContext(ctx), getClientAddress(ctx), *request.Body)
	return SignUp201JSONResponse(session), err
}

// LogIn serves POST /auth/login.
func (s *Server) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	session, err := s.Accounts.LogIn(getRequestContext(ctx), getClientAddress(ctx), *request.Body)
	return LogIn200JSONResponse(session), err
}

// LogOut serves POST /auth/logout.
func (s *Server) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, s.Accounts.LogOut(getRequestContext(ctx), getSessionID(ctx))
}

// GetProfile serves GET /me.
func (s *Server) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	_, user := getCaller(ctx)
	return GetProfile200JSONResponse(account.PresentProfile(user)), nil
}

// UpdateProfile serves PATCH /me.
func (s *Server) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	ctx, user := getCaller(ctx)
	profile, err := s.Accounts.UpdateProfile(ctx, user, *request.Body)
	return UpdateProfile200JSONResponse(profile), err
}
