// Package feed reads retailers' product feeds: Google Merchant XML and TSV, and Awin CSV.
package feed

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"regexp"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var (
	// ErrEmpty reports a feed without rows.
	ErrEmpty = errors.New("feed is empty")
	// ErrTruncated reports a feed that ends inside a gzip stream, an XML element or a row.
	ErrTruncated = errors.New("feed is truncated")
)

const (
	gzipSignature    = "\x1f\x8b"
	formatProbeBytes = 512
)

var htmlPagePattern = regexp.MustCompile(`(?i)^<(!doctype )?html\b`)

// Reader streams the rows of one feed.
type Reader interface {
	// Read returns the next row, or io.EOF after the last one.
	Read() (Row, error)
	// IsTerminated reports, after io.EOF, whether a closing tag or a line break ended the last row.
	// Without one, a complete row cannot be told from a row that was cut inside its last field.
	IsTerminated() bool
}

// NewReader detects the compression and the format of source from its content.
func NewReader(source io.Reader) (Reader, error) {
	content, err := decompress(bufio.NewReader(source))
	if err != nil {
		return nil, wrapReadError(err)
	}
	text := bufio.NewReader(transform.NewReader(content, unicode.BOMOverride(transform.Nop)))
	probe, err := text.Peek(formatProbeBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, wrapReadError(err)
	}
	probe = bytes.TrimSpace(probe)
	if len(probe) == 0 {
		return nil, ErrEmpty
	}
	if htmlPagePattern.Match(probe) {
		return nil, errors.New("feed is an HTML page: its download may have failed")
	}
	if probe[0] == '<' {
		return newXMLReader(text), nil
	}
	return newDelimitedReader(text)
}

func decompress(source *bufio.Reader) (io.Reader, error) {
	signature, err := source.Peek(len(gzipSignature))
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	if string(signature) == gzipSignature {
		return gzip.NewReader(source)
	}
	return source, nil
}

func wrapReadError(err error) error {
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return fmt.Errorf("%w: %w", ErrTruncated, err)
	}
	return fmt.Errorf("read feed: %w", err)
}
