package app

import (
	"dearday/server/internal/httpapi"
	"dearday/server/internal/reminder"
)

func (a *App) setUpReminders() *httpapi.ReminderHandlers {
	service := &reminder.Service{Pool: a.pool, Sync: a.sync, Now: a.Now}
	mailJob := reminder.NewMailJob(a.pool, a.Sender, a.Config.PublicURL, a.Now, a.Logger)
	a.addJob("send reminder mails", "* * * * *", mailJob.Run)
	a.addJob("delete old reminders", "37 2 * * *", service.DeleteOldRows)
	return &httpapi.ReminderHandlers{Reminders: service}
}
