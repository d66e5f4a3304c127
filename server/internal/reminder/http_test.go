package reminder_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/email"
)

// signInWithBirthday signs in, saves a contact and uploads its birthday reminder.
func signInWithBirthday(t *testing.T, server *apitest.Server, scheduledUntil *time.Time) (*apitest.Client, api.Contact) {
	t.Helper()
	client := server.SignIn("mara@example.com")
	contact := apitest.BuildContact()
	contact.ID = contactID
	schedule := buildSchedule(scheduledUntil, buildBirthday())
	schedule.Revision = client.Save(contact)
	apitest.RequireStatus(t, http.StatusNoContent, client.Send(http.MethodPut, "/reminders", schedule))
	return client, contact
}

// runMailJob returns the messages that the job sends at now.
func runMailJob(t *testing.T, server *apitest.Server, now time.Time) []email.Message {
	t.Helper()
	previousCount := len(server.Sender.Messages())
	server.Clock.Set(now)
	require.NoError(t, server.RunJob("send reminder mails"))
	return server.Sender.Messages()[previousCount:]
}

// receiveUnsubscribePath returns the path and query of the link in the birthday mail.
func receiveUnsubscribePath(t *testing.T, server *apitest.Server) string {
	t.Helper()
	link := strings.Trim(runMailJob(t, server, birthdayTime)[0].Headers["List-Unsubscribe"], "<>")
	return strings.TrimPrefix(link, server.URL)
}

func TestStaleRevisionReturns409(t *testing.T) {
	t.Parallel()
	client, _ := signInWithBirthday(t, apitest.StartServer(t), nil)

	response := client.Send(http.MethodPut, "/reminders", buildSchedule(nil))

	apitest.RequireError(t, http.StatusConflict, api.ErrorCodeRevisionStale, response)
}

func TestRenewalWithoutScheduleReturns409(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn("mara@example.com")

	response := client.Send(http.MethodPut, "/reminders/coverage", buildCoverage(nil))

	apitest.RequireError(t, http.StatusConflict, api.ErrorCodeScheduleOutdated, response)
}

func TestRenewalStoresCoverageOfCallingSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, _ := signInWithBirthday(t, server, nil)

	response := client.Send(http.MethodPut, "/reminders/coverage", buildCoverage(&birthdayTime))

	apitest.RequireStatus(t, http.StatusNoContent, response)
	assert.Empty(t, runMailJob(t, server, birthdayTime))
}

func TestSignOutEndsCoverage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, _ := signInWithBirthday(t, server, &birthdayTime)

	client.Send(http.MethodDelete, "/auth/session", nil)

	assert.Len(t, runMailJob(t, server, birthdayTime), 1)
}

func TestDeletedContactCausesNoMailBeforeNextUpload(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, contact := signInWithBirthday(t, server, nil)

	client.Save(apitest.BuildTombstone(api.DeletableRecordTypeContact, contact.ID))

	assert.Empty(t, runMailJob(t, server, birthdayTime))
}

func TestPausedContactCausesNoMailBeforeNextUpload(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, contact := signInWithBirthday(t, server, nil)
	contact.RemindersPaused = true
	contact.UpdatedAt = contact.UpdatedAt.Add(time.Second)

	client.Save(contact)

	assert.Empty(t, runMailJob(t, server, birthdayTime))
}

func TestFailedMailIsLoggedWithoutPersonalData(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	signInWithBirthday(t, server, nil)
	server.Sender.SetError(errors.New("SMTP server unavailable"))

	runMailJob(t, server, birthdayTime)

	require.Contains(t, server.ReadLog(), "SMTP server unavailable")
	assert.NotRegexp(t, "mara|Anna", server.ReadLog())
}

func TestOpeningUnsubscribeLinkShowsFormAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, _ := signInWithBirthday(t, server, nil)

	response := server.NewClient().Send(http.MethodGet, receiveUnsubscribePath(t, server), nil)

	assert.Contains(t, string(response.Body), `<form method="post"`)
	assert.Equal(t, api.EmailReminderModeWhenInactive, client.Pull(0).Settings.EmailReminders)
}

func TestOneClickUnsubscribeReachesPhoneAsNewRevision(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, _ := signInWithBirthday(t, server, nil)
	cursor := client.Pull(0).Cursor

	response := server.NewClient().Send(http.MethodPost, receiveUnsubscribePath(t, server), []byte("List-Unsubscribe=One-Click"))

	apitest.RequireStatus(t, http.StatusOK, response)
	assert.Equal(t, api.EmailReminderModeNever, client.Pull(cursor).Settings.EmailReminders)
}

func TestUnsubscribeKeepsSettingsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	otherClient := server.SignIn("otto@example.com")
	signInWithBirthday(t, server, nil)

	server.NewClient().Send(http.MethodPost, receiveUnsubscribePath(t, server), nil)

	assert.Equal(t, api.EmailReminderModeWhenInactive, otherClient.Pull(0).Settings.EmailReminders)
}

func TestUnsubscribeLinkShowsResultOnceUnsubscribed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	signInWithBirthday(t, server, nil)
	path := receiveUnsubscribePath(t, server)
	server.NewClient().Send(http.MethodPost, path, nil)

	response := server.NewClient().Send(http.MethodGet, path, nil)

	assert.Contains(t, string(response.Body), "You’re unsubscribed")
}

func TestUnknownUnsubscribeTokenReturns404Page(t *testing.T) {
	t.Parallel()
	browser := apitest.StartServer(t).NewClient()
	for _, method := range []string{http.MethodGet, http.MethodPost} {
		for _, token := range []string{uuid.NewString(), "truncated"} {
			response := browser.Send(method, "/unsubscribe?token="+token, nil)

			apitest.RequireStatus(t, http.StatusNotFound, response)
			assert.Contains(t, string(response.Body), "This link doesn’t work", "%s with token %s", method, token)
		}
	}
}
