package auth

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/email"
	"dearday/server/internal/postgres/db"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	resendDelay     = time.Minute
	maxSendCount    = 5
	sendWindow      = time.Hour
	maxFailureCount = 20
	failureWindow   = 24 * time.Hour
	// deliveryTimeout leaves time to withdraw a code after its mail has timed out.
	deliveryTimeout = email.SendTimeout + 5*time.Second
)

// Code is a sign-in code with the limits on sending it.
type Code struct {
	Digits      string
	ResendDelay time.Duration
	// MaxSendCount is the number of codes that one address can be sent per hour.
	MaxSendCount int
}

// CodeGenerator returns the next code for a normalized address.
type CodeGenerator func(address string) (Code, error)

// GenerateRandomCode is the CodeGenerator for production.
func GenerateRandomCode(string) (Code, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return Code{}, fmt.Errorf("generate code: %w", err)
	}
	return Code{Digits: fmt.Sprintf("%06d", number), ResendDelay: resendDelay, MaxSendCount: maxSendCount}, nil
}

// RequestCode mails a code that replaces the address's previous one. It does not read the users
// table, so its result and duration do not reveal whether the address has an account.
func (s *Service) RequestCode(ctx context.Context, request api.CodeRequest) error {
	address, addressErr := normalizeAddress(request.Email)
	locale, localeErr := resolveLocale(request.Locale)
	if err := cmp.Or(addressErr, localeErr); err != nil {
		return err
	}
	code, err := s.GenerateCode(address)
	if err != nil {
		return err
	}
	message, err := email.BuildCodeMessage(address, code.Digits, string(locale), codeLifetime)
	if err != nil {
		return fmt.Errorf("build code mail: %w", err)
	}

	// A client that disconnects must not leave a stored code that was never mailed.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()
	if err := s.storeCode(ctx, address, code); err != nil {
		return err
	}
	if err := s.Sender.Send(ctx, message); err != nil {
		s.Logger.ErrorContext(ctx, "code mail failed", "error", err)
		withdrawal := db.WithdrawCodeParams{Email: address, CodeHash: s.hashCode(address, code.Digits)}
		if err := db.New(s.Pool).WithdrawCode(ctx, withdrawal); err != nil {
			return fmt.Errorf("withdraw code: %w", err)
		}
		return apierror.New(api.ErrorCodeMailUnavailable, "the mail server did not accept the message")
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, address string, code Code) error {
	queries := db.New(s.Pool)
	now := s.Now()
	rowCount, err := queries.IssueCode(ctx, db.IssueCodeParams{
		Email:               address,
		CodeHash:            s.hashCode(address, code.Digits),
		Now:                 now,
		ExpiresAt:           now.Add(codeLifetime),
		ResendAllowedAt:     now.Add(code.ResendDelay),
		SendWindowEndsAt:    now.Add(sendWindow),
		FailureWindowEndsAt: now.Add(failureWindow),
		MaxSendCount:        code.MaxSendCount,
		MaxFailureCount:     maxFailureCount,
	})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	if rowCount == 1 {
		return nil
	}

	stored, err := queries.GetSignInCode(ctx, address)
	if err != nil {
		return fmt.Errorf("read code limits: %w", err)
	}
	retryDelay := stored.ResendAllowedAt.Sub(now)
	if stored.SendCount >= code.MaxSendCount {
		retryDelay = max(retryDelay, stored.SendWindowEndsAt.Sub(now))
	}
	if stored.FailureCount >= maxFailureCount {
		retryDelay = max(retryDelay, stored.FailureWindowEndsAt.Sub(now))
	}
	return apierror.NewRateLimited(retryDelay)
}

// consumeCode runs outside a transaction: a rollback would uncount the attempt. Each statement is
// conditional, so concurrent requests cannot exceed the limits or use one code twice.
func (s *Service) consumeCode(ctx context.Context, address, digits string) error {
	codeExpired := apierror.New(api.ErrorCodeCodeExpired, "the code is expired, used or exhausted; request a new one")
	queries := db.New(s.Pool)

	attempt, err := queries.CountCodeAttempt(ctx, db.CountCodeAttemptParams{
		Email:           address,
		Now:             s.Now(),
		MaxAttemptCount: maxAttemptCount,
		MaxFailureCount: maxFailureCount,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return codeExpired
	}
	if err != nil {
		return fmt.Errorf("count code attempt: %w", err)
	}

	if !hmac.Equal(attempt.CodeHash, s.hashCode(address, digits)) {
		codeInvalid := apierror.New(api.ErrorCodeCodeInvalid, "the code does not match")
		codeInvalid.AttemptsRemaining = new(min(maxAttemptCount-attempt.AttemptCount, maxFailureCount-attempt.FailureCount))
		return codeInvalid
	}

	rowCount, err := queries.ConsumeCode(ctx, db.ConsumeCodeParams{Email: address, CodeHash: attempt.CodeHash})
	if err != nil {
		return fmt.Errorf("consume code: %w", err)
	}
	if rowCount == 0 {
		return codeExpired
	}
	return nil
}

func (s *Service) hashCode(address, digits string) []byte {
	hash := hmac.New(sha256.New, s.Secret)
	hash.Write([]byte("sign-in code:" + address + ":" + digits))
	return hash.Sum(nil)
}
