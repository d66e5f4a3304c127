package app_test

import (
	"context"
	"net"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/app"
	"dearday/server/internal/auth"
	"dearday/server/internal/email/emailtest"
	"dearday/server/internal/postgres/postgrestest"
)

// pipeListener accepts in-memory connections, whose deadlines follow the simulated clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr {
	return &net.TCPAddr{}
}

// fixture is a serving instance on a real database.
type fixture struct {
	instance *app.App
	pool     *pgxpool.Pool
	listener pipeListener
}

// runOnSimulatedClock calls test in a synctest bubble. There, time starts at midnight UTC and
// advances only while every goroutine waits, so durations are exact and take no real time.
func runOnSimulatedClock(t *testing.T, test func(*testing.T, fixture)) {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	synctest.Test(t, func(t *testing.T) {
		pool := postgrestest.OpenPool(t, databaseURL)
		dependencies := buildDependencies(&emailtest.Sender{})
		dependencies.Config.JWTSecret = "a test secret of at least 32 bytes"
		instance, err := app.New(t.Context(), dependencies, pool)
		require.NoError(t, err)
		instance.RemoveBackgroundTasks()

		listener := make(pipeListener)
		var serving sync.WaitGroup
		serving.Go(func() { assert.NoError(t, instance.Serve(t.Context(), listener)) })
		t.Cleanup(serving.Wait)
		test(t, fixture{instance: instance, pool: pool, listener: listener})
	})
}

func (f fixture) openConnection(t *testing.T) net.Conn {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	f.listener <- serverEnd
	t.Cleanup(func() { assert.NoError(t, clientEnd.Close()) })
	return clientEnd
}

func (f fixture) createDialFunc(t *testing.T) func(context.Context, string, string) (net.Conn, error) {
	t.Helper()
	return func(context.Context, string, string) (net.Conn, error) { return f.openConnection(t), nil }
}

func (f fixture) createToken(t *testing.T) string {
	t.Helper()
	const address, digits = "mara@example.com", "481203"
	service := auth.Service{
		Pool:         f.pool,
		Sender:       f.instance.Sender,
		Logger:       f.instance.Logger,
		Secret:       []byte(f.instance.Config.JWTSecret),
		GenerateCode: func(string) (auth.Code, error) { return auth.Code{Digits: digits, MaxSendCount: 1}, nil },
		Now:          time.Now,
	}
	require.NoError(t, service.RequestCode(t.Context(), api.CodeRequest{Email: address}))
	result, err := service.SignIn(t.Context(), api.VerifyRequest{Email: address, Code: digits})
	require.NoError(t, err)
	return result.Token
}
