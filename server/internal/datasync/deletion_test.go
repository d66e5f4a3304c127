package datasync_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestDeletingAContactLeavesOnlyItsTombstone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.client.Save(buildChildren(f.contact.ID)...)
	tombstone := apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID)

	f.client.Save(tombstone)

	assert.Equal(t, []api.Tombstone{tombstone}, f.client.Pull(0).Tombstones)
	for _, table := range []string{"contacts", "occasions", "notes", "gifts", "reminder_overrides"} {
		assert.Zero(t, f.server.CountRows(table), table)
	}
}

func TestDeletingAChildRemovesItsRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.client.Save(buildChildren(f.contact.ID)...)
	stored := f.client.Pull(0)
	for table, tombstone := range map[string]api.Tombstone{
		"occasions":          apitest.BuildTombstone(api.DeletableRecordTypeOccasion, stored.Occasions[0].ID),
		"notes":              apitest.BuildTombstone(api.DeletableRecordTypeNote, stored.Notes[0].ID),
		"gifts":              apitest.BuildTombstone(api.DeletableRecordTypeGift, stored.Gifts[0].ID),
		"reminder_overrides": apitest.BuildTombstone(api.DeletableRecordTypeReminderOverride, stored.ReminderOverrides[0].ID),
	} {
		t.Run(table, func(t *testing.T) {
			f.client.Save(tombstone)

			assert.Zero(t, f.server.CountRows(table))
		})
	}
}

func TestDeletingAContactWinsOverAStoredNewerEdit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.contact.UpdatedAt = apitest.StartTime.Add(time.Minute)
	f.client.Save(f.contact)

	f.client.Save(apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID))

	assert.Empty(t, f.client.Pull(0).Contacts)
}

func TestContactTombstoneSupersedesLaterEditsAndChildren(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tombstone := apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID)
	f.client.Save(tombstone)
	f.contact.UpdatedAt = tombstone.UpdatedAt.Add(time.Minute)

	response := f.client.Push(append([]any{f.contact}, buildChildren(f.contact.ID)...)...)

	require.Len(t, response.Results, 5)
	for _, result := range response.Results {
		assertSupersededBy(t, tombstone, result)
	}
}

func TestSupersededChildGetsTheContactTombstoneOfTheSameRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := apitest.BuildNote(f.contact.ID)
	f.client.Save(note)
	tombstone := apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID)

	response := f.client.Push(note, tombstone)

	assertSupersededBy(t, tombstone, response.Results[0])
}

func TestNoteDeletedWithItsContactSupersedesNoLaterChangeOfTheRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := editNote(apitest.BuildNote(f.contact.ID), "Edited", time.Minute)
	f.client.Save(note)

	response := f.client.Push(
		apitest.BuildTombstone(api.DeletableRecordTypeContact, f.contact.ID),
		apitest.BuildTombstone(api.DeletableRecordTypeNote, note.ID),
	)

	assert.Equal(t, []api.ChangeStatus{api.ChangeStatusApplied, api.ChangeStatusApplied}, getStatuses(response))
}

func TestTombstoneWithAnUpperCaseIDIsStoredInLowerCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Save(apitest.BuildTombstone(api.DeletableRecordTypeContact, strings.ToUpper(f.contact.ID.String())))

	assert.Equal(t, f.contact.ID.String(), f.client.Pull(0).Tombstones[0].ID)
}

func TestNewerEditRestoresADeletedNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := apitest.BuildNote(f.contact.ID)
	f.client.Save(note, apitest.BuildTombstone(api.DeletableRecordTypeNote, note.ID))
	expected := editNote(note, "Restored", time.Minute)

	f.client.Save(expected)

	actual := f.client.Pull(0)
	assert.Equal(t, []api.Note{expected}, actual.Notes)
	assert.Empty(t, actual.Tombstones)
}

func TestNewerEditSupersedesTheDeletionOfANote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	note := editNote(apitest.BuildNote(f.contact.ID), "Edited", time.Minute)
	f.client.Save(note)

	response := f.client.Push(apitest.BuildTombstone(api.DeletableRecordTypeNote, note.ID))

	assertSupersededBy(t, note, response.Results[0])
}

func TestDeletingABirthdayKeepsTheContactWithTheSameID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	birthday := apitest.BuildOccasion(f.contact.ID)
	birthday.ID, birthday.Kind = f.contact.ID, api.OccasionKindBirthday
	f.client.Save(birthday)

	f.client.Save(apitest.BuildTombstone(api.DeletableRecordTypeOccasion, birthday.ID))

	assert.Equal(t, []api.Contact{f.contact}, f.client.Pull(0).Contacts)
}

func TestGiftOutlivesItsOccasion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	occasion, gift := apitest.BuildOccasion(f.contact.ID), apitest.BuildGift(f.contact.ID)
	gift.OccasionID = &occasion.ID
	f.client.Save(occasion, gift)

	f.client.Save(apitest.BuildTombstone(api.DeletableRecordTypeOccasion, occasion.ID))

	assert.Equal(t, []api.Gift{gift}, f.client.Pull(0).Gifts)
}
