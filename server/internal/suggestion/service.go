// Package suggestion ranks the catalogue's products for a gift search and records what each search has shown.
package suggestion

import (
	"context"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/catalog"
	"dearday/server/internal/postgres/db"
)

const viewLifetime = 30 * 24 * time.Hour

// Service answers gift searches.
type Service struct {
	queries *db.Queries
	cache   *SnapshotCache
	now     func() time.Time
}

// NewService returns a service that ranks the products in cache.
func NewService(pool *pgxpool.Pool, cache *SnapshotCache, now func() time.Time) *Service {
	return &Service{queries: db.New(pool), cache: cache, now: now}
}

// SuggestProducts returns one page of the search in params and records it as shown.
func (s *Service) SuggestProducts(ctx context.Context, userID uuid.UUID, params api.SuggestProductsParams) (api.ProductPage, error) {
	search, err := parseQuery(params)
	if err != nil {
		return api.ProductPage{}, err
	}
	page := db.UpsertSuggestionPageParams{
		UserID:    userID,
		ContactID: params.ContactID,
		SearchID:  getOrDefault(params.SearchID, uuid.New()),
		PageIndex: getOrDefault(params.PageIndex, 0),
		ShownAt:   s.now(),
	}
	// Seeding with the search id makes a retried request return the same page.
	search.seed = binary.BigEndian.Uint64(page.SearchID[8:])
	search.excludedIDs, search.viewedIDs, err = s.listShownProducts(ctx, page)
	if err != nil {
		return api.ProductPage{}, err
	}

	result := rankProducts(s.cache.current.Load(), search)

	products, err := s.listProducts(ctx, result.productIDs)
	if err != nil {
		return api.ProductPage{}, err
	}
	page.ProductIds = result.productIDs
	if err := s.queries.UpsertSuggestionPage(ctx, page); err != nil {
		return api.ProductPage{}, fmt.Errorf("record suggestion page: %w", err)
	}
	return api.ProductPage{Products: products, MatchCount: result.matchCount, HasMore: result.hasMore}, nil
}

// GetProduct returns an active product, or a not_found error.
func (s *Service) GetProduct(ctx context.Context, productID string) (api.Product, error) {
	if err := catalog.ValidateProductID(productID); err != nil {
		return api.Product{}, err
	}
	products, err := s.listProducts(ctx, []string{productID})
	if err != nil {
		return api.Product{}, err
	}
	if len(products) == 0 {
		return api.Product{}, apierror.New(api.ErrorCodeNotFound, "product_id names no active product")
	}
	return products[0], nil
}

// DeleteExpiredViews deletes the views that are too old to affect a score.
func (s *Service) DeleteExpiredViews(ctx context.Context) error {
	return s.queries.DeleteExpiredSuggestionPages(ctx, s.now().Add(-viewLifetime))
}

// listShownProducts ignores this search's pages from the requested one on: the client is requesting them again.
func (s *Service) listShownProducts(ctx context.Context, requested db.UpsertSuggestionPageParams) (excludedIDs, viewedIDs []string, err error) {
	pages, err := s.queries.ListRecentSuggestionPages(ctx, db.ListRecentSuggestionPagesParams{
		UserID:     requested.UserID,
		ContactID:  requested.ContactID,
		SearchID:   requested.SearchID,
		ShownAfter: requested.ShownAt.Add(-viewLifetime),
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list suggestion pages: %w", err)
	}
	for _, page := range pages {
		if page.SearchID != requested.SearchID {
			viewedIDs = append(viewedIDs, page.ProductIds...)
		} else if page.PageIndex < requested.PageIndex {
			excludedIDs = append(excludedIDs, page.ProductIds...)
		}
	}
	return excludedIDs, viewedIDs, nil
}

func (s *Service) listProducts(ctx context.Context, productIDs []string) ([]api.Product, error) {
	rows, err := s.queries.ListActiveProducts(ctx, productIDs)
	if err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}
	products := make([]api.Product, len(rows))
	for index, row := range rows {
		products[index] = convertProduct(row)
	}
	return products, nil
}

func convertProduct(row db.ListActiveProductsRow) api.Product {
	interests := make([]api.Interest, len(row.Interests))
	for index, slug := range row.Interests {
		interests[index] = api.Interest(slug)
	}
	return api.Product{
		ID:          row.ID,
		Partner:     row.Partner,
		Title:       row.Title,
		Description: row.Description,
		Category:    api.Category(row.Category),
		PriceCents:  row.PriceCents,
		MinAge:      row.MinAge,
		MaxAge:      row.MaxAge,
		Interests:   interests,
		DeeplinkURL: row.DeeplinkURL,
	}
}
