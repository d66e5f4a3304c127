package suggestion

import (
	"cmp"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/validate"
)

const (
	maxAge        = 120
	maxPriceCents = 100_000
	maxPageIndex  = 100_000
)

// parseQuery validates params and returns their filters.
func parseQuery(params api.SuggestProductsParams) (query, error) {
	search := query{
		age:           params.Age,
		minPriceCents: getOrDefault(params.MinPriceCents, 0),
		maxPriceCents: getOrDefault(params.MaxPriceCents, maxPriceCents),
	}
	err := cmp.Or(
		validate.OptionalRange("age", params.Age, 0, maxAge),
		validate.Range("min_price_cents", search.minPriceCents, 0, maxPriceCents),
		validate.Range("max_price_cents", search.maxPriceCents, 0, maxPriceCents),
		validate.OptionalRange("page_index", params.PageIndex, 0, maxPageIndex),
	)
	if err != nil {
		return query{}, err
	}
	if search.minPriceCents > search.maxPriceCents {
		return query{}, apierror.NewInvalidField("min_price_cents", "must not exceed max_price_cents %d, received %d",
			search.maxPriceCents, search.minPriceCents)
	}

	for _, interest := range getOrDefault(params.Interests, nil) {
		if err := validate.Enum("interests", interest); err != nil {
			return query{}, err
		}
		search.interests = append(search.interests, string(interest))
	}
	if params.Category != nil {
		if err := validate.Enum("category", *params.Category); err != nil {
			return query{}, err
		}
		search.category = string(*params.Category)
		search.onlyCategory = getOrDefault(params.OnlyCategory, false)
	}
	return search, nil
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}
