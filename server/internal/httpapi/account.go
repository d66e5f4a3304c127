package httpapi

import (
	"context"

	"dearday/server/internal/api"
)

// ExportAccount handles GET /account/export.
func (s *Server) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := s.Account.ExportAccount(ctx, getSession(ctx).UserID)
	return api.ExportAccount200JSONResponse(export), err
}

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Account.DeleteAccount(ctx, getSession(ctx).UserID)
}
