// Package productimage relays product images, so that a phone does not contact the partner.
package productimage

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/catalog"
	"dearday/server/internal/postgres/db"
)

// Service fetches images from the URLs in the catalogue, and from no other.
type Service struct {
	queries *db.Queries
	client  *http.Client
	logger  *slog.Logger
}

// NewService returns a service that connects to public addresses, and to loopback if allowLoopback is set.
func NewService(pool *pgxpool.Pool, allowLoopback bool, logger *slog.Logger) *Service {
	client := newClient(func(destination netip.AddrPort) error { return checkAddress(destination.Addr(), allowLoopback) })
	return &Service{queries: db.New(pool), client: client, logger: logger}
}

// OpenImage starts the download of a product's image. The caller closes the image.
func (s *Service) OpenImage(ctx context.Context, productID string) (Image, error) {
	if err := catalog.ValidateProductID(productID); err != nil {
		return Image{}, err
	}
	imageURL, err := s.queries.GetProductImageURL(ctx, productID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Image{}, apierror.New(api.ErrorCodeNotFound, "product_id names no product with an image")
	}
	if err != nil {
		return Image{}, fmt.Errorf("read image URL: %w", err)
	}

	image, err := fetchImage(ctx, s.client, imageURL)
	if err != nil {
		// A phone cancels the requests for images that have scrolled out of view.
		if ctx.Err() == nil {
			s.logger.WarnContext(ctx, "product image unavailable", "product_id", productID, "error", err)
		}
		return Image{}, apierror.New(api.ErrorCodeImageUnavailable, "the partner did not deliver a usable image")
	}
	return image, nil
}
