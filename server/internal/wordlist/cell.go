package wordlist

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
	"golang.org/x/text/unicode/norm"

	"tongzhuo/server/internal/chinese"
)

// maxWordCellBytes leaves room for a word with its pinyin and meaning in brackets.
const maxWordCellBytes = 512

var (
	// Anki media references and terminal colour codes.
	markupPattern = regexp.MustCompile(`\[sound:[^\]]*\]|\x1b\[[0-9;]*m|\*\*`)
	// What a spreadsheet shows for a formula that failed.
	formulaErrorPattern = regexp.MustCompile(`^#(?:N/A|NAME\?|(?:DIV/0|NULL|NUM|REF|VALUE|SPILL|CALC)!)$`)
	// "1.", "(2)", "#3", "④", "五、" or a bullet at the start of an entry.
	numberingPattern = regexp.MustCompile(`^(?:[(（#]?\p{Nd}{1,4}(?:[.．、:：)）]\s*|\s+)|[①-⑳]\s*|[-*•·●○▪–—]\s*)+`)
	// A headword followed by notes in brackets: 苹果[蘋果], 苹果 (píngguǒ), 苹果（名）.
	bracketPattern = regexp.MustCompile(`[(（\[【]([^()（）\[\]【】]*)[)）\]】]`)
	// Chinese characters, with the Latin capitals of T恤 and 卡拉OK and the ellipses of 因为……所以…….
	headwordPattern = regexp.MustCompile(`^[A-Z]{0,3}\p{Han}[\p{Han}…]*[A-Z]{0,3}$`)
)

func hasLetter(text string) bool { return strings.ContainsFunc(text, unicode.IsLetter) }

// cleanCell removes markup and invisible characters, composes accents and collapses white space.
// A formula error becomes an empty cell.
func cleanCell(cell string) string {
	if formulaErrorPattern.MatchString(cell) {
		return ""
	}
	if strings.ContainsAny(cell, "<&") {
		cell = stripHTML(cell)
	}
	if strings.ContainsAny(cell, "[*") {
		cell = markupPattern.ReplaceAllString(cell, "")
	}
	cell = strings.Map(func(r rune) rune {
		switch {
		case unicode.IsSpace(r):
			return ' '
		// Pleco marks formatting with private-use code points.
		case unicode.In(r, unicode.Cc, unicode.Co), r == '\u200b':
			return -1
		// Textbook fonts print pinyin with the single-storey letters.
		case r == 'ɑ':
			return 'a'
		case r == 'ɡ':
			return 'g'
		}
		return r
	}, cell)
	return strings.Join(strings.Fields(norm.NFC.String(cell)), " ")
}

// stripHTML drops known HTML tags and decodes entities. Other text in angle brackets stays.
func stripHTML(cell string) string {
	var text strings.Builder
	tokenizer := html.NewTokenizer(strings.NewReader(cell))
	for tokenizer.Next() != html.ErrorToken {
		raw := string(tokenizer.Raw())
		token := tokenizer.Token()
		switch {
		case token.Type == html.TextToken:
			text.WriteString(token.Data)
		case token.DataAtom == 0:
			text.WriteString(raw)
		case token.DataAtom == atom.Br, token.DataAtom == atom.Div, token.DataAtom == atom.P, token.DataAtom == atom.Li:
			text.WriteByte(' ')
		}
	}
	text.Write(tokenizer.Raw())
	return text.String()
}

// headword is the content of a word cell.
type headword struct {
	text string
	// note is the non-Chinese text in brackets after the word, which is pinyin or a meaning.
	note string
}

// parseHeadword reads a cell that holds one word, optionally numbered and annotated in brackets.
func parseHeadword(cell string) (headword, bool) {
	var word headword
	if len(cell) > maxWordCellBytes || !chinese.ContainsHan(cell) {
		return word, false
	}
	text := bracketPattern.ReplaceAllStringFunc(numberingPattern.ReplaceAllString(cell, ""), func(match string) string {
		content := strings.TrimSpace(bracketPattern.FindStringSubmatch(match)[1])
		if content == "儿" {
			return content
		}
		if word.note == "" && !chinese.ContainsHan(content) {
			word.note = content
		}
		return ""
	})
	// 苹果/蘋果 lists two spellings of one word.
	text, _, _ = strings.Cut(text, "/")
	text = strings.ReplaceAll(strings.ReplaceAll(text, " ", ""), "...", "…")
	word.text = strings.TrimRight(text, "。！？!?.*")
	return word, utf8.RuneCountInString(word.text) <= MaxWordLength && headwordPattern.MatchString(word.text)
}
