package email_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/email"
	"dearday/server/internal/email/emailtest"
)

const fromAddress = "Dearday <hello@example.org>"

func buildMessage() email.Message {
	return email.Message{To: "mara@example.com", Subject: "Subject", Text: "Text", HTML: "<p>HTML</p>"}
}

func createSender(t *testing.T, smtpURL string) *email.SMTPSender {
	t.Helper()
	sender, err := email.NewSMTPSender(smtpURL, fromAddress)
	require.NoError(t, err)
	return sender
}

// createRemoteSender returns a sender that treats listener as the remote host example.com.
func createRemoteSender(t *testing.T, scheme string, listener net.Listener) *email.SMTPSender {
	t.Helper()
	sender := createSender(t, scheme+"://example.com")
	sender.SetServerAddress(listener.Addr().String())
	return sender
}

// loadTestCertificate returns httptest's certificate for example.com, and a pool that trusts it.
func loadTestCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates, MinVersion: tls.VersionTLS12}, roots
}

func TestNewSMTPSenderRejectsInvalidURLWithoutQuotingPassword(t *testing.T) {
	for _, smtpURL := range []string{"", "localhost:25", "http://user:hunter2@localhost", "smtp://", "smtp://user:hunter2/@localhost"} {
		t.Run(smtpURL, func(t *testing.T) {
			_, err := email.NewSMTPSender(smtpURL, fromAddress)

			require.ErrorContains(t, err, "SMTP_URL")
			assert.NotContains(t, err.Error(), "hunter2")
		})
	}
}

func TestNewSMTPSenderRejectsInvalidFromAddress(t *testing.T) {
	_, err := email.NewSMTPSender("smtp://localhost", "Dearday")

	assert.ErrorContains(t, err, "MAIL_FROM")
}

func TestSendUsesBareAddressesInEnvelope(t *testing.T) {
	sink := emailtest.StartSink(t)

	require.NoError(t, createSender(t, sink.URL).Send(t.Context(), buildMessage()))

	actual := sink.Messages()[0]
	assert.Equal(t, "hello@example.org", actual.From)
	assert.Equal(t, []string{"mara@example.com"}, actual.Recipients)
}

func TestSendAuthenticatesWithDecodedURLCredentials(t *testing.T) {
	listener := emailtest.ListenOnLoopback(t)
	sink := emailtest.ServeSink(t, listener, nil)
	sender := createSender(t, "smtp://mail%40example.org:p%2Fss@"+listener.Addr().String())

	require.NoError(t, sender.Send(t.Context(), buildMessage()))

	actual := sink.Messages()[0]
	assert.Equal(t, "mail@example.org", actual.Username)
	assert.Equal(t, "p/ss", actual.Password)
}

func TestSendUsesStartTLSWithRemoteHost(t *testing.T) {
	serverConfig, roots := loadTestCertificate()
	listener := emailtest.ListenOnLoopback(t)
	sink := emailtest.ServeSink(t, listener, serverConfig)
	sender := createRemoteSender(t, "smtp", listener)
	sender.TrustCertificates(roots)

	require.NoError(t, sender.Send(t.Context(), buildMessage()))

	assert.True(t, sink.Messages()[0].UsedTLS)
}

func TestSendUsesImplicitTLSForSMTPSScheme(t *testing.T) {
	serverConfig, roots := loadTestCertificate()
	listener := tls.NewListener(emailtest.ListenOnLoopback(t), serverConfig)
	sink := emailtest.ServeSink(t, listener, nil)
	sender := createRemoteSender(t, "smtps", listener)
	sender.TrustCertificates(roots)

	require.NoError(t, sender.Send(t.Context(), buildMessage()))

	assert.True(t, sink.Messages()[0].UsedTLS)
}

func TestSendRefusesRemoteHostWithoutStartTLS(t *testing.T) {
	listener := emailtest.ListenOnLoopback(t)
	sink := emailtest.ServeSink(t, listener, nil)

	err := createRemoteSender(t, "smtp", listener).Send(t.Context(), buildMessage())

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, sink.Messages())
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	serverConfig, _ := loadTestCertificate()
	listener := emailtest.ListenOnLoopback(t)
	emailtest.ServeSink(t, listener, serverConfig)

	err := createRemoteSender(t, "smtp", listener).Send(t.Context(), buildMessage())

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestSendReportsRejectionWithoutRecipientAddress(t *testing.T) {
	message := buildMessage()
	message.To = emailtest.RejectedRecipient

	err := createSender(t, emailtest.StartSink(t).URL).Send(t.Context(), message)

	assert.EqualError(t, err, "SMTP RCPT: server replied with code 550")
}

func TestSendRejectsRecipientWithLineBreak(t *testing.T) {
	message := buildMessage()
	message.To = "mara@example.com\r\nBcc: other@example.com"

	err := createSender(t, emailtest.StartSink(t).URL).Send(t.Context(), message)

	assert.EqualError(t, err, "send mail: recipient is not a valid address")
}

func TestSendStopsWaitingForUnresponsiveServerWhenContextEnds(t *testing.T) {
	listener := emailtest.ListenOnLoopback(t)
	sender := createSender(t, "smtp://"+listener.Addr().String())
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- sender.Send(ctx, buildMessage()) }()
	connection, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })

	cancel()

	assert.Error(t, <-result)
}
