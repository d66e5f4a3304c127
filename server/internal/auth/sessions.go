package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/live"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
	"dearday/server/internal/validate"
)

const maxDeviceTokenLength = 4096

// Session is the state of a session at the time of authentication.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// KnownRevision is the highest revision that a sync response has reported to this session.
	KnownRevision int64
	UserRevision  int64
	tokenIssuedAt time.Time
}

// SignInResult identifies the user and the new session after a correct code.
type SignInResult struct {
	UserID  uuid.UUID
	Address string
	Token   string
}

// SignIn exchanges a code for a session, and creates the account on first use.
func (s *Service) SignIn(ctx context.Context, request api.VerifyRequest) (SignInResult, error) {
	address, addressErr := normalizeAddress(request.Email)
	digits, codeErr := normalizeCode(request.Code)
	locale, localeErr := resolveLocale(request.Locale)
	if err := cmp.Or(addressErr, codeErr, localeErr); err != nil {
		return SignInResult{}, err
	}
	if err := s.consumeCode(ctx, address, digits); err != nil {
		return SignInResult{}, err
	}

	now := s.Now()
	var userID, sessionID uuid.UUID
	err := postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) (err error) {
		if userID, err = queries.UpsertUser(ctx, db.UpsertUserParams{Email: address, CreatedAt: now}); err != nil {
			return err
		}
		settings := db.CreateInitialSettingsParams{UserID: userID, Locale: string(locale), Timezone: resolveTimeZone(request.Timezone)}
		if err := queries.CreateInitialSettings(ctx, settings); err != nil {
			return err
		}
		sessionID, err = queries.CreateSession(ctx, db.CreateSessionParams{UserID: userID, CreatedAt: now, ExpiresAt: now.Add(tokenLifetime)})
		return err
	})
	if err != nil {
		return SignInResult{}, fmt.Errorf("create session: %w", err)
	}
	token, err := s.signToken(sessionID, now)
	return SignInResult{UserID: userID, Address: address, Token: token}, err
}

// Authenticate returns the session that token names, or an unauthorized or account_deleted error.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, issuedAt, err := s.parseToken(token)
	if err != nil {
		return Session{}, apierror.New(api.ErrorCodeUnauthorized, "the bearer token is missing, invalid or expired")
	}
	row, err := db.New(s.Pool).GetSession(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, s.getMissingSessionError(ctx, sessionID)
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return Session{
		ID:            sessionID,
		UserID:        row.UserID,
		KnownRevision: row.KnownRevision,
		UserRevision:  row.UserRevision,
		tokenIssuedAt: issuedAt,
	}, nil
}

// getMissingSessionError reports account_deleted only for a recorded deletion, because that code
// erases the phone's data. After a restore from backup, the phone may hold the only copy.
func (s *Service) getMissingSessionError(ctx context.Context, sessionID uuid.UUID) error {
	isDeleted, err := db.New(s.Pool).IsDeletedAccountSession(ctx, sessionID)
	if err != nil {
		return fmt.Errorf("read deleted account session: %w", err)
	}
	if isDeleted {
		return apierror.New(api.ErrorCodeAccountDeleted, "the account of this session was deleted")
	}
	return apierror.New(api.ErrorCodeUnauthorized, "the session is revoked or unknown")
}

// RenewToken returns a new token for session, or nil if its token is not yet older than tokenRenewalAge.
// The previous token stays valid, so a lost response does not sign the phone out.
func (s *Service) RenewToken(ctx context.Context, session Session) (*string, error) {
	now := s.Now()
	if now.Sub(session.tokenIssuedAt) <= tokenRenewalAge {
		return nil, nil
	}
	extension := db.ExtendSessionParams{ID: session.ID, ExpiresAt: now.Add(tokenLifetime)}
	if err := db.New(s.Pool).ExtendSession(ctx, extension); err != nil {
		return nil, fmt.Errorf("extend session: %w", err)
	}
	token, err := s.signToken(session.ID, now)
	return &token, err
}

// RevokeSession deletes session with its device token, and closes its live connections.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	return postgres.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if err := queries.DeleteSession(ctx, session.ID); err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return live.NotifyUser(ctx, queries, session.UserID)
	})
}

// RegisterDeviceToken stores or replaces the device token of session.
func (s *Service) RegisterDeviceToken(ctx context.Context, session Session, deviceToken api.DeviceToken) error {
	err := cmp.Or(
		validate.Text("token", deviceToken.Token, 1, maxDeviceTokenLength),
		validate.Enum("platform", deviceToken.Platform),
	)
	if err != nil {
		return err
	}
	return db.New(s.Pool).UpsertDeviceToken(ctx, db.UpsertDeviceTokenParams{
		UserID:    session.UserID,
		SessionID: session.ID,
		Token:     deviceToken.Token,
		Platform:  string(deviceToken.Platform),
	})
}
