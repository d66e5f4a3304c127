package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/app"
)

const codeRequestBurst = 30

// requestCodeFrom uses a new e-mail address each time, so that only the per-IP limit applies.
func requestCodeFrom(server *apitest.Server, forwardedFor string) apitest.Response {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: uuid.NewString() + "@example.com"})
}

func exhaustCodeRequests(t *testing.T, server *apitest.Server, forwardedFor string) {
	t.Helper()
	for range codeRequestBurst {
		apitest.RequireStatus(t, http.StatusNoContent, requestCodeFrom(server, forwardedFor))
	}
}

func TestRateLimitCountsPerClientBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	exhaustCodeRequests(t, server, "192.0.2.1")
	exhaustCodeRequests(t, server, "2001:db8::1")
	for _, testCase := range []struct {
		name           string
		forwardedFor   string
		expectedStatus int
	}{
		{"same address", "192.0.2.1", http.StatusTooManyRequests},
		{"same address with a port", "192.0.2.1:4711", http.StatusTooManyRequests},
		{"same address mapped to IPv6", "::ffff:192.0.2.1", http.StatusTooManyRequests},
		{"entry added by the client", "192.0.2.9, 192.0.2.1", http.StatusTooManyRequests},
		{"second trusted proxy", "192.0.2.1, 127.0.0.1", http.StatusTooManyRequests},
		{"same IPv6 network", "2001:db8::2", http.StatusTooManyRequests},
		{"other address", "192.0.2.2", http.StatusNoContent},
		{"other IPv6 network", "2001:db8:0:1::1", http.StatusNoContent},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			apitest.RequireStatus(t, testCase.expectedStatus, requestCodeFrom(server, testCase.forwardedFor))
		})
	}
}

func TestRateLimitIgnoresForwardedForWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) { dependencies.Config.TrustedProxies = nil })
	exhaustCodeRequests(t, server, "192.0.2.1")

	response := requestCodeFrom(server, "192.0.2.2")

	apitest.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited, response)
}

func TestRateLimitAllowsARequestAfterTheAnnouncedDelay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	exhaustCodeRequests(t, server, "192.0.2.1")
	retryDelay, err := time.ParseDuration(requestCodeFrom(server, "192.0.2.1").Header.Get("Retry-After") + "s")
	require.NoError(t, err)

	server.Clock.Advance(retryDelay)

	apitest.RequireStatus(t, http.StatusNoContent, requestCodeFrom(server, "192.0.2.1"))
}

func TestRateLimitSurvivesTheCleanupJob(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	exhaustCodeRequests(t, server, "192.0.2.1")

	require.NoError(t, server.RunJob("delete idle rate limits"))

	apitest.RequireStatus(t, http.StatusTooManyRequests, requestCodeFrom(server, "192.0.2.1"))
}

func TestRateLimitAppliesToVerification(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()
	request := api.VerifyRequest{Email: address, Code: "481203"}
	for range 100 {
		apitest.RequireStatus(t, http.StatusUnauthorized, client.Send(http.MethodPost, "/auth/verify", request))
	}

	response := client.Send(http.MethodPost, "/auth/verify", request)

	apitest.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited, response)
}
