-- name: CreateSession :one
INSERT INTO sessions (user_id, created_at, expires_at) VALUES (@user_id, @created_at, @expires_at)
RETURNING id;

-- name: GetSession :one
SELECT sessions.user_id, sessions.known_revision, users.revision AS user_revision
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @id;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = GREATEST(expires_at, @expires_at) WHERE id = @id;

-- name: RaiseKnownRevision :exec
UPDATE sessions SET known_revision = @known_revision WHERE id = @id AND known_revision < @known_revision;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: ExportSessions :many
SELECT created_at, expires_at, scheduled_until FROM sessions WHERE user_id = @user_id ORDER BY created_at, id;

-- name: CreateDeletedAccountSessions :exec
INSERT INTO deleted_account_sessions (id, expires_at)
SELECT id, expires_at FROM sessions WHERE user_id = @user_id;

-- name: IsDeletedAccountSession :one
SELECT EXISTS (SELECT FROM deleted_account_sessions WHERE id = @id);

-- name: DeleteExpiredDeletedAccountSessions :exec
DELETE FROM deleted_account_sessions WHERE expires_at <= @now;

-- name: UpsertDeviceToken :exec
INSERT INTO device_tokens (user_id, session_id, token, platform)
VALUES (@user_id, @session_id, @token, @platform)
ON CONFLICT (user_id, session_id) DO UPDATE SET token = excluded.token, platform = excluded.platform;

-- name: ExportDeviceTokens :many
SELECT token, platform FROM device_tokens WHERE user_id = @user_id ORDER BY token;
