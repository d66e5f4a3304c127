package datasync_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

type fields = map[string]any

type jsonChange struct {
	Type   string `json:"type"`
	Record fields `json:"record"`
}

// overrideFields returns the change for record with JSON values that the Go types could not hold.
func overrideFields(t *testing.T, record any, overrides fields) jsonChange {
	t.Helper()
	var change jsonChange
	require.NoError(t, json.Unmarshal(encodeJSON(t, apitest.BuildChange(record)), &change))
	maps.Copy(change.Record, overrides)
	return change
}

func TestPushNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	settings, contact := apitest.BuildSettings(), apitest.BuildContact()
	occasion, note := apitest.BuildOccasion(f.contact.ID), apitest.BuildNote(f.contact.ID)
	gift, override := apitest.BuildGift(f.contact.ID), apitest.BuildReminderOverride(f.contact.ID)
	tombstone := apitest.BuildTombstone(api.DeletableRecordTypeNote, note.ID)

	for _, testCase := range []struct {
		name          string
		record        any
		overrides     fields
		expectedField string
	}{
		{"settings with an id", settings, fields{"id": uuid.New()}, "id"},
		{"hour 24", settings, fields{"reminder_time": "24:00"}, "reminder_time"},
		{"negative default lead days", settings, fields{"default_lead_days": -1}, "default_lead_days"},
		{"unknown zone", settings, fields{"timezone": "Europe/Atlantis"}, "timezone"},
		{"zone of the host", settings, fields{"timezone": "Local"}, "timezone"},
		{"unknown locale", settings, fields{"locale": "fr"}, "locale"},
		{"unknown mail mode", settings, fields{"email_reminders": "weekly"}, "email_reminders"},
		{"malformed UUID", contact, fields{"id": "7"}, "id"},
		{"nil UUID", contact, fields{"id": uuid.Nil}, "id"},
		{"blank name", contact, fields{"name": "  "}, "name"},
		{"name of 81 code points", contact, fields{"name": strings.Repeat("a", 81)}, "name"},
		{"number as name", contact, fields{"name": 7}, "name"},
		{"unknown relation", contact, fields{"relation": "neighbour"}, "relation"},
		{"31 April", contact, fields{"birth_day": 31, "birth_month": 4}, "birth_day"},
		{"29 February 1991", contact, fields{"birth_day": 29, "birth_month": 2, "birth_year": 1991}, "birth_day"},
		{"month 13", contact, fields{"birth_day": 1, "birth_month": 13}, "birth_month"},
		{"day without month", contact, fields{"birth_day": 1}, "birth_month"},
		{"year without day", contact, fields{"birth_year": 1990}, "birth_day"},
		{"future birth date", contact, fields{"birth_day": 22, "birth_month": 4, "birth_year": 2026}, "birth_year"},
		{"unknown interest", contact, fields{"interests": []string{"knitting"}}, "interests"},
		{"repeated interest", contact, fields{"interests": []string{"tea", "tea"}}, "interests"},
		{"null interests", contact, fields{"interests": nil}, "interests"},
		{"unsupported call frequency", contact, fields{"call_frequency_days": 10}, "call_frequency_days"},
		{"text as address", contact, fields{"address": "Berlin"}, "address"},
		{"address without a city", contact, fields{"address": fields{"street": "", "postcode": "", "country": ""}}, "address.city"},
		{"NUL in an address", contact, fields{"address": api.Address{Street: "\x00"}}, "address.street"},
		{"empty phone", contact, fields{"phone": ""}, "phone"},
		{"null as boolean", contact, fields{"reminders_paused": nil}, "reminders_paused"},
		{"year 10000 in UTC", contact, fields{"created_at": "9999-12-31T23:59:59-01:00"}, "created_at"},
		{"timestamp without a zone", contact, fields{"updated_at": "2026-04-20T10:00:00"}, "updated_at"},
		{"unknown kind", occasion, fields{"kind": "holiday"}, "kind"},
		{"30 February", occasion, fields{"date": "2026-02-30"}, "date"},
		{"year 1899", occasion, fields{"date": "1899-12-31"}, "date"},
		{"year despite has_year false", occasion, fields{"has_year": false}, "date"},
		{"61 lead days", occasion, fields{"lead_days": 61}, "lead_days"},
		{"fractional lead days", occasion, fields{"lead_days": 1.5}, "lead_days"},
		{"note of 2001 code points", note, fields{"body": strings.Repeat("a", 2001)}, "body"},
		{"NUL in a note", note, fields{"body": "a\x00b"}, "body"},
		{"price beyond 32 bits", gift, fields{"price_cents": 3_000_000_000}, "price_cents"},
		{"unknown gift status", gift, fields{"status": "lost"}, "status"},
		{"snooze without a date", override, fields{"status": "snoozed"}, "snoozed_until"},
		{"tombstone for settings", tombstone, fields{"record_type": "settings"}, "record_type"},
		{"tombstone with a malformed UUID", tombstone, fields{"id": "7"}, "id"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			response := f.client.Push(overrideFields(t, testCase.record, testCase.overrides))

			actual := requireRejection(t, api.ErrorCodeInvalidField, response.Results[0])
			assert.Equal(t, testCase.expectedField, *actual.Field)
		})
	}
}

func TestPushRequiresEveryFieldOfEveryRecordType(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tombstone := apitest.BuildTombstone(api.DeletableRecordTypeNote, uuid.New())
	for _, record := range append(buildChildren(f.contact.ID), apitest.BuildSettings(), apitest.BuildContact(), tombstone) {
		for field := range overrideFields(t, record, nil).Record {
			t.Run(fmt.Sprintf("%T without %s", record, field), func(t *testing.T) {
				change := overrideFields(t, record, nil)
				delete(change.Record, field)

				actual := requireRejection(t, api.ErrorCodeInvalidField, f.client.Push(change).Results[0])

				assert.Equal(t, field+" is required", actual.Message)
			})
		}
	}
}

func TestPushRejectsOnlyTheChangeThatIsNotARecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, change := range []string{`null`, `7`, `[]`, `{}`, `{"type": "note"}`, `{"type": 7, "record": {}}`, `{"type": "pet", "record": {}}`} {
		t.Run(change, func(t *testing.T) {
			response := f.client.Push(json.RawMessage(change), apitest.BuildContact())

			assert.Equal(t, []api.ChangeStatus{api.ChangeStatusRejected, api.ChangeStatusApplied}, getStatuses(response))
		})
	}
}

func TestPushAcceptsContactsAtTheBoundaries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for name, overrides := range map[string]fields{
		"80 code points starting with an emoji": {"name": "🎂" + strings.Repeat("ö", 79)},
		"29 February without a year":            {"birth_day": 29, "birth_month": 2},
		"born on 1 January 1900":                {"birth_day": 1, "birth_month": 1, "birth_year": 1900},
		"born today in UTC+14":                  {"birth_day": 21, "birth_month": 4, "birth_year": 2026},
		"timestamp with an offset":              {"updated_at": "2026-04-20T12:00:00.000+02:00"},
		"field of a newer app version":          {"nickname": "Anni"},
	} {
		t.Run(name, func(t *testing.T) {
			response := f.client.Push(overrideFields(t, apitest.BuildContact(), overrides))

			assert.Equal(t, api.ChangeResult{Status: api.ChangeStatusApplied}, response.Results[0])
		})
	}
}
