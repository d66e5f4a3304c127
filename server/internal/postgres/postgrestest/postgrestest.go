// Package postgrestest gives each test a migrated database of its own on the PostgreSQL server
// that DATABASE_URL names (default: the local socket). A package that uses it declares:
//
//	func TestMain(m *testing.M) { postgrestest.RunTests(m) }
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/postgres"
)

// These two keep parallel packages below PostgreSQL's default of 100 connections.
const (
	poolSize               = "4"
	maxConcurrentDatabases = 4
)

var (
	databaseSemaphore  = make(chan struct{}, maxConcurrentDatabases)
	createTemplateOnce = sync.OnceValue(createTemplate)
	templateName       string
	hasTemplate        bool
)

// RunTests runs the package's tests and then drops the template that their databases were copied from.
func RunTests(m *testing.M) {
	templateName = generateDatabaseName()
	m.Run()
	if !hasTemplate {
		return
	}
	if err := dropDatabase(templateName); err != nil {
		log.Fatalf("drop template database: %v", err)
	}
}

// NewPool returns a pool for a new database. Both end with the test.
func NewPool(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	return OpenPool(tb, CreateDatabase(tb))
}

// CreateDatabase returns the URL of a new database, which is dropped when the test ends.
// It waits while maxConcurrentDatabases exist, so a test creates at most one.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	require.NotEmpty(tb, templateName, "TestMain must call postgrestest.RunTests")
	require.NoError(tb, createTemplateOnce())

	databaseSemaphore <- struct{}{}
	tb.Cleanup(func() { <-databaseSemaphore })

	name := generateDatabaseName()
	require.NoError(tb, executeOnServer("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	tb.Cleanup(func() { require.NoError(tb, dropDatabase(name)) })

	databaseURL, err := buildDatabaseURL(name)
	require.NoError(tb, err)
	return databaseURL
}

// OpenPool returns a pool for databaseURL, which is closed when the test ends.
func OpenPool(tb testing.TB, databaseURL string) *pgxpool.Pool {
	tb.Helper()
	pool, err := postgres.NewPool(context.Background(), databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

func createTemplate() error {
	if err := executeOnServer("CREATE DATABASE " + templateName + " TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return err
	}
	hasTemplate = true

	databaseURL, err := buildDatabaseURL(templateName)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(context.Background(), databaseURL)
	if err != nil {
		return err
	}
	pool.Close()
	return nil
}

func dropDatabase(name string) error {
	return executeOnServer("DROP DATABASE " + name + " WITH (FORCE)")
}

func executeOnServer(statement string) error {
	ctx := context.Background()
	databaseURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return fmt.Errorf("tests require the PostgreSQL server at DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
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

func generateDatabaseName() string {
	return "dearday_test_" + strings.ToLower(rand.Text())
}
