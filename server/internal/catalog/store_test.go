package catalog

import (
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/catalog/feed"
	"dearday/server/internal/postgres/postgrestest"
)

func TestMain(m *testing.M) { postgrestest.RunTests(m) }

// buildFeed returns a feed of the products firstID to lastID.
func buildFeed(firstID, lastID int, price string) string {
	description := "<p>" + strings.Repeat("Von Hand gedreht &amp; zweimal gebrannt, hält viele Jahre. ", 8) + "</p>"
	var content strings.Builder
	content.WriteString("id,item_group_id,title,description,link,price\n")
	for id := firstID; id <= lastID; id++ {
		fmt.Fprintf(&content, "%d,G%[1]d,Blumenvase %[1]d aus Steinzeug in Salbeigrün,%q,https://shop.example/%[1]d,%[3]s\n", id, description, price)
	}
	return content.String()
}

func importFeed(t *testing.T, pool *pgxpool.Pool, partner, content string) error {
	t.Helper()
	reader, err := NewReader(strings.NewReader(content), Options{Partner: partner})
	if err != nil {
		return err
	}
	_, err = ImportProducts(t.Context(), pool, reader)
	return err
}

// listActiveProducts returns "<id> <price in cents>" for each active product.
func listActiveProducts(t *testing.T, pool *pgxpool.Pool) []string {
	t.Helper()
	rows, err := pool.Query(t.Context(), "SELECT id || ' ' || price_cents FROM products WHERE active ORDER BY id")
	require.NoError(t, err)
	products, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return products
}

func TestImportReplacesThePartnersActiveProducts(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	require.NoError(t, importFeed(t, pool, "A", buildFeed(1, 2, "10")))

	require.NoError(t, importFeed(t, pool, "A", buildFeed(2, 3, "20")))

	assert.Equal(t, []string{"A:2 2000", "A:3 2000"}, listActiveProducts(t, pool))
}

func TestImportLeavesOtherPartnersUnchanged(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	require.NoError(t, importFeed(t, pool, "A", buildFeed(1, 2, "10")))

	require.NoError(t, importFeed(t, pool, "B", buildFeed(1, 1, "20")))

	assert.Equal(t, []string{"A:1 1000", "A:2 1000", "B:1 2000"}, listActiveProducts(t, pool))
}

func TestImportReactivatesAReturningProduct(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	require.NoError(t, importFeed(t, pool, "A", buildFeed(1, 1, "10")))
	require.NoError(t, importFeed(t, pool, "A", buildFeed(2, 2, "10")))

	require.NoError(t, importFeed(t, pool, "A", buildFeed(1, 1, "10")))

	assert.Equal(t, []string{"A:1 1000"}, listActiveProducts(t, pool))
}

func TestImportAcceptsAnUnterminatedFeedThatDeactivatesNothing(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)

	require.NoError(t, importFeed(t, pool, "A", strings.TrimSpace(buildFeed(1, 1, "10"))))

	assert.Equal(t, []string{"A:1 1000"}, listActiveProducts(t, pool))
}

func TestFailedImportChangesNothing(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	require.NoError(t, importFeed(t, pool, "A", buildFeed(0, 1, "10")))
	// One batch reaches the database before the end of this feed is read.
	content := buildFeed(1, upsertBatchSize+10, "29.99")
	compressed := compressFeed(t, content)

	for name, testCase := range map[string]struct {
		content  string
		expected error
	}{
		"cut between fields":        {content[:len(content)-20], feed.ErrTruncated},
		"cut inside the last field": {content[:len(content)-4], feed.ErrTruncated},
		"cut gzip stream":           {compressed[:len(compressed)-4], feed.ErrTruncated},
		"header only":               {feedHeader, feed.ErrEmpty},
		"XML without items":         {"<rss><channel/></rss>", feed.ErrEmpty},
		"every row skipped":         {buildFeed(1, 2, "10 USD"), ErrNoProducts},
	} {
		t.Run(name, func(t *testing.T) {
			err := importFeed(t, pool, "A", testCase.content)

			require.ErrorIs(t, err, testCase.expected)
			assert.Equal(t, []string{"A:0 1000", "A:1 1000"}, listActiveProducts(t, pool))
		})
	}
}

func TestImportStoresEveryBatch(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)

	require.NoError(t, importFeed(t, pool, "A", buildFeed(1, 2*upsertBatchSize, "10")))

	assert.Len(t, listActiveProducts(t, pool), 2*upsertBatchSize)
}

func TestImportReturnsTheDatabaseErrorOfAnEarlierBatch(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	_, err := pool.Exec(t.Context(), "ALTER TABLE products ADD CONSTRAINT rejects_first_product CHECK (id <> 'A:1')")
	require.NoError(t, err)

	err = importFeed(t, pool, "A", buildFeed(1, 3*upsertBatchSize, "10"))

	assert.ErrorContains(t, err, "rejects_first_product")
}

func TestConcurrentImportsOfOnePartnerLeaveOneFeedActive(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)

	var imports sync.WaitGroup
	for _, firstID := range []int{1, 1001, 2001} {
		imports.Go(func() { assert.NoError(t, importFeed(t, pool, "A", buildFeed(firstID, firstID+99, "10"))) })
	}
	imports.Wait()

	assert.Len(t, listActiveProducts(t, pool), 100)
}
