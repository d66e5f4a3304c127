package catalog

import (
	"compress/gzip"
	"os"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const feedHeader = "id,title,link,price,availability,adult,item_group_id\n"

func readFixture(t *testing.T, name string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return string(content)
}

func compressFeed(t *testing.T, content string) string {
	t.Helper()
	var compressed strings.Builder
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.String()
}

func readProducts(content string) ([]Product, Report, error) {
	reader, err := NewReader(strings.NewReader(content), Options{Partner: "Laden"})
	if err != nil {
		return nil, Report{}, err
	}
	var products []Product
	err = reader.ForEachProduct(func(product Product) error {
		products = append(products, product)
		return nil
	})
	return products, reader.Report(), err
}

func TestEveryFormatGivesTheSameProducts(t *testing.T) {
	expected := []Product{
		{
			ID: "Laden:A1", Partner: "Laden", Title: "Wanderstöcke Grat & Gipfel", Description: "Leicht, faltbar.\nMit Korkgriff.",
			PriceCents: 2999, Category: "sports_outdoors", Interests: []string{"hiking"}, MinAge: 13, MaxAge: 120,
			DeeplinkURL: "https://shop.example/a1?size=m&copy=1", ImageURL: "https://shop.example/a1.png",
		},
		{
			ID: "Laden:A2", Partner: "Laden", Title: "Espressomaschine Café Größe M", Description: "Zwei Brühkreise.",
			PriceCents: 129900, Category: "kitchen", Interests: []string{"coffee"}, MinAge: 13, MaxAge: 120,
			DeeplinkURL: "https://shop.example/a2", ImageURL: "https://shop.example/a2.png",
		},
		{
			ID: "Laden:A3", Partner: "Laden", Title: "Die Insel der Uhrmacher, ab 8 Jahren", Description: "Gebunden.",
			PriceCents: 1500, Category: "books", Interests: []string{"reading"}, MinAge: 8, MaxAge: 12,
			DeeplinkURL: "https://shop.example/a3", ImageURL: "https://shop.example/a3.png",
		},
	}
	for name, content := range map[string]string{
		"RSS":      readFixture(t, "google-rss.xml"),
		"Atom":     readFixture(t, "google-atom.xml"),
		"TSV":      readFixture(t, "google.tsv"),
		"CSV":      readFixture(t, "awin.csv"),
		"gzip CSV": compressFeed(t, readFixture(t, "awin.csv")),
	} {
		t.Run(name, func(t *testing.T) {
			actual, _, err := readProducts(content)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestRowsAreSkippedWithAReason(t *testing.T) {
	for expected, row := range map[SkipReason]string{
		SkipMalformed:       "2,Vase,https://shop.example,5,99,in_stock,no,H",
		SkipInvalidID:       strings.Repeat("x", maxIDLength) + ",Vase,https://shop.example,5,,,",
		SkipNoTitle:         "2,<p></p>,https://shop.example,5,,,",
		SkipInvalidLink:     "2,Vase,javascript://shop.example/%0Arun(),5,,,",
		SkipOutOfStock:      "2,Vase,https://shop.example,5,out_of_stock,,",
		SkipAdultOnly:       "2,Vase,https://shop.example,5,,yes,",
		SkipForeignCurrency: "2,Vase,https://shop.example,5 CHF,,,",
		SkipAmbiguousPrice:  "2,Vase,https://shop.example,1.299,,,",
		SkipInvalidPrice:    "2,Vase,https://shop.example,,,,",
		SkipExcluded:        "2,Zigarren,https://shop.example,5,,,",
		SkipDuplicateID:     "1,Vase,https://shop.example,5,,,",
		SkipVariant:         "2,Vase,https://shop.example,5,,,G",
	} {
		t.Run(string(expected), func(t *testing.T) {
			_, report, err := readProducts(feedHeader + "1,Vase,https://shop.example,5,,,G\n" + row + "\n")

			require.NoError(t, err)
			require.Len(t, report.Skipped, 1)
			assert.Equal(t, expected, report.Skipped[0].Reason)
		})
	}
}

func TestUnclassifiedProductIsImportedInTheCategoryOther(t *testing.T) {
	products, _, err := readProducts(feedHeader + "1,Modell 7,https://shop.example,5,,,\n")

	require.NoError(t, err)
	assert.Equal(t, "other", products[0].Category)
}

func TestFirstVariantInStockRepresentsItsGroup(t *testing.T) {
	products, _, err := readProducts(feedHeader +
		"S,Schal,https://shop.example,5,out_of_stock,,G\n" +
		"M,Schal,https://shop.example,5,in_stock,,G\n" +
		"L,Schal,https://shop.example,5,in_stock,,G\n")

	require.NoError(t, err)
	require.Len(t, products, 1)
	assert.Equal(t, "Laden:M", products[0].ID)
}

func TestParentIDZeroIsNoVariantGroup(t *testing.T) {
	products, _, err := readProducts(feedHeader + "1,Schal,https://shop.example,5,,,0\n2,Vase,https://shop.example,5,,,0\n")

	require.NoError(t, err)
	assert.Len(t, products, 2)
}

func TestLongTitleIsShortenedToTheLimitOfAGift(t *testing.T) {
	products, _, err := readProducts(feedHeader + "1,Vase " + strings.Repeat("ö", 300) + ",https://shop.example,5,,,\n")

	require.NoError(t, err)
	assert.Equal(t, maxTitleLength, utf8.RuneCountInString(products[0].Title))
}

func TestParseDeeplink(t *testing.T) {
	for link, expected := range map[string]string{
		"http://shop.example/a":        "https://shop.example/a",
		"http://shop.example:8000/a":   "http://shop.example:8000/a",
		"HTTPS://shop.example/?q=a b":  "https://shop.example/?q=a%20b",
		"//shop.example/a":             "https://shop.example/a",
		"shop.example/a":               "",
		"intent://shop.example/#start": "",
	} {
		t.Run(link, func(t *testing.T) {
			assert.Equal(t, expected, parseDeeplink(link))
		})
	}
}

func TestFindImageURLPassesOverOtherSchemes(t *testing.T) {
	actual := findImageURL([]string{"file:///images/a.png", "https://shop.example/a.png"})

	assert.Equal(t, "https://shop.example/a.png", actual)
}

func TestProgressIsReportedAtEachInterval(t *testing.T) {
	var actual []int
	content := feedHeader + strings.Repeat("1,,,,,,\n", 2*progressIntervalRows+1)
	options := Options{Partner: "Laden", ReportProgress: func(rowCount int) { actual = append(actual, rowCount) }}
	reader, err := NewReader(strings.NewReader(content), options)
	require.NoError(t, err)

	require.ErrorIs(t, reader.ForEachProduct(func(Product) error { return nil }), ErrNoProducts)

	assert.Equal(t, []int{10_000, 20_000}, actual)
}
