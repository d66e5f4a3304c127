package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/app"
	"dearday/server/internal/postgres/postgrestest"
)

func TestMain(m *testing.M) { postgrestest.RunTests(m) }

func startServerWithFixedCode(t *testing.T) *apitest.Server {
	t.Helper()
	generateCode, err := newCodeGenerator("481203", "example.com")
	require.NoError(t, err)
	return apitest.StartServer(t, func(dependencies *app.Dependencies) { dependencies.GenerateCode = generateCode })
}

func TestFixedCodeDomainGetsItsCodeWithoutResendLimits(t *testing.T) {
	server := startServerWithFixedCode(t)

	for range 6 {
		assert.Equal(t, "481203", server.RequestCode("mara@example.com"))
	}
}

func TestOtherDomainKeepsTheResendDelay(t *testing.T) {
	server := startServerWithFixedCode(t)
	server.RequestCode("mara@mail.example.com")

	response := server.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: "mara@mail.example.com"})

	apitest.RequireStatus(t, http.StatusTooManyRequests, response)
}

func TestFixedCodeRequiresADomain(t *testing.T) {
	_, err := newCodeGenerator("481203", "")

	assert.ErrorContains(t, err, "--fixed-code-domain")
}
