package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
)

func TestModeAndCoverageDecideWhetherReminderIsMailed(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name              string
		mode              api.EmailReminderMode
		scheduledUntil    *time.Time
		expectedMailCount int
	}{
		{"when_inactive without permission", api.EmailReminderModeWhenInactive, nil, 1},
		{"when_inactive after coverage", api.EmailReminderModeWhenInactive, new(birthdayTime.Add(-time.Second)), 1},
		{"when_inactive at end of coverage", api.EmailReminderModeWhenInactive, &birthdayTime, 0},
		{"always within coverage", api.EmailReminderModeAlways, &birthdayTime, 1},
		{"never without permission", api.EmailReminderModeNever, nil, 0},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.executeSQL(`UPDATE settings SET email_reminders = $1`, testCase.mode)
			f.uploadSchedule(f.phone, buildSchedule(testCase.scheduledUntil, buildBirthday()))

			f.runJobAt(birthdayTime)

			assert.Len(t, f.sender.Messages(), testCase.expectedMailCount)
		})
	}
}

func TestCoverageIsCappedAt30Days(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	lastCovered := buildReminder("Day 30", startTime.Add(30*day))
	firstUncovered := buildReminder("Day 31", startTime.Add(31*day))
	f.uploadSchedule(f.phone, buildSchedule(new(startTime.Add(400*day)), lastCovered, firstUncovered))

	f.runJobAt(lastCovered.DueAt)
	f.runJobAt(firstUncovered.DueAt)

	assert.Equal(t, []string{"Day 31"}, f.getSubjects())
}

func TestRenewalWithoutPermissionClearsCoverage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadSchedule(f.phone, buildSchedule(&birthdayTime, buildBirthday()))

	require.NoError(t, f.renewCoverage(buildCoverage(nil)))
	f.runJobAt(birthdayTime)

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestRenewalDoesNotCoverReminderThatIsAlreadyDue(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.now = birthdayTime.Add(time.Second)

	require.NoError(t, f.renewCoverage(buildCoverage(new(f.now.Add(30*day)))))
	f.runJobAt(f.now)

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestRenewCoverageRejectsDifferentHash(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	coverage := buildCoverage(&birthdayTime)
	coverage.ScheduleHash = "other hash"

	assert.ErrorContains(t, f.renewCoverage(coverage), "schedule_outdated")
}

func TestUploadClearsCoverageOfOtherPhoneOnlyWhenChangeFallsWithinIt(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name              string
		reminders         []api.ScheduledReminder
		expectedMailCount int
	}{
		{"no change", []api.ScheduledReminder{buildBirthday()}, 0},
		{"change after coverage", []api.ScheduledReminder{buildBirthday(), buildReminder("Next year", birthdayTime.Add(365*day))}, 0},
		{"change within coverage", []api.ScheduledReminder{buildBirthday(), buildReminder("Same day", birthdayTime)}, 1},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.uploadSchedule(f.createPhone(f.phone.userID), buildSchedule(&birthdayTime, buildBirthday()))

			f.uploadReminders(testCase.reminders...)
			f.runJobAt(birthdayTime)

			assert.Len(t, f.sender.Messages(), testCase.expectedMailCount)
		})
	}
}

func TestCoverageOfOtherUserPreventsNoMail(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadSchedule(f.createUser("otto@example.com"), buildSchedule(&birthdayTime, buildBirthday()))
	f.uploadReminders(buildBirthday())

	f.runJobAt(birthdayTime)

	assert.Equal(t, "mara@example.com", f.getOnlyMessage().To)
}
