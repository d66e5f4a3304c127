package reminder

import (
	"cmp"
	"fmt"
	"time"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/validate"
)

const (
	maxReminderCount = 10_000
	maxIDLength      = 80
	maxTextLength    = 300
	maxHashLength    = 128
)

func validateSchedule(schedule api.Schedule) error {
	// A missing list must not cancel every reminder, as an empty one does.
	if schedule.Reminders == nil {
		return apierror.NewInvalidField("reminders", "is required")
	}
	if len(schedule.Reminders) > maxReminderCount {
		return apierror.NewLimitExceeded("reminders", maxReminderCount)
	}
	isUsedID := make(map[string]bool, len(schedule.Reminders))
	for index, reminder := range schedule.Reminders {
		path := fmt.Sprintf("reminders[%d]", index)
		if err := validateReminder(path, reminder); err != nil {
			return err
		}
		if isUsedID[reminder.ID] {
			return apierror.NewInvalidField(path+".id", "must be unique, received %q twice", reminder.ID)
		}
		isUsedID[reminder.ID] = true
	}
	return validateCoverage(schedule.Coverage)
}

func validateReminder(path string, reminder api.ScheduledReminder) error {
	return cmp.Or(
		validate.Text(path+".id", reminder.ID, 1, maxIDLength),
		validate.ID(path+".contact_id", reminder.ContactID),
		validate.Enum(path+".type", reminder.Type),
		validateStatus(path+".status", reminder.Status),
		validate.Time(path+".due_at", reminder.DueAt),
		validateLocalDate(path+".local_date", reminder.LocalDate.Time, reminder.DueAt),
		validate.Text(path+".text", reminder.Text, 1, maxTextLength),
	)
}

func validateStatus(field string, status api.ReminderStatus) error {
	if status != api.ReminderStatusScheduled && status != api.ReminderStatusSnoozed && status != api.ReminderStatusDone {
		return apierror.NewInvalidField(field, "must be scheduled, snoozed or done, received %.40q", status)
	}
	return nil
}

// validateLocalDate accepts the date of dueAt in any time zone, since the phone's zone may have just changed.
func validateLocalDate(field string, localDate, dueAt time.Time) error {
	if localDate.Sub(getLocalDate(dueAt, time.UTC)).Abs() > day {
		return apierror.NewInvalidField(field, "must be within one day of due_at, received %s", localDate.Format(time.DateOnly))
	}
	return nil
}

func validateCoverage(coverage api.Coverage) error {
	if coverage.ScheduledUntil != nil {
		if err := validate.Time("scheduled_until", *coverage.ScheduledUntil); err != nil {
			return err
		}
	}
	return cmp.Or(
		validate.Text("schedule_hash", coverage.ScheduleHash, 1, maxHashLength),
		validate.Time("schedule_ends_at", coverage.ScheduleEndsAt),
	)
}
