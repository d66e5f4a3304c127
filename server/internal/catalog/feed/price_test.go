package feed

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

func TestParsePriceReturnsCents(t *testing.T) {
	for text, expected := range map[string]int{
		"29.99 EUR":            2999,
		"29,99 EUR":            2999,
		"EUR 29.99":            2999,
		"29,99€":               2999,
		"€ 29,9":               2990,
		"29,- Euro":            2900,
		"262":                  26200,
		"1.299,00 EUR":         129900,
		"1,299.00 eur":         129900,
		"1\u202f299,00\u00a0€": 129900,
		"1'299.00":             129900,
		"1299.000":             129900,
		"29.9900":              2999,
		"19.989999999":         1999,
		"0.01":                 1,
		"999999.99":            maxPriceCents,
	} {
		t.Run(text, func(t *testing.T) {
			actual, err := parsePrice(text)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParsePriceNamesTheCauseOfARejection(t *testing.T) {
	for text, expected := range map[string]error{
		"1.299 EUR":            ErrAmbiguousPrice,
		"1,299":                ErrAmbiguousPrice,
		"29.99 USD":            ErrForeignCurrency,
		"£29.99":               ErrForeignCurrency,
		"":                     ErrInvalidPrice,
		"auf Anfrage":          ErrInvalidPrice,
		"0.00 EUR":             ErrInvalidPrice,
		"-5.00":                ErrInvalidPrice,
		"10-20 EUR":            ErrInvalidPrice,
		"29 99":                ErrInvalidPrice,
		"1.29.9":               ErrInvalidPrice,
		"1000000.00":           ErrInvalidPrice,
		"99999999999999999999": ErrInvalidPrice,
	} {
		t.Run(text, func(t *testing.T) {
			_, err := parsePrice(text)

			assert.ErrorIs(t, err, expected)
		})
	}
}

func FuzzParsePrice(f *testing.F) {
	for _, seed := range []string{"29.99 EUR", "1.299,00 €", "EUR 1,299.5", "1 299", "29,-", "1.299", "0.005"} {
		f.Add(seed)
	}
	separatorSwapper := strings.NewReplacer(".", ",", ",", ".")
	germanPrinter := message.NewPrinter(language.German)

	f.Fuzz(func(t *testing.T, text string) {
		expected, err := parsePrice(text)
		if err != nil {
			return
		}
		require.Positive(t, expected)
		require.LessOrEqual(t, expected, maxPriceCents)

		for _, equivalent := range []string{separatorSwapper.Replace(text), germanPrinter.Sprintf("%.2f €", float64(expected)/100)} {
			actual, err := parsePrice(equivalent)
			require.NoError(t, err, equivalent)
			require.Equal(t, expected, actual, equivalent)
		}
	})
}
