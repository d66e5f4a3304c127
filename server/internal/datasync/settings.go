package datasync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

// GetSettings returns the settings of userID.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (api.Settings, error) {
	return readSettings(ctx, db.New(s.Pool), userID)
}

// UpdateSettings stores the edits that update makes as a new revision, which phones then pull.
// It stores nothing if update changes nothing, and returns not_found for an unknown user.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, update func(*api.Settings)) error {
	return s.runWithUserLock(ctx, userID, func(queries *db.Queries, revision int64) error {
		stored, err := readSettings(ctx, queries, userID)
		if err != nil {
			return err
		}
		updated := stored
		update(&updated)
		if updated == stored {
			return nil
		}
		if err := validateSettings(updated); err != nil {
			return err
		}
		// The stored timestamp comes from a phone's clock and can be ahead of the server's.
		updated.UpdatedAt = time.UnixMilli(max(s.Now().UnixMilli(), stored.UpdatedAt.UnixMilli()+1))
		return applySingleChange(ctx, queries, userID, revision, newChange(updated))
	})
}

func readSettings(ctx context.Context, queries *db.Queries, userID uuid.UUID) (api.Settings, error) {
	row, err := queries.GetSettings(ctx, userID)
	if err != nil {
		return api.Settings{}, fmt.Errorf("read settings: %w", err)
	}
	return toSettings(row), nil
}
