package feed

import (
	"compress/gzip"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const csvHeader = "id,title,link,price\n"

func readRows(content string) ([]Row, error) {
	reader, err := NewReader(strings.NewReader(content))
	if err != nil {
		return nil, err
	}
	var rows []Row
	for {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
}

func readTitles(t *testing.T, content string) []string {
	t.Helper()
	rows, err := readRows(content)
	require.NoError(t, err)
	var titles []string
	for _, row := range rows {
		titles = append(titles, row.Title)
	}
	return titles
}

func TestReaderAcceptsFeedsAsTheyAreSaved(t *testing.T) {
	for name, content := range map[string]string{
		"byte-order mark":      "\ufeff" + csvHeader + "1,Café,l,5\n",
		"semicolons and CRLF":  "id;title;link;price\r\n1;Café;l;5,00\r\n",
		"pipes":                "id|title|link|price\n1|Café|l|5\n",
		"header case":          "ID,Product Name,g:Link,PRICE\n1,Café,l,5\n",
		"German header":        "ID,Titel,Link,Preis\n1,Café,l,5\n",
		"lines above header":   "sep=,\nSortiment\n\n" + csvHeader + "1,Café,l,5\n",
		"repeated header":      csvHeader + "1,Café,l,5\n" + csvHeader,
		"empty rows":           csvHeader + ",,,\n1,Café,l,5\n\n \n",
		"no final line break":  csvHeader + "1,Café,l,5",
		"XML in ISO-8859-1":    "<?xml version='1.0' encoding='ISO-8859-1'?><rss><item><title>Caf\xe9</title></item></rss>",
		"XML without xmlns:g":  "<rss><item><g:title>Café</g:title></item></rss>",
		"XML, other namespace": "<rss><item><media:title>Foto</media:title><title>Café</title></item></rss>",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"Café"}, readTitles(t, content))
		})
	}
}

func TestReaderAcceptsAFeedThatOmitsTrailingEmptyFields(t *testing.T) {
	content := "id,title,link,price,sale_price\n1,Vase,l,5\n2,Tasse,l,5\n"

	assert.Equal(t, []string{"Vase", "Tasse"}, readTitles(t, content))
}

func TestReaderCountsLinesOfMultilineFields(t *testing.T) {
	rows, err := readRows(csvHeader + "1,\"Vase\nblau\",l,5\n2,Tasse,l,5\n")

	require.NoError(t, err)
	assert.Equal(t, 4, rows[1].Line)
}

func TestReaderDetectsTruncation(t *testing.T) {
	for name, content := range map[string]string{
		"between fields":              csvHeader + "1,Vase,l,5\n2,Tas",
		"between fields, terminated":  csvHeader + "1,Vase,l,5\n2,Tas\n",
		"inside a quoted field":       csvHeader + `1,"Vase, blau, rund`,
		"after a quoted line break":   "id,link,price,title\n1,l,5,\"Vase\n",
		"after an escaped quote":      "id,link,price,title\n" + `1,l,5,"Tasse ""Oma"" bl`,
		"inside a multi-line field":   "id;link;price;title\n1;l;5;\"Vase\nblau",
		"inside an XML item":          "<rss><item><title>Vase</title></item><item><tit",
		"between XML items":           "<rss><item><title>Vase</title></item>",
		"inside CDATA":                "<rss><item><title><![CDATA[Va",
		"inside the gzip file header": gzipSignature + "\x08",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readRows(content)

			assert.ErrorIs(t, err, ErrTruncated)
		})
	}
}

func TestReaderDetectsAGzipStreamCutAtAnyOffset(t *testing.T) {
	var compressed strings.Builder
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, csvHeader+strings.Repeat("1,Vase,l,5\n", 1000))
	require.NoError(t, errors.Join(err, writer.Close()))

	for length := len(gzipSignature); length < compressed.Len(); length++ {
		_, err := readRows(compressed.String()[:length])

		require.ErrorIs(t, err, ErrTruncated, "length %d", length)
	}
}

func TestReaderNamesTheCauseOfARejection(t *testing.T) {
	for expected, content := range map[string]string{
		"feed is empty": " \n",
		"lacks required columns: merchant_deep_link or link": "aw_product_id,product_name,aw_deep_link,search_price\n1,Vase,l,5\n",
		"line 2 is not valid UTF-8":                          csvHeader + "1,Caf\xe9,l,5\n",
		"feed is an HTML page":                               "<!DOCTYPE html><html><body>Forbidden</body></html>",
		"CR line endings":                                    "id,title,link,price\r1,Vase,l,5\r",
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := readRows(content)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestIsInStock(t *testing.T) {
	for availability, expected := range map[string]bool{
		"": true, "in_stock": true, "In Stock": true, "1": true, "12.0": true, "WAHR": true,
		"Sofort lieferbar": true, "https://schema.org/InStock": true,
		"out_of_stock": false, "preorder": false, "0": false, "no": false,
	} {
		t.Run(availability, func(t *testing.T) {
			assert.Equal(t, expected, Row{Availability: availability}.IsInStock())
		})
	}
}
