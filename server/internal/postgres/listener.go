package postgres

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgxlisten"
)

const reconnectDelay = time.Second

// Listener receives notifications on a connection of its own, outside the pool.
type Listener struct {
	listener *pgxlisten.Listener
}

// Subscription holds the callbacks for one channel. The callbacks of all channels run on one
// goroutine, so they must not block.
type Subscription struct {
	Channel  string
	OnNotify func(payload string)
	// OnConnect runs after the first connection and after every reconnect. Notifications sent
	// before it are lost, so the subscriber must read the current state.
	OnConnect func()
}

// NewListener returns a listener for the database of pool.
func NewListener(pool *pgxpool.Pool, logger *slog.Logger) *Listener {
	return &Listener{listener: &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "database listener disconnected", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}}
}

// Subscribe registers the only subscription of its channel. It must be called before Run.
func (l *Listener) Subscribe(subscription Subscription) {
	l.listener.Handle(subscription.Channel, subscriptionHandler(subscription))
}

// Run delivers notifications, and reconnects after errors, until ctx ends.
func (l *Listener) Run(ctx context.Context) {
	// Listen passes connection errors to LogError and returns only the error of ctx.
	_ = l.listener.Listen(ctx)
}

type subscriptionHandler Subscription

func (h subscriptionHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	h.OnNotify(notification.Payload)
	return nil
}

func (h subscriptionHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.OnConnect()
	return nil
}
