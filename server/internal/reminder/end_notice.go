package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/postgres/db"
)

// endNoticeLeadDays is how many days before the end of their schedule a user is asked to open the app.
const endNoticeLeadDays = 14

// replaceEndNotice queues the mail that announces scheduleEndsAt, in place of one for an earlier upload.
func replaceEndNotice(ctx context.Context, queries *db.Queries, userID uuid.UUID, scheduleEndsAt, now time.Time) error {
	settings, err := queries.GetSettings(ctx, userID)
	if err != nil {
		return fmt.Errorf("read settings: %w", err)
	}
	location, err := time.LoadLocation(settings.Timezone)
	if err != nil {
		return fmt.Errorf("load time zone: %w", err)
	}
	noticeDate := getEndNoticeDate(scheduleEndsAt, location)
	dueAt, err := time.ParseInLocation("2006-01-02 15:04", noticeDate.Format(time.DateOnly)+" "+settings.ReminderTime, location)
	if err != nil {
		return fmt.Errorf("parse reminder_time: %w", err)
	}

	if err := queries.DeleteOutdatedEndNotice(ctx, db.DeleteOutdatedEndNoticeParams{UserID: userID, Now: now, CurrentDueAt: dueAt}); err != nil {
		return fmt.Errorf("delete outdated end notice: %w", err)
	}
	if !dueAt.After(now) {
		return nil
	}
	if err := queries.QueueEndNotice(ctx, db.QueueEndNoticeParams{UserID: userID, LocalDate: noticeDate, DueAt: dueAt}); err != nil {
		return fmt.Errorf("queue end notice: %w", err)
	}
	return nil
}

func getEndNoticeDate(scheduleEndsAt time.Time, location *time.Location) time.Time {
	return getLocalDate(scheduleEndsAt, location).AddDate(0, 0, -endNoticeLeadDays)
}

// getLocalDate returns the date of instant in location as midnight UTC, which is how pgx represents a date.
func getLocalDate(instant time.Time, location *time.Location) time.Time {
	local := instant.In(location)
	return time.Date(local.Year(), local.Month(), local.Day(), 0, 0, 0, 0, time.UTC)
}
