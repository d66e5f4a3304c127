package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const (
	address      = "mara@example.com"
	otherAddress = "ben@example.com"
)

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).NewClient().Send(http.MethodGet, "/health", nil)

	apitest.RequireStatus(t, http.StatusNoContent, response)
}

func TestUnknownRouteGetsAJSONError(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).NewClient().Send(http.MethodGet, "/contacts", nil)

	apitest.RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound, response)
}

func TestBodyThatIsNotAJSONObjectIsMalformed(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	for name, body := range map[string]string{"empty": "", "truncated": `{"changes": [`, "array": "[]", "form": "changes=1"} {
		t.Run(name, func(t *testing.T) {
			response := client.Send(http.MethodPut, "/sync", []byte(body))

			apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeMalformedRequest, response)
		})
	}
}

func TestDecodeErrorNamesTheField(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	for _, testCase := range []struct{ method, path, body, expectedField string }{
		{http.MethodPost, "/auth/code", `{"email": 7}`, "email"},
		{http.MethodPut, "/sync", `{}`, "changes"},
		{http.MethodGet, "/sync?cursor=first", "", "cursor"},
		{http.MethodGet, "/unsubscribe", "", "token"},
	} {
		t.Run(testCase.expectedField, func(t *testing.T) {
			response := client.Send(testCase.method, testCase.path, []byte(testCase.body))

			actual := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
			assert.Equal(t, &testCase.expectedField, actual.Field)
		})
	}
}

func buildPaddedBody(byteCount int) []byte {
	const body = `{"changes": []}`
	return []byte(strings.Repeat(" ", byteCount-len(body)) + body)
}

func TestBodyOf4MiBIsAccepted(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).SignIn(address).Send(http.MethodPut, "/sync", buildPaddedBody(4<<20))

	apitest.RequireStatus(t, http.StatusOK, response)
}

func TestLargerBodyIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).SignIn(address).Send(http.MethodPut, "/sync", buildPaddedBody(4<<20+1))

	actual := apitest.RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorCodeLimitExceeded, response)
	assert.Equal(t, new(4<<20), actual.Limit)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	client.Save(apitest.BuildContact(), apitest.BuildContact(), apitest.BuildContact(), apitest.BuildContact())

	response := client.Send(http.MethodGet, "/sync", nil)

	assert.True(t, response.WasCompressed)
}

func TestPersonalDataIsNotCacheable(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).SignIn(address).Send(http.MethodGet, "/sync", nil)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestDatabaseErrorIsNeitherRevealedNorReportedAsUnauthorized(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	server.ExecuteSQL("ALTER TABLE sessions RENAME TO unavailable_sessions")

	response := client.Send(http.MethodGet, "/sync", nil)

	actual := apitest.RequireError(t, http.StatusInternalServerError, api.ErrorCodeInternalError, response)
	assert.NotContains(t, actual.Message, "session")
}
