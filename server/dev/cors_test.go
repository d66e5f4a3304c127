package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func sendFromOrigin(method, origin string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, "http://localhost:8080/sync", nil)
	request.Header.Set("Origin", origin)
	request.Header.Set("Access-Control-Request-Headers", "authorization")
	response := httptest.NewRecorder()
	allowPreviewOrigin(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {})).ServeHTTP(response, request)
	return response
}

func TestPreflightOfThePreviewAllowsTheAuthorizationHeader(t *testing.T) {
	response := sendFromOrigin(http.MethodOptions, "http://localhost:8081")

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "authorization", response.Header().Get("Access-Control-Allow-Headers"))
}

func TestOnlyThePageOfAnotherHostIsRefused(t *testing.T) {
	for origin, expected := range map[string]int{
		"":                      http.StatusOK,
		"http://localhost:8081": http.StatusOK,
		"https://other.example": http.StatusForbidden,
		"null":                  http.StatusForbidden,
	} {
		t.Run(origin, func(t *testing.T) {
			assert.Equal(t, expected, sendFromOrigin(http.MethodGet, origin).Code)
		})
	}
}
