package main

import (
	"net/http"
	"net/url"
)

// allowPreviewOrigin lets the browser preview, which Expo serves on another port, call the API. It
// refuses pages of other hosts, which could otherwise sign in with the fixed code.
func allowPreviewOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		origin := r.Header.Get("Origin")
		if origin != "" && !hasSameHostname(origin, r.Host) {
			http.Error(w, "Origin must have the host name of the development server", http.StatusForbidden)
			return
		}
		w.Header().Set("Access-Control-Allow-Origin", "*")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		w.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, DELETE")
		w.Header().Set("Access-Control-Allow-Headers", r.Header.Get("Access-Control-Request-Headers"))
		w.Header().Set("Access-Control-Max-Age", "600")
		w.WriteHeader(http.StatusNoContent)
	})
}

func hasSameHostname(origin, host string) bool {
	originURL, err := url.Parse(origin)
	serverURL := url.URL{Host: host}
	return err == nil && originURL.Hostname() == serverURL.Hostname()
}
