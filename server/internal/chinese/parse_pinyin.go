package chinese

import (
	_ "embed"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// ErrInvalidPinyin is wrapped by every error of ParsePinyin.
var ErrInvalidPinyin = errors.New("invalid pinyin")

//go:embed data/syllables.txt
var syllableList string

var (
	validBases = newWordSet(syllableList)
	// vowellessBases are valid only on their own; inside a run of letters they would make English words parse.
	vowellessBases = newWordSet("m n ng hm hng r")
	// combiningTones includes the breve, which is often typed for the third tone's caron.
	combiningTones = map[rune]int{'\u0304': 1, '\u0301': 2, '\u030C': 3, '\u0306': 3, '\u0300': 4}
)

const maxBaseLength = len("zhuang")

// letterRun is typed pinyin between two separators or tone digits.
type letterRun struct {
	letters []byte
	// markedTones holds the tone mark on each letter, or 0.
	markedTones []int
	// finalTone is the digit that ends the run, or 0.
	finalTone int
}

// ParsePinyin parses pinyin typed with tone marks or digits, with or without spaces, in any case. ü may be
// written "v" or "u:". A syllable without a tone is neutral. Index is each syllable's position in the result.
func ParsePinyin(typed string) ([]Syllable, error) {
	runs, err := scanLetterRuns(typed)
	if err != nil {
		return nil, err
	}
	var syllables []Syllable
	for _, run := range runs {
		parsed := run.splitSyllables()
		if parsed == nil {
			return nil, fmt.Errorf("%w: %q is not a sequence of syllables", ErrInvalidPinyin, run.letters)
		}
		syllables = append(syllables, parsed...)
	}
	if len(syllables) == 0 {
		return nil, fmt.Errorf("%w: %q has no syllable", ErrInvalidPinyin, typed)
	}
	for index := range syllables {
		syllables[index].Index = index
	}
	return syllables, nil
}

func scanLetterRuns(typed string) ([]letterRun, error) {
	var runs []letterRun
	var run letterRun
	endRun := func() {
		if len(run.letters) > 0 {
			runs = append(runs, run)
		}
		run = letterRun{}
	}
	// Textbook fonts and the text copied from them use the single-storey ɑ and ɡ.
	normalized := strings.NewReplacer("u\u0308", "v", "u:", "v", "ɑ", "a", "ɡ", "g").Replace(strings.ToLower(norm.NFKD.String(typed)))
	for _, character := range normalized {
		hasLetter := len(run.letters) > 0
		switch {
		case character >= 'a' && character <= 'z':
			run.letters = append(run.letters, byte(character))
			run.markedTones = append(run.markedTones, 0)
		case hasLetter && combiningTones[character] != 0:
			run.markedTones[len(run.letters)-1] = combiningTones[character]
		case hasLetter && character == '0':
			run.finalTone = NeutralTone
			endRun()
		case hasLetter && character >= '1' && character <= '5':
			run.finalTone = int(character - '0')
			endRun()
		case unicode.IsSpace(character) || unicode.IsPunct(character):
			endRun()
		default:
			return nil, fmt.Errorf("%w: unexpected %q", ErrInvalidPinyin, character)
		}
	}
	endRun()
	return runs, nil
}

// splitSyllables returns the split with the lowest cost, or nil. By the rules of pinyin spelling a syllable
// that starts with a vowel follows an apostrophe, so "dangao" is dan-gao and not dang-ao.
func (r letterRun) splitSyllables() []Syllable {
	const vowelStartCost = 3
	type split struct {
		first     Syllable
		end, cost int
	}
	length := len(r.letters)
	best := make([]*split, length+1)
	best[length] = &split{}
	for start := length - 1; start >= 0; start-- {
		for end := min(length, start+maxBaseLength); end > start; end-- {
			syllable, isValid := r.readSyllable(start, end)
			if !isValid || best[end] == nil {
				continue
			}
			cost := best[end].cost + 1
			if start > 0 && startsWithVowel(syllable.Base) {
				cost += vowelStartCost
			}
			if best[start] == nil || cost < best[start].cost {
				best[start] = &split{first: syllable, end: end, cost: cost}
			}
		}
	}
	if best[0] == nil {
		return nil
	}
	var syllables []Syllable
	for start := 0; start < length; start = best[start].end {
		syllables = append(syllables, best[start].first)
	}
	return syllables
}

func (r letterRun) readSyllable(start, end int) (Syllable, bool) {
	base := normalizeUmlaut(string(r.letters[start:end]))
	isWholeRun := start == 0 && end == len(r.letters)
	if !validBases[base] && base != erhuaBase && (!isWholeRun || !vowellessBases[base]) {
		return Syllable{}, false
	}
	tone := 0
	for _, markedTone := range r.markedTones[start:end] {
		if markedTone != 0 && tone != 0 {
			return Syllable{}, false
		}
		tone = max(tone, markedTone)
	}
	// In "dianr3" the digit belongs to the syllable before the suffix.
	isBeforeFinalErhua := end == len(r.letters)-1 && r.letters[end] == 'r'
	if tone == 0 && (end == len(r.letters) || isBeforeFinalErhua) {
		tone = r.finalTone
	}
	if tone == 0 || base == erhuaBase {
		tone = NeutralTone
	}
	return Syllable{Base: base, Tone: tone, SpokenTones: newToneSet(tone)}, true
}

// normalizeUmlaut applies the standard spelling of ü: u after j, q, x and y, and v in lüe and nüe.
func normalizeUmlaut(base string) string {
	switch {
	case base == "lue" || base == "nue":
		return base[:1] + "ve"
	case strings.ContainsRune("jqxy", rune(base[0])):
		return strings.Replace(base, "v", "u", 1)
	}
	return base
}

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
