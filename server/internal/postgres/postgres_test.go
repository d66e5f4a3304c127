package postgres_test

import (
	"os"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/postgrestest"
)

// revertMigrations runs the down migrations, newest first.
func revertMigrations(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	entries, err := os.ReadDir("migrations")
	require.NoError(t, err)
	for _, entry := range slices.Backward(entries) {
		if !strings.HasSuffix(entry.Name(), ".down.sql") {
			continue
		}
		statements, err := os.ReadFile("migrations/" + entry.Name())
		require.NoError(t, err)
		_, err = pool.Exec(t.Context(), string(statements))
		require.NoError(t, err, entry.Name())
	}
	_, err = pool.Exec(t.Context(), "DROP TABLE schema_migrations")
	require.NoError(t, err)
}

func countTables(t *testing.T, pool *pgxpool.Pool) (tableCount int) {
	t.Helper()
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'").Scan(&tableCount))
	return tableCount
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)

	revertMigrations(t, pool)

	assert.Zero(t, countTables(t, pool))
}

func TestConcurrentInstancesMigrateAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	pool := postgrestest.OpenPool(t, databaseURL)
	expected := countTables(t, pool)
	revertMigrations(t, pool)

	var instances sync.WaitGroup
	for range 2 {
		instances.Go(func() {
			instancePool, err := postgres.Open(t.Context(), databaseURL)
			if assert.NoError(t, err) {
				instancePool.Close()
			}
		})
	}
	instances.Wait()

	assert.Equal(t, expected, countTables(t, pool))
}

func TestOpenNamesTheVariableWhenTheServerIsUnreachable(t *testing.T) {
	t.Parallel()

	_, err := postgres.Open(t.Context(), "postgres:///dearday?host="+t.TempDir())

	assert.ErrorContains(t, err, "connect to DATABASE_URL")
}

func TestTransactionHasAnIdleTimeout(t *testing.T) {
	t.Parallel()
	var actual string

	err := pgx.BeginTxFunc(t.Context(), postgrestest.NewPool(t), postgres.IdleTimeoutOptions, func(tx pgx.Tx) error {
		return tx.QueryRow(t.Context(), "SHOW idle_in_transaction_session_timeout").Scan(&actual)
	})

	require.NoError(t, err)
	assert.Equal(t, "20s", actual)
}
