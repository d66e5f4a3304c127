package auth

import (
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	tokenLifetime   = 400 * 24 * time.Hour
	tokenRenewalAge = 24 * time.Hour
	// tokenAudience separates session tokens from other tokens signed with the same secret.
	tokenAudience = "session"
)

func (s *Service) signToken(sessionID uuid.UUID, issuedAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Audience:  jwt.ClaimStrings{tokenAudience},
		IssuedAt:  jwt.NewNumericDate(issuedAt),
		ExpiresAt: jwt.NewNumericDate(issuedAt.Add(tokenLifetime)),
	}).SignedString(s.Secret)
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, issuedAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(tokenAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return uuid.Nil, time.Time{}, err
	}
	if claims.IssuedAt == nil {
		return uuid.Nil, time.Time{}, errors.New("token has no iat claim")
	}
	sessionID, err = uuid.Parse(claims.ID)
	return sessionID, claims.IssuedAt.Time, err
}
