package main

import (
	"fmt"
	"math"
	"regexp"
	"strings"

	"dearday/server/internal/auth"
)

// newCodeGenerator returns a generator that gives addresses at domain the code digits, without
// resend limits. Other addresses are treated as in production.
func newCodeGenerator(digits, domain string) (auth.CodeGenerator, error) {
	if digits == "" && domain == "" {
		return auth.GenerateRandomCode, nil
	}
	if domain == "" || !regexp.MustCompile(`^[0-9]{6}$`).MatchString(digits) {
		return nil, fmt.Errorf("expected a 6-digit --fixed-code together with --fixed-code-domain, received %q and %q", digits, domain)
	}
	return func(address string) (auth.Code, error) {
		if !strings.HasSuffix(address, "@"+strings.ToLower(domain)) {
			return auth.GenerateRandomCode(address)
		}
		return auth.Code{Digits: digits, MaxSendCount: math.MaxInt32}, nil
	}, nil
}
