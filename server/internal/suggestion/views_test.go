package suggestion_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

const (
	searchParameter = "search_id=7d0c2f0e-51a4-4c59-9a57-3f6c1b8e2d10"
	thirtyDays      = 30 * 24 * time.Hour
)

// saveContact returns the contact_id parameter of a new contact.
func saveContact(client *apitest.Client) string {
	contact := apitest.BuildContact()
	client.Save(contact)
	return "contact_id=" + contact.ID.String()
}

func TestSearchEndsAfterItHasShownEveryMatch(t *testing.T) {
	t.Parallel()
	_, client := startServerWithVases(t)
	require.True(t, searchProducts(t, client, searchParameter).HasMore)
	require.Equal(t, secondPageIDs, searchProductIDs(t, client, searchParameter, "page_index=1"))

	actual := searchProducts(t, client, searchParameter, "page_index=2")

	assert.Equal(t, api.ProductPage{Products: []api.Product{}, MatchCount: 8, HasMore: false}, actual)
}

func TestRetriedRequestReturnsTheSamePage(t *testing.T) {
	t.Parallel()
	_, client := startServerWithVases(t)
	expected := searchProductIDs(t, client, searchParameter, "interests=interior_design")

	actual := searchProductIDs(t, client, searchParameter, "interests=interior_design")

	assert.Equal(t, expected, actual)
}

func TestViewLowersTheRankForThirtyDays(t *testing.T) {
	t.Parallel()
	for elapsed, expected := range map[time.Duration][]string{thirtyDays - time.Second: secondPageIDs, thirtyDays: firstPageIDs} {
		t.Run(elapsed.String(), func(t *testing.T) {
			t.Parallel()
			server, client := startServerWithVases(t)
			contactParameter := saveContact(client)
			searchProducts(t, client, contactParameter)

			server.Clock.Advance(elapsed)

			assert.Equal(t, expected, searchProductIDs(t, client, contactParameter))
		})
	}
}

func TestViewWithoutAContactLowersTheRankInSearchesWithoutOne(t *testing.T) {
	t.Parallel()
	_, client := startServerWithVases(t)

	searchProducts(t, client)

	assert.Equal(t, secondPageIDs, searchProductIDs(t, client))
}

func TestViewDoesNotAffectAnotherContact(t *testing.T) {
	t.Parallel()
	_, client := startServerWithVases(t)

	searchProducts(t, client, saveContact(client))

	assert.Equal(t, firstPageIDs, searchProductIDs(t, client, saveContact(client)))
}

func TestViewDoesNotAffectAnotherUser(t *testing.T) {
	t.Parallel()
	server, client := startServerWithVases(t)
	contactParameter := saveContact(client)
	searchProducts(t, client, contactParameter, searchParameter)

	actual := searchProductIDs(t, server.SignIn("jonas@example.com"), contactParameter, searchParameter, "page_index=1")

	assert.Equal(t, firstPageIDs, actual)
}

func TestViewsForAnUnsyncedContactAreRecordedWithoutOne(t *testing.T) {
	t.Parallel()
	_, client := startServerWithVases(t)

	searchProducts(t, client, "contact_id="+uuid.NewString())

	views := client.Export().SuggestionViews
	require.Len(t, views, len(firstPageIDs))
	assert.Nil(t, views[0].ContactID)
}

func TestSearchContinuesWhenItsContactIsSyncedBetweenPages(t *testing.T) {
	t.Parallel()
	_, client := startServerWithVases(t)
	contact := apitest.BuildContact()
	contactParameter := "contact_id=" + contact.ID.String()
	searchProducts(t, client, contactParameter, searchParameter)

	client.Save(contact)

	assert.Equal(t, secondPageIDs, searchProductIDs(t, client, contactParameter, searchParameter, "page_index=1"))
}

func TestViewsAreDeletedWithTheirContact(t *testing.T) {
	t.Parallel()
	server, client := startServerWithVases(t)
	contact := apitest.BuildContact()
	client.Save(contact)
	searchProducts(t, client, "contact_id="+contact.ID.String())

	client.Save(apitest.BuildTombstone(api.DeletableRecordTypeContact, contact.ID))

	assert.Zero(t, server.CountRows("suggestion_pages"))
}

func TestViewsAreDeletedWithTheirUser(t *testing.T) {
	t.Parallel()
	server, client := startServerWithVases(t)
	searchProducts(t, client)

	server.ExecuteSQL("DELETE FROM users")

	assert.Zero(t, server.CountRows("suggestion_pages"))
}

func TestJobDeletesOnlyViewsOfThirtyDaysAgo(t *testing.T) {
	t.Parallel()
	server, client := startServerWithVases(t)
	searchProducts(t, client)
	server.Clock.Advance(time.Second)
	searchProducts(t, client)
	server.Clock.Advance(thirtyDays - time.Second)

	require.NoError(t, server.RunJob("delete expired suggestion views"))

	views := client.Export().SuggestionViews
	require.Len(t, views, len(secondPageIDs))
	assert.Equal(t, secondPageIDs[0], views[0].ProductID)
}
