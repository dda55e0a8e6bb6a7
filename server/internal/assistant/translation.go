package assistant

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
)

const (
	chineseCode      = "zh"
	undeterminedCode = "und"
)

type translation struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	SourceText string
	SourceLang string
	Result     string
	Meaning    string
	FromPhoto  bool
	SearchText string
	CreatedAt  time.Time
}

var newestTranslationFirst = database.PageOrder[translation]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row translation) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

type translationInput struct {
	Text        string `json:"text"`
	IsFromPhoto bool   `json:"isFromPhoto"`
}

type translationReply struct {
	SourceLanguage string `json:"sourceLanguage" validate:"required"`
	Chinese        string `json:"chinese" validate:"max=4000"`
	Meaning        string `json:"meaning" validate:"max=16000"`
}

// checkTranslation leaves reply with a bare language code, the Chinese to show, and a meaning only for Chinese input.
func checkTranslation(reply *translationReply, sourceText string) error {
	tag, err := language.Macro.Parse(reply.SourceLanguage)
	if err != nil {
		return errors.New("sourceLanguage is not a language code")
	}
	base, _, _ := tag.Raw()
	reply.SourceLanguage = base.String()
	if reply.SourceLanguage == chineseCode && chinese.ContainsHan(sourceText) {
		reply.Chinese, reply.Meaning = sourceText, strings.TrimSpace(reply.Meaning)
		if reply.Meaning == "" {
			return errors.New("meaning is blank for Chinese input")
		}
		return nil
	}
	reply.Chinese, reply.Meaning = strings.TrimSpace(reply.Chinese), ""
	if reply.Chinese == "" || (reply.SourceLanguage != undeterminedCode && !chinese.ContainsHan(reply.Chinese)) {
		return errors.New("chinese has no Chinese")
	}
	return nil
}

// Translate turns text into Chinese, or gives the meaning of Chinese text, and adds it to the history.
func (s *Service) Translate(ctx context.Context, user *model.User, request contract.TranslationRequest) (contract.Translation, error) {
	text, err := apperror.RequireText("text", request.Text)
	if err != nil {
		return contract.Translation{}, err
	}
	task := ai.Request{Prompt: "translate", Learner: ai.NewLearner(user), Input: translationInput{Text: text, IsFromPhoto: request.FromPhoto}}
	reply, err := aiquota.Run(ctx, s.Quota, user, func(ctx context.Context) (translationReply, error) {
		return ai.Complete(ctx, s.Provider, task, func(reply *translationReply) error { return checkTranslation(reply, text) })
	})
	if err != nil {
		return contract.Translation{}, err
	}
	row := translation{
		ID: uuid.New(), UserID: user.ID, SourceText: text, SourceLang: reply.SourceLanguage,
		Result: reply.Chinese, Meaning: reply.Meaning, FromPhoto: request.FromPhoto,
		SearchText: strings.ToLower(text + "\n" + reply.Chinese + "\n" + reply.Meaning),
	}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return contract.Translation{}, fmt.Errorf("store translation: %w", err)
	}
	return presentTranslation(row, user), nil
}

// ListTranslations searches a user's history. Each word of the query must occur in a translation.
func (s *Service) ListTranslations(ctx context.Context, user *model.User, params contract.ListTranslationsParams) (contract.TranslationPage, error) {
	query := database.WhereSearchMatches(s.DB.WithContext(ctx).Where("user_id = ?", user.ID), params.Query)
	rows, nextCursor, err := database.FindPage(query, newestTranslationFirst, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	items := database.MapRows(rows, func(row translation) contract.Translation { return presentTranslation(row, user) })
	return contract.TranslationPage{Items: items, NextCursor: nextCursor}, err
}

// DeleteTranslation removes one entry of a user's history.
func (s *Service) DeleteTranslation(ctx context.Context, user *model.User, id uuid.UUID) error {
	return database.RequireAffected(s.DB.WithContext(ctx).Delete(&translation{}, "id = ? AND user_id = ?", id, user.ID), "translation")
}

func presentTranslation(row translation, user *model.User) contract.Translation {
	words := chinese.Annotate(row.Result)
	presented := contract.Translation{
		ID: row.ID, SourceText: row.SourceText, SourceLang: row.SourceLang, Result: row.Result, Meaning: row.Meaning,
		Pinyin: chinese.FormatPinyin(words), Annotations: contract.Annotations{row.Result: chinese.ToAnnotatedWords(words)},
		FromPhoto: row.FromPhoto, CreatedAt: row.CreatedAt,
	}
	if row.SourceLang != undeterminedCode {
		presented.SourceLangName = display.Languages(language.Make(string(user.UILanguage))).Name(language.Make(row.SourceLang))
	}
	return presented
}
