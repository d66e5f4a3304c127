package classify

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/api"
)

func listAllRules(t *testing.T) []rule {
	t.Helper()
	rules := getClassifier(t).rules
	return slices.Concat([]rule{rules.Excluded, rules.Alcohol}, rules.AgeBands, rules.Categories, rules.Interests)
}

func TestRulesUseOnlyCategoriesOfTheAPI(t *testing.T) {
	slugs := getClassifier(t).ListCategories()
	for _, current := range listAllRules(t) {
		slugs = append(slugs, current.Categories...)
	}

	for _, slug := range slugs {
		assert.True(t, api.Category(slug).Valid(), slug)
	}
}

func TestRulesUseOnlyInterestsOfTheAPI(t *testing.T) {
	var slugs []string
	for _, interest := range getClassifier(t).rules.Interests {
		slugs = append(slugs, interest.Slug)
	}
	for _, current := range listAllRules(t) {
		slugs = append(slugs, current.Interests...)
	}

	for _, slug := range slugs {
		assert.True(t, api.Interest(slug).Valid(), slug)
	}
}

func TestEveryPatternHasASupportedForm(t *testing.T) {
	for _, current := range listAllRules(t) {
		for pattern := range strings.FieldsSeq(current.Keywords + " " + current.AmbiguousKeywords + " " + current.Exceptions) {
			assert.Regexp(t, `^(\*?\pL+\*?|\pL+_\pL+)$`, pattern)
		}
	}
}

func TestGeneratedTaxonomyHasEveryListedID(t *testing.T) {
	for _, current := range listAllRules(t) {
		for _, id := range current.TaxonomyIDs {
			assert.Contains(t, getClassifier(t).taxonomy.findLineage(strconv.Itoa(id)), id, "run gentaxonomy")
		}
	}
}
