-- name: HasScheduleHash :one
SELECT EXISTS (SELECT FROM reminder_schedules WHERE user_id = @user_id AND schedule_hash = @schedule_hash);

-- name: UpsertSchedule :exec
INSERT INTO reminder_schedules (user_id, schedule_hash, ends_at) VALUES (@user_id, @schedule_hash, @ends_at)
ON CONFLICT (user_id) DO UPDATE SET schedule_hash = excluded.schedule_hash, ends_at = excluded.ends_at;

-- name: GetSubscriber :one
SELECT settings.user_id, settings.locale, settings.email_reminders
FROM reminder_schedules JOIN settings USING (user_id)
WHERE unsubscribe_token = @unsubscribe_token;

-- name: SetSessionCoverage :exec
UPDATE sessions SET scheduled_until = @scheduled_until WHERE user_id = @user_id AND id = @id;

-- name: ClearOutdatedCoverage :exec
UPDATE sessions SET scheduled_until = NULL
WHERE user_id = @user_id AND scheduled_until >= @first_changed_due_at::timestamptz;

-- name: ListReminderContactIDs :many
SELECT id FROM contacts WHERE user_id = @user_id;

-- name: ListReminders :many
SELECT * FROM reminders WHERE user_id = @user_id;

-- name: UpsertReminders :exec
INSERT INTO reminders (user_id, id, contact_id, type, status, due_at, local_date, text)
SELECT @user_id, unnest(@ids::text[]), unnest(@contact_ids::uuid[]), unnest(@types::text[]), unnest(@statuses::text[]),
    unnest(@due_times::timestamptz[]), unnest(@local_dates::date[]), unnest(@texts::text[])
ON CONFLICT (user_id, id) DO UPDATE SET
    contact_id = excluded.contact_id, type = excluded.type, status = excluded.status,
    due_at = excluded.due_at, local_date = excluded.local_date, text = excluded.text;

-- name: DeleteOldReminders :exec
DELETE FROM reminders WHERE due_at < @due_before OR status = 'cancelled';

-- name: ExportReminders :many
SELECT id, contact_id, type, status, due_at, local_date, text
FROM reminders WHERE user_id = @user_id ORDER BY due_at, id;
