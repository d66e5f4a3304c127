// Package emailtest provides a recording sender and a loopback SMTP server for tests.
package emailtest

import (
	"context"
	"slices"
	"sync"

	"dearday/server/internal/email"
)

// Sender records messages instead of delivering them. The zero value is ready for concurrent use.
type Sender struct {
	mutex    sync.Mutex
	messages []email.Message
	err      error
}

// Send records message, or returns the error given to SetError.
func (s *Sender) Send(_ context.Context, message email.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err != nil {
		return s.err
	}
	s.messages = append(s.messages, message)
	return nil
}

// SetError makes every later Send fail with err. A nil err restores delivery.
func (s *Sender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// Messages returns the recorded messages, oldest first.
func (s *Sender) Messages() []email.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}
