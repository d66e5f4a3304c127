-- name: LockUsersWithDueReminders :many
-- Locking users rather than reminders keeps one user's day in one transaction.
SELECT id FROM users
WHERE id IN (SELECT user_id FROM reminders WHERE status IN ('scheduled', 'snoozed') AND due_at <= @now)
LIMIT sqlc.arg(batch_size)::integer
FOR NO KEY UPDATE SKIP LOCKED;

-- name: QueueDueReminders :exec
-- Marks the due reminders of locked users as sent, and queues a mail for each date that needs one.
WITH due AS (
    UPDATE reminders SET status = 'sent'
    WHERE user_id = ANY (@user_ids::uuid[]) AND status IN ('scheduled', 'snoozed') AND due_at <= @now::timestamptz
    RETURNING user_id, local_date, due_at
)
INSERT INTO reminder_mails (user_id, local_date, due_at, next_attempt_at)
SELECT due.user_id, due.local_date, max(due.due_at), max(due.due_at)
FROM due JOIN settings ON settings.user_id = due.user_id
WHERE settings.email_reminders = 'always'
    OR (settings.email_reminders = 'when_inactive' AND NOT EXISTS (
        SELECT FROM sessions WHERE sessions.user_id = due.user_id AND sessions.scheduled_until >= due.due_at
    ))
GROUP BY due.user_id, due.local_date
ON CONFLICT DO NOTHING;

-- name: DeleteOutdatedEndNotice :exec
DELETE FROM reminder_mails
WHERE user_id = @user_id AND is_end_notice AND due_at > @now AND due_at <> @current_due_at;

-- name: QueueEndNotice :exec
INSERT INTO reminder_mails (user_id, local_date, due_at, next_attempt_at, is_end_notice)
VALUES (@user_id, @local_date, @due_at, @due_at, true)
ON CONFLICT DO NOTHING;

-- name: AbandonOverdueMails :execrows
UPDATE reminder_mails SET next_attempt_at = NULL WHERE next_attempt_at <= @now::timestamptz AND due_at < @due_before;

-- name: ClaimMail :one
-- The newest mail comes first, so that a backlog of retries does not delay a mail that has just become due.
WITH claimed AS (
    UPDATE reminder_mails SET next_attempt_at = @lease_ends_at::timestamptz, attempt_count = attempt_count + 1
    WHERE (user_id, local_date) = (
        SELECT user_id, local_date FROM reminder_mails WHERE next_attempt_at <= @now::timestamptz
        ORDER BY next_attempt_at DESC LIMIT 1
        FOR UPDATE SKIP LOCKED
    )
    RETURNING user_id, local_date, is_end_notice, attempt_count
)
SELECT claimed.user_id, claimed.local_date, claimed.is_end_notice, claimed.attempt_count, users.email,
    settings.locale, settings.timezone, settings.email_reminders,
    reminder_schedules.ends_at AS schedule_ends_at, reminder_schedules.unsubscribe_token
FROM claimed
JOIN users ON users.id = claimed.user_id
JOIN settings ON settings.user_id = claimed.user_id
JOIN reminder_schedules ON reminder_schedules.user_id = claimed.user_id;

-- name: ListMailReminders :many
SELECT reminders.type, reminders.text
FROM reminders JOIN contacts ON contacts.user_id = reminders.user_id AND contacts.id = reminders.contact_id
WHERE reminders.user_id = @user_id AND reminders.local_date = @local_date
    AND reminders.status NOT IN ('done', 'cancelled') AND NOT contacts.reminders_paused
ORDER BY array_position(ARRAY['occasion', 'gift_search', 'call'], reminders.type), reminders.text;

-- name: FinishMail :exec
UPDATE reminder_mails SET next_attempt_at = NULL, sent_at = @sent_at
WHERE user_id = @user_id AND local_date = @local_date;

-- name: ScheduleMailRetry :exec
-- attempt_count differs when the lease has expired and another worker has claimed the mail.
UPDATE reminder_mails SET next_attempt_at = @next_attempt_at::timestamptz
WHERE user_id = @user_id AND local_date = @local_date AND attempt_count = @attempt_count;

-- name: DeleteOldMails :exec
DELETE FROM reminder_mails WHERE due_at < @due_before;

-- name: ExportReminderMails :many
SELECT local_date, sent_at FROM reminder_mails WHERE user_id = @user_id ORDER BY local_date;
