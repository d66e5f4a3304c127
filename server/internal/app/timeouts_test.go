package app_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const healthRequest = "GET /health HTTP/1.1\r\nHost: api.test\r\n\r\n"

func (f fixture) openLiveConnection(t *testing.T) *websocket.Conn {
	t.Helper()
	dialer := websocket.Dialer{NetDialContext: f.createDialFunc(t)}
	connection, response, err := dialer.DialContext(t.Context(), "ws://api.test/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return connection
}

// subscribeToRevisions returns a connection that has received its initial revision.
func (f fixture) subscribeToRevisions(t *testing.T) *websocket.Conn {
	t.Helper()
	connection := f.openLiveConnection(t)
	require.NoError(t, connection.WriteJSON(map[string]string{"token": f.createToken(t)}))
	_, _, err := connection.ReadMessage()
	require.NoError(t, err)
	return connection
}

func TestServeClosesAStalledConnection(t *testing.T) {
	t.Parallel()
	tests := []struct {
		name     string
		sent     string
		expected time.Duration
	}{
		{"incomplete header", "GET /health HTTP/1.1\r\n", 10 * time.Second},
		{"incomplete body", "POST /auth/code HTTP/1.1\r\nHost: api.test\r\nContent-Length: 30\r\n\r\n{", time.Minute},
		{"no second request", healthRequest, 2 * time.Minute},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()
			runOnSimulatedClock(t, func(t *testing.T, f fixture) {
				startTime := time.Now()
				connection := f.openConnection(t)
				_, err := io.WriteString(connection, test.sent)
				require.NoError(t, err)

				_, err = io.ReadAll(connection)

				require.NoError(t, err)
				assert.Equal(t, test.expected, time.Since(startTime))
			})
		})
	}
}

func TestServeAbandonsAResponseThatIsNotReadForTwoMinutes(t *testing.T) {
	t.Parallel()
	runOnSimulatedClock(t, func(t *testing.T, f fixture) {
		connection := f.openConnection(t)
		_, err := io.WriteString(connection, healthRequest)
		require.NoError(t, err)

		time.Sleep(2*time.Minute + time.Second)

		response, err := io.ReadAll(connection)
		require.NoError(t, err)
		assert.Empty(t, string(response))
	})
}

func TestRequestFailsAfterAMinuteWithoutADatabaseConnection(t *testing.T) {
	t.Parallel()
	runOnSimulatedClock(t, func(t *testing.T, f fixture) {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://api.test/sync", nil)
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+f.createToken(t))
		for range f.pool.Config().MaxConns {
			connection, err := f.pool.Acquire(t.Context())
			require.NoError(t, err)
			t.Cleanup(connection.Release)
		}
		client := http.Client{Transport: &http.Transport{DialContext: f.createDialFunc(t)}}
		startTime := time.Now()

		response, err := client.Do(request)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, http.StatusInternalServerError, response.StatusCode)
		assert.Equal(t, time.Minute, time.Since(startTime))
	})
}

func TestLiveClosesAfterTenSecondsWithoutAToken(t *testing.T) {
	t.Parallel()
	runOnSimulatedClock(t, func(t *testing.T, f fixture) {
		connection := f.openLiveConnection(t)
		startTime := time.Now()

		_, _, err := connection.ReadMessage()

		assert.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation}, err)
		assert.Equal(t, 10*time.Second, time.Since(startTime))
	})
}

func TestLiveClosesAfter75SecondsWithoutAPong(t *testing.T) {
	t.Parallel()
	runOnSimulatedClock(t, func(t *testing.T, f fixture) {
		connection := f.subscribeToRevisions(t)
		connection.SetPingHandler(func(string) error { return nil })
		startTime := time.Now()

		_, _, err := connection.ReadMessage()

		assert.Equal(t, &websocket.CloseError{Code: websocket.CloseGoingAway}, err)
		assert.Equal(t, 75*time.Second, time.Since(startTime))
	})
}

func TestLiveStaysOpenWhileTheClientAnswersPings(t *testing.T) {
	t.Parallel()
	runOnSimulatedClock(t, func(t *testing.T, f fixture) {
		connection := f.subscribeToRevisions(t)
		startTime := time.Now()
		require.NoError(t, connection.SetReadDeadline(startTime.Add(time.Hour)))

		_, _, err := connection.ReadMessage()

		require.Error(t, err)
		assert.Equal(t, time.Hour, time.Since(startTime))
	})
}
