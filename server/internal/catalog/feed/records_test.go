package feed

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildUnquotedTSV(titles ...string) string {
	var content strings.Builder
	content.WriteString("id\ttitle\tlink\tprice\n")
	for index, title := range titles {
		fmt.Fprintf(&content, "%d\t%s\tl\t5\n", index, title)
	}
	return content.String()
}

func TestReaderKeepsLiteralQuotes(t *testing.T) {
	for name, expected := range map[string][]string{
		"quoted word and inch mark on two rows": {`"Momo" als Hörbuch`, `Monitor 27"`, "Vase"},
		"quoted word and inch mark on one row":  {`"Momo" Poster 27"`},
		"opening quote before an inch mark":     {`"Momo`, "Vase", `Monitor 27"`},
		"opening quote before a quoted word":    {`"Momo`, `Tasse "Oma"`, "Vase"},
		"opening quote that nothing closes":     {`"Momo`, "Vase"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, readTitles(t, buildUnquotedTSV(expected...)))
		})
	}
}

func TestReaderAcceptsAnUnescapedQuoteBesideQuotedFields(t *testing.T) {
	for _, row := range []string{`1,Monitor 27" schwarz,l,"5,00"`, `"1","Monitor 27" schwarz","l","5"`} {
		t.Run(row, func(t *testing.T) {
			rows, err := readRows(csvHeader + row + "\n")

			require.NoError(t, err)
			assert.Equal(t, `Monitor 27" schwarz`, rows[0].Title)
			assert.False(t, rows[0].HasExtraFields)
		})
	}
}

func TestReaderKeepsAMultilineLastField(t *testing.T) {
	content := "id\tlink\tprice\ttitle\n1\tl\t5\t\"Vase\nblau\"\n"

	assert.Equal(t, []string{"Vase\nblau"}, readTitles(t, content))
}

func TestReaderCountsLinesAfterAStrayQuote(t *testing.T) {
	rows, err := readRows(buildUnquotedTSV(`"Momo`, `Monitor 27"`))

	require.NoError(t, err)
	assert.Equal(t, 3, rows[1].Line)
}
