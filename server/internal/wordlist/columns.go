package wordlist

import (
	"slices"
	"strings"

	"tongzhuo/server/internal/chinese"
)

const (
	// roleSampleRowCount is the number of rows whose content decides the column roles.
	roleSampleRowCount = 100
	columnSampleCount  = 3
)

// headerLabels lists column names, in lower case and simplified characters.
var headerLabels = map[Role][]string{
	RoleWord: {
		"word", "words", "new word", "new words", "term", "hanzi", "chinese", "character", "characters", "simplified",
		"vocabulary", "vocab", "mandarin", "front", "生词", "词语", "词汇", "单词", "汉字", "中文", "汉语", "简体", "词",
		"chinesisch", "chinois", "chino", "китайский", "слово", "иероглиф", "中国语", "중국어", "단어",
	},
	RolePinyin: {"pinyin", "pīnyīn", "pronunciation", "reading", "拼音", "读音", "注音", "пиньинь", "ピンイン", "병음"},
	RoleMeaning: {
		"meaning", "meanings", "english", "definition", "translation", "gloss", "back", "意思", "释义", "英文", "英语",
		"翻译", "词义", "解释", "含义", "bedeutung", "deutsch", "français", "español", "significado", "перевод", "意味", "뜻",
	},
	RoleIgnored: {
		"no", "number", "pos", "part of speech", "type", "example", "examples", "sentence", "notes", "remarks", "lesson",
		"level", "hsk", "tags", "traditional", "序号", "词性", "例句", "备注", "繁体",
	},
}

func findLabelRole(cell string) (Role, bool) {
	if len(cell) > 64 {
		return "", false
	}
	label := strings.Trim(chinese.Simplify(strings.ToLower(bracketPattern.ReplaceAllString(cell, ""))), " .:：")
	for role, labels := range headerLabels {
		if slices.Contains(labels, label) {
			return role, true
		}
	}
	return "", false
}

// isHeader reports whether a row holds at least two column names. With Chinese in the row they must
// name distinct roles, which keeps an entry such as "意思, meaning" from being taken for a header.
func isHeader(r row) bool {
	var roles []Role
	for _, cell := range r.cells {
		if role, found := findLabelRole(cell); found && role != RoleIgnored {
			roles = append(roles, role)
		}
	}
	if len(roles) < 2 {
		return false
	}
	hasDistinctRoles := len(slices.Compact(roles)) >= 2
	return !slices.ContainsFunc(r.cells, chinese.ContainsHan) || hasDistinctRoles && !hasOwnPinyin(r)
}

// hasOwnPinyin recognizes an entry such as "词, cí, definition", whose cells are also column names.
func hasOwnPinyin(r row) bool {
	return slices.ContainsFunc(r.cells, func(word string) bool {
		return chinese.ContainsHan(word) && slices.ContainsFunc(r.cells, func(cell string) bool {
			_, isLabel := findLabelRole(cell)
			return !isLabel && !chinese.ContainsHan(cell) && isReadingOf(word, cell)
		})
	})
}

// inferRoles assigns each role to the column that header names for it, or else to the column whose
// content fits best. The word column is always decided by content, since "word" may label either language.
func inferRoles(header row, rows []row, columnCount int) []Role {
	rows = rows[:min(len(rows), roleSampleRowCount)]
	roles := make([]Role, columnCount)
	labelRoles := make([]Role, columnCount)
	for index := range labelRoles {
		labelRoles[index], _ = findLabelRole(header.getCell(index))
	}

	assignRole := func(role Role, scoreColumn func(index int) int) int {
		bestIndex, bestScore := -1, 0
		for index := range roles {
			if roles[index] != "" || labelRoles[index] == RoleIgnored && role != RoleWord {
				continue
			}
			score := scoreColumn(index)
			if score > 0 && labelRoles[index] == role {
				score += 2 * len(rows)
			}
			if score > bestScore {
				bestIndex, bestScore = index, score
			}
		}
		if bestIndex >= 0 {
			roles[bestIndex] = role
		}
		return bestIndex
	}

	wordIndex := assignRole(RoleWord, func(index int) int { return scoreWordColumn(rows, index) })
	assignRole(RolePinyin, func(index int) int { return scorePinyinColumn(rows, index, wordIndex) })
	assignRole(RoleMeaning, func(index int) int {
		return scoreMeaningColumn(rows, index, labelRoles[index] == RoleMeaning)
	})
	for index, role := range roles {
		if role == "" {
			roles[index] = RoleIgnored
		}
	}
	return roles
}

// scoreWordColumn counts distinct words, so that a lesson or part-of-speech column loses. Dictionary
// words count double, so that a column of example sentences loses too.
func scoreWordColumn(rows []row, index int) int {
	score := 0
	seen := map[string]bool{}
	for _, r := range rows {
		word, isWord := parseHeadword(r.getCell(index))
		if !isWord || seen[word.text] {
			continue
		}
		seen[word.text] = true
		score++
		if chinese.Lookup(word.text) != nil {
			score++
		}
	}
	return score
}

func scorePinyinColumn(rows []row, index, wordIndex int) int {
	filledCount := countRows(rows, func(r row) bool { return r.getCell(index) != "" })
	readingCount := countRows(rows, func(r row) bool {
		word, isWord := parseHeadword(r.getCell(wordIndex))
		return isWord && isPinyinFor(word.text, r.getCell(index))
	})
	if 2*readingCount < filledCount {
		return 0
	}
	return readingCount
}

// scoreMeaningColumn counts distinct values. An unlabelled Chinese column is not taken for meanings,
// since it usually holds traditional forms or examples.
func scoreMeaningColumn(rows []row, index int, isLabelled bool) int {
	seen := map[string]bool{}
	for _, r := range rows {
		cell := r.getCell(index)
		isChinese := 3*chinese.CountHan(cell) > len(cell)/2
		if hasLetter(cell) && (isLabelled || !isChinese && partOfSpeechPattern.FindString(cell) != cell) {
			seen[cell] = true
		}
	}
	return len(seen)
}

func describeColumns(rows []row, roles []Role) []Column {
	columns := make([]Column, len(roles))
	for index, role := range roles {
		columns[index] = Column{Role: role, Samples: []string{}}
		for _, r := range rows {
			if cell := r.getCell(index); cell != "" && len(columns[index].Samples) < columnSampleCount {
				columns[index].Samples = append(columns[index].Samples, chinese.TruncateText(cell, maxExcerptLength))
			}
		}
	}
	return columns
}
