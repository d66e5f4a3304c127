package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeAddressAcceptsTypedVariants(t *testing.T) {
	for _, testCase := range []struct{ input, expected string }{
		{" Mara@Example.com ", "mara@example.com"},
		{"mara@example.com\u00a0\n", "mara@example.com"},
		{"mara+gifts@mail.example.com", "mara+gifts@mail.example.com"},
		{"o'neil@example.com", "o'neil@example.com"},
		{"mara@Müller.example", "mara@xn--mller-kva.example"},
	} {
		t.Run(testCase.input, func(t *testing.T) {
			actual, err := normalizeAddress(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNormalizeAddressRejectsAnythingButOneAddress(t *testing.T) {
	for name, input := range map[string]string{
		"empty":               "",
		"no domain":           "mara",
		"no local part":       "@example.com",
		"no top-level domain": "mara@example",
		"trailing dot":        "mara@example.com.",
		"inner space":         "mara vogel@example.com",
		"display name":        "Mara <mara@example.com>",
		"two addresses":       "mara@example.com,ben@example.com",
		"second header line":  "mara@example.com\r\nBcc: ben@example.com",
		"NUL":                 "ma\x00ra@example.com",
		"255 bytes":           strings.Repeat("a", 243) + "@example.com",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := normalizeAddress(input)

			assert.ErrorContains(t, err, "email must be one e-mail address")
		})
	}
}

func TestNormalizeCodeIgnoresSeparators(t *testing.T) {
	for _, input := range []string{"481203", "481 203", " 481-203\n", "481\u00a0203", "481–203", "\u200b481203"} {
		t.Run(input, func(t *testing.T) {
			actual, err := normalizeCode(input)

			require.NoError(t, err)
			assert.Equal(t, "481203", actual)
		})
	}
}

func TestNormalizeCodeRequiresSixDigits(t *testing.T) {
	for _, input := range []string{"", "48120", "4812030", "48120a"} {
		t.Run(input, func(t *testing.T) {
			_, err := normalizeCode(input)

			assert.ErrorContains(t, err, "code must have 6 digits")
		})
	}
}
