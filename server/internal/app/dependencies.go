package app

import (
	"errors"
	"io"
	"log/slog"
	"time"

	"dearday/server/internal/auth"
	"dearday/server/internal/config"
	"dearday/server/internal/email"
	"dearday/server/internal/logging"
)

// Dependencies holds the configuration and the external effects. All fields are required.
type Dependencies struct {
	Config       config.Config
	Logger       *slog.Logger
	Sender       email.Sender
	GenerateCode auth.CodeGenerator
	Now          func() time.Time
}

// LoadDependencies returns the production dependencies for the environment variables.
func LoadDependencies(logOutput io.Writer) (Dependencies, error) {
	serverConfig, serverErr := config.Load()
	mailConfig, mailErr := config.LoadMail()
	if err := errors.Join(serverErr, mailErr); err != nil {
		return Dependencies{}, err
	}
	sender, err := email.NewSMTPSender(mailConfig.SMTPURL, mailConfig.From)
	if err != nil {
		return Dependencies{}, err
	}
	return Dependencies{
		Config:       serverConfig,
		Logger:       logging.NewLogger(logOutput, serverConfig.LogLevel),
		Sender:       sender,
		GenerateCode: auth.GenerateRandomCode,
		Now:          time.Now,
	}, nil
}
