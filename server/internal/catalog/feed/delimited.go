package feed

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

// delimitedReader reads the rows of a TSV or CSV feed.
type delimitedReader struct {
	header  header
	records *recordReader

	lastRecord       record
	shortRecordCount int
}

func newDelimitedReader(source *bufio.Reader) (Reader, error) {
	feedHeader, err := readHeader(source)
	if err != nil {
		return nil, err
	}
	return &delimitedReader{
		header:     feedHeader,
		records:    newRecordReader(source, feedHeader),
		lastRecord: record{fields: feedHeader.fields},
	}, nil
}

func (r *delimitedReader) Read() (Row, error) {
	for {
		current, err := r.records.readRecord()
		if errors.Is(err, io.EOF) && r.isLastRecordCut() {
			return Row{}, fmt.Errorf("%w: its last row (line %d) has %d of %d fields",
				ErrTruncated, r.lastRecord.line, len(r.lastRecord.fields), len(r.header.fields))
		}
		if errors.Is(err, io.EOF) && r.lastRecord.hasUnclosedQuote {
			return Row{}, newUnclosedQuoteError(r.lastRecord.line)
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

func hasText(field string) bool {
	return strings.TrimSpace(field) != ""
}
