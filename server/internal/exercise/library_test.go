package exercise_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/test/testapp"
)

func searchLibrary(teacher *testapp.Client, query string) []contract.ExerciseType {
	page := testapp.Call[contract.ExercisePage](teacher, "GET", "/exercises?"+query, nil)
	return database.MapRows(page.Items, func(item contract.Exercise) contract.ExerciseType { return item.Type })
}

func TestLibraryFilters(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	for _, content := range []contract.ExerciseContent{testapp.BuildChoice(), testapp.BuildMatch(), testapp.BuildComposition()} {
		teacher.CreateExercise(content)
	}
	for query, expected := range map[string][]contract.ExerciseType{
		"":                              {"composition", "match", "choice"},
		"query=COFFEE":                  {"choice"},
		"query=" + url.QueryEscape("四"): {"match"},
		"query=%25":                     {},
		"type=match":                    {"match"},
		"skill=write":                   {"composition"},
	} {
		assert.Equal(t, expected, searchLibrary(teacher, query), query)
	}
}

func TestDuplicateExerciseKeepsItsContent(t *testing.T) {
	teacher := testapp.Start(t).CreateTeacher()
	original := teacher.CreateExercise(testapp.BuildMatch())

	duplicate := testapp.Call[contract.Exercise](teacher, "POST", "/exercises/"+original.ID.String()+"/duplicate", nil)

	assert.NotEqual(t, original.ID, duplicate.ID)
	assert.Equal(t, original.ExerciseContent, duplicate.ExerciseContent)
}

func TestExerciseCannotUseAnotherUsersFile(t *testing.T) {
	app := testapp.Start(t)
	content := testapp.BuildMatch()
	content.Pairs[1].LeftImageID = app.CreateTeacher().UploadFile(contract.FileKindImage, testapp.BuildPNG(2, 2)).ID

	app.CreateTeacher().Send("POST", "/exercises", content).RequireFieldError("pairs.1.leftImageId", "invalid")
}
