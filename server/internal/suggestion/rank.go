package suggestion

import (
	"math/bits"
	"math/rand/v2"
	"slices"
)

const (
	pageSize              = 20
	maxProductsPerPartner = 4

	pointsPerInterest = 3
	categoryPoints    = 1
	recentViewPenalty = 2
)

type query struct {
	// age is nil when the recipient's age is unknown.
	age                          *int
	interests                    []string
	category                     string
	onlyCategory                 bool
	minPriceCents, maxPriceCents int
	// excludedIDs are the products on this search's earlier pages.
	excludedIDs []string
	// viewedIDs are the products that other recent searches showed for the same recipient.
	viewedIDs []string
	// seed determines the order of products that are otherwise equal.
	seed uint64
}

type ranking struct {
	productIDs []string
	// matchCount includes the excluded products.
	matchCount int
	hasMore    bool
}

type candidate struct {
	index      uint32
	score      int
	salesRank  int32
	tieBreaker uint64
}

// rankProducts returns the best page of the products that pass the filters of search: by score, then
// by sales when search has no interests, then at random. It is a pure function.
func rankProducts(products *snapshot, search query) ranking {
	interests := products.interestIndexes.buildMask(search.interests...)
	category := products.categoryIndexes.buildMask(search.category)
	excluded, viewed := products.buildIndexSet(search.excludedIDs), products.buildIndexSet(search.viewedIDs)
	random := rand.NewPCG(search.seed, 0)

	// Only a partner's best four can reach the page, so the other candidates are never sorted.
	bestByPartner := make([][]candidate, len(products.partnerIndexes))
	matchCount, candidateCount := 0, 0
	for _, product := range products.getPriceRange(search.minPriceCents, search.maxPriceCents) {
		isInCategory := product.category == category
		if !product.fitsAge(search.age) || (search.onlyCategory && !isInCategory) {
			continue
		}
		matchCount++
		if excluded.contains(product.index) {
			continue
		}
		candidateCount++

		current := candidate{index: product.index}
		current.score = pointsPerInterest * bits.OnesCount64(uint64(product.interests&interests))
		if isInCategory {
			current.score += categoryPoints
		}
		if viewed.contains(product.index) {
			current.score -= recentViewPenalty
		}
		if len(search.interests) == 0 {
			current.salesRank = product.salesRank
		}
		best := bestByPartner[product.partnerIndex]
		// Most candidates lose even with the lowest tie breaker, and need no random number.
		if len(best) == maxProductsPerPartner && !current.ranksBefore(best[len(best)-1]) {
			continue
		}
		current.tieBreaker = random.Uint64()
		bestByPartner[product.partnerIndex] = insertCandidate(best, current, maxProductsPerPartner)
	}

	var page []candidate
	for _, current := range slices.Concat(bestByPartner...) {
		page = insertCandidate(page, current, pageSize)
	}
	productIDs := make([]string, len(page))
	for position, current := range page {
		productIDs[position] = products.productIDs[current.index]
	}
	return ranking{productIDs: productIDs, matchCount: matchCount, hasMore: candidateCount > len(page)}
}

func (c candidate) ranksBefore(other candidate) bool {
	if c.score != other.score {
		return c.score > other.score
	}
	if c.salesRank != other.salesRank {
		return c.salesRank < other.salesRank
	}
	return c.tieBreaker < other.tieBreaker
}

// insertCandidate adds current to sorted, keeping the order and at most limit elements.
func insertCandidate(sorted []candidate, current candidate, limit int) []candidate {
	position := len(sorted)
	for position > 0 && current.ranksBefore(sorted[position-1]) {
		position--
	}
	sorted = slices.Insert(sorted, position, current)
	return sorted[:min(len(sorted), limit)]
}
