-- name: Notify :exec
-- Inside a transaction, the notification is delivered on commit.
SELECT pg_notify(@channel::text, @payload::text);
