package chinese

import (
	_ "embed"
	"fmt"
	"slices"
	"strings"
)

// rulesFile holds the grammar rules. Its header describes the syntax.
//
//go:embed data/rules.txt
var rulesFile string

// clauseWindow bounds how many words "before" and "after" inspect, which keeps annotation linear.
const clauseWindow = 8

// splitAction stands in place of the pinyin in a rule that rejects a word.
const splitAction = "split"

// rule gives a word its pinyin when all conditions hold.
type rule struct {
	pinyin     string
	conditions []condition
}

type condition struct {
	position  position
	pattern   *wordPattern
	isNegated bool
}

// position selects the words at offsets from first to last, counted from the word being read.
type position struct{ first, last int }

var positionsByName = map[string]position{
	"prev": {-1, -1}, "prev2": {-2, -2}, "prev3": {-3, -3}, "before": {-1, -clauseWindow},
	"next": {1, 1}, "next2": {2, 2}, "next3": {3, 3}, "after": {1, clauseWindow},
}

// wordPattern matches a word that has any of its spellings, affixes or classes.
type wordPattern struct {
	spellings          map[string]bool
	prefixes, suffixes []string
	classes            wordClass
}

// boundaryToken stands for what lies beyond either end of the text.
var boundaryToken = token{classes: classBoundary}

func getToken(tokens []token, index int) *token {
	if index < 0 || index >= len(tokens) {
		return &boundaryToken
	}
	return &tokens[index]
}

func (p *wordPattern) matches(word *token) bool {
	return word.classes&p.classes != 0 || p.spellings[word.key] ||
		slices.ContainsFunc(p.prefixes, func(prefix string) bool { return strings.HasPrefix(word.key, prefix) }) ||
		slices.ContainsFunc(p.suffixes, func(suffix string) bool { return strings.HasSuffix(word.key, suffix) })
}

func (c condition) holds(tokens []token, index int) bool {
	direction := 1
	if c.position.first < 0 {
		direction = -1
	}
	for offset := c.position.first; ; offset += direction {
		word := getToken(tokens, index+offset)
		if c.pattern.matches(word) {
			return !c.isNegated
		}
		if offset == c.position.last || word.classes&classBoundary != 0 {
			return c.isNegated
		}
	}
}

// applyRules returns the pinyin of the first rule that holds for the token at index, or "".
func (l *lexicon) applyRules(tokens []token, index int) string {
	for _, rule := range l.rules[tokens[index].key] {
		if !slices.ContainsFunc(rule.conditions, func(c condition) bool { return !c.holds(tokens, index) }) {
			return rule.pinyin
		}
	}
	return ""
}

func parseRules(content string) map[string][]rule {
	rules := map[string][]rule{}
	sets := map[string][]string{}
	for _, fields := range splitDataLines(content) {
		if strings.HasPrefix(fields[0], "$") {
			sets[fields[0]] = append(sets[fields[0]], fields[1:]...)
			continue
		}
		parsed := rule{pinyin: strings.ReplaceAll(fields[1], "-", " ")}
		for _, field := range fields[2:] {
			parsed.conditions = append(parsed.conditions, parseCondition(field, sets))
		}
		for word := range strings.SplitSeq(fields[0], "|") {
			rules[word] = append(rules[word], parsed)
		}
	}
	return rules
}

func parseCondition(field string, sets map[string][]string) condition {
	name, alternatives, _ := strings.Cut(field, "=")
	name, isNegated := strings.CutSuffix(name, "!")
	position, found := positionsByName[name]
	if !found {
		panic(fmt.Sprintf("chinese: unknown position in rule condition %q", field))
	}
	pattern := &wordPattern{spellings: map[string]bool{}}
	pattern.addAlternatives(strings.Split(alternatives, "|"), sets)
	return condition{position: position, pattern: pattern, isNegated: isNegated}
}

func (p *wordPattern) addAlternatives(alternatives []string, sets map[string][]string) {
	for _, alternative := range alternatives {
		switch {
		case alternative[0] == '$' && sets[alternative] != nil:
			p.addAlternatives(sets[alternative], sets)
		case alternative[0] == '@' && classesByName[alternative[1:]] != 0:
			p.classes |= classesByName[alternative[1:]]
		case alternative[0] == '$' || alternative[0] == '@':
			panic(fmt.Sprintf("chinese: unknown set or class %q in rules", alternative))
		case strings.HasPrefix(alternative, "*"):
			p.suffixes = append(p.suffixes, alternative[1:])
		case strings.HasSuffix(alternative, "*"):
			p.prefixes = append(p.prefixes, strings.TrimSuffix(alternative, "*"))
		default:
			p.spellings[alternative] = true
		}
	}
}
