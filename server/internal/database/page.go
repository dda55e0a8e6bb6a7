package database

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
)

const (
	defaultPageSize = 50
	cursorSeparator = "_"
)

// PageRequest holds the `cursor` and `limit` parameters of a list route.
type PageRequest struct {
	Cursor string
	Limit  int
}

// PageOrder sorts rows by a timestamp and then an id, both descending.
type PageOrder[Row any] struct {
	// TimeColumn and IDColumn are SQL expressions, never user input.
	TimeColumn, IDColumn string
	// GetKey returns the values of those two expressions for a row.
	GetKey func(row Row) (time.Time, uuid.UUID)
}

// FindPage runs query for one page. The cursor that it returns is empty on the last page.
func FindPage[Row any](query *gorm.DB, order PageOrder[Row], request PageRequest) ([]Row, string, error) {
	return ReadPage(query, order, request, func(pageQuery *gorm.DB) (rows []Row, err error) {
		err = pageQuery.Find(&rows).Error
		return rows, err
	})
}

// ReadPage is FindPage with readRows in place of GORM's mapping of columns to fields.
func ReadPage[Row any](query *gorm.DB, order PageOrder[Row], request PageRequest, readRows func(pageQuery *gorm.DB) ([]Row, error)) ([]Row, string, error) {
	if request.Cursor != "" {
		lastTime, lastID, err := parseCursor(request.Cursor)
		if err != nil {
			return nil, "", err
		}
		query = query.Where("("+order.TimeColumn+", "+order.IDColumn+") < (?, ?)", lastTime, lastID)
	}
	pageSize := cmp.Or(request.Limit, defaultPageSize)
	rows, err := readRows(query.Order(order.TimeColumn + " DESC, " + order.IDColumn + " DESC").Limit(pageSize + 1))
	if err != nil {
		return nil, "", fmt.Errorf("list page: %w", err)
	}
	if len(rows) <= pageSize {
		return rows, "", nil
	}
	lastTime, lastID := order.GetKey(rows[pageSize-1])
	return rows[:pageSize], lastTime.UTC().Format(time.RFC3339Nano) + cursorSeparator + lastID.String(), nil
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	timeText, idText, _ := strings.Cut(cursor, cursorSeparator)
	lastTime, timeErr := time.Parse(time.RFC3339Nano, timeText)
	lastID, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return time.Time{}, uuid.Nil, apperror.NewInvalidField("cursor", apperror.FieldInvalid, "must be the nextCursor of a previous page")
	}
	return lastTime, lastID, nil
}

// MapRows converts each row of a result.
func MapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}
