package datasync

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

// Records holds records by type, each type in revision order. No slice is nil.
type Records struct {
	Settings          *api.Settings
	Contacts          []api.Contact
	Occasions         []api.Occasion
	Notes             []api.Note
	Gifts             []api.Gift
	ReminderOverrides []api.ReminderOverride
	Tombstones        []api.Tombstone
}

// recordFilter has the fields of each List query's parameters, so it converts to all of them.
type recordFilter struct {
	UserID        uuid.UUID
	FirstRevision int64
	LastRevision  int64
	// OnlyRevisions narrows the range, unless it is nil.
	OnlyRevisions []int64
}

type recordRows struct {
	settings          *db.Setting
	contacts          []db.Contact
	occasions         []db.Occasion
	notes             []db.Note
	gifts             []db.Gift
	reminderOverrides []db.ReminderOverride
	tombstones        []db.Tombstone
}

// ReadAllRecords returns every record and tombstone of userID. Settings is always set.
func ReadAllRecords(ctx context.Context, queries *db.Queries, userID uuid.UUID) (Records, error) {
	return readRecords(ctx, queries, recordFilter{UserID: userID, LastRevision: math.MaxInt64})
}

func readRecords(ctx context.Context, queries *db.Queries, filter recordFilter) (Records, error) {
	var rows recordRows
	settings, err := queries.GetSettings(ctx, filter.UserID)
	if err != nil {
		return Records{}, fmt.Errorf("read settings: %w", err)
	}
	if settings.Revision >= filter.FirstRevision && settings.Revision <= filter.LastRevision {
		rows.settings = &settings
	}
	if rows.contacts, err = queries.ListContacts(ctx, db.ListContactsParams(filter)); err != nil {
		return Records{}, fmt.Errorf("read contacts: %w", err)
	}
	if rows.occasions, err = queries.ListOccasions(ctx, db.ListOccasionsParams(filter)); err != nil {
		return Records{}, fmt.Errorf("read occasions: %w", err)
	}
	if rows.notes, err = queries.ListNotes(ctx, db.ListNotesParams(filter)); err != nil {
		return Records{}, fmt.Errorf("read notes: %w", err)
	}
	if rows.gifts, err = queries.ListGifts(ctx, db.ListGiftsParams(filter)); err != nil {
		return Records{}, fmt.Errorf("read gifts: %w", err)
	}
	if rows.reminderOverrides, err = queries.ListReminderOverrides(ctx, db.ListReminderOverridesParams(filter)); err != nil {
		return Records{}, fmt.Errorf("read reminder overrides: %w", err)
	}
	if rows.tombstones, err = queries.ListTombstones(ctx, db.ListTombstonesParams(filter)); err != nil {
		return Records{}, fmt.Errorf("read tombstones: %w", err)
	}
	return rows.toRecords(), nil
}

func (r recordRows) toRecords() Records {
	records := Records{
		Contacts:          postgres.ConvertRows(r.contacts, toContact),
		Occasions:         postgres.ConvertRows(r.occasions, toOccasion),
		Notes:             postgres.ConvertRows(r.notes, toNote),
		Gifts:             postgres.ConvertRows(r.gifts, toGift),
		ReminderOverrides: postgres.ConvertRows(r.reminderOverrides, toReminderOverride),
		Tombstones:        postgres.ConvertRows(r.tombstones, toTombstone),
	}
	if r.settings != nil {
		records.Settings = new(toSettings(*r.settings))
	}
	return records
}
