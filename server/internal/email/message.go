// Package email renders Dearday's mails and delivers them over SMTP.
package email

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net/mail"
	"net/textproto"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

// Message is one mail to one recipient, with the same content as plain text and as HTML.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
	// Headers holds additional header fields. The values are encoded; the names must be constants.
	Headers map[string]string
}

// Sender delivers messages. Its errors contain no e-mail address, so they can be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// encodeMessage returns message as a multipart/alternative MIME document.
func encodeMessage(message Message, from, to *mail.Address) ([]byte, error) {
	var document bytes.Buffer
	parts := multipart.NewWriter(&document)

	headers := map[string]string{
		"From":           from.String(),
		"To":             to.String(),
		"Subject":        encodeHeaderValue(message.Subject),
		"Date":           time.Now().Format(time.RFC1123Z),
		"Message-ID":     fmt.Sprintf("<%s@%s>", uuid.New(), getDomain(from)),
		"Auto-Submitted": "auto-generated",
		"MIME-Version":   "1.0",
		"Content-Type":   "multipart/alternative;\r\n boundary=" + parts.Boundary(),
	}
	for name, value := range message.Headers {
		headers[name] = encodeHeaderValue(value)
	}
	for _, name := range slices.Sorted(maps.Keys(headers)) {
		fmt.Fprintf(&document, "%s: %s\r\n", name, headers[name])
	}
	document.WriteString("\r\n")

	// Clients show the last alternative that they support.
	err := errors.Join(
		writePart(parts, "text/plain", message.Text),
		writePart(parts, "text/html", message.HTML),
		parts.Close(),
	)
	return document.Bytes(), err
}

// encodeHeaderValue encodes non-ASCII text and control characters, line breaks included. It folds
// between encoded words, because SMTP limits a line to 998 bytes.
func encodeHeaderValue(value string) string {
	return strings.ReplaceAll(mime.QEncoding.Encode("utf-8", value), "?= =?", "?=\r\n =?")
}

func writePart(parts *multipart.Writer, mediaType, body string) error {
	part, err := parts.CreatePart(textproto.MIMEHeader{
		"Content-Type":              {mediaType + "; charset=utf-8"},
		"Content-Transfer-Encoding": {"quoted-printable"},
	})
	if err != nil {
		return err
	}
	encoder := quotedprintable.NewWriter(part)
	if _, err := io.WriteString(encoder, body); err != nil {
		return err
	}
	return encoder.Close()
}

func getDomain(address *mail.Address) string {
	return address.Address[strings.LastIndex(address.Address, "@")+1:]
}
