package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"dearday/server/internal/apierror"
)

const (
	closeUnauthorized     = 4401
	maxLiveMessageBytes   = 4096
	authenticationTimeout = 10 * time.Second
	liveWriteTimeout      = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
)

var upgrader = websocket.Upgrader{
	// Android sends an Origin header. Any origin is safe, because no cookie authenticates the connection.
	CheckOrigin: func(*http.Request) bool { return true },
}

// serveLiveUpdates handles GET /live.
func (s *Server) serveLiveUpdates(w http.ResponseWriter, r *http.Request) {
	connection, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	defer connection.Close()
	connection.SetReadLimit(maxLiveMessageBytes)

	// A slow first message is not closeUnauthorized: it says nothing about the token.
	closeCode := websocket.ClosePolicyViolation
	if token, err := readToken(connection); err == nil {
		closeCode = s.streamRevisions(r.Context(), connection, token)
	}
	// The write fails if the client has already disconnected.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(liveWriteTimeout))
}

func readToken(connection *websocket.Conn) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&message)
	return message.Token, err
}

// streamRevisions sends each new revision until the connection must end, and returns the close code.
func (s *Server) streamRevisions(ctx context.Context, connection *websocket.Conn, token string) int {
	session, err := s.Auth.Authenticate(ctx, token)
	if err != nil {
		return s.getCloseCode(ctx, err)
	}
	changes, unsubscribe := s.Hub.Subscribe(session.UserID)
	defer unsubscribe()
	disconnected := monitorConnection(connection)

	var sentRevision int64
	for {
		// The first pass covers a change between authenticating and subscribing.
		if session, err = s.Auth.Authenticate(ctx, token); err != nil {
			return s.getCloseCode(ctx, err)
		}
		if session.UserRevision != sentRevision {
			if err := writeRevision(connection, session.UserRevision); err != nil {
				return websocket.CloseGoingAway
			}
			sentRevision = session.UserRevision
		}
		select {
		case <-changes:
		case <-disconnected:
			return websocket.CloseGoingAway
		case <-s.Shutdown:
			return websocket.CloseServiceRestart
		}
	}
}

func (s *Server) getCloseCode(ctx context.Context, authenticationErr error) int {
	if _, isRefusal := errors.AsType[*apierror.Error](authenticationErr); isRefusal {
		return closeUnauthorized
	}
	s.Logger.ErrorContext(ctx, "live update failed", "error", authenticationErr)
	return websocket.CloseInternalServerErr
}

func writeRevision(connection *websocket.Conn, revision int64) error {
	if err := connection.SetWriteDeadline(time.Now().Add(liveWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(map[string]int64{"revision": revision})
}

// monitorConnection returns a channel that is closed when the client disconnects or stops answering pings.
func monitorConnection(connection *websocket.Conn) <-chan struct{} {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(connection)
	}()
	go sendPings(connection, disconnected)
	return disconnected
}

// discardMessages reads until the first error. The library handles pong and close frames only during a read.
func discardMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}

// sendPings uses WriteControl, which the library allows concurrently with other writes.
func sendPings(connection *websocket.Conn, disconnected <-chan struct{}) {
	for {
		select {
		case <-disconnected:
			return
		case <-time.After(pingInterval):
			if err := connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(liveWriteTimeout)); err != nil {
				return
			}
		}
	}
}
