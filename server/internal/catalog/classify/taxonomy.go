package classify

import (
	_ "embed"
	"encoding/csv"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

//go:embed taxonomy.gen.tsv
var taxonomyTSV string

// lineage holds the ids that the rules list for a node of Google's taxonomy and its ancestors, deepest first.
type lineage []int

// taxonomy maps ids and normalised English and German paths to their lineage.
type taxonomy map[string]lineage

func loadTaxonomy() (taxonomy, error) {
	parser := csv.NewReader(strings.NewReader(taxonomyTSV))
	parser.Comma, parser.Comment, parser.FieldsPerRecord = '\t', '#', 4
	records, err := parser.ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse taxonomy.gen.tsv: %w", err)
	}
	nodes := taxonomy{}
	for _, record := range records {
		id, err := strconv.Atoi(record[0])
		if err != nil {
			return nil, fmt.Errorf("parse taxonomy.gen.tsv: %w", err)
		}
		englishPath, germanPath, coveredIDs := record[1], record[2], strings.Fields(record[3])
		// Ancestors precede their descendants in the file, so their lineage is already known.
		nodeLineage := append(lineage{id}, nodes.findLineage(englishPath)...)
		for _, key := range append(coveredIDs, normalizePath(englishPath), normalizePath(germanPath)) {
			nodes[key] = nodeLineage
		}
	}
	return nodes, nil
}

// Matches "784", and the id in "784 - Media > Books" as it is copied from Google's list.
var taxonomyIDPattern = regexp.MustCompile(`^\d+`)

// findLineage resolves a google_product_category value. It returns nil when no rule covers the value.
func (t taxonomy) findLineage(idOrPath string) lineage {
	if id := taxonomyIDPattern.FindString(idOrPath); id != "" {
		return t[id]
	}
	for path := normalizePath(idOrPath); path != ""; path = path[:max(0, strings.LastIndex(path, ">"))] {
		if nodeLineage, exists := t[path]; exists {
			return nodeLineage
		}
	}
	return nil
}

func normalizePath(path string) string {
	return strings.Join(strings.Fields(foldText(path)), "")
}

// findDeepestRule returns the rule that lists the deepest id of the lineage.
func (l lineage) findDeepestRule(rules []rule) (rule, bool) {
	for _, id := range l {
		for _, candidate := range rules {
			if slices.Contains(candidate.TaxonomyIDs, id) {
				return candidate, true
			}
		}
	}
	return rule{}, false
}

func (l lineage) containsAny(ids []int) bool {
	return slices.ContainsFunc(l, func(id int) bool { return slices.Contains(ids, id) })
}
