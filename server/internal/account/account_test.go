package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func buildSignUp(email string) contract.SignUpRequest {
	return contract.SignUpRequest{Email: email, Password: testapp.Password, DisplayName: "Amara", Role: contract.RoleStudent, UILanguage: contract.LanguageEn}
}

func TestLogInIgnoresCaseWidthAndOuterSpacesOfEmail(t *testing.T) {
	client := testapp.Start(t).NewAnonymous()
	created := testapp.Call[contract.Session](client, "POST", "/auth/signup", buildSignUp(" Amara@Example.com"))

	session := testapp.Call[contract.Session](client, "POST", "/auth/login", contract.LogInRequest{Email: "AMARA＠example.com ", Password: testapp.Password})

	assert.Equal(t, created.Profile.ID, session.Profile.ID)
}

func TestSignUpRejectsTakenEmail(t *testing.T) {
	app := testapp.Start(t)
	request := buildSignUp(strings.ToUpper(app.CreateStudent().Email))

	app.NewAnonymous().Send("POST", "/auth/signup", request).RequireError(http.StatusConflict, "email_taken")
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	client := testapp.Start(t).NewAnonymous()
	for _, test := range []struct {
		field, code string
		change      func(request *contract.SignUpRequest)
	}{
		{"email", "invalid", func(request *contract.SignUpRequest) { request.Email = "Amara <amara@example.com>" }},
		{"password", "too_short", func(request *contract.SignUpRequest) { request.Password = "1234567" }},
		{"password", "too_long", func(request *contract.SignUpRequest) { request.Password = strings.Repeat("密", 25) }},
		{"displayName", "required", func(request *contract.SignUpRequest) { request.DisplayName = "  " }},
		{"role", "invalid", func(request *contract.SignUpRequest) { request.Role = "admin" }},
		{"timeZone", "invalid", func(request *contract.SignUpRequest) { request.TimeZone = "Mars/Olympus" }},
	} {
		request := buildSignUp("amara@example.com")
		test.change(&request)
		client.Send("POST", "/auth/signup", request).RequireFieldError(test.field, test.code)
	}
}

func TestLogInAnswersAlikeForUnknownEmailAndWrongPassword(t *testing.T) {
	app := testapp.Start(t)

	unknown := app.NewAnonymous().Send("POST", "/auth/login", contract.LogInRequest{Email: "nobody@example.com", Password: testapp.Password})
	wrong := app.NewAnonymous().Send("POST", "/auth/login", contract.LogInRequest{Email: app.CreateStudent().Email, Password: "wrong password"})

	assert.Equal(t, unknown.RequireError(http.StatusBadRequest, "invalid_credentials"), wrong.RequireError(http.StatusBadRequest, "invalid_credentials"))
}

func TestLogInRejectsBytesPastTheBcryptLimit(t *testing.T) {
	client := testapp.Start(t).NewAnonymous()
	request := buildSignUp("amara@example.com")
	request.Password = strings.Repeat("密", 24)
	client.Send("POST", "/auth/signup", request).RequireSuccess()

	client.Send("POST", "/auth/login", contract.LogInRequest{Email: request.Email, Password: request.Password + "x"}).RequireFieldError("password", "too_long")
}

func TestLogInIsLimitedPerAccount(t *testing.T) {
	app := testapp.Start(t)
	guess := contract.LogInRequest{Email: app.CreateStudent().Email, Password: "wrong password"}
	for range 10 {
		app.NewAnonymous().Send("POST", "/auth/login", guess)
	}

	failure := app.NewAnonymous().Send("POST", "/auth/login", guess).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.True(t, failure.RetryAt.After(time.Now()))
}

func TestLogOutRevokesTheToken(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	student.Send("POST", "/auth/logout", nil).RequireSuccess()

	student.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSessionExpires(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()

	app.AdvanceClock(181 * 24 * time.Hour)

	student.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestUpdateProfileKeepsTheFieldsThatAreNotGiven(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	student.Send("PATCH", "/me", contract.ProfileUpdate{UILanguage: contract.LanguageDe}).RequireSuccess()

	profile := testapp.Call[contract.Profile](student, "GET", "/me", nil)
	assert.Equal(t, contract.LanguageDe, profile.UILanguage)
	assert.Equal(t, student.DisplayName, profile.DisplayName)
}

func TestUpdateProfileKeepsAConcurrentChangeToAnotherField(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	staleUser, _, err := app.Services.Accounts.Authenticate(t.Context(), student.Token)
	require.NoError(t, err)
	student.Send("PATCH", "/me", contract.ProfileUpdate{UILanguage: contract.LanguageDe}).RequireSuccess()

	_, err = app.Services.Accounts.UpdateProfile(t.Context(), staleUser, contract.ProfileUpdate{TimeZone: "Asia/Shanghai"})

	require.NoError(t, err)
	assert.Equal(t, contract.LanguageDe, testapp.Call[contract.Profile](student, "GET", "/me", nil).UILanguage)
}

func TestUpdateProfileAcceptsAnEmptyUpdate(t *testing.T) {
	testapp.Start(t).CreateStudent().Send("PATCH", "/me", contract.ProfileUpdate{}).RequireSuccess()
}
