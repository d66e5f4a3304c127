package httpapi

import (
	"context"

	"dearday/server/internal/api"
)

// SendFeedback handles POST /feedback.
func (s *Server) SendFeedback(ctx context.Context, request api.SendFeedbackRequestObject) (api.SendFeedbackResponseObject, error) {
	return api.SendFeedback204Response{}, s.Feedback.SaveFeedback(ctx, getSession(ctx).UserID, *request.Body)
}
