// Package datasync stores the records that phones synchronize. Every write locks the user's row
// and takes the user's next revision, so revisions commit in order and can serve as a cursor.
package datasync

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
)

// Service reads and writes synchronized records. All fields are required.
type Service struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// checkRevision refuses a client revision above serverRevision. It means that the database was
// restored from a backup or that the session is new, and the client must upload everything again.
func checkRevision(field string, clientRevision, serverRevision int64) error {
	if clientRevision < 0 {
		return apierror.NewInvalidField(field, "must not be negative, received %d", clientRevision)
	}
	if clientRevision > serverRevision {
		return apierror.New(api.ErrorCodeRevisionConflict, "%s %d is above the server's %d", field, clientRevision, serverRevision)
	}
	return nil
}

func getRevisionOrZero(revision *api.Revision) int64 {
	if revision == nil {
		return 0
	}
	return *revision
}
