package authoring

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/vocabulary"
)

// maxExtractedWords bounds the words taken from an assignment that was not made from a word list.
const maxExtractedWords = 60

// SendWords adds an assignment's words to the word book of each student in its class.
func (s *Service) SendWords(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.SentWords, error) {
	db := s.db.WithContext(ctx)
	loaded, err := loadSourcedAssignment(db, teacher, id)
	if err != nil {
		return contract.SentWords{}, err
	}
	studentIDs, err := classroom.ListStudentIDs(db, loaded.ClassID)
	if err != nil {
		return contract.SentWords{}, err
	}
	words := database.MapRows(loaded.listWords(), func(word contract.ListedWord) vocabulary.NewWord {
		return vocabulary.NewWord{Text: word.Text, Pinyin: word.Pinyin, Meaning: word.Meaning}
	})
	return contract.SentWords{WordCount: len(words), StudentCount: len(studentIDs)}, s.wordBooks.AddWords(ctx, studentIDs, words)
}

// listWords returns the imported words of a word-list assignment. For any other it returns the
// dictionary words of its matching tiles, then those of two or more characters in its texts.
func (a sourcedAssignment) listWords() []contract.ListedWord {
	if a.source.Kind == contract.AssignmentSourceKindWords {
		return a.source.Words
	}
	var tileTexts, textWords []string
	for _, row := range a.exercises {
		for _, pair := range row.Content.Pairs {
			tileTexts = append(tileTexts, pair.Left, pair.Right)
		}
		for _, word := range chinese.Annotate(joinTaughtTexts(row.Content)) {
			if chinese.CountHan(word.Text) > 1 {
				textWords = append(textWords, word.Text)
			}
		}
	}

	var words []contract.ListedWord
	for _, text := range append(tileTexts, textWords...) {
		word := contract.ListedWord{Text: text}
		if len(words) < maxExtractedWords && chinese.ContainsHan(text) && chinese.Lookup(text) != nil && !slices.Contains(words, word) {
			words = append(words, word)
		}
	}
	return words
}

// joinTaughtTexts leaves out instructions and wrong options.
func joinTaughtTexts(content contract.ExerciseContent) string {
	texts := []string{content.ReferenceText, content.AudioText}
	if answer := content.Answer; answer != nil && answer.OptionIndex != nil {
		texts = append(texts, content.Options[*answer.OptionIndex])
	}
	if answer := content.Answer; answer != nil && len(answer.Orders) > 0 {
		texts = append(texts, strings.Join(answer.Orders[0], ""))
	}
	return strings.Join(texts, "\n")
}
