package main

import (
	"log"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/postgres/postgrestest"
)

func writeFeedFile(t *testing.T, rows ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "feed.csv")
	require.NoError(t, os.WriteFile(path, []byte("id;title;link;price\n"+strings.Join(rows, "\n")+"\n"), 0o600))
	return path
}

func captureImport(t *testing.T, args ...string) (stdout, stderr string, err error) {
	t.Helper()
	var output, status strings.Builder
	err = importProducts(t.Context(), args, &output, log.New(&status, "", 0))
	return output.String(), status.String(), err
}

func TestImportDryRunPrintsProductsWithoutADatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	path := writeFeedFile(t, "7;Nordlicht;https://shop.example/7;29,99 EUR")

	stdout, _, err := captureImport(t, "--partner", "Laden", "--default-category", "books", "--dry-run", path)

	require.NoError(t, err)
	assert.JSONEq(t, `{
		"id": "Laden:7", "partner": "Laden", "title": "Nordlicht", "description": "", "price_cents": 2999,
		"category": "books", "interests": ["reading"], "min_age": 13, "max_age": 120,
		"deeplink_url": "https://shop.example/7", "image_url": "", "popularity": null
	}`, stdout)
}

func TestImportAcceptsOptionsAfterTheFile(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	path := writeFeedFile(t, "1;Vase;https://shop.example/1;5")

	_, stderr, err := captureImport(t, "--partner", "Laden", path, "--dry-run")

	require.NoError(t, err)
	assert.Contains(t, stderr, "dry run, nothing stored")
}

func TestImportReportsCountsByReason(t *testing.T) {
	t.Setenv("DATABASE_URL", postgrestest.CreateDatabase(t))
	path := writeFeedFile(t, "1;Vase;https://shop.example/1;5", "2;Vase;https://shop.example/2;1.299", "3;Vase;https://shop.example/3;2,500")

	_, stderr, err := captureImport(t, "--partner", "Laden", path)

	require.NoError(t, err)
	assert.Equal(t, `rows: 3
skipped, ambiguous price: 2 (first on line 3, price "1.299": the separator may mark decimals or thousands; write two decimals)
imported: 1
deactivated: 0
`, stderr)
}

func TestImportCountsUnclassifiedProducts(t *testing.T) {
	path := writeFeedFile(t, "7;Nordlicht;https://shop.example/7;5")

	_, stderr, err := captureImport(t, "--partner", "Laden", "--dry-run", path)

	require.NoError(t, err)
	assert.Contains(t, stderr, `in category "other": 1 `)
}

func TestImportNamesAnInvalidArgument(t *testing.T) {
	path := writeFeedFile(t, "1;Vase;https://shop.example/1;5")
	for expected, args := range map[string][]string{
		"takes one FILE":                  {"--partner", "Laden"},
		"partner must have 1 to 80":       {"--dry-run", "--partner", " ", path},
		"--partner is required":           {"--dry-run", path},
		`no colon, received "a:b"`:        {"--dry-run", "--partner", "a:b", path},
		"default category must be one of": {"--dry-run", "--partner", "Laden", "--default-category", "cars", path},
	} {
		t.Run(expected, func(t *testing.T) {
			_, _, err := captureImport(t, args...)

			assert.ErrorContains(t, err, expected)
		})
	}
}
