// Package app connects the packages into a running server. The production binary, the development
// server and the HTTP tests differ only in the Dependencies that they pass.
package app

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"dearday/server/internal/account"
	"dearday/server/internal/auth"
	"dearday/server/internal/datasync"
	"dearday/server/internal/feedback"
	"dearday/server/internal/httpapi"
	"dearday/server/internal/live"
	"dearday/server/internal/postgres"
)

// App is one server instance.
type App struct {
	Dependencies
	// Jobs holds the scheduled work. Run schedules it; Serve does not.
	Jobs []Job

	pool            *pgxpool.Pool
	listener        *postgres.Listener
	sync            *datasync.Service
	handler         http.Handler
	backgroundTasks []func(context.Context)
	shutdown        chan struct{}
}

// New creates the services, jobs and HTTP handler of one instance.
func New(ctx context.Context, dependencies Dependencies, pool *pgxpool.Pool) (*App, error) {
	a := &App{
		Dependencies: dependencies,
		pool:         pool,
		listener:     postgres.NewListener(pool, dependencies.Logger),
		sync:         &datasync.Service{Pool: pool, Now: dependencies.Now},
		shutdown:     make(chan struct{}),
	}
	a.addBackgroundTask(a.listener.Run)

	server := &httpapi.Server{
		Auth: &auth.Service{
			Pool:         pool,
			Sender:       a.Sender,
			Logger:       a.Logger,
			Secret:       []byte(a.Config.JWTSecret),
			GenerateCode: a.GenerateCode,
			Now:          a.Now,
		},
		Sync:          a.sync,
		Feedback:      &feedback.Service{Pool: pool, Now: a.Now},
		Account:       &account.Service{Pool: pool, Now: a.Now},
		Hub:           live.NewHub(a.listener),
		SignInLimiter: httpapi.NewSignInLimiter(a.Config.TrustedProxies, a.Now),
		Logger:        a.Logger,
		Shutdown:      a.shutdown,
	}
	a.addJob("delete expired codes and sessions", "17 * * * *", server.Auth.DeleteExpiredRows)
	a.addJob("delete idle rate limits", "*/5 * * * *", server.SignInLimiter.DeleteIdleBuckets)

	var err error
	if server.ProductHandlers, err = a.setUpProducts(ctx); err != nil {
		return nil, err
	}
	server.ReminderHandlers = a.setUpReminders()
	if a.handler, err = httpapi.NewHandler(server); err != nil {
		return nil, err
	}
	return a, nil
}

// addBackgroundTask registers a task that Serve starts, and that must return when its context ends.
func (a *App) addBackgroundTask(task func(context.Context)) {
	a.backgroundTasks = append(a.backgroundTasks, task)
}
