package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/apitest"
)

const (
	closeUnauthorized = 4401
	// readTimeout only ends a failing test.
	readTimeout = 30 * time.Second
)

func openLiveConnection(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	header := http.Header{"Origin": {"http://localhost"}, "Accept-Encoding": {"gzip"}}
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), "ws"+strings.TrimPrefix(server.URL, "http")+"/live", header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	require.NoError(t, connection.WriteJSON(map[string]string{"token": token}))
	return connection
}

// subscribeToRevisions returns a connection that has received its initial revision.
func subscribeToRevisions(t *testing.T, server *apitest.Server, client *apitest.Client) *websocket.Conn {
	t.Helper()
	connection := openLiveConnection(t, server, client.Token)
	readRevision(t, connection)
	return connection
}

func readRevision(t *testing.T, connection *websocket.Conn) int64 {
	t.Helper()
	var message map[string]int64
	require.NoError(t, connection.ReadJSON(&message))
	return message["revision"]
}

func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	_, message, err := connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError, "received the message %s", message)
	return closeError.Code
}

func TestLiveSendsTheCurrentRevisionFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	expected := client.Save(apitest.BuildContact())

	connection := openLiveConnection(t, server, client.Token)

	assert.Equal(t, expected, readRevision(t, connection))
}

func TestLiveAnnouncesAChangeOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstPhone, secondPhone := server.SignIn(address), server.SignIn(address)
	sameInstanceConnection := subscribeToRevisions(t, server, secondPhone)
	otherInstanceConnection := subscribeToRevisions(t, server.StartInstance(), secondPhone)

	expected := firstPhone.Save(apitest.BuildContact())

	assert.Equal(t, expected, readRevision(t, sameInstanceConnection))
	assert.Equal(t, expected, readRevision(t, otherInstanceConnection))
}

func TestLiveDoesNotAnnounceAnotherUsersChange(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	connection := subscribeToRevisions(t, server, client)

	server.SignIn(otherAddress).Save(apitest.BuildContact(), apitest.BuildContact())
	expected := client.Save(apitest.BuildContact())

	assert.Equal(t, expected, readRevision(t, connection))
}

func TestLiveAnnouncesAChangeThatTheDisconnectedListenerMissed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	connection := subscribeToRevisions(t, server, client)
	// A delivered change shows that the listener is connected.
	client.Save(apitest.BuildContact())
	readRevision(t, connection)

	server.ExecuteSQL("UPDATE users SET revision = 42")
	server.ExecuteSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'`)

	assert.Equal(t, int64(42), readRevision(t, connection))
}

func TestLiveClosesForAnInvalidToken(t *testing.T) {
	t.Parallel()

	connection := openLiveConnection(t, apitest.StartServer(t), "invalid")

	assert.Equal(t, closeUnauthorized, readCloseCode(t, connection))
}

func TestLiveClosesWhenAnotherInstanceEndsTheSession(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/auth/session", "/account"} {
		t.Run("DELETE "+path, func(t *testing.T) {
			server := apitest.StartServer(t)
			client := server.SignIn(address)
			connection := subscribeToRevisions(t, server.StartInstance(), client)

			client.Send(http.MethodDelete, path, nil)

			assert.Equal(t, closeUnauthorized, readCloseCode(t, connection))
		})
	}
}

func TestLiveDoesNotReportADatabaseErrorAsAnInvalidToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	server.ExecuteSQL("ALTER TABLE sessions RENAME TO unavailable_sessions")

	connection := openLiveConnection(t, server, client.Token)

	assert.Equal(t, websocket.CloseInternalServerErr, readCloseCode(t, connection))
}

func TestLiveClosesOnShutdown(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	connection := subscribeToRevisions(t, server, server.SignIn(address))

	server.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, readCloseCode(t, connection))
}
