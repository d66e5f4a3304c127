-- name: ExportSuggestionViews :many
SELECT product_id, contact_id, shown_at FROM suggestion_views WHERE user_id = @user_id ORDER BY shown_at, product_id;
