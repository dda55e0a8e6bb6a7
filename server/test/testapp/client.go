package testapp

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) { return legacy.NewRouter(contract.GetDocument()) })

// Client calls the API as one user, or anonymously when Token is empty.
type Client struct {
	contract.Profile
	Token string

	app *App
}

// Form is a multipart request body.
type Form struct {
	Fields map[string]string
	// File is sent in the part named "file".
	File []byte
}

// Response is a reply that has been checked against openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewAnonymous returns a client without a session.
func (a *App) NewAnonymous() *Client { return &Client{app: a} }

// Send makes one request. body is nil, a Form, a string of raw JSON, or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) Response {
	t := c.app.t
	t.Helper()
	request := c.NewRequest(method, path, body)
	reply, err := c.app.server.Client().Do(request)
	require.NoError(t, err)
	defer reply.Body.Close()
	response := Response{Status: reply.StatusCode, Header: reply.Header, t: t}
	response.Body, err = io.ReadAll(reply.Body)
	require.NoError(t, err)
	requireContractResponse(t, request, response)
	return response
}

// NewRequest builds the request that Send makes, for a test that reads the reply itself.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	t := c.app.t
	contentType, encoded := encodeBody(t, body)
	request, err := http.NewRequestWithContext(t.Context(), method, c.app.URL+path, bytes.NewReader(encoded))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Call makes one request that must succeed, and decodes its reply.
func Call[Reply any](client *Client, method, path string, body any) Reply {
	t := client.app.t
	t.Helper()
	var reply Reply
	require.NoError(t, json.Unmarshal(client.Send(method, path, body).RequireSuccess().Body, &reply))
	return reply
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
	return r
}

// RequireError fails the test unless the reply has this status and error code.
func (r Response) RequireError(status int, code string) contract.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "response body: %s", r.Body)
	var failure contract.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &failure))
	require.Equal(r.t, code, failure.Code, "response body: %s", r.Body)
	return failure
}

// RequireFieldError fails the test unless the reply refuses this field with this field error code.
func (r Response) RequireFieldError(field, code string) {
	r.t.Helper()
	failure := r.RequireError(http.StatusBadRequest, "invalid_request")
	require.Equal(r.t, []string{field, code}, []string{failure.Fields[0].Field, failure.Fields[0].Code}, failure.Message)
}

func encodeBody(t testing.TB, body any) (contentType string, encoded []byte) {
	switch typed := body.(type) {
	case nil:
		return "", nil
	case string:
		return "application/json", []byte(typed)
	case Form:
		return EncodeForm(t, typed)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return "application/json", encoded
	}
}

// EncodeForm returns the multipart encoding of form.
func EncodeForm(t testing.TB, form Form) (contentType string, encoded []byte) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range form.Fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	if form.File != nil {
		part, err := writer.CreateFormFile("file", "upload")
		require.NoError(t, err)
		_, err = part.Write(form.File)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

func requireContractResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := getContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
}
