package suggestion_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestSearchAppliesItsParameters(t *testing.T) {
	t.Parallel()
	client := startServer(t, map[string][]string{
		"A": {"vase,Vase,20,", "poles,Wanderstöcke,50.01,"},
		"B": {"picture,Bilderbuch,25,", "novel,Roman,50,", "guide,Wanderführer,30,"},
	}).SignIn("mara@example.com")

	for parameters, expected := range map[string][]string{
		"age=36&interests=hiking&interests=reading&min_price_cents=2000&max_price_cents=5000": {"B:guide", "B:novel", "A:vase"},
		"age=4":                             {"B:picture"},
		"category=books":                    {"B:picture", "B:novel", "B:guide", "A:vase", "A:poles"},
		"category=books&only_category=true": {"B:picture", "B:novel", "B:guide"},
		"max_price_cents=0":                 nil,
	} {
		t.Run(parameters, func(t *testing.T) {
			// Repeating one search id and page keeps the cases from counting as each other's views.
			assert.Equal(t, expected, searchProductIDs(t, client, searchParameter, parameters))
		})
	}
}

func TestSearchWithoutInterestsAlternatesPartnersBestSellers(t *testing.T) {
	t.Parallel()
	client := startServer(t, map[string][]string{
		"Rated":   {"third,Vase,20,", "second,Vase,20,98", "first,Vase,20,99.5"},
		"Unrated": {"first,Vase,20,", "second,Vase,20,"},
	}).SignIn("mara@example.com")

	actual := searchProductIDs(t, client)

	assert.ElementsMatch(t, []string{"Rated:first", "Unrated:first"}, actual[:2])
	assert.ElementsMatch(t, []string{"Rated:second", "Unrated:second"}, actual[2:4])
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignIn("mara@example.com")

	for path, expected := range map[string]string{
		"/products?age=121":                             "age",
		"/products?age=old":                             "age",
		"/products?interests=tea&interests=golf":        "interests",
		"/products?category=cars":                       "category",
		"/products?min_price_cents=-1":                  "min_price_cents",
		"/products?max_price_cents=100001":              "max_price_cents",
		"/products?min_price_cents=2&max_price_cents=1": "min_price_cents",
		"/products?page_index=-1":                       "page_index",
		"/products?search_id=1":                         "search_id",
		"/products?contact_id=1":                        "contact_id",
		"/products/a%00":                                "product_id",
		"/products/a%FF/image":                          "product_id",
	} {
		t.Run(path, func(t *testing.T) {
			response := client.Send(http.MethodGet, path, nil)

			body := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
			assert.Equal(t, &expected, body.Field)
		})
	}
}

func TestGetProductAcceptsAnIDWithReservedCharacters(t *testing.T) {
	t.Parallel()
	client := startServer(t, map[string][]string{"Glas & Öl": {"7/a?,Vase,19.99,"}}).SignIn("mara@example.com")

	response := client.Send(http.MethodGet, "/products/"+url.PathEscape("Glas & Öl:7/a?"), nil)

	expected := api.Product{
		ID: "Glas & Öl:7/a?", Partner: "Glas & Öl", Title: "Vase", PriceCents: 1999, Category: "home_garden",
		Interests: []api.Interest{"interior_design"}, MinAge: 13, MaxAge: 120, DeeplinkURL: "https://shop.example",
	}
	assert.Equal(t, expected, apitest.DecodeBody[api.Product](t, response))
}

func TestInactiveProductIsNotFound(t *testing.T) {
	t.Parallel()
	server, client := startServerWithVases(t)
	importRows(t, server, "Laden", "9,Vase,25,")

	response := client.Send(http.MethodGet, "/products/Laden:1", nil)

	apitest.RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound, response)
}
