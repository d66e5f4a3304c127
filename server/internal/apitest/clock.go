package apitest

import (
	"sync/atomic"
	"time"
)

// StartTime is the initial time of every Clock, and the timestamp of every built record.
var StartTime = time.Date(2026, time.April, 20, 10, 0, 0, 0, time.UTC)

// Clock moves only when a test moves it. The zero value is ready for concurrent use.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(now.Sub(StartTime)))
}
