-- name: UpsertUser :one
-- The no-op update makes RETURNING yield the existing row.
INSERT INTO users (email, created_at) VALUES (@email, @created_at)
ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
RETURNING id;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: LockUser :one
-- FOR UPDATE would block the foreign-key checks of concurrent inserts and could deadlock.
SELECT revision FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: SetUserRevision :exec
UPDATE users SET revision = @revision WHERE id = @id;

-- name: DeleteUser :exec
WITH deleted_user AS (DELETE FROM users WHERE id = @id RETURNING email)
DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user);
