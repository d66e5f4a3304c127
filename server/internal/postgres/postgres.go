// Package postgres connects to the database, migrates it and receives its notifications.
// The typed queries that sqlc generates from queries/ are in the db subpackage.
package postgres

//go:generate go tool -modfile=../../tools/sqlc.mod sqlc generate

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/postgres/db"
)

const (
	defaultPoolSize       = 20
	defaultConnectTimeout = 10 * time.Second
)

// Open connects to databaseURL and applies pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := NewPool(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	if err := applyMigrations(pool); err != nil {
		pool.Close()
		return nil, fmt.Errorf("apply migrations: %w", err)
	}
	return pool, nil
}

// NewPool returns a pool that connects on first use.
func NewPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// The pool's own default is as low as 4 connections.
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultPoolSize
	}
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	poolConfig.AfterConnect = registerCodecs
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// When an instance freezes or loses power, its connections stay open. Without the timeout, its
// transactions would hold their users' locks until TCP keepalive fails, by default after two hours.
var idleTimeoutOptions = pgx.TxOptions{BeginQuery: "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '20s'"}

// RunInTransaction commits if run returns nil, and rolls back otherwise.
func RunInTransaction(ctx context.Context, pool *pgxpool.Pool, run func(*db.Queries) error) error {
	return pgx.BeginTxFunc(ctx, pool, idleTimeoutOptions, func(tx pgx.Tx) error { return run(db.New(tx)) })
}

// RunInLongTransaction is RunInTransaction without the idle timeout, for run that waits on other input.
func RunInLongTransaction(ctx context.Context, pool *pgxpool.Pool, run func(*db.Queries) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return run(db.New(tx)) })
}

// RunInSnapshot calls run in a read-only transaction whose queries all see the same committed state.
func RunInSnapshot(ctx context.Context, pool *pgxpool.Pool, run func(*db.Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, options, func(tx pgx.Tx) error { return run(db.New(tx)) })
}

// ConvertRows applies convert to each row. The result is never nil, so it encodes as a JSON array.
func ConvertRows[Row, Model any](rows []Row, convert func(Row) Model) []Model {
	models := make([]Model, len(rows))
	for index, row := range rows {
		models[index] = convert(row)
	}
	return models
}
