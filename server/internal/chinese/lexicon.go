package chinese

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"encoding/binary"
	"fmt"
	"io"
	"math"
	"strconv"
	"strings"
	"sync"
	"unicode/utf8"
)

var (
	//go:embed data/dictionary.tsv.gz
	dictionaryFile []byte
	//go:embed data/simplified-forms.tsv.gz
	simplifiedFormsFile []byte
)

// record is one dictionary line. Its fields share the memory of the decompressed file.
type record struct {
	traditional, pinyin, measureWords, meanings string
}

// lexeme is a simplified headword with its records, the likeliest first.
type lexeme struct {
	simplified   string
	records      []record
	pinyin       string // the reading when no rule or statistic applies
	partOfSpeech string
	frequency    int
	cost         float32 // negative log probability; +Inf keeps the word out of segmentation
	classes      wordClass
}

type lexicon struct {
	lexemes []lexeme
	// words maps headwords of both scripts to their lexeme, and a mere prefix of a headword to nil.
	words           map[string]*lexeme
	simplifiedForms map[rune]rune
	// traditionalReadings holds the traditional characters that have one reading, such as 隻 for 只.
	traditionalReadings map[string]string
	rules               map[string][]rule
	contextWeights      map[string][]weightedReading
}

var getLexicon = sync.OnceValue(loadLexicon)

// Preload loads the embedded data, so that the first request does not wait for it.
func Preload() {
	getLexicon()
}

// loadLexicon panics on malformed embedded data, which is a build defect that any test reveals.
func loadLexicon() *lexicon {
	l := &lexicon{
		lexemes:         parseDictionary(decompress(dictionaryFile)),
		simplifiedForms: map[rune]rune{},
		rules:           parseRules(rulesFile),
		contextWeights:  parseContextWeights(decompress(contextWeightsFile)),
	}
	for line := range strings.Lines(decompress(simplifiedFormsFile)) {
		pair := []rune(line)
		l.simplifiedForms[pair[0]] = pair[2]
	}
	l.indexWords()
	l.indexTraditionalReadings()
	l.applyCorrections()
	return l
}

func decompress(file []byte) string {
	var content strings.Builder
	// A gzip file ends with the size of its content; growing once halves the peak memory of loading.
	content.Grow(int(binary.LittleEndian.Uint32(file[len(file)-4:])))
	reader, err := gzip.NewReader(bytes.NewReader(file))
	if err == nil {
		_, err = io.Copy(&content, reader) //nolint:gosec // The file is embedded, so its size is known.
	}
	if err != nil {
		panic(fmt.Sprintf("chinese: decompress embedded data: %v", err))
	}
	return content.String()
}

func parseDictionary(content string) []lexeme {
	lineCount := strings.Count(content, "\n")
	records := make([]record, 0, lineCount)
	lexemes := make([]lexeme, 0, lineCount)
	for line := range strings.Lines(content) {
		var fields [7]string
		rest := strings.TrimSuffix(line, "\n")
		for index := range fields {
			fields[index], rest, _ = strings.Cut(rest, "\t")
		}
		records = append(records, record{traditional: fields[1], pinyin: fields[2], measureWords: fields[5], meanings: fields[6]})
		if len(lexemes) == 0 || lexemes[len(lexemes)-1].simplified != fields[0] {
			frequency, _ := strconv.Atoi(fields[3])
			lexemes = append(lexemes, lexeme{
				simplified:   fields[0],
				pinyin:       strings.ToLower(fields[2]),
				partOfSpeech: fields[4],
				frequency:    frequency,
				cost:         computeWordCost(frequency),
				classes:      classifyWord(fields[0], fields[4], fields[2], fields[6]),
			})
		}
		current := &lexemes[len(lexemes)-1]
		current.records = records[len(records)-len(current.records)-1:]
	}
	return lexemes
}

func computeWordCost(frequency int) float32 {
	const corpusSize, smoothing = 1e8, 5
	return float32(math.Log(corpusSize / float64(frequency+smoothing)))
}

func (l *lexicon) indexWords() {
	l.words = make(map[string]*lexeme, len(l.lexemes)*3/2)
	for index := range l.lexemes {
		l.addWord(l.lexemes[index].simplified, &l.lexemes[index])
	}
	// Text is matched after simplifyCharacters, which turns some headwords (看著, 乾隆) into other spellings.
	for index := range l.lexemes {
		word := &l.lexemes[index]
		for _, record := range word.records {
			if spelling := l.simplifyCharacters(record.traditional); spelling != word.simplified && l.words[spelling] == nil {
				l.addWord(spelling, word)
			}
		}
	}
}

func (l *lexicon) addWord(spelling string, word *lexeme) {
	l.words[spelling] = word
	for offset := range spelling {
		if _, found := l.words[spelling[:offset]]; !found {
			l.words[spelling[:offset]] = nil
		}
	}
}

func (l *lexicon) indexTraditionalReadings() {
	l.traditionalReadings = map[string]string{}
	for _, word := range l.lexemes {
		if utf8.RuneCountInString(word.simplified) > 1 {
			continue
		}
		for _, record := range word.records {
			if l.simplifyCharacters(record.traditional) == record.traditional {
				continue
			}
			pinyin := strings.ToLower(record.pinyin)
			if previous, found := l.traditionalReadings[record.traditional]; found && previous != pinyin {
				pinyin = ""
			}
			l.traditionalReadings[record.traditional] = pinyin
		}
	}
}

// splitDataLines returns the whitespace-separated fields of each line that is not blank or a # comment.
func splitDataLines(content string) [][]string {
	var lines [][]string
	for line := range strings.Lines(content) {
		if fields := strings.Fields(line); len(fields) > 0 && fields[0] != "#" {
			lines = append(lines, fields)
		}
	}
	return lines
}

func (l *lexicon) simplifyCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if simplified, found := l.simplifiedForms[character]; found {
			return simplified
		}
		return character
	}, text)
}
