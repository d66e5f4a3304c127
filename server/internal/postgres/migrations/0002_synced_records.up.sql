CREATE TABLE settings (
    user_id              uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    display_name         text NOT NULL DEFAULT '',
    reminder_time        text NOT NULL DEFAULT '09:00',
    default_lead_days    integer NOT NULL DEFAULT 14,
    timezone             text NOT NULL,
    locale               text NOT NULL,
    email_reminders      text NOT NULL DEFAULT 'when_inactive',
    onboarding_completed boolean NOT NULL DEFAULT false,
    -- The epoch makes any settings held by a phone newer than the initial record.
    updated_at           timestamptz NOT NULL DEFAULT 'epoch',
    revision             bigint NOT NULL DEFAULT 1
);

CREATE TABLE contacts (
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                  uuid NOT NULL,
    name                text NOT NULL,
    relation            text NOT NULL,
    birth_day           integer,
    birth_month         integer,
    birth_year          integer,
    interests           text[] NOT NULL,
    call_frequency_days integer,
    last_called_at      date,
    address             jsonb,
    phone               text,
    address_book_id     text,
    reminders_paused    boolean NOT NULL,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    revision            bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON contacts (user_id, revision);

CREATE TABLE occasions (
    user_id        uuid NOT NULL,
    id             uuid NOT NULL,
    contact_id     uuid NOT NULL,
    kind           text NOT NULL,
    title          text NOT NULL,
    date           date NOT NULL,
    has_year       boolean NOT NULL,
    repeats_yearly boolean NOT NULL,
    lead_days      integer NOT NULL,
    updated_at     timestamptz NOT NULL,
    revision       bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON occasions (user_id, revision);
CREATE INDEX ON occasions (contact_id);

CREATE TABLE notes (
    user_id    uuid NOT NULL,
    id         uuid NOT NULL,
    contact_id uuid NOT NULL,
    body       text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    revision   bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON notes (user_id, revision);
CREATE INDEX ON notes (contact_id);

-- A gift outlives its occasion and its product, so neither column is a foreign key.
CREATE TABLE gifts (
    user_id         uuid NOT NULL,
    id              uuid NOT NULL,
    contact_id      uuid NOT NULL,
    occasion_id     uuid,
    occurrence_date date,
    product_id      text,
    title           text NOT NULL,
    partner         text,
    price_cents     integer,
    status          text NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    revision        bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON gifts (user_id, revision);
CREATE INDEX ON gifts (contact_id);

CREATE TABLE reminder_overrides (
    user_id       uuid NOT NULL,
    id            text NOT NULL,
    contact_id    uuid NOT NULL,
    status        text NOT NULL,
    snoozed_until date,
    updated_at    timestamptz NOT NULL,
    revision      bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON reminder_overrides (user_id, revision);
CREATE INDEX ON reminder_overrides (contact_id);

CREATE TABLE tombstones (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          text NOT NULL,
    record_type text NOT NULL,
    updated_at  timestamptz NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (user_id, id, record_type)
);
CREATE INDEX ON tombstones (user_id, revision);
