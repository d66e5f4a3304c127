package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Client sends requests to one instance, as one phone would.
type Client struct {
	// Token and UserID are empty unless the client is signed in.
	Token  string
	UserID uuid.UUID
	// Header is added to every request.
	Header http.Header

	server *Server
}

// Response is a response that conforms to openapi.yaml.
type Response struct {
	Status        int
	Header        http.Header
	Body          []byte
	WasCompressed bool
}

// NewClient returns a client without a session.
func (s *Server) NewClient() *Client {
	return &Client{server: s, Header: http.Header{}}
}

// RequestCode requests a code for a normalized address and returns it from the mail.
func (s *Server) RequestCode(address string) string {
	s.tb.Helper()
	RequireStatus(s.tb, http.StatusNoContent, s.NewClient().Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: address}))
	return s.GetLatestCode(address)
}

// GetLatestCode returns the code in the latest mail to address.
func (s *Server) GetLatestCode(address string) string {
	s.tb.Helper()
	for _, message := range slices.Backward(s.Sender.Messages()) {
		if message.To == address {
			return codePattern.FindString(message.Subject)
		}
	}
	s.tb.Fatalf("no mail was sent to %s", address)
	return ""
}

// SignIn returns a client with a new session. A new account has the locale en and the zone Europe/Berlin.
func (s *Server) SignIn(address string) *Client {
	s.tb.Helper()
	client := s.NewClient()
	request := api.VerifyRequest{Email: address, Code: s.RequestCode(address), Timezone: new("Europe/Berlin")}
	client.Token = DecodeBody[api.Session](s.tb, client.Send(http.MethodPost, "/auth/verify", request)).Token
	require.NoError(s.tb, s.Pool.QueryRow(s.tb.Context(), "SELECT id FROM users WHERE email = $1", address).Scan(&client.UserID))
	return client
}

// Send sends a request. A body of type []byte is sent as it is, and any other non-nil body as JSON.
func (c *Client) Send(method, path string, body any) Response {
	tb := c.server.tb
	tb.Helper()
	content, isRaw := body.([]byte)
	if body != nil && !isRaw {
		var err error
		content, err = json.Marshal(body)
		require.NoError(tb, err)
	}
	request, err := http.NewRequestWithContext(tb.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(tb, err)
	request.Header = c.Header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(tb, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, WasCompressed: httpResponse.Uncompressed}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)
	require.NoError(tb, validateResponse(request, response), "%s %s", method, path)
	return response
}

// Push uploads records, which are values accepted by BuildChange, and requires status 200.
func (c *Client) Push(records ...any) api.PushResponse {
	c.server.tb.Helper()
	return DecodeBody[api.PushResponse](c.server.tb, c.Send(http.MethodPut, "/sync", BuildPushRequest(records...)))
}

// Save is Push that requires every record to be applied. It returns the user's new revision.
func (c *Client) Save(records ...any) int64 {
	c.server.tb.Helper()
	response := c.Push(records...)
	for index, result := range response.Results {
		require.Equal(c.server.tb, api.ChangeStatusApplied, result.Status, "record %d: %+v", index, result.Error)
	}
	return response.Revision
}

// Pull returns the page after cursor.
func (c *Client) Pull(cursor int64) api.PullResponse {
	c.server.tb.Helper()
	return DecodeBody[api.PullResponse](c.server.tb, c.Send(http.MethodGet, fmt.Sprintf("/sync?cursor=%d", cursor), nil))
}

// Export returns everything that the account holds.
func (c *Client) Export() api.AccountExport {
	c.server.tb.Helper()
	return DecodeBody[api.AccountExport](c.server.tb, c.Send(http.MethodGet, "/account/export", nil))
}

// RequireStatus fails the test, showing the body, unless response has expectedStatus.
func RequireStatus(tb testing.TB, expectedStatus int, response Response) {
	tb.Helper()
	require.Equal(tb, expectedStatus, response.Status, "body: %s", response.Body)
}

// DecodeBody requires status 200 and returns the JSON body.
func DecodeBody[Body any](tb testing.TB, response Response) Body {
	tb.Helper()
	RequireStatus(tb, http.StatusOK, response)
	var body Body
	require.NoError(tb, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its body.
func RequireError(tb testing.TB, expectedStatus int, expectedCode api.ErrorCode, response Response) api.ErrorBody {
	tb.Helper()
	RequireStatus(tb, expectedStatus, response)
	var body api.ErrorBody
	require.NoError(tb, json.Unmarshal(response.Body, &body))
	require.Equal(tb, expectedCode, body.Code, body.Message)
	return body
}
