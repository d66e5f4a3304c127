package postgres

import (
	"context"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	// UTC keeps responses independent of the host's time zone.
	timestampCodec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: timestampCodec})
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	jsonbCodec := &pgtype.JSONBCodec{Marshal: json.Marshal, Unmarshal: json.Unmarshal}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "jsonb", OID: pgtype.JSONBOID, Codec: jsonbCodec})
	return nil
}

// uuidCodec transfers uuid.UUID as its 16 bytes. By default, pgx goes through sql.Scanner and
// driver.Valuer, which format each value as text and parse it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidScanPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidEncodePlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type uuidEncodePlan struct{}

func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

type uuidScanPlan struct{}

func (uuidScanPlan) Scan(source []byte, target any) error {
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
