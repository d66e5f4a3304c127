package classify

import (
	_ "embed"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"
)

var (
	//go:embed rules/audience.yaml
	audienceYAML string
	//go:embed rules/categories.yaml
	categoriesYAML string
	//go:embed rules/interests.yaml
	interestsYAML string
)

type ruleSet struct {
	Excluded   rule   `yaml:"excluded"`
	Alcohol    rule   `yaml:"alcohol"`
	AgeBands   []rule `yaml:"age_bands"`
	Categories []rule `yaml:"categories"`
	Interests  []rule `yaml:"interests"`
}

// rule is one entry of the files in rules/, whose comments explain the fields that each section uses.
type rule struct {
	Slug              string   `yaml:"slug"`
	TaxonomyIDs       []int    `yaml:"taxonomy"`
	Keywords          string   `yaml:"keywords"`
	AmbiguousKeywords string   `yaml:"ambiguous_keywords"`
	Exceptions        string   `yaml:"exceptions"`
	Categories        []string `yaml:"categories"`
	Interests         []string `yaml:"interests"`
	Ages              AgeBand  `yaml:"ages"`
}

func loadRules() (ruleSet, error) {
	var rules ruleSet
	decoder := yaml.NewDecoder(strings.NewReader(audienceYAML + categoriesYAML + interestsYAML))
	decoder.KnownFields(true)
	if err := decoder.Decode(&rules); err != nil {
		return ruleSet{}, fmt.Errorf("parse classification rules: %w", err)
	}
	return rules, nil
}
