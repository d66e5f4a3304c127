package classify

import (
	"bytes"
	_ "embed"
	"fmt"

	"go.yaml.in/yaml/v3"
)

//go:embed rules.yaml
var rulesYAML []byte

type ruleFile struct {
	Excluded   rule   `yaml:"excluded"`
	Alcohol    rule   `yaml:"alcohol"`
	AgeBands   []rule `yaml:"age_bands"`
	Categories []rule `yaml:"categories"`
	Interests  []rule `yaml:"interests"`
}

// rule is one entry of rules.yaml, whose comments explain the fields that each section uses.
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

func loadRules() (ruleFile, error) {
	var rules ruleFile
	decoder := yaml.NewDecoder(bytes.NewReader(rulesYAML))
	decoder.KnownFields(true)
	if err := decoder.Decode(&rules); err != nil {
		return ruleFile{}, fmt.Errorf("parse rules.yaml: %w", err)
	}
	return rules, nil
}
