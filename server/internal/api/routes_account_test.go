package api_test

import (
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func init() {
	addRouteCases(map[string]routeCase{
		"GET /me/progress": {studentOnly, false, useRequest("/me/progress", nil)},
		"GET /me/results":  {studentOnly, false, useRequest("/me/results", nil)},
		"POST /auth/password-reset": {public, false, func(f fixture) (string, any) {
			return "/auth/password-reset", contract.PasswordResetRequest{Email: f.Student.Email}
		}},
		"POST /auth/password-reset/confirm": {public, false, func(f fixture) (string, any) {
			return "/auth/password-reset/confirm",
				contract.PasswordResetConfirmation{Email: f.Student.Email, Code: f.App.RequestResetCode(f.Student.Email), NewPassword: testapp.Password}
		}},
		"PUT /account/password": {anyRole, false, useRequest("/account/password",
			contract.PasswordChange{CurrentPassword: testapp.Password, NewPassword: "another password"})},
		"GET /account/export": {anyRole, false, useRequest("/account/export", nil)},
		"DELETE /account":     {anyRole, false, useRequest("/account", contract.AccountDeletion{Password: testapp.Password})},
	})
}
