package catalog

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"dearday/server/internal/catalog/feed"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

// ChangeChannel is the PostgreSQL channel that announces a committed import.
const ChangeChannel = "catalog_changed"

const upsertBatchSize = 1000

// ImportProducts makes the products of reader the partner's only active ones, in one transaction.
func ImportProducts(ctx context.Context, pool *pgxpool.Pool, reader *Reader) (deactivatedCount int64, err error) {
	partner, importID := reader.options.Partner, uuid.New()
	err = postgres.RunInLongTransaction(ctx, pool, func(queries *db.Queries) error {
		if err := queries.LockPartner(ctx, partner); err != nil {
			return fmt.Errorf("lock partner: %w", err)
		}
		if err := upsertProducts(ctx, queries, reader, importID); err != nil {
			return err
		}
		count, err := queries.DeactivateAbsentProducts(ctx, db.DeactivateAbsentProductsParams{Partner: partner, ImportID: importID})
		if err != nil {
			return fmt.Errorf("deactivate absent products: %w", err)
		}
		if count > 0 && !reader.rows.IsTerminated() {
			return fmt.Errorf("%w: its last row has no line break and %d active products are absent; "+
				"append a line break if the file is complete", feed.ErrTruncated, count)
		}
		deactivatedCount = count
		return queries.Notify(ctx, db.NotifyParams{Channel: ChangeChannel})
	})
	return deactivatedCount, err
}

// upsertProducts reads the next batch while PostgreSQL stores the previous one.
func upsertProducts(ctx context.Context, queries *db.Queries, reader *Reader, importID uuid.UUID) error {
	writer, writerContext := errgroup.WithContext(ctx)
	// The transaction's connection runs one statement at a time.
	writer.SetLimit(1)

	emptyBatch := db.UpsertProductsParams{Partner: reader.options.Partner, ImportID: importID}
	batch := emptyBatch
	flushBatch := func() {
		fullBatch := batch
		batch = emptyBatch
		writer.Go(func() error {
			if err := queries.UpsertProducts(writerContext, fullBatch); err != nil {
				return fmt.Errorf("store products: %w", err)
			}
			return nil
		})
	}

	feedPosition := 0
	readErr := reader.ForEachProduct(func(product Product) error {
		feedPosition++
		appendProduct(&batch, product, feedPosition)
		if len(batch.Ids) == upsertBatchSize {
			flushBatch()
		}
		return writerContext.Err()
	})
	if readErr == nil {
		flushBatch()
	}
	return cmp.Or(writer.Wait(), readErr)
}

func appendProduct(batch *db.UpsertProductsParams, product Product, feedPosition int) {
	batch.Ids = append(batch.Ids, product.ID)
	batch.Titles = append(batch.Titles, product.Title)
	batch.Descriptions = append(batch.Descriptions, product.Description)
	batch.Categories = append(batch.Categories, product.Category)
	batch.PricesCents = append(batch.PricesCents, product.PriceCents)
	batch.MinAges = append(batch.MinAges, product.MinAge)
	batch.MaxAges = append(batch.MaxAges, product.MaxAge)
	batch.InterestLists = append(batch.InterestLists, strings.Join(product.Interests, ","))
	batch.ImageUrls = append(batch.ImageUrls, product.ImageURL)
	batch.DeeplinkUrls = append(batch.DeeplinkUrls, product.DeeplinkURL)
	batch.Popularities = append(batch.Popularities, product.Popularity)
	batch.FeedPositions = append(batch.FeedPositions, feedPosition)
}
