package classify

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// AgeBand is an inclusive range of ages in years.
type AgeBand struct {
	Min int `yaml:"min"`
	Max int `yaml:"max"`
}

const (
	maxChildAge = 12
	maxAge      = 120
)

var (
	defaultAges = AgeBand{Min: 13, Max: maxAge}
	alcoholAges = AgeBand{Min: 18, Max: maxAge}
	// The values of Google's age_group attribute.
	ageGroups = map[string]AgeBand{
		"newborn": {Min: 0, Max: 0},
		"infant":  {Min: 0, Max: 1},
		"toddler": {Min: 1, Max: 5},
		"kids":    {Min: 5, Max: 13},
		"adult":   defaultAges,
	}
)

const (
	minimumPattern = `(?P<min>\d{1,2})`
	rangePattern   = minimumPattern + ` ?(?:-|–|bis|to) ?(?P<max>\d{1,3})`
	unitPattern    = ` ?(?P<unit>jahr(?:en?)?|monat(?:en?)?|years?|yrs|months?)\b`
)

var (
	// A description also states shelf lives and warranties ("2-3 Jahre"), so these need a word that announces an age.
	descriptionAgePatterns = []*regexp.Regexp{
		regexp.MustCompile(` (?:ab|alter|altersempfehlung|kinder|babys|children|kids):? (?:von |aged )?` + rangePattern + unitPattern),
		regexp.MustCompile(` ages?:? ` + rangePattern + `(?:` + unitPattern + `)?`),
		regexp.MustCompile(` (?:ab|suitable from) (?:ca\. )?` + minimumPattern + unitPattern),
		regexp.MustCompile(` (?:ages|from age|age:) ` + minimumPattern + `\b\+?(?:` + unitPattern + `)?`),
		regexp.MustCompile(` (?:age|alter|altersempfehlung):? ` + minimumPattern + `\+(?:` + unitPattern + `)?`),
		regexp.MustCompile(` (?:fsk|usk|pegi):? (?:ab )?` + minimumPattern + `\b`),
	}
	titleAgePatterns = slices.Concat(descriptionAgePatterns, []*regexp.Regexp{
		regexp.MustCompile(` ` + rangePattern + unitPattern),
		regexp.MustCompile(` ` + minimumPattern + `\+` + unitPattern),
	})
	durationPattern = regexp.MustCompile(`^ (?:garantie|gereift|haltbar|gültig|warranty|guarantee)`)
	// Every age pattern contains one of these. Most texts contain none and skip the slower patterns.
	ageMarkers        = []string{"jahr", "monat", "year", "yrs", "month", " age", " alter", " fsk", " usk", " pegi"}
	wordStartReplacer = strings.NewReplacer("\n", " ", "(", " ", "[", " ")
)

func (c *Classifier) findAgeBand(input Input, product features) AgeBand {
	typicalAges := c.findTypicalAges(input.AgeGroup, product)
	if ages, isStated := parseStatedAges(input.Title, titleAgePatterns, typicalAges); isStated {
		return ages
	}
	if ages, isStated := parseStatedAges(input.Description, descriptionAgePatterns, typicalAges); isStated {
		return ages
	}
	return typicalAges
}

func (c *Classifier) findTypicalAges(ageGroup string, product features) AgeBand {
	if ages, exists := ageGroups[strings.ToLower(ageGroup)]; exists {
		return ages
	}
	if band, exists := product.lineage.findDeepestRule(c.rules.AgeBands); exists {
		return band.Ages
	}
	if matches := product.matchKeywords(c.ageBandMatcher); matches != 0 {
		return c.rules.AgeBands[matches.getFirstIndex()].Ages
	}
	return defaultAges
}

// parseStatedAges reads "ab 8 Jahren" or "ages 3-6". typicalAges supplies a maximum that text does not state.
func parseStatedAges(text string, patterns []*regexp.Regexp, typicalAges AgeBand) (AgeBand, bool) {
	text = " " + wordStartReplacer.Replace(strings.ToLower(text))
	if !slices.ContainsFunc(ageMarkers, func(marker string) bool { return strings.Contains(text, marker) }) {
		return AgeBand{}, false
	}
	for _, pattern := range patterns {
		match := pattern.FindStringSubmatchIndex(text)
		if match == nil || durationPattern.MatchString(text[match[1]:]) {
			continue
		}
		getGroup := func(name string) string { return string(pattern.ExpandString(nil, "$"+name, text, match)) }
		minimum, _ := parseYears(getGroup("min"), getGroup("unit"))
		maximum, hasMaximum := parseYears(getGroup("max"), getGroup("unit"))
		if !hasMaximum || maximum < minimum {
			maximum = inferMaximumAge(minimum, typicalAges)
		}
		return AgeBand{Min: minimum, Max: min(maximum, maxAge)}, true
	}
	return AgeBand{}, false
}

func parseYears(digits, unit string) (years int, isPresent bool) {
	count, err := strconv.Atoi(digits)
	if strings.HasPrefix(unit, "mon") {
		count /= 12
	}
	return count, err == nil
}

// inferMaximumAge keeps a toy "ab 3 Jahren" for children, and opens a model kit "ab 14 Jahren" to adults.
func inferMaximumAge(minimum int, typicalAges AgeBand) int {
	switch {
	case minimum < typicalAges.Max:
		return typicalAges.Max
	case minimum < maxChildAge:
		return maxChildAge
	default:
		return maxAge
	}
}
