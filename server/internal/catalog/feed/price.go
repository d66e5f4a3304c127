package feed

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

var (
	// ErrInvalidPrice reports a price that is not an amount between 0.01 and 999,999.99.
	ErrInvalidPrice = errors.New("not an amount between 0.01 and 999999.99")
	// ErrAmbiguousPrice reports a price such as "1.299", whose separator has two readings.
	ErrAmbiguousPrice = errors.New("the separator may mark decimals or thousands; write two decimals")
	// ErrForeignCurrency reports a price that is not in euros.
	ErrForeignCurrency = errors.New("the currency is not EUR")
)

const maxPriceCents = 99_999_999

var (
	// Captures the currency before the amount, the amount, and the currency after it. German
	// prices write "29,-" for whole euros.
	pricePattern     = regexp.MustCompile(`^([\pL\p{Sc}]*) ?(\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]+)? ?([\pL\p{Sc}]*)$`)
	ambiguousPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	// Each captures the integer part and the fraction.
	amountPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d+)(?:[.,](\d+))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d+))?$`),
	}
	nonDigitPattern = regexp.MustCompile(`\D`)
)

// parsePrice returns the euro cents of a price in German or English notation. A missing currency means EUR.
func parsePrice(text string) (int, error) {
	match := pricePattern.FindStringSubmatch(collapseSpaces(text))
	if match == nil {
		return 0, ErrInvalidPrice
	}
	prefix, amount, suffix := match[1], match[2], match[3]
	if !isEuro(prefix) || !isEuro(suffix) {
		return 0, ErrForeignCurrency
	}
	if ambiguousPattern.MatchString(amount) {
		return 0, ErrAmbiguousPrice
	}
	for _, pattern := range amountPatterns {
		if parts := pattern.FindStringSubmatch(amount); parts != nil {
			return roundToCents(nonDigitPattern.ReplaceAllString(parts[1], ""), parts[2])
		}
	}
	return 0, ErrInvalidPrice
}

// roundToCents rounds half up. Shop systems export amounts such as 29.9900 and 19.989999.
func roundToCents(integerDigits, fractionDigits string) (int, error) {
	thousandths, err := strconv.ParseInt(integerDigits+(fractionDigits + "000")[:3], 10, 32)
	cents := int((thousandths + 5) / 10)
	if err != nil || cents < 1 || cents > maxPriceCents {
		return 0, ErrInvalidPrice
	}
	return cents, nil
}

func isEuro(currency string) bool {
	switch strings.ToUpper(currency) {
	case "", "EUR", "EURO", "€":
		return true
	default:
		return false
	}
}

func wrapFieldError(name, value string, err error) error {
	return fmt.Errorf("%s %.80q: %w", name, value, err)
}
