package suggestion

import (
	"cmp"
	"slices"
	"strconv"

	"pgregory.net/rapid"
)

// scenario is a random catalogue and search with their ranking. Its methods restate the rules without the snapshot.
type scenario struct {
	products []rankableProduct
	search   query
	result   ranking
	page     []rankableProduct
}

// Small domains make ties and boundary values frequent.
var (
	priceGenerator     = rapid.IntRange(1, 8)
	categoryGenerator  = rapid.SampledFrom([]string{"books", "kitchen", "beauty"})
	interestsGenerator = rapid.SliceOfNDistinct(rapid.SampledFrom([]string{"hiking", "reading", "tea", "pets"}), 0, 3, rapid.ID)
	idsGenerator       = rapid.SliceOfN(rapid.Map(rapid.IntRange(0, 160), strconv.Itoa), 0, 60)
	productGenerator   = rapid.Custom(func(t *rapid.T) rankableProduct {
		return rankableProduct{
			Partner:    strconv.Itoa(rapid.IntRange(1, 8).Draw(t, "partner")),
			Category:   categoryGenerator.Draw(t, "category"),
			Interests:  interestsGenerator.Draw(t, "interests"),
			PriceCents: priceGenerator.Draw(t, "priceCents"),
			MinAge:     rapid.IntRange(0, 3).Draw(t, "minAge"),
			MaxAge:     rapid.IntRange(3, 6).Draw(t, "maxAge"),
			SalesRank:  rapid.IntRange(1, 30).Draw(t, "salesRank"),
		}
	})
	queryGenerator = rapid.Custom(func(t *rapid.T) query {
		search := query{
			age:           rapid.Ptr(rapid.IntRange(0, 6), true).Draw(t, "age"),
			interests:     interestsGenerator.Draw(t, "interests"),
			minPriceCents: rapid.IntRange(0, 4).Draw(t, "minPriceCents"),
			maxPriceCents: rapid.IntRange(4, 9).Draw(t, "maxPriceCents"),
			excludedIDs:   idsGenerator.Draw(t, "excludedIDs"),
			viewedIDs:     idsGenerator.Draw(t, "viewedIDs"),
			seed:          rapid.Uint64().Draw(t, "seed"),
		}
		if rapid.Bool().Draw(t, "hasCategory") {
			search.category = categoryGenerator.Draw(t, "category")
			search.onlyCategory = rapid.Bool().Draw(t, "onlyCategory")
		}
		return search
	})
)

func drawScenario(t *rapid.T) scenario {
	productCount := rapid.SampledFrom([]int{150, 60, 20, 3, 0}).Draw(t, "productCount")
	products := rapid.SliceOfN(productGenerator, productCount, productCount).Draw(t, "products")
	productsByID := map[string]rankableProduct{}
	for index := range products {
		products[index].ID = strconv.Itoa(index)
		productsByID[products[index].ID] = products[index]
	}

	drawn := scenario{products: products, search: queryGenerator.Draw(t, "search")}
	drawn.result = rankProducts(newSnapshot(products), drawn.search)
	for _, id := range drawn.result.productIDs {
		drawn.page = append(drawn.page, productsByID[id])
	}
	return drawn
}

func (s scenario) listMatches() []rankableProduct {
	var matches []rankableProduct
	for _, product := range s.products {
		fitsPrice := s.search.minPriceCents <= product.PriceCents && product.PriceCents <= s.search.maxPriceCents
		fitsAge := s.search.age == nil || (product.MinAge <= *s.search.age && *s.search.age <= product.MaxAge)
		fitsCategory := !s.search.onlyCategory || product.Category == s.search.category
		if fitsPrice && fitsAge && fitsCategory {
			matches = append(matches, product)
		}
	}
	return matches
}

func (s scenario) listCandidates() []rankableProduct {
	return slices.DeleteFunc(s.listMatches(), func(product rankableProduct) bool {
		return slices.Contains(s.search.excludedIDs, product.ID)
	})
}

func (s scenario) listPageProductsOf(partner string) []rankableProduct {
	return slices.DeleteFunc(slices.Clone(s.page), func(product rankableProduct) bool { return product.Partner != partner })
}

func (s scenario) computeScore(product rankableProduct) int {
	score := 0
	for _, interest := range product.Interests {
		if slices.Contains(s.search.interests, interest) {
			score += 3
		}
	}
	if product.Category == s.search.category {
		score++
	}
	if slices.Contains(s.search.viewedIDs, product.ID) {
		score -= 2
	}
	return score
}

// compareProducts is negative when a must come before b, and zero when their order is random.
func (s scenario) compareProducts(a, b rankableProduct) int {
	scoreOrder := cmp.Compare(s.computeScore(b), s.computeScore(a))
	if len(s.search.interests) > 0 {
		return scoreOrder
	}
	return cmp.Or(scoreOrder, cmp.Compare(a.SalesRank, b.SalesRank))
}
