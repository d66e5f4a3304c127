// Package httpapi serves the routes of openapi.yaml. Handlers only translate between HTTP and the
// feature packages, which hold the rules.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"dearday/server/internal/account"
	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/auth"
	"dearday/server/internal/datasync"
	"dearday/server/internal/feedback"
	"dearday/server/internal/live"
)

// Server implements the operations of openapi.yaml. All fields are required.
type Server struct {
	*ProductHandlers
	*ReminderHandlers

	Auth          *auth.Service
	Sync          *datasync.Service
	Feedback      *feedback.Service
	Account       *account.Service
	Hub           *live.Hub
	SignInLimiter *SignInLimiter
	Logger        *slog.Logger
	// Shutdown is closed to end the WebSocket connections, which http.Server does not track.
	Shutdown <-chan struct{}
}

// NewHandler returns the handler for all routes.
func NewHandler(s *Server) (http.Handler, error) {
	compressResponse, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}

	operations := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodeError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	apiMux := http.NewServeMux()
	api.HandlerWithOptions(operations, api.StdHTTPServerOptions{
		BaseRouter:       apiMux,
		Middlewares:      []api.MiddlewareFunc{s.requireSession, s.limitSignInRate},
		ErrorHandlerFunc: s.writeDecodeError,
	})
	apiMux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, apierror.New(api.ErrorCodeNotFound, "no route matches the method and path"))
	})

	// The WebSocket outlives the request timeout and needs the unwrapped connection.
	rootMux := http.NewServeMux()
	rootMux.Handle("GET /live", s.recoverPanic(http.HandlerFunc(s.serveLiveUpdates)))
	rootMux.Handle("/", limitRequest(setDefaultHeaders(s.logRequest(compressResponse(s.recoverPanic(apiMux))))))
	return rootMux, nil
}

// GetHealth handles GET /health.
func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}
