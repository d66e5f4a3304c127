package app

import (
	"context"

	"dearday/server/internal/httpapi"
	"dearday/server/internal/reminder"
)

func (a *App) setUpReminders(context.Context) (*httpapi.ReminderHandlers, error) {
	service := &reminder.Service{Pool: a.pool, Sync: a.sync, Now: a.Now}
	mailJob := reminder.NewMailJob(a.pool, a.Sender, a.Config.PublicURL, a.Now, a.Logger)
	a.addJob("send reminder mails", "* * * * *", mailJob.Run)
	a.addJob("delete old reminders", "37 2 * * *", service.DeleteOldRows)
	return &httpapi.ReminderHandlers{Reminders: service}, nil
}
