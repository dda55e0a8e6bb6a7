// Package phoneme splits pinyin syllables into the initials and finals of the acoustic model
// and numbers their HMM states.
package phoneme

import (
	"fmt"
	"slices"
	"strings"
)

// Initial is an index into the initial inventory. NoInitial has no HMM states.
type Initial int

// Final is an index into the final inventory.
type Final int

var initialNames = [...]string{
	"", "b", "p", "m", "f", "d", "t", "n", "l", "g", "k", "h", "j", "q", "x", "zh", "ch", "sh", "r", "z", "c", "s",
}

// The three entries named "i" are the vowels of ji, zi and zhi.
var finalNames = [...]string{
	"i", "i", "i", "er", "a", "e", "u", "ü", "ai", "ei", "ao", "ou", "an", "en", "ang", "eng", "ong",
	"ia", "ie", "iao", "iu", "ian", "in", "iang", "ing", "iong",
	"ua", "uo", "uai", "ui", "uan", "un", "uang", "ueng", "üe", "üan", "ün",
}

const (
	// NoInitial is the initial of syllables that start with a vowel, y or w.
	NoInitial Initial = 0

	dentalVowel    Final = 1
	retroflexVowel Final = 2
	// Rhotic is the final er, which also models the erhua suffix.
	Rhotic Final = 3

	// InitialCount is the size of the initial inventory, NoInitial included.
	InitialCount = len(initialNames)
	// FinalCount is the size of the final inventory.
	FinalCount = len(finalNames)

	// SilenceState is the HMM state of everything that is not speech.
	SilenceState = 0
	// StateCount is the number of HMM states: silence, two per initial and three per final.
	StateCount = firstFinalState + 3*FinalCount

	firstFinalState = 1 + 2*(InitialCount-1)
)

// irregularSpellings gives the regular spelling of syllables that no prefix rule covers.
var irregularSpellings = map[string]string{
	"you": "iu", "wei": "ui", "wen": "un", "yo": "iu", "yai": "ia", "r": "er", "ê": "ei",
	"m": "en", "n": "en", "ng": "eng", "hm": "hen", "hng": "heng",
}

var glideSpellings = [][2]string{{"yu", "ü"}, {"yi", "i"}, {"y", "i"}, {"wu", "u"}, {"w", "u"}}

// Split returns the initial and final of a toneless pinyin syllable, in which v stands for ü.
func Split(syllable string) (Initial, Final, error) {
	spelling := regularizeSpelling(syllable)
	initial := NoInitial
	for index, name := range initialNames {
		if strings.HasPrefix(spelling, name) && len(name) > len(initial.String()) {
			initial = Initial(index)
		}
	}
	finalName := strings.TrimPrefix(spelling, initial.String())
	switch initial.String() {
	case "j", "q", "x":
		if rest, hasPrefix := strings.CutPrefix(finalName, "u"); hasPrefix {
			finalName = "ü" + rest
		}
	case "z", "c", "s":
		if finalName == "i" {
			return initial, dentalVowel, nil
		}
	case "zh", "ch", "sh", "r":
		if finalName == "i" {
			return initial, retroflexVowel, nil
		}
	}
	if finalName == "o" {
		finalName = "uo"
	}
	index := slices.Index(finalNames[:], finalName)
	if index < 0 {
		return 0, 0, fmt.Errorf("syllable %q has no known final", syllable)
	}
	return initial, Final(index), nil
}

func regularizeSpelling(syllable string) string {
	spelling := strings.ReplaceAll(syllable, "v", "ü")
	if regular, isIrregular := irregularSpellings[spelling]; isIrregular {
		return regular
	}
	for _, glide := range glideSpellings {
		if rest, hasPrefix := strings.CutPrefix(spelling, glide[0]); hasPrefix {
			return glide[1] + rest
		}
	}
	return spelling
}

func (i Initial) String() string { return initialNames[i] }

func (f Final) String() string { return finalNames[f] }

// ListStates returns the initial's HMM states in order.
func (i Initial) ListStates() []int {
	if i == NoInitial {
		return nil
	}
	return []int{2*int(i) - 1, 2 * int(i)}
}

