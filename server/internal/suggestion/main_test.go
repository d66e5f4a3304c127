package suggestion_test

import (
	"flag"
	"fmt"
	"log"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/catalog"
	"dearday/server/internal/postgres/postgrestest"
)

// Without interests, the products of startServerWithVases come in these two pages.
var (
	firstPageIDs  = []string{"Laden:1", "Laden:2", "Laden:3", "Laden:4"}
	secondPageIDs = []string{"Laden:5", "Laden:6", "Laden:7", "Laden:8"}
)

func TestMain(m *testing.M) {
	// A -rapid.seed argument is parsed later and overrides this.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	postgrestest.RunTests(m)
}

// importRows imports rows of the form "id,title,price,popularity_rank".
func importRows(t *testing.T, server *apitest.Server, partner string, rows ...string) {
	t.Helper()
	content := "id,title,price,popularity_rank,link\n" + strings.Join(append(rows, ""), ",https://shop.example\n")
	reader, err := catalog.NewReader(strings.NewReader(content), catalog.Options{Partner: partner})
	require.NoError(t, err)
	_, err = catalog.ImportProducts(t.Context(), server.Pool, reader)
	require.NoError(t, err)
}

// startServer returns an instance that started after the import, so that no test has to wait for a reload.
func startServer(t *testing.T, rowsByPartner map[string][]string) *apitest.Server {
	t.Helper()
	server := apitest.StartServer(t)
	server.Stop()
	for partner, rows := range rowsByPartner {
		importRows(t, server, partner, rows...)
	}
	return server.StartInstance()
}

func startServerWithVases(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	var rows []string
	for id := 1; id <= 8; id++ {
		rows = append(rows, fmt.Sprintf("%d,Vase,25,", id))
	}
	server := startServer(t, map[string][]string{"Laden": rows})
	return server, server.SignIn("mara@example.com")
}

func searchProducts(t *testing.T, client *apitest.Client, parameters ...string) api.ProductPage {
	t.Helper()
	return apitest.DecodeBody[api.ProductPage](t, client.Send(http.MethodGet, "/products?"+strings.Join(parameters, "&"), nil))
}

func searchProductIDs(t *testing.T, client *apitest.Client, parameters ...string) []string {
	t.Helper()
	var ids []string
	for _, product := range searchProducts(t, client, parameters...).Products {
		ids = append(ids, product.ID)
	}
	return ids
}
