package datasync_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestPullReturnsOnlyTheChangesAfterTheCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cursor := f.client.Pull(0).Cursor
	note := apitest.BuildNote(f.contact.ID)
	f.client.Save(note)

	actual := f.client.Pull(cursor)

	assert.Equal(t, []api.Note{note}, actual.Notes)
	assert.Empty(t, actual.Contacts)
	assert.Nil(t, actual.Settings)
}

func TestPullAtTheCurrentRevisionReturnsAnEmptyPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.client.Send(http.MethodGet, "/sync?cursor=2&known_revision=2", nil)

	expected := `{"revision": 2, "cursor": 2, "has_more": false, "contacts": [], "occasions": [],
		"notes": [], "gifts": [], "reminder_overrides": [], "tombstones": []}`
	assert.JSONEq(t, expected, string(actual.Body))
}

func TestSecondPhonePulls5000RecordsInPagesOf2000Revisions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for batch := range slices.Chunk(buildNotes(f.contact.ID, 5000), 150) {
		f.client.Save(batch...)
	}
	secondPhone := f.server.SignIn(address)

	var actualNoteCounts []int
	for page := (api.PullResponse{HasMore: true}); page.HasMore; {
		page = secondPhone.Pull(page.Cursor)
		actualNoteCounts = append(actualNoteCounts, len(page.Notes))
	}

	// The settings and the contact have the first two revisions.
	assert.Equal(t, []int{1998, 2000, 1002}, actualNoteCounts)
}

func TestPullMissesNoRecordDuringConcurrentPushes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := buildNotes(f.contact.ID, 100)
	page := f.client.Pull(0)
	finalRevision := page.Revision + int64(len(expected))
	var pushes sync.WaitGroup
	defer pushes.Wait()
	for notes := range slices.Chunk(expected, 25) {
		pushes.Go(func() {
			for _, note := range notes {
				f.client.Save(note)
			}
		})
	}

	var actual []api.Note
	for page.Cursor < finalRevision && !t.Failed() {
		page = f.client.Pull(page.Cursor)
		actual = append(actual, page.Notes...)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestPullRefusesARevisionThatTheServerDoesNotHave(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, query := range []string{"known_revision=3", "cursor=3"} {
		t.Run(query, func(t *testing.T) {
			response := f.client.Send(http.MethodGet, "/sync?"+query, nil)

			apitest.RequireError(t, http.StatusConflict, api.ErrorCodeRevisionConflict, response)
		})
	}
}

func TestPullRefusesANegativeCursor(t *testing.T) {
	t.Parallel()

	response := newFixture(t).client.Send(http.MethodGet, "/sync?cursor=-1", nil)

	apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
}

func TestPullAcceptsTheRevisionOfAnEarlierPull(t *testing.T) {
	t.Parallel()
	secondPhone := newFixture(t).server.SignIn(address)
	revision := secondPhone.Pull(0).Revision

	response := secondPhone.Send(http.MethodGet, fmt.Sprint("/sync?known_revision=", revision), nil)

	apitest.RequireStatus(t, http.StatusOK, response)
}

func TestPullDetectsARestoreAfterAnotherPhoneHasPassedTheLostRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lostRevision := f.client.Save(apitest.BuildNote(f.contact.ID))
	f.server.ExecuteSQL("DELETE FROM notes; UPDATE users SET revision = 2; UPDATE sessions SET known_revision = 2")
	f.server.SignIn(address).Save(buildNotes(f.contact.ID, 5)...)

	response := f.client.Send(http.MethodGet, fmt.Sprint("/sync?known_revision=", lostRevision), nil)

	apitest.RequireError(t, http.StatusConflict, api.ErrorCodeRevisionConflict, response)
}

func TestPushWithTheRevisionOfAnEarlierSessionChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := apitest.BuildPushRequest(apitest.BuildNote(f.contact.ID))
	request["known_revision"] = f.client.Pull(0).Revision

	response := f.server.SignIn(address).Send(http.MethodPut, "/sync", request)

	apitest.RequireError(t, http.StatusConflict, api.ErrorCodeRevisionConflict, response)
	assert.Zero(t, f.server.CountRows("notes"))
}
