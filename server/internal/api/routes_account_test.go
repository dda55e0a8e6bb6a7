package api_test

import (
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func init() {
	const email = "nobody@example.com"
	addRouteCases(map[string]routeCase{
		"GET /me/progress":          {studentOnly, false, useRequest("/me/progress", nil)},
		"GET /me/results":           {studentOnly, false, useRequest("/me/results", nil)},
		"POST /auth/password-reset": {public, false, useRequest("/auth/password-reset", contract.PasswordResetRequest{Email: email})},
		"POST /auth/password-reset/confirm": {public, false, useRequest("/auth/password-reset/confirm",
			contract.PasswordResetConfirmation{Email: email, Code: "00000000", NewPassword: testapp.Password})},
		"PUT /account/password": {anyRole, false, useRequest("/account/password",
			contract.PasswordChange{CurrentPassword: testapp.Password, NewPassword: "another password"})},
		"GET /account/export": {anyRole, false, useRequest("/account/export", nil)},
		"DELETE /account":     {anyRole, false, useRequest("/account", contract.AccountDeletion{Password: testapp.Password})},
	})
}
