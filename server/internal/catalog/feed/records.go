package feed

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"
)

type record struct {
	line         int
	fields       []string
	isTerminated bool
	// hasUnclosedQuote marks a stray quote, or at the end of the feed a field that was cut.
	hasUnclosedQuote bool
}

// recordReader splits a delimited feed into records. Google's TSV needs no quoting, so quotes often
// belong to a value: `Monitor 27"` or `"Momo" als Hörbuch`. The parser's LazyQuotes option would
// merge the following rows into the second example, so such lines are split one at a time.
type recordReader struct {
	header header
	parser *csv.Reader
	// unparsed holds the bytes that parser has buffered but not yet returned as a record.
	unparsed *bytes.Buffer
	queue    []record
}

func newRecordReader(source io.Reader, feedHeader header) *recordReader {
	unparsed := &bytes.Buffer{}
	parser := newCSVParser(io.TeeReader(source, unparsed), feedHeader.delimiter)
	return &recordReader{header: feedHeader, parser: parser, unparsed: unparsed}
}

func newCSVParser(source io.Reader, delimiter rune) *csv.Reader {
	parser := csv.NewReader(source)
	parser.Comma = delimiter
	parser.FieldsPerRecord = -1
	// Trimming would also remove the tabs around an empty field.
	parser.TrimLeadingSpace = delimiter != '\t'
	return parser
}

// readRecord returns the next record, or io.EOF after the last one.
func (r *recordReader) readRecord() (next record, err error) {
	if len(r.queue) == 0 {
		if r.queue, err = r.parseRecords(); err != nil {
			return record{}, err
		}
	}
	next, r.queue = r.queue[0], r.queue[1:]
	return next, nil
}

// parseRecords returns one record, or several if the parser has joined their lines at a stray quote.
func (r *recordReader) parseRecords() ([]record, error) {
	startOffset := r.parser.InputOffset()
	fields, err := r.parser.Read()
	text := string(r.unparsed.Next(int(r.parser.InputOffset() - startOffset)))

	var line int
	quoteError, hasQuoteError := errors.AsType[*csv.ParseError](err)
	switch {
	case hasQuoteError:
		line = quoteError.StartLine
	case errors.Is(err, io.EOF):
		return nil, io.EOF
	case err != nil:
		return nil, wrapReadError(err)
	default:
		line, _ = r.parser.FieldPos(0)
	}
	line += r.header.line

	// The parser skips blank lines before a record.
	text = strings.TrimLeft(text, "\r\n")
	isMultiline := strings.Contains(strings.TrimSuffix(text, "\n"), "\n")
	switch {
	case !utf8.ValidString(text):
		return nil, fmt.Errorf("line %d is not valid UTF-8: the feed is truncated or must be saved as UTF-8", line)
	case isMultiline && r.isEachLineARow(text), !isMultiline && hasQuoteError:
		return r.splitLines(text, line), nil
	case hasQuoteError:
		return nil, newUnclosedQuoteError(line)
	default:
		return []record{{line: line, fields: fields, isTerminated: strings.HasSuffix(text, "\n")}}, nil
	}
}

// isEachLineARow is false for commas, which the lines of a quoted description can contain in any number.
func (r *recordReader) isEachLineARow(text string) bool {
	for lineText := range strings.Lines(text) {
		if hasText(lineText) && strings.Count(lineText, string(r.header.delimiter)) != len(r.header.fields)-1 {
			return false
		}
	}
	return r.header.delimiter != ','
}

func (r *recordReader) splitLines(text string, firstLine int) []record {
	var records []record
	for lineText := range strings.Lines(text) {
		records = append(records, record{
			line:             firstLine + len(records),
			fields:           r.splitFields(strings.TrimRight(lineText, "\r\n")),
			isTerminated:     strings.HasSuffix(lineText, "\n"),
			hasUnclosedQuote: r.hasUnclosedQuote(lineText),
		})
	}
	return records
}

// splitFields keeps every quote, unless the line also has quoted fields: it then starts with a
// quote, or has a delimiter inside a value.
func (r *recordReader) splitFields(lineText string) []string {
	columnCount := len(r.header.fields)
	literalFields := strings.Split(lineText, string(r.header.delimiter))
	if len(literalFields) <= columnCount && !strings.HasPrefix(lineText, `"`) {
		return literalFields
	}
	parser := newCSVParser(strings.NewReader(lineText), r.header.delimiter)
	parser.LazyQuotes = true
	if unquotedFields, err := parser.Read(); err == nil && len(unquotedFields) == columnCount {
		return unquotedFields
	}
	return literalFields
}

// hasUnclosedQuote reports whether the last unescaped quote of lineText opens a field.
func (r *recordReader) hasUnclosedQuote(lineText string) bool {
	lineText = strings.ReplaceAll(lineText, `""`, "")
	index := strings.LastIndex(lineText, `"`)
	return index == 0 || (index > 0 && rune(lineText[index-1]) == r.header.delimiter)
}

func newUnclosedQuoteError(line int) error {
	return fmt.Errorf("%w or malformed: the quoted field on line %d is not closed", ErrTruncated, line)
}
