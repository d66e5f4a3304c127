// Package postgrestest gives each test a migrated database of its own on the PostgreSQL server
// that DATABASE_URL names (default: the local socket). A package that uses it declares:
//
//	func TestMain(m *testing.M) { postgrestest.RunTests(m) }
package postgrestest

import (
	"context"
	"crypto/rand"
	"errors"
	"log"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/postgres"
)

// These limits keep the tests below PostgreSQL's default of 100 connections on any number of cores.
// A test runs at most two instances, each with a pool and a listener: 2 × 3 × 2 × (4 + 1) = 60.
// Each package adds one connection, for its slot.
const (
	maxConcurrentPackages  = 2
	maxConcurrentDatabases = 3
	poolSize               = "4"
)

var (
	databaseSemaphore  = make(chan struct{}, maxConcurrentDatabases)
	createTemplateOnce = sync.OnceValue(createTemplate)
	templateName       string
	hasTemplate        bool
	// slotConnection holds the package's slot from the creation of the template.
	slotConnection *pgx.Conn
)

// RunTests runs the package's tests and then drops the template that their databases were copied from.
func RunTests(m *testing.M) {
	templateName = generateDatabaseName()
	m.Run()
	if !hasTemplate {
		return
	}
	if err := errors.Join(dropDatabase(templateName), slotConnection.Close(context.Background())); err != nil {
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

func createTemplate() (err error) {
	if slotConnection, err = acquirePackageSlot(context.Background()); err != nil {
		return err
	}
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

func generateDatabaseName() string {
	return "dearday_test_" + strings.ToLower(rand.Text())
}
