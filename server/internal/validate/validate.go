// Package validate checks request fields. Each function returns nil or an invalid_field error.
package validate

import (
	"strings"
	"time"
	_ "time/tzdata" // Time zone names must not depend on the host's zone files.
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"dearday/server/internal/apierror"
)

// MinYear and MaxYear bound every date and timestamp.
const (
	MinYear = 1900
	MaxYear = 2200
)

// Text checks the length of value in code points, and rejects NUL, which PostgreSQL cannot store.
// With a positive minLength, value must contain more than white space.
func Text(field, value string, minLength, maxLength int) error {
	if length := utf8.RuneCountInString(value); length < minLength || length > maxLength {
		return apierror.NewInvalidField(field, "must have between %d and %d characters, received %d", minLength, maxLength, length)
	}
	if minLength > 0 && strings.TrimSpace(value) == "" {
		return apierror.NewInvalidField(field, "must not be blank")
	}
	if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
		return apierror.NewInvalidField(field, "must be UTF-8 without NUL characters")
	}
	return nil
}

// OptionalText is Text for a nullable field.
func OptionalText(field string, value *string, minLength, maxLength int) error {
	if value == nil {
		return nil
	}
	return Text(field, *value, minLength, maxLength)
}

// Range checks that value is between minimum and maximum, inclusive.
func Range(field string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return apierror.NewInvalidField(field, "must be between %d and %d, received %d", minimum, maximum, value)
	}
	return nil
}

// OptionalRange is Range for a nullable field.
func OptionalRange(field string, value *int, minimum, maximum int) error {
	if value == nil {
		return nil
	}
	return Range(field, *value, minimum, maximum)
}

// Enum checks that value is a member of its generated enum type.
func Enum(field string, value interface{ Valid() bool }) error {
	if !value.Valid() {
		return apierror.NewInvalidField(field, "has the unknown value %.40q", value)
	}
	return nil
}

// ID rejects the nil UUID, which is also what a missing field decodes to.
func ID(field string, value uuid.UUID) error {
	if value == uuid.Nil {
		return apierror.NewInvalidField(field, "must be a UUID other than the nil UUID")
	}
	return nil
}

// Time checks the year of a date or timestamp. It rejects the zero value of a missing field.
func Time(field string, value time.Time) error {
	if year := value.Year(); year < MinYear || year > MaxYear {
		return apierror.NewInvalidField(field, "must have a year between %d and %d, received %d", MinYear, MaxYear, year)
	}
	return nil
}

// OptionalDate is Time for a nullable date.
func OptionalDate(field string, value *types.Date) error {
	if value == nil {
		return nil
	}
	return Time(field, value.Time)
}

// TimeZone checks that name is an IANA time zone name.
func TimeZone(field, name string) error {
	// LoadLocation also accepts "" and "Local", which are not IANA names.
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return apierror.NewInvalidField(field, "must be an IANA time zone name, received %.40q", name)
	}
	return nil
}
