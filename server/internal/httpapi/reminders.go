package httpapi

import (
	"context"
	"errors"

	"dearday/server/internal/api"
)

// ReminderHandlers implements the operations of the reminders tag.
type ReminderHandlers struct{}

// ReplaceSchedule is not implemented yet.
func (h *ReminderHandlers) ReplaceSchedule(context.Context, api.ReplaceScheduleRequestObject) (api.ReplaceScheduleResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// RenewCoverage is not implemented yet.
func (h *ReminderHandlers) RenewCoverage(context.Context, api.RenewCoverageRequestObject) (api.RenewCoverageResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetUnsubscribePage is not implemented yet.
func (h *ReminderHandlers) GetUnsubscribePage(context.Context, api.GetUnsubscribePageRequestObject) (api.GetUnsubscribePageResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// UnsubscribeUser is not implemented yet.
func (h *ReminderHandlers) UnsubscribeUser(context.Context, api.UnsubscribeUserRequestObject) (api.UnsubscribeUserResponseObject, error) {
	return nil, errors.ErrUnsupported
}
