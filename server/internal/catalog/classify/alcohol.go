package classify

import (
	"regexp"
	"slices"
	"strings"
)

const foodCategory = "food_drink"

// Matches "40% ABV", "12,5 % vol" and "17 Vol.-%", but no value below 1.
var alcoholContentPattern = regexp.MustCompile(`(?i)(?:^|[^\d.,])[1-9]\d?(?:[.,]\d+)? ?(?:% ?(?:vol|abv)\b|vol\.?[- ]?%)`)

func (c *Classifier) isAlcohol(product features, interests []string) bool {
	return product.lineage.containsAny(c.rules.Alcohol.TaxonomyIDs) ||
		product.matchKeywords(c.alcoholMatcher) != 0 ||
		slices.ContainsFunc(interests, func(slug string) bool { return slices.Contains(c.rules.Alcohol.Interests, slug) })
}

// hasAlcoholContent recognises drinks whose title is only a brand. It reads the description only in
// the categories that can hold a drink, because perfumes state their alcohol content too.
func hasAlcoholContent(input Input, category string) bool {
	text := input.Title
	if category == foodCategory || category == OtherCategory {
		text += "\n" + input.Description
	}
	return strings.Contains(text, "%") && alcoholContentPattern.MatchString(text)
}
