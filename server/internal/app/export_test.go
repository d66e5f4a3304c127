package app

import "context"

// StartJobs schedules a.Jobs, as Run does.
func (a *App) StartJobs(ctx context.Context) (stopJobs func(), err error) {
	return a.startJobs(ctx)
}

// RemoveBackgroundTasks keeps Serve from starting the database listener. Its wait on a real
// socket would stop the clock of a synctest bubble.
func (a *App) RemoveBackgroundTasks() {
	a.backgroundTasks = nil
}
