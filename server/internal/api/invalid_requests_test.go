package api_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

var (
	invalidTexts = []string{"", " ", "\x00", "\xff", "-1", "99999999999999999999", "' %_\\", uuid.Nil.String(), strings.Repeat("长", 2001)}
	// invalidJSONValues also has values that pass some schemas, and so reach the services.
	invalidJSONValues = []json.RawMessage{
		[]byte(`null`), []byte(`true`), []byte(`-1`), []byte(`0.5`), []byte(`2147483648`), []byte(`1e30`), []byte(`""`), []byte(`" "`),
		[]byte(`"\u0000"`), []byte(`"\ud800"`), []byte(`"00000000-0000-0000-0000-000000000000"`), []byte(`"11111111-1111-4111-8111-111111111111"`),
		[]byte(`"0000-01-01T00:00:00Z"`), []byte(`[]`), []byte(`[null]`), []byte(`[{}]`), []byte(`{}`),
	}
	invalidBodies = []any{nil, "{", "null", "[]", "{} {}", "\xff", testapp.Form{}, testapp.Form{File: []byte("x")}}
)

// maxVariedFileBytes keeps about one second of a recording, which is valid and quick to score.
const maxVariedFileBytes = 40_000

type generatedRequest struct {
	path string
	body any
}

// TestInvalidRequestsGiveNoServerError changes one part at a time of each route's valid request.
func TestInvalidRequestsGiveNoServerError(t *testing.T) {
	app := testapp.Start(t)
	for _, route := range slices.Sorted(maps.Keys(routeCases)) {
		method, pattern, _ := strings.Cut(route, " ")
		operation := contract.GetDocument().Paths.Value(pattern).GetOperation(method)
		if len(operation.Parameters) == 0 && operation.RequestBody == nil {
			continue
		}
		f := createFixture(app)
		path, body := routeCases[route].build(f)
		requests := slices.Concat(varyPath(pattern, path, body), varyQuery(operation, path, body), varyBody(t, operation, path, body))
		for _, request := range requests {
			response := f.getOwner(routeCases[route]).Send(method, request.path, request.body)
			assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %.200s with %.500s", method, request.path, request.body)
		}
	}
}

func varyPath(pattern, path string, body any) (requests []generatedRequest) {
	for index, segment := range strings.Split(pattern, "/") {
		if !strings.HasPrefix(segment, "{") {
			continue
		}
		// An empty segment would name another route.
		for _, text := range invalidTexts[1:] {
			segments := strings.Split(path, "/")
			segments[index] = url.PathEscape(text)
			requests = append(requests, generatedRequest{strings.Join(segments, "/"), body})
		}
	}
	return requests
}

func varyQuery(operation *openapi3.Operation, path string, body any) (requests []generatedRequest) {
	path, validQuery, _ := strings.Cut(path, "?")
	for _, parameter := range operation.Parameters {
		if parameter.Value.In != openapi3.ParameterInQuery {
			continue
		}
		for _, text := range invalidTexts {
			query, _ := url.ParseQuery(validQuery)
			query.Set(parameter.Value.Name, text)
			requests = append(requests, generatedRequest{path + "?" + query.Encode(), body})
		}
	}
	return requests
}

func varyBody(t *testing.T, operation *openapi3.Operation, path string, body any) (requests []generatedRequest) {
	if operation.RequestBody == nil {
		return nil
	}
	bodies := slices.Clone(invalidBodies)
	content := operation.RequestBody.Value.Content
	if form, isForm := body.(testapp.Form); isForm {
		bodies = append(bodies, varyForm(content.Get("multipart/form-data").Schema.Value, form)...)
	} else {
		var decoded any
		require.NoError(t, json.Unmarshal([]byte(encodeJSON(t, body)), &decoded))
		for _, value := range varyJSON(content.Get("application/json").Schema.Value, decoded) {
			bodies = append(bodies, encodeJSON(t, value))
		}
	}
	for _, variant := range bodies {
		requests = append(requests, generatedRequest{path, variant})
	}
	return requests
}

func varyForm(schema *openapi3.Schema, form testapp.Form) (forms []any) {
	for _, size := range []int{0, 4, 20, 44, len(form.File) / 2} {
		forms = append(forms, testapp.Form{Fields: form.Fields, File: form.File[:min(size, len(form.File))]})
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, text := range invalidTexts {
			fields := map[string]string{}
			maps.Copy(fields, form.Fields)
			fields[name] = text
			forms = append(forms, testapp.Form{Fields: fields, File: form.File[:min(len(form.File), maxVariedFileBytes)]})
		}
	}
	return forms
}

// varyJSON returns copies of value in which one property of schema or one first element, at any
// depth, is missing or replaced.
func varyJSON(schema *openapi3.Schema, value any) (variants []any) {
	listReplacements := func(schema *openapi3.Schema, value any) []any {
		replacements := varyJSON(schema, value)
		for _, invalid := range invalidJSONValues {
			replacements = append(replacements, invalid)
		}
		return replacements
	}
	if elements, isArray := value.([]any); isArray && len(elements) > 0 {
		for _, replacement := range listReplacements(schema.Items.Value, elements[0]) {
			variants = append(variants, append([]any{replacement}, elements[1:]...))
		}
	}
	object, isObject := value.(map[string]any)
	if !isObject {
		return variants
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, replacement := range listReplacements(schema.Properties[name].Value, object[name]) {
			variant := maps.Clone(object)
			variant[name] = replacement
			variants = append(variants, variant)
		}
		variant := maps.Clone(object)
		delete(variant, name)
		variants = append(variants, variant)
	}
	return variants
}

func encodeJSON(t *testing.T, value any) string {
	if text, isEncoded := value.(string); isEncoded {
		return text
	}
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
