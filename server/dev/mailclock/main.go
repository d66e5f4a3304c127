// Command mailclock runs the server on a fake clock, so that tests can simulate months of reminder
// mail. For each RFC 3339 instant on standard input it sets the clock, runs every job once and
// prints "ran <instant>". It takes the environment variables of "dearday serve".
package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"time"

	"dearday/server/internal/app"
	"dearday/server/internal/postgres"
)

func main() {
	if err := runServer(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, "mailclock:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	clock := &fakeClock{}
	clock.setTime(time.Now())
	dependencies, err := app.LoadDependencies(os.Stderr)
	if err != nil {
		return err
	}
	dependencies.Now = clock.getTime
	pool, err := postgres.Open(ctx, dependencies.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	server, err := app.New(ctx, dependencies, pool)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", dependencies.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}

	serveContext, stopServing := context.WithCancel(ctx)
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(serveContext, listener) }()
	err = runJobsAtInstants(ctx, os.Stdin, os.Stdout, clock, server.Jobs)
	stopServing()
	return errors.Join(err, <-serveResult)
}
