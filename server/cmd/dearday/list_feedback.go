package main

import (
	"context"
	"errors"
	"flag"
	"io"
	"time"

	"dearday/server/internal/feedback"
)

const listFeedbackUsage = `Usage: dearday list-feedback [--since YYYY-MM-DD]

Prints the feedback in the database at DATABASE_URL with each sender's address, oldest first.

Options:
  --since YYYY-MM-DD   Print only feedback sent on or after this UTC date.`

func runListFeedback(ctx context.Context, args []string, output io.Writer) error {
	var since time.Time
	flags := flag.NewFlagSet("list-feedback", flag.ContinueOnError)
	flags.Func("since", "", func(value string) (err error) {
		if since, err = time.Parse(time.DateOnly, value); err != nil {
			return errors.New("expected a date in the format YYYY-MM-DD")
		}
		return nil
	})
	if err := parseFlagsOnly(flags, args, listFeedbackUsage); err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return feedback.WriteList(ctx, pool, since, output)
}
