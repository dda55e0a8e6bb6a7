package wordlist

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"io"

	"golang.org/x/net/html/charset"
)

// A small workbook can expand without bound: it is compressed, a cell can repeat a shared string,
// and a cell in the last column stands for 16,383 empty ones. Each limit covers all sheets together.
const (
	maxUnzippedBytes = 16 << 20
	maxElementCount  = 1_000_000
	maxCellCount     = 4_000_000
	maxCellTextBytes = 2 * MaxBytes
	// maxRowTextBytes bounds what excelize can allocate for one row, before cellUsage sees it.
	maxRowTextBytes = 32 << 20
)

func newLargeWorkbookError(limit int, unit string) *Error {
	return newError(ReasonDamagedWorkbook, "The workbook has more than %d %s.", limit, unit)
}

// workbookShape is measured on a workbook's XML, without keeping any of it.
type workbookShape struct {
	elementCount, maxRowCellCount, maxStringBytes int
}

// checkWorkbookSize refuses a workbook that is too large to hand to excelize.
func checkWorkbookSize(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return errDamagedWorkbook
	}
	var shape workbookShape
	remainingBytes := uint64(maxUnzippedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return newLargeWorkbookError(maxUnzippedBytes, "bytes unzipped")
		}
		remainingBytes -= entry.UncompressedSize64
		part, err := entry.Open()
		if err != nil {
			return errDamagedWorkbook
		}
		shape.addPart(part)
		part.Close()
	}
	switch {
	case shape.elementCount > maxElementCount:
		return newLargeWorkbookError(maxElementCount, "XML elements")
	case shape.maxRowCellCount*shape.maxStringBytes > maxRowTextBytes:
		return newLargeWorkbookError(maxRowTextBytes/shape.maxStringBytes, "cells in a row, which is too many for its longest text")
	}
	return nil
}

// addPart stops at the first syntax error, since a part may be a picture.
func (s *workbookShape) addPart(part io.Reader) {
	decoder := xml.NewDecoder(part)
	decoder.CharsetReader = charset.NewReaderLabel
	rowCellCount, stringStart := 0, int64(0)
	for s.elementCount <= maxElementCount {
		token, err := decoder.RawToken()
		if err != nil {
			return
		}
		switch element := token.(type) {
		case xml.StartElement:
			s.elementCount++
			switch element.Name.Local {
			case "row":
				rowCellCount = 0
			case "c":
				rowCellCount++
				s.maxRowCellCount = max(s.maxRowCellCount, rowCellCount)
			case "si":
				stringStart = decoder.InputOffset()
			}
		case xml.EndElement:
			if element.Name.Local == "si" {
				s.maxStringBytes = max(s.maxStringBytes, int(decoder.InputOffset()-stringStart))
			}
		}
	}
}

// cellUsage counts what has been read from a workbook.
type cellUsage struct{ cellCount, textBytes int }

func (u *cellUsage) addRow(cells []string) error {
	u.cellCount += len(cells)
	for _, cell := range cells {
		u.textBytes += len(cell)
	}
	switch {
	case u.cellCount > maxCellCount:
		return newLargeWorkbookError(maxCellCount, "cells")
	case u.textBytes > maxCellTextBytes:
		return newLargeWorkbookError(maxCellTextBytes, "bytes of text")
	}
	return nil
}
