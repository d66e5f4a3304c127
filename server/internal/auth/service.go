// Package auth signs users in with a code sent by e-mail, and manages their sessions.
package auth

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/email"
	"dearday/server/internal/postgres/db"
)

// Service issues and checks codes and session tokens. All fields are required.
type Service struct {
	Pool   *pgxpool.Pool
	Sender email.Sender
	Logger *slog.Logger
	// Secret is the key of token signatures and code hashes.
	Secret       []byte
	GenerateCode CodeGenerator
	Now          func() time.Time
}

// DeleteExpiredRows removes expired sessions, and codes whose rate-limit windows have ended.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	queries := db.New(s.Pool)
	now := s.Now()
	return errors.Join(
		queries.DeleteExpiredCodes(ctx, now),
		queries.DeleteExpiredSessions(ctx, now),
		queries.DeleteExpiredDeletedAccountSessions(ctx, now),
	)
}
