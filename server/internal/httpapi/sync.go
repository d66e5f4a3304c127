package httpapi

import (
	"context"

	"dearday/server/internal/api"
)

// PullChanges handles GET /sync.
func (s *Server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	session := getSession(ctx)
	page, err := s.Sync.PullChanges(ctx, session, request.Params)
	if err != nil {
		return nil, err
	}
	page.RenewedToken, err = s.Auth.RenewToken(ctx, session)
	return api.PullChanges200JSONResponse(page), err
}

// PushChanges handles PUT /sync.
func (s *Server) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	response, err := s.Sync.PushChanges(ctx, getSession(ctx), *request.Body)
	return api.PushChanges200JSONResponse(response), err
}

// SaveGift handles POST /gifts.
func (s *Server) SaveGift(ctx context.Context, request api.SaveGiftRequestObject) (api.SaveGiftResponseObject, error) {
	return api.SaveGift204Response{}, s.Sync.SaveGift(ctx, getSession(ctx).UserID, *request.Body)
}
