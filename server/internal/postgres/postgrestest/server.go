package postgrestest

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const slotPollInterval = 50 * time.Millisecond

// acquirePackageSlot waits for one of maxConcurrentPackages advisory locks, and returns the connection
// that holds it. "go test" runs each package in a process of its own, one per core. PostgreSQL cannot
// wait for any one of several locks, hence the polling.
func acquirePackageSlot(ctx context.Context) (*pgx.Conn, error) {
	connection, err := connectToServer(ctx)
	if err != nil {
		return nil, err
	}
	for slot := 0; ; slot = (slot + 1) % maxConcurrentPackages {
		var isAcquired bool
		err := connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext('dearday tests'), $1)", slot).Scan(&isAcquired)
		if err != nil {
			return nil, errors.Join(err, connection.Close(ctx))
		}
		if isAcquired {
			return connection, nil
		}
		time.Sleep(slotPollInterval)
	}
}

func dropDatabase(name string) error {
	return executeOnServer("DROP DATABASE " + name + " WITH (FORCE)")
}

func executeOnServer(statement string) error {
	ctx := context.Background()
	connection, err := connectToServer(ctx)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func connectToServer(ctx context.Context) (*pgx.Conn, error) {
	databaseURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return nil, err
	}
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("tests require the PostgreSQL server at DATABASE_URL: %w", err)
	}
	return connection, nil
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	query := databaseURL.Query()
	query.Set("pool_max_conns", poolSize)
	databaseURL.RawQuery = query.Encode()
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}
