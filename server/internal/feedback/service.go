// Package feedback stores users' feedback and prints it for the makers.
package feedback

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
	"dearday/server/internal/validate"
)

const (
	maxBodyLength       = 2000
	maxDiagnosticLength = 80
	maxCountPerWindow   = 5
	rateLimitWindow     = time.Hour
)

// Service stores feedback. All fields are required.
type Service struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// SaveFeedback stores request. Repeating an id succeeds without storing it again, even at the rate limit.
func (s *Service) SaveFeedback(ctx context.Context, userID uuid.UUID, request api.FeedbackRequest) error {
	if err := cmp.Or(validate.Text("body", request.Body, 1, maxBodyLength), validateDiagnostics(request.Diagnostics)); err != nil {
		return err
	}
	id := uuid.New()
	if request.ID != nil {
		id = *request.ID
	}
	return postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		// The lock keeps concurrent requests within the rate limit.
		if _, err := queries.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		isStored, err := queries.HasFeedback(ctx, db.HasFeedbackParams{UserID: userID, ID: id})
		if err != nil || isStored {
			return err
		}
		if err := s.checkRateLimit(ctx, queries, userID); err != nil {
			return err
		}
		return queries.CreateFeedback(ctx, db.CreateFeedbackParams{
			UserID:      userID,
			ID:          id,
			Body:        request.Body,
			Diagnostics: request.Diagnostics,
			CreatedAt:   s.Now(),
		})
	})
}

func (s *Service) checkRateLimit(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	windowStart := s.Now().Add(-rateLimitWindow)
	creationTimes, err := queries.ListFeedbackTimes(ctx, db.ListFeedbackTimesParams{UserID: userID, Since: windowStart})
	if err != nil {
		return fmt.Errorf("read recent feedback: %w", err)
	}
	if len(creationTimes) >= maxCountPerWindow {
		return apierror.NewRateLimited(creationTimes[0].Sub(windowStart))
	}
	return nil
}

func validateDiagnostics(diagnostics *api.Diagnostics) error {
	if diagnostics == nil {
		return nil
	}
	return cmp.Or(
		validate.Text("diagnostics.app_version", diagnostics.AppVersion, 0, maxDiagnosticLength),
		validate.Text("diagnostics.platform", diagnostics.Platform, 0, maxDiagnosticLength),
		validate.Text("diagnostics.os_version", diagnostics.OsVersion, 0, maxDiagnosticLength),
		validate.Text("diagnostics.locale", diagnostics.Locale, 0, maxDiagnosticLength),
		validate.Text("diagnostics.timezone", diagnostics.Timezone, 0, maxDiagnosticLength),
		validate.Text("diagnostics.notification_permission", diagnostics.NotificationPermission, 0, maxDiagnosticLength),
	)
}
