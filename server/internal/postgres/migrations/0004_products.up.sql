CREATE TABLE products (
    id           text PRIMARY KEY,
    partner      text NOT NULL,
    title        text NOT NULL,
    description  text NOT NULL,
    category     text NOT NULL,
    price_cents  integer NOT NULL,
    min_age      integer NOT NULL,
    max_age      integer NOT NULL,
    interests    text[] NOT NULL,
    image_url    text NOT NULL,
    deeplink_url text NOT NULL,
    active       boolean NOT NULL
);

CREATE TABLE suggestion_views (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_id uuid,
    product_id text NOT NULL,
    shown_at   timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (user_id, contact_id, product_id),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
