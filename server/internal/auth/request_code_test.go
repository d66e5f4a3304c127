package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const address = "mara@example.com"

func requestCode(server *apitest.Server) apitest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: address})
}

func requireRetryDelay(t *testing.T, expected time.Duration, response apitest.Response) {
	t.Helper()
	body := apitest.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited, response)
	require.Equal(t, new(int(expected.Seconds())), body.RetryAfterSeconds)
}

func TestRequestCodeAnswersKnownAndUnknownAddressesAlike(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn(address)

	known := requestCode(server)
	unknown := server.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: "ben@example.com"})

	apitest.RequireStatus(t, http.StatusNoContent, known)
	apitest.RequireStatus(t, http.StatusNoContent, unknown)
}

func TestRequestCodeMailsInTheRequestedLocale(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: address, Locale: new(api.LocaleDe)})

	assert.Contains(t, server.Sender.Messages()[0].Subject, "ist dein Dearday-Code")
}

func TestRequestCodeNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()
	for expectedField, request := range map[string]api.CodeRequest{
		"email":  {Email: "mara"},
		"locale": {Email: address, Locale: new(api.Locale("fr"))},
	} {
		t.Run(expectedField, func(t *testing.T) {
			response := client.Send(http.MethodPost, "/auth/code", request)

			actual := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
			assert.Equal(t, &expectedField, actual.Field)
		})
	}
}

func TestRequestCodeDoesNotStoreTheDigits(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	code := server.RequestCode(address)

	assert.Equal(t, 1, server.CountRows("sign_in_codes WHERE position($1::bytea IN code_hash) = 0", []byte(code)))
}

func TestRequestCodeRefusesAResendWithin60Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.RequestCode(address)
	server.Clock.Advance(59 * time.Second)

	requireRetryDelay(t, time.Second, requestCode(server))
}

func TestRequestCodeAllowsAResendAfter60Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.RequestCode(address)
	server.Clock.Advance(time.Minute)

	apitest.RequireStatus(t, http.StatusNoContent, requestCode(server))
}

func TestRequestCodeSendsOneMailForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	sendConcurrently(20, func() apitest.Response { return requestCode(server) })

	assert.Len(t, server.Sender.Messages(), 1)
}

func requestFiveCodes(server *apitest.Server) {
	for range 5 {
		server.RequestCode(address)
		server.Clock.Advance(time.Minute)
	}
}

func TestRequestCodeRefusesASixthCodeWithinAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	requestFiveCodes(server)

	requireRetryDelay(t, 55*time.Minute, requestCode(server))
}

func TestRequestCodeAllowsFiveMoreCodesInTheNextHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	requestFiveCodes(server)
	server.Clock.Advance(55 * time.Minute)

	requestFiveCodes(server)

	assert.Len(t, server.Sender.Messages(), 10)
}

func TestRequestCodeReportsAFailedMail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Sender.SetError(errors.New("connection refused"))

	apitest.RequireError(t, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, requestCode(server))
}

func TestRequestCodeDoesNotCountFailedMailsAgainstTheLimits(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Sender.SetError(errors.New("connection refused"))
	for range 5 {
		requestCode(server)
	}
	server.Sender.SetError(nil)

	apitest.RequireStatus(t, http.StatusNoContent, requestCode(server))
}
