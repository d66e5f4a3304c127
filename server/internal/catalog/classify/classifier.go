// Package classify assigns a category, interests and an age band to a product, from the files in rules/.
package classify

import (
	"cmp"
	"slices"
)

// OtherCategory is the category of a product that no rule classifies.
const OtherCategory = "other"

// Input is what a feed says about one product, as plain text.
type Input struct {
	Title       string
	Description string
	// Taxonomy is an id, an English path or a German path of Google's product taxonomy.
	Taxonomy string
	// RetailerCategories holds the retailer's own category names, most reliable first.
	RetailerCategories []string
	AgeGroup           string
	// DefaultCategory applies when neither the taxonomy nor a keyword gives a category.
	DefaultCategory string
}

// Result is a product's classification.
type Result struct {
	IsExcluded bool
	Category   string
	Interests  []string
	Ages       AgeBand
}

// Classifier applies the embedded rules. It is safe for concurrent use.
type Classifier struct {
	rules                    ruleSet
	taxonomy                 taxonomy
	exclusionMatcher         keywordMatcher
	alcoholMatcher           keywordMatcher
	ageBandMatcher           keywordMatcher
	categoryMatcher          keywordMatcher
	interestMatcher          keywordMatcher
	ambiguousInterestMatcher keywordMatcher
}

// features is an Input prepared for matching.
type features struct {
	lineage       lineage
	titleWords    []string
	categoryWords [][]string
}

// New parses and indexes the embedded rules.
func New() (*Classifier, error) {
	rules, err := loadRules()
	if err != nil {
		return nil, err
	}
	nodes, err := loadTaxonomy()
	if err != nil {
		return nil, err
	}
	getKeywords := func(r rule) string { return r.Keywords }
	return &Classifier{
		rules:                    rules,
		taxonomy:                 nodes,
		exclusionMatcher:         newKeywordMatcher([]rule{rules.Excluded}, getKeywords),
		alcoholMatcher:           newKeywordMatcher([]rule{rules.Alcohol}, getKeywords),
		ageBandMatcher:           newKeywordMatcher(rules.AgeBands, getKeywords),
		categoryMatcher:          newKeywordMatcher(rules.Categories, getKeywords),
		interestMatcher:          newKeywordMatcher(rules.Interests, getKeywords),
		ambiguousInterestMatcher: newKeywordMatcher(rules.Interests, func(r rule) string { return r.AmbiguousKeywords }),
	}, nil
}

// ListCategories returns the slug of every category, sorted.
func (c *Classifier) ListCategories() []string {
	slugs := make([]string, len(c.rules.Categories))
	for index, category := range c.rules.Categories {
		slugs[index] = category.Slug
	}
	slices.Sort(slugs)
	return slugs
}

// ClassifyProduct applies the rules to one product.
func (c *Classifier) ClassifyProduct(input Input) Result {
	product := features{lineage: c.taxonomy.findLineage(input.Taxonomy), titleWords: splitWords(input.Title)}
	for _, name := range input.RetailerCategories {
		product.categoryWords = append(product.categoryWords, splitWords(name))
	}
	if product.lineage.containsAny(c.rules.Excluded.TaxonomyIDs) || product.matchKeywords(c.exclusionMatcher) != 0 {
		return Result{IsExcluded: true}
	}

	category, impliedInterests := c.findCategory(product, input.DefaultCategory)
	result := Result{Category: category, Interests: []string{}}
	for _, interest := range c.findInterests(product, category, impliedInterests) {
		result.Interests = append(result.Interests, interest.Slug)
		result.Category = cmp.Or(result.Category, interest.Categories[0])
	}
	result.Category = cmp.Or(result.Category, OtherCategory)
	result.Ages = c.findAgeBand(input, product)
	if c.isAlcohol(product, result.Interests) || hasAlcoholContent(input, result.Category) {
		result.Ages = alcoholAges
	}
	return result
}

func (c *Classifier) findCategory(product features, defaultSlug string) (slug string, impliedInterests []string) {
	if category, exists := product.lineage.findDeepestRule(c.rules.Categories); exists {
		return category.Slug, nil
	}
	titleTexts := [][]string{trimQualifiers(product.titleWords), product.titleWords}
	for _, words := range slices.Concat(product.categoryWords, titleTexts) {
		if matches := c.categoryMatcher.matchWords(words); matches != 0 {
			category := c.rules.Categories[matches.getFirstIndex()]
			return category.Slug, category.Interests
		}
	}
	for _, category := range c.rules.Categories {
		if category.Slug == defaultSlug {
			return category.Slug, category.Interests
		}
	}
	return "", nil
}

func (c *Classifier) findInterests(product features, category string, impliedInterests []string) []rule {
	matches := product.matchKeywords(c.interestMatcher)
	ambiguousMatches := product.matchKeywords(c.ambiguousInterestMatcher)
	var interests []rule
	for index, interest := range c.rules.Interests {
		hasKeyword := matches.contains(index) ||
			(ambiguousMatches.contains(index) && slices.Contains(interest.Categories, category))
		if hasKeyword || product.lineage.containsAny(interest.TaxonomyIDs) || slices.Contains(impliedInterests, interest.Slug) {
			interests = append(interests, interest)
		}
	}
	return interests
}

// matchKeywords leaves out the description, which mentions too many unrelated things.
func (f features) matchKeywords(matcher keywordMatcher) ruleMask {
	matches := matcher.matchWords(f.titleWords)
	for _, words := range f.categoryWords {
		matches |= matcher.matchWords(words)
	}
	return matches
}

var prepositions = splitWords("mit für aus in im inkl inklusive zum zur with for incl including")

// trimQualifiers keeps the words that name the product itself: "Gin" in "Gin mit zwei Gläsern".
func trimQualifiers(titleWords []string) []string {
	index := slices.IndexFunc(titleWords, func(word string) bool { return slices.Contains(prepositions, word) })
	if index < 0 {
		return titleWords
	}
	return titleWords[:index]
}
