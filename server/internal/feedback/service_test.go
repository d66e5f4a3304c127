package feedback_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const address = "mara@example.com"

func sendFeedback(client *apitest.Client, request api.FeedbackRequest) apitest.Response {
	return client.Send(http.MethodPost, "/feedback", request)
}

// reachRateLimit returns the last request that was stored.
func reachRateLimit(t *testing.T, client *apitest.Client) (request api.FeedbackRequest) {
	t.Helper()
	for range 5 {
		request = api.FeedbackRequest{ID: new(uuid.New()), Body: "Thank you"}
		apitest.RequireStatus(t, http.StatusNoContent, sendFeedback(client, request))
	}
	return request
}

func TestFeedbackIsStoredAsSent(t *testing.T) {
	t.Parallel()
	for name, request := range map[string]api.FeedbackRequest{
		"without diagnostics": {Body: "Thank you"},
		"with diagnostics":    {Body: "Thank you", Diagnostics: &api.Diagnostics{AppVersion: "1.0.0", ContactCount: 20}},
		"2,000 code points":   {Body: strings.Repeat("🎂", 2000)},
	} {
		t.Run(name, func(t *testing.T) {
			client := apitest.StartServer(t).SignIn(address)
			request.ID = new(uuid.New())

			sendFeedback(client, request)

			expected := api.ExportedFeedback{ID: *request.ID, Body: request.Body, Diagnostics: request.Diagnostics, CreatedAt: apitest.StartTime}
			assert.Equal(t, []api.ExportedFeedback{expected}, client.Export().Feedback)
		})
	}
}

func TestInvalidFeedbackNamesTheField(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	for _, testCase := range []struct {
		name          string
		request       api.FeedbackRequest
		expectedField string
	}{
		{"blank", api.FeedbackRequest{Body: " \n"}, "body"},
		{"2,001 code points", api.FeedbackRequest{Body: strings.Repeat("a", 2001)}, "body"},
		{"NUL in diagnostics", api.FeedbackRequest{Body: "Hello", Diagnostics: &api.Diagnostics{Locale: "\x00"}}, "diagnostics.locale"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			response := sendFeedback(client, testCase.request)

			actual := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
			assert.Equal(t, &testCase.expectedField, actual.Field)
		})
	}
}

func TestRepeatedIDSucceedsWithoutARowEvenAtTheRateLimit(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	request := reachRateLimit(t, client)

	response := sendFeedback(client, request)

	apitest.RequireStatus(t, http.StatusNoContent, response)
	assert.Len(t, client.Export().Feedback, 5)
}

func TestSixthFeedbackWithinAnHourIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	reachRateLimit(t, client)
	server.Clock.Advance(59 * time.Minute)

	response := sendFeedback(client, api.FeedbackRequest{Body: "One more"})

	actual := apitest.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited, response)
	assert.Equal(t, new(60), actual.RetryAfterSeconds)
}

func TestRateLimitEndsAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	reachRateLimit(t, client)
	server.Clock.Advance(time.Hour)

	apitest.RequireStatus(t, http.StatusNoContent, sendFeedback(client, api.FeedbackRequest{Body: "One more"}))
}

func TestConcurrentFeedbackStaysWithinTheRateLimit(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { sendFeedback(client, api.FeedbackRequest{Body: "Thank you"}) })
	}
	requests.Wait()

	assert.Len(t, client.Export().Feedback, 5)
}
