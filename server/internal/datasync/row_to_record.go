package datasync

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

func toSettings(row db.Setting) api.Settings {
	return api.Settings{
		DisplayName:         row.DisplayName,
		ReminderTime:        row.ReminderTime,
		DefaultLeadDays:     row.DefaultLeadDays,
		Timezone:            row.Timezone,
		Locale:              api.Locale(row.Locale),
		EmailReminders:      api.EmailReminderMode(row.EmailReminders),
		OnboardingCompleted: row.OnboardingCompleted,
		UpdatedAt:           row.UpdatedAt,
	}
}

func toContact(row db.Contact) api.Contact {
	return api.Contact{
		ID:                row.ID,
		Name:              row.Name,
		Relation:          api.Relation(row.Relation),
		BirthDay:          row.BirthDay,
		BirthMonth:        row.BirthMonth,
		BirthYear:         row.BirthYear,
		Interests:         row.Interests,
		CallFrequencyDays: row.CallFrequencyDays,
		LastCalledAt:      toOptionalDate(row.LastCalledAt),
		Address:           row.Address,
		Phone:             row.Phone,
		AddressBookID:     row.AddressBookID,
		RemindersPaused:   row.RemindersPaused,
		CreatedAt:         row.CreatedAt,
		UpdatedAt:         row.UpdatedAt,
	}
}

func toOccasion(row db.Occasion) api.Occasion {
	return api.Occasion{
		ID:            row.ID,
		ContactID:     row.ContactID,
		Kind:          api.OccasionKind(row.Kind),
		Title:         row.Title,
		Date:          types.Date{Time: row.Date},
		HasYear:       row.HasYear,
		RepeatsYearly: row.RepeatsYearly,
		LeadDays:      row.LeadDays,
		UpdatedAt:     row.UpdatedAt,
	}
}

func toNote(row db.Note) api.Note {
	return api.Note{
		ID:        row.ID,
		ContactID: row.ContactID,
		Body:      row.Body,
		CreatedAt: row.CreatedAt,
		UpdatedAt: row.UpdatedAt,
	}
}

func toGift(row db.Gift) api.Gift {
	return api.Gift{
		ID:             row.ID,
		ContactID:      row.ContactID,
		OccasionID:     row.OccasionID,
		OccurrenceDate: toOptionalDate(row.OccurrenceDate),
		ProductID:      row.ProductID,
		Title:          row.Title,
		Partner:        row.Partner,
		PriceCents:     row.PriceCents,
		Status:         api.GiftStatus(row.Status),
		CreatedAt:      row.CreatedAt,
		UpdatedAt:      row.UpdatedAt,
	}
}

func toReminderOverride(row db.ReminderOverride) api.ReminderOverride {
	return api.ReminderOverride{
		ID:           row.ID,
		ContactID:    row.ContactID,
		Status:       api.OverrideStatus(row.Status),
		SnoozedUntil: toOptionalDate(row.SnoozedUntil),
		UpdatedAt:    row.UpdatedAt,
	}
}

func toTombstone(row db.Tombstone) api.Tombstone {
	return api.Tombstone{
		ID:         row.ID,
		RecordType: api.DeletableRecordType(row.RecordType),
		UpdatedAt:  row.UpdatedAt,
	}
}

func toOptionalDate(value *time.Time) *types.Date {
	if value == nil {
		return nil
	}
	return &types.Date{Time: *value}
}
