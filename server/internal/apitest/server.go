// Package apitest runs the whole server on loopback for tests, with its own database, a manual
// clock and a recording mail sender. Every response is validated against openapi.yaml.
// TestMain must call postgrestest.RunTests.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/app"
	"dearday/server/internal/auth"
	"dearday/server/internal/config"
	"dearday/server/internal/email/emailtest"
	"dearday/server/internal/logging"
	"dearday/server/internal/postgres/postgrestest"
)

// Server is a running server instance. Its jobs run only through RunJob.
type Server struct {
	URL    string
	Config config.Config
	Pool   *pgxpool.Pool
	Clock  *Clock
	Sender *emailtest.Sender
	// Stop shuts the instance down and waits for it. It also runs when the test ends.
	Stop func()

	tb         testing.TB
	app        *app.App
	httpClient *http.Client
	logPath    string
}

// Option changes the dependencies before the server starts.
type Option func(*app.Dependencies)

// StartServer starts an instance on a new database.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	server := &Server{tb: tb, Clock: &Clock{}, Sender: &emailtest.Sender{}, Config: config.Config{
		Database:       config.Database{DatabaseURL: postgrestest.CreateDatabase(tb)},
		JWTSecret:      "a test secret of at least 32 bytes",
		TrustedProxies: config.Networks{netip.MustParsePrefix("127.0.0.1/32")},
	}}
	server.start(options)
	return server
}

// StartInstance starts another instance that shares the database, clock and sender of s.
func (s *Server) StartInstance(options ...Option) *Server {
	s.tb.Helper()
	instance := &Server{tb: s.tb, Clock: s.Clock, Sender: s.Sender, Config: s.Config}
	instance.start(options)
	return instance
}

func (s *Server) start(options []Option) {
	s.tb.Helper()
	listener, err := new(net.ListenConfig).Listen(s.tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.tb, err)
	s.URL = "http://" + listener.Addr().String()
	s.Config.PublicURL = s.URL
	s.Pool = postgrestest.OpenPool(s.tb, s.Config.DatabaseURL)
	s.httpClient = &http.Client{Transport: &http.Transport{}}

	dependencies := app.Dependencies{
		Config:       s.Config,
		Logger:       s.createLogger(),
		Sender:       s.Sender,
		GenerateCode: auth.GenerateRandomCode,
		Now:          s.Clock.Now,
	}
	for _, option := range options {
		option(&dependencies)
	}
	s.Config = dependencies.Config
	s.app, err = app.New(s.tb.Context(), dependencies, s.Pool)
	require.NoError(s.tb, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		// Shutdown waits for connections that the transport has opened and not yet used.
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.tb, <-serveResult)
	})
	s.tb.Cleanup(s.Stop)
}

func (s *Server) createLogger() *slog.Logger {
	s.logPath = filepath.Join(s.tb.TempDir(), "server.log")
	file, err := os.Create(s.logPath)
	require.NoError(s.tb, err)
	s.tb.Cleanup(func() {
		assert.NoError(s.tb, file.Close())
		if s.tb.Failed() {
			s.tb.Log("server log:\n" + s.ReadLog())
		}
	})
	return logging.NewLogger(file, slog.LevelDebug)
}

// ReadLog returns everything that the instance has logged.
func (s *Server) ReadLog() string {
	s.tb.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.tb, err)
	return string(content)
}

// RunJob runs the named job once and returns its error.
func (s *Server) RunJob(name string) error {
	s.tb.Helper()
	index := slices.IndexFunc(s.app.Jobs, func(job app.Job) bool { return job.Name == name })
	require.NotEqual(s.tb, -1, index, "no job is named %q", name)
	return s.app.Jobs[index].Run(s.tb.Context())
}

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.tb.Helper()
	_, err := s.Pool.Exec(s.tb.Context(), statement, args...)
	require.NoError(s.tb, err)
}

// CountRows counts the rows of source, which is a table name with an optional WHERE clause.
func (s *Server) CountRows(source string, args ...any) int {
	s.tb.Helper()
	var rowCount int
	require.NoError(s.tb, s.Pool.QueryRow(s.tb.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}
