package reminder

import (
	"context"
	"fmt"
	"time"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

// The retry delay doubles from 30 seconds to 32 minutes.
const (
	initialRetryDelay     = 30 * time.Second
	maxRetryDelayExponent = 6
)

// attemptMail sends a claimed mail, then finishes it or schedules its retry.
func (j *MailJob) attemptMail(ctx context.Context, mail db.ClaimMailRow) error {
	sentAt, err := j.sendMail(ctx, mail)
	if err != nil {
		j.logger.WarnContext(ctx, "reminder mail failed", "user_id", mail.UserID, "attempt_count", mail.AttemptCount, "error", err)
		retryDelay := initialRetryDelay << min(mail.AttemptCount-1, maxRetryDelayExponent)
		return j.queries.ScheduleMailRetry(ctx, db.ScheduleMailRetryParams{
			UserID:        mail.UserID,
			LocalDate:     mail.LocalDate,
			AttemptCount:  mail.AttemptCount,
			NextAttemptAt: j.now().Add(retryDelay),
		})
	}
	return j.queries.FinishMail(ctx, db.FinishMailParams{UserID: mail.UserID, LocalDate: mail.LocalDate, SentAt: sentAt})
}

// sendMail builds the mail from the user's current records, so that changes since it was queued
// count. sentAt is nil when they leave nothing to send.
func (j *MailJob) sendMail(ctx context.Context, mail db.ClaimMailRow) (sentAt *time.Time, err error) {
	if mail.EmailReminders == string(api.EmailReminderModeNever) {
		return nil, nil
	}
	digest, err := j.loadDigest(ctx, mail)
	if err != nil {
		return nil, err
	}
	isCurrentEndNotice := mail.IsEndNotice && digest.isScheduleEnding
	if len(digest.reminders) == 0 && !isCurrentEndNotice {
		return nil, nil
	}
	message, err := buildDigestMessage(mail.Email, digest)
	if err != nil {
		return nil, err
	}
	if err := j.sender.Send(ctx, message); err != nil {
		return nil, err
	}
	return new(j.now()), nil
}

func (j *MailJob) loadDigest(ctx context.Context, mail db.ClaimMailRow) (dailyDigest, error) {
	location, err := time.LoadLocation(mail.Timezone)
	if err != nil {
		return dailyDigest{}, fmt.Errorf("load time zone: %w", err)
	}
	reminders, err := j.queries.ListMailReminders(ctx, db.ListMailRemindersParams{UserID: mail.UserID, LocalDate: mail.LocalDate})
	if err != nil {
		return dailyDigest{}, fmt.Errorf("list mail reminders: %w", err)
	}
	return dailyDigest{
		locale:           api.Locale(mail.Locale),
		mode:             api.EmailReminderMode(mail.EmailReminders),
		date:             mail.LocalDate,
		isLate:           mail.LocalDate.Before(getLocalDate(j.now(), location)),
		reminders:        reminders,
		isScheduleEnding: !mail.LocalDate.Before(getEndNoticeDate(mail.ScheduleEndsAt, location)),
		scheduleEndDate:  getLocalDate(mail.ScheduleEndsAt, location),
		unsubscribeURL:   j.publicURL + "/unsubscribe?token=" + mail.UnsubscribeToken.String(),
	}, nil
}
