package reminder

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dearday/server/internal/api"
	"dearday/server/internal/postgres/db"
)

// ErrUnknownToken reports an unsubscribe token that is malformed or belongs to no user.
var ErrUnknownToken = errors.New("unknown unsubscribe token")

// GetUnsubscribePage returns the confirmation form, or the result page for a user who is already
// unsubscribed. It changes nothing, because mail scanners open every link.
func (s *Service) GetUnsubscribePage(ctx context.Context, token string) (string, error) {
	subscriber, err := s.findSubscriber(ctx, token)
	if err != nil {
		return "", err
	}
	if subscriber.EmailReminders == string(api.EmailReminderModeNever) {
		return renderUnsubscribedPage(api.Locale(subscriber.Locale))
	}
	return renderConfirmationPage(api.Locale(subscriber.Locale))
}

// UnsubscribeUser sets email_reminders to never for the user of token, and returns the result page.
func (s *Service) UnsubscribeUser(ctx context.Context, token string) (string, error) {
	subscriber, err := s.findSubscriber(ctx, token)
	if err != nil {
		return "", err
	}
	err = s.Sync.UpdateSettings(ctx, subscriber.UserID, func(settings *api.Settings) {
		settings.EmailReminders = api.EmailReminderModeNever
	})
	if err != nil {
		return "", err
	}
	return renderUnsubscribedPage(api.Locale(subscriber.Locale))
}

func (s *Service) findSubscriber(ctx context.Context, token string) (db.GetSubscriberRow, error) {
	parsedToken, err := uuid.Parse(token)
	if err != nil {
		return db.GetSubscriberRow{}, ErrUnknownToken
	}
	subscriber, err := db.New(s.Pool).GetSubscriber(ctx, parsedToken)
	if errors.Is(err, pgx.ErrNoRows) {
		return db.GetSubscriberRow{}, ErrUnknownToken
	}
	if err != nil {
		return db.GetSubscriberRow{}, fmt.Errorf("read subscriber: %w", err)
	}
	return subscriber, nil
}
