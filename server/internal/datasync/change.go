package datasync

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/validate"
)

const maxClockSkew = 5 * time.Minute

type recordType string

const (
	typeSettings         recordType = "settings"
	typeContact          recordType = "contact"
	typeOccasion         recordType = "occasion"
	typeNote             recordType = "note"
	typeGift             recordType = "gift"
	typeReminderOverride recordType = "reminder_override"
	typeTombstone        recordType = "tombstone"
)

// recordKey identifies a record of one user. A tombstone has the key of the record that it deletes.
type recordKey struct {
	recordType recordType
	id         string
}

// change is a record or tombstone with the fields that decide whether it is stored.
type change struct {
	key recordKey
	// contactID is the parent of an occasion, note, gift or reminder override, and otherwise empty.
	contactID  string
	isDeletion bool
	updatedAt  time.Time
	// record is a value of one of the seven record types of package api.
	record any
	// err is the reason for rejecting the change.
	err error
}

func newChange(record any) change {
	result := change{record: record}
	switch record := record.(type) {
	case api.Settings:
		result.key = recordKey{recordType: typeSettings}
		result.updatedAt = record.UpdatedAt
	case api.Contact:
		result.key = recordKey{typeContact, record.ID.String()}
		result.updatedAt = record.UpdatedAt
	case api.Occasion:
		result.setChild(recordKey{typeOccasion, record.ID.String()}, record.ContactID, record.UpdatedAt)
	case api.Note:
		result.setChild(recordKey{typeNote, record.ID.String()}, record.ContactID, record.UpdatedAt)
	case api.Gift:
		result.setChild(recordKey{typeGift, record.ID.String()}, record.ContactID, record.UpdatedAt)
	case api.ReminderOverride:
		result.setChild(recordKey{typeReminderOverride, record.ID}, record.ContactID, record.UpdatedAt)
	case api.Tombstone:
		result.key = getTombstoneKey(record)
		result.isDeletion = true
		result.updatedAt = record.UpdatedAt
	default:
		panic(fmt.Sprintf("unsupported record type %T", record))
	}
	// PostgreSQL stores microseconds. With more precision, a replay would be newer than its stored copy.
	result.updatedAt = result.updatedAt.Truncate(time.Microsecond)
	return result
}

func (c *change) setChild(key recordKey, contactID uuid.UUID, updatedAt time.Time) {
	c.key = key
	c.contactID = contactID.String()
	c.updatedAt = updatedAt
}

func getTombstoneKey(tombstone api.Tombstone) recordKey {
	key := recordKey{recordType(tombstone.RecordType), tombstone.ID}
	// Keys are compared as text, so a UUID needs its canonical form.
	if id, err := uuid.Parse(key.id); err == nil && key.recordType != typeReminderOverride {
		key.id = id.String()
	}
	return key
}

// newValidatedChange returns the change for record, with err set if record is invalid.
func newValidatedChange(record any, now time.Time) change {
	result := newChange(record)
	result.err = cmp.Or(validateRecord(record, now), validateUpdatedAt(result.updatedAt, now))
	return result
}

// validateUpdatedAt rejects a future timestamp. Clamping it would let a replay overwrite a later edit.
func validateUpdatedAt(updatedAt, now time.Time) error {
	if updatedAt.After(now.Add(maxClockSkew)) {
		clockSkew := apierror.New(api.ErrorCodeClockSkew, "updated_at is more than %v ahead of the server's time", maxClockSkew)
		clockSkew.Field = new("updated_at")
		return clockSkew
	}
	return validate.Time("updated_at", updatedAt)
}
