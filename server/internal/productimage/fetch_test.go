package productimage

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const pngSignature = "\x89PNG\r\n\x1a\n"

// startShop returns a server's URL and a client that may connect to that server only.
func startShop(t *testing.T, handler http.HandlerFunc) (string, *http.Client) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL, newClient(func(destination netip.AddrPort) error {
		if destination.String() != server.Listener.Addr().String() {
			return errAddressNotPublic
		}
		return nil
	})
}

func serveContent(contentType, content string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", contentType)
		_, _ = io.WriteString(writer, content)
	}
}

func TestFetchImageTakesTheTypeFromTheContent(t *testing.T) {
	shopURL, client := startShop(t, serveContent("application/octet-stream", pngSignature))

	image, err := fetchImage(t.Context(), client, shopURL)

	require.NoError(t, err)
	defer image.Close()
	assert.Equal(t, "image/png", image.ContentType)
}

func TestFetchImageRejectsUnusableResponses(t *testing.T) {
	for name, testCase := range map[string]struct {
		handler  http.HandlerFunc
		expected string
	}{
		"missing image":       {http.NotFound, "status must be 200, received 404"},
		"SVG":                 {serveContent("image/svg+xml", "<svg></svg>"), "must be a raster image"},
		"HTML labelled image": {serveContent("image/png", "<html></html>"), "must be a raster image"},
		"undeclared oversize": {serveContent("image/png", pngSignature+strings.Repeat("x", maxImageBytes)), "must have at most"},
		"declared oversize": {func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Content-Length", strconv.Itoa(maxImageBytes+1))
		}, "must have at most"},
	} {
		t.Run(name, func(t *testing.T) {
			shopURL, client := startShop(t, testCase.handler)

			_, err := fetchImage(t.Context(), client, shopURL)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestFetchImageTimesOutWhenTheShopDoesNotRespond(t *testing.T) {
	shopURL, client := startShop(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	require.Equal(t, fetchTimeout, client.Timeout)
	client.Timeout = 10 * time.Millisecond

	_, err := fetchImage(t.Context(), client, shopURL)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestFetchImageChecksTheDestinationOfARedirect(t *testing.T) {
	forbiddenURL, _ := startShop(t, serveContent("image/png", pngSignature))
	shopURL, client := startShop(t, http.RedirectHandler(forbiddenURL, http.StatusFound).ServeHTTP)

	_, err := fetchImage(t.Context(), client, shopURL)

	assert.ErrorIs(t, err, errAddressNotPublic)
}

func TestFetchImageChecksTheResolvedAddressOfAHostName(t *testing.T) {
	shopURL, _ := startShop(t, serveContent("image/png", pngSignature))
	client := newClient(func(destination netip.AddrPort) error { return checkAddress(destination.Addr(), false) })

	_, err := fetchImage(t.Context(), client, strings.Replace(shopURL, "127.0.0.1", "localhost", 1))

	assert.ErrorIs(t, err, errAddressNotPublic)
}
