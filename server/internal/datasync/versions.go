package datasync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/postgres/db"
)

// version describes a stored record or tombstone without its content.
type version struct {
	contactID string
	isDeleted bool
	updatedAt time.Time
	revision  int64
}

type versionMap map[recordKey]version

// findVersion reports a child as missing once an earlier change has deleted its contact.
func (v versionMap) findVersion(key recordKey) (version, bool) {
	stored, found := v[key]
	return stored, found && !v.isContactDeleted(stored.contactID)
}

func (v versionMap) hasRecord(key recordKey) bool {
	stored, found := v.findVersion(key)
	return found && !stored.isDeleted
}

func (v versionMap) isContactDeleted(contactID string) bool {
	return v[recordKey{typeContact, contactID}].isDeleted
}

// readVersions reads, in one query, the versions of the changed records and of their contacts.
func readVersions(ctx context.Context, queries *db.Queries, userID uuid.UUID, changes []change) (versionMap, error) {
	var keys recordKeys
	for _, change := range changes {
		if change.err != nil {
			continue
		}
		keys = append(keys, change.key)
		if change.contactID != "" {
			keys = append(keys, recordKey{typeContact, change.contactID})
		}
	}
	tombstoneIDs := make([]string, len(keys))
	for index, key := range keys {
		tombstoneIDs[index] = key.id
	}

	rows, err := queries.ListRecordVersions(ctx, db.ListRecordVersionsParams{
		UserID:              userID,
		ContactIds:          keys.getUUIDs(typeContact),
		OccasionIds:         keys.getUUIDs(typeOccasion),
		NoteIds:             keys.getUUIDs(typeNote),
		GiftIds:             keys.getUUIDs(typeGift),
		ReminderOverrideIds: keys.getIDs(typeReminderOverride),
		TombstoneIds:        tombstoneIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("read record versions: %w", err)
	}
	versions := make(versionMap, len(keys))
	for _, row := range rows {
		key := recordKey{recordType(row.RecordType), row.ID}
		versions[key] = version{contactID: row.ContactID, isDeleted: row.IsDeleted, updatedAt: row.UpdatedAt, revision: row.Revision}
	}
	return versions, nil
}

// recordKeys holds the keys of validated changes.
type recordKeys []recordKey

func (k recordKeys) getIDs(selectedType recordType) []string {
	var ids []string
	for _, key := range k {
		if key.recordType == selectedType {
			ids = append(ids, key.id)
		}
	}
	return ids
}

func (k recordKeys) getUUIDs(selectedType recordType) []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range k.getIDs(selectedType) {
		ids = append(ids, uuid.MustParse(id))
	}
	return ids
}
