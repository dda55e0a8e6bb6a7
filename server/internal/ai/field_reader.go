package ai

import (
	"encoding/json"
	"regexp"
)

// completeStringUnits matches the longest prefix of a JSON string's body that ends neither inside an
// escape sequence nor between the halves of a surrogate pair.
var completeStringUnits = regexp.MustCompile(
	`^(?:[^"\\]|\\["\\/bfnrt]|(?i:\\u(?:d[89ab][0-9a-f]{2}\\ud[c-f][0-9a-f]{2}|[0-9a-cef][0-9a-f]{3}|d[0-7][0-9a-f]{2})))*`)

// fieldReader decodes one string field of a JSON object that is still being written.
type fieldReader struct {
	opening *regexp.Regexp
	// offset is the first unread byte of the field's value, or 0 before the field has started.
	offset int
}

func newFieldReader(field string) *fieldReader {
	return &fieldReader{opening: regexp.MustCompile(`"` + regexp.QuoteMeta(field) + `"\s*:\s*"`)}
}

// readNewText returns the field's text that content has gained since the previous call.
func (r *fieldReader) readNewText(content string) string {
	if r.offset == 0 {
		match := r.opening.FindStringIndex(content)
		if match == nil {
			return ""
		}
		r.offset = match[1]
	}
	encoded := completeStringUnits.FindString(content[r.offset:])
	var text string
	if err := json.Unmarshal([]byte(`"`+encoded+`"`), &text); err != nil {
		// The reply is malformed; parseReply reports it once the stream ends.
		return ""
	}
	r.offset += len(encoded)
	return text
}
