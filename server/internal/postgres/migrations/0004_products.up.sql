CREATE TABLE products (
    id            text PRIMARY KEY,
    partner       text NOT NULL,
    title         text NOT NULL,
    description   text NOT NULL,
    category      text NOT NULL,
    price_cents   integer NOT NULL,
    min_age       integer NOT NULL,
    max_age       integer NOT NULL,
    interests     text[] NOT NULL,
    -- Empty when the feed has no image.
    image_url     text NOT NULL,
    deeplink_url  text NOT NULL,
    active        boolean NOT NULL,
    -- The partner's own figure from 0 to 100. Together with feed_position it gives the best-selling order.
    popularity    double precision,
    feed_position integer NOT NULL,
    -- The latest import whose feed contained the product.
    import_id     uuid NOT NULL,
    CHECK (price_cents > 0),
    CHECK (0 <= min_age AND min_age <= max_age AND max_age <= 120)
);
CREATE INDEX ON products (partner);

-- The suggestion views, one row per page shown. A search therefore writes a single row, and a
-- retried request replaces it.
CREATE TABLE suggestion_pages (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    search_id   uuid NOT NULL,
    page_index  integer NOT NULL,
    contact_id  uuid,
    product_ids text[] NOT NULL,
    shown_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, search_id, page_index),
    FOREIGN KEY (user_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON suggestion_pages (user_id, contact_id);
