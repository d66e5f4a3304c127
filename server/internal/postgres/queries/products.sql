-- name: LockPartner :exec
-- Serialises imports of one partner, which would otherwise deactivate each other's products or deadlock.
SELECT pg_advisory_xact_lock(hashtextextended('partner:' || @partner::text, 0));

-- name: UpsertProducts :exec
-- Each element of interest_lists holds comma-separated slugs, because nested arrays must have equal lengths.
INSERT INTO products (
    id, partner, title, description, category, price_cents, min_age, max_age, interests,
    image_url, deeplink_url, active, popularity, feed_position, import_id
)
SELECT unnest(@ids::text[]), @partner, unnest(@titles::text[]), unnest(@descriptions::text[]), unnest(@categories::text[]),
    unnest(@prices_cents::integer[]), unnest(@min_ages::integer[]), unnest(@max_ages::integer[]),
    string_to_array(unnest(@interest_lists::text[]), ','), unnest(@image_urls::text[]), unnest(@deeplink_urls::text[]), true,
    unnest(@popularities::float8[]), unnest(@feed_positions::integer[]), @import_id
ON CONFLICT (id) DO UPDATE SET
    title = excluded.title, description = excluded.description, category = excluded.category,
    price_cents = excluded.price_cents, min_age = excluded.min_age, max_age = excluded.max_age,
    interests = excluded.interests, image_url = excluded.image_url, deeplink_url = excluded.deeplink_url,
    active = true, popularity = excluded.popularity, feed_position = excluded.feed_position,
    import_id = excluded.import_id;

-- name: DeactivateAbsentProducts :execrows
UPDATE products SET active = false WHERE partner = @partner AND active AND import_id <> @import_id;

-- name: ListRankableProducts :many
SELECT id, partner, category, price_cents, min_age, max_age, interests,
    (row_number() OVER (PARTITION BY partner ORDER BY popularity DESC NULLS LAST, feed_position))::integer AS sales_rank
FROM products
WHERE active;

-- name: ListActiveProducts :many
-- Keeps the order of ids.
SELECT id, partner, title, description, category, price_cents, min_age, max_age, interests, deeplink_url
FROM products
WHERE id = ANY(@ids::text[]) AND active
ORDER BY array_position(@ids::text[], id);

-- name: GetProductImageURL :one
-- Includes inactive products, because a gift keeps showing its product's image.
SELECT image_url FROM products WHERE id = @id AND image_url <> '';
