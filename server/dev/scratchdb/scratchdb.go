// Package scratchdb creates and drops the databases of development tools.
package scratchdb

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// Ensure creates the database that url names unless it exists, and returns its name.
// With isReset, an existing one is dropped first.
func Ensure(ctx context.Context, url string, isReset bool) (string, error) {
	if isReset {
		if err := Drop(ctx, url); err != nil {
			return "", err
		}
	}
	connection, name, err := connectToServer(ctx, url)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
		return name, err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return "", fmt.Errorf("create the database that DATABASE_URL names: %w", err)
	}
	return name, nil
}

// Drop deletes the database that url names, if it exists.
func Drop(ctx context.Context, url string) error {
	connection, name, err := connectToServer(ctx, url)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}

// connectToServer connects to the maintenance database and returns the database name in url.
func connectToServer(ctx context.Context, url string) (*pgx.Conn, string, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil || config.Database == "" {
		return nil, "", errors.New("DATABASE_URL must have the form postgres://[user:password@]host:port/database")
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, "", fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	return connection, name, nil
}
