package app

import (
	"context"

	"dearday/server/internal/httpapi"
)

func (a *App) setUpReminders(context.Context) (*httpapi.ReminderHandlers, error) {
	return &httpapi.ReminderHandlers{}, nil
}
