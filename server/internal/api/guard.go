package api

import (
	"fmt"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxPublicBodyBytes bounds what a sign-in holds in memory while it waits for bcrypt.
	maxPublicBodyBytes = 16 << 10
	// maxUploadBodyBytes is the largest recording plus room for the multipart framing.
	maxUploadBodyBytes = 12<<20 + 64<<10
)

var errWrongRole = apperror.New(apperror.KindForbidden, "forbidden", "this operation is for the other role")

// operation is what the guard needs to know about one route of openapi.yaml.
type operation struct {
	route        *routers.Route
	isPublic     bool
	role         contract.Role
	maxBodyBytes int64
	validation   *openapi3filter.Options
}

// indexOperations returns the operations by method and Gin path, such as "GET /classes/:id".
func indexOperations() map[string]operation {
	document := contract.GetDocument()
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			role, _ := definition.Extensions["x-role"].(string)
			isUpload := definition.RequestBody != nil && definition.RequestBody.Value.Content.Get(gin.MIMEMultipartPOSTForm) != nil
			entry := operation{
				route:        &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: definition},
				isPublic:     definition.Security != nil && len(*definition.Security) == 0,
				role:         contract.Role(role),
				maxBodyBytes: maxJSONBodyBytes,
				validation: &openapi3filter.Options{
					AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
					ExcludeRequestBody:  isUpload,
					KeepValidatedValue:  true,
					SkipSettingDefaults: true,
				},
			}
			if entry.isPublic {
				entry.maxBodyBytes = maxPublicBodyBytes
			}
			if isUpload {
				entry.maxBodyBytes = maxUploadBodyBytes
			}
			operations[method+" "+toGinPath.Replace(path)] = entry
		}
	}
	return operations
}

// newContractGuard returns the middleware that enforces openapi.yaml: authentication, role, body
// size and schema, in that order.
func (s *Server) newContractGuard() gin.HandlerFunc {
	operations := indexOperations()
	return s.handleRaw(func(c *gin.Context) error {
		entry, ok := operations[c.Request.Method+" "+c.FullPath()]
		if !ok {
			return fmt.Errorf("route %s %s is missing from openapi.yaml", c.Request.Method, c.FullPath())
		}
		if err := s.authorize(c, entry); err != nil {
			return err
		}
		if c.Request.ContentLength > entry.maxBodyBytes {
			return &http.MaxBytesError{Limit: entry.maxBodyBytes}
		}
		if c.Request.Body != http.NoBody {
			c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, entry.maxBodyBytes)
		}
		return validateRequest(c, entry)
	})
}

func (s *Server) authorize(c *gin.Context, entry operation) error {
	if entry.isPublic {
		return nil
	}
	user, sessionID, err := s.Accounts.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	if entry.role != "" && entry.role != user.Role {
		return errWrongRole
	}
	c.Set(userKey, user)
	c.Set(sessionIDKey, sessionID)
	return nil
}

func validateRequest(c *gin.Context, entry operation) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		if err := requireStorableText(param.Key, param.Value); err != nil {
			return err
		}
		pathParams[param.Key] = param.Value
	}
	query := c.Request.URL.Query()
	for name, values := range query {
		if err := requireStorableText(name, strings.Join(values, ",")); err != nil {
			return err
		}
	}
	request := c.Request
	if entry.validation.ExcludeRequestBody {
		// The validator's security check reads even an excluded body into memory.
		request = request.WithContext(request.Context())
		request.Body = http.NoBody
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParams, QueryParams: query, Route: entry.route, Options: entry.validation,
	})
	if isBodyTooLarge(err) {
		return err
	}
	if err != nil {
		return apperror.NewInvalidFields(contract.ListFieldErrors(err))
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		return requireStorableText("", body.ValidatedValue())
	}
	return nil
}

// requireStorableText refuses the strings that PostgreSQL cannot hold, anywhere in a decoded JSON value.
func requireStorableText(path string, value any) error {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) || !utf8.ValidString(typed) {
			return apperror.NewInvalidField(strings.TrimPrefix(path, "."), apperror.FieldInvalid, "must be UTF-8 text without U+0000")
		}
	case []any:
		for index, element := range typed {
			if err := requireStorableText(fmt.Sprintf("%s.%d", path, index), element); err != nil {
				return err
			}
		}
	case map[string]any:
		for key, element := range typed {
			if err := requireStorableText(path+"."+key, element); err != nil {
				return err
			}
		}
	}
	return nil
}
