package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const endNoticeText = "Your reminders are planned until Saturday, 5\u00a0June."

// endNoticeTime is 09:00 in Europe/Berlin, 14 days before the schedule of buildCoverage ends.
var endNoticeTime = time.Date(2027, time.May, 22, 7, 0, 0, 0, time.UTC)

func TestEndNoticeIsSentOnceAtReminderTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders()

	f.runJobAt(endNoticeTime)
	f.runJobAt(endNoticeTime.Add(day))

	assert.Contains(t, f.getOnlyMessage().Text, endNoticeText)
}

func TestEndNoticeIsNotSentEarly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders()

	f.runJobAt(endNoticeTime.Add(-time.Second))

	assert.Empty(t, f.getSubjects())
}

func TestEndNoticeSharesMailWithRemindersOfItsDate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildReminder("Call Anna", endNoticeTime))

	f.runJobAt(endNoticeTime)

	assert.Contains(t, f.getOnlyMessage().Text, "- Call Anna\n\n"+endNoticeText)
}

func TestLaterReminderMailRepeatsEndNotice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildReminder("Call Anna", endNoticeTime.Add(7*day)))

	f.runJobAt(endNoticeTime.Add(7 * day))

	assert.Contains(t, f.getOnlyMessage().Text, endNoticeText)
}

func TestExtendedScheduleMovesEndNotice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders()
	coverage := buildCoverage(nil)
	coverage.ScheduleEndsAt = coverage.ScheduleEndsAt.Add(7 * day)

	require.NoError(t, f.renewCoverage(coverage))

	assert.Equal(t, []string{"2027-05-29"}, queryColumn[string](f, `SELECT local_date::text FROM reminder_mails`))
}

func TestFailedEndNoticeIsDroppedOnceScheduleIsExtended(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders()
	f.failJobAt(endNoticeTime)
	coverage := buildCoverage(nil)
	coverage.ScheduleEndsAt = endNoticeTime.Add(400 * day)

	require.NoError(t, f.renewCoverage(coverage))
	f.runJobAt(endNoticeTime.Add(time.Hour))

	assert.Empty(t, f.getSubjects())
}

func TestEndNoticeHonoursModeNever(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders()
	f.executeSQL(`UPDATE settings SET email_reminders = 'never'`)

	f.runJobAt(endNoticeTime)

	assert.Empty(t, f.getSubjects())
}
