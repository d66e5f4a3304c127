package catalog

import (
	"fmt"
	"slices"

	"dearday/server/internal/catalog/classify"
)

// SkipReason says why a feed row became no product.
type SkipReason string

// The reasons, as the import command prints them.
const (
	SkipMalformed       SkipReason = "malformed row"
	SkipInvalidID       SkipReason = "missing or invalid id"
	SkipNoTitle         SkipReason = "missing title"
	SkipInvalidLink     SkipReason = "no http or https link"
	SkipOutOfStock      SkipReason = "out of stock"
	SkipAdultOnly       SkipReason = "adult only"
	SkipForeignCurrency SkipReason = "currency other than EUR"
	SkipAmbiguousPrice  SkipReason = "ambiguous price"
	SkipInvalidPrice    SkipReason = "invalid price"
	SkipExcluded        SkipReason = "excluded product type"
	SkipDuplicateID     SkipReason = "duplicate id"
	SkipVariant         SkipReason = "variant of an imported product"
)

// Report counts what became of a feed's rows.
type Report struct {
	RowCount     int
	ProductCount int
	// UnclassifiedCount is the number of products in the category "other".
	UnclassifiedCount int
	// Skipped has one entry per reason, in order of first occurrence.
	Skipped []SkippedRows
}

// SkippedRows counts the rows skipped for one reason and describes the first of them.
type SkippedRows struct {
	Reason      SkipReason
	Count       int
	FirstLine   int
	FirstDetail string
}

type skip struct {
	reason SkipReason
	detail string
}

func newSkip(reason SkipReason, fieldName, value string) *skip {
	return &skip{reason: reason, detail: fmt.Sprintf("%s %.80q", fieldName, value)}
}

func (r *Report) addProduct(product Product) {
	r.ProductCount++
	if product.Category == classify.OtherCategory {
		r.UnclassifiedCount++
	}
}

func (r *Report) addSkippedRow(line int, skipped *skip) {
	index := slices.IndexFunc(r.Skipped, func(rows SkippedRows) bool { return rows.Reason == skipped.reason })
	if index >= 0 {
		r.Skipped[index].Count++
		return
	}
	r.Skipped = append(r.Skipped, SkippedRows{Reason: skipped.reason, Count: 1, FirstLine: line, FirstDetail: skipped.detail})
}
