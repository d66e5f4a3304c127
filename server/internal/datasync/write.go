package datasync

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

// writeBatch groups applied changes by table, so that each table costs one round trip.
type writeBatch struct {
	userID            uuid.UUID
	settings          []db.UpsertSettingsParams
	contacts          []db.UpsertContactsParams
	occasions         []db.UpsertOccasionsParams
	notes             []db.UpsertNotesParams
	gifts             []db.UpsertGiftsParams
	reminderOverrides []db.UpsertReminderOverridesParams
	removedTombstones []db.DeleteTombstonesParams
	tombstones        map[recordKey]db.UpsertTombstonesParams
}

func newWriteBatch(userID uuid.UUID) writeBatch {
	return writeBatch{userID: userID, tombstones: map[recordKey]db.UpsertTombstonesParams{}}
}

func (w *writeBatch) addChange(change change, revision int64) {
	switch record := change.record.(type) {
	case api.Settings:
		w.settings = append(w.settings, toSettingsParams(record, w.userID, revision))
	case api.Contact:
		w.contacts = append(w.contacts, toContactParams(record, w.userID, revision))
	case api.Occasion:
		w.occasions = append(w.occasions, toOccasionParams(record, w.userID, revision))
	case api.Note:
		w.notes = append(w.notes, toNoteParams(record, w.userID, revision))
	case api.Gift:
		w.gifts = append(w.gifts, toGiftParams(record, w.userID, revision))
	case api.ReminderOverride:
		w.reminderOverrides = append(w.reminderOverrides, toReminderOverrideParams(record, w.userID, revision))
	case api.Tombstone:
		w.tombstones[change.key] = db.UpsertTombstonesParams{
			UserID:     w.userID,
			ID:         change.key.id,
			RecordType: string(record.RecordType),
			UpdatedAt:  record.UpdatedAt,
			Revision:   revision,
		}
	}
}

// removeTombstone undoes the deletion of key, whether it is stored or earlier in this batch.
func (w *writeBatch) removeTombstone(key recordKey) {
	delete(w.tombstones, key)
	params := db.DeleteTombstonesParams{UserID: w.userID, ID: key.id, RecordType: string(key.recordType)}
	w.removedTombstones = append(w.removedTombstones, params)
}

// execute writes contacts first and deletions last, so that every child has its contact when it is inserted.
func (w *writeBatch) execute(ctx context.Context, queries *db.Queries) error {
	if err := sendBatch(ctx, queries.UpsertContacts, w.contacts); err != nil {
		return fmt.Errorf("write contacts: %w", err)
	}
	if err := sendBatch(ctx, queries.UpsertOccasions, w.occasions); err != nil {
		return fmt.Errorf("write occasions: %w", err)
	}
	if err := sendBatch(ctx, queries.UpsertNotes, w.notes); err != nil {
		return fmt.Errorf("write notes: %w", err)
	}
	if err := sendBatch(ctx, queries.UpsertGifts, w.gifts); err != nil {
		return fmt.Errorf("write gifts: %w", err)
	}
	if err := sendBatch(ctx, queries.UpsertReminderOverrides, w.reminderOverrides); err != nil {
		return fmt.Errorf("write reminder overrides: %w", err)
	}
	if err := sendBatch(ctx, queries.UpsertSettings, w.settings); err != nil {
		return fmt.Errorf("write settings: %w", err)
	}
	if err := sendBatch(ctx, queries.DeleteTombstones, w.removedTombstones); err != nil {
		return fmt.Errorf("delete tombstones: %w", err)
	}
	return w.executeDeletions(ctx, queries)
}

func (w *writeBatch) executeDeletions(ctx context.Context, queries *db.Queries) error {
	if len(w.tombstones) == 0 {
		return nil
	}
	keys := recordKeys(slices.Collect(maps.Keys(w.tombstones)))
	err := queries.DeleteRecords(ctx, db.DeleteRecordsParams{
		UserID:              w.userID,
		ContactIds:          keys.getUUIDs(typeContact),
		OccasionIds:         keys.getUUIDs(typeOccasion),
		NoteIds:             keys.getUUIDs(typeNote),
		GiftIds:             keys.getUUIDs(typeGift),
		ReminderOverrideIds: keys.getIDs(typeReminderOverride),
	})
	if err != nil {
		return fmt.Errorf("delete records: %w", err)
	}
	if err := sendBatch(ctx, queries.UpsertTombstones, slices.Collect(maps.Values(w.tombstones))); err != nil {
		return fmt.Errorf("write tombstones: %w", err)
	}
	return nil
}

// sendBatch runs a batch query for rows. Close reads all results and returns the first error.
func sendBatch[Row any, Results interface{ Close() error }](
	ctx context.Context, query func(context.Context, []Row) Results, rows []Row,
) error {
	if len(rows) == 0 {
		return nil
	}
	return query(ctx, rows).Close()
}
