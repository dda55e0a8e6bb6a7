package vocabulary

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

// SavedWord is a word in a user's word book. Each reading of a polyphone is a word of its own.
type SavedWord struct {
	ID            uuid.UUID `json:"-"`
	UserID        uuid.UUID `json:"-"`
	Text          string    `json:"text"`
	Pinyin        string    `json:"pinyin"`
	Meaning       string    `json:"meaning"`
	Simplified    string    `json:"simplified"`
	PinyinLetters string    `json:"pinyin_letters"`
	CreatedAt     time.Time `json:"-"`
}

// NewWord is a word to add. The dictionary supplies an empty Pinyin or Meaning.
type NewWord struct {
	Text, Pinyin, Meaning string
}

var newestFirst = database.PageOrder[SavedWord]{
	TimeColumn: "created_at", IDColumn: "id",
	GetKey: func(word SavedWord) (time.Time, uuid.UUID) { return word.CreatedAt, word.ID },
}

func newSavedWord(input NewWord) SavedWord {
	text := strings.TrimSpace(input.Text)
	word := resolveWord(text, input.Pinyin)
	syllables := word.syllables
	// 一 is one word whether it was tapped as yī, yí or yì.
	if !word.isPhrase && joinBases(word.entries[0].Syllables) == joinBases(syllables) {
		syllables = word.entries[0].Syllables
	}
	saved := SavedWord{
		Text:          text,
		Pinyin:        chinese.FormatMarked(syllables),
		Meaning:       strings.TrimSpace(input.Meaning),
		Simplified:    chinese.Simplify(text),
		PinyinLetters: joinBases(syllables),
	}
	if word.isPhrase {
		saved.Pinyin = strings.Join(database.MapRows(syllables, chinese.Syllable.Marked), " ")
	}
	if saved.Meaning == "" {
		saved.Meaning = word.summarizeMeaning(nil)
	}
	return saved
}

// summarizeMeaning returns the main meaning, from translations (by entry key) where they have it.
func (w resolvedWord) summarizeMeaning(translations map[string][]string) string {
	entries := w.entries
	if !w.isPhrase {
		entries = entries[:1]
	}
	return strings.Join(database.MapRows(entries, func(entry chinese.Entry) string {
		if translated := translations[buildEntryKey(entry)]; translated != nil {
			return translated[0]
		}
		return entry.ShortMeaning()
	}), " + ")
}

func presentSavedWord(word SavedWord) contract.SavedWord {
	return contract.SavedWord{ID: word.ID, Text: word.Text, Pinyin: word.Pinyin, Meaning: word.Meaning, CreatedAt: word.CreatedAt}
}

func (s *Service) selectSavedWord(ctx context.Context, user *model.User, word SavedWord) *gorm.DB {
	return s.db.WithContext(ctx).Where("user_id = ? AND text = ? AND pinyin = ?", user.ID, word.Text, word.Pinyin)
}

// AddWords adds words to the word book of each user, in one statement. A word that a user already has is kept
// as it is.
func (s *Service) AddWords(ctx context.Context, userIDs []uuid.UUID, words []NewWord) error {
	if len(userIDs) == 0 || len(words) == 0 {
		return nil
	}
	rows, err := json.Marshal(database.MapRows(words, newSavedWord))
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Exec(`
		INSERT INTO saved_words (id, user_id, text, pinyin, meaning, simplified, pinyin_letters, created_at)
		SELECT gen_random_uuid(), users.id, word.text, word.pinyin, word.meaning, word.simplified, word.pinyin_letters, ?
		FROM users, jsonb_to_recordset(?::jsonb) AS word (text text, pinyin text, meaning text, simplified text, pinyin_letters text)
		WHERE users.id IN ?
		ORDER BY users.id, word.text, word.pinyin
		ON CONFLICT (user_id, text, pinyin) DO NOTHING`, s.now(), string(rows), userIDs).Error
	if err != nil {
		return fmt.Errorf("add saved words: %w", err)
	}
	return nil
}

// SaveWord adds one word to the user's word book, with its meaning in their language if that is cached.
func (s *Service) SaveWord(ctx context.Context, user *model.User, input contract.SavedWordInput) (contract.SavedWord, error) {
	if err := requireChinese("text", input.Text); err != nil {
		return contract.SavedWord{}, err
	}
	word := NewWord{Text: strings.TrimSpace(input.Text), Pinyin: input.Pinyin, Meaning: input.Meaning}
	if word.Meaning == "" {
		resolved := resolveWord(word.Text, word.Pinyin)
		translations, _, err := s.loadTranslations(ctx, resolved.entries, user.UILanguage)
		if err != nil {
			return contract.SavedWord{}, err
		}
		word.Meaning = resolved.summarizeMeaning(translations)
	}
	if err := s.AddWords(ctx, []uuid.UUID{user.ID}, []NewWord{word}); err != nil {
		return contract.SavedWord{}, err
	}
	saved, err := database.TakeOne[SavedWord](s.selectSavedWord(ctx, user, newSavedWord(word)), "saved word")
	return presentSavedWord(saved), err
}

// ListSavedWords returns the user's words that match query by characters, pinyin or meaning.
func (s *Service) ListSavedWords(ctx context.Context, user *model.User, query string, page database.PageRequest) (contract.SavedWordPage, error) {
	selection := s.db.WithContext(ctx).Model(&SavedWord{}).Where("user_id = ?", user.ID)
	if query = strings.TrimSpace(query); query != "" {
		letters := strings.ToLower(strings.ReplaceAll(query, " ", ""))
		if syllables, err := chinese.ParsePinyin(query); err == nil {
			letters = joinBases(syllables)
		}
		selection = selection.Where("strpos(simplified, ?) > 0 OR strpos(pinyin_letters, ?) > 0 OR strpos(lower(meaning), lower(?)) > 0",
			chinese.Simplify(query), letters, query)
	}
	selection = selection.Session(&gorm.Session{})
	var totalCount int64
	if err := selection.Count(&totalCount).Error; err != nil {
		return contract.SavedWordPage{}, fmt.Errorf("count saved words: %w", err)
	}
	rows, nextCursor, err := database.FindPage(selection, newestFirst, page)
	return contract.SavedWordPage{Items: database.MapRows(rows, presentSavedWord), TotalCount: int(totalCount), NextCursor: nextCursor}, err
}

// RemoveWord deletes a word from the user's word book.
func (s *Service) RemoveWord(ctx context.Context, user *model.User, id uuid.UUID) error {
	return database.RequireAffected(s.db.WithContext(ctx).Where("id = ? AND user_id = ?", id, user.ID).Delete(&SavedWord{}), "saved word")
}
