package api_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

// access says who may call a route.
type access int

const (
	public access = iota
	anyRole
	teacherOnly
	studentOnly
)

// routeCase is one row of the authorization table.
type routeCase struct {
	access access
	// isOwned marks a route that names a resource of the fixture, which is 404 for an unrelated user.
	// On any other route, an unrelated user's reply must hold nothing of the fixture.
	isOwned bool
	// build returns a request that is valid for the fixture's own teacher or student.
	build func(f fixture) (path string, body any)
}

// routeCases holds a row per "METHOD /path" of openapi.yaml. Each feature adds its rows in a
// routes_FEATURE_test.go file.
var routeCases = map[string]routeCase{}

func addRouteCases(cases map[string]routeCase) { maps.Copy(routeCases, cases) }

// fixture is a published assignment with one choice exercise, which the student has handed in.
type fixture struct {
	testapp.Homework
	App    *testapp.App
	Result contract.SubmissionDetail
}

func createFixture(app *testapp.App) fixture {
	homework := app.CreateHomework(testapp.BuildChoice())
	return fixture{Homework: homework, App: app, Result: homework.HandIn(testapp.ChooseOption(0))}
}

// getOwner returns the fixture's user who may call a route; the student, where both roles may.
func (f fixture) getOwner(row routeCase) *testapp.Client {
	if row.access == teacherOnly {
		return f.Teacher
	}
	return f.Student
}

// useRequest builds a request without fixture data.
func useRequest(path string, body any) func(fixture) (string, any) {
	return func(fixture) (string, any) { return path, body }
}

func TestAuthorizationTableCoversEveryRoute(t *testing.T) {
	var routes []string
	for path, item := range contract.GetDocument().Paths.Map() {
		for method := range item.Operations() {
			routes = append(routes, method+" "+path)
		}
	}
	assert.ElementsMatch(t, routes, slices.Collect(maps.Keys(routeCases)))
}

func TestEveryRouteAdmitsOnlyItsUsers(t *testing.T) {
	app := testapp.Start(t)
	for _, route := range slices.Sorted(maps.Keys(routeCases)) {
		checkRoute(t, app, route, routeCases[route])
	}
}

func checkRoute(t *testing.T, app *testapp.App, route string, row routeCase) {
	method, _, _ := strings.Cut(route, " ")
	f := createFixture(app)
	path, body := row.build(f)
	refusals := []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound, http.StatusInternalServerError}

	anonymous := app.NewAnonymous().Send(method, path, body)
	if row.access == public {
		assert.NotContains(t, refusals, anonymous.Status, "%s as anonymous: %s", route, anonymous.Body)
		return
	}
	assert.Equal(t, http.StatusUnauthorized, anonymous.Status, "%s as anonymous", route)

	for _, unrelated := range []*testapp.Client{app.CreateTeacher(), app.CreateStudent()} {
		response := unrelated.Send(method, path, body)
		isTeacher := unrelated.Role == contract.RoleTeacher
		switch {
		case row.access == teacherOnly && !isTeacher, row.access == studentOnly && isTeacher:
			assert.Equal(t, http.StatusForbidden, response.Status, "%s as the wrong role", route)
		case row.isOwned:
			assert.Equal(t, http.StatusNotFound, response.Status, "%s as an unrelated %s: %s", route, unrelated.Role, response.Body)
		default:
			assertNoFixtureData(t, route, f, response)
		}
	}

	owner := f.getOwner(row).Send(method, path, body)
	assert.NotContains(t, refusals, owner.Status, "%s as its owner: %s", route, owner.Body)
	require.NotContains(t, string(owner.Body), "invalid_request", "%s has an invalid request in its row", route)
}

func assertNoFixtureData(t *testing.T, route string, f fixture, response testapp.Response) {
	for _, privateText := range []string{
		f.Teacher.ID.String(), f.Teacher.Email, f.Student.ID.String(), f.Student.Email,
		f.Class.ID.String(), f.Assignment.ID.String(), f.Result.Submission.ID.String(),
	} {
		assert.NotContains(t, string(response.Body), privateText, "%s as an unrelated user", route)
	}
}
