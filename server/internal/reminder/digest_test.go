package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
)

func TestMailListsOccasionsThenGiftAlertsThenCalls(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	call, giftAlert := buildReminder("A call", birthdayTime), buildReminder("A gift alert", birthdayTime)
	call.Type, giftAlert.Type = api.ReminderTypeCall, api.ReminderTypeGiftSearch
	f.uploadReminders(call, giftAlert, buildBirthday())

	f.runJobAt(birthdayTime)

	assert.Contains(t, f.getOnlyMessage().Text, "\n\n- Anna turns 36 today\n- A gift alert\n- A call\n\n")
}

func TestMailOmitsDoneCancelledAndLaterReminders(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	done := buildReminder("Done", birthdayTime)
	done.Status = api.ReminderStatusDone
	f.uploadReminders(buildReminder("Cancelled", birthdayTime))
	f.uploadReminders(buildBirthday(), done, buildReminder("Tomorrow", birthdayTime.Add(day)))

	f.runJobAt(birthdayTime)

	assert.Contains(t, f.getOnlyMessage().Text, "\n\n- Anna turns 36 today\n\n")
}

func TestMailUsesLanguageOfUser(t *testing.T) {
	t.Parallel()
	headings := map[string]string{"de": "Deine Erinnerungen\nDienstag, 12.\u00a0Mai\n", "en": "Your reminders\nTuesday, 12\u00a0May\n"}
	for locale, expected := range headings {
		t.Run(locale, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.executeSQL(`UPDATE settings SET locale = $1`, locale)
			f.uploadReminders(buildBirthday())

			f.runJobAt(birthdayTime)

			assert.Contains(t, f.getOnlyMessage().Text, expected)
		})
	}
}

func TestMailIsLateFromLocalMidnight(t *testing.T) {
	t.Parallel()
	subjects := map[time.Duration]string{
		15*time.Hour - time.Second: birthdayText,
		15 * time.Hour:             "Delayed reminder for Tuesday, 12\u00a0May",
	}
	for delay, expected := range subjects {
		t.Run(delay.String(), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.uploadReminders(buildBirthday())

			f.runJobAt(birthdayTime.Add(delay))

			assert.Equal(t, expected, f.getOnlyMessage().Subject)
		})
	}
}

func TestLateMailDatesEachReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())

	f.runJobAt(birthdayTime.Add(day))

	assert.Contains(t, f.getOnlyMessage().Text, "- As of Tuesday, 12\u00a0May: “Anna turns 36 today”")
}

func TestMailHasOneClickUnsubscribeHeaders(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadReminders(buildBirthday())

	f.runJobAt(birthdayTime)

	token := queryColumn[string](f, `SELECT unsubscribe_token::text FROM reminder_schedules`)[0]
	expected := map[string]string{
		"List-Unsubscribe":      "<https://dearday.example/unsubscribe?token=" + token + ">",
		"List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
	}
	assert.Equal(t, expected, f.getOnlyMessage().Headers)
}
