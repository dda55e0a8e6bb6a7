package chinese

import (
	_ "embed"
	"slices"
	"strconv"
	"unicode/utf8"
)

// contextWeightsFile is written by cmd/train-polyphones: lines of context, reading and weight.
//
//go:embed data/context-weights.tsv.gz
var contextWeightsFile []byte

// DefaultReadingWeight is the score that a character's default reading starts with.
const DefaultReadingWeight = 1.0

type weightedReading struct {
	pinyin string
	weight float64
}

func parseContextWeights(content string) map[string][]weightedReading {
	weights := map[string][]weightedReading{}
	for _, fields := range splitDataLines(content) {
		weight, _ := strconv.ParseFloat(fields[2], 64)
		weights[fields[0]] = append(weights[fields[0]], weightedReading{pinyin: fields[1], weight: weight})
	}
	return weights
}

// predictReading returns the reading with the highest total weight over the contexts of a one-character word.
func (l *lexicon) predictReading(tokens []token, index int) string {
	scores := []weightedReading{{pinyin: tokens[index].lexeme.pinyin, weight: DefaultReadingWeight}}
	for _, context := range listContexts(tokens, index) {
		for _, vote := range l.contextWeights[context] {
			scoreIndex := slices.IndexFunc(scores, func(score weightedReading) bool { return score.pinyin == vote.pinyin })
			if scoreIndex < 0 {
				scores = append(scores, vote)
			} else {
				scores[scoreIndex].weight += vote.weight
			}
		}
	}
	best := scores[0]
	for _, score := range scores {
		if score.weight > best.weight {
			best = score
		}
	}
	return best.pinyin
}

// listContexts names the features of a one-character word: itself, then the nearest character and the
// classes of the word on each side.
func listContexts(tokens []token, index int) []string {
	character := tokens[index].key
	previous, next := getToken(tokens, index-1), getToken(tokens, index+1)
	contexts := []string{
		character,
		character + "<@" + strconv.Itoa(int(previous.classes)),
		character + ">@" + strconv.Itoa(int(next.classes)),
	}
	if previous.kind == tokenHan {
		neighbor, _ := utf8.DecodeLastRuneInString(previous.key)
		contexts = append(contexts, FormatLeftContext(character, neighbor))
	}
	if next.kind == tokenHan {
		neighbor, _ := utf8.DecodeRuneInString(next.key)
		contexts = append(contexts, FormatRightContext(character, neighbor))
	}
	return contexts
}

// FormatLeftContext names the feature "neighbor precedes character", for training.
func FormatLeftContext(character string, neighbor rune) string {
	return character + "<" + string(neighbor)
}

// FormatRightContext names the feature "neighbor follows character", for training.
func FormatRightContext(character string, neighbor rune) string {
	return character + ">" + string(neighbor)
}

// ListContexts returns the features of the character at characterIndex, for training. It returns nil where
// the dictionary or a rule decides the reading, since the statistics are not consulted there.
func ListContexts(text string, characterIndex int) []string {
	l := getLexicon()
	tokens := l.tokenize(text)
	index := slices.IndexFunc(tokens, func(t token) bool { return t.Start == characterIndex })
	if index < 0 || !tokens[index].isAmbiguousCharacter() || l.applyRules(tokens, index) != "" {
		return nil
	}
	return listContexts(tokens, index)
}

func (t *token) isAmbiguousCharacter() bool {
	return t.lexeme != nil && len(t.lexeme.records) > 1 && utf8.RuneCountInString(t.key) == 1
}
