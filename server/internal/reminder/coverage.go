package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

// Android suspends the alarms of unused apps, so a phone's coverage is trusted only this far ahead.
const maxCoveragePeriod = 30 * day

// RenewCoverage stores the session's coverage of the stored schedule.
func (s *Service) RenewCoverage(ctx context.Context, userID, sessionID uuid.UUID, coverage api.Coverage) error {
	if err := validateCoverage(coverage); err != nil {
		return err
	}
	now := s.Now()
	return postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if _, err := beginScheduleChange(ctx, queries, userID, now); err != nil {
			return err
		}
		isCurrent, err := queries.HasScheduleHash(ctx, db.HasScheduleHashParams{UserID: userID, ScheduleHash: coverage.ScheduleHash})
		if err != nil {
			return fmt.Errorf("compare schedule hash: %w", err)
		}
		if !isCurrent {
			return apierror.New(api.ErrorCodeScheduleOutdated, "schedule_hash differs from the hash of the stored schedule")
		}
		return storeCoverage(ctx, queries, userID, sessionID, coverage, now)
	})
}

func storeCoverage(ctx context.Context, queries *db.Queries, userID, sessionID uuid.UUID, coverage api.Coverage, now time.Time) error {
	scheduledUntil := coverage.ScheduledUntil
	if limit := now.Add(maxCoveragePeriod); scheduledUntil != nil && scheduledUntil.After(limit) {
		scheduledUntil = &limit
	}
	err := queries.SetSessionCoverage(ctx, db.SetSessionCoverageParams{UserID: userID, ID: sessionID, ScheduledUntil: scheduledUntil})
	if err != nil {
		return fmt.Errorf("set session coverage: %w", err)
	}
	err = queries.UpsertSchedule(ctx, db.UpsertScheduleParams{UserID: userID, ScheduleHash: coverage.ScheduleHash, EndsAt: coverage.ScheduleEndsAt})
	if err != nil {
		return fmt.Errorf("upsert schedule: %w", err)
	}
	return replaceEndNotice(ctx, queries, userID, coverage.ScheduleEndsAt, now)
}
