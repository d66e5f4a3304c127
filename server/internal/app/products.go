package app

import (
	"context"

	"dearday/server/internal/httpapi"
)

func (a *App) setUpProducts(context.Context) (*httpapi.ProductHandlers, error) {
	return &httpapi.ProductHandlers{}, nil
}
