package datasync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

// raiseRevision uses up one revision per inserted row, as a push does.
func (f fixture) raiseRevision(rowCount int) {
	f.server.ExecuteSQL(`UPDATE users SET revision = revision + $2 WHERE id = $1`, f.client.UserID, rowCount)
}

func (f fixture) insertContacts(contactCount int) {
	f.server.ExecuteSQL(`
		INSERT INTO contacts (user_id, id, name, relation, interests, reminders_paused, created_at, updated_at, revision)
		SELECT $1, gen_random_uuid(), 'Anna', 'friend', '{}', false, now(), now(), 1 FROM generate_series(1, $2)`,
		f.client.UserID, contactCount)
	f.raiseRevision(contactCount)
}

func (f fixture) insertNotes(noteCount int) {
	f.server.ExecuteSQL(`
		INSERT INTO notes (user_id, id, contact_id, body, created_at, updated_at, revision)
		SELECT $1, gen_random_uuid(), $2, 'Tea', now(), now(), 1 FROM generate_series(1, $3)`,
		f.client.UserID, f.contact.ID, noteCount)
	f.raiseRevision(noteCount)
}

func (f fixture) insertTombstones(tombstoneCount int) {
	f.server.ExecuteSQL(`
		INSERT INTO tombstones (user_id, id, record_type, updated_at, revision)
		SELECT $1, generate_series(1, $2)::text, 'reminder_override', now(), 1`,
		f.client.UserID, tombstoneCount)
	f.raiseRevision(tombstoneCount)
}

func TestPushAccepts200Changes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Save(buildNotes(f.contact.ID, 200)...)

	assert.Equal(t, 200, f.server.CountRows("notes"))
}

func TestPushRefuses201Changes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.client.Send(http.MethodPut, "/sync", apitest.BuildPushRequest(buildNotes(f.contact.ID, 201)...))

	actual := apitest.RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorCodeLimitExceeded, response)
	assert.Equal(t, new(200), actual.Limit)
}

func TestPushRejectsContact2001(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertContacts(1998)

	response := f.client.Push(apitest.BuildContact(), apitest.BuildContact())

	assert.Equal(t, new(2000), requireRejection(t, api.ErrorCodeLimitExceeded, response.Results[1]).Limit)
	assert.Equal(t, 2000, f.server.CountRows("contacts"))
}

func TestPushRejectsRecord30001(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertNotes(29_998)

	response := f.client.Push(buildNotes(f.contact.ID, 2)...)

	assert.Equal(t, new(30_000), requireRejection(t, api.ErrorCodeLimitExceeded, response.Results[1]).Limit)
	assert.Equal(t, 29_999, f.server.CountRows("notes"))
}

func TestPushAcceptsAnEditAtTheContactLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertContacts(1999)
	f.contact.UpdatedAt = f.contact.UpdatedAt.Add(time.Second)

	response := f.client.Push(apitest.BuildContact(), f.contact)

	assert.Equal(t, []api.ChangeStatus{api.ChangeStatusRejected, api.ChangeStatusApplied}, getStatuses(response))
}

func TestPushAcceptsAContactAfterADeletionAtTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertContacts(1999)

	response := f.client.Push(apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID), apitest.BuildContact())

	assert.Equal(t, []api.ChangeStatus{api.ChangeStatusApplied, api.ChangeStatusApplied}, getStatuses(response))
}

func TestPushAtTheLimitOfRecordsAndTombstones(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	storedNote, deletedNote := apitest.BuildNote(f.contact.ID), apitest.BuildNote(f.contact.ID)
	deletion := apitest.BuildTombstone(api.DeletableRecordTypeNote, deletedNote.ID)
	f.client.Save(storedNote, deletion)
	f.insertTombstones(199_996)
	deletedNote.UpdatedAt = deletion.UpdatedAt.Add(time.Second)
	// The cases share one account, which is slow to fill, and run in this order.
	tests := []struct {
		name     string
		record   any
		expected api.ChangeStatus
	}{
		{"accepts the last key", apitest.BuildNote(f.contact.ID), api.ChangeStatusApplied},
		{"rejects a new record", apitest.BuildNote(f.contact.ID), api.ChangeStatusRejected},
		{"rejects the deletion of an unknown record", apitest.BuildTombstone(api.DeletableRecordTypeNote, uuid.New()), api.ChangeStatusRejected},
		{"accepts an edit", editNote(storedNote, "Coffee", time.Millisecond), api.ChangeStatusApplied},
		{"accepts the restoration of a deleted record", deletedNote, api.ChangeStatusApplied},
		{"accepts the deletion of a stored note", apitest.BuildTombstone(api.DeletableRecordTypeNote, storedNote.ID), api.ChangeStatusApplied},
		{"accepts the deletion of a stored contact", apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID), api.ChangeStatusApplied},
	}
	for _, test := range tests {
		assert.Equal(t, test.expected, f.client.Push(test.record).Results[0].Status, test.name)
	}
}

func TestPushRejectsKey200001(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertTombstones(199_998)

	response := f.client.Push(
		apitest.BuildTombstone(api.DeletableRecordTypeNote, uuid.New()),
		apitest.BuildTombstone(api.DeletableRecordTypeNote, uuid.New()),
	)

	assert.Equal(t, new(200_000), requireRejection(t, api.ErrorCodeLimitExceeded, response.Results[1]).Limit)
	assert.Equal(t, 199_999, f.server.CountRows("tombstones"))
}
