package wordlist

import (
	"bytes"
	"errors"
	"io"
	"slices"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/wlynxg/chardet"
	"github.com/xuri/excelize/v2"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tongzhuo/server/internal/chinese"
)

const (
	workbookMediaType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	// maxUnzippedBytes bounds the memory that a highly compressed workbook can claim.
	maxUnzippedBytes = 32 << 20
)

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

type workbook struct {
	sheets []string
	sheet  string
	rows   []row
}

// readWorkbook reads the sheet named sheetName, or else the first visible sheet that holds Chinese.
func readWorkbook(data []byte, sheetName string) (workbook, error) {
	damaged := newError(ReasonDamagedWorkbook, "The workbook is damaged or larger than %d bytes unzipped.", maxUnzippedBytes)
	file, err := excelize.OpenReader(bytes.NewReader(data),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return workbook{}, damaged
	}
	defer func() { _ = file.Close() }()

	var book workbook
	for _, name := range file.GetSheetList() {
		if isVisible, err := file.GetSheetVisible(name); err != nil || !isVisible {
			continue
		}
		rows, err := readSheet(file, name)
		if err != nil {
			return workbook{}, damaged
		}
		if !slices.ContainsFunc(rows, func(r row) bool { return slices.ContainsFunc(r.cells, chinese.ContainsHan) }) {
			continue
		}
		book.sheets = append(book.sheets, name)
		if book.sheet == "" || name == sheetName {
			book.sheet, book.rows = name, rows
		}
	}
	if book.sheet == "" {
		return workbook{}, newError(ReasonNoChinese, "No sheet of the workbook holds Chinese characters.")
	}
	return book, nil
}

// readSheet returns the non-empty rows of a sheet. It stops one row past the limit, which
// buildList then refuses.
func readSheet(file *excelize.File, name string) ([]row, error) {
	iterator, err := file.Rows(name)
	if err != nil {
		return nil, err
	}
	var rows []row
	for number := 1; len(rows) <= MaxRows+maxPreambleRows && iterator.Next(); number++ {
		cells, err := iterator.Columns()
		if err != nil {
			return nil, errors.Join(err, iterator.Close())
		}
		rows = appendRow(rows, number, cells)
	}
	return rows, errors.Join(iterator.Error(), iterator.Close())
}
