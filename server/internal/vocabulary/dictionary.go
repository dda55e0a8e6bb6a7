package vocabulary

import (
	"context"
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
)

const maxSearchResultCount = 50

// resolvedWord is a text with its reading and its dictionary entries.
type resolvedWord struct {
	syllables []chinese.Syllable
	// entries has the entry of syllables first. For a phrase it has one entry per part.
	entries  []chinese.Entry
	isPhrase bool
}

// resolveWord uses pinyin where it has one syllable per character, and otherwise the commonest reading.
func resolveWord(text, pinyin string) resolvedWord {
	syllables, _ := chinese.ParsePinyin(pinyin)
	if len(syllables) != chinese.CountHan(text) {
		syllables = nil
	}
	word := resolvedWord{syllables: syllables, entries: lookUpByReading(text, syllables)}
	switch {
	case len(word.entries) == 0:
		return resolvePhrase(text, syllables)
	case syllables == nil:
		word.syllables = word.entries[0].Syllables
	}
	return word
}

func resolvePhrase(text string, syllables []chinese.Syllable) resolvedWord {
	words := chinese.Annotate(text)
	phrase := resolvedWord{syllables: syllables, isPhrase: true}
	if syllables == nil {
		phrase.syllables = chinese.CollectSyllables(words)
	}
	addPart := func(entries []chinese.Entry) {
		if len(entries) > 0 && !slices.ContainsFunc(phrase.entries, func(entry chinese.Entry) bool { return entry.Simplified == entries[0].Simplified }) {
			phrase.entries = append(phrase.entries, entries[0])
		}
	}
	for _, word := range words {
		if entries := lookUpByReading(word.Text, word.Syllables); len(entries) > 0 || !chinese.ContainsHan(word.Text) {
			addPart(entries)
			continue
		}
		for index, syllable := range word.Syllables {
			addPart(lookUpByReading(string([]rune(word.Text)[index]), []chinese.Syllable{syllable}))
		}
	}
	return phrase
}

// lookUpByReading orders the entries of text by how closely they match syllables. Tones may differ, because
// 一, 不 and repeated verbs change theirs in context.
func lookUpByReading(text string, syllables []chinese.Syllable) []chinese.Entry {
	entries := chinese.Lookup(text)
	if syllables == nil {
		return entries
	}
	measureDistance := func(entry chinese.Entry) int {
		switch {
		case chinese.FormatNumbered(entry.Syllables) == chinese.FormatNumbered(syllables):
			return 0
		case joinBases(entry.Syllables) == joinBases(syllables):
			return 1
		}
		return 2
	}
	slices.SortStableFunc(entries, func(a, b chinese.Entry) int { return measureDistance(a) - measureDistance(b) })
	return entries
}

func joinBases(syllables []chinese.Syllable) string {
	return strings.Join(database.MapRows(syllables, func(syllable chinese.Syllable) string { return syllable.Base }), "")
}

// buildEntryKey covers the meanings, so that a new edition of the dictionary reuses no stale translation.
func buildEntryKey(entry chinese.Entry) string {
	digest := sha256.Sum256([]byte(entry.Traditional + chinese.FormatNumbered(entry.Syllables) + strings.Join(entry.Meanings, "/")))
	return fmt.Sprintf("%s-%x", entry.Simplified, digest[:6])
}

func presentEntry(entry chinese.Entry) contract.DictionaryEntry {
	return contract.DictionaryEntry{
		Key:         buildEntryKey(entry),
		Simplified:  entry.Simplified,
		Traditional: entry.Traditional,
		Pinyin:      chinese.FormatMarked(entry.Syllables),
		Meanings:    entry.Meanings,
		MeasureWords: database.MapRows(entry.MeasureWords, func(word chinese.MeasureWord) contract.MeasureWord {
			return contract.MeasureWord{Text: word.Simplified, Pinyin: chinese.FormatMarked(word.Syllables)}
		}),
	}
}

func requireChinese(field, text string) error {
	if !chinese.ContainsHan(text) {
		return apperror.NewInvalidField(field, apperror.FieldInvalid, "must contain a Chinese character")
	}
	return nil
}

// LookUpWord returns the entries of text, and its row in the user's word book if it has one.
func (s *Service) LookUpWord(ctx context.Context, user *model.User, text, pinyin string) (contract.WordDetail, error) {
	if err := requireChinese("text", text); err != nil {
		return contract.WordDetail{}, err
	}
	word := resolveWord(text, pinyin)
	detail := contract.WordDetail{
		Text:      text,
		Pinyin:    chinese.FormatMarked(word.syllables),
		Syllables: database.MapRows(word.syllables, chinese.Syllable.Marked),
		Entries:   database.MapRows(word.entries, presentEntry),
		IsPhrase:  word.isPhrase,
	}
	saved, err := database.TakeOptional[SavedWord](s.selectSavedWord(ctx, user, newSavedWord(NewWord{Text: text, Pinyin: pinyin})))
	if err != nil {
		return contract.WordDetail{}, fmt.Errorf("load saved word: %w", err)
	}
	if saved != nil {
		detail.SavedWord = new(presentSavedWord(*saved))
	}
	return detail, nil
}

// SearchDictionary finds entries by characters, pinyin or English.
func SearchDictionary(query string) contract.DictionaryResults {
	return contract.DictionaryResults{Items: database.MapRows(chinese.Search(query, maxSearchResultCount), presentEntry)}
}

// AnnotateDraft annotates the strings of an unsaved exercise as they will be annotated once it is saved.
func AnnotateDraft(request contract.AnnotationRequest) contract.DraftAnnotations {
	content := contract.ExerciseContent{Options: request.Texts, Readings: request.Readings}
	if len(request.Chips) > 0 {
		content.Answer = &contract.AnswerKey{Orders: []contract.WordOrder{request.Chips}}
	}
	return contract.DraftAnnotations{Annotations: exercise.Annotate(content)}
}

// ListReadings returns each reading of character with its main meaning.
func ListReadings(character string) (contract.CharacterReadings, error) {
	if err := requireChinese("character", character); err != nil {
		return contract.CharacterReadings{}, err
	}
	items := database.MapRows(listPossibleReadings([]rune(character)[0]), func(syllable chinese.Syllable) contract.CharacterReading {
		reading := contract.CharacterReading{Pinyin: syllable.Marked()}
		if entries := lookUpByReading(character, []chinese.Syllable{syllable}); len(entries) > 0 && entries[0].Syllables[0].Marked() == reading.Pinyin {
			reading.Meaning = entries[0].ShortMeaning()
		}
		return reading
	})
	return contract.CharacterReadings{Items: items}, nil
}

// listPossibleReadings adds to the dictionary's readings those that arise in context: the changed tones of 一
// and 不, and the neutral tone, which any syllable can take.
func listPossibleReadings(character rune) []chinese.Syllable {
	readings := chinese.ListReadings(character)
	if len(readings) == 0 {
		return nil
	}
	changedTones := map[rune][]int{'一': {2, 4}, '不': {2}}[character]
	for _, tone := range append(changedTones, chinese.NeutralTone) {
		changed := chinese.Syllable{Base: readings[0].Base, Tone: tone}
		if !slices.ContainsFunc(readings, func(reading chinese.Syllable) bool { return reading.Numbered() == changed.Numbered() }) {
			readings = append(readings, changed)
		}
	}
	return readings
}
