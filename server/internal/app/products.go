package app

import (
	"context"

	"dearday/server/internal/httpapi"
	"dearday/server/internal/productimage"
	"dearday/server/internal/suggestion"
)

func (a *App) setUpProducts(ctx context.Context) (*httpapi.ProductHandlers, error) {
	cache, err := suggestion.NewSnapshotCache(ctx, a.pool, a.listener, a.Logger)
	if err != nil {
		return nil, err
	}
	a.addBackgroundTask(cache.Run)

	suggestions := suggestion.NewService(a.pool, cache, a.Now)
	a.addJob("delete expired suggestion views", "37 * * * *", suggestions.DeleteExpiredViews)

	return &httpapi.ProductHandlers{
		Suggestions: suggestions,
		Images:      productimage.NewService(a.pool, a.Config.ImageAllowLoopback, a.Logger),
		Logger:      a.Logger,
	}, nil
}
