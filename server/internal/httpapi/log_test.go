package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/app"
	"dearday/server/internal/auth"
	"dearday/server/internal/email"
	"dearday/server/internal/email/emailtest"
)

func TestRequestLogHoldsNoPersonalData(t *testing.T) {
	t.Parallel()
	const code = "481203"
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) {
		dependencies.GenerateCode = func(string) (auth.Code, error) { return auth.Code{Digits: code}, nil }
	})
	client := server.SignIn(address)
	personalTexts := client.PopulateAccount()

	client.Send(http.MethodGet, "/products?interests=hiking", nil)
	client.Send(http.MethodGet, "/products/Gipfelwerk:18", nil)
	client.Send(http.MethodGet, "/users/"+address, nil)
	client.Export()
	client.Send(http.MethodDelete, "/account", nil)
	server.Stop()

	actual := server.ReadLog()
	require.Contains(t, actual, `route="DELETE /account" status=204`)
	assertContainsNone(t, actual, append(personalTexts, address, code, client.Token, client.UserID.String(), "hiking", "Gipfelwerk", "127.0.0.1"))
}

func TestDatabaseErrorIsLoggedWithoutTheValueThatItQuotes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	contact := apitest.BuildContact()
	server.ExecuteSQL("ALTER TABLE contacts ADD CHECK (name::integer > 0)")

	server.SignIn(address).Send(http.MethodPut, "/sync", apitest.BuildPushRequest(contact))

	require.Contains(t, server.ReadLog(), "write contacts: SQLSTATE 22P02")
	assert.NotContains(t, server.ReadLog(), contact.Name)
}

func TestSMTPRejectionIsLoggedWithoutTheAddress(t *testing.T) {
	t.Parallel()
	sender, err := email.NewSMTPSender(emailtest.StartSink(t).URL, "hello@example.com")
	require.NoError(t, err)
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) { dependencies.Sender = sender })

	server.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: emailtest.RejectedRecipient})

	require.Contains(t, server.ReadLog(), "code mail failed")
	assert.NotContains(t, server.ReadLog(), emailtest.RejectedRecipient)
}

func TestPanicIsLoggedWithoutItsValue(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) {
		dependencies.GenerateCode = func(address string) (auth.Code, error) { panic(address) }
	})

	response := server.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: address})

	apitest.RequireError(t, http.StatusInternalServerError, api.ErrorCodeInternalError, response)
	require.Contains(t, server.ReadLog(), "panic of type string")
	assert.NotContains(t, server.ReadLog(), address)
}
