-- name: ListRecentSuggestionPages :many
-- The subquery yields NULL for a contact that is not synced yet, which then counts as no contact.
SELECT page.search_id, page.page_index, page.product_ids
FROM suggestion_pages AS page
WHERE page.user_id = @user_id
    AND page.shown_at > @shown_after
    AND (
        page.search_id = @search_id
        OR page.contact_id IS NOT DISTINCT FROM (
            SELECT contacts.id FROM contacts WHERE contacts.user_id = @user_id AND contacts.id = sqlc.narg(contact_id)
        )
    );

-- name: UpsertSuggestionPage :exec
INSERT INTO suggestion_pages (user_id, search_id, page_index, product_ids, shown_at, contact_id)
VALUES (
    @user_id, @search_id, @page_index, @product_ids, @shown_at,
    (SELECT contacts.id FROM contacts WHERE contacts.user_id = @user_id AND contacts.id = sqlc.narg(contact_id))
)
ON CONFLICT (user_id, search_id, page_index) DO UPDATE SET
    product_ids = excluded.product_ids, shown_at = excluded.shown_at, contact_id = excluded.contact_id;

-- name: DeleteExpiredSuggestionPages :exec
DELETE FROM suggestion_pages WHERE shown_at <= @shown_until;

-- name: ExportSuggestionViews :many
SELECT unnest(product_ids)::text AS product_id, contact_id, shown_at
FROM suggestion_pages
WHERE user_id = @user_id
ORDER BY shown_at, product_id;
