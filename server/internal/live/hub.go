// Package live tells the open connections of a user, on every server instance, that the user's
// revision or sessions may have changed.
package live

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

const channel = "user_changed"

// NotifyUser signals the subscribers of userID when the transaction of queries commits.
func NotifyUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	return queries.Notify(ctx, db.NotifyParams{Channel: channel, Payload: userID.String()})
}

type signalSet map[chan struct{}]struct{}

// Hub holds the subscribers of this server instance.
type Hub struct {
	mutex           sync.Mutex
	signalsByUserID map[string]signalSet
}

// NewHub returns a hub that receives notifications through listener.
func NewHub(listener *postgres.Listener) *Hub {
	hub := &Hub{signalsByUserID: map[string]signalSet{}}
	listener.Subscribe(postgres.Subscription{Channel: channel, OnNotify: hub.signalUser, OnConnect: hub.signalAllUsers})
	return hub
}

// Subscribe returns a channel that receives after each change of userID. Signals that arrive
// while one is unread are merged into it, so a slow subscriber delays no other.
func (h *Hub) Subscribe(userID uuid.UUID) (changes <-chan struct{}, unsubscribe func()) {
	key := userID.String()
	signal := make(chan struct{}, 1)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.signalsByUserID[key] == nil {
		h.signalsByUserID[key] = signalSet{}
	}
	h.signalsByUserID[key][signal] = struct{}{}
	return signal, func() { h.removeSignal(key, signal) }
}

func (h *Hub) removeSignal(userID string, signal chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.signalsByUserID[userID], signal)
	if len(h.signalsByUserID[userID]) == 0 {
		delete(h.signalsByUserID, userID)
	}
}

func (h *Hub) signalUser(userID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sendSignals(h.signalsByUserID[userID])
}

func (h *Hub) signalAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, signals := range h.signalsByUserID {
		sendSignals(signals)
	}
}

func sendSignals(signals signalSet) {
	for signal := range signals {
		select {
		case signal <- struct{}{}:
		default:
		}
	}
}
