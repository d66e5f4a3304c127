package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

type routeRequest struct {
	path           string
	body           any
	expectedStatus int
}

// buildRequestsWithForeignIDs returns, for each authenticated route, a request that reuses the ids in foreign.
func buildRequestsWithForeignIDs(foreign api.AccountExport) map[string]routeRequest {
	contactID := foreign.Contacts[0].ID
	laterTime := apitest.StartTime.Add(time.Millisecond)

	contact, note, gift := foreign.Contacts[0], foreign.Notes[0], foreign.Gifts[0]
	contact.Name, contact.UpdatedAt = "Overwritten", laterTime
	note.Body, note.UpdatedAt = "Overwritten", laterTime
	gift.Title, gift.UpdatedAt = "Overwritten", laterTime
	// An outdated version would be answered with the stored one.
	outdatedContact := contact
	outdatedContact.UpdatedAt = apitest.StartTime.Add(-time.Hour)
	push := apitest.BuildPushRequest(
		outdatedContact, contact, note,
		apitest.BuildTombstone(api.DeletableRecordTypeOccasion, foreign.Occasions[0].ID),
		apitest.BuildTombstone(api.DeletableRecordTypeNote, note.ID),
		apitest.BuildTombstone(api.DeletableRecordTypeGift, gift.ID),
		apitest.BuildTombstone(api.DeletableRecordTypeReminderOverride, foreign.ReminderOverrides[0].ID),
		apitest.BuildTombstone(api.DeletableRecordTypeContact, contactID),
	)

	schedule := apitest.BuildSchedule(contactID, 1)
	schedule.Coverage.ScheduledUntil = nil
	schedule.Reminders[0].Text = "Overwritten"
	feedback := api.FeedbackRequest{ID: &foreign.Feedback[0].ID, Body: "Overwritten"}

	return map[string]routeRequest{
		"DELETE /account":            {"/account", nil, http.StatusNoContent},
		"DELETE /auth/session":       {"/auth/session", nil, http.StatusNoContent},
		"GET /account/export":        {"/account/export", nil, http.StatusOK},
		"GET /products":              {"/products?contact_id=" + contactID.String(), nil, http.StatusOK},
		"GET /products/{product_id}": {"/products/" + foreign.SuggestionViews[0].ProductID, nil, http.StatusNotFound},
		"GET /sync":                  {"/sync", nil, http.StatusOK},
		"POST /feedback":             {"/feedback", feedback, http.StatusNoContent},
		"POST /gifts":                {"/gifts", gift, http.StatusUnprocessableEntity},
		"PUT /device-token":          {"/device-token", foreign.DeviceTokens[0], http.StatusNoContent},
		"PUT /reminders":             {"/reminders", schedule, http.StatusNoContent},
		"PUT /reminders/coverage":    {"/reminders/coverage", schedule.Coverage, http.StatusConflict},
		"PUT /sync":                  {"/sync", push, http.StatusOK},
	}
}

func TestSecondUserNeitherReadsNorChangesDataOnAnyRoute(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstUser := server.SignIn(address)
	personalTexts := firstUser.PopulateAccount()
	expected := firstUser.Export()
	requests := buildRequestsWithForeignIDs(expected)

	for index, route := range apitest.ListAuthenticatedRoutes(t) {
		t.Run(route, func(t *testing.T) {
			require.Contains(t, requests, route, "add the route to buildRequestsWithForeignIDs")
			method, _, _ := strings.Cut(route, " ")
			secondUser := server.SignIn(fmt.Sprintf("ben%d@example.com", index))

			response := secondUser.Send(method, requests[route].path, requests[route].body)

			apitest.RequireStatus(t, requests[route].expectedStatus, response)
			assertContainsNone(t, string(response.Body), append(personalTexts, address))
			assert.Equal(t, expected, firstUser.Export())
		})
	}
}

func TestEveryAuthenticatedRouteRefusesAMissingOrRevokedToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	signedOut := server.SignIn(address)
	signedOut.Send(http.MethodDelete, "/auth/session", nil)

	for _, route := range apitest.ListAuthenticatedRoutes(t) {
		method, path, _ := strings.Cut(route, " ")
		for tokenState, client := range map[string]*apitest.Client{"missing": server.NewClient(), "revoked": signedOut} {
			t.Run(route+" "+tokenState, func(t *testing.T) {
				apitest.RequireError(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized, client.Send(method, path, nil))
			})
		}
	}
}

func assertContainsNone(t *testing.T, text string, forbiddenTexts []string) {
	t.Helper()
	for _, forbiddenText := range forbiddenTexts {
		assert.NotContains(t, text, forbiddenText)
	}
}
