package main

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"sync/atomic"
	"time"

	"dearday/server/internal/app"
)

// fakeClock stands still between calls of setTime.
type fakeClock struct {
	now atomic.Pointer[time.Time]
}

func (c *fakeClock) getTime() time.Time { return *c.now.Load() }

func (c *fakeClock) setTime(now time.Time) { c.now.Store(&now) }

// runJobsAtInstants runs jobs at each instant of input, and then confirms that instant on output.
func runJobsAtInstants(ctx context.Context, input io.Reader, output io.Writer, clock *fakeClock, jobs []app.Job) error {
	scanner := bufio.NewScanner(input)
	scanner.Split(bufio.ScanWords)
	for scanner.Scan() {
		instant, err := time.Parse(time.RFC3339, scanner.Text())
		if err != nil {
			return fmt.Errorf("expected an RFC 3339 instant, received %q", scanner.Text())
		}
		clock.setTime(instant)
		for _, job := range jobs {
			if err := job.Run(ctx); err != nil {
				return fmt.Errorf("run job %q: %w", job.Name, err)
			}
		}
		if _, err := fmt.Fprintln(output, "ran", scanner.Text()); err != nil {
			return err
		}
	}
	return scanner.Err()
}
