package classify

import (
	"math/bits"
	"strings"
	"unicode"
)

// ruleMask has bit i set for the rule at index i of a section, which therefore holds at most 64 rules.
type ruleMask uint64

func (m ruleMask) contains(ruleIndex int) bool {
	return m&(1<<ruleIndex) != 0
}

func (m ruleMask) getFirstIndex() int {
	return bits.TrailingZeros64(uint64(m))
}

// keywordMatcher finds the rules of one section whose keywords occur in a text.
type keywordMatcher struct {
	keywords   patternIndex
	exceptions patternIndex
}

func newKeywordMatcher(rules []rule, getKeywords func(rule) string) keywordMatcher {
	return keywordMatcher{
		keywords:   newPatternIndex(rules, getKeywords),
		exceptions: newPatternIndex(rules, func(r rule) string { return r.Exceptions }),
	}
}

func (m keywordMatcher) matchWords(words []string) ruleMask {
	var matches ruleMask
	for index := range words {
		if wordMatches := m.keywords.matchWordAt(words, index); wordMatches != 0 {
			matches |= wordMatches &^ m.exceptions.matchWordAt(words, index)
		}
	}
	return matches
}

// patternIndex groups patterns by kind, so that a word costs a few map lookups instead of one
// comparison per pattern.
type patternIndex struct {
	words    map[string]ruleMask    // tent
	pairs    map[[2]string]ruleMask // sleeping_bag
	prefixes map[string]ruleMask    // camping*
	suffixes map[string]ruleMask    // *zelt
	infixes  []infixPattern         // *grill*
}

type infixPattern struct {
	text  string
	rules ruleMask
}

func newPatternIndex(rules []rule, getPatterns func(rule) string) patternIndex {
	index := patternIndex{
		words:    map[string]ruleMask{},
		pairs:    map[[2]string]ruleMask{},
		prefixes: map[string]ruleMask{},
		suffixes: map[string]ruleMask{},
	}
	for ruleIndex, current := range rules {
		for pattern := range strings.FieldsSeq(foldText(getPatterns(current))) {
			index.addPattern(pattern, 1<<ruleIndex)
		}
	}
	return index
}

func (p *patternIndex) addPattern(pattern string, rules ruleMask) {
	text := strings.Trim(pattern, "*")
	isSuffix, isPrefix := strings.HasPrefix(pattern, "*"), strings.HasSuffix(pattern, "*")
	firstWord, secondWord, isPair := strings.Cut(text, "_")
	switch {
	case isPair:
		p.pairs[[2]string{firstWord, secondWord}] |= rules
	case isPrefix && isSuffix:
		p.infixes = append(p.infixes, infixPattern{text: text, rules: rules})
	case isPrefix:
		p.prefixes[text] |= rules
	case isSuffix:
		p.suffixes[text] |= rules
	default:
		p.words[text] |= rules
	}
}

// matchWordAt matches words[index] alone and as either half of a pair.
func (p *patternIndex) matchWordAt(words []string, index int) ruleMask {
	word := words[index]
	matches := p.words[word]
	if index > 0 {
		matches |= p.pairs[[2]string{words[index-1], word}]
	}
	if index+1 < len(words) {
		matches |= p.pairs[[2]string{word, words[index+1]}]
	}
	for offset := range len(word) {
		matches |= p.prefixes[word[:offset+1]] | p.suffixes[word[offset:]]
	}
	for _, infix := range p.infixes {
		if strings.Contains(word, infix.text) {
			matches |= infix.rules
		}
	}
	return matches
}

var letterReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss", "é", "e", "\u00ad", "")

// foldText makes "Fußball" equal "FUSSBALL" and "Bücher" equal "Buecher", and removes soft hyphens.
func foldText(text string) string {
	return letterReplacer.Replace(strings.ToLower(text))
}

func splitWords(text string) []string {
	return strings.FieldsFunc(foldText(text), func(character rune) bool { return !unicode.IsLetter(character) })
}
