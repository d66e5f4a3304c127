package postgres_test

import (
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-migrate/migrate/v4"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/postgrestest"
)

func queryStrings(t *testing.T, pool *pgxpool.Pool, query string, args ...any) []string {
	t.Helper()
	rows, err := pool.Query(t.Context(), query, args...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

// describeSchema lists the columns, indexes and constraints.
func describeSchema(t *testing.T, pool *pgxpool.Pool) []string {
	t.Helper()
	return queryStrings(t, pool, `
		SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
		FROM information_schema.columns WHERE table_schema = 'public'
		UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
		UNION ALL SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
		ORDER BY 1`)
}

func migrateSteps(t *testing.T, pool *pgxpool.Pool, stepCount int) {
	t.Helper()
	require.NoError(t, postgres.RunMigrator(pool, func(migrator *migrate.Migrate) error { return migrator.Steps(stepCount) }))
}

func revertMigrations(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	require.NoError(t, postgres.RunMigrator(pool, (*migrate.Migrate).Down))
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)

	revertMigrations(t, pool)

	assert.Equal(t, []string{"schema_migrations"}, queryStrings(t, pool, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
}

func TestEachDownMigrationRestoresThePreviousSchema(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	revertMigrations(t, pool)
	migrationPaths, err := filepath.Glob("migrations/*.up.sql")
	require.NoError(t, err)
	require.NotEmpty(t, migrationPaths)
	var previousSchemas [][]string
	for range migrationPaths {
		previousSchemas = append(previousSchemas, describeSchema(t, pool))
		migrateSteps(t, pool, 1)
	}

	for index, expected := range slices.Backward(previousSchemas) {
		migrateSteps(t, pool, -1)

		assert.Equal(t, expected, describeSchema(t, pool), migrationPaths[index])
	}
}

func TestConcurrentInstancesMigrateAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	pool := postgrestest.OpenPool(t, databaseURL)
	expected := describeSchema(t, pool)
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

	assert.Equal(t, expected, describeSchema(t, pool))
}

func TestOpenRefusesTheSchemaOfANewerBinary(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	_, err := postgrestest.OpenPool(t, databaseURL).Exec(t.Context(), "UPDATE schema_migrations SET version = version + 1")
	require.NoError(t, err)

	_, err = postgres.Open(t.Context(), databaseURL)

	assert.ErrorContains(t, err, "the database schema is newer than this binary")
}

func TestEnumConstraintsListTheValuesOfTheAPI(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	contract, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)

	for constraintName, schemaName := range map[string]string{
		"contacts_relation_check":         "Relation",
		"device_tokens_platform_check":    "Platform",
		"gifts_status_check":              "GiftStatus",
		"occasions_kind_check":            "OccasionKind",
		"reminder_overrides_status_check": "OverrideStatus",
		"reminders_status_check":          "ReminderStatus",
		"reminders_type_check":            "ReminderType",
		"settings_email_reminders_check":  "EmailReminderMode",
		"settings_locale_check":           "Locale",
		"tombstones_record_type_check":    "DeletableRecordType",
	} {
		t.Run(constraintName, func(t *testing.T) {
			actual := queryStrings(t, pool, `
				SELECT (regexp_matches(pg_get_constraintdef(oid), $$'(\w+)'$$, 'g'))[1]
				FROM pg_constraint WHERE conname = $1`, constraintName)

			assert.ElementsMatch(t, contract.Components.Schemas[schemaName].Value.Enum, actual)
		})
	}
}
