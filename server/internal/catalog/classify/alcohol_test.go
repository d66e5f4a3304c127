package classify

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestStatedAlcoholContentSetsTheMinimumAge(t *testing.T) {
	for name, testCase := range map[string]struct {
		input    Input
		expected int
	}{
		"German title":     {Input{Title: "Alter Förster 0,7 l 35 % Vol."}, 18},
		"English title":    {Input{Title: "Glen Example 70cl 40% ABV"}, 18},
		"description":      {Input{Title: "Alter Förster", Description: "Alkoholgehalt: 12,5 Vol.-%"}, 18},
		"alcohol-free":     {Input{Title: "Alter Förster 0,5 % vol"}, 13},
		"other percentage": {Input{Title: "Modell 7 aus 80 % Vollholz"}, 13},
		"perfume":          {Input{Title: "Eau de Toilette", Description: "80% vol"}, 13},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, classifyProduct(t, testCase.input).Ages.Min)
		})
	}
}

// An ambiguous keyword counts only inside its interest's categories, so one of them must list it too.
func TestEveryAlcoholKeywordAloneIsForAdults(t *testing.T) {
	rules := getClassifier(t).rules
	for _, interest := range rules.Interests {
		if !slices.Contains(rules.Alcohol.Interests, interest.Slug) {
			continue
		}
		for keyword := range strings.FieldsSeq(interest.Keywords + " " + interest.AmbiguousKeywords) {
			assert.Equal(t, alcoholAges, classifyProduct(t, Input{Title: keyword}).Ages, keyword)
		}
	}
}
