package reminder_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dearday/server/internal/email"
	"dearday/server/internal/email/emailtest"
)

// failJobAt runs the job while the mail server is unavailable.
func (f *fixture) failJobAt(now time.Time) {
	f.t.Helper()
	f.sender.SetError(errors.New("SMTP server unavailable"))
	f.runJobAt(now)
	f.sender.SetError(nil)
}

// blockingSender reports each recipient on recipients, and blocks the mail to mara@example.com until release is closed.
type blockingSender struct {
	recipients chan string
	release    chan struct{}
}

func (s blockingSender) Send(ctx context.Context, message email.Message) error {
	s.recipients <- message.To
	if message.To == "mara@example.com" {
		<-s.release
	}
	return ctx.Err()
}

// startBlockingJob runs the job in the background. finishJob releases the blocked mail and waits for the run.
func (f *fixture) startBlockingJob(ctx context.Context) (recipients <-chan string, finishJob func() error) {
	sender := blockingSender{recipients: make(chan string), release: make(chan struct{})}
	job := f.createJob(sender, birthdayTime)
	var run errgroup.Group
	run.Go(func() error { return job.Run(ctx) })
	return sender.recipients, func() error {
		close(sender.release)
		return run.Wait()
	}
}

func TestJobSendsNothingBeforeReminderTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())

	f.runJobAt(birthdayTime.Add(-time.Second))

	assert.Empty(t, f.getSubjects())
}

func TestJobSendsEachMailOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())

	f.runJobAt(birthdayTime)
	f.runJobAt(birthdayTime.Add(time.Hour))

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestJobSendsNoSecondMailOnSameDate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.runJobAt(birthdayTime)
	f.uploadReminders(buildReminder("Call Anna", birthdayTime.Add(time.Hour)))

	f.runJobAt(birthdayTime.Add(time.Hour))

	assert.Equal(t, []string{birthdayText}, f.getSubjects())
}

func TestJobHonoursChangeMadeAfterMailWasQueued(t *testing.T) {
	t.Parallel()
	statements := map[string]string{
		"contact deleted":  `DELETE FROM contacts`,
		"reminders paused": `UPDATE contacts SET reminders_paused = true`,
		"mode never":       `UPDATE settings SET email_reminders = 'never'`,
		"account deleted":  `DELETE FROM users`,
	}
	for name, statement := range statements {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.uploadReminders(buildBirthday())
			f.failJobAt(birthdayTime)
			f.executeSQL(statement)

			f.runJobAt(birthdayTime.Add(time.Minute))

			assert.Empty(t, f.getSubjects())
		})
	}
}

func TestRetryDelayDoublesAfterSecondFailure(t *testing.T) {
	t.Parallel()
	for delay, expectedMailCount := range map[time.Duration]int{59 * time.Second: 0, time.Minute: 1} {
		t.Run(delay.String(), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.uploadReminders(buildBirthday())
			f.failJobAt(birthdayTime)
			f.failJobAt(birthdayTime.Add(30 * time.Second))

			f.runJobAt(f.now.Add(delay))

			assert.Len(t, f.sender.Messages(), expectedMailCount)
		})
	}
}

func TestJobCatchesUpOnTwoDaysOfDowntime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(
		buildReminder("Three days ago", birthdayTime.Add(-3*day)),
		buildReminder("Two days ago", birthdayTime.Add(-2*day)),
		buildBirthday(),
	)

	f.runJobAt(birthdayTime)

	assert.ElementsMatch(t, []string{"Delayed reminder for Sunday, 10\u00a0May", birthdayText}, f.getSubjects())
}

func TestRejectedRecipientBlocksNoOtherUser(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadSchedule(f.createUser(emailtest.RejectedRecipient), buildSchedule(nil, buildBirthday()))
	f.uploadReminders(buildBirthday())
	sink := emailtest.StartSink(t)
	sender, err := email.NewSMTPSender(sink.URL, "hello@example.org")
	require.NoError(t, err)

	require.NoError(t, f.createJob(sender, birthdayTime).Run(t.Context()))

	require.Len(t, sink.Messages(), 1)
	assert.Equal(t, []string{"mara@example.com"}, sink.Messages()[0].Recipients)
}

func TestBlockedSendDelaysNoOtherUser(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	f.uploadSchedule(f.createUser("otto@example.com"), buildSchedule(nil, buildReminder("Earlier", birthdayTime.Add(-time.Minute))))

	recipients, finishJob := f.startBlockingJob(t.Context())

	assert.ElementsMatch(t, []string{"mara@example.com", "otto@example.com"}, []string{<-recipients, <-recipients})
	require.NoError(t, finishJob())
}

func TestOtherInstanceClaimsMailOnlyAfterLeaseExpires(t *testing.T) {
	t.Parallel()
	for delay, expectedMailCount := range map[time.Duration]int{59 * time.Second: 0, time.Minute: 1} {
		t.Run(delay.String(), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.uploadReminders(buildBirthday())
			recipients, finishJob := f.startBlockingJob(t.Context())
			<-recipients

			f.runJobAt(birthdayTime.Add(delay))

			assert.Len(t, f.sender.Messages(), expectedMailCount)
			require.NoError(t, finishJob())
		})
	}
}

func TestShutdownDuringSendCausesNoDuplicate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())
	ctx, cancel := context.WithCancel(t.Context())
	recipients, finishJob := f.startBlockingJob(ctx)
	<-recipients

	cancel()
	require.ErrorIs(t, finishJob(), context.Canceled)
	f.runJobAt(birthdayTime.Add(time.Hour))

	assert.Empty(t, f.getSubjects())
}

func TestConcurrentInstancesSendOneCompleteMailPerUser(t *testing.T) {
	t.Parallel()
	const userCount = 600 // More than one queueing batch.
	f := createFixture(t)
	f.createDueUsers(userCount)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return f.createJob(f.sender, birthdayTime).Run(t.Context()) })
	}
	require.NoError(t, instances.Wait())

	var expected, actual []string
	for index := range userCount {
		expected = append(expected, fmt.Sprintf("user%d@example.com: %s (+1 more)", index, birthdayText))
	}
	for _, message := range f.sender.Messages() {
		actual = append(actual, message.To+": "+message.Subject)
	}
	assert.ElementsMatch(t, expected, actual)
}
