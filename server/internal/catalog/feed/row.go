package feed

import (
	"strconv"
	"strings"
)

// Row holds the unparsed values of one feed entry under format-independent names.
type Row struct {
	Line int
	// HasExtraFields marks a row with more fields than the header, whose values may be shifted.
	HasExtraFields bool

	ID                 string
	GroupID            string
	Title              string
	Description        string
	Link               string
	ImageLinks         []string
	Price              string
	Currency           string
	SalePrice          string
	SalePeriod         string
	Availability       string
	Taxonomy           string
	RetailerCategories []string
	AgeGroup           string
	Adult              string
	Popularity         string
}

// The accepted names of each required field, in order of preference: Awin's, Google's, and
// Google's in German. Awin's aw_deep_link is not among them because it tracks the user.
var (
	idNames    = []string{"merchant_product_id", "id", "aw_product_id"}
	titleNames = []string{"product_name", "title", "titel"}
	linkNames  = []string{"merchant_deep_link", "link"}
	priceNames = []string{"search_price", "price", "preis"}
)

// fieldLookup returns the value of the field with a normalised name, or "" when it is absent.
type fieldLookup func(name string) string

func newRow(line int, fields fieldLookup) Row {
	return Row{
		Line:               line,
		ID:                 fields.getFirst(idNames...),
		GroupID:            fields.getFirst("parent_product_id", "item_group_id", "produktgruppe"),
		Title:              fields.getFirst(titleNames...),
		Description:        fields.getFirst("description", "summary", "content", "product_short_description", "beschreibung"),
		Link:               fields.getFirst(linkNames...),
		ImageLinks:         fields.getAll("image_link", "merchant_image_url", "large_image", "aw_image_url", "bildlink", "bild_url"),
		Price:              fields.getFirst(priceNames...),
		Currency:           fields.getFirst("currency", "währung"),
		SalePrice:          fields.getFirst("sale_price", "sonderangebotspreis"),
		SalePeriod:         fields.getFirst("sale_price_effective_date", "sonderangebotszeitraum"),
		Availability:       fields.getFirst("availability", "in_stock", "verfügbarkeit"),
		Taxonomy:           fields.getFirst("google_product_category", "google_produktkategorie"),
		RetailerCategories: fields.getAll("product_type", "merchant_category", "category_name", "produkttyp", "produktart"),
		AgeGroup:           fields.getFirst("age_group", "altersgruppe"),
		Adult:              fields.getFirst("adult", "nicht_jugendfrei"),
		Popularity:         fields.getFirst("popularity_rank"),
	}
}

func (lookup fieldLookup) getFirst(names ...string) string {
	for _, name := range names {
		if value := strings.TrimSpace(lookup(name)); value != "" {
			return value
		}
	}
	return ""
}

func (lookup fieldLookup) getAll(names ...string) []string {
	var values []string
	for _, name := range names {
		if value := lookup.getFirst(name); value != "" {
			values = append(values, value)
		}
	}
	return values
}

// IsInStock reports whether the product can be delivered now. A row without availability can.
func (r Row) IsInStock() bool {
	switch normalizeName(r.Availability) {
	case "", "in_stock", "instock", "limited_availability", "available",
		"https://schema.org/instock", "http://schema.org/instock",
		"auf_lager", "lieferbar", "sofort_lieferbar", "verfügbar", "sofort_verfügbar", "vorrätig":
		return true
	default:
		return isAffirmative(r.Availability)
	}
}

// IsAdultOnly reports whether the retailer marked the product as sexually explicit.
func (r Row) IsAdultOnly() bool {
	return isAffirmative(r.Adult)
}

// isAffirmative accepts any positive number, because some shops write a quantity instead of 1.
func isAffirmative(value string) bool {
	switch strings.ToLower(value) {
	case "y", "yes", "true", "ja", "wahr":
		return true
	default:
		number, err := strconv.ParseFloat(value, 64)
		return err == nil && number > 0
	}
}

var wordSeparatorReplacer = strings.NewReplacer(" ", "_", "\u00a0", "_", "-", "_")

// normalizeName maps "Image Link" and "g:image_link" to "image_link".
func normalizeName(name string) string {
	lowerCase := strings.ToLower(strings.TrimSpace(name))
	return wordSeparatorReplacer.Replace(strings.TrimPrefix(lowerCase, "g:"))
}
