package wordlist

import (
	"bytes"
	"io"
	"slices"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/wlynxg/chardet"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const workbookMediaType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// checkFileType refuses every recognized format other than plain text, delimited text and .xlsx.
func checkFileType(data []byte) (isWorkbook bool, err error) {
	fileType := mimetype.Detect(data)
	if fileType.Is(workbookMediaType) {
		return true, nil
	}
	// UTF-16 without a byte-order mark is reported as application/octet-stream.
	textTypes := []string{"text/plain", "text/csv", "text/tab-separated-values", "text/html", "application/octet-stream"}
	if slices.ContainsFunc(textTypes, fileType.Is) {
		return false, nil
	}
	return false, newError(ReasonUnsupportedType,
		"The file is of type %s; a word list must be text, CSV, TSV or .xlsx.", fileType.Extension())
}

// decodeText decodes data as label, or as the detected charset when label is empty.
func decodeText(data []byte, label string) (text, encodingName string, err error) {
	switch {
	case label != "":
	// chardet takes valid UTF-8 that holds an emoji for a legacy encoding.
	case utf8.Valid(data):
		label = "utf-8"
	default:
		label = chardet.Detect(data).Charset
	}
	encoding, encodingName := charset.Lookup(label)
	if encoding == nil {
		return "", "", newError(ReasonUnknownEncoding, "The text encoding %q is not recognized; choose the encoding.", label)
	}
	decoded, err := io.ReadAll(transform.NewReader(bytes.NewReader(data), unicode.BOMOverride(encoding.NewDecoder())))
	if err != nil {
		return "", "", newError(ReasonUnknownEncoding, "The file is not valid %s; choose the encoding.", encodingName)
	}
	return string(decoded), encodingName, nil
}
