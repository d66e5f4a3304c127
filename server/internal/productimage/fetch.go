package productimage

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"syscall"
	"time"
)

const (
	maxImageBytes = 10 << 20
	// fetchTimeout includes the body, which is read only as fast as the phone receives it.
	fetchTimeout          = 30 * time.Second
	connectTimeout        = 5 * time.Second
	responseHeaderTimeout = 10 * time.Second
	idleTimeout           = 90 * time.Second
	maxConnectionsPerHost = 64
	// http.DetectContentType reads at most this many bytes.
	signatureBytes = 512
)

// SVG is left out because it can contain scripts.
var rasterTypes = []string{"image/webp", "image/jpeg", "image/png", "image/gif"}

// Image is an open stream of a raster image.
type Image struct {
	io.Reader
	io.Closer
	ContentType   string
	ContentLength int64
}

// newClient calls checkDestination just before each connection, after name resolution, so that it
// also covers redirects and DNS answers. The client uses no proxy, which would hide the destination.
func newClient(checkDestination func(netip.AddrPort) error) *http.Client {
	dialer := &net.Dialer{
		Timeout: connectTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			destination, err := netip.ParseAddrPort(address)
			if err != nil {
				return err
			}
			return checkDestination(destination)
		},
	}
	return &http.Client{
		Timeout: fetchTimeout,
		Transport: &http.Transport{
			DialContext:           dialer.DialContext,
			ForceAttemptHTTP2:     true,
			TLSHandshakeTimeout:   connectTimeout,
			ResponseHeaderTimeout: responseHeaderTimeout,
			IdleConnTimeout:       idleTimeout,
			MaxConnsPerHost:       maxConnectionsPerHost,
			MaxIdleConnsPerHost:   maxConnectionsPerHost,
		},
	}
}

func fetchImage(ctx context.Context, client *http.Client, imageURL string) (Image, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, imageURL, nil)
	if err != nil {
		return Image{}, err
	}
	request.Header.Set("Accept", strings.Join(rasterTypes, ", "))
	request.Header.Set("User-Agent", "Dearday image proxy")
	response, err := client.Do(request)
	if err != nil {
		return Image{}, err
	}
	image, err := openResponseBody(response)
	if err != nil {
		return Image{}, errors.Join(err, response.Body.Close())
	}
	return image, nil
}

// openResponseBody takes the type from the content, because shops' Content-Type headers are unreliable.
func openResponseBody(response *http.Response) (Image, error) {
	if response.StatusCode != http.StatusOK {
		return Image{}, fmt.Errorf("status must be 200, received %d", response.StatusCode)
	}
	content, contentLength, err := measureBody(response)
	if err != nil {
		return Image{}, err
	}
	if contentLength > maxImageBytes {
		return Image{}, fmt.Errorf("image must have at most %d bytes, received at least %d", maxImageBytes, contentLength)
	}
	body := bufio.NewReader(content)
	signature, err := body.Peek(signatureBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return Image{}, err
	}
	contentType := http.DetectContentType(signature)
	if !slices.Contains(rasterTypes, contentType) {
		return Image{}, fmt.Errorf("content must be a raster image, received %s", contentType)
	}
	return Image{Reader: body, Closer: response.Body, ContentType: contentType, ContentLength: contentLength}, nil
}

// measureBody buffers the body only when the response does not declare its length.
func measureBody(response *http.Response) (content io.Reader, contentLength int64, err error) {
	if response.ContentLength >= 0 {
		return response.Body, response.ContentLength, nil
	}
	buffer, err := io.ReadAll(io.LimitReader(response.Body, maxImageBytes+1))
	return bytes.NewReader(buffer), int64(len(buffer)), err
}
