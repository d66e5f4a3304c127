package app

import (
	"context"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is scheduled work. Every instance runs every job, and a run can overlap the previous one.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(context.Context) error
}

func (a *App) addJob(name, schedule string, run func(context.Context) error) {
	a.Jobs = append(a.Jobs, Job{Name: name, Schedule: schedule, Run: run})
}

// startJobs schedules the jobs. The returned function cancels the running ones and waits for them.
func (a *App) startJobs(ctx context.Context) (stopJobs func(), err error) {
	ctx, cancel := context.WithCancel(ctx)
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, job := range a.Jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := runJob(ctx, job); err != nil && ctx.Err() == nil {
				a.Logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			cancel()
			return nil, fmt.Errorf("schedule job %q: %w", job.Name, err)
		}
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}, nil
}

// runJob converts a panic to an error. Every instance runs the same jobs, so a panic would end them all.
func runJob(ctx context.Context, job Job) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic of type %T: %s", value, debug.Stack())
		}
	}()
	return job.Run(ctx)
}
