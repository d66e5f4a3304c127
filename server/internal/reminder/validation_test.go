package reminder_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
)

func TestReplaceScheduleNamesInvalidField(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	testCases := []struct {
		name          string
		modify        func(*api.Schedule)
		expectedField string
	}{
		{"missing list", func(s *api.Schedule) { s.Reminders = nil }, "reminders"},
		{"empty id", func(s *api.Schedule) { s.Reminders[0].ID = "" }, "reminders[0].id"},
		{"duplicate id", func(s *api.Schedule) { s.Reminders = append(s.Reminders, s.Reminders[0]) }, "reminders[1].id"},
		{"missing contact", func(s *api.Schedule) { s.Reminders[0].ContactID = uuid.Nil }, "reminders[0].contact_id"},
		{"unknown type", func(s *api.Schedule) { s.Reminders[0].Type = "visit" }, "reminders[0].type"},
		{"server status", func(s *api.Schedule) { s.Reminders[0].Status = api.ReminderStatusSent }, "reminders[0].status"},
		{"missing due time", func(s *api.Schedule) { s.Reminders[0].DueAt = time.Time{} }, "reminders[0].due_at"},
		{"unrelated date", func(s *api.Schedule) { s.Reminders[0].DueAt = birthdayTime.Add(2 * day) }, "reminders[0].local_date"},
		{"long text", func(s *api.Schedule) { s.Reminders[0].Text = strings.Repeat("ä", 301) }, "reminders[0].text"},
		{"NUL in text", func(s *api.Schedule) { s.Reminders[0].Text = "Anna\x00" }, "reminders[0].text"},
		{"empty hash", func(s *api.Schedule) { s.Coverage.ScheduleHash = "" }, "schedule_hash"},
		{"missing end", func(s *api.Schedule) { s.Coverage.ScheduleEndsAt = time.Time{} }, "schedule_ends_at"},
		{"coverage in year 1", func(s *api.Schedule) { s.Coverage.ScheduledUntil = &time.Time{} }, "scheduled_until"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			schedule := buildSchedule(nil, buildBirthday())
			testCase.modify(&schedule)

			err := f.service.ReplaceSchedule(t.Context(), f.phone.userID, f.phone.sessionID, schedule)

			var actual *apierror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, &testCase.expectedField, actual.Field)
		})
	}
}

func TestReplaceScheduleNamesReminderLimit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	schedule := buildSchedule(nil, make([]api.ScheduledReminder, 10_001)...)

	err := f.service.ReplaceSchedule(t.Context(), f.phone.userID, f.phone.sessionID, schedule)

	assert.EqualError(t, err, "limit_exceeded: the limit of 10000 reminders is exceeded")
}
