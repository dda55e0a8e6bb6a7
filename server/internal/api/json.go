package api

import (
	"encoding/json"
	jsonv2 "encoding/json/v2"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime"
)

// responseOptions sends a nil slice as [] and a nil map as {}, which is what the app's types expect.
var responseOptions = jsonv2.JoinOptions(
	json.DefaultOptionsV1(), jsonv2.FormatNilSliceAsNull(false), jsonv2.FormatNilMapAsNull(false), jsonv2.Deterministic(false))

type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) {
	return jsonv2.Marshal(value, responseOptions)
}

// The codec is process-wide and must be set before the first request.
func init() { runtime.SetJSONCodec(responseCodec{}) }

// writeJSON is the response of a raw handler, encoded as those of the strict handlers are.
func writeJSON(c *gin.Context, status int, value any) error {
	body, err := runtime.JSONMarshal(value)
	if err == nil {
		c.Data(status, gin.MIMEJSON, body)
	}
	return err
}

// bindValidatedBody fills target from the JSON body that the guard has validated, for a raw handler.
func bindValidatedBody(c *gin.Context, target any) error {
	return runtime.BindJSONValue(c.Request.Body.(interface{ ValidatedValue() any }).ValidatedValue(), target)
}
