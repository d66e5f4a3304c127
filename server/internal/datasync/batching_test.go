package datasync_test

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/auth"
	"dearday/server/internal/datasync"
)

// roundTripCounter is a pgx tracer that counts queries and batches.
type roundTripCounter struct{ count int }

func (c *roundTripCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count++
	return ctx
}

func (c *roundTripCounter) TraceBatchStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceBatchStartData) context.Context {
	c.count++
	return ctx
}

func (*roundTripCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData)     {}
func (*roundTripCounter) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData) {}
func (*roundTripCounter) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData)     {}

// countRoundTrips pushes contactCount contacts, each with children, a replay and a deletion.
func countRoundTrips(t *testing.T, f fixture, contactCount int) int {
	t.Helper()
	counter := &roundTripCounter{}
	poolConfig := f.server.Pool.Config()
	poolConfig.ConnConfig.Tracer = counter
	pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	defer pool.Close()

	var records []any
	for range contactCount {
		contact := apitest.BuildContact()
		records = append(records, contact, contact, apitest.BuildTombstone(api.DeletableRecordTypeNote, uuid.New()))
		records = append(records, buildChildren(contact.ID)...)
	}
	var request api.PushRequest
	require.NoError(t, json.Unmarshal(encodeJSON(t, apitest.BuildPushRequest(records...)), &request))

	service := datasync.Service{Pool: pool, Now: f.server.Clock.Now}
	_, err = service.PushChanges(t.Context(), auth.Session{UserID: f.client.UserID}, request)
	require.NoError(t, err)
	return counter.count
}

func TestPushRoundTripsDoNotDependOnTheChangeCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	expected := countRoundTrips(t, f, 1)
	actual := countRoundTrips(t, f, 28)

	require.Positive(t, expected)
	assert.Equal(t, expected, actual)
}

// generateConflictingRecords draws from few ids and timestamps, so that most changes conflict.
func generateConflictingRecords() *rapid.Generator[any] {
	ids := rapid.SampledFrom([]uuid.UUID{{1}, {2}})
	return rapid.Custom(func(t *rapid.T) any {
		id := ids.Draw(t, "id")
		updatedAt := apitest.StartTime.Add(time.Duration(rapid.IntRange(0, 9).Draw(t, "second")) * time.Second)
		contact := apitest.BuildContact()
		contact.ID, contact.UpdatedAt = id, updatedAt
		note := apitest.BuildNote(ids.Draw(t, "contact id"))
		note.ID, note.UpdatedAt = id, updatedAt
		noteTombstone := api.Tombstone{RecordType: api.DeletableRecordTypeNote, ID: id.String(), UpdatedAt: updatedAt}
		contactTombstone := api.Tombstone{RecordType: api.DeletableRecordTypeContact, ID: id.String(), UpdatedAt: updatedAt}
		return rapid.SampledFrom([]any{note, contact, note, noteTombstone, contactTombstone}).Draw(t, "record")
	})
}

func TestPushGivesTheSameRecordsInOneRequestAsInMany(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	batchClient, singleClient := server.SignIn(address), server.SignIn("ben@example.com")

	rapid.Check(t, func(t *rapid.T) {
		server.ExecuteSQL("DELETE FROM contacts; DELETE FROM tombstones; UPDATE users SET revision = 1")
		records := rapid.SliceOfN(generateConflictingRecords(), 4, 12).Draw(t, "records")

		batchClient.Push(records...)
		for _, record := range records {
			singleClient.Push(record)
		}

		require.Equal(t, singleClient.Pull(0), batchClient.Pull(0))
	})
}
