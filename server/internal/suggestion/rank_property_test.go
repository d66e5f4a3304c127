package suggestion

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func checkScenarios(t *testing.T, property func(*rapid.T, scenario)) {
	t.Helper()
	rapid.Check(t, func(t *rapid.T) { property(t, drawScenario(t)) })
}

func TestPageStaysInThePriceRange(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		for _, product := range s.page {
			require.GreaterOrEqual(t, product.PriceCents, s.search.minPriceCents)
			require.LessOrEqual(t, product.PriceCents, s.search.maxPriceCents)
		}
	})
}

func TestPageFitsAKnownAge(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		if s.search.age == nil {
			t.Skip("age is unknown")
		}
		for _, product := range s.page {
			require.GreaterOrEqual(t, *s.search.age, product.MinAge)
			require.LessOrEqual(t, *s.search.age, product.MaxAge)
		}
	})
}

func TestPageIsSortedByScoreThenSales(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		require.True(t, slices.IsSortedFunc(s.page, s.compareProducts), "page: %v", s.page)
	})
}

func TestPageHasAtMostTwentyProducts(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		require.LessOrEqual(t, len(s.page), 20)
	})
}

func TestPageHasAtMostFourProductsPerPartner(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		for _, product := range s.page {
			require.LessOrEqual(t, len(s.listPageProductsOf(product.Partner)), 4)
		}
	})
}

func TestCandidateIsOmittedOnlyWhenEqualOrBetterOnesFillALimit(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		for _, product := range s.listCandidates() {
			if slices.Contains(s.result.productIDs, product.ID) {
				continue
			}
			partnerProducts := s.listPageProductsOf(product.Partner)
			isPartnerFull := len(partnerProducts) == 4 && s.compareProducts(partnerProducts[3], product) <= 0
			isPageFull := len(s.page) == 20 && s.compareProducts(s.page[19], product) <= 0
			require.True(t, isPartnerFull || isPageFull, "omitted: %v", product)
		}
	})
}

func TestMatchCountIncludesExcludedProducts(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		require.Len(t, s.listMatches(), s.result.matchCount)
	})
}

func TestPagingShowsEveryCandidateOnce(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		var expected []string
		for _, product := range s.listCandidates() {
			expected = append(expected, product.ID)
		}

		products, search, result := newSnapshot(s.products), s.search, s.result
		actual := result.productIDs
		for result.hasMore {
			search.excludedIDs = slices.Concat(search.excludedIDs, result.productIDs)
			result = rankProducts(products, search)
			require.NotEmpty(t, result.productIDs)
			actual = append(actual, result.productIDs...)
		}

		require.ElementsMatch(t, expected, actual)
	})
}

func TestEqualInputGivesAnEqualRanking(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s scenario) {
		slices.Reverse(s.products)

		require.Equal(t, s.result, rankProducts(newSnapshot(s.products), s.search))
	})
}
