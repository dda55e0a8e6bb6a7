package wordlist

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/chinese"
)

const (
	// maxPreambleRows is the allowance for titles, comments and headers on top of MaxRows.
	maxPreambleRows  = 10
	maxExcerptLength = 60
)

var (
	// Anki directives, Pleco categories, Markdown fences and Excel's separator hint.
	commentPattern = regexp.MustCompile("^(?:#(?:\\D|$)|//|```|sep=)")
	titlePattern   = regexp.MustCompile(`^(?:第\s*[\d一二三四五六七八九十百]+\s*(?:课|課|单元|單元)(?:$|[\s:：]\D*$|生词|词)|(?:生词|生詞|词语|词汇|单词)(?:表|[:：])\s*$|(?i:lesson|unit|chapter|week|hsk)\s*\d)`)
)

func isComment(text string) bool { return commentPattern.MatchString(text) }

// buildList interprets rows, using roles for the columns when they are given.
func buildList(rows []row, roles []Role) (List, error) {
	if len(rows) == 0 {
		return List{}, newError(ReasonEmpty, "The list is empty.")
	}
	if !slices.ContainsFunc(rows, func(r row) bool { return slices.ContainsFunc(r.cells, chinese.ContainsHan) }) {
		return List{}, newError(ReasonNoChinese, "The list holds no Chinese characters.")
	}
	isTyped := !slices.ContainsFunc(rows, func(r row) bool { return len(r.getFilledCells()) > 1 })
	if isTyped {
		rows = splitTypedRows(rows)
	}

	title, header, body := splitPreamble(rows)
	if len(body) > MaxRows {
		return List{}, newTooManyRowsError()
	}
	columnCount := 0
	for _, r := range body {
		columnCount = max(columnCount, len(r.cells))
	}
	switch {
	case len(roles) > 0:
		roles = append(slices.Clone(roles), slices.Repeat([]Role{RoleIgnored}, MaxColumns)...)[:columnCount]
	case isTyped:
		roles = []Role{RoleWord, RolePinyin, RoleMeaning}
	default:
		roles = inferRoles(header, body, columnCount)
	}

	list := List{Title: title, Words: []Word{}, Problems: []Problem{}, Columns: describeColumns(body, roles)}
	seen := map[string]bool{}
	for _, r := range body {
		word, cause := readWord(r, roles)
		key := word.Text + chinese.FormatNumbered(word.Syllables)
		if word.Text != "" && seen[key] {
			word, cause = Word{}, CauseDuplicate
		}
		if word.Text != "" {
			seen[key] = true
			list.Words = append(list.Words, word)
		}
		if cause != "" {
			list.Problems = append(list.Problems, Problem{r.number, cause, chinese.TruncateText(r.joinCells(), maxExcerptLength)})
		}
	}
	if len(body) == 0 {
		return List{}, newError(ReasonEmpty, "The list has a title or header but no words.")
	}
	if isTyped && len(list.Words) == 0 && slices.ContainsFunc(list.Problems, func(p Problem) bool { return p.Cause == CauseNotAWord }) {
		return List{}, newError(ReasonRunningText, "The input is running text, not a list of words.")
	}
	return list, nil
}

// splitPreamble separates the first title and the first header from the rows that hold entries.
// Comments, section titles and repeated headers are dropped wherever they stand.
func splitPreamble(rows []row) (title string, header row, body []row) {
	headerIndex := slices.IndexFunc(rows[:min(len(rows), maxPreambleRows)], isHeader)
	for index, r := range rows {
		cells := r.getFilledCells()
		text := r.joinCells()
		isTitle := index < headerIndex || titlePattern.MatchString(text) || len(body) == 0 && !chinese.ContainsHan(text)
		switch {
		case isHeader(r) || len(r.cells) == 1 && isHeader(row{cells: strings.Fields(text)}):
			if index == headerIndex {
				header = r
			}
		case isComment(cells[0]):
			if category, found := strings.CutPrefix(text, "//"); found && title == "" {
				title = strings.TrimSpace(category)
			}
		case len(cells) == 1 && isTitle:
			if title == "" {
				title = text
			}
		default:
			body = append(body, r)
		}
	}
	return chinese.TruncateText(title, maxExcerptLength), header, dropWordLabel(body)
}

// dropWordLabel removes the header of a list that has only a word column.
func dropWordLabel(rows []row) []row {
	if len(rows) > 1 && len(rows[0].getFilledCells()) == 1 && slices.Contains([]string{"生词", "生詞", "词语", "词汇"}, rows[0].joinCells()) {
		return rows[1:]
	}
	return rows
}

// readWord returns the zero Word when the row is skipped, and an empty Cause when it is read as given.
func readWord(r row, roles []Role) (Word, Cause) {
	wordCell := r.getCell(slices.Index(roles, RoleWord))
	head, isWord := parseHeadword(wordCell)
	if !chinese.ContainsHan(wordCell) {
		return Word{}, CauseNoChinese
	}
	if !isWord {
		return Word{}, CauseNotAWord
	}

	pinyin, meaning := r.getCell(slices.Index(roles, RolePinyin)), r.getCell(slices.Index(roles, RoleMeaning))
	if pinyin == "" && isPinyinFor(head.text, head.note) {
		pinyin = head.note
	} else if meaning == "" && !isPinyinFor(head.text, head.note) {
		meaning = head.note
	}
	// Flashcards often carry "píngguǒ - apple" on the back.
	if pinyin == "" {
		if prefix, rest := cutPinyin(head.text, meaning); prefix != "" && (rest != "" || toTonelessLetters(prefix) != strings.ToLower(prefix)) {
			pinyin, meaning = prefix, rest
		}
	}

	word, isPinyinValid := CompleteWord(head.text, pinyin, meaning)
	switch {
	case len(word.Syllables) != chinese.CountHan(word.Text):
		return Word{}, CauseNotAWord
	case word.Meaning == "":
		return Word{}, CauseNoMeaning
	case utf8.RuneCountInString(word.Meaning) > MaxMeaningLength:
		word.Meaning = chinese.TruncateText(word.Meaning, MaxMeaningLength)
		return word, CauseMeaningTooLong
	case !isPinyinValid:
		return word, CausePinyinMismatch
	}
	return word, ""
}
