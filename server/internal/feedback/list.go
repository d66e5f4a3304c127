package feedback

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/postgres/db"
)

// zeroWidthJoiner is a format character that emoji sequences need.
const zeroWidthJoiner = '\u200d'

// WriteList writes the feedback created at or after since to output, oldest first.
func WriteList(ctx context.Context, pool *pgxpool.Pool, since time.Time, output io.Writer) error {
	rows, err := db.New(pool).ListFeedback(ctx, since)
	if err != nil {
		return fmt.Errorf("read feedback: %w", err)
	}
	for _, row := range rows {
		entry, err := formatEntry(row)
		if err != nil {
			return err
		}
		if _, err := io.WriteString(output, entry); err != nil {
			return err
		}
	}
	return nil
}

// formatEntry prefixes each line of the body, so that a body cannot imitate another entry.
func formatEntry(row db.ListFeedbackRow) (string, error) {
	lines := []string{row.CreatedAt.UTC().Format(time.RFC3339) + " " + row.Email}
	for line := range strings.Lines(row.Body) {
		lines = append(lines, "> "+strings.TrimRight(line, "\r\n"))
	}
	if row.Diagnostics != nil {
		diagnostics, err := json.Marshal(row.Diagnostics)
		if err != nil {
			return "", err
		}
		lines = append(lines, "diagnostics: "+string(diagnostics))
	}
	return escapeControlCharacters(strings.Join(lines, "\n")) + "\n\n", nil
}

// escapeControlCharacters keeps a terminal from interpreting escape sequences and direction overrides.
func escapeControlCharacters(text string) string {
	var escaped strings.Builder
	for _, character := range text {
		if unicode.IsGraphic(character) || character == '\n' || character == zeroWidthJoiner {
			escaped.WriteRune(character)
		} else {
			escaped.WriteString(strings.Trim(strconv.QuoteRune(character), "'"))
		}
	}
	return escaped.String()
}
