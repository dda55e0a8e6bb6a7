package account_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tongzhuo/server/test/testapp"
)

func TestConcurrentRequestsEachGetTheirOwnUser(t *testing.T) {
	app := testapp.Start(t)
	students := make([]*testapp.Client, 100)
	for index := range students {
		students[index] = app.CreateStudent()
	}

	var requests sync.WaitGroup
	for _, student := range students {
		requests.Go(func() {
			user, _, err := app.Services.Accounts.Authenticate(t.Context(), student.Token)
			if assert.NoError(t, err) {
				assert.Equal(t, student.ID, user.ID)
			}
		})
	}
	requests.Wait()
}

func TestLogOutRevokesTheTokenOnAnotherInstance(t *testing.T) {
	first := testapp.Start(t)
	student := first.CreateStudent()
	studentOnSecond := first.StartSibling().NewAnonymous()
	studentOnSecond.Token = student.Token
	studentOnSecond.Send("GET", "/me", nil).RequireSuccess()

	student.Send("POST", "/auth/logout", nil).RequireSuccess()

	studentOnSecond.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSessionLookupThatTimesOutIsUnavailableAndNotUnauthorized(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	expireQuery := func(query *gorm.DB) {
		expired, cancel := context.WithTimeout(query.Statement.Context, 0)
		defer cancel()
		query.Statement.Context = expired
	}
	require.NoError(t, app.DB.Callback().Query().Before("gorm:query").Register("expire", expireQuery))

	student.Send("GET", "/me", nil).RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestRequestAfterRevocationDoesNotShareAnEarlierLookup(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	laterResult := make(chan error, 1)
	revokeAndAuthenticate := sync.OnceFunc(func() {
		assert.NoError(t, app.DB.Exec("DELETE FROM sessions").Error)
		go func() {
			_, _, err := app.Services.Accounts.Authenticate(t.Context(), student.Token)
			laterResult <- err
		}()
	})
	require.NoError(t, app.DB.Callback().Query().After("gorm:query").Register("revoke", func(*gorm.DB) { revokeAndAuthenticate() }))

	_, _, err := app.Services.Accounts.Authenticate(t.Context(), student.Token)

	require.NoError(t, err)
	assert.ErrorContains(t, <-laterResult, "revoked")
}
