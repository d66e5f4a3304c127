package reminder

import (
	"fmt"
	"time"

	"dearday/server/internal/api"
	"dearday/server/internal/email"
	"dearday/server/internal/postgres/db"
)

// dailyDigest is what one mail tells one user about one local date.
type dailyDigest struct {
	locale api.Locale
	mode   api.EmailReminderMode
	date   time.Time
	// isLate reports that date has passed in the user's time zone.
	isLate bool
	// reminders is empty in a mail that only announces the end of the schedule.
	reminders        []db.ListMailRemindersRow
	isScheduleEnding bool
	scheduleEndDate  time.Time
	unsubscribeURL   string
}

func buildDigestMessage(to string, digest dailyDigest) (email.Message, error) {
	message, err := email.BuildMessage(to, buildDigestContent(digest))
	if err != nil {
		return email.Message{}, err
	}
	// RFC 8058 one-click unsubscribe.
	message.Headers = map[string]string{
		"List-Unsubscribe":      "<" + digest.unsubscribeURL + ">",
		"List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
	}
	return message, nil
}

func buildDigestContent(digest dailyDigest) email.Content {
	texts := getTranslation(digest.locale)
	date := texts.formatDate(digest.date)
	endDate := texts.formatDate(digest.scheduleEndDate)
	content := email.Content{
		Locale:     string(digest.locale),
		Footer:     texts.footers[digest.mode],
		FooterLink: &email.Link{Label: texts.unsubscribeLabel, URL: digest.unsubscribeURL},
	}

	if len(digest.reminders) == 0 {
		content.Title = texts.endNoticeSubject
		content.Heading = texts.endNoticeHeading
		content.Introduction = fmt.Sprintf(texts.endNoticeFormat, endDate)
		return content
	}

	if digest.isLate {
		// The reminders' texts say "today" and "in 14 days", so none appears without its date.
		content.Title = fmt.Sprintf(texts.lateSubjectFormat, date)
		content.Overline = texts.lateOverline
		content.Introduction = texts.lateIntroduction
	} else {
		content.Title = formatSubject(texts, digest.reminders)
		content.Overline = texts.overline
	}
	content.Heading = date
	content.Items = buildItems(texts, digest)
	if digest.isScheduleEnding {
		content.Hint = fmt.Sprintf(texts.endNoticeFormat, endDate)
	} else {
		content.Hint = texts.hint
	}
	return content
}

func formatSubject(texts *translation, reminders []db.ListMailRemindersRow) string {
	if len(reminders) == 1 {
		return reminders[0].Text
	}
	return fmt.Sprintf(texts.subjectFormat, reminders[0].Text, len(reminders)-1)
}

func buildItems(texts *translation, digest dailyDigest) []email.Item {
	items := make([]email.Item, 0, len(digest.reminders))
	for _, reminder := range digest.reminders {
		text := reminder.Text
		if digest.isLate {
			text = fmt.Sprintf(texts.lateItemFormat, texts.formatDate(digest.date), text)
		}
		items = append(items, email.Item{Type: reminder.Type, Label: texts.typeLabels[api.ReminderType(reminder.Type)], Text: text})
	}
	return items
}
