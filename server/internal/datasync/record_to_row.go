package datasync

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

func toSettingsParams(record api.Settings, userID uuid.UUID, revision int64) db.UpsertSettingsParams {
	return db.UpsertSettingsParams{
		UserID:              userID,
		DisplayName:         record.DisplayName,
		ReminderTime:        record.ReminderTime,
		DefaultLeadDays:     record.DefaultLeadDays,
		Timezone:            record.Timezone,
		Locale:              string(record.Locale),
		EmailReminders:      string(record.EmailReminders),
		OnboardingCompleted: record.OnboardingCompleted,
		UpdatedAt:           record.UpdatedAt,
		Revision:            revision,
	}
}

func toContactParams(record api.Contact, userID uuid.UUID, revision int64) db.UpsertContactsParams {
	return db.UpsertContactsParams{
		UserID:            userID,
		ID:                record.ID,
		Name:              record.Name,
		Relation:          string(record.Relation),
		BirthDay:          record.BirthDay,
		BirthMonth:        record.BirthMonth,
		BirthYear:         record.BirthYear,
		Interests:         record.Interests,
		CallFrequencyDays: record.CallFrequencyDays,
		LastCalledAt:      toOptionalTime(record.LastCalledAt),
		Address:           record.Address,
		Phone:             record.Phone,
		AddressBookID:     record.AddressBookID,
		RemindersPaused:   record.RemindersPaused,
		CreatedAt:         record.CreatedAt,
		UpdatedAt:         record.UpdatedAt,
		Revision:          revision,
	}
}

func toOccasionParams(record api.Occasion, userID uuid.UUID, revision int64) db.UpsertOccasionsParams {
	return db.UpsertOccasionsParams{
		UserID:        userID,
		ID:            record.ID,
		ContactID:     record.ContactID,
		Kind:          string(record.Kind),
		Title:         record.Title,
		Date:          record.Date.Time,
		HasYear:       record.HasYear,
		RepeatsYearly: record.RepeatsYearly,
		LeadDays:      record.LeadDays,
		UpdatedAt:     record.UpdatedAt,
		Revision:      revision,
	}
}

func toNoteParams(record api.Note, userID uuid.UUID, revision int64) db.UpsertNotesParams {
	return db.UpsertNotesParams{
		UserID:    userID,
		ID:        record.ID,
		ContactID: record.ContactID,
		Body:      record.Body,
		CreatedAt: record.CreatedAt,
		UpdatedAt: record.UpdatedAt,
		Revision:  revision,
	}
}

func toGiftParams(record api.Gift, userID uuid.UUID, revision int64) db.UpsertGiftsParams {
	return db.UpsertGiftsParams{
		UserID:         userID,
		ID:             record.ID,
		ContactID:      record.ContactID,
		OccasionID:     record.OccasionID,
		OccurrenceDate: toOptionalTime(record.OccurrenceDate),
		ProductID:      record.ProductID,
		Title:          record.Title,
		Partner:        record.Partner,
		PriceCents:     record.PriceCents,
		Status:         string(record.Status),
		CreatedAt:      record.CreatedAt,
		UpdatedAt:      record.UpdatedAt,
		Revision:       revision,
	}
}

func toReminderOverrideParams(record api.ReminderOverride, userID uuid.UUID, revision int64) db.UpsertReminderOverridesParams {
	return db.UpsertReminderOverridesParams{
		UserID:       userID,
		ID:           record.ID,
		ContactID:    record.ContactID,
		Status:       string(record.Status),
		SnoozedUntil: toOptionalTime(record.SnoozedUntil),
		UpdatedAt:    record.UpdatedAt,
		Revision:     revision,
	}
}

func toOptionalTime(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
