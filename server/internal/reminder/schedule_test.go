package reminder_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
)

func TestReplaceScheduleRejectsStaleRevision(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.executeSQL(`UPDATE users SET revision = 2`)

	err := f.service.ReplaceSchedule(t.Context(), f.phone.userID, f.phone.sessionID, buildSchedule(nil, buildBirthday()))

	require.ErrorContains(t, err, "revision_stale")
	assert.Empty(t, f.getStatuses())
}

func TestReplaceScheduleLeavesUnchangedRowUntouched(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const rowVersionQuery = `SELECT xmin || ':' || xmax FROM reminders WHERE id = $1`
	f.uploadReminders(buildBirthday())
	expected := queryColumn[string](f, rowVersionQuery, birthdayText)

	f.uploadReminders(buildBirthday(), buildReminder("Call Anna", birthdayTime))

	assert.Equal(t, expected, queryColumn[string](f, rowVersionQuery, birthdayText))
}

func TestReplaceScheduleUpdatesChangedText(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	renamed := buildBirthday()
	renamed.Text = "Annie turns 36 today"

	f.uploadReminders(renamed)
	f.runJobAt(birthdayTime)

	assert.Equal(t, []string{renamed.Text}, f.getSubjects())
}

func TestReplaceScheduleCancelsAbsentReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())

	f.uploadReminders()

	assert.Equal(t, []string{"cancelled"}, f.getStatuses())
}

func TestReplaceScheduleRestoresCancelledReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.uploadReminders()

	f.uploadReminders(buildBirthday())

	assert.Equal(t, []string{"scheduled"}, f.getStatuses())
}

func TestReplaceScheduleKeepsRemindersOfOtherUsers(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())

	f.uploadSchedule(f.createUser("otto@example.com"), buildSchedule(nil))

	assert.Equal(t, []string{"scheduled"}, f.getStatuses())
}

func TestUploadedPastReminderCausesNoMail(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.now = birthdayTime.Add(time.Hour)

	f.uploadReminders(buildBirthday())
	f.runJobAt(f.now)

	assert.Empty(t, f.getSubjects())
}

func TestUploadKeepsDueReminderThatJobHasNotReached(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.now = birthdayTime.Add(time.Second)

	f.uploadSchedule(f.phone, buildSchedule(new(f.now.Add(30*day))))
	f.runJobAt(f.now)

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestUploadKeepsMailAwaitingRetry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.failJobAt(birthdayTime)

	f.uploadSchedule(f.phone, buildSchedule(new(f.now.Add(30*day))))
	f.runJobAt(birthdayTime.Add(time.Minute))

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestSentReminderIsMailedAgainAfterSnooze(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildReminder("Call Anna", birthdayTime))
	f.runJobAt(birthdayTime)
	snoozed := buildReminder("Call Anna", birthdayTime.Add(3*day))
	snoozed.Status = api.ReminderStatusSnoozed

	f.uploadReminders(snoozed)
	f.runJobAt(snoozed.DueAt)

	assert.Equal(t, []string{"Call Anna", "Call Anna"}, f.getSubjects())
}

func TestSentReminderStaysSentWhenOnlyItsTimeOfDayMoves(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.runJobAt(birthdayTime)

	f.uploadReminders(buildReminder(birthdayText, birthdayTime.Add(9*time.Hour)))

	assert.Equal(t, []string{"sent"}, f.getStatuses())
}

func buildReminderOfUnknownContact() api.ScheduledReminder {
	reminder := buildReminder("Otto turns 70 today", birthdayTime)
	reminder.ContactID = uuid.New()
	return reminder
}

func TestReminderOfUnknownContactBlocksNoOther(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.uploadReminders(buildReminderOfUnknownContact(), buildBirthday())
	f.runJobAt(birthdayTime)

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestScheduleWithUnknownContactMustBeUploadedAgain(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildReminderOfUnknownContact())

	err := f.renewCoverage(buildCoverage(nil))

	assert.ErrorContains(t, err, "schedule_outdated")
}
