package feed

import (
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/net/html/charset"
)

// xmlReader reads the items of an RSS feed or the entries of an Atom feed.
type xmlReader struct {
	decoder *xml.Decoder
}

func newXMLReader(source io.Reader) *xmlReader {
	decoder := xml.NewDecoder(source)
	// Feeds built from templates contain bare ampersands and HTML entities.
	decoder.Strict = false
	decoder.Entity = xml.HTMLEntity
	decoder.CharsetReader = decodeCharset
	return &xmlReader{decoder: decoder}
}

func decodeCharset(label string, source io.Reader) (io.Reader, error) {
	// NewReader has already decoded UTF-16 by its byte-order mark.
	if strings.HasPrefix(strings.ToLower(label), "utf-16") {
		return source, nil
	}
	return charset.NewReaderLabel(label, source)
}

func (r *xmlReader) Read() (Row, error) {
	for {
		token, err := r.readToken()
		if err != nil {
			return Row{}, err
		}
		element, isStart := token.(xml.StartElement)
		if isStart && (element.Name.Local == "item" || element.Name.Local == "entry") {
			return r.readItem(element)
		}
	}
}

// IsTerminated is always true, because Read fails on an element that is not closed.
func (r *xmlReader) IsTerminated() bool {
	return true
}

// readItem takes fields from the item's direct children only: g:shipping has a g:price of its own.
func (r *xmlReader) readItem(item xml.StartElement) (Row, error) {
	line, _ := r.decoder.InputPos()
	googleFields, plainFields := map[string]string{}, map[string]string{}
	for {
		token, err := r.readToken()
		if err != nil {
			return Row{}, err
		}
		switch element := token.(type) {
		case xml.EndElement:
			return newRow(line, func(name string) string { return cmp.Or(googleFields[name], plainFields[name]) }), nil
		case xml.StartElement:
			content, err := r.readContent()
			if err != nil {
				return Row{}, err
			}
			name := normalizeName(element.Name.Local)
			if isGoogleNamespace(element.Name.Space) {
				googleFields[name] = cmp.Or(googleFields[name], content)
			} else if element.Name.Space == item.Name.Space {
				plainFields[name] = cmp.Or(plainFields[name], content, getAtomLink(element))
			}
		}
	}
}

// readContent returns the current element's text. It keeps nested tags, which in a description are HTML.
func (r *xmlReader) readContent() (string, error) {
	var content strings.Builder
	depth := 0
	for {
		token, err := r.readToken()
		if err != nil {
			return "", err
		}
		switch node := token.(type) {
		case xml.CharData:
			content.Write(node)
		case xml.StartElement:
			depth++
			content.WriteString("<" + node.Name.Local + ">")
		case xml.EndElement:
			if depth == 0 {
				return strings.TrimSpace(content.String()), nil
			}
			depth--
			content.WriteString("</" + node.Name.Local + ">")
		}
	}
}

func (r *xmlReader) readToken() (xml.Token, error) {
	token, err := r.decoder.Token()
	if err == nil || errors.Is(err, io.EOF) {
		return token, err
	}
	// encoding/xml has no sentinel error for an early end of input.
	var syntaxError *xml.SyntaxError
	if errors.As(err, &syntaxError) && strings.HasPrefix(syntaxError.Msg, "unexpected EOF") {
		return nil, fmt.Errorf("%w: %w", ErrTruncated, err)
	}
	return nil, wrapReadError(err)
}

// isGoogleNamespace also accepts the bare prefix, which the decoder reports when xmlns:g is missing.
func isGoogleNamespace(namespace string) bool {
	return namespace == "g" || strings.Contains(namespace, "base.google.com/ns/")
}

// getAtomLink returns the href attribute, unless rel says that it leads elsewhere than to the entry's page.
func getAtomLink(element xml.StartElement) string {
	link := ""
	for _, attribute := range element.Attr {
		if attribute.Name.Local == "rel" && attribute.Value != "alternate" {
			return ""
		}
		if attribute.Name.Local == "href" {
			link = attribute.Value
		}
	}
	return link
}
