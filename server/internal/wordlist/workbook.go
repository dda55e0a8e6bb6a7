package wordlist

import (
	"bytes"
	"slices"

	"github.com/xuri/excelize/v2"

	"tongzhuo/server/internal/chinese"
)

var errDamagedWorkbook = newError(ReasonDamagedWorkbook, "The workbook is damaged.")

type workbook struct {
	sheets []string
	sheet  string
	rows   []row
}

// readWorkbook reads the sheet named sheetName, or else the first visible sheet that holds Chinese.
func readWorkbook(data []byte, sheetName string) (workbook, error) {
	if err := checkWorkbookSize(data); err != nil {
		return workbook{}, err
	}
	file, err := excelize.OpenReader(bytes.NewReader(data),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return workbook{}, errDamagedWorkbook
	}
	defer func() { _ = file.Close() }()

	var book workbook
	var usage cellUsage
	for _, name := range file.GetSheetList() {
		if isVisible, err := file.GetSheetVisible(name); err != nil || !isVisible {
			continue
		}
		rows, err := readSheet(file, name, &usage)
		if err != nil {
			return workbook{}, err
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
func readSheet(file *excelize.File, name string, usage *cellUsage) ([]row, error) {
	iterator, err := file.Rows(name)
	if err != nil {
		return nil, errDamagedWorkbook
	}
	defer func() { _ = iterator.Close() }()
	var rows []row
	for number := 1; len(rows) <= MaxRows+maxPreambleRows && iterator.Next(); number++ {
		cells, err := iterator.Columns()
		if err != nil {
			return nil, errDamagedWorkbook
		}
		if err := usage.addRow(cells); err != nil {
			return nil, err
		}
		rows = appendRow(rows, number, cells)
	}
	if iterator.Error() != nil {
		return nil, errDamagedWorkbook
	}
	return rows, nil
}
