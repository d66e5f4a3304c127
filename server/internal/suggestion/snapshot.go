package suggestion

import (
	"cmp"
	"slices"
	"sort"

	"dearday/server/internal/postgres/db"
)

// snapshot is an immutable copy of what ranking needs from the active products. Texts and URLs stay
// in the database.
type snapshot struct {
	// entries is sorted by price. productIDs has the same order.
	entries         []entry
	productIDs      []string
	indexesByID     map[string]uint32
	partnerIndexes  nameIndexes
	categoryIndexes nameIndexes
	interestIndexes nameIndexes
}

// entry is kept small and free of pointers, because a search scans up to all of them.
type entry struct {
	interests  bitmask
	category   bitmask
	index      uint32
	priceCents int32
	// salesRank is 1 for each partner's best-selling product. Partners' own figures are not comparable.
	salesRank      int32
	partnerIndex   uint16
	minAge, maxAge uint8
}

// bitmask is a set of up to 64 interests or categories.
type bitmask uint64

// indexSet has one bit per entry of a snapshot.
type indexSet []uint64

// nameIndexes numbers distinct names from 0.
type nameIndexes map[string]int

// newSnapshot sorts products in place.
func newSnapshot(products []db.ListRankableProductsRow) *snapshot {
	slices.SortFunc(products, func(a, b db.ListRankableProductsRow) int {
		return cmp.Or(cmp.Compare(a.PriceCents, b.PriceCents), cmp.Compare(a.ID, b.ID))
	})
	result := &snapshot{
		entries:         make([]entry, len(products)),
		productIDs:      make([]string, len(products)),
		indexesByID:     make(map[string]uint32, len(products)),
		partnerIndexes:  nameIndexes{},
		categoryIndexes: nameIndexes{},
		interestIndexes: nameIndexes{},
	}
	for index, product := range products {
		result.partnerIndexes.addNames(product.Partner)
		result.categoryIndexes.addNames(product.Category)
		result.interestIndexes.addNames(product.Interests...)
		result.productIDs[index] = product.ID
		result.indexesByID[product.ID] = uint32(index)
		result.entries[index] = entry{
			interests:    result.interestIndexes.buildMask(product.Interests...),
			category:     result.categoryIndexes.buildMask(product.Category),
			index:        uint32(index),
			priceCents:   int32(product.PriceCents),
			salesRank:    int32(product.SalesRank),
			partnerIndex: uint16(result.partnerIndexes[product.Partner]),
			minAge:       uint8(product.MinAge),
			maxAge:       uint8(product.MaxAge),
		}
	}
	return result
}

func (s *snapshot) getPriceRange(minCents, maxCents int) []entry {
	start := sort.Search(len(s.entries), func(index int) bool { return int(s.entries[index].priceCents) >= minCents })
	end := sort.Search(len(s.entries), func(index int) bool { return int(s.entries[index].priceCents) > maxCents })
	return s.entries[start:end]
}

// buildIndexSet ignores the ids of inactive products.
func (s *snapshot) buildIndexSet(productIDs []string) indexSet {
	set := make(indexSet, len(s.entries)/64+1)
	for _, id := range productIDs {
		if index, exists := s.indexesByID[id]; exists {
			set[index/64] |= 1 << (index % 64)
		}
	}
	return set
}

func (s indexSet) contains(index uint32) bool {
	return s[index/64]&(1<<(index%64)) != 0
}

func (e *entry) fitsAge(age *int) bool {
	return age == nil || (int(e.minAge) <= *age && *age <= int(e.maxAge))
}

func (n nameIndexes) addNames(names ...string) {
	for _, name := range names {
		if _, exists := n[name]; !exists {
			n[name] = len(n)
		}
	}
}

// buildMask ignores names that no product has.
func (n nameIndexes) buildMask(names ...string) bitmask {
	var mask bitmask
	for _, name := range names {
		if index, exists := n[name]; exists {
			mask |= 1 << index
		}
	}
	return mask
}
