package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeleteOldRowsKeepsOnlyRecentAndPendingReminders(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildReminder("Cancelled", birthdayTime))
	f.uploadReminders(buildReminder("8 days ago", birthdayTime.Add(-8*day)), buildReminder("7 days ago", birthdayTime.Add(-7*day)), buildBirthday())
	f.now = birthdayTime

	require.NoError(t, f.service.DeleteOldRows(t.Context()))

	assert.Equal(t, []string{"7 days ago", birthdayText}, queryColumn[string](f, `SELECT text FROM reminders ORDER BY due_at`))
}

func TestDeleteOldRowsDeletesOldMailAndKeepsEndNotice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.runJobAt(birthdayTime)
	f.now = birthdayTime.Add(8 * day)

	require.NoError(t, f.service.DeleteOldRows(t.Context()))

	assert.Equal(t, []bool{true}, queryColumn[bool](f, `SELECT is_end_notice FROM reminder_mails`))
}
