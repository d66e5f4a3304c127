package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	// UTC keeps responses independent of the host's time zone.
	timestampCodec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: timestampCodec})
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// uuidCodec scans uuid.UUID from its 16 bytes. By default, pgx formats each value as text for
// sql.Scanner, which parses it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidScanPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type uuidScanPlan struct{}

func (uuidScanPlan) Scan(source []byte, target any) error {
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
