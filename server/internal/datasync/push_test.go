package datasync_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestPushStoresEveryFieldOfEveryRecordType(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	settings := apitest.BuildSettings()
	contact := apitest.BuildContact()
	contact.BirthDay, contact.BirthMonth, contact.BirthYear = new(12), new(5), new(1990)
	contact.Interests = []api.Interest{api.InterestHiking, api.InterestReading}
	contact.CallFrequencyDays, contact.LastCalledAt = new(14), new(apitest.BuildDate(2026, time.April, 1))
	contact.Address = &api.Address{Street: `Gartenstraße 1, "Hinterhaus"`, Postcode: "10115", City: "Berlin", Country: "Deutschland"}
	contact.Phone, contact.AddressBookID, contact.RemindersPaused = new("+49 30 23125000"), new("entry-7"), true
	contact.CreatedAt = apitest.StartTime.Add(-time.Hour)
	occasion := apitest.BuildOccasion(contact.ID)
	note := editNote(apitest.BuildNote(contact.ID), "Tea 🫖\n'); <b>100%</b> \\", time.Millisecond)
	gift := apitest.BuildGift(contact.ID)
	gift.OccasionID, gift.OccurrenceDate = &occasion.ID, new(apitest.BuildDate(2026, time.August, 8))
	gift.ProductID, gift.Partner, gift.PriceCents = new("Gipfelwerk:18"), new("Gipfelwerk"), new(4490)
	override := apitest.BuildReminderOverride(contact.ID)
	override.Status, override.SnoozedUntil = api.OverrideStatusSnoozed, new(apitest.BuildDate(2026, time.April, 23))

	client.Save(settings, contact, occasion, note, gift, override)

	expected := api.PullResponse{
		Revision:          7,
		Cursor:            7,
		Settings:          &settings,
		Contacts:          []api.Contact{contact},
		Occasions:         []api.Occasion{occasion},
		Notes:             []api.Note{note},
		Gifts:             []api.Gift{gift},
		ReminderOverrides: []api.ReminderOverride{override},
		Tombstones:        []api.Tombstone{},
	}
	assert.Equal(t, expected, client.Pull(0))
}

func TestPushReplacesARecordWithANewerVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := apitest.BuildNote(f.contact.ID)
	f.client.Save(note)
	expected := editNote(note, "A thick yoga mat", time.Millisecond)

	f.client.Save(expected)

	assert.Equal(t, []api.Note{expected}, f.client.Pull(0).Notes)
}

func TestPushReturnsTheStoredRecordForAVersionThatIsNotNewer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stored := apitest.BuildNote(f.contact.ID)
	f.client.Save(stored)
	for name, delay := range map[string]time.Duration{"older": -time.Millisecond, "tie": 0, "tie in microseconds": 999 * time.Nanosecond} {
		t.Run(name, func(t *testing.T) {
			response := f.client.Push(editNote(stored, "Outdated", delay))

			assertSupersededBy(t, stored, response.Results[0])
		})
	}
}

func TestPushReplayChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tombstone := apitest.BuildTombstone(api.DeletableRecordTypeNote, uuid.New())
	records := append(buildChildren(f.contact.ID), apitest.BuildSettings(), apitest.BuildContact(), tombstone)
	expectedRevision := f.client.Save(records...)

	response := f.client.Push(records...)

	assert.Equal(t, expectedRevision, response.Revision)
	for index, record := range records {
		assertSupersededBy(t, record, response.Results[index])
	}
}

func TestPushComparesVersionsOfOneRecordWithinARequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := apitest.BuildNote(f.contact.ID)
	newest := editNote(note, "Newest", 2*time.Second)

	response := f.client.Push(note, newest, editNote(note, "Older", time.Second))

	assertSupersededBy(t, newest, response.Results[2])
}

func TestPushAppliesTheChangesAroundARejectedOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, last := apitest.BuildNote(f.contact.ID), apitest.BuildNote(f.contact.ID)

	response := f.client.Push(first, editNote(apitest.BuildNote(f.contact.ID), "", 0), last)

	assert.Equal(t, []api.ChangeStatus{api.ChangeStatusApplied, api.ChangeStatusRejected, api.ChangeStatusApplied}, getStatuses(response))
	assert.Equal(t, []api.Note{first, last}, f.client.Pull(0).Notes)
}

func TestPushRejectsTheChildrenOfAnUnknownContact(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.client.Push(buildChildren(uuid.New())...)

	require.Len(t, response.Results, 4)
	for _, result := range response.Results {
		requireRejection(t, api.ErrorCodeContactMissing, result)
	}
}

func TestPushAcceptsATimestampFiveMinutesAhead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.client.Push(editNote(apitest.BuildNote(f.contact.ID), "Tea", 5*time.Minute))

	assert.Equal(t, api.ChangeStatusApplied, response.Results[0].Status)
}

func TestPushRejectsALaterTimestampAndReportsTheServerTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.client.Push(editNote(apitest.BuildNote(f.contact.ID), "Tea", 5*time.Minute+time.Millisecond))

	requireRejection(t, api.ErrorCodeClockSkew, response.Results[0])
	assert.Equal(t, f.server.Clock.Now(), response.ServerTime)
}

func TestPushStoresNothingWhenOneWriteFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.client.Pull(0)
	f.server.ExecuteSQL("ALTER TABLE gifts ADD CHECK (false)")

	response := f.client.Send(http.MethodPut, "/sync", apitest.BuildPushRequest(buildChildren(f.contact.ID)...))

	apitest.RequireError(t, http.StatusInternalServerError, api.ErrorCodeInternalError, response)
	assert.Equal(t, expected, f.client.Pull(0))
}

func TestConcurrentPushesKeepTheNewestVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := apitest.BuildNote(f.contact.ID)

	var pushes sync.WaitGroup
	for index := range 20 {
		pushes.Go(func() { f.client.Push(editNote(note, fmt.Sprint("Edit ", index), time.Duration(index)*time.Second)) })
	}
	pushes.Wait()

	assert.Equal(t, "Edit 19", f.client.Pull(0).Notes[0].Body)
}
