package auth

import (
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/net/idna"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/validate"
)

// RFC 5321 limits a path, with its angle brackets, to 256 bytes.
const maxAddressLength = 254

var (
	codePattern = regexp.MustCompile(`^[0-9]{6}$`)
	// White space, dashes, and the invisible format characters that copying from a mail can add.
	codeSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}]`)
)

// normalizeAddress returns the trimmed, lower-case address with its domain in ASCII, as SMTP requires.
func normalizeAddress(input string) (string, error) {
	invalidAddress := apierror.NewInvalidField("email", "must be one e-mail address such as name@example.com")

	localPart, domain, _ := strings.Cut(strings.ToLower(strings.TrimSpace(input)), "@")
	domain, err := idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(domain, ".") {
		return "", invalidAddress
	}
	address := localPart + "@" + domain
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressLength {
		return "", invalidAddress
	}
	return address, nil
}

func normalizeCode(input string) (string, error) {
	code := codeSeparatorPattern.ReplaceAllString(input, "")
	if !codePattern.MatchString(code) {
		return "", apierror.NewInvalidField("code", "must have 6 digits")
	}
	return code, nil
}

func resolveLocale(locale *api.Locale) (api.Locale, error) {
	if locale == nil {
		return api.LocaleEn, nil
	}
	return *locale, validate.Enum("locale", *locale)
}

// resolveTimeZone falls back to UTC, because a zone name that the user cannot change must not block sign-in.
func resolveTimeZone(name *string) string {
	if name == nil || validate.TimeZone("timezone", *name) != nil {
		return "UTC"
	}
	return *name
}
