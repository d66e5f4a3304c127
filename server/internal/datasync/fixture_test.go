package datasync_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const address = "mara@example.com"

// fixture is a signed-in user with one stored contact.
type fixture struct {
	server  *apitest.Server
	client  *apitest.Client
	contact api.Contact
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	f := fixture{server: server, client: server.SignIn(address), contact: apitest.BuildContact()}
	f.client.Save(f.contact)
	return f
}

func editNote(note api.Note, body string, delay time.Duration) api.Note {
	note.Body = body
	note.UpdatedAt = note.UpdatedAt.Add(delay)
	return note
}

// buildChildren returns one record of each type that belongs to a contact.
func buildChildren(contactID uuid.UUID) []any {
	return []any{
		apitest.BuildOccasion(contactID),
		apitest.BuildNote(contactID),
		apitest.BuildGift(contactID),
		apitest.BuildReminderOverride(contactID),
	}
}

func buildNotes(contactID uuid.UUID, noteCount int) []any {
	notes := make([]any, noteCount)
	for index := range notes {
		notes[index] = apitest.BuildNote(contactID)
	}
	return notes
}

func getStatuses(response api.PushResponse) []api.ChangeStatus {
	statuses := make([]api.ChangeStatus, len(response.Results))
	for index, result := range response.Results {
		statuses[index] = result.Status
	}
	return statuses
}

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}

func assertSupersededBy(t *testing.T, expectedRecord any, result api.ChangeResult) {
	t.Helper()
	assert.Equal(t, api.ChangeStatusSuperseded, result.Status)
	assert.JSONEq(t, string(encodeJSON(t, apitest.BuildChange(expectedRecord))), string(encodeJSON(t, result.StoredRecord)))
}

func requireRejection(t *testing.T, expectedCode api.ErrorCode, result api.ChangeResult) api.ErrorBody {
	t.Helper()
	require.Equal(t, api.ChangeStatusRejected, result.Status)
	require.Equal(t, expectedCode, result.Error.Code, result.Error.Message)
	return *result.Error
}
