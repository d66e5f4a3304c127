package reminder

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

// ReplaceSchedule replaces the user's pending reminders and stores the session's coverage.
func (s *Service) ReplaceSchedule(ctx context.Context, userID, sessionID uuid.UUID, schedule api.Schedule) error {
	if err := validateSchedule(schedule); err != nil {
		return err
	}
	now := s.Now()
	return postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		revision, err := beginScheduleChange(ctx, queries, userID, now)
		if err != nil {
			return err
		}
		if schedule.Revision != revision {
			return apierror.New(api.ErrorCodeRevisionStale, "revision must be the current revision %d, received %d", revision, schedule.Revision)
		}

		contactIDs, err := queries.ListReminderContactIDs(ctx, userID)
		if err != nil {
			return fmt.Errorf("list contact ids: %w", err)
		}
		reminders := filterByContact(schedule.Reminders, contactIDs)
		if len(reminders) < len(schedule.Reminders) {
			// The phone has a contact that is not synced yet. No renewal matches an empty hash, so it uploads again.
			schedule.Coverage.ScheduleHash = ""
		}
		if err := storeReminders(ctx, queries, userID, reminders, now); err != nil {
			return err
		}
		return storeCoverage(ctx, queries, userID, sessionID, schedule.Coverage, now)
	})
}

// beginScheduleChange locks the user and returns their revision. It also queues what is already due,
// because new coverage says nothing about the notifications that a phone has shown in the past.
func beginScheduleChange(ctx context.Context, queries *db.Queries, userID uuid.UUID, now time.Time) (int64, error) {
	revision, err := queries.LockUser(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, apierror.New(api.ErrorCodeNotFound, "the user does not exist")
	}
	if err != nil {
		return 0, fmt.Errorf("lock user: %w", err)
	}
	if err := queries.QueueDueReminders(ctx, db.QueueDueRemindersParams{UserIds: []uuid.UUID{userID}, Now: now}); err != nil {
		return 0, fmt.Errorf("queue due reminders: %w", err)
	}
	return revision, nil
}

// storeReminders writes the rows that uploaded changes, and clears the coverage of every session
// whose local notifications reach one of them.
func storeReminders(ctx context.Context, queries *db.Queries, userID uuid.UUID, uploaded []api.ScheduledReminder, now time.Time) error {
	stored, err := queries.ListReminders(ctx, userID)
	if err != nil {
		return fmt.Errorf("list reminders: %w", err)
	}
	changedRows := findChangedRows(userID, stored, uploaded, now)
	if len(changedRows) == 0 {
		return nil
	}

	columns := db.UpsertRemindersParams{UserID: userID}
	for _, row := range changedRows {
		columns.Ids = append(columns.Ids, row.ID)
		columns.ContactIds = append(columns.ContactIds, row.ContactID)
		columns.Types = append(columns.Types, row.Type)
		columns.Statuses = append(columns.Statuses, row.Status)
		columns.DueTimes = append(columns.DueTimes, row.DueAt)
		columns.LocalDates = append(columns.LocalDates, row.LocalDate)
		columns.Texts = append(columns.Texts, row.Text)
	}
	if err := queries.UpsertReminders(ctx, columns); err != nil {
		return fmt.Errorf("upsert reminders: %w", err)
	}

	firstChangedDueAt := slices.MinFunc(columns.DueTimes, time.Time.Compare)
	if err := queries.ClearOutdatedCoverage(ctx, db.ClearOutdatedCoverageParams{UserID: userID, FirstChangedDueAt: firstChangedDueAt}); err != nil {
		return fmt.Errorf("clear outdated coverage: %w", err)
	}
	return nil
}
