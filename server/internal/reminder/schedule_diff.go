package reminder

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

// filterByContact returns the reminders whose contact is among contactIDs.
func filterByContact(reminders []api.ScheduledReminder, contactIDs []uuid.UUID) []api.ScheduledReminder {
	isStored := make(map[uuid.UUID]bool, len(contactIDs))
	for _, id := range contactIDs {
		isStored[id] = true
	}
	return slices.DeleteFunc(slices.Clone(reminders), func(reminder api.ScheduledReminder) bool {
		return !isStored[reminder.ContactID]
	})
}

// findChangedRows returns the rows to write so that the pending reminders equal the future part of
// uploaded. Past reminders are ignored: their user has the app open and needs no mail for them.
func findChangedRows(userID uuid.UUID, stored []db.Reminder, uploaded []api.ScheduledReminder, now time.Time) []db.Reminder {
	unmatchedRows := make(map[string]db.Reminder, len(stored))
	for _, row := range stored {
		unmatchedRows[row.ID] = row
	}

	var changedRows []db.Reminder
	for _, reminder := range uploaded {
		if !reminder.DueAt.After(now) {
			continue
		}
		row := convertToRow(userID, reminder)
		if storedRow, isStored := unmatchedRows[row.ID]; !isStored || shouldReplace(storedRow, row) {
			changedRows = append(changedRows, row)
		}
		delete(unmatchedRows, row.ID)
	}

	for _, row := range unmatchedRows {
		if row.Status == string(api.ReminderStatusScheduled) || row.Status == string(api.ReminderStatusSnoozed) {
			row.Status = string(api.ReminderStatusCancelled)
			changedRows = append(changedRows, row)
		}
	}
	return changedRows
}

func shouldReplace(stored, uploaded db.Reminder) bool {
	// A snooze repeats a sent reminder. A later reminder time on the same date does not.
	if stored.Status == string(api.ReminderStatusSent) {
		return uploaded.LocalDate.After(stored.LocalDate)
	}
	return uploaded.ContactID != stored.ContactID ||
		uploaded.Type != stored.Type ||
		uploaded.Status != stored.Status ||
		uploaded.Text != stored.Text ||
		!uploaded.DueAt.Equal(stored.DueAt) ||
		!uploaded.LocalDate.Equal(stored.LocalDate)
}

func convertToRow(userID uuid.UUID, reminder api.ScheduledReminder) db.Reminder {
	return db.Reminder{
		UserID:    userID,
		ID:        reminder.ID,
		ContactID: reminder.ContactID,
		Type:      string(reminder.Type),
		Status:    string(reminder.Status),
		// PostgreSQL stores microseconds, so a finer value would never equal the stored one.
		DueAt:     reminder.DueAt.Truncate(time.Microsecond),
		LocalDate: reminder.LocalDate.Time,
		Text:      reminder.Text,
	}
}
