package feed

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const (
	delimiters = "\t,;|"
	// Spreadsheets may put a title or a "sep=;" line above the header.
	maxHeaderLine = 10
)

var requiredColumns = [][]string{idNames, titleNames, linkNames, priceNames}

type header struct {
	line          int
	delimiter     rune
	fields        []string
	columnIndexes map[string]int
}

// readHeader consumes source up to the first line that some delimiter splits into the required columns.
func readHeader(source *bufio.Reader) (header, error) {
	fewestMissing := header{}.listMissingColumns()
	for line := 1; line <= maxHeaderLine; line++ {
		text, err := source.ReadString('\n')
		if err != nil && !errors.Is(err, io.EOF) {
			return header{}, wrapReadError(err)
		}
		if strings.Contains(strings.TrimSpace(text), "\r") {
			return header{}, errors.New("feed has CR line endings: save it with LF or CRLF")
		}
		for _, delimiter := range delimiters {
			candidate := parseHeader(text, line, delimiter)
			missing := candidate.listMissingColumns()
			if len(missing) == 0 {
				return candidate, nil
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return header{}, fmt.Errorf("feed header lacks required columns: %s", strings.Join(fewestMissing, "; "))
}

// parseHeader returns a header without columns when delimiter does not split text.
func parseHeader(text string, line int, delimiter rune) header {
	fields, err := newCSVParser(strings.NewReader(text), delimiter).Read()
	if err != nil {
		return header{}
	}
	columnIndexes := make(map[string]int, len(fields))
	// Iterating backward lets the first of two equally named columns win.
	for index, field := range slices.Backward(fields) {
		columnIndexes[normalizeName(field)] = index
	}
	return header{line: line, delimiter: delimiter, fields: fields, columnIndexes: columnIndexes}
}

func (h header) listMissingColumns() []string {
	var missing []string
	for _, names := range requiredColumns {
		if !slices.ContainsFunc(names, h.hasColumn) {
			missing = append(missing, strings.Join(names, " or "))
		}
	}
	return missing
}

func (h header) hasColumn(name string) bool {
	_, exists := h.columnIndexes[name]
	return exists
}

func (h header) newLookup(record []string) fieldLookup {
	return func(name string) string {
		if index, exists := h.columnIndexes[name]; exists && index < len(record) {
			return record[index]
		}
		return ""
	}
}
