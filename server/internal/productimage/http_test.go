package productimage_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/app"
	"dearday/server/internal/catalog"
	"dearday/server/internal/postgres/postgrestest"
)

const imagePath = "/products/Laden:1/image"

var pngContent = "\x89PNG\r\n\x1a\n" + strings.Repeat("x", 100_000)

func TestMain(m *testing.M) { postgrestest.RunTests(m) }

func allowLoopback(dependencies *app.Dependencies) { dependencies.Config.ImageAllowLoopback = true }

func servePNG(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, pngContent) }

// startServerWithShop imports one product whose image comes from shopHandler.
func startServerWithShop(t *testing.T, shopHandler http.HandlerFunc, options ...apitest.Option) *apitest.Server {
	t.Helper()
	shop := httptest.NewServer(shopHandler)
	t.Cleanup(shop.Close)
	server := apitest.StartServer(t, options...)

	content := "id,title,link,price,image_link\n1,Vase,https://shop.example,5," + shop.URL + "\n"
	reader, err := catalog.NewReader(strings.NewReader(content), catalog.Options{Partner: "Laden"})
	require.NoError(t, err)
	_, err = catalog.ImportProducts(t.Context(), server.Pool, reader)
	require.NoError(t, err)
	return server
}

func TestImageIsRelayedAsACacheableResponse(t *testing.T) {
	t.Parallel()
	server := startServerWithShop(t, servePNG, allowLoopback)

	response := server.NewClient().Send(http.MethodGet, imagePath, nil)

	assert.Equal(t, pngContent, string(response.Body))
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=86400", response.Header.Get("Cache-Control"))
}

func TestImageOnLoopbackIsNotRequestedByDefault(t *testing.T) {
	t.Parallel()
	server := startServerWithShop(t, func(http.ResponseWriter, *http.Request) { t.Error("the shop received a request") })

	response := server.NewClient().Send(http.MethodGet, imagePath, nil)

	apitest.RequireError(t, http.StatusBadGateway, api.ErrorCodeImageUnavailable, response)
}

func TestImageOfAnUnknownProductIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.NewClient().Send(http.MethodGet, imagePath, nil)

	apitest.RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound, response)
}

func TestImageOfAnInactiveProductStaysAvailable(t *testing.T) {
	t.Parallel()
	server := startServerWithShop(t, servePNG, allowLoopback)
	server.ExecuteSQL("UPDATE products SET active = false")

	response := server.NewClient().Send(http.MethodGet, imagePath, nil)

	apitest.RequireStatus(t, http.StatusOK, response)
}

func serveHalfOfPNG(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Length", strconv.Itoa(2*len(pngContent)))
	servePNG(writer, request)
}

// downloadImage returns the bytes that arrived, and the error that ended the body.
func downloadImage(t *testing.T, server *apitest.Server) ([]byte, error) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+imagePath, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return io.ReadAll(response.Body)
}

func TestInterruptedDownloadFailsForTheClientToo(t *testing.T) {
	t.Parallel()
	server := startServerWithShop(t, serveHalfOfPNG, allowLoopback)

	_, err := downloadImage(t, server)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestInterruptedDownloadIsLoggedAsAWarning(t *testing.T) {
	t.Parallel()
	server := startServerWithShop(t, serveHalfOfPNG, allowLoopback)

	_, err := downloadImage(t, server)

	require.Error(t, err)
	assert.Contains(t, server.ReadLog(), `level=WARN msg="product image interrupted"`)
	assert.NotContains(t, server.ReadLog(), "level=ERROR")
}
