// Package testdb gives each test its own migrated database on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/database"
	"tongzhuo/server/migrations"
)

// Create returns the URL of a new database, which is dropped when the test passes.
func Create(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres"))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// GetRedisURL returns the address of the Redis server that tests share, each under its own key prefix.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
