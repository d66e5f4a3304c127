package feedback_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/feedback"
)

func listFeedback(t *testing.T, server *apitest.Server) string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, feedback.WriteList(t.Context(), server.Pool, time.Time{}, &output))
	return output.String()
}

func TestWriteListQuotesEachEntryOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sendFeedback(server.SignIn(address), api.FeedbackRequest{Body: "Schöne App 👩‍👧\r\nDanke!"})
	server.Clock.Advance(time.Hour)
	sendFeedback(server.SignIn("ben@example.com"), api.FeedbackRequest{Body: "It's great"})

	actual := listFeedback(t, server)

	expected := `2026-04-20T10:00:00Z mara@example.com
> Schöne App 👩‍👧
> Danke!

2026-04-20T11:00:00Z ben@example.com
> It's great

`
	assert.Equal(t, expected, actual)
}

func TestWriteListEscapesControlCharactersInTheBody(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sendFeedback(server.SignIn(address), api.FeedbackRequest{Body: "\x1b[2J\a\r\u009b\u202eHello"})

	assert.Contains(t, listFeedback(t, server), `> \x1b[2J\a\r\u009b\u202eHello`)
}

func TestWriteListEscapesControlCharactersInDiagnostics(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sendFeedback(server.SignIn(address), api.FeedbackRequest{Body: "Hello", Diagnostics: &api.Diagnostics{AppVersion: "\x1b\u009b"}})

	assert.Contains(t, listFeedback(t, server), `diagnostics: {"app_version":"\u001b\u009b"`)
}
