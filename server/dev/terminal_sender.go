package main

import (
	"context"
	"fmt"
	"io"

	"dearday/server/internal/email"
)

// terminalSender prints the text of each mail instead of delivering it.
type terminalSender struct {
	output io.Writer
}

func (s terminalSender) Send(_ context.Context, message email.Message) error {
	_, err := fmt.Fprintf(s.output, "--- Mail to %s: %s\n%s\n---\n", message.To, message.Subject, message.Text)
	return err
}
