-- A failed CHECK aborts a whole batch, so package datasync validates each change first. The
-- constraints keep any other writer from storing a record that phones cannot read.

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
    revision             bigint NOT NULL DEFAULT 1,
    CHECK (reminder_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    CHECK (default_lead_days BETWEEN 0 AND 60),
    CHECK (locale IN ('de', 'en')),
    CHECK (email_reminders IN ('when_inactive', 'always', 'never'))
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
    PRIMARY KEY (user_id, id),
    CHECK (char_length(name) BETWEEN 1 AND 80),
    CHECK (relation IN ('parent', 'sibling', 'child', 'partner', 'grandparent', 'friend', 'colleague', 'other')),
    CHECK (birth_day BETWEEN 1 AND 31),
    CHECK (birth_month BETWEEN 1 AND 12),
    CHECK (call_frequency_days IN (7, 14, 30, 90))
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
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
    CHECK (kind IN ('birthday', 'anniversary', 'name_day', 'other')),
    CHECK (lead_days BETWEEN 0 AND 60)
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
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
    CHECK (char_length(body) BETWEEN 1 AND 2000)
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
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
    CHECK (status IN ('idea', 'ordered', 'given'))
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
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
    CHECK (status IN ('done', 'snoozed'))
);
CREATE INDEX ON reminder_overrides (user_id, revision);
CREATE INDEX ON reminder_overrides (contact_id);

CREATE TABLE tombstones (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          text NOT NULL,
    record_type text NOT NULL,
    updated_at  timestamptz NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (user_id, id, record_type),
    CHECK (record_type IN ('contact', 'occasion', 'note', 'gift', 'reminder_override'))
);
CREATE INDEX ON tombstones (user_id, revision);
