package httpapi

import (
	"context"
	"errors"
	"strings"

	"dearday/server/internal/api"
	"dearday/server/internal/reminder"
)

// ReminderHandlers implements the operations of the reminders tag.
type ReminderHandlers struct {
	Reminders *reminder.Service
}

// ReplaceSchedule handles PUT /reminders.
func (h *ReminderHandlers) ReplaceSchedule(ctx context.Context, request api.ReplaceScheduleRequestObject) (api.ReplaceScheduleResponseObject, error) {
	session := getSession(ctx)
	return api.ReplaceSchedule204Response{}, h.Reminders.ReplaceSchedule(ctx, session.UserID, session.ID, *request.Body)
}

// RenewCoverage handles PUT /reminders/coverage.
func (h *ReminderHandlers) RenewCoverage(ctx context.Context, request api.RenewCoverageRequestObject) (api.RenewCoverageResponseObject, error) {
	session := getSession(ctx)
	return api.RenewCoverage204Response{}, h.Reminders.RenewCoverage(ctx, session.UserID, session.ID, *request.Body)
}

// GetUnsubscribePage handles GET /unsubscribe.
func (h *ReminderHandlers) GetUnsubscribePage(ctx context.Context, request api.GetUnsubscribePageRequestObject) (api.GetUnsubscribePageResponseObject, error) {
	page, err := h.Reminders.GetUnsubscribePage(ctx, request.Params.Token)
	if errors.Is(err, reminder.ErrUnknownToken) {
		page, err = reminder.RenderUnknownTokenPage()
		return api.GetUnsubscribePage404TextHTMLResponse{Body: strings.NewReader(page)}, err
	}
	return api.GetUnsubscribePage200TextHTMLResponse{PageTextHTMLResponse: api.PageTextHTMLResponse{Body: strings.NewReader(page)}}, err
}

// UnsubscribeUser handles POST /unsubscribe.
func (h *ReminderHandlers) UnsubscribeUser(ctx context.Context, request api.UnsubscribeUserRequestObject) (api.UnsubscribeUserResponseObject, error) {
	page, err := h.Reminders.UnsubscribeUser(ctx, request.Params.Token)
	if errors.Is(err, reminder.ErrUnknownToken) {
		page, err = reminder.RenderUnknownTokenPage()
		return api.UnsubscribeUser404TextHTMLResponse{Body: strings.NewReader(page)}, err
	}
	return api.UnsubscribeUser200TextHTMLResponse{PageTextHTMLResponse: api.PageTextHTMLResponse{Body: strings.NewReader(page)}}, err
}
