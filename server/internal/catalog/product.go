// Package catalog turns partner feeds into products and stores them.
package catalog

import (
	"errors"
	"strconv"
	"strings"
	"unicode/utf8"

	"dearday/server/internal/catalog/classify"
	"dearday/server/internal/catalog/feed"
	"dearday/server/internal/validate"
)

// Lengths in code points. A gift copies a product's id, partner and title, and has the same limits.
const (
	maxIDLength          = 300
	maxPartnerLength     = 80
	maxTitleLength       = 200
	maxDescriptionLength = 5000
)

// Product is one importable feed row. Its JSON form is the output of a dry run.
type Product struct {
	ID          string   `json:"id"`
	Partner     string   `json:"partner"`
	Title       string   `json:"title"`
	PriceCents  int      `json:"price_cents"`
	Category    string   `json:"category"`
	Interests   []string `json:"interests"`
	MinAge      int      `json:"min_age"`
	MaxAge      int      `json:"max_age"`
	DeeplinkURL string   `json:"deeplink_url"`
	// ImageURL is empty when the feed has no http or https image.
	ImageURL string `json:"image_url"`
	// Popularity is the partner's own figure from 0 to 100, or nil when the feed has none.
	Popularity  *float64 `json:"popularity"`
	Description string   `json:"description"`
}

// ValidateProductID checks a product id in a request.
func ValidateProductID(productID string) error {
	return validate.Text("product_id", productID, 1, maxIDLength)
}

// convertRow returns either the row's product or the reason to skip the row.
func convertRow(row feed.Row, options Options, classifier *classify.Classifier) (Product, *skip) {
	product := Product{
		ID:          options.Partner + ":" + row.ID,
		Partner:     options.Partner,
		Title:       truncateText(strings.ReplaceAll(feed.ExtractText(row.Title), "\n", " "), maxTitleLength),
		Description: truncateText(feed.ExtractText(row.Description), maxDescriptionLength),
		DeeplinkURL: parseDeeplink(row.Link),
		ImageURL:    findImageURL(row.ImageLinks),
		Popularity:  parsePopularity(row.Popularity),
	}
	if skipped := validateRow(row, product); skipped != nil {
		return Product{}, skipped
	}

	priceCents, err := row.ParsePriceCents(options.Now)
	if err != nil {
		return Product{}, &skip{reason: getPriceSkipReason(err), detail: err.Error()}
	}
	product.PriceCents = priceCents

	input := classify.Input{
		Title:           product.Title,
		Description:     product.Description,
		Taxonomy:        feed.ExtractText(row.Taxonomy),
		AgeGroup:        row.AgeGroup,
		DefaultCategory: options.DefaultCategory,
	}
	for _, name := range row.RetailerCategories {
		input.RetailerCategories = append(input.RetailerCategories, feed.ExtractText(name))
	}
	result := classifier.ClassifyProduct(input)
	if result.IsExcluded {
		return Product{}, newSkip(SkipExcluded, "title", product.Title)
	}
	product.Category, product.Interests = result.Category, result.Interests
	product.MinAge, product.MaxAge = result.Ages.Min, result.Ages.Max
	return product, nil
}

func validateRow(row feed.Row, product Product) *skip {
	switch {
	case row.HasExtraFields:
		return &skip{reason: SkipMalformed, detail: "more fields than the header: quote values that contain the delimiter"}
	case row.ID == "" || ValidateProductID(product.ID) != nil:
		return newSkip(SkipInvalidID, "id", row.ID)
	case product.Title == "":
		return newSkip(SkipNoTitle, "id", row.ID)
	case product.DeeplinkURL == "":
		return newSkip(SkipInvalidLink, "link", row.Link)
	case !row.IsInStock():
		return newSkip(SkipOutOfStock, "availability", row.Availability)
	case row.IsAdultOnly():
		return newSkip(SkipAdultOnly, "id", row.ID)
	default:
		return nil
	}
}

func getPriceSkipReason(err error) SkipReason {
	switch {
	case errors.Is(err, feed.ErrForeignCurrency):
		return SkipForeignCurrency
	case errors.Is(err, feed.ErrAmbiguousPrice):
		return SkipAmbiguousPrice
	default:
		return SkipInvalidPrice
	}
}

func parsePopularity(text string) *float64 {
	popularity, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err == nil && popularity >= 0 && popularity <= 100 {
		return &popularity
	}
	return nil
}

func truncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength-1]) + "…"
}
