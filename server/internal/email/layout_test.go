package email_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/email"
)

func buildContent() email.Content {
	return email.Content{
		Locale:     "en",
		Overline:   "Tuesday, 12 May",
		Heading:    "Your reminders",
		Items:      []email.Item{{Type: "occasion", Label: "Occasion", Text: "<b>Anna</b> turns 36 today"}},
		Footer:     "You chose e-mail reminders.",
		FooterLink: &email.Link{Label: "Unsubscribe", URL: "https://example.org/unsubscribe"},
	}
}

func TestRenderHTMLEscapesUserText(t *testing.T) {
	actual, err := email.RenderHTML(buildContent())

	require.NoError(t, err)
	assert.Contains(t, actual, "&lt;b&gt;Anna&lt;/b&gt; turns 36 today")
}

func TestRenderHTMLReferencesNoRemoteResource(t *testing.T) {
	actual, err := email.RenderHTML(buildContent())

	require.NoError(t, err)
	assert.NotRegexp(t, `src=|<link|url\(|@import`, actual)
}

func TestBuildMessageRendersPlainTextWithoutEmptySections(t *testing.T) {
	actual, err := email.BuildMessage("mara@example.com", buildContent())

	require.NoError(t, err)
	expected := "Tuesday, 12 May\nYour reminders\n\n- <b>Anna</b> turns 36 today\n\n" +
		"-- \nDearday\nYou chose e-mail reminders.\nUnsubscribe: https://example.org/unsubscribe\n"
	assert.Equal(t, expected, actual.Text)
}
