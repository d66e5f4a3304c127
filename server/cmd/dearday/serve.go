package main

import (
	"context"
	"flag"
	"io"
	"os"
	"runtime/debug"

	"dearday/server/internal/app"
)

const serveUsage = `Usage: dearday serve

Applies migrations, serves the API and runs the scheduled jobs.

Required environment variables:
  DATABASE_URL           PostgreSQL URL
  JWT_SECRET             At least 32 random bytes, the same on every instance
  SMTP_URL               smtp[s]://[user:password@]host[:port]
  MAIL_FROM              The sender of every mail
  PUBLIC_URL             The server's public address, for links in mail

Optional environment variables:
  HTTP_ADDRESS           The address to listen on (default 127.0.0.1:8080)
  TRUSTED_PROXIES        Comma-separated CIDR prefixes whose X-Forwarded-For is used
  LOG_LEVEL              info (default) or warn
  IMAGE_ALLOW_LOOPBACK   true allows product images from loopback addresses`

// The live heap is small, so with Go's default of 100 one large sync triggers several collections.
const defaultGCPercent = 300

func runServe(ctx context.Context, args []string, output io.Writer) error {
	if err := parseFlagsOnly(flag.NewFlagSet("serve", flag.ContinueOnError), args, serveUsage); err != nil {
		return err
	}
	dependencies, err := app.LoadDependencies(output)
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	return app.Run(ctx, dependencies)
}
