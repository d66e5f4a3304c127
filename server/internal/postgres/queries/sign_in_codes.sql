-- name: IssueCode :execrows
-- Affects no row while the resend delay, the send limit or the failure limit applies.
INSERT INTO sign_in_codes AS stored
    (email, code_hash, expires_at, resend_allowed_at, send_window_ends_at, failure_window_ends_at)
VALUES (@email, @code_hash, @expires_at, @resend_allowed_at, @send_window_ends_at, @failure_window_ends_at)
ON CONFLICT (email) DO UPDATE SET
    code_hash = excluded.code_hash,
    attempt_count = 0,
    expires_at = excluded.expires_at,
    resend_allowed_at = excluded.resend_allowed_at,
    send_count = CASE WHEN stored.send_window_ends_at > @now::timestamptz
        THEN stored.send_count + 1 ELSE 1 END,
    send_window_ends_at = CASE WHEN stored.send_window_ends_at > @now::timestamptz
        THEN stored.send_window_ends_at ELSE excluded.send_window_ends_at END,
    failure_count = CASE WHEN stored.failure_window_ends_at > @now::timestamptz
        THEN stored.failure_count ELSE 0 END,
    failure_window_ends_at = CASE WHEN stored.failure_window_ends_at > @now::timestamptz
        THEN stored.failure_window_ends_at ELSE excluded.failure_window_ends_at END
WHERE (stored.code_hash IS NULL OR stored.resend_allowed_at <= @now::timestamptz)
    AND (stored.send_count < @max_send_count::integer OR stored.send_window_ends_at <= @now::timestamptz)
    AND (stored.failure_count < @max_failure_count::integer OR stored.failure_window_ends_at <= @now::timestamptz);

-- name: WithdrawCode :exec
UPDATE sign_in_codes SET code_hash = NULL, send_count = send_count - 1
WHERE email = @email AND code_hash = @code_hash;

-- name: CountCodeAttempt :one
-- Counts the attempt as a failure before the comparison; ConsumeCode reverts that for a correct code.
UPDATE sign_in_codes SET attempt_count = attempt_count + 1, failure_count = failure_count + 1
WHERE email = @email AND code_hash IS NOT NULL AND expires_at > @now
    AND attempt_count < @max_attempt_count AND failure_count < @max_failure_count
RETURNING code_hash, attempt_count, failure_count;

-- name: ConsumeCode :execrows
UPDATE sign_in_codes SET code_hash = NULL, failure_count = failure_count - 1
WHERE email = @email AND code_hash = @code_hash;

-- name: GetSignInCode :one
SELECT * FROM sign_in_codes WHERE email = @email;

-- name: DeleteExpiredCodes :exec
DELETE FROM sign_in_codes
WHERE GREATEST(expires_at, send_window_ends_at, failure_window_ends_at) <= @now::timestamptz;
