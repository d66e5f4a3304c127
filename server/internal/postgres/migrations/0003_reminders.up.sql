CREATE TABLE reminders (
    user_id    uuid NOT NULL,
    id         text NOT NULL,
    contact_id uuid NOT NULL,
    type       text NOT NULL,
    status     text NOT NULL,
    due_at     timestamptz NOT NULL,
    local_date date NOT NULL,
    text       text NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON reminders (contact_id);

CREATE TABLE reminder_mails (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    sent_at    timestamptz,
    PRIMARY KEY (user_id, local_date)
);
