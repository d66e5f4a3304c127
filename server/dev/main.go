// Command dev runs the server for development: it prints mail instead of sending it, accepts the
// browser preview's cross-origin requests, and can give one domain a fixed sign-in code.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"dearday/server/internal/app"
	"dearday/server/internal/config"
	"dearday/server/internal/logging"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "development server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	fixedCode := flag.String("fixed-code", "", "the 6-digit sign-in `code` for addresses at --fixed-code-domain")
	fixedCodeDomain := flag.String("fixed-code-domain", "", "the `domain` whose addresses get --fixed-code, without resend limits")
	flag.Parse()

	generateCode, err := newCodeGenerator(*fixedCode, *fixedCodeDomain)
	if err != nil {
		return err
	}
	serverConfig, err := config.Load()
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return app.Run(ctx, app.Dependencies{
		Config:       serverConfig,
		Logger:       logging.NewLogger(os.Stdout, serverConfig.LogLevel),
		Sender:       terminalSender{output: os.Stdout},
		GenerateCode: generateCode,
		Now:          time.Now,
	}, allowPreviewOrigin)
}
