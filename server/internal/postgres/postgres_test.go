package postgres_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/postgrestest"
)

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
