// Package apierror defines the errors that are reported to clients. Any other error becomes
// internal_error, and its text stays in the log.
package apierror

import (
	"fmt"
	"math"
	"time"

	"dearday/server/internal/api"
)

// Error is the body of an error response. Package httpapi derives the status from Code.
type Error api.ErrorBody

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns an error without details.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an invalid_field error whose message is field followed by the formatted text.
func NewInvalidField(field, format string, args ...any) *Error {
	return &Error{Code: api.ErrorCodeInvalidField, Field: &field, Message: field + " " + fmt.Sprintf(format, args...)}
}

// NewLimitExceeded returns a limit_exceeded error for a count of unit, such as "contacts", above limit.
func NewLimitExceeded(unit string, limit int) *Error {
	return &Error{
		Code:    api.ErrorCodeLimitExceeded,
		Field:   &unit,
		Limit:   &limit,
		Message: fmt.Sprintf("the limit of %d %s is exceeded", limit, unit),
	}
}

// NewRateLimited returns a rate_limited error. retryDelay is rounded up to at least one second.
func NewRateLimited(retryDelay time.Duration) *Error {
	seconds := max(1, int(math.Ceil(retryDelay.Seconds())))
	return &Error{
		Code:              api.ErrorCodeRateLimited,
		RetryAfterSeconds: &seconds,
		Message:           fmt.Sprintf("rate limit exceeded, retry after %d seconds", seconds),
	}
}
