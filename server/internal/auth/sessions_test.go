package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const (
	day            = 24 * time.Hour
	cleanupJobName = "delete expired codes and sessions"
)

func requireUnauthorized(t *testing.T, client *apitest.Client) {
	t.Helper()
	apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized, client.Send(http.MethodGet, "/sync", nil))
}

func registerDeviceToken(client *apitest.Client, token string) apitest.Response {
	return client.Send(http.MethodPut, "/device-token", api.DeviceToken{Token: token, Platform: api.PlatformIos})
}

func TestTokenExpiresAfter400Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)

	server.Clock.Advance(400 * day)

	requireUnauthorized(t, client)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	validToken, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret of at least 32 bytes"),
		jwt.SigningMethodHS512: []byte(server.Config.JWTSecret),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		t.Run(method.Alg(), func(t *testing.T) {
			client.Token, err = jwt.NewWithClaims(method, validToken.Claims).SignedString(key)
			require.NoError(t, err)

			requireUnauthorized(t, client)
		})
	}
}

func TestPullDoesNotRenewATokenOnItsFirstDay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	server.Clock.Advance(day)

	assert.Nil(t, client.Pull(0).RenewedToken)
}

func TestRenewedTokenOutlivesTheFirstToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	server.Clock.Advance(399 * day)
	client.Token = *client.Pull(0).RenewedToken

	server.Clock.Advance(399 * day)
	require.NoError(t, server.RunJob(cleanupJobName))

	apitest.RequireStatus(t, http.StatusOK, client.Send(http.MethodGet, "/sync", nil))
}

func TestRevokeSessionEndsOnlyTheCallingSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstPhone, secondPhone := server.SignIn(address), server.SignIn(address)

	apitest.RequireStatus(t, http.StatusNoContent, firstPhone.Send(http.MethodDelete, "/auth/session", nil))

	requireUnauthorized(t, firstPhone)
	apitest.RequireStatus(t, http.StatusOK, secondPhone.Send(http.MethodGet, "/sync", nil))
}

func TestRevokeSessionDeletesItsDeviceToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	apitest.RequireStatus(t, http.StatusNoContent, registerDeviceToken(client, "first"))

	client.Send(http.MethodDelete, "/auth/session", nil)

	assert.Zero(t, server.CountRows("device_tokens"))
}

func TestUserMissingFromARestoredDatabaseIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)

	server.ExecuteSQL("DELETE FROM users")

	requireUnauthorized(t, client)
}

func TestRegisterDeviceTokenReplacesTheTokenOfTheSession(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	registerDeviceToken(client, "first")

	registerDeviceToken(client, "second")

	assert.Equal(t, []api.DeviceToken{{Token: "second", Platform: api.PlatformIos}}, client.Export().DeviceTokens)
}

func TestRegisterDeviceTokenNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	for expectedField, deviceToken := range map[string]api.DeviceToken{
		"token":    {Token: strings.Repeat("a", 4097), Platform: api.PlatformIos},
		"platform": {Token: "first", Platform: "web"},
	} {
		t.Run(expectedField, func(t *testing.T) {
			response := client.Send(http.MethodPut, "/device-token", deviceToken)

			actual := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
			assert.Equal(t, &expectedField, actual.Field)
		})
	}
}

func TestCleanupDeletesEachRowAtTheEndOfItsLifetime(t *testing.T) {
	t.Parallel()
	for table, lifetime := range map[string]time.Duration{"sign_in_codes": day, "sessions": 400 * day, "deleted_account_sessions": 400 * day} {
		t.Run(table, func(t *testing.T) {
			server := apitest.StartServer(t)
			server.SignIn(address)
			server.SignIn("ben@example.com").Send(http.MethodDelete, "/account", nil)

			var actualRowCounts []int
			for _, age := range []time.Duration{lifetime - time.Second, lifetime} {
				server.Clock.Set(apitest.StartTime.Add(age))
				require.NoError(t, server.RunJob(cleanupJobName))
				actualRowCounts = append(actualRowCounts, server.CountRows(table))
			}

			assert.Equal(t, []int{1, 0}, actualRowCounts)
		})
	}
}
