// Package reminder stores the schedules that phones compute, and mails the reminders that no phone
// has scheduled locally. It computes no occurrence itself. See docs/reminders.md.
package reminder

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/datasync"
	"dearday/server/internal/postgres/db"
)

const (
	day = 24 * time.Hour
	// retentionPeriod must exceed maxMailDelay, or a queued mail would lose its reminders.
	retentionPeriod = 7 * day
)

// Service stores schedules and coverage, and unsubscribes users. All fields are required.
type Service struct {
	Pool *pgxpool.Pool
	Sync *datasync.Service
	Now  func() time.Time
}

// DeleteOldRows deletes cancelled reminders, and the reminders and mails that were due before retentionPeriod.
func (s *Service) DeleteOldRows(ctx context.Context) error {
	queries := db.New(s.Pool)
	dueBefore := s.Now().Add(-retentionPeriod)
	return errors.Join(queries.DeleteOldReminders(ctx, dueBefore), queries.DeleteOldMails(ctx, dueBefore))
}
