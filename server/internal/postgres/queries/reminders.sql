-- name: ExportReminders :many
SELECT id, contact_id, type, status, due_at, local_date, text
FROM reminders WHERE user_id = @user_id ORDER BY due_at, id;

-- name: ExportReminderMails :many
SELECT local_date, sent_at FROM reminder_mails WHERE user_id = @user_id ORDER BY local_date;
