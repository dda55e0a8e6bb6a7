package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/width"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

const replacementPassword = "a new password"

func sendResetRequest(app *testapp.App, email string) testapp.Response {
	defer app.Services.PasswordResets.WaitForDeliveries()
	return app.NewAnonymous().Send("POST", "/auth/password-reset", contract.PasswordResetRequest{Email: email})
}

func confirmReset(app *testapp.App, email, code string) testapp.Response {
	return app.NewAnonymous().Send("POST", "/auth/password-reset/confirm",
		contract.PasswordResetConfirmation{Email: email, Code: code, NewPassword: replacementPassword})
}

func sendLogIn(app *testapp.App, email, password string) testapp.Response {
	return app.NewAnonymous().Send("POST", "/auth/login", contract.LogInRequest{Email: email, Password: password})
}

func TestResetReplacesThePassword(t *testing.T) {
	app := testapp.Start(t)
	user := app.CreateStudent()

	confirmReset(app, user.Email, app.RequestResetCode(user.Email)).RequireSuccess()

	sendLogIn(app, user.Email, replacementPassword).RequireSuccess()
	sendLogIn(app, user.Email, testapp.Password).RequireError(http.StatusBadRequest, "invalid_credentials")
}

func TestResetRevokesEverySession(t *testing.T) {
	app := testapp.Start(t)
	user := app.CreateStudent()

	confirmReset(app, user.Email, app.RequestResetCode(user.Email)).RequireSuccess()

	user.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestResetAcceptsACodeAsTyped(t *testing.T) {
	app := testapp.Start(t)
	user := app.CreateStudent()
	code := app.RequestResetCode(user.Email)

	confirmReset(app, " "+strings.ToUpper(user.Email), width.Widen.String(code[:4]+" "+code[4:])).RequireSuccess()
}

func TestResetRequestDoesNotRevealWhetherTheAddressExists(t *testing.T) {
	app := testapp.Start(t)

	known, unknown := sendResetRequest(app, app.CreateStudent().Email), sendResetRequest(app, "nobody@example.com")

	assert.Equal(t, []any{known.Status, known.Body}, []any{unknown.Status, unknown.Body})
	assert.Empty(t, app.Mailbox.ListMessages("nobody@example.com"))
}

func TestResetRefusesACodeThatIsNoLongerValid(t *testing.T) {
	app := testapp.Start(t)
	for name, invalidate := range map[string]func(email, code string){
		"used":     func(email, code string) { confirmReset(app, email, code).RequireSuccess() },
		"replaced": func(email, _ string) { app.RequestResetCode(email) },
		"expired":  func(_, _ string) { app.AdvanceClock(16 * time.Minute) },
		"five wrong attempts": func(email, _ string) {
			for range 5 {
				confirmReset(app, email, "wrong")
			}
		},
	} {
		email := app.CreateStudent().Email
		code := app.RequestResetCode(email)

		invalidate(email, code)

		assert.Contains(t, string(confirmReset(app, email, code).Body), "invalid_reset_code", name)
	}
}

func TestResetAcceptsTheFifthAttempt(t *testing.T) {
	app := testapp.Start(t)
	email := app.CreateStudent().Email
	code := app.RequestResetCode(email)
	for range 4 {
		confirmReset(app, email, "wrong")
	}

	confirmReset(app, email, code).RequireSuccess()
}

func TestResetRefusesAnotherUsersCode(t *testing.T) {
	app := testapp.Start(t)
	first, second := app.CreateStudent(), app.CreateStudent()
	app.RequestResetCode(second.Email)

	confirmReset(app, second.Email, app.RequestResetCode(first.Email)).RequireError(http.StatusBadRequest, "invalid_reset_code")
}

func TestResetRequestsAreLimitedPerAddress(t *testing.T) {
	app := testapp.Start(t)
	for range 5 {
		sendResetRequest(app, "nobody@example.com").RequireSuccess()
	}

	sendResetRequest(app, "nobody@example.com").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestResetMailIsWrittenInEveryInterfaceLanguage(t *testing.T) {
	app := testapp.Start(t)
	languages := contract.GetDocument().Components.Schemas["Language"].Value.Enum
	subjects := map[string]bool{}
	for _, language := range languages {
		user := app.CreateStudent()
		user.Send("PATCH", "/me", map[string]any{"uiLanguage": language}).RequireSuccess()

		app.RequestResetCode(user.Email)

		message := app.Mailbox.ListMessages(user.Email)[0]
		assert.NotContains(t, message.Body, "%!", language)
		subjects[message.Subject] = true
	}
	assert.Len(t, subjects, len(languages))
}

func changePassword(user *testapp.Client, currentPassword, newPassword string) testapp.Response {
	return user.Send("PUT", "/account/password", contract.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestChangePasswordRevokesOnlyTheOtherSessions(t *testing.T) {
	app := testapp.Start(t)
	user, otherDevice := app.CreateStudent(), app.NewAnonymous()
	otherDevice.Token = testapp.Call[contract.Session](otherDevice, "POST", "/auth/login",
		contract.LogInRequest{Email: user.Email, Password: testapp.Password}).Token

	changePassword(user, testapp.Password, replacementPassword).RequireSuccess()

	user.Send("GET", "/me", nil).RequireSuccess()
	otherDevice.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestChangePasswordRefusesAWrongCurrentPassword(t *testing.T) {
	user := testapp.Start(t).CreateStudent()

	changePassword(user, "not the password", replacementPassword).RequireError(http.StatusBadRequest, "wrong_password")
}

func TestChangePasswordRefusesMoreThan72Bytes(t *testing.T) {
	user := testapp.Start(t).CreateStudent()

	changePassword(user, testapp.Password, strings.Repeat("密", 25)).RequireFieldError("newPassword", "too_long")
}
