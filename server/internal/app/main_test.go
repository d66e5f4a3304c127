package app_test

import (
	"testing"

	"dearday/server/internal/postgres/postgrestest"
)

func TestMain(m *testing.M) { postgrestest.RunTests(m) }
