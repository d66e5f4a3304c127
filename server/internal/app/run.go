package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"dearday/server/internal/httpapi"
	"dearday/server/internal/postgres"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = 2 * httpapi.RequestTimeout
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Run migrates the database, then serves HTTP and runs the jobs until ctx ends.
// Each of middlewares wraps the whole handler.
func Run(ctx context.Context, dependencies Dependencies, middlewares ...func(http.Handler) http.Handler) error {
	pool, err := postgres.Open(ctx, dependencies.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	a, err := New(ctx, dependencies, pool)
	if err != nil {
		return err
	}
	for _, middleware := range middlewares {
		a.handler = middleware(a.handler)
	}
	stopJobs, err := a.startJobs(ctx)
	if err != nil {
		return err
	}
	defer stopJobs()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return a.Serve(ctx, listener)
}

// Serve answers requests and runs the background tasks. When ctx ends, it lets running requests finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// Running requests need the background tasks, so the tasks outlive ctx.
	taskContext, cancelTasks := context.WithCancel(context.WithoutCancel(ctx))
	var tasks sync.WaitGroup
	defer tasks.Wait()
	defer cancelTasks()
	for _, task := range a.backgroundTasks {
		tasks.Go(func() { task(taskContext) })
	}

	server := &http.Server{
		Handler:           a.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	close(a.shutdown)
	shutdownContext, cancel := context.WithTimeout(taskContext, shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("wait for running requests: %w", err), server.Close())
	}
	return nil
}
