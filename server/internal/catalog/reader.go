package catalog

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"dearday/server/internal/catalog/classify"
	"dearday/server/internal/catalog/feed"
)

// ErrNoProducts reports a feed whose rows were all skipped.
var ErrNoProducts = errors.New("feed has no importable product")

const progressIntervalRows = 10_000

// Options configures the reading of one feed.
type Options struct {
	// Partner is the shop's name as users see it, and the prefix of its product ids.
	Partner string
	// DefaultCategory, if set, is the category of products that no rule classifies.
	DefaultCategory string
	// Now decides whether a sale price applies.
	Now time.Time
	// ReportProgress, if set, is called after every 10,000 rows.
	ReportProgress func(rowCount int)
}

// Reader streams the products of one feed. Only their ids stay in memory.
type Reader struct {
	rows       feed.Reader
	options    Options
	classifier *classify.Classifier
	productIDs map[string]bool
	groupIDs   map[string]bool
	report     Report
}

// NewReader validates options and reads the start of the feed in source.
func NewReader(source io.Reader, options Options) (*Reader, error) {
	classifier, err := classify.New()
	if err != nil {
		return nil, err
	}
	options.Partner = strings.TrimSpace(options.Partner)
	if err := validateOptions(options, classifier.ListCategories()); err != nil {
		return nil, err
	}
	rows, err := feed.NewReader(source)
	if err != nil {
		return nil, err
	}
	return &Reader{
		rows:       rows,
		options:    options,
		classifier: classifier,
		productIDs: map[string]bool{},
		groupIDs:   map[string]bool{},
	}, nil
}

func validateOptions(options Options, categories []string) error {
	// With a colon in the name, two partners could produce the same product id.
	partnerLength := utf8.RuneCountInString(options.Partner)
	if partnerLength == 0 || partnerLength > maxPartnerLength || strings.Contains(options.Partner, ":") {
		return fmt.Errorf("partner must have 1 to %d characters and no colon, received %q", maxPartnerLength, options.Partner)
	}
	if options.DefaultCategory != "" && !slices.Contains(categories, options.DefaultCategory) {
		return fmt.Errorf("default category must be one of %s, received %q", strings.Join(categories, ", "), options.DefaultCategory)
	}
	return nil
}

// ForEachProduct reads the feed to its end and calls visit for each product, in feed order.
// A feed that is truncated or yields no product is an error.
func (r *Reader) ForEachProduct(visit func(Product) error) error {
	for {
		row, err := r.rows.Read()
		if errors.Is(err, io.EOF) {
			return r.requireProducts()
		}
		if err != nil {
			return err
		}
		r.countRow()

		product, skipped := convertRow(row, r.options, r.classifier)
		if skipped == nil {
			skipped = r.registerProduct(product.ID, row.GroupID)
		}
		if skipped != nil {
			r.report.addSkippedRow(row.Line, skipped)
			continue
		}
		r.report.addProduct(product)
		if err := visit(product); err != nil {
			return err
		}
	}
}

// Report returns the counts of the rows read so far.
func (r *Reader) Report() Report {
	return r.report
}

func (r *Reader) countRow() {
	r.report.RowCount++
	if r.options.ReportProgress != nil && r.report.RowCount%progressIntervalRows == 0 {
		r.options.ReportProgress(r.report.RowCount)
	}
}

// registerProduct admits the first importable row of each id and of each variant group.
func (r *Reader) registerProduct(productID, groupID string) *skip {
	if r.productIDs[productID] {
		return newSkip(SkipDuplicateID, "id", productID)
	}
	if r.groupIDs[groupID] {
		return newSkip(SkipVariant, "group", groupID)
	}
	r.productIDs[productID] = true
	// Shop systems export the parent id 0 for a product without variants.
	if groupID != "" && groupID != "0" {
		// groupID is a substring of its row, which the map would otherwise keep in memory.
		r.groupIDs[strings.Clone(groupID)] = true
	}
	return nil
}

func (r *Reader) requireProducts() error {
	switch {
	case r.report.RowCount == 0:
		return feed.ErrEmpty
	case r.report.ProductCount == 0:
		return ErrNoProducts
	default:
		return nil
	}
}
