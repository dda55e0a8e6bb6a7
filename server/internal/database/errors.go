package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes.
const (
	classConnectionException  = "08"
	classOperatorIntervention = "57"
	codeReadOnlyTransaction   = "25006"
	codeDiskFull              = "53100"
)

// IsUnavailable reports whether err is a lost or refused connection, a timeout, or the reply of a
// PostgreSQL server that is stopping or has become a standby.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if _, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError {
		return true
	}
	code := getSQLState(err)
	return strings.HasPrefix(code, classConnectionException) || strings.HasPrefix(code, classOperatorIntervention) ||
		code == codeReadOnlyTransaction || errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// IsDiskFull reports whether PostgreSQL refused a write for lack of space.
func IsDiskFull(err error) bool {
	return getSQLState(err) == codeDiskFull
}

func getSQLState(err error) string {
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverErr.Code
	}
	return ""
}
