package config_test

import (
	"log/slog"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/config"
)

func setValidEnvironment(t *testing.T) {
	t.Helper()
	t.Setenv("DATABASE_URL", "postgres:///dearday")
	t.Setenv("JWT_SECRET", strings.Repeat("s", 32))
	t.Setenv("PUBLIC_URL", "https://api.example.com/")
	for _, name := range []string{"HTTP_ADDRESS", "TRUSTED_PROXIES", "IMAGE_ALLOW_LOOPBACK", "LOG_LEVEL"} {
		t.Setenv(name, "")
	}
}

func TestLoadDefaultsToLoopbackWithoutTrustedProxies(t *testing.T) {
	setValidEnvironment(t)

	actual, err := config.Load()

	require.NoError(t, err)
	expected := config.Config{
		Database:    config.Database{DatabaseURL: "postgres:///dearday"},
		HTTPAddress: "127.0.0.1:8080",
		PublicURL:   "https://api.example.com",
		JWTSecret:   strings.Repeat("s", 32),
		LogLevel:    slog.LevelInfo,
	}
	assert.Equal(t, expected, actual)
}

func TestLoadParsesTrustedProxies(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8, ::1/128,")

	actual, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, config.Networks{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, actual.TrustedProxies)
}

func TestLoadNamesTheCauseOfAnInvalidValue(t *testing.T) {
	for _, testCase := range []struct{ variable, value, expected string }{
		{"DATABASE_URL", "", `"DATABASE_URL" should not be empty`},
		{"JWT_SECRET", strings.Repeat("s", 31), "JWT_SECRET must have at least 32 bytes, received 31"},
		{"PUBLIC_URL", "api.example.com", "PUBLIC_URL must be an http:// or https:// URL"},
		{"LOG_LEVEL", "loud", "parse LOG_LEVEL"},
		{"TRUSTED_PROXIES", "proxy", `expected a CIDR prefix such as 10.0.0.1/32, received "proxy"`},
	} {
		t.Run(testCase.variable, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(testCase.variable, testCase.value)

			_, err := config.Load()

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}
