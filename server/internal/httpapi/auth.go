package httpapi

import (
	"context"

	"dearday/server/internal/api"
)

// RequestCode handles POST /auth/code.
func (s *Server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, s.Auth.RequestCode(ctx, *request.Body)
}

// VerifyCode handles POST /auth/verify.
func (s *Server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	result, err := s.Auth.SignIn(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	settings, err := s.Sync.GetSettings(ctx, result.UserID)
	return api.VerifyCode200JSONResponse{Token: result.Token, Email: result.Address, Settings: settings}, err
}

// RevokeSession handles DELETE /auth/session.
func (s *Server) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, s.Auth.RevokeSession(ctx, getSession(ctx))
}

// RegisterDeviceToken handles PUT /device-token.
func (s *Server) RegisterDeviceToken(
	ctx context.Context, request api.RegisterDeviceTokenRequestObject,
) (api.RegisterDeviceTokenResponseObject, error) {
	return api.RegisterDeviceToken204Response{}, s.Auth.RegisterDeviceToken(ctx, getSession(ctx), *request.Body)
}
