CREATE TABLE users (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    -- The revision of the user's latest change. Revision 1 is the initial settings record.
    revision   bigint NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The highest user revision that a sync response has reported to this session.
    known_revision  bigint NOT NULL DEFAULT 0,
    -- The end of the phone's local notifications.
    scheduled_until timestamptz,
    created_at      timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL,
    UNIQUE (user_id, id)
);

-- Lets the phones of a deleted account tell the deletion from an expired session.
CREATE TABLE deleted_account_sessions (
    id         uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE device_tokens (
    user_id    uuid NOT NULL,
    session_id uuid NOT NULL,
    token      text NOT NULL,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    PRIMARY KEY (user_id, session_id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions (user_id, id) ON DELETE CASCADE
);

-- One row per address: its current code, and the counters that outlive a code.
CREATE TABLE sign_in_codes (
    email                  text PRIMARY KEY,
    -- NULL once the code is consumed or its mail has failed.
    code_hash              bytea,
    attempt_count          integer NOT NULL DEFAULT 0,
    expires_at             timestamptz NOT NULL,
    resend_allowed_at      timestamptz NOT NULL,
    send_count             integer NOT NULL DEFAULT 1,
    send_window_ends_at    timestamptz NOT NULL,
    failure_count          integer NOT NULL DEFAULT 0,
    failure_window_ends_at timestamptz NOT NULL
);

CREATE TABLE feedback (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    body        text NOT NULL,
    diagnostics jsonb,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, id),
    CHECK (char_length(body) BETWEEN 1 AND 2000)
);
