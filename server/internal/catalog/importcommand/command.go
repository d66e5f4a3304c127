// Package importcommand implements `dearday import-products`.
package importcommand

import (
	"bufio"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"log"
	"os"
	"time"

	"dearday/server/internal/catalog"
	"dearday/server/internal/config"
	"dearday/server/internal/postgres"
)

const usage = "usage: dearday import-products --partner NAME [--default-category SLUG] [--dry-run] FILE"

type arguments struct {
	options  catalog.Options
	isDryRun bool
	filePath string
}

// Run imports the feed that args name. A dry run writes products to stdout; progress and counts go to stderr.
func Run(ctx context.Context, args []string, stdout, stderr io.Writer) error {
	status := log.New(stderr, "", 0)
	parsed, err := parseArguments(args)
	if errors.Is(err, flag.ErrHelp) {
		status.Print(usage)
		return nil
	}
	if err != nil {
		return fmt.Errorf("%w\n%s", err, usage)
	}
	file, err := os.Open(parsed.filePath)
	if err != nil {
		return err
	}
	defer file.Close()

	parsed.options.Now = time.Now()
	parsed.options.ReportProgress = func(rowCount int) { status.Printf("progress: %d rows", rowCount) }
	reader, err := catalog.NewReader(file, parsed.options)
	if err != nil {
		return err
	}
	if parsed.isDryRun {
		return printProducts(ctx, reader, stdout, status)
	}
	return storeProducts(ctx, reader, status)
}

func parseArguments(args []string) (arguments, error) {
	var parsed arguments
	flags := flag.NewFlagSet("import-products", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&parsed.options.Partner, "partner", "", "the shop's name as users see it")
	flags.StringVar(&parsed.options.DefaultCategory, "default-category", "", "the category of products that no rule classifies")
	flags.BoolVar(&parsed.isDryRun, "dry-run", false, "print the products instead of storing them")
	if err := flags.Parse(args); err != nil {
		return arguments{}, err
	}
	if flags.NArg() != 1 {
		return arguments{}, fmt.Errorf("expected one FILE after the options, received %q", flags.Args())
	}
	parsed.filePath = flags.Arg(0)
	return parsed, nil
}

func printProducts(ctx context.Context, reader *catalog.Reader, stdout io.Writer, status *log.Logger) error {
	output := bufio.NewWriter(stdout)
	encoder := json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	err := reader.ForEachProduct(func(product catalog.Product) error { return cmp.Or(ctx.Err(), encoder.Encode(product)) })
	err = cmp.Or(err, output.Flush())
	printRowCounts(reader.Report(), status)
	if err != nil {
		return err
	}
	status.Printf("imported: %d (dry run, nothing stored)", reader.Report().ProductCount)
	return nil
}

func storeProducts(ctx context.Context, reader *catalog.Reader, status *log.Logger) error {
	database, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, database.DatabaseURL)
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
}
