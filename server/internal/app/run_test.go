package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/app"
	"dearday/server/internal/auth"
	"dearday/server/internal/email"
	"dearday/server/internal/email/emailtest"
	"dearday/server/internal/postgres/postgrestest"
)

// blockingSender holds a request inside its handler until release is closed.
type blockingSender struct {
	started chan struct{}
	release chan struct{}
}

func (s blockingSender) Send(context.Context, email.Message) error {
	close(s.started)
	<-s.release
	return nil
}

// signalingListener closes closed when the server stops accepting connections.
type signalingListener struct {
	net.Listener
	closed chan struct{}
}

func (l signalingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func buildDependencies(sender email.Sender) app.Dependencies {
	return app.Dependencies{Logger: slog.New(slog.DiscardHandler), Sender: sender, GenerateCode: auth.GenerateRandomCode, Now: time.Now}
}

func TestServeFinishesARunningRequestOnShutdown(t *testing.T) {
	t.Parallel()
	listener := signalingListener{Listener: emailtest.ListenOnLoopback(t), closed: make(chan struct{})}
	sender := blockingSender{started: make(chan struct{}), release: listener.closed}
	instance, err := app.New(t.Context(), buildDependencies(sender), postgrestest.NewPool(t))
	require.NoError(t, err)
	serveContext, startShutdown := context.WithCancel(t.Context())
	serveResult := make(chan error)
	go func() { serveResult <- instance.Serve(serveContext, listener) }()
	go func() {
		<-sender.started
		startShutdown()
	}()

	body := strings.NewReader(`{"email": "mara@example.com"}`)
	response, err := http.Post("http://"+listener.Addr().String()+"/auth/code", "application/json", body)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}

func TestRunNamesTheVariableWhenTheAddressIsInUse(t *testing.T) {
	t.Parallel()
	dependencies := buildDependencies(&emailtest.Sender{})
	dependencies.Config.DatabaseURL = postgrestest.CreateDatabase(t)
	dependencies.Config.HTTPAddress = emailtest.ListenOnLoopback(t).Addr().String()

	err := app.Run(t.Context(), dependencies)

	assert.ErrorContains(t, err, "listen on HTTP_ADDRESS")
}
