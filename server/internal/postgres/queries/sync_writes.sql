-- name: CreateInitialSettings :exec
INSERT INTO settings (user_id, timezone, locale) VALUES (@user_id, @timezone, @locale)
ON CONFLICT (user_id) DO NOTHING;

-- name: UpsertSettings :batchexec
INSERT INTO settings (
    user_id, display_name, reminder_time, default_lead_days, timezone, locale, email_reminders,
    onboarding_completed, updated_at, revision
) VALUES (
    @user_id, @display_name, @reminder_time, @default_lead_days, @timezone, @locale,
    @email_reminders, @onboarding_completed, @updated_at, @revision
) ON CONFLICT (user_id) DO UPDATE SET
    display_name = excluded.display_name,
    reminder_time = excluded.reminder_time,
    default_lead_days = excluded.default_lead_days,
    timezone = excluded.timezone,
    locale = excluded.locale,
    email_reminders = excluded.email_reminders,
    onboarding_completed = excluded.onboarding_completed,
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: UpsertContacts :batchexec
INSERT INTO contacts (
    user_id, id, name, relation, birth_day, birth_month, birth_year, interests, call_frequency_days,
    last_called_at, address, phone, address_book_id, reminders_paused, created_at, updated_at,
    revision
) VALUES (
    @user_id, @id, @name, @relation, @birth_day, @birth_month, @birth_year, @interests,
    @call_frequency_days, @last_called_at, @address, @phone, @address_book_id, @reminders_paused,
    @created_at, @updated_at, @revision
) ON CONFLICT (user_id, id) DO UPDATE SET
    name = excluded.name,
    relation = excluded.relation,
    birth_day = excluded.birth_day,
    birth_month = excluded.birth_month,
    birth_year = excluded.birth_year,
    interests = excluded.interests,
    call_frequency_days = excluded.call_frequency_days,
    last_called_at = excluded.last_called_at,
    address = excluded.address,
    phone = excluded.phone,
    address_book_id = excluded.address_book_id,
    reminders_paused = excluded.reminders_paused,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: UpsertOccasions :batchexec
INSERT INTO occasions (
    user_id, id, contact_id, kind, title, date, has_year, repeats_yearly, lead_days, updated_at,
    revision
) VALUES (
    @user_id, @id, @contact_id, @kind, @title, @date, @has_year, @repeats_yearly, @lead_days,
    @updated_at, @revision
) ON CONFLICT (user_id, id) DO UPDATE SET
    contact_id = excluded.contact_id,
    kind = excluded.kind,
    title = excluded.title,
    date = excluded.date,
    has_year = excluded.has_year,
    repeats_yearly = excluded.repeats_yearly,
    lead_days = excluded.lead_days,
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: UpsertNotes :batchexec
INSERT INTO notes (
    user_id, id, contact_id, body, created_at, updated_at, revision
) VALUES (
    @user_id, @id, @contact_id, @body, @created_at, @updated_at, @revision
) ON CONFLICT (user_id, id) DO UPDATE SET
    contact_id = excluded.contact_id,
    body = excluded.body,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: UpsertGifts :batchexec
INSERT INTO gifts (
    user_id, id, contact_id, occasion_id, occurrence_date, product_id, title, partner, price_cents,
    status, created_at, updated_at, revision
) VALUES (
    @user_id, @id, @contact_id, @occasion_id, @occurrence_date, @product_id, @title, @partner,
    @price_cents, @status, @created_at, @updated_at, @revision
) ON CONFLICT (user_id, id) DO UPDATE SET
    contact_id = excluded.contact_id,
    occasion_id = excluded.occasion_id,
    occurrence_date = excluded.occurrence_date,
    product_id = excluded.product_id,
    title = excluded.title,
    partner = excluded.partner,
    price_cents = excluded.price_cents,
    status = excluded.status,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: UpsertReminderOverrides :batchexec
INSERT INTO reminder_overrides (
    user_id, id, contact_id, status, snoozed_until, updated_at, revision
) VALUES (
    @user_id, @id, @contact_id, @status, @snoozed_until, @updated_at, @revision
) ON CONFLICT (user_id, id) DO UPDATE SET
    contact_id = excluded.contact_id,
    status = excluded.status,
    snoozed_until = excluded.snoozed_until,
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: UpsertTombstones :batchexec
INSERT INTO tombstones (
    user_id, id, record_type, updated_at, revision
) VALUES (
    @user_id, @id, @record_type, @updated_at, @revision
) ON CONFLICT (user_id, id, record_type) DO UPDATE SET
    updated_at = excluded.updated_at,
    revision = excluded.revision;

-- name: DeleteRecords :exec
WITH deleted_occasions AS (
    DELETE FROM occasions WHERE user_id = @user_id AND id = ANY (@occasion_ids::uuid[])
), deleted_notes AS (
    DELETE FROM notes WHERE user_id = @user_id AND id = ANY (@note_ids::uuid[])
), deleted_gifts AS (
    DELETE FROM gifts WHERE user_id = @user_id AND id = ANY (@gift_ids::uuid[])
), deleted_reminder_overrides AS (
    DELETE FROM reminder_overrides WHERE user_id = @user_id AND id = ANY (@reminder_override_ids::text[])
)
DELETE FROM contacts WHERE contacts.user_id = @user_id AND contacts.id = ANY (@contact_ids::uuid[]);

-- name: DeleteTombstones :batchexec
DELETE FROM tombstones WHERE user_id = @user_id AND id = @id AND record_type = @record_type;
