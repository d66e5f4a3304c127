-- One row per user who has uploaded a schedule.
CREATE TABLE reminder_schedules (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- The phone's hash of the stored schedule. Empty when a part of the upload could not be stored.
    schedule_hash     text NOT NULL,
    ends_at           timestamptz NOT NULL,
    unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid()
);

CREATE TABLE reminders (
    user_id    uuid NOT NULL,
    id         text NOT NULL,
    contact_id uuid NOT NULL,
    type       text NOT NULL,
    -- 'scheduled' and 'snoozed' are pending. 'sent' means left to a phone or queued in reminder_mails.
    status     text NOT NULL,
    due_at     timestamptz NOT NULL,
    local_date date NOT NULL,
    text       text NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
    CHECK (type IN ('occasion', 'gift_search', 'call')),
    CHECK (status IN ('scheduled', 'sent', 'done', 'snoozed', 'cancelled'))
);
CREATE INDEX ON reminders (contact_id);
CREATE INDEX ON reminders (user_id, local_date);
CREATE INDEX ON reminders (due_at) WHERE status IN ('scheduled', 'snoozed');

-- The mail queue. Its primary key limits each user to one mail per local date.
CREATE TABLE reminder_mails (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date      date NOT NULL,
    due_at          timestamptz NOT NULL,
    -- Marks the mail that announces the end of the schedule. It is the only one queued in advance.
    is_end_notice   boolean NOT NULL DEFAULT false,
    attempt_count   integer NOT NULL DEFAULT 0,
    -- While an attempt runs, the end of its lease. NULL once the mail is sent or abandoned.
    next_attempt_at timestamptz,
    sent_at         timestamptz,
    PRIMARY KEY (user_id, local_date)
);
CREATE INDEX ON reminder_mails (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
