package main

import (
	"context"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/app"
)

func TestEachInstantIsConfirmedAfterItsJobsHaveRun(t *testing.T) {
	input := strings.NewReader("2026-05-12T07:00:00.000Z\n\n2026-05-13T09:00:00+02:00\n")
	var output strings.Builder
	clock := &fakeClock{}
	job := app.Job{Run: func(context.Context) error {
		output.WriteString("job at " + clock.getTime().UTC().Format(time.DateTime) + "\n")
		return nil
	}}

	require.NoError(t, runJobsAtInstants(t.Context(), input, &output, clock, []app.Job{job}))

	expected := "job at 2026-05-12 07:00:00\nran 2026-05-12T07:00:00.000Z\njob at 2026-05-13 07:00:00\nran 2026-05-13T09:00:00+02:00\n"
	assert.Equal(t, expected, output.String())
}

func TestMalformedInstantIsReported(t *testing.T) {
	err := runJobsAtInstants(t.Context(), strings.NewReader("tomorrow\n"), io.Discard, &fakeClock{}, nil)

	assert.EqualError(t, err, `expected an RFC 3339 instant, received "tomorrow"`)
}
