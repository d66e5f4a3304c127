package httpapi

import (
	"context"
	"maps"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"dearday/server/internal/apierror"
)

// One IPv6 subscriber controls a whole /64 network.
const ipv6PrefixLength = 64

// The bursts are large because mobile carriers put many phones behind one address.
var rateLimitsByRoute = map[string]struct {
	burst    int
	interval time.Duration
}{
	"POST /auth/code":   {burst: 30, interval: 10 * time.Second},
	"POST /auth/verify": {burst: 100, interval: 2 * time.Second},
}

type bucketKey struct {
	route  string
	client netip.Addr
}

// SignInLimiter limits sign-in requests per client IP address. It counts in memory, per server instance.
type SignInLimiter struct {
	trustedProxies []netip.Prefix
	now            func() time.Time

	mutex   sync.Mutex
	buckets map[bucketKey]*rate.Limiter
}

// NewSignInLimiter returns a limiter that reads X-Forwarded-For only from trustedProxies.
func NewSignInLimiter(trustedProxies []netip.Prefix, now func() time.Time) *SignInLimiter {
	return &SignInLimiter{trustedProxies: trustedProxies, now: now, buckets: map[bucketKey]*rate.Limiter{}}
}

// DeleteIdleBuckets removes the addresses whose full allowance is available again.
func (l *SignInLimiter) DeleteIdleBuckets(context.Context) error {
	now := l.now()
	l.mutex.Lock()
	defer l.mutex.Unlock()
	maps.DeleteFunc(l.buckets, func(_ bucketKey, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(bucket.Burst())
	})
	return nil
}

func (s *Server) limitSignInRate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := s.SignInLimiter.countRequest(r); err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func (l *SignInLimiter) countRequest(r *http.Request) error {
	limit, isLimited := rateLimitsByRoute[r.Pattern]
	if !isLimited {
		return nil
	}
	key := bucketKey{route: r.Pattern, client: l.getClientAddress(r)}
	if key.client.Is6() {
		key.client = netip.PrefixFrom(key.client, ipv6PrefixLength).Masked().Addr()
	}

	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.buckets[key] == nil {
		l.buckets[key] = rate.NewLimiter(rate.Every(limit.interval), limit.burst)
	}
	if !l.buckets[key].AllowN(l.now(), 1) {
		return apierror.NewRateLimited(limit.interval)
	}
	return nil
}

// getClientAddress reads X-Forwarded-For from the right, up to the first address that is not a
// trusted proxy. The client can forge every entry to the left of that.
func (l *SignInLimiter) getClientAddress(r *http.Request) netip.Addr {
	address := parseIPAddress(r.RemoteAddr)
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		forwardedAddress := parseIPAddress(strings.TrimSpace(entry))
		if !l.isTrustedProxy(address) || !forwardedAddress.IsValid() {
			break
		}
		address = forwardedAddress
	}
	return address
}

func (l *SignInLimiter) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(l.trustedProxies, func(network netip.Prefix) bool { return network.Contains(address) })
}

// parseIPAddress accepts an address with or without a port, and returns the zero Addr for other text.
func parseIPAddress(text string) netip.Addr {
	if addressWithPort, err := netip.ParseAddrPort(text); err == nil {
		return addressWithPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
