package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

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

func upsertProducts(ctx context.Context, queries *db.Queries, reader *Reader, importID uuid.UUID) error {
	batch := make([]db.UpsertProductsParams, 0, upsertBatchSize)
	flushBatch := func() error {
		if err := queries.UpsertProducts(ctx, batch).Close(); err != nil {
			return fmt.Errorf("store products: %w", err)
		}
		batch = batch[:0]
		return nil
	}

	feedPosition := 0
	err := reader.ForEachProduct(func(product Product) error {
		feedPosition++
		batch = append(batch, buildUpsertParams(product, feedPosition, importID))
		if len(batch) < upsertBatchSize {
			return nil
		}
		return flushBatch()
	})
	if err != nil {
		return err
	}
	return flushBatch()
}

func buildUpsertParams(product Product, feedPosition int, importID uuid.UUID) db.UpsertProductsParams {
	return db.UpsertProductsParams{
		ID:           product.ID,
		Partner:      product.Partner,
		Title:        product.Title,
		Description:  product.Description,
		Category:     product.Category,
		PriceCents:   product.PriceCents,
		MinAge:       product.MinAge,
		MaxAge:       product.MaxAge,
		Interests:    product.Interests,
		ImageURL:     product.ImageURL,
		DeeplinkURL:  product.DeeplinkURL,
		Popularity:   product.Popularity,
		FeedPosition: feedPosition,
		ImportID:     importID,
	}
}
