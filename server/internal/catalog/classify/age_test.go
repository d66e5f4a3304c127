package classify

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const (
	babyTaxonomy  = "Baby & Toddler"
	toysTaxonomy  = "Toys & Games > Toys"
	gamesTaxonomy = "Toys & Games > Games"
)

func TestAgeBand(t *testing.T) {
	for name, testCase := range map[string]struct {
		input    Input
		expected AgeBand
	}{
		"default":                      {Input{Title: "Vase"}, AgeBand{13, 120}},
		"baby taxonomy":                {Input{Taxonomy: babyTaxonomy}, AgeBand{0, 3}},
		"toys taxonomy":                {Input{Taxonomy: toysTaxonomy}, AgeBand{3, 12}},
		"games taxonomy":               {Input{Taxonomy: gamesTaxonomy}, AgeBand{6, 120}},
		"keyword":                      {Input{Title: "Bilderbuch"}, AgeBand{3, 12}},
		"age group before taxonomy":    {Input{AgeGroup: "Toddler", Taxonomy: toysTaxonomy}, AgeBand{1, 5}},
		"text before age group":        {Input{Title: "Laufrad 2–4 Jahre", AgeGroup: "kids"}, AgeBand{2, 4}},
		"minimum for a game":           {Input{Title: "Quiz (ab 8 Jahren)", Taxonomy: gamesTaxonomy}, AgeBand{8, 120}},
		"child's minimum for a toy":    {Input{Title: "Kran ab 5 Jahren", Taxonomy: toysTaxonomy}, AgeBand{5, 12}},
		"teenager's minimum for a toy": {Input{Title: "Kran ab 14 Jahren", Taxonomy: toysTaxonomy}, AgeBand{14, 120}},
		"months":                       {Input{Description: "Ab 18 Monaten.", Taxonomy: babyTaxonomy}, AgeBand{1, 3}},
		"German range":                 {Input{Description: "Für Kinder von 4 bis 7 Jahren."}, AgeBand{4, 7}},
		"English range":                {Input{Description: "For ages 3-6."}, AgeBand{3, 6}},
		"English minimum":              {Input{Description: "Ages 10+"}, AgeBand{10, 120}},
		"age rating":                   {Input{Title: "Nachtfahrt, FSK 16"}, AgeBand{16, 120}},
		"warranty":                     {Input{Title: "Pfanne, 2-3 Jahre Garantie"}, AgeBand{13, 120}},
		"shelf life":                   {Input{Description: "Hält 6-12 Monate."}, AgeBand{13, 120}},
		"alcohol taxonomy":             {Input{Description: "Trinkreif ab 3 Jahren.", Taxonomy: "499676"}, AgeBand{18, 120}},
		"alcohol keyword":              {Input{Title: "Rotwein", AgeGroup: "kids"}, AgeBand{18, 120}},
		"alcohol inside a gift set":    {Input{Title: "Kühltasche mit 6 Bier", Taxonomy: "166"}, AgeBand{18, 120}},
		"alcohol sold with glasses":    {Input{Title: "Whisky und zwei Gläser"}, AgeBand{18, 120}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, classifyProduct(t, testCase.input).Ages)
		})
	}
}
