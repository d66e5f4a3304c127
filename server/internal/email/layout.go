package email

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html.tmpl"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt.tmpl"))
)

// Content fills the layout that all mails and the unsubscribe pages share. The fields are plain
// text, listed from top to bottom; empty ones are omitted.
type Content struct {
	Locale string
	// Title is the mail's subject or the page's title.
	Title string
	// Overline is the small line above Heading.
	Overline     string
	Heading      string
	Introduction string
	Code         string
	Items        []Item
	// SubmitLabel labels a button that posts to the page's own URL. Mails cannot use it.
	SubmitLabel string
	Hint        string
	Footer      string
	FooterLink  *Link
}

// Item is one reminder in a list.
type Item struct {
	// Type selects the colour: "occasion", "gift_search" or "call".
	Type  string
	Label string
	Text  string
}

// Link is a labelled URL.
type Link struct {
	Label string
	URL   string
}

// RenderHTML returns content as an HTML document that loads no other resource.
func RenderHTML(content Content) (string, error) {
	var html strings.Builder
	if err := htmlLayout.Execute(&html, content); err != nil {
		return "", fmt.Errorf("render HTML layout: %w", err)
	}
	return html.String(), nil
}

// BuildMessage returns content as a mail to the address to.
func BuildMessage(to string, content Content) (Message, error) {
	html, err := RenderHTML(content)
	if err != nil {
		return Message{}, err
	}
	var text strings.Builder
	if err := textLayout.Execute(&text, content); err != nil {
		return Message{}, fmt.Errorf("render text layout: %w", err)
	}
	return Message{To: to, Subject: content.Title, Text: text.String(), HTML: html}, nil
}
