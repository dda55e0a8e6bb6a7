package contract

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"tongzhuo/server"
)

// These years leave room for any time zone within what RFC 3339 can express, and for a phone with a wrong clock.
const (
	minYear = 1900
	maxYear = 2999
)

// GetDocument returns the parsed openapi.yaml. The file is embedded and tested, so a failure is a build fault.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	return document
})

// ValidateSchema checks a value that did not come in a request, such as a model's reply, against
// the named schema. ListFieldErrors describes its error.
func ValidateSchema(schemaName string, value any) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	var decoded any
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		return err
	}
	return GetDocument().Components.Schemas[schemaName].Value.VisitJSON(decoded)
}

var fieldCodeByKeyword = map[string]string{
	"required":    "required",
	"minLength":   "too_short",
	"minItems":    "too_short",
	"maxLength":   "too_long",
	"maxItems":    "too_long",
	"minimum":     "out_of_range",
	"maximum":     "out_of_range",
	"uniqueItems": "duplicate",
}

// ListFieldErrors names the field of a schema or request validation error, without repeating its value.
func ListFieldErrors(err error) []FieldError {
	field, code, reason := "body", "invalid", "is malformed"
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		code, reason = "required", "is required"
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if pointer := schemaErr.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
		if keywordCode, ok := fieldCodeByKeyword[schemaErr.SchemaField]; ok {
			code = keywordCode
		}
		reason = "is invalid: " + schemaErr.Reason
	}
	return []FieldError{{Field: field, Code: code, Message: field + " " + reason}}
}

// validateUUID refuses the nil UUID too, which the Go types use for an absent id.
func validateUUID(text string) error {
	if id, err := uuid.Parse(text); err != nil || id == uuid.Nil {
		return errors.New("not a UUID")
	}
	return nil
}

func validateDateTime(text string) error {
	var parsed time.Time
	if err := parsed.UnmarshalText([]byte(text)); err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
		return fmt.Errorf("not an RFC 3339 time in the years %d to %d", minYear, maxYear)
	}
	return nil
}
