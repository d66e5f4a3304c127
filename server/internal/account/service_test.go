package account_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const address = "mara@example.com"

func listTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return tables
}

// listTablesOfUser searches every column of every table for the user's id and address.
func listTablesOfUser(t *testing.T, server *apitest.Server, userID uuid.UUID) []string {
	t.Helper()
	return slices.DeleteFunc(listTables(t, server), func(table string) bool {
		source := table + " AS whole_row WHERE strpos(whole_row::text, $1) > 0 OR strpos(whole_row::text, $2) > 0"
		return server.CountRows(source, userID.String(), address) == 0
	})
}

func deleteAccount(t *testing.T, client *apitest.Client) {
	t.Helper()
	apitest.RequireStatus(t, http.StatusNoContent, client.Send(http.MethodDelete, "/account", nil))
}

// A new table fails this test until PopulateAccount fills it, which extends the deletion test to it.
func TestPopulatedAccountHasARowInEveryUserTable(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)

	client.PopulateAccount()

	tablesWithoutUsers := []string{"deleted_account_sessions", "products", "schema_migrations"}
	assert.ElementsMatch(t, listTables(t, server), slices.Concat(listTablesOfUser(t, server, client.UserID), tablesWithoutUsers))
}

func TestDeleteAccountLeavesTheIDAndAddressInNoTable(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	client.PopulateAccount()

	deleteAccount(t, client)

	assert.Empty(t, listTablesOfUser(t, server, client.UserID))
}

func TestOtherPhoneLearnsOfTheDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstPhone, secondPhone := server.SignIn(address), server.SignIn(address)

	deleteAccount(t, firstPhone)

	apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeAccountDeleted, secondPhone.Send(http.MethodGet, "/sync", nil))
}

func TestSigningInAfterDeletionCreatesAnEmptyAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	expected := client.Pull(0)
	client.PopulateAccount()
	deleteAccount(t, client)

	actual := server.SignIn(address).Pull(0)

	assert.Equal(t, expected, actual)
}
