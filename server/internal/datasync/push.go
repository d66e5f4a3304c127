package datasync

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/auth"
	"dearday/server/internal/live"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

const maxChangeCount = 200

// appliedBatch is the state after the changes of one request are written.
type appliedBatch struct {
	outcomes []outcome
	versions versionMap
	revision int64
}

// PushChanges applies the changes in one transaction. A rejected change blocks no other.
func (s *Service) PushChanges(ctx context.Context, session auth.Session, request api.PushRequest) (api.PushResponse, error) {
	if request.Changes == nil {
		return api.PushResponse{}, apierror.NewInvalidField("changes", "is required")
	}
	if len(request.Changes) > maxChangeCount {
		return api.PushResponse{}, apierror.NewLimitExceeded("changes", maxChangeCount)
	}
	if err := checkRevision("known_revision", getRevisionOrZero(request.KnownRevision), session.KnownRevision); err != nil {
		return api.PushResponse{}, err
	}

	now := s.Now()
	changes := make([]change, len(request.Changes))
	for index, uploaded := range request.Changes {
		changes[index] = parseChange(uploaded, now)
	}

	response := api.PushResponse{ServerTime: now.UTC().Truncate(time.Millisecond)}
	err := s.runWithUserLock(ctx, session.UserID, func(queries *db.Queries, revision int64) error {
		applied, err := applyChanges(ctx, queries, session.UserID, revision, changes)
		if err != nil {
			return err
		}
		response.Revision = applied.revision
		if response.Results, err = buildResults(ctx, queries, session.UserID, applied); err != nil {
			return err
		}
		return queries.RaiseKnownRevision(ctx, db.RaiseKnownRevisionParams{ID: session.ID, KnownRevision: applied.revision})
	})
	return response, err
}

// SaveGift stores the gift in body unless a newer version, or the deletion of its contact, supersedes it.
func (s *Service) SaveGift(ctx context.Context, userID uuid.UUID, body api.SaveGiftJSONRequestBody) error {
	gift, err := decodeRecord[api.Gift](jsonObject(body))
	if err != nil {
		return err
	}
	return s.runWithUserLock(ctx, userID, func(queries *db.Queries, revision int64) error {
		return applySingleChange(ctx, queries, userID, revision, newValidatedChange(gift, s.Now()))
	})
}

// runWithUserLock calls run with the user's current revision, in a transaction that excludes the user's other writes.
func (s *Service) runWithUserLock(ctx context.Context, userID uuid.UUID, run func(*db.Queries, int64) error) error {
	return postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		revision, err := queries.LockUser(ctx, userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apierror.New(api.ErrorCodeNotFound, "the user does not exist")
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		return run(queries, revision)
	})
}

// applySingleChange returns the rejection of single as the error.
func applySingleChange(ctx context.Context, queries *db.Queries, userID uuid.UUID, revision int64, single change) error {
	applied, err := applyChanges(ctx, queries, userID, revision, []change{single})
	if err != nil {
		return err
	}
	return applied.outcomes[0].err
}

// applyChanges is the only write path for synchronized records. The caller holds the user's lock.
func applyChanges(ctx context.Context, queries *db.Queries, userID uuid.UUID, revision int64, changes []change) (appliedBatch, error) {
	versions, err := readVersions(ctx, queries, userID, changes)
	if err != nil {
		return appliedBatch{}, err
	}
	resolver := resolver{versions: versions, revision: revision, writes: newWriteBatch(userID)}
	if slices.ContainsFunc(changes, resolver.canExceedLimit) {
		counts, err := queries.CountRecords(ctx, userID)
		if err != nil {
			return appliedBatch{}, fmt.Errorf("count records: %w", err)
		}
		resolver.contactCount = counts.ContactCount
		resolver.recordCount = counts.ContactCount + counts.ChildCount
		resolver.keyCount = resolver.recordCount + counts.TombstoneCount
	}

	outcomes := make([]outcome, len(changes))
	for index, change := range changes {
		outcomes[index] = resolver.resolveChange(change)
	}
	applied := appliedBatch{outcomes: outcomes, versions: resolver.versions, revision: resolver.revision}
	if applied.revision == revision {
		return applied, nil
	}

	if err := resolver.writes.execute(ctx, queries); err != nil {
		return appliedBatch{}, err
	}
	if err := queries.SetUserRevision(ctx, db.SetUserRevisionParams{ID: userID, Revision: applied.revision}); err != nil {
		return appliedBatch{}, fmt.Errorf("store user revision: %w", err)
	}
	return applied, live.NotifyUser(ctx, queries, userID)
}
