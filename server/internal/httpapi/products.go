package httpapi

import (
	"context"
	"errors"

	"dearday/server/internal/api"
)

// ProductHandlers implements the operations of the products tag.
type ProductHandlers struct{}

// SuggestProducts is not implemented yet.
func (h *ProductHandlers) SuggestProducts(context.Context, api.SuggestProductsRequestObject) (api.SuggestProductsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetProduct is not implemented yet.
func (h *ProductHandlers) GetProduct(context.Context, api.GetProductRequestObject) (api.GetProductResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetProductImage is not implemented yet.
func (h *ProductHandlers) GetProductImage(context.Context, api.GetProductImageRequestObject) (api.GetProductImageResponseObject, error) {
	return nil, errors.ErrUnsupported
}
