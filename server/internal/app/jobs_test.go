package app_test

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/app"
)

// runJobs schedules the jobs of instance for duration, on the simulated clock, and then stops them.
func runJobs(t *testing.T, instance *app.App, duration time.Duration) {
	t.Helper()
	stopJobs, err := instance.StartJobs(t.Context())
	require.NoError(t, err)
	time.Sleep(duration)
	synctest.Wait()
	stopJobs()
}

// runEveryMinute is runJobs for one job. It returns the log.
func runEveryMinute(t *testing.T, duration time.Duration, run func(context.Context) error) string {
	t.Helper()
	var log strings.Builder
	instance := &app.App{Jobs: []app.Job{{Name: "example", Schedule: "* * * * *", Run: run}}}
	instance.Logger = slog.New(slog.NewTextHandler(&log, nil))
	synctest.Test(t, func(t *testing.T) { runJobs(t, instance, duration) })
	return log.String()
}

func TestEachJobFiresOnItsScheduleForADay(t *testing.T) {
	t.Parallel()
	runOnSimulatedClock(t, func(t *testing.T, f fixture) {
		var mutex sync.Mutex
		actual := map[string]int{}
		for index, job := range f.instance.Jobs {
			f.instance.Jobs[index].Run = func(context.Context) error {
				mutex.Lock()
				defer mutex.Unlock()
				actual[job.Name]++
				return nil
			}
		}

		runJobs(t, f.instance, 24*time.Hour)

		expected := map[string]int{
			"send reminder mails":               24 * 60,
			"delete idle rate limits":           24 * 12,
			"delete expired codes and sessions": 24,
			"delete old reminders":              1,
			"delete expired suggestion views":   24,
		}
		assert.Equal(t, expected, actual)
	})
}

func TestJobFiresWhileItsPreviousRunIsBlocked(t *testing.T) {
	t.Parallel()
	var runCount atomic.Int32

	runEveryMinute(t, 3*time.Minute, func(ctx context.Context) error {
		runCount.Add(1)
		<-ctx.Done()
		return ctx.Err()
	})

	assert.EqualValues(t, 3, runCount.Load())
}

func TestJobThatFailsIsLoggedAndFiresAgain(t *testing.T) {
	t.Parallel()

	log := runEveryMinute(t, 2*time.Minute, func(context.Context) error { return errors.New("simulated failure") })

	assert.Equal(t, 2, strings.Count(log, `msg="job failed" job=example`))
}

func TestJobThatPanicsIsLoggedWithoutThePanicValue(t *testing.T) {
	t.Parallel()

	log := runEveryMinute(t, time.Minute, func(context.Context) error { panic("mara@example.com") })

	assert.Contains(t, log, "panic of type string")
	assert.NotContains(t, log, "mara@example.com")
}
