package insights

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

const (
	nameColumnWidth  = 26
	scoreColumnWidth = 14
)

// ExportGradebook returns the gradebook as an .xlsx file. Names and titles are string cells, so
// one that starts with "=" is never a formula.
func (s *Service) ExportGradebook(ctx context.Context, teacher *model.User, classID uuid.UUID, labels contract.ExportGradebookParams) ([]byte, error) {
	gradebook, err := s.GetGradebook(ctx, teacher, classID)
	if err != nil {
		return nil, err
	}
	headings := []any{cmp.Or(labels.StudentLabel, "Student"), cmp.Or(labels.MeanLabel, "Mean")}
	for _, column := range gradebook.Assignments {
		headings = append(headings, column.Title)
	}
	var rows [][]any
	for _, student := range gradebook.Students {
		row := []any{student.StudentName, toCell(student.MeanScore)}
		for _, score := range student.Scores {
			row = append(row, toCell(score))
		}
		rows = append(rows, row)
	}
	workbook, err := writeWorkbook(headings, rows)
	if err != nil {
		return nil, fmt.Errorf("write workbook: %w", err)
	}
	return workbook, nil
}

// toCell leaves the cell of a missing score empty.
func toCell(score *int) any {
	if score == nil {
		return nil
	}
	return *score
}

func writeWorkbook(headings []any, rows [][]any) (data []byte, err error) {
	file := excelize.NewFile()
	defer func() { err = errors.Join(err, file.Close()) }()
	sheet, err := file.NewStreamWriter(file.GetSheetName(0))
	if err != nil {
		return nil, err
	}
	headingStyle, err := file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}, Alignment: &excelize.Alignment{WrapText: true}})
	if err != nil {
		return nil, err
	}
	err = errors.Join(
		sheet.SetPanes(&excelize.Panes{Freeze: true, XSplit: 1, YSplit: 1, TopLeftCell: "B2", ActivePane: "bottomRight"}),
		sheet.SetColWidth(1, 1, nameColumnWidth),
		sheet.SetColWidth(2, len(headings), scoreColumnWidth),
		sheet.SetRow("A1", headings, excelize.RowOpts{StyleID: headingStyle}))
	for index, row := range rows {
		err = errors.Join(err, sheet.SetRow(fmt.Sprintf("A%d", index+2), row))
	}
	if err = errors.Join(err, sheet.Flush()); err != nil {
		return nil, err
	}
	buffer, err := file.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}
