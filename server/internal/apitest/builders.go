package apitest

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"dearday/server/internal/api"
)

// BuildDate returns a calendar date.
func BuildDate(year int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// BuildSettings returns valid settings.
func BuildSettings() api.Settings {
	return api.Settings{
		DisplayName:         "Mara Vogel",
		ReminderTime:        "09:00",
		DefaultLeadDays:     14,
		Timezone:            "Europe/Berlin",
		Locale:              api.LocaleEn,
		EmailReminders:      api.EmailReminderModeWhenInactive,
		OnboardingCompleted: true,
		UpdatedAt:           StartTime,
	}
}

// BuildContact returns a valid contact with a new id.
func BuildContact() api.Contact {
	return api.Contact{
		ID:        uuid.New(),
		Name:      "Anna Berger",
		Relation:  api.RelationFriend,
		Interests: []api.Interest{},
		CreatedAt: StartTime,
		UpdatedAt: StartTime,
	}
}

// BuildOccasion returns a valid occasion with a new id.
func BuildOccasion(contactID uuid.UUID) api.Occasion {
	return api.Occasion{
		ID:            uuid.New(),
		ContactID:     contactID,
		Kind:          api.OccasionKindAnniversary,
		Title:         "Wedding day",
		Date:          BuildDate(2016, time.August, 8),
		HasYear:       true,
		RepeatsYearly: true,
		LeadDays:      14,
		UpdatedAt:     StartTime,
	}
}

// BuildNote returns a valid note with a new id.
func BuildNote(contactID uuid.UUID) api.Note {
	return api.Note{ID: uuid.New(), ContactID: contactID, Body: "Would love a yoga mat", CreatedAt: StartTime, UpdatedAt: StartTime}
}

// BuildGift returns a valid gift with a new id.
func BuildGift(contactID uuid.UUID) api.Gift {
	return api.Gift{
		ID:        uuid.New(),
		ContactID: contactID,
		Title:     "Daypack, 18 litres",
		Status:    api.GiftStatusOrdered,
		CreatedAt: StartTime,
		UpdatedAt: StartTime,
	}
}

// BuildReminderOverride returns a valid override of a call reminder.
func BuildReminderOverride(contactID uuid.UUID) api.ReminderOverride {
	return api.ReminderOverride{
		ID:        fmt.Sprintf("call:%s:2026-04-20", contactID),
		ContactID: contactID,
		Status:    api.OverrideStatusDone,
		UpdatedAt: StartTime,
	}
}

// BuildTombstone returns a tombstone that is one second newer than the built records.
func BuildTombstone[ID uuid.UUID | string](recordType api.DeletableRecordType, id ID) api.Tombstone {
	return api.Tombstone{RecordType: recordType, ID: fmt.Sprint(id), UpdatedAt: StartTime.Add(time.Second)}
}

// BuildChange wraps a record of package api as a change. Any other value is returned as it is,
// so that a test can send a malformed change.
func BuildChange(record any) any {
	var changeType string
	switch record.(type) {
	case api.Settings:
		changeType = "settings"
	case api.Contact:
		changeType = "contact"
	case api.Occasion:
		changeType = "occasion"
	case api.Note:
		changeType = "note"
	case api.Gift:
		changeType = "gift"
	case api.ReminderOverride:
		changeType = "reminder_override"
	case api.Tombstone:
		changeType = "tombstone"
	default:
		return record
	}
	return map[string]any{"type": changeType, "record": record}
}

// BuildPushRequest returns the body of PUT /sync for records.
func BuildPushRequest(records ...any) map[string]any {
	changes := make([]any, len(records))
	for index, record := range records {
		changes[index] = BuildChange(record)
	}
	return map[string]any{"changes": changes}
}
