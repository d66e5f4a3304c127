-- name: HasFeedback :one
SELECT EXISTS (SELECT FROM feedback WHERE user_id = @user_id AND id = @id);

-- name: ListFeedbackTimes :many
SELECT created_at FROM feedback WHERE user_id = @user_id AND created_at > @since ORDER BY created_at;

-- name: CreateFeedback :exec
INSERT INTO feedback (user_id, id, body, diagnostics, created_at)
VALUES (@user_id, @id, @body, @diagnostics, @created_at);

-- name: ListFeedback :many
SELECT users.email, feedback.body, feedback.diagnostics, feedback.created_at
FROM feedback JOIN users ON users.id = feedback.user_id
WHERE feedback.created_at >= @since
ORDER BY feedback.created_at, feedback.id;

-- name: ExportFeedback :many
SELECT id, body, diagnostics, created_at FROM feedback WHERE user_id = @user_id ORDER BY created_at, id;
