package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/klauspost/compress/gzhttp"

	"dearday/server/internal/api"
	"dearday/server/internal/productimage"
	"dearday/server/internal/suggestion"
)

const imageCacheControl = "public, max-age=86400"

// ProductHandlers implements the operations of the products tag.
type ProductHandlers struct {
	Suggestions *suggestion.Service
	Images      *productimage.Service
	Logger      *slog.Logger
}

// SuggestProducts handles GET /products.
func (h *ProductHandlers) SuggestProducts(ctx context.Context, request api.SuggestProductsRequestObject) (api.SuggestProductsResponseObject, error) {
	page, err := h.Suggestions.SuggestProducts(ctx, getSession(ctx).UserID, request.Params)
	return api.SuggestProducts200JSONResponse(page), err
}

// GetProduct handles GET /products/{product_id}.
func (h *ProductHandlers) GetProduct(ctx context.Context, request api.GetProductRequestObject) (api.GetProductResponseObject, error) {
	product, err := h.Suggestions.GetProduct(ctx, request.ProductID)
	return api.GetProduct200JSONResponse(product), err
}

// GetProductImage handles GET /products/{product_id}/image.
func (h *ProductHandlers) GetProductImage(ctx context.Context, request api.GetProductImageRequestObject) (api.GetProductImageResponseObject, error) {
	image, err := h.Images.OpenImage(ctx, request.ProductID)
	if err != nil {
		return nil, err
	}
	return relayedImageResponse{
		image: api.GetProductImage200ImageResponse{
			Body:          image,
			ContentType:   image.ContentType,
			ContentLength: image.ContentLength,
			Headers:       api.GetProductImage200ResponseHeaders{CacheControl: imageCacheControl},
		},
		logInterruption: func(err error) {
			if ctx.Err() == nil {
				h.Logger.WarnContext(ctx, "product image interrupted", "product_id", request.ProductID, "error", err)
			}
		},
	}, nil
}

// relayedImageResponse is not compressed, so it keeps its Content-Length, by which the phone detects
// a download that the partner interrupted and does not cache it.
type relayedImageResponse struct {
	image           api.GetProductImage200ImageResponse
	logInterruption func(error)
}

// VisitGetProductImageResponse returns no error, because an error response would be appended to the image.
func (r relayedImageResponse) VisitGetProductImageResponse(w http.ResponseWriter) error {
	w.Header().Set(gzhttp.HeaderNoCompression, "true")
	if err := r.image.VisitGetProductImageResponse(w); err != nil {
		r.logInterruption(err)
	}
	return nil
}
