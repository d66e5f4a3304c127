package suggestion_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dearday/server/internal/apitest"
	"dearday/server/internal/catalog"
)

const (
	reloadTimeout = 30 * time.Second
	pollInterval  = 20 * time.Millisecond
)

// requireMatchCount polls, because a client gets no signal of a reload.
func requireMatchCount(t *testing.T, expected int, client *apitest.Client) {
	t.Helper()
	require.Eventually(t, func() bool { return searchProducts(t, client).MatchCount == expected }, reloadTimeout, pollInterval)
}

// startListeningServer returns a server with one product whose listener is known to be connected.
func startListeningServer(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.StartServer(t)
	client := server.SignIn("mara@example.com")
	importRows(t, server, "Laden", "1,Vase,25,")
	requireMatchCount(t, 1, client)
	return server, client
}

func TestSnapshotReloadsAfterAnImport(t *testing.T) {
	t.Parallel()
	server, client := startListeningServer(t)

	importRows(t, server, "Laden", "2,Vase,25,", "3,Vase,25,")

	requireMatchCount(t, 2, client)
}

func TestSnapshotReloadsAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	server, client := startListeningServer(t)
	server.ExecuteSQL("UPDATE products SET active = false")

	server.ExecuteSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query ILIKE 'listen %'`)

	requireMatchCount(t, 0, client)
}

func TestFailedReloadIsRetried(t *testing.T) {
	t.Parallel()
	server, client := startListeningServer(t)
	server.ExecuteSQL("ALTER TABLE products RENAME feed_position TO renamed; UPDATE products SET active = false")
	server.ExecuteSQL("NOTIFY " + catalog.ChangeChannel)
	require.Eventually(t, func() bool { return strings.Contains(server.ReadLog(), "catalogue reload failed") }, reloadTimeout, pollInterval)

	server.ExecuteSQL("ALTER TABLE products RENAME renamed TO feed_position")

	requireMatchCount(t, 0, client)
}
