package feed

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractText(t *testing.T) {
	for name, testCase := range map[string]struct{ value, expected string }{
		"puts paragraphs on lines":       {"<p>Eins</p>\n\n<p>Zwei<br/>Drei</p>", "Eins\nZwei\nDrei"},
		"joins inline elements":          {"Wander<b>stöcke</b>", "Wanderstöcke"},
		"marks list items":               {"<ul><li>Kork</li><li><p>Carbon</p></li></ul>", "• Kork\n• Carbon"},
		"removes scripts and styles":     {"<style>p{}</style>Text<script>run()</script>", "Text"},
		"decodes entities":               {"Caf&eacute;&nbsp;&amp; Bar", "Café & Bar"},
		"decodes escaped markup":         {"&lt;p&gt;Salz &amp;amp; Pfeffer&lt;/p&gt;", "Salz & Pfeffer"},
		"keeps comparison signs":         {"< 3 kg, > 1 m, S<M und mehr", "< 3 kg, > 1 m, S<M und mehr"},
		"replaces control characters":    {"Eins\x00\tZwei", "Eins Zwei"},
		"composes decomposed characters": {"Bu\u0308cher", "Bücher"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ExtractText(testCase.value))
		})
	}
}
