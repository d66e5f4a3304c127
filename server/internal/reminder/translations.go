package reminder

import (
	"fmt"
	"time"

	"dearday/server/internal/api"
)

// translation holds the texts of the reminder mails and the unsubscribe pages in one language.
type translation struct {
	// formatDate joins day and month with a no-break space, so that a heading wraps after the weekday.
	formatDate func(time.Time) string

	subjectFormat    string
	overline         string
	typeLabels       map[api.ReminderType]string
	hint             string
	footers          map[api.EmailReminderMode]string
	unsubscribeLabel string

	lateSubjectFormat string
	lateOverline      string
	lateIntroduction  string
	lateItemFormat    string

	endNoticeSubject string
	endNoticeHeading string
	endNoticeFormat  string

	confirmationHeading string
	confirmationText    string
	unsubscribedHeading string
	unsubscribedText    string
	resubscribeHint     string
}

func getTranslation(locale api.Locale) *translation {
	if locale == api.LocaleDe {
		return &german
	}
	return &english
}

var english = translation{
	formatDate: func(date time.Time) string { return date.Format("Monday, 2\u00a0January") },

	subjectFormat: "%s (+%d more)",
	overline:      "Your reminders",
	typeLabels: map[api.ReminderType]string{
		api.ReminderTypeOccasion:   "Occasion",
		api.ReminderTypeGiftSearch: "Gift",
		api.ReminderTypeCall:       "Call",
	},
	hint: "Your notes and gift ideas are waiting in the app.",
	footers: map[api.EmailReminderMode]string{
		api.EmailReminderModeWhenInactive: "We write when your phone may not remind you. Open Dearday with notifications allowed, and your phone takes over again.",
		api.EmailReminderModeAlways:       "You chose to always get your reminders by e-mail. You can change that in the app’s settings.",
	},
	unsubscribeLabel: "Stop reminder e-mails",

	lateSubjectFormat: "Delayed reminder for %s",
	lateOverline:      "Delayed reminder",
	lateIntroduction:  "This day has already passed. We’re sorry that we couldn’t reach you in time.",
	lateItemFormat:    "As of %s: “%s”",

	endNoticeSubject: "Open Dearday to keep your reminders coming",
	endNoticeHeading: "Your reminders end soon",
	endNoticeFormat:  "Your reminders are planned until %s. Open Dearday on your phone once while you’re online, and they continue for another year.",

	confirmationHeading: "Stop reminder e-mails?",
	confirmationText:    "Only your phone will remind you then. If the app stays closed for a long time, you could miss an occasion.",
	unsubscribedHeading: "You’re unsubscribed",
	unsubscribedText:    "We won’t send you any more reminder e-mails. Your contacts and the notifications on your phone stay as they are.",
	resubscribeHint:     "You can turn the e-mails back on in the app’s settings at any time.",
}

var (
	germanWeekdays = [...]string{"Sonntag", "Montag", "Dienstag", "Mittwoch", "Donnerstag", "Freitag", "Samstag"}
	germanMonths   = [...]string{"Januar", "Februar", "März", "April", "Mai", "Juni", "Juli", "August", "September", "Oktober", "November", "Dezember"}
)

var german = translation{
	formatDate: func(date time.Time) string {
		return fmt.Sprintf("%s, %d.\u00a0%s", germanWeekdays[date.Weekday()], date.Day(), germanMonths[date.Month()-1])
	},

	subjectFormat: "%s (+%d weitere)",
	overline:      "Deine Erinnerungen",
	typeLabels: map[api.ReminderType]string{
		api.ReminderTypeOccasion:   "Anlass",
		api.ReminderTypeGiftSearch: "Geschenk",
		api.ReminderTypeCall:       "Anruf",
	},
	hint: "Deine Notizen und Geschenkideen findest du in der App.",
	footers: map[api.EmailReminderMode]string{
		api.EmailReminderModeWhenInactive: "Wir schreiben dir, wenn dein Handy dich vielleicht nicht erinnert. Öffne Dearday und erlaube Mitteilungen, dann übernimmt es wieder.",
		api.EmailReminderModeAlways:       "Du möchtest deine Erinnerungen immer auch per E-Mail bekommen. Das kannst du in den Einstellungen der App ändern.",
	},
	unsubscribeLabel: "E-Mails abbestellen",

	lateSubjectFormat: "Verspätete Erinnerung für %s",
	lateOverline:      "Verspätete Erinnerung",
	lateIntroduction:  "Dieser Tag ist schon vorbei. Entschuldige bitte, dass wir dich nicht rechtzeitig erreicht haben.",
	lateItemFormat:    "Stand %s: „%s“",

	endNoticeSubject: "Öffne Dearday, damit deine Erinnerungen weiterlaufen",
	endNoticeHeading: "Deine Erinnerungen enden bald",
	endNoticeFormat:  "Deine Erinnerungen sind bis %s geplant. Öffne Dearday einmal auf deinem Handy, während du online bist, dann laufen sie ein Jahr weiter.",

	confirmationHeading: "Keine Erinnerungen mehr per E-Mail?",
	confirmationText:    "Dann erinnert dich nur noch dein Handy. Bleibt die App lange geschlossen, könntest du einen Anlass verpassen.",
	unsubscribedHeading: "E-Mails abbestellt",
	unsubscribedText:    "Wir schicken dir keine Erinnerungen mehr per E-Mail. Deine Kontakte und die Mitteilungen auf deinem Handy bleiben, wie sie sind.",
	resubscribeHint:     "In den Einstellungen der App kannst du die E-Mails jederzeit wieder einschalten.",
}
