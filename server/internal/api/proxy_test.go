package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// maxSignUpTries is twice the limit of one address.
const maxSignUpTries = 4000

// isSignUpLimited sends a sign-up that is refused after it has been counted against its address.
func isSignUpLimited(t *testing.T, app *testapp.App, forwardedAddress string) bool {
	request := app.NewAnonymous().NewRequest("POST", "/auth/signup", contract.SignUpRequest{
		Email: "no address", Password: testapp.Password, DisplayName: "New", Role: contract.RoleStudent, UILanguage: contract.LanguageEn,
	})
	request.Header.Set("X-Forwarded-For", forwardedAddress)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode == http.StatusTooManyRequests
}

func reachSignUpLimit(t *testing.T, app *testapp.App, getAddress func(index int) string) bool {
	for index := range maxSignUpTries {
		if isSignUpLimited(t, app, getAddress(index)) {
			return true
		}
	}
	return false
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	t.Parallel()

	isLimited := reachSignUpLimit(t, testapp.Start(t), func(index int) string { return fmt.Sprintf("2001:db8::%x", index) })

	assert.True(t, isLimited)
}

func TestClientsOfATrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	app := testapp.StartWith(t, testapp.Options{Environment: map[string]string{"TRUSTED_PROXIES": "127.0.0.1"}})

	require.True(t, reachSignUpLimit(t, app, func(int) string { return "192.0.2.1" }))

	assert.False(t, isSignUpLimited(t, app, "192.0.2.2"))
}
