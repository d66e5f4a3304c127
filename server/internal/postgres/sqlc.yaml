version: "2"
sql:
  - engine: postgresql
    schema: migrations
    queries: queries
    gen:
      go:
        package: db
        out: db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        initialisms: [id, url]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          # Array parameters of this type have NULL elements.
          - { db_type: float8, go_type: { type: float64, pointer: true } }
          - { column: contacts.address, go_type: { import: dearday/server/internal/api, type: Address, pointer: true } }
          - { column: contacts.interests, go_type: { import: dearday/server/internal/api, type: Interest, slice: true } }
          - { column: feedback.diagnostics, go_type: { import: dearday/server/internal/api, type: Diagnostics, pointer: true } }
