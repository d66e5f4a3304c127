// Package reminder stores the schedules that phones compute, and mails the reminders that no phone
// has scheduled locally. It computes no occurrence itself. See docs/reminders.md.
package reminder

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/postgres/db"
)

const (
	day = 24 * time.Hour
	// retentionPeriod must exceed maxMailDelay, or a queued mail would lose its reminders.
	retentionPeriod = 7 * day
)

// Service stores schedules and coverage, and unsubscribes users.
type Service struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewService returns a Service that reads the time from now.
func NewService(pool *pgxpool.Pool, now func() time.Time) *Service {
	return &Service{pool: pool, now: now}
}

// DeleteOldRows deletes cancelled reminders, and the reminders and mails that were due before retentionPeriod.
func (s *Service) DeleteOldRows(ctx context.Context) error {
	queries := db.New(s.pool)
	dueBefore := s.now().Add(-retentionPeriod)
	return errors.Join(queries.DeleteOldReminders(ctx, dueBefore), queries.DeleteOldMails(ctx, dueBefore))
}
