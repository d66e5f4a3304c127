package email_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/email"
	"dearday/server/internal/email/emailtest"
)

// deliverMessage returns message as an SMTP server receives it.
func deliverMessage(t *testing.T, message email.Message) *mail.Message {
	t.Helper()
	sink := emailtest.StartSink(t)
	require.NoError(t, createSender(t, sink.URL).Send(t.Context(), message))
	received, err := mail.ReadMessage(bytes.NewReader(sink.Messages()[0].Data))
	require.NoError(t, err)
	return received
}

// readParts returns the content type and decoded body of each part.
func readParts(t *testing.T, message *mail.Message) [][2]string {
	t.Helper()
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	reader := multipart.NewReader(message.Body, parameters["boundary"])
	var parts [][2]string
	for part, err := reader.NextPart(); err == nil; part, err = reader.NextPart() {
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		parts = append(parts, [2]string{part.Header.Get("Content-Type"), string(body)})
	}
	return parts
}

func TestMessageHasTextPartBeforeHTMLPart(t *testing.T) {
	message := buildMessage()
	message.Text = "Grüße\r\n.\r\nan Zoë"
	message.HTML = strings.Repeat("<p>Grüße</p>", 500)

	actual := readParts(t, deliverMessage(t, message))

	expected := [][2]string{{"text/plain; charset=utf-8", message.Text}, {"text/html; charset=utf-8", message.HTML}}
	assert.Equal(t, expected, actual)
}

func TestSubjectDecodesToOriginalText(t *testing.T) {
	subjects := map[string]string{
		"ASCII":         "Anna turns 36 today",
		"umlauts":       "Özlem wird heute 36",
		"line break":    "Anna\r\nBcc: other@example.com",
		"maximum bytes": strings.Repeat("🎂", 300),
	}
	for name, expected := range subjects {
		t.Run(name, func(t *testing.T) {
			message := buildMessage()
			message.Subject = expected

			header := deliverMessage(t, message).Header

			actual, err := new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestMessageCarriesAdditionalHeadersVerbatim(t *testing.T) {
	message := buildMessage()
	message.Headers = map[string]string{"List-Unsubscribe": "<https://example.org/unsubscribe?token=abc>"}

	header := deliverMessage(t, message).Header

	assert.Equal(t, "<https://example.org/unsubscribe?token=abc>", header.Get("List-Unsubscribe"))
}

func TestMessageIDUsesSenderDomain(t *testing.T) {
	header := deliverMessage(t, buildMessage()).Header

	assert.Regexp(t, `^<[0-9a-f-]{36}@example\.org>$`, header.Get("Message-ID"))
}
