package main

import (
	"bufio"
	"cmp"
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"log"
	"os"
	"time"

	"dearday/server/internal/catalog"
)

const importProductsUsage = `Usage: dearday import-products --partner NAME [--default-category SLUG] [--dry-run] FILE

Replaces the partner's products in the database at DATABASE_URL with those in FILE, which is a
Google Merchant feed (XML or TSV) or an Awin feed (CSV), plain or gzipped.

Options:
  --partner NAME            The shop's name as users see it. Spell it the same in every import.
  --default-category SLUG   The category of products that no rule classifies, instead of "other".
  --dry-run                 Print one JSON object per product and store nothing. Needs no database.`

type importArguments struct {
	options  catalog.Options
	isDryRun bool
	filePath string
}

func runImportProducts(ctx context.Context, args []string, output io.Writer) error {
	return importProducts(ctx, args, output, log.New(os.Stderr, "", 0))
}

// importProducts writes the products of a dry run to output, and progress and counts to status.
func importProducts(ctx context.Context, args []string, output io.Writer, status *log.Logger) error {
	arguments, err := parseImportArguments(args)
	if err != nil {
		return err
	}
	file, err := os.Open(arguments.filePath)
	if err != nil {
		return err
	}
	defer file.Close()

	arguments.options.Now = time.Now()
	arguments.options.ReportProgress = func(rowCount int) { status.Printf("progress: %d rows", rowCount) }
	reader, err := catalog.NewReader(file, arguments.options)
	if err != nil {
		return err
	}
	if arguments.isDryRun {
		return printProducts(ctx, reader, output, status)
	}
	return storeProducts(ctx, reader, status)
}

func parseImportArguments(args []string) (importArguments, error) {
	var arguments importArguments
	flags := flag.NewFlagSet("import-products", flag.ContinueOnError)
	flags.StringVar(&arguments.options.Partner, "partner", "", "")
	flags.StringVar(&arguments.options.DefaultCategory, "default-category", "", "")
	flags.BoolVar(&arguments.isDryRun, "dry-run", false, "")

	filePaths, err := parseArguments(flags, args, importProductsUsage)
	if err != nil {
		return importArguments{}, err
	}
	if len(filePaths) != 1 {
		return importArguments{}, newUsageError(importProductsUsage, "import-products takes one FILE, received %q", filePaths)
	}
	if arguments.options.Partner == "" {
		return importArguments{}, newUsageError(importProductsUsage, "--partner is required")
	}
	arguments.filePath = filePaths[0]
	return arguments, nil
}

func printProducts(ctx context.Context, reader *catalog.Reader, output io.Writer, status *log.Logger) error {
	buffer := bufio.NewWriter(output)
	encoder := json.NewEncoder(buffer)
	encoder.SetEscapeHTML(false)
	err := reader.ForEachProduct(func(product catalog.Product) error { return cmp.Or(ctx.Err(), encoder.Encode(product)) })
	err = cmp.Or(err, buffer.Flush())
	printRowCounts(reader.Report(), status)
	if err != nil {
		return err
	}
	status.Printf("imported: %d (dry run, nothing stored)", reader.Report().ProductCount)
	return nil
}

func storeProducts(ctx context.Context, reader *catalog.Reader, status *log.Logger) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	deactivatedCount, err := catalog.ImportProducts(ctx, pool, reader)
	printRowCounts(reader.Report(), status)
	if err != nil {
		return fmt.Errorf("import rolled back: %w", err)
	}
	status.Printf("imported: %d", reader.Report().ProductCount)
	status.Printf("deactivated: %d", deactivatedCount)
	return nil
}

func printRowCounts(report catalog.Report, status *log.Logger) {
	status.Printf("rows: %d", report.RowCount)
	for _, skipped := range report.Skipped {
		status.Printf("skipped, %s: %d (first on line %d, %s)", skipped.Reason, skipped.Count, skipped.FirstLine, skipped.FirstDetail)
	}
	if report.UnclassifiedCount > 0 {
		status.Printf(`in category "other": %d (no rule matched; --default-category chooses another)`, report.UnclassifiedCount)
	}
}
