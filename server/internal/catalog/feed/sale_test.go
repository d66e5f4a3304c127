package feed

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var importTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

func TestSalePriceAppliesOnlyDuringItsPeriod(t *testing.T) {
	for period, expected := range map[string]int{
		"": 1999,
		"2027-03-01T00:00+0100/2027-03-31T23:59+0100":         1999,
		"2027-03-01T00:00:00Z / 2027-03-31T23:59:59Z":         1999,
		"2027-03-10/2027-03-10":                               1999,
		"2027-03-11/2027-03-20":                               2999,
		"2027-03-01T00:00:00+01:00/2027-03-10T12:30:00+01:00": 2999,
	} {
		t.Run(period, func(t *testing.T) {
			actual, err := Row{Price: "29.99 EUR", SalePrice: "19.99 EUR", SalePeriod: period}.ParsePriceCents(importTime)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestZeroSalePriceMeansNoSale(t *testing.T) {
	actual, err := Row{Price: "29.99 EUR", SalePrice: "0.00 EUR"}.ParsePriceCents(importTime)

	require.NoError(t, err)
	assert.Equal(t, 2999, actual)
}

func TestUnreadableSalePeriodIsRejected(t *testing.T) {
	_, err := Row{Price: "29.99", SalePrice: "19.99", SalePeriod: "01/03/2027"}.ParsePriceCents(importTime)

	assert.ErrorContains(t, err, `sale_price_effective_date "01/03/2027"`)
}

func TestCurrencyColumnAppliesToThePrice(t *testing.T) {
	_, err := Row{Price: "29.99", Currency: "GBP"}.ParsePriceCents(importTime)

	assert.ErrorIs(t, err, ErrForeignCurrency)
}
