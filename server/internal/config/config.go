// Package config reads the server's configuration from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"
)

const minJWTSecretLength = 32

// Database is the configuration that every subcommand needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the configuration of the HTTP server and its jobs.
type Config struct {
	Database
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	// PublicURL has no trailing slash.
	PublicURL          string     `env:"PUBLIC_URL,notEmpty"`
	JWTSecret          string     `env:"JWT_SECRET,notEmpty"`
	TrustedProxies     Networks   `env:"TRUSTED_PROXIES"`
	ImageAllowLoopback bool       `env:"IMAGE_ALLOW_LOOPBACK"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Mail is the configuration of the SMTP sender.
type Mail struct {
	SMTPURL string `env:"SMTP_URL,notEmpty"`
	From    string `env:"MAIL_FROM,notEmpty"`
}

// Load reads and validates Config.
func Load() (Config, error) {
	config, err := parseEnvironment[Config]()
	if err != nil {
		return Config{}, err
	}
	if length := len(config.JWTSecret); length < minJWTSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d bytes, received %d", minJWTSecretLength, length)
	}
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return Config{}, fmt.Errorf("PUBLIC_URL must be an http:// or https:// URL, received %q", config.PublicURL)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}

// LoadDatabase reads Database.
func LoadDatabase() (Database, error) {
	return parseEnvironment[Database]()
}

// LoadMail reads Mail.
func LoadMail() (Mail, error) {
	return parseEnvironment[Mail]()
}

// Networks is a list of IP networks.
type Networks []netip.Prefix

// UnmarshalText parses CIDR prefixes separated by commas or spaces.
func (n *Networks) UnmarshalText(text []byte) error {
	for entry := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("expected a CIDR prefix such as 10.0.0.1/32, received %q", entry)
		}
		*n = append(*n, network)
	}
	return nil
}
