package vocabulary

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
)

// translationRule counts only cache misses. It is apart from the daily AI quota, so that reading a passage
// does not use up a learner's questions.
var translationRule = ratelimit.Rule{Name: "word-translation", Count: 300, Period: time.Hour}

type entryTranslation struct {
	EntryKey string
	Language contract.Language
	Meanings []string `gorm:"serializer:json"`
}

type promptEntry struct {
	Word     string   `json:"word"`
	Pinyin   string   `json:"pinyin"`
	Meanings []string `json:"meanings"`
}

type translationReply struct {
	Entries []struct {
		Meanings []string `json:"meanings" validate:"min=1,max=8,dive,min=1,max=200"`
	} `json:"entries" validate:"min=1,dive"`
}

// TranslateWord returns the meanings of the entries of text in language. Only dictionary text reaches the
// provider, so the cached result is safe to share between users.
func (s *Service) TranslateWord(ctx context.Context, user *model.User, text string, language contract.Language) (contract.WordTranslation, error) {
	entries := resolveWord(text, "").entries
	meanings, missing, err := s.loadTranslations(ctx, entries, language)
	if err != nil || len(missing) == 0 {
		return contract.WordTranslation{Meanings: meanings}, err
	}
	if err := s.limiter.CountAttempt(ctx, translationRule, user.ID.String()); err != nil {
		return contract.WordTranslation{}, err
	}
	_, err, _ = s.translations.Do(string(language)+text, func() (any, error) {
		// Other callers may be waiting, so the request outlives this one's context. The AI timeout bounds it.
		return nil, s.fetchTranslations(context.WithoutCancel(ctx), missing, language)
	})
	if err != nil {
		return contract.WordTranslation{}, err
	}
	meanings, _, err = s.loadTranslations(ctx, entries, language)
	return contract.WordTranslation{Meanings: meanings}, err
}

// loadTranslations returns the stored meanings by entry key, and the entries that still need translating.
func (s *Service) loadTranslations(ctx context.Context, entries []chinese.Entry, language contract.Language) (map[string][]string, []chinese.Entry, error) {
	meanings := map[string][]string{}
	if language == contract.LanguageEn || len(entries) == 0 {
		return meanings, nil, nil
	}
	var rows []entryTranslation
	err := s.db.WithContext(ctx).Where("language = ? AND entry_key IN ?", language, database.MapRows(entries, buildEntryKey)).Find(&rows).Error
	if err != nil {
		return nil, nil, fmt.Errorf("load entry translations: %w", err)
	}
	for _, row := range rows {
		meanings[row.EntryKey] = row.Meanings
	}
	var missing []chinese.Entry
	for _, entry := range entries {
		if meanings[buildEntryKey(entry)] == nil {
			missing = append(missing, entry)
		}
	}
	return meanings, missing, nil
}

func (s *Service) fetchTranslations(ctx context.Context, entries []chinese.Entry, language contract.Language) error {
	input := database.MapRows(entries, func(entry chinese.Entry) promptEntry {
		return promptEntry{Word: entry.Simplified, Pinyin: chinese.FormatMarked(entry.Syllables), Meanings: entry.Meanings}
	})
	request := ai.Request{Prompt: "word-meanings", Learner: ai.Learner{Language: string(language)}, Input: map[string]any{"entries": input}}
	reply, err := ai.Complete(ctx, s.provider, request, func(reply *translationReply) error {
		if len(reply.Entries) != len(entries) {
			return fmt.Errorf("reply has %d entries, expected %d", len(reply.Entries), len(entries))
		}
		return nil
	})
	if err != nil {
		return err
	}
	rows := make([]entryTranslation, len(entries))
	for index, entry := range entries {
		rows[index] = entryTranslation{EntryKey: buildEntryKey(entry), Language: language, Meanings: reply.Entries[index].Meanings}
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("store entry translations: %w", err)
	}
	return nil
}
