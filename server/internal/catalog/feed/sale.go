package feed

import (
	"errors"
	"strings"
	"time"
)

var errInvalidSalePeriod = errors.New("not two ISO 8601 dates separated by a slash")

// Google's format makes seconds and the offset optional. A time without an offset is read as UTC.
var timestampLayouts = []string{
	time.RFC3339, "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05",
	"2006-01-02T15:04Z07:00", "2006-01-02T15:04Z0700", "2006-01-02T15:04",
}

// ParsePriceCents returns the price that applies at now: the sale price during its period, else the regular one.
func (r Row) ParsePriceCents(now time.Time) (int, error) {
	if !isEuro(r.Currency) {
		return 0, wrapFieldError("currency", r.Currency, ErrForeignCurrency)
	}
	isOnSale, err := r.isOnSale(now)
	if err != nil {
		return 0, wrapFieldError("sale_price_effective_date", r.SalePeriod, err)
	}
	name, value := "price", r.Price
	if isOnSale {
		name, value = "sale_price", r.SalePrice
	}
	cents, err := parsePrice(value)
	if err != nil {
		return 0, wrapFieldError(name, value, err)
	}
	return cents, nil
}

func (r Row) isOnSale(now time.Time) (bool, error) {
	// Some shop systems write a sale price of "0.00 EUR" for products that have none.
	if !strings.ContainsAny(r.SalePrice, "123456789") {
		return false, nil
	}
	if r.SalePeriod == "" {
		return true, nil
	}
	startText, endText, _ := strings.Cut(r.SalePeriod, "/")
	start, err := parseTimestamp(startText, "00:00:00")
	if err != nil {
		return false, err
	}
	end, err := parseTimestamp(endText, "23:59:59")
	if err != nil {
		return false, err
	}
	return !now.Before(start) && !now.After(end), nil
}

func parseTimestamp(text, defaultTime string) (time.Time, error) {
	text = strings.Replace(strings.TrimSpace(text), " ", "T", 1)
	if len(text) == len(time.DateOnly) {
		text += "T" + defaultTime
	}
	for _, layout := range timestampLayouts {
		if timestamp, err := time.Parse(layout, text); err == nil {
			return timestamp, nil
		}
	}
	return time.Time{}, errInvalidSalePeriod
}
