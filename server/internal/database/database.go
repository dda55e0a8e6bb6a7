// Package database opens PostgreSQL, applies the migrations and holds the query helpers that
// every feature uses.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/migrations"
)

// ForUpdate locks the rows that a query reads from its main table until the transaction ends.
// NO KEY leaves other transactions free to insert rows that refer to them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}

// ForUpdateAndReferences is ForUpdate that also blocks the insertion of rows that refer to the locked ones.
var ForUpdateAndReferences = clause.Locking{Strength: clause.LockingStrengthUpdate, Table: clause.Table{Name: clause.CurrentTable}}

// Open connects to url with a pool of poolSize connections. GORM takes timestamps from now.
func Open(url string, poolSize int, now func() time.Time) (*gorm.DB, error) {
	dialector := postgres.New(postgres.Config{DSN: url, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerUUIDEncoding)}})
	db, err := gorm.Open(dialector, &gorm.Config{
		// GORM's logger prints statements with their values. Errors are logged where they are handled.
		Logger:                 logger.Discard,
		NowFunc:                now,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	return db, nil
}

// Migrate applies the pending migrations. An advisory lock makes concurrent starts migrate once.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// TakeOne returns the row that query selects, or a not_found error that names resource.
func TakeOne[Row any](query *gorm.DB, resource string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound(resource)
	}
	if err != nil {
		return row, fmt.Errorf("load %s: %w", resource, err)
	}
	return row, nil
}

// TakeOptional returns the row that query selects, or nil when there is none.
func TakeOptional[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}

// RequireAffected returns the error of a write, or a not_found error when it matched no row.
func RequireAffected(result *gorm.DB, resource string) error {
	if result.Error != nil {
		return fmt.Errorf("write %s: %w", resource, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound(resource)
	}
	return nil
}

// WhereSearchMatches keeps the rows whose lower-case search_text column contains each word of searchQuery.
func WhereSearchMatches(query *gorm.DB, searchQuery string) *gorm.DB {
	for word := range strings.FieldsSeq(strings.ToLower(searchQuery)) {
		query = query.Where("strpos(search_text, ?) > 0", word)
	}
	return query
}
