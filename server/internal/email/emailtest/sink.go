package emailtest

import (
	"crypto/tls"
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// RejectedRecipient is the address that every Sink refuses, with a reply that repeats it.
const RejectedRecipient = "rejected@example.com"

// ReceivedMessage is a message that a Sink accepted, with the properties of its connection.
type ReceivedMessage struct {
	From       string
	Recipients []string
	Username   string
	Password   string
	UsedTLS    bool
	Data       []byte
}

// Sink is an SMTP server that keeps the messages it accepts.
type Sink struct {
	// URL is the SMTP_URL of an unencrypted connection to the sink.
	URL string

	mutex    sync.Mutex
	messages []ReceivedMessage
}

// StartSink serves SMTP on a free loopback port until the test ends.
func StartSink(tb testing.TB) *Sink {
	tb.Helper()
	return ServeSink(tb, ListenOnLoopback(tb), nil)
}

// ListenOnLoopback listens on a free loopback port until the test ends.
func ListenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = listener.Close() })
	return listener
}

// ServeSink serves SMTP on listener until the test ends. It offers STARTTLS when startTLSConfig is set.
func ServeSink(tb testing.TB, listener net.Listener, startTLSConfig *tls.Config) *Sink {
	tb.Helper()
	sink := &Sink{URL: "smtp://" + listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, usedTLS := connection.TLSConnectionState()
		return &sinkSession{sink: sink, message: ReceivedMessage{UsedTLS: usedTLS}}, nil
	}))
	server.TLSConfig = startTLSConfig
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	tb.Cleanup(func() { _ = server.Close() })
	return sink
}

// Messages returns the accepted messages, oldest first.
func (s *Sink) Messages() []ReceivedMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// CountMessages returns the number of accepted messages without copying them.
func (s *Sink) CountMessages() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.messages)
}

type sinkSession struct {
	sink    *Sink
	message ReceivedMessage
}

func (s *sinkSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *sinkSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.message.Username, s.message.Password = username, password
		return nil
	}), nil
}

func (s *sinkSession) Mail(from string, _ *smtp.MailOptions) error {
	s.message.From = from
	return nil
}

func (s *sinkSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + to}
	}
	s.message.Recipients = append(s.message.Recipients, to)
	return nil
}

func (s *sinkSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.message.Data = data
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.messages = append(s.sink.messages, s.message)
	return nil
}

func (s *sinkSession) Reset() { s.message.Recipients = nil }

func (s *sinkSession) Logout() error { return nil }