// ListStates returns the final's HMM states in order.
func (f Final) ListStates() []int {
	first := firstFinalState + 3*int(f)
	return []int{first, first + 1, first + 2}
}

// IsVoiced reports whether the vocal folds vibrate from the start of the syllable.
func (i Initial) IsVoiced() bool {
	return slices.Contains([]string{"", "m", "n", "l", "r"}, i.String())
}

// IsAspirated reports whether the initial is an aspirated stop or affricate.
func (i Initial) IsAspirated() bool {
	return slices.Contains([]string{"p", "t", "k", "q", "ch", "c"}, i.String())
}

// IsFricative reports whether the initial is a voiceless fricative.
func (i Initial) IsFricative() bool {
	return slices.Contains([]string{"f", "h", "x", "sh", "s"}, i.String())
}

// StartsHigh reports whether the final starts with a high vowel or glide.
func (f Final) StartsHigh() bool {
	return !strings.ContainsAny(f.String()[:1], "aeo")
}

// EndsHigh reports whether the final ends in a high vowel or glide.
func (f Final) EndsHigh() bool {
	return strings.TrimRight(f.String(), "iuü") != f.String() || strings.HasSuffix(f.String(), "ao")
}

// IsNasal reports whether the final ends in n or ng.
func (f Final) IsNasal() bool {
	return strings.Contains(f.String(), "n")
}

// confusableInitials lists the contrasts that learners commonly miss.
var confusableInitials = [][2]string{
	{"b", "p"}, {"d", "t"}, {"g", "k"}, {"j", "q"}, {"z", "c"}, {"zh", "ch"},
	{"zh", "z"}, {"ch", "c"}, {"sh", "s"}, {"n", "l"}, {"l", "r"}, {"f", "h"}, {"q", "x"},
}

// IsConfusableWith reports whether learners commonly say one of the two initials for the other.
func (i Initial) IsConfusableWith(other Initial) bool {
	return slices.Contains(confusableInitials, [2]string{i.String(), other.String()}) ||
		slices.Contains(confusableInitials, [2]string{other.String(), i.String()})
}

// mannerGroups lists initials that sound alike to the acoustic model.
var mannerGroups = [][]string{
	{"", "m", "n", "l", "r"}, {"", "b", "d", "g"}, {"p", "t", "k", "h", "f"}, {"j", "q", "x", "zh", "ch", "sh", "z", "c", "s"},
}

// Resembles reports whether the two initials are articulated in a similar manner.
func (i Initial) Resembles(other Initial) bool {
	return slices.ContainsFunc(mannerGroups, func(group []string) bool {
		return slices.Contains(group, i.String()) && slices.Contains(group, other.String())
	})
}

// finalVariants lists the finals that stand in for one with too few training examples.
var finalVariants = map[string][]string{"ueng": {"ong", "un"}}

// erhuaVariants gives the vowels that remain of a final when the erhua suffix replaces its ending.
var erhuaVariants = map[string][]string{
	"i": {"e", "ie", "in"}, "ü": {"üe", "ün"}, "a": {"ai", "an"}, "ai": {"a", "an"}, "an": {"a", "ai"}, "ang": {"a", "an"},
	"ei": {"e", "en"}, "en": {"e", "ei"}, "eng": {"e", "en"}, "ia": {"ian"}, "ian": {"ia"}, "iang": {"ia"},
	"in": {"i", "ie"}, "ing": {"i", "in", "ie"}, "ua": {"uan"}, "uai": {"ua", "uan"}, "uan": {"ua", "uai"},
	"uang": {"ua"}, "ui": {"u", "uo", "un"}, "un": {"u", "uo", "ui"}, "üan": {"üe", "ia"}, "ün": {"ü", "üe"},
}

// Accepts reports whether heard is a correct pronunciation of the final.
func (f Final) Accepts(heard Final, hasErhua bool) bool {
	if heard.String() == f.String() || slices.Contains(finalVariants[f.String()], heard.String()) {
		return true
	}
	return hasErhua && (heard == Rhotic || slices.Contains(erhuaVariants[f.String()], heard.String()))
}
