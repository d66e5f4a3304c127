package main

import (
	"context"
	"errors"
	"flag"
	"io"
	"time"

	"dearday/server/internal/feedback"
)

func runListFeedback(ctx context.Context, args []string, output io.Writer) error {
	var since time.Time
	flags := flag.NewFlagSet("list-feedback", flag.ContinueOnError)
	flags.Func("since", "print only feedback sent on or after this UTC `date` (YYYY-MM-DD)", func(value string) (err error) {
		if since, err = time.Parse(time.DateOnly, value); err != nil {
			return errors.New("expected a date in the format YYYY-MM-DD")
		}
		return nil
	})
	if err := parseFlagsOnly(flags, args); err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return feedback.WriteList(ctx, pool, since, output)
}
