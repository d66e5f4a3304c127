package auth_test

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func verifyCode(server *apitest.Server, code string) apitest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/verify", api.VerifyRequest{Email: address, Code: code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func sendWrongCodes(server *apitest.Server, code string, attemptCount int) {
	for range attemptCount {
		verifyCode(server, getWrongCode(code))
	}
}

// reachFailureLimit fails four times on each of five codes, and returns the last code, which has an attempt left.
func reachFailureLimit(server *apitest.Server) (code string) {
	for range 5 {
		code = server.RequestCode(address)
		sendWrongCodes(server, code, 4)
		server.Clock.Advance(time.Minute)
	}
	return code
}

func sendConcurrently(requestCount int, send func() apitest.Response) []apitest.Response {
	responses := make([]apitest.Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send() })
	}
	requests.Wait()
	return responses
}

// countErrorCodes counts a successful response under the empty code.
func countErrorCodes(t *testing.T, responses []apitest.Response) map[api.ErrorCode]int {
	t.Helper()
	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		var body api.ErrorBody
		require.NoError(t, json.Unmarshal(response.Body, &body))
		counts[body.Code]++
	}
	return counts
}

func TestVerifyCodeCreatesAnAccountWithDefaultSettings(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	request := api.VerifyRequest{Email: address, Code: server.RequestCode(address), Locale: new(api.LocaleDe), Timezone: new("Pacific/Auckland")}

	actual := apitest.DecodeBody[api.Session](t, server.NewClient().Send(http.MethodPost, "/auth/verify", request))

	expected := api.Settings{
		ReminderTime:    "09:00",
		DefaultLeadDays: 14,
		Timezone:        "Pacific/Auckland",
		Locale:          api.LocaleDe,
		EmailReminders:  api.EmailReminderModeWhenInactive,
		UpdatedAt:       time.Unix(0, 0).UTC(),
	}
	assert.Equal(t, expected, actual.Settings)
}

func TestVerifyCodeUsesUTCForAnUnknownTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	request := api.VerifyRequest{Email: address, Code: server.RequestCode(address), Timezone: new("Etc/Unknown")}

	actual := apitest.DecodeBody[api.Session](t, server.NewClient().Send(http.MethodPost, "/auth/verify", request))

	assert.Equal(t, "UTC", actual.Settings.Timezone)
}

func TestVerifyCodeFindsTheAccountFromInputAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn(address).Save(apitest.BuildSettings())
	code := server.RequestCode(address)
	request := api.VerifyRequest{Email: " Mara@Example.com ", Code: code[:3] + " " + code[3:]}

	actual := apitest.DecodeBody[api.Session](t, server.NewClient().Send(http.MethodPost, "/auth/verify", request))

	assert.Equal(t, address, actual.Email)
	assert.Equal(t, apitest.BuildSettings(), actual.Settings)
}

func TestVerifyCodeCountsDownTheRemainingAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	wrongCode := getWrongCode(server.RequestCode(address))

	var actual []int
	for range 5 {
		body := apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeCodeInvalid, verifyCode(server, wrongCode))
		actual = append(actual, *body.AttemptsRemaining)
	}

	assert.Equal(t, []int{4, 3, 2, 1, 0}, actual)
}

func TestVerifyCodeAcceptsTheFifthAttemptInTheLastSecond(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := server.RequestCode(address)
	sendWrongCodes(server, code, 4)
	server.Clock.Advance(10*time.Minute - time.Second)

	apitest.RequireStatus(t, http.StatusOK, verifyCode(server, code))
}

func TestVerifyCodeRefusesACorrectCodeThatIsNoLongerValid(t *testing.T) {
	t.Parallel()
	for name, invalidateCode := range map[string]func(*apitest.Server, string){
		"after 10 minutes": func(server *apitest.Server, _ string) { server.Clock.Advance(10 * time.Minute) },
		"after 5 failures": func(server *apitest.Server, code string) { sendWrongCodes(server, code, 5) },
		"after its use":    func(server *apitest.Server, code string) { verifyCode(server, code) },
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.StartServer(t)
			code := server.RequestCode(address)
			invalidateCode(server, code)

			apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeCodeExpired, verifyCode(server, code))
		})
	}
}

func TestVerifyCodeRefusesTheCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := server.RequestCode("ben@example.com")

	apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeCodeExpired, verifyCode(server, code))
}

func TestVerifyCodeAcceptsANewCodeAfterAnExhaustedOne(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sendWrongCodes(server, server.RequestCode(address), 5)
	server.Clock.Advance(time.Minute)

	apitest.RequireStatus(t, http.StatusOK, verifyCode(server, server.RequestCode(address)))
}

func TestVerifyCodeComparesFiveOf50ConcurrentWrongCodes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	wrongCode := getWrongCode(server.RequestCode(address))

	responses := sendConcurrently(50, func() apitest.Response { return verifyCode(server, wrongCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeCodeInvalid: 5, api.ErrorCodeCodeExpired: 45}, countErrorCodes(t, responses))
}

func TestVerifyCodeAcceptsOneOf50ConcurrentCorrectCodes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := server.RequestCode(address)

	responses := sendConcurrently(50, func() apitest.Response { return verifyCode(server, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeCodeExpired: 49}, countErrorCodes(t, responses))
}

func TestTwentyFailuresInvalidateTheCurrentCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := reachFailureLimit(server)

	apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeCodeExpired, verifyCode(server, code))
}

func TestTwentyFailuresBlockNewCodesForTheRestOfTheDay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	reachFailureLimit(server)
	server.Clock.Set(apitest.StartTime.Add(23 * time.Hour))

	requireRetryDelay(t, time.Hour, requestCode(server))
}

func TestTwentyFailuresExpireAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	reachFailureLimit(server)
	server.Clock.Set(apitest.StartTime.Add(24 * time.Hour))

	apitest.RequireStatus(t, http.StatusOK, verifyCode(server, server.RequestCode(address)))
}
