package email

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"time"
)

// SendTimeout bounds one delivery, from dialling to the server's last reply.
const SendTimeout = 10 * time.Second

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// SMTPSender delivers each message over its own connection to one SMTP server.
type SMTPSender struct {
	serverAddress   string
	usesImplicitTLS bool
	usesStartTLS    bool
	tlsConfig       *tls.Config
	auth            smtp.Auth
	from            *mail.Address
}

// NewSMTPSender returns a sender for smtpURL, which is smtp://[user:password@]host[:port] or the
// same with smtps://. The first form requires STARTTLS unless host is a loopback address.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	// The parser's error is dropped because it quotes the password.
	parsedURL, err := url.Parse(smtpURL)
	if err != nil || defaultPorts[parsedURL.Scheme] == "" || parsedURL.Hostname() == "" {
		return nil, errors.New("SMTP_URL must be smtp[s]://[user:password@]host[:port], with user and password percent-encoded")
	}
	fromAddress, err := mail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an e-mail address: %w", err)
	}

	host := parsedURL.Hostname()
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	sender := &SMTPSender{
		serverAddress:   net.JoinHostPort(host, cmp.Or(parsedURL.Port(), defaultPorts[parsedURL.Scheme])),
		usesImplicitTLS: parsedURL.Scheme == "smtps",
		usesStartTLS:    parsedURL.Scheme == "smtp" && !isLoopback,
		tlsConfig:       &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12},
		from:            fromAddress,
	}
	if parsedURL.User != nil {
		password, _ := parsedURL.User.Password()
		sender.auth = smtp.PlainAuth("", parsedURL.User.Username(), password, host)
	}
	return sender, nil
}

// Send returns nil once the server has accepted message. It fails when ctx ends or after SendTimeout.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	to, err := mail.ParseAddress(message.To)
	if err != nil {
		return errors.New("send mail: recipient is not a valid address")
	}
	document, err := encodeMessage(message, s.from, to)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, SendTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.serverAddress)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer func() { _ = connection.Close() }()
	// net/smtp takes no context, so an expired deadline is what interrupts its reads and writes.
	context.AfterFunc(ctx, func() { _ = connection.SetDeadline(time.Now()) })

	client, err := s.startSession(connection)
	if err != nil {
		return err
	}
	if err := s.transferMessage(client, to, document); err != nil {
		return err
	}
	// The message is accepted. Reporting a failed QUIT would make the caller send a duplicate.
	_ = client.Quit()
	return nil
}

func (s *SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	if s.usesImplicitTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.tlsConfig.ServerName)
	if err != nil {
		return nil, redactError("greeting", err)
	}
	if err := client.Hello(getDomain(s.from)); err != nil {
		return nil, redactError("EHLO", err)
	}
	if s.usesStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, redactError("STARTTLS", err)
		}
	}
	if s.auth != nil {
		if err := client.Auth(s.auth); err != nil {
			return nil, redactError("AUTH", err)
		}
	}
	return client, nil
}

func (s *SMTPSender) transferMessage(client *smtp.Client, to *mail.Address, document []byte) error {
	if err := client.Mail(s.from.Address); err != nil {
		return redactError("MAIL", err)
	}
	if err := client.Rcpt(to.Address); err != nil {
		return redactError("RCPT", err)
	}
	writer, err := client.Data()
	if err != nil {
		return redactError("DATA", err)
	}
	if _, err := writer.Write(document); err != nil {
		return redactError("DATA", err)
	}
	if err := writer.Close(); err != nil {
		return redactError("DATA", err)
	}
	return nil
}

// redactError removes the text of a server reply, which often repeats the recipient's address.
func redactError(command string, err error) error {
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("SMTP %s: server replied with code %d", command, reply.Code)
	}
	if _, ok := errors.AsType[textproto.ProtocolError](err); ok {
		return fmt.Errorf("SMTP %s: malformed server reply", command)
	}
	return fmt.Errorf("SMTP %s: %w", command, err)
}
