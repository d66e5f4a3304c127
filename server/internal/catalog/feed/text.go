package feed

import (
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
	"golang.org/x/text/unicode/norm"
)

// ExtractText converts an HTML or plain-text value to plain text with one line per paragraph.
func ExtractText(value string) string {
	// Some feeds escape their HTML once more than the file format requires.
	text := html.UnescapeString(value)
	if strings.ContainsAny(text, "<&") {
		text = removeTags(text)
	}
	var lines []string
	for line := range strings.Lines(norm.NFC.String(text)) {
		if line = collapseSpaces(line); line != "" {
			lines = append(lines, line)
		}
	}
	// A paragraph inside a list item would leave the bullet on a line of its own.
	return strings.ReplaceAll(strings.Join(lines, "\n"), "•\n", "• ")
}

func removeTags(markup string) string {
	var text strings.Builder
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	isHidden := false
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		if token.Type != html.TextToken {
			isHidden = token.Type == html.StartTagToken && (token.DataAtom == atom.Script || token.DataAtom == atom.Style)
			text.WriteString(getTagSeparator(token))
		} else if !isHidden {
			text.WriteString(token.Data)
		}
	}
	// What remains is a "<" that opened no complete tag, as in "S<M".
	text.Write(tokenizer.Raw())
	return text.String()
}

func getTagSeparator(tag html.Token) string {
	switch tag.DataAtom {
	case atom.Li:
		if tag.Type == html.StartTagToken {
			return "\n• "
		}
		return "\n"
	case atom.P, atom.Br, atom.Div, atom.Section, atom.Blockquote, atom.Hr, atom.Ul, atom.Ol, atom.Dt, atom.Dd,
		atom.Table, atom.Tr, atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6:
		return "\n"
	case atom.Td, atom.Th:
		return " "
	default:
		return ""
	}
}

// collapseSpaces treats control characters as spaces, because PostgreSQL rejects NUL in text.
func collapseSpaces(text string) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return strings.Join(words, " ")
}
