package suggestion

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"dearday/server/internal/postgres/db"
)

type rankableProduct = db.ListRankableProductsRow

// buildProduct returns a product for all ages, from a partner of its own.
func buildProduct(id, category string, interests ...string) rankableProduct {
	return rankableProduct{ID: id, Partner: id, Category: category, Interests: interests, PriceCents: 2500, MaxAge: maxAge, SalesRank: 1}
}

func TestRankProductsWeighsInterestsCategoryAndViews(t *testing.T) {
	products := newSnapshot([]rankableProduct{
		buildProduct("score -2", "kitchen"),
		buildProduct("score -1", "books"),
		buildProduct("score 0", "kitchen", "coffee"),
		buildProduct("score 1", "books"),
		buildProduct("score 2", "books", "reading"),
		buildProduct("score 3", "kitchen", "hiking"),
		buildProduct("score 4", "kitchen", "hiking", "reading"),
		buildProduct("score 7", "books", "hiking", "reading"),
	})

	actual := rankProducts(products, query{
		interests:     []string{"hiking", "reading"},
		category:      "books",
		maxPriceCents: maxPriceCents,
		viewedIDs:     []string{"score -2", "score -1", "score 2", "score 4"},
	})

	expected := []string{"score 7", "score 4", "score 3", "score 2", "score 1", "score 0", "score -1", "score -2"}
	assert.Equal(t, expected, actual.productIDs)
}

func TestRankProductsLetsEveryEqualProductComeFirst(t *testing.T) {
	var products []rankableProduct
	for index := range 10 {
		product := buildProduct(strconv.Itoa(index), "books", "reading")
		product.Partner, product.SalesRank = "Laden", index+1
		products = append(products, product)
	}
	catalogue := newSnapshot(products)

	firstIDs := map[string]bool{}
	for seed := range uint64(200) {
		result := rankProducts(catalogue, query{interests: []string{"reading"}, maxPriceCents: maxPriceCents, seed: seed})
		firstIDs[result.productIDs[0]] = true
	}

	assert.Len(t, firstIDs, len(products))
}
