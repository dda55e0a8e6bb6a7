package chinese

import "strings"

// wordClass is a set of grammatical classes that rules can test.
type wordClass uint16

const (
	classVerb wordClass = 1 << iota
	classAdjective
	classNoun
	className
	classPronoun
	classAdverb
	classNumber
	classMeasure
	classTime
	classPreposition
	classConjunction
	classHan
	classBoundary
)

var classesByName = map[string]wordClass{
	"verb": classVerb, "adjective": classAdjective, "noun": classNoun, "name": className,
	"pronoun": classPronoun, "adverb": classAdverb, "number": classNumber, "measure": classMeasure,
	"time": classTime, "preposition": classPreposition, "conjunction": classConjunction,
	"han": classHan, "boundary": classBoundary,
}

// classesByTag is indexed by the first letter of a jieba part-of-speech tag.
var classesByTag = map[byte]wordClass{
	'v': classVerb, 'a': classAdjective, 'b': classAdjective, 'z': classAdjective, 'i': classAdjective,
	'n': classNoun, 's': classNoun, 'r': classPronoun, 'd': classAdverb, 'm': classNumber,
	'q': classMeasure, 't': classTime, 'p': classPreposition, 'c': classConjunction,
}

// classifyWord combines jieba's single tag with what the word's first dictionary record shows.
func classifyWord(word, tag, pinyin, meanings string) wordClass {
	classes := classHan
	// jieba's "zg" marks characters that it did not classify.
	if tag != "" && tag != "zg" {
		classes |= classesByTag[tag[0]]
	}
	// jieba also tags words such as 大声 as numerals.
	if !strings.ContainsAny(word, numerals+"两百千万亿几半多数") {
		classes &^= classNumber
	}
	if strings.HasPrefix(meanings, "to ") {
		classes = classes&^classNoun | classVerb
	}
	if pinyin[0] < 'a' {
		classes |= className
	}
	return classes
}
