// Package account exports and deletes everything that is stored about a user.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/live"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

// Service exports and deletes accounts. All fields are required.
type Service struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// DeleteAccount deletes the user, and through the foreign keys every row of theirs. Only the random
// session ids remain, until their tokens expire.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		_, err := queries.LockUser(ctx, userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil // A concurrent request has deleted the account.
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		if err := queries.CreateDeletedAccountSessions(ctx, userID); err != nil {
			return fmt.Errorf("record deleted sessions: %w", err)
		}
		if err := queries.DeleteUser(ctx, userID); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return live.NotifyUser(ctx, queries, userID)
	})
}
