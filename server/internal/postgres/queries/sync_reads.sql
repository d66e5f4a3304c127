-- name: GetSettings :one
SELECT * FROM settings WHERE user_id = @user_id;

-- name: ListContacts :many
SELECT * FROM contacts
WHERE user_id = @user_id AND revision >= @first_revision AND revision <= @last_revision
    AND (@only_revisions::bigint[] IS NULL OR revision = ANY (@only_revisions::bigint[]))
ORDER BY revision;

-- name: ListOccasions :many
SELECT * FROM occasions
WHERE user_id = @user_id AND revision >= @first_revision AND revision <= @last_revision
    AND (@only_revisions::bigint[] IS NULL OR revision = ANY (@only_revisions::bigint[]))
ORDER BY revision;

-- name: ListNotes :many
SELECT * FROM notes
WHERE user_id = @user_id AND revision >= @first_revision AND revision <= @last_revision
    AND (@only_revisions::bigint[] IS NULL OR revision = ANY (@only_revisions::bigint[]))
ORDER BY revision;

-- name: ListGifts :many
SELECT * FROM gifts
WHERE user_id = @user_id AND revision >= @first_revision AND revision <= @last_revision
    AND (@only_revisions::bigint[] IS NULL OR revision = ANY (@only_revisions::bigint[]))
ORDER BY revision;

-- name: ListReminderOverrides :many
SELECT * FROM reminder_overrides
WHERE user_id = @user_id AND revision >= @first_revision AND revision <= @last_revision
    AND (@only_revisions::bigint[] IS NULL OR revision = ANY (@only_revisions::bigint[]))
ORDER BY revision;

-- name: ListTombstones :many
SELECT * FROM tombstones
WHERE user_id = @user_id AND revision >= @first_revision AND revision <= @last_revision
    AND (@only_revisions::bigint[] IS NULL OR revision = ANY (@only_revisions::bigint[]))
ORDER BY revision;

-- name: ListRecordVersions :many
SELECT 'settings'::text AS record_type, ''::text AS id, ''::text AS contact_id, false AS is_deleted, updated_at, revision
FROM settings WHERE settings.user_id = @user_id
UNION ALL
SELECT 'contact', id::text, '', false, updated_at, revision
FROM contacts WHERE contacts.user_id = @user_id AND id = ANY (@contact_ids::uuid[])
UNION ALL
SELECT 'occasion', id::text, contact_id::text, false, updated_at, revision
FROM occasions WHERE occasions.user_id = @user_id AND id = ANY (@occasion_ids::uuid[])
UNION ALL
SELECT 'note', id::text, contact_id::text, false, updated_at, revision
FROM notes WHERE notes.user_id = @user_id AND id = ANY (@note_ids::uuid[])
UNION ALL
SELECT 'gift', id::text, contact_id::text, false, updated_at, revision
FROM gifts WHERE gifts.user_id = @user_id AND id = ANY (@gift_ids::uuid[])
UNION ALL
SELECT 'reminder_override', id, contact_id::text, false, updated_at, revision
FROM reminder_overrides WHERE reminder_overrides.user_id = @user_id AND id = ANY (@reminder_override_ids::text[])
UNION ALL
SELECT record_type, id, '', true, updated_at, revision
FROM tombstones WHERE tombstones.user_id = @user_id AND id = ANY (@tombstone_ids::text[]);

-- name: CountRecords :one
SELECT
    (SELECT count(*) FROM contacts WHERE contacts.user_id = @user_id)::integer AS contact_count,
    ((SELECT count(*) FROM occasions WHERE occasions.user_id = @user_id)
        + (SELECT count(*) FROM notes WHERE notes.user_id = @user_id)
        + (SELECT count(*) FROM gifts WHERE gifts.user_id = @user_id)
        + (SELECT count(*) FROM reminder_overrides WHERE reminder_overrides.user_id = @user_id))::integer AS child_count,
    (SELECT count(*) FROM tombstones WHERE tombstones.user_id = @user_id)::integer AS tombstone_count;
