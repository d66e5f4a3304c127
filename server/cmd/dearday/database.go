package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/config"
	"dearday/server/internal/postgres"
)

// openDatabase connects to DATABASE_URL, the only variable that the maintenance commands need.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	database, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, database.DatabaseURL)
}
