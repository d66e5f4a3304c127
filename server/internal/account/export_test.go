package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestExportHoldsEveryStoredText(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn(address)
	expectedTexts := append(client.PopulateAccount(), address)

	actual := string(client.Send(http.MethodGet, "/account/export", nil).Body)

	for _, expected := range expectedTexts {
		assert.Contains(t, actual, expected)
	}
}

func TestExportListsTheUsersOwnRowInEverySection(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("ben@example.com").PopulateAccount()
	client := server.SignIn(address)
	client.PopulateAccount()

	actual := apitest.DecodeBody[map[string]any](t, client.Send(http.MethodGet, "/account/export", nil))

	for name, value := range actual {
		if section, isList := value.([]any); isList {
			assert.Len(t, section, 1, name)
		}
	}
}

func TestExportIsNotLimitedToOneSyncPage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignIn(address)
	first, last := apitest.BuildContact(), apitest.BuildContact()
	client.Save(first)
	server.ExecuteSQL("UPDATE users SET revision = 10000")
	client.Save(last)

	assert.Equal(t, []api.Contact{first, last}, client.Export().Contacts)
}
