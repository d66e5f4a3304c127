package datasync

import (
	"cmp"
	"context"
	"fmt"

	"dearday/server/internal/api"
	"dearday/server/internal/auth"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

const revisionsPerPage = 2000

// PullChanges returns the records and tombstones of the revisions that follow the cursor.
func (s *Service) PullChanges(ctx context.Context, session auth.Session, params api.PullChangesParams) (api.PullResponse, error) {
	cursor := getRevisionOrZero(params.Cursor)
	err := cmp.Or(
		checkRevision("known_revision", getRevisionOrZero(params.KnownRevision), session.KnownRevision),
		checkRevision("cursor", cursor, session.UserRevision),
	)
	if err != nil {
		return api.PullResponse{}, err
	}

	page, err := s.readPage(ctx, session, cursor)
	if err != nil {
		return api.PullResponse{}, fmt.Errorf("read changes: %w", err)
	}
	if page.Revision > session.KnownRevision {
		update := db.RaiseKnownRevisionParams{ID: session.ID, KnownRevision: page.Revision}
		if err := db.New(s.Pool).RaiseKnownRevision(ctx, update); err != nil {
			return api.PullResponse{}, fmt.Errorf("store known revision: %w", err)
		}
	}
	return page, nil
}

func (s *Service) readPage(ctx context.Context, session auth.Session, cursor int64) (page api.PullResponse, err error) {
	if cursor == session.UserRevision {
		return buildPage(recordRows{}.toRecords(), cursor, session.UserRevision), nil
	}
	err = postgres.RunInSnapshot(ctx, s.Pool, func(queries *db.Queries) error {
		user, err := queries.GetUser(ctx, session.UserID)
		if err != nil {
			return err
		}
		filter := recordFilter{UserID: user.ID, FirstRevision: cursor + 1, LastRevision: min(cursor+revisionsPerPage, user.Revision)}
		records, err := readRecords(ctx, queries, filter)
		page = buildPage(records, filter.LastRevision, user.Revision)
		return err
	})
	return page, err
}

func buildPage(records Records, cursor, userRevision int64) api.PullResponse {
	return api.PullResponse{
		Revision:          userRevision,
		Cursor:            cursor,
		HasMore:           cursor < userRevision,
		Settings:          records.Settings,
		Contacts:          records.Contacts,
		Occasions:         records.Occasions,
		Notes:             records.Notes,
		Gifts:             records.Gifts,
		ReminderOverrides: records.ReminderOverrides,
		Tombstones:        records.Tombstones,
	}
}
