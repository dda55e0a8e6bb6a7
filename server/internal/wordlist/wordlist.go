// Package wordlist reads vocabulary lists as teachers save or type them: delimited text, Excel
// workbooks, flashcard exports and free-form lines. It performs no I/O.
package wordlist

import (
	"fmt"
	"strings"

	"tongzhuo/server/internal/chinese"
)

// Input limits.
const (
	MaxBytes         = 2 << 20
	MaxRows          = 2000
	MaxColumns       = 20
	MaxWordLength    = 16
	MaxMeaningLength = 200
)

// maxLineBytes leaves room for MaxRows entries on one line.
const maxLineBytes = 64 * MaxRows

// Role is what a column holds.
type Role string

// Column roles.
const (
	RoleWord    Role = "word"
	RolePinyin  Role = "pinyin"
	RoleMeaning Role = "meaning"
	RoleIgnored Role = "ignored"
)

// Cause is the reason why a row was skipped or changed.
type Cause string

// Row causes. The word is kept for CausePinyinMismatch and CauseMeaningTooLong only.
const (
	CauseNoChinese      Cause = "no_chinese"
	CauseNotAWord       Cause = "not_a_word"
	CauseDuplicate      Cause = "duplicate"
	CauseNoMeaning      Cause = "no_meaning"
	CausePinyinMismatch Cause = "pinyin_mismatch"
	CauseMeaningTooLong Cause = "meaning_too_long"
)

// Reason is the reason why a whole input was refused.
type Reason string

// Refusal reasons.
const (
	ReasonEmpty           Reason = "empty"
	ReasonTooLarge        Reason = "too_large"
	ReasonTooManyRows     Reason = "too_many_rows"
	ReasonUnsupportedType Reason = "unsupported_type"
	ReasonDamagedWorkbook Reason = "damaged_workbook"
	ReasonUnknownEncoding Reason = "unknown_encoding"
	ReasonNoChinese       Reason = "no_chinese"
	ReasonRunningText     Reason = "running_text"
)

// Error reports an input that is not a readable word list.
type Error struct {
	Reason  Reason
	Message string
}

func (e *Error) Error() string { return e.Message }

func newError(reason Reason, format string, args ...any) *Error {
	return &Error{Reason: reason, Message: fmt.Sprintf(format, args...)}
}

// Word is one entry. Syllables holds one syllable per Chinese character of Text.
type Word struct {
	Text      string
	Syllables []chinese.Syllable
	Meaning   string
}

// Problem names a row, by its 1-based line or spreadsheet row number, that was skipped or changed.
type Problem struct {
	RowNumber int
	Cause     Cause
	Excerpt   string
}

// Column describes a source column, with its first values as samples.
type Column struct {
	Role    Role
	Samples []string
}

// List is the result of an import.
type List struct {
	Title    string
	Words    []Word
	Problems []Problem
	Columns  []Column
	// Encoding is the charset that decoded a text file; it is empty for other inputs.
	Encoding string
	// Sheets lists the visible sheets of a workbook that hold Chinese, and Sheet is the one read.
	Sheets []string
	Sheet  string
}

// Options override what the import infers. Each zero value means "infer".
type Options struct {
	Encoding string
	Sheet    string
	Roles    []Role
}

// ParseFile reads the bytes of a text file or an .xlsx workbook. A refusal is an *Error.
func ParseFile(data []byte, options Options) (List, error) {
	if len(data) > MaxBytes {
		return List{}, newError(ReasonTooLarge, "The file has %d bytes; the limit is %d.", len(data), MaxBytes)
	}
	isWorkbook, err := checkFileType(data)
	if err != nil {
		return List{}, err
	}
	if isWorkbook {
		book, err := readWorkbook(data, options.Sheet)
		if err != nil {
			return List{}, err
		}
		list, err := buildList(book.rows, options.Roles)
		list.Sheets, list.Sheet = book.sheets, book.sheet
		return list, err
	}

	text, encoding, err := decodeText(data, options.Encoding)
	if err != nil {
		return List{}, err
	}
	list, err := parseLines(text, options.Roles)
	list.Encoding = encoding
	return list, err
}

// ParseText reads pasted or recognized text. A refusal is an *Error.
func ParseText(text string, options Options) (List, error) {
	if len(text) > MaxBytes {
		return List{}, newError(ReasonTooLarge, "The text has %d bytes; the limit is %d.", len(text), MaxBytes)
	}
	return parseLines(text, options.Roles)
}

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\ufeff", "")

func parseLines(text string, roles []Role) (List, error) {
	lines := strings.Split(lineEndReplacer.Replace(text), "\n")
	filledLineCount := 0
	for index, line := range lines {
		if len(line) > maxLineBytes {
			return List{}, newError(ReasonRunningText, "Line %d has more than %d bytes.", index+1, maxLineBytes)
		}
		if hasLetter(line) {
			filledLineCount++
		}
	}
	if filledLineCount > MaxRows+maxPreambleRows {
		return List{}, newTooManyRowsError()
	}
	return buildList(splitLines(lines), roles)
}

func newTooManyRowsError() *Error {
	return newError(ReasonTooManyRows, "The list has more than %d rows.", MaxRows)
}
