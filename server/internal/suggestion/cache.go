package suggestion

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/catalog"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

const reloadRetryDelay = time.Second

// SnapshotCache holds the current snapshot of the catalogue and replaces it after an import.
type SnapshotCache struct {
	queries *db.Queries
	logger  *slog.Logger
	current atomic.Pointer[snapshot]
	// reloadRequests has capacity 1, so that any number of imports during a reload cause one more.
	reloadRequests chan struct{}
}

// NewSnapshotCache loads the first snapshot and subscribes to imports. Reloading requires Run.
func NewSnapshotCache(ctx context.Context, pool *pgxpool.Pool, listener *postgres.Listener, logger *slog.Logger) (*SnapshotCache, error) {
	cache := &SnapshotCache{queries: db.New(pool), logger: logger, reloadRequests: make(chan struct{}, 1)}
	if err := cache.loadSnapshot(ctx); err != nil {
		return nil, err
	}
	listener.Subscribe(postgres.Subscription{
		Channel:   catalog.ChangeChannel,
		OnNotify:  func(string) { cache.requestReload() },
		OnConnect: cache.requestReload,
	})
	return cache, nil
}

// Run reloads the snapshot on request until ctx ends. While reloads fail, the previous snapshot stays in use.
func (c *SnapshotCache) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-c.reloadRequests:
		}
		if err := c.loadSnapshot(ctx); err != nil && ctx.Err() == nil {
			c.logger.WarnContext(ctx, "catalogue reload failed", "error", err)
			time.AfterFunc(reloadRetryDelay, c.requestReload)
		}
	}
}

func (c *SnapshotCache) requestReload() {
	select {
	case c.reloadRequests <- struct{}{}:
	default:
	}
}

func (c *SnapshotCache) loadSnapshot(ctx context.Context) error {
	products, err := c.queries.ListRankableProducts(ctx)
	if err != nil {
		return fmt.Errorf("load catalogue snapshot: %w", err)
	}
	c.current.Store(newSnapshot(products))
	return nil
}
