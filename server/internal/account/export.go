package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"dearday/server/internal/api"
	"dearday/server/internal/datasync"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

// exportFormatVersion increases when a field is removed or changes its meaning. See docs/export-format.md.
const exportFormatVersion = 1

type exportSection func(ctx context.Context, queries *db.Queries, userID uuid.UUID, export *api.AccountExport) error

// ExportAccount returns everything that is stored about userID, as of one instant.
func (s *Service) ExportAccount(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	export := api.AccountExport{FormatVersion: exportFormatVersion, ExportedAt: s.Now().UTC()}
	err := postgres.RunInSnapshot(ctx, s.Pool, func(queries *db.Queries) error {
		for _, addSection := range []exportSection{addRecords, addSessions, addReminders, addSuggestionViews, addFeedback} {
			if err := addSection(ctx, queries, userID, &export); err != nil {
				return fmt.Errorf("export account: %w", err)
			}
		}
		return nil
	})
	return export, err
}

func addRecords(ctx context.Context, queries *db.Queries, userID uuid.UUID, export *api.AccountExport) error {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	records, err := datasync.ReadAllRecords(ctx, queries, userID)
	if err != nil {
		return err
	}
	export.Email = user.Email
	export.CreatedAt = user.CreatedAt
	export.Settings = *records.Settings
	export.Contacts = records.Contacts
	export.Occasions = records.Occasions
	export.Notes = records.Notes
	export.Gifts = records.Gifts
	export.ReminderOverrides = records.ReminderOverrides
	export.Tombstones = records.Tombstones
	return nil
}

func addSessions(ctx context.Context, queries *db.Queries, userID uuid.UUID, export *api.AccountExport) error {
	sessions, err := queries.ExportSessions(ctx, userID)
	if err != nil {
		return err
	}
	deviceTokens, err := queries.ExportDeviceTokens(ctx, userID)
	if err != nil {
		return err
	}
	export.Sessions = postgres.ConvertRows(sessions, func(row db.ExportSessionsRow) api.ExportedSession {
		return api.ExportedSession{CreatedAt: row.CreatedAt, ExpiresAt: row.ExpiresAt, ScheduledUntil: row.ScheduledUntil}
	})
	export.DeviceTokens = postgres.ConvertRows(deviceTokens, func(row db.ExportDeviceTokensRow) api.DeviceToken {
		return api.DeviceToken{Token: row.Token, Platform: api.Platform(row.Platform)}
	})
	return nil
}

func addReminders(ctx context.Context, queries *db.Queries, userID uuid.UUID, export *api.AccountExport) error {
	reminders, err := queries.ExportReminders(ctx, userID)
	if err != nil {
		return err
	}
	mails, err := queries.ExportReminderMails(ctx, userID)
	if err != nil {
		return err
	}
	export.Reminders = postgres.ConvertRows(reminders, func(row db.ExportRemindersRow) api.ScheduledReminder {
		return api.ScheduledReminder{
			ID:        row.ID,
			ContactID: row.ContactID,
			Type:      api.ReminderType(row.Type),
			Status:    api.ReminderStatus(row.Status),
			DueAt:     row.DueAt,
			LocalDate: types.Date{Time: row.LocalDate},
			Text:      row.Text,
		}
	})
	export.ReminderMails = postgres.ConvertRows(mails, func(row db.ExportReminderMailsRow) api.ExportedReminderMail {
		return api.ExportedReminderMail{LocalDate: types.Date{Time: row.LocalDate}, SentAt: row.SentAt}
	})
	return nil
}

func addSuggestionViews(ctx context.Context, queries *db.Queries, userID uuid.UUID, export *api.AccountExport) error {
	views, err := queries.ExportSuggestionViews(ctx, userID)
	if err != nil {
		return err
	}
	export.SuggestionViews = postgres.ConvertRows(views, func(row db.ExportSuggestionViewsRow) api.ExportedSuggestionView {
		return api.ExportedSuggestionView{ProductID: row.ProductID, ContactID: row.ContactID, ShownAt: row.ShownAt}
	})
	return nil
}

func addFeedback(ctx context.Context, queries *db.Queries, userID uuid.UUID, export *api.AccountExport) error {
	feedback, err := queries.ExportFeedback(ctx, userID)
	if err != nil {
		return err
	}
	export.Feedback = postgres.ConvertRows(feedback, func(row db.ExportFeedbackRow) api.ExportedFeedback {
		return api.ExportedFeedback{ID: row.ID, Body: row.Body, Diagnostics: row.Diagnostics, CreatedAt: row.CreatedAt}
	})
	return nil
}
