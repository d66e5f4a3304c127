package main

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestInvalidArgumentsNameTheCause(t *testing.T) {
	for commandLine, expected := range map[string]string{
		"":                                 "a command is required",
		"start":                            `unknown command "start"`,
		"serve 8080":                       `serve takes no positional argument, received "8080"`,
		"serve --fixed-code 123456":        "flag provided but not defined",
		"list-feedback --since 20.04.2026": "expected a date in the format YYYY-MM-DD",
	} {
		t.Run(commandLine, func(t *testing.T) {
			err := runCommand(t.Context(), strings.Fields(commandLine), io.Discard)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestExitStatusSeparatesUsageErrorsFromFailures(t *testing.T) {
	for commandLine, expected := range map[string]int{
		"list-feedback --help":                        0,
		"import-products --partner Laden missing.csv": 1,
		"import-products --dryrun":                    2,
	} {
		t.Run(commandLine, func(t *testing.T) {
			err := runCommand(t.Context(), strings.Fields(commandLine), io.Discard)

			assert.Equal(t, expected, reportResult(err, io.Discard, io.Discard))
		})
	}
}

func TestHelpIsPrintedOnStandardOutput(t *testing.T) {
	for _, command := range []string{"serve", "import-products", "list-feedback"} {
		t.Run(command, func(t *testing.T) {
			var output strings.Builder

			reportResult(runCommand(t.Context(), []string{command, "-h"}, io.Discard), &output, io.Discard)

			assert.Contains(t, output.String(), "Usage: dearday "+command)
		})
	}
}

func TestServeNamesEveryMissingVariableAtOnce(t *testing.T) {
	requiredVariables := []string{"DATABASE_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL"}
	for _, variable := range requiredVariables {
		t.Setenv(variable, "")
	}

	err := runCommand(t.Context(), []string{"serve"}, io.Discard)

	for _, variable := range requiredVariables {
		assert.ErrorContains(t, err, variable)
	}
}

func TestListFeedbackOmitsEntriesBeforeSince(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.SignIn("mara@example.com")
	client.Send(http.MethodPost, "/feedback", api.FeedbackRequest{Body: "Old"})
	server.Clock.Advance(24 * time.Hour)
	client.Send(http.MethodPost, "/feedback", api.FeedbackRequest{Body: "New"})
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	var output strings.Builder

	err := runCommand(t.Context(), []string{"list-feedback", "--since", "2026-04-21"}, &output)

	require.NoError(t, err)
	assert.Equal(t, "2026-04-21T10:00:00Z mara@example.com\n> New\n\n", output.String())
}
