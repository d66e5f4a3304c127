package apitest

import (
	"fmt"
	"net/http"
	"path/filepath"
	"runtime"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"
)

// contract matches requests to the operations of openapi.yaml with the server's own routing rules.
type contract struct {
	mux             *http.ServeMux
	routesByPattern map[string]*routers.Route
}

var loadContract = sync.OnceValues(func() (*contract, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	document, err := openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "..", "..", "openapi.yaml"))
	if err != nil {
		return nil, err
	}
	loaded := &contract{mux: http.NewServeMux(), routesByPattern: map[string]*routers.Route{}}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			pattern := method + " " + path
			loaded.mux.Handle(pattern, http.NotFoundHandler())
			loaded.routesByPattern[pattern] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return loaded, nil
})

// ListAuthenticatedRoutes returns the patterns, such as "GET /sync", of the operations that need a token.
func ListAuthenticatedRoutes(tb testing.TB) []string {
	tb.Helper()
	contract, err := loadContract()
	require.NoError(tb, err)
	var patterns []string
	for pattern, route := range contract.routesByPattern {
		if security := route.Operation.Security; security == nil || len(*security) > 0 {
			patterns = append(patterns, pattern)
		}
	}
	slices.Sort(patterns)
	return patterns
}

func validateResponse(request *http.Request, response Response) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	_, pattern := contract.mux.Handler(request)
	route, found := contract.routesByPattern[pattern]
	if !found {
		if response.Status == http.StatusNotFound {
			return nil
		}
		return fmt.Errorf("status %d from a route that openapi.yaml does not define", response.Status)
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			// The validator has no decoder for pages and images.
			ExcludeResponseBody: isPageOrImage(response.Header.Get("Content-Type")),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

func isPageOrImage(contentType string) bool {
	return strings.HasPrefix(contentType, "text/html") || strings.HasPrefix(contentType, "image/")
}
