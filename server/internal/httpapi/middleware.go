package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"dearday/server/internal/api"
	"dearday/server/internal/auth"
)

const maxBodyBytes = 4 << 20

// RequestTimeout bounds reading and handling one request.
const RequestTimeout = time.Minute

type sessionKey struct{}

// getSession returns the session of a request to a route that openapi.yaml marks as authenticated.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey{}).(auth.Session)
}

func (s *Server) requireSession(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		// The generated router sets this value from the operation's security requirement.
		if isPublic := r.Context().Value(api.BearerAuthScopes) == nil; isPublic {
			next.ServeHTTP(w, r)
			return
		}
		session, err := s.Auth.Authenticate(r.Context(), getBearerToken(r))
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionKey{}, session)))
	})
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func limitRequest(next http.Handler) http.Handler {
	next = http.MaxBytesHandler(next, maxBodyBytes)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), RequestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		// Without no-store, the phone's HTTP cache keeps personal data after sign-out.
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("Referrer-Policy", "no-referrer")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

// logRequest logs the route's pattern, because paths and query strings hold personal data.
func (s *Server) logRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		recorder := &statusRecorder{ResponseWriter: w, status: http.StatusOK}
		next.ServeHTTP(recorder, r)
		s.Logger.InfoContext(r.Context(), "request", "route", r.Pattern, "status", recorder.status, "duration", time.Since(startTime))
	})
}

// recoverPanic replaces the recovery of net/http, which logs the client's address and the panic value.
func (s *Server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeError(w, r, fmt.Errorf("panic of type %T: %s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}
