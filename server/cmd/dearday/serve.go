package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"time"

	"dearday/server/internal/app"
	"dearday/server/internal/auth"
	"dearday/server/internal/config"
	"dearday/server/internal/email"
	"dearday/server/internal/logging"
)

const serveUsage = `Usage: dearday serve

Required environment variables: DATABASE_URL, JWT_SECRET, SMTP_URL, MAIL_FROM, PUBLIC_URL
Optional environment variables: HTTP_ADDRESS, TRUSTED_PROXIES, LOG_LEVEL, IMAGE_ALLOW_LOOPBACK`

func runServe(ctx context.Context, args []string, output io.Writer) error {
	flags := flag.NewFlagSet("serve", flag.ContinueOnError)
	flags.Usage = func() { fmt.Fprintln(os.Stderr, serveUsage) }
	if err := parseFlagsOnly(flags, args); err != nil {
		return err
	}
	serverConfig, serverErr := config.Load()
	mailConfig, mailErr := config.LoadMail()
	if err := errors.Join(serverErr, mailErr); err != nil {
		return err
	}
	sender, err := email.NewSMTPSender(mailConfig.SMTPURL, mailConfig.From)
	if err != nil {
		return err
	}
	return app.Run(ctx, app.Dependencies{
		Config:       serverConfig,
		Logger:       logging.NewLogger(output, serverConfig.LogLevel),
		Sender:       sender,
		GenerateCode: auth.GenerateRandomCode,
		Now:          time.Now,
	})
}
