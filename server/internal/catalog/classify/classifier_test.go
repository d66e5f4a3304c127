package classify

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var newClassifierOnce = sync.OnceValues(New)

func getClassifier(t *testing.T) *Classifier {
	t.Helper()
	classifier, err := newClassifierOnce()
	require.NoError(t, err)
	return classifier
}

func classifyProduct(t *testing.T, input Input) Result {
	t.Helper()
	return getClassifier(t).ClassifyProduct(input)
}

func TestCategoryComesFromTheDeepestTaxonomyMatch(t *testing.T) {
	for value, expected := range map[string]string{
		"536":                                    "home_garden",
		"638":                                    "kitchen",
		"6049":                                   "kitchen",
		"638 - Home & Garden > Kitchen & Dining": "kitchen",
		"Home & Garden > Linens & Bedding":       "home_garden",
		"Home & Garden > Kitchen & Dining > Tableware": "kitchen",
		"home & garden>kitchen & dining":               "kitchen",
		"Heim & Garten > Küche & Esszimmer > Geschirr": "kitchen",
		"Vehicles & Parts":                             "other",
	} {
		t.Run(value, func(t *testing.T) {
			assert.Equal(t, expected, classifyProduct(t, Input{Title: "Modell 7", Taxonomy: value}).Category)
		})
	}
}

func TestCategoryComesFromTitleKeywords(t *testing.T) {
	for title, expected := range map[string]string{
		"Kochbuch für die schnelle Küche": "books",
		"Notizbuch A5":                    "crafts_stationery",
		"Kaffeetasse":                     "kitchen",
		"Coffee Mug":                      "kitchen",
		"Kissen Lina Creme":               "home_garden",
		"Gin mit zwei Gläsern":            "food_drink",
		"Sparschwein":                     "home_garden",
		"Sushi-Kochkurs":                  "experiences",
		"FUSSBALL Größe 5":                "sports_outdoors",
		"Funk-Kopfhoerer":                 "electronics",
		"Down Sleeping Bag":               "sports_outdoors",
		"Hundespielzeug":                  "home_garden",
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, expected, classifyProduct(t, Input{Title: title}).Category)
		})
	}
}

func TestCategorySourcesApplyInOrder(t *testing.T) {
	for name, testCase := range map[string]struct {
		input    Input
		expected string
	}{
		"taxonomy before keywords":       {Input{Title: "Die Vase", Taxonomy: "784"}, "books"},
		"retailer category before title": {Input{Title: "Die Vase", RetailerCategories: []string{"Krimis"}}, "books"},
		"keywords before default":        {Input{Title: "Vase", DefaultCategory: "beauty"}, "home_garden"},
		"default before interest":        {Input{Title: "Marathon", DefaultCategory: "books"}, "books"},
		"interest as the last resort":    {Input{Title: "Marathon"}, "sports_outdoors"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, classifyProduct(t, testCase.input).Category)
		})
	}
}

func TestInterests(t *testing.T) {
	for name, testCase := range map[string]struct {
		input    Input
		expected []string
	}{
		"include those of taxonomy ancestors": {Input{Taxonomy: "Electronics > Audio"}, []string{"music", "technology"}},
		"combine taxonomy and title":          {Input{Title: "Wanderwege im Harz", Taxonomy: "784"}, []string{"hiking", "reading"}},
		"use the retailer category":           {Input{RetailerCategories: []string{"Espressomaschinen"}}, []string{"coffee"}},
		"follow from the default category":    {Input{Title: "Nordlicht", DefaultCategory: "books"}, []string{"reading"}},
		"ignore the description":              {Input{Title: "Tasse", Description: "Nach dem Wandern"}, []string{}},
		"ignore a colour name":                {Input{Title: "Bettlaken Kaffee"}, []string{}},
		"ignore a two-word exception":         {Input{Title: "Teller Coffee Brown"}, []string{}},
		"ignore the wine in Sparschwein":      {Input{Title: "Sparschwein", Taxonomy: "638"}, []string{}},
		"ignore the tea in a T-shirt":         {Input{Title: "Basic Tee", Taxonomy: "166"}, []string{"fashion"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, classifyProduct(t, testCase.input).Interests)
		})
	}
}

func TestUnsuitableProductsAreExcluded(t *testing.T) {
	for name, input := range map[string]Input{
		"descendant id": {Taxonomy: "3682"},
		"German path":   {Taxonomy: "Für Erwachsene > Waffen"},
		"keyword":       {Title: "Zigarren im Etui"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.True(t, classifyProduct(t, input).IsExcluded)
		})
	}
}
