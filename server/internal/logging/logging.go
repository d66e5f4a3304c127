// Package logging creates the server's logger, which removes personal data from logged errors.
package logging

import (
	"errors"
	"io"
	"log/slog"
	"net"
	"net/url"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// pgx has no error type for this failure, and continues the text with the argument's value.
const encodeErrorPrefix = "failed to encode args"

// NewLogger returns a logger that writes to output. Pass errors as values, not as strings, so that they are redacted.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{
		Level: level,
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if err, isError := attribute.Value.Any().(error); isError {
				return slog.String(attribute.Key, redactError(err))
			}
			return attribute
		},
	}))
}

// redactError returns the text of err without the parts that can quote a column value, a query string or a client IP address.
func redactError(err error) string {
	text := err.Error()
	if databaseError, found := errors.AsType[*pgconn.PgError](err); found {
		summary := strings.TrimSpace("SQLSTATE " + databaseError.Code + " " + databaseError.ConstraintName)
		text = strings.ReplaceAll(text, databaseError.Error(), summary)
	}
	if urlError, found := errors.AsType[*url.Error](err); found {
		text = strings.ReplaceAll(text, strconv.Quote(urlError.URL), "URL")
	}
	// A failed dial names the database or the mail server; a failed read or write can name a client.
	if networkError, found := errors.AsType[*net.OpError](err); found && networkError.Op != "dial" {
		text = strings.ReplaceAll(text, networkError.Error(), networkError.Err.Error())
	}
	if prefix, _, found := strings.Cut(text, encodeErrorPrefix); found {
		return prefix + encodeErrorPrefix
	}
	return text
}
