package email_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/email"
)

func TestBuildCodeMessageLocalizesSubject(t *testing.T) {
	subjects := map[string]string{
		"de": "481203 ist dein Dearday-Code",
		"en": "481203 is your Dearday code",
		"":   "481203 is your Dearday code",
	}
	for locale, expected := range subjects {
		t.Run(locale, func(t *testing.T) {
			actual, err := email.BuildCodeMessage("mara@example.com", "481203", locale, 10*time.Minute)

			require.NoError(t, err)
			assert.Equal(t, expected, actual.Subject)
		})
	}
}

func TestBuildCodeMessageStatesCodeAndLifetimeInBothParts(t *testing.T) {
	message, err := email.BuildCodeMessage("mara@example.com", "481203", "en", 10*time.Minute)

	require.NoError(t, err)
	assert.Regexp(t, `(?s)\n481203\n.*10 minutes`, message.Text)
	assert.Regexp(t, `(?s)>481203</p>.*10 minutes`, message.HTML)
}
