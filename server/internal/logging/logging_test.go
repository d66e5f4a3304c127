package logging_test

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"dearday/server/internal/logging"
)

func TestLoggerRedactsErrorsThatQuoteValues(t *testing.T) {
	for expected, err := range map[string]error{
		"SQLSTATE 23505 users_email_key": &pgconn.PgError{Code: "23505", ConstraintName: "users_email_key", Message: "mara@example.com"},
		"Get URL: EOF":                   &url.Error{Op: "Get", URL: "https://shop.example/image?size=large", Err: io.EOF},
		"i/o timeout":                    &net.OpError{Op: "write", Addr: &net.IPAddr{IP: net.IPv4(192, 0, 2, 1)}, Err: os.ErrDeadlineExceeded},
		"failed to encode args":          errors.New(`failed to encode args[0]: unable to encode "Anna"`),
	} {
		t.Run(expected, func(t *testing.T) {
			var output strings.Builder

			logging.NewLogger(&output, slog.LevelInfo).Error("failed", "error", fmt.Errorf("run step: %w", err))

			assert.Contains(t, output.String(), `error="run step: `+expected+`"`)
		})
	}
}
