package authoring

import (
	"errors"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/wordlist"
)

// ParseWordListText reads a pasted or recognized word list.
func ParseWordListText(input contract.WordListText) (contract.WordList, error) {
	return presentWordList(wordlist.ParseText(input.Text, wordlist.Options{Roles: convertRoles(input.Roles)}))
}

// ParseWordListFile reads an uploaded word list. An empty encoding, sheet or roles is inferred.
func ParseWordListFile(data []byte, encoding, sheet string, roles []string) (contract.WordList, error) {
	return presentWordList(wordlist.ParseFile(data, wordlist.Options{Encoding: encoding, Sheet: sheet, Roles: convertRoles(roles)}))
}

func convertRoles[Name ~string](names []Name) []wordlist.Role {
	return database.MapRows(names, func(name Name) wordlist.Role { return wordlist.Role(name) })
}

func presentWordList(list wordlist.List, err error) (contract.WordList, error) {
	if refusal, isRefusal := errors.AsType[*wordlist.Error](err); isRefusal {
		return contract.WordList{}, apperror.New(apperror.KindInvalid, "word_list_"+string(refusal.Reason), refusal.Message)
	}
	return contract.WordList{
		Title: list.Title, Encoding: list.Encoding, Sheets: list.Sheets, Sheet: list.Sheet,
		Words: database.MapRows(list.Words, presentWord),
		Problems: database.MapRows(list.Problems, func(problem wordlist.Problem) contract.WordListProblem {
			return contract.WordListProblem{
				RowNumber: problem.RowNumber, Cause: contract.WordListProblemCause(problem.Cause), Excerpt: problem.Excerpt,
			}
		}),
		Columns: database.MapRows(list.Columns, func(column wordlist.Column) contract.WordListColumn {
			return contract.WordListColumn{Role: contract.ColumnRole(column.Role), Samples: column.Samples}
		}),
	}, err
}

func presentWord(word wordlist.Word) contract.ListedWord {
	return contract.ListedWord{Text: word.Text, Pinyin: chinese.FormatMarked(word.Syllables), Meaning: word.Meaning}
}
