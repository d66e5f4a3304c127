package feed

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"
)

type delimitedReader struct {
	header header
	parser *csv.Reader
	// unparsed holds the bytes that parser has buffered but not yet returned as a record.
	unparsed *bytes.Buffer

	lastRecord       record
	shortRecordCount int
}

type record struct {
	line         int
	fields       []string
	isTerminated bool
}

func newDelimitedReader(source *bufio.Reader) (Reader, error) {
	feedHeader, err := readHeader(source)
	if err != nil {
		return nil, err
	}
	unparsed := &bytes.Buffer{}
	return &delimitedReader{
		header:     feedHeader,
		parser:     newCSVParser(io.TeeReader(source, unparsed), feedHeader.delimiter),
		unparsed:   unparsed,
		lastRecord: record{fields: feedHeader.fields},
	}, nil
}

func newCSVParser(source io.Reader, delimiter rune) *csv.Reader {
	parser := csv.NewReader(source)
	parser.Comma = delimiter
	parser.FieldsPerRecord = -1
	// Trimming would also remove the tabs around an empty field.
	parser.TrimLeadingSpace = delimiter != '\t'
	return parser
}

func (r *delimitedReader) Read() (Row, error) {
	for {
		current, err := r.readRecord()
		if errors.Is(err, io.EOF) && r.isLastRecordCut() {
			return Row{}, fmt.Errorf("%w: its last row (line %d) has %d of %d fields",
				ErrTruncated, r.lastRecord.line, len(r.lastRecord.fields), len(r.header.fields))
		}
		if err != nil {
			return Row{}, err
		}
		if !slices.ContainsFunc(current.fields, hasText) || slices.Equal(current.fields, r.header.fields) {
			continue
		}

		r.lastRecord = current
		row := newRow(current.line, r.header.newLookup(current.fields))
		if columnCount := len(r.header.fields); len(current.fields) < columnCount {
			r.shortRecordCount++
		} else {
			row.HasExtraFields = slices.ContainsFunc(current.fields[columnCount:], hasText)
		}
		return row, nil
	}
}

func (r *delimitedReader) IsTerminated() bool {
	return r.lastRecord.isTerminated
}

func (r *delimitedReader) isLastRecordCut() bool {
	omitsTrailingEmptyFields := r.shortRecordCount > 1 && r.lastRecord.isTerminated
	return len(r.lastRecord.fields) < len(r.header.fields) && !omitsTrailingEmptyFields
}

func (r *delimitedReader) readRecord() (record, error) {
	startOffset := r.parser.InputOffset()
	fields, err := r.parser.Read()
	text := r.unparsed.Next(int(r.parser.InputOffset() - startOffset))
	current := record{fields: fields, isTerminated: bytes.HasSuffix(text, []byte("\n"))}

	var quoteError *csv.ParseError
	switch {
	case err == nil:
		line, _ := r.parser.FieldPos(0)
		current.line = r.header.line + line
	case errors.As(err, &quoteError):
		current.line = r.header.line + quoteError.StartLine
		if !hasLiteralQuotes(text, quoteError) {
			return record{}, fmt.Errorf("%w or malformed: the quoted field on line %d is not closed", ErrTruncated, current.line)
		}
		current.fields = strings.Split(strings.Trim(string(text), "\r\n"), string(r.header.delimiter))
	case errors.Is(err, io.EOF):
		return record{}, io.EOF
	default:
		return record{}, wrapReadError(err)
	}

	if !utf8.Valid(text) {
		return record{}, fmt.Errorf("line %d is not valid UTF-8: the feed is truncated or must be saved as UTF-8", current.line)
	}
	return current, nil
}

// hasLiteralQuotes reports whether text is one line whose quotes belong to its values, as in
// `Monitor 27"` or `"Momo" als Hörbuch`. Google's TSV needs no quoting, so these are common.
// The parser's LazyQuotes option would merge the following rows into the second example.
func hasLiteralQuotes(text []byte, quoteError *csv.ParseError) bool {
	isBalanced := bytes.Count(text, []byte(`"`))%2 == 0
	return quoteError.StartLine == quoteError.Line && (isBalanced || errors.Is(quoteError, csv.ErrBareQuote))
}

func hasText(field string) bool {
	return strings.TrimSpace(field) != ""
}
