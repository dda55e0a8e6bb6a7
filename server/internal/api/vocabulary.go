package api

import (
	"context"

	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/vocabulary"
)

// AnnotateDraft serves POST /annotations.
func (s *Server) AnnotateDraft(_ context.Context, request AnnotateDraftRequestObject) (AnnotateDraftResponseObject, error) {
	return AnnotateDraft200JSONResponse(vocabulary.AnnotateDraft(*request.Body)), nil
}

// SearchDictionary serves GET /dictionary/entries.
func (s *Server) SearchDictionary(_ context.Context, request SearchDictionaryRequestObject) (SearchDictionaryResponseObject, error) {
	return SearchDictionary200JSONResponse(vocabulary.SearchDictionary(request.Params.Query)), nil
}

// LookUpWord serves GET /dictionary/word.
func (s *Server) LookUpWord(ctx context.Context, request LookUpWordRequestObject) (LookUpWordResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Vocabulary.LookUpWord(ctx, user, request.Params.Text, request.Params.Pinyin)
	return LookUpWord200JSONResponse(detail), err
}

// TranslateWord serves GET /dictionary/translation.
func (s *Server) TranslateWord(ctx context.Context, request TranslateWordRequestObject) (TranslateWordResponseObject, error) {
	ctx, user := getCaller(ctx)
	translation, err := s.Vocabulary.TranslateWord(ctx, user, request.Params.Text, request.Params.Language)
	return TranslateWord200JSONResponse(translation), err
}

// ListCharacterReadings serves GET /characters/{character}/readings.
func (s *Server) ListCharacterReadings(_ context.Context, request ListCharacterReadingsRequestObject) (ListCharacterReadingsResponseObject, error) {
	readings, err := vocabulary.ListReadings(request.Character)
	return ListCharacterReadings200JSONResponse(readings), err
}

// GetCharacterStrokes serves GET /characters/{character}/strokes.
func (s *Server) GetCharacterStrokes(_ context.Context, request GetCharacterStrokesRequestObject) (GetCharacterStrokesResponseObject, error) {
	strokes, err := vocabulary.GetStrokes(request.Character)
	return GetCharacterStrokes200JSONResponse(strokes), err
}

// ListSavedWords serves GET /saved-words.
func (s *Server) ListSavedWords(ctx context.Context, request ListSavedWordsRequestObject) (ListSavedWordsResponseObject, error) {
	ctx, user := getCaller(ctx)
	params := request.Params
	page, err := s.Vocabulary.ListSavedWords(ctx, user, params.Query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return ListSavedWords200JSONResponse(page), err
}

// SaveWord serves POST /saved-words.
func (s *Server) SaveWord(ctx context.Context, request SaveWordRequestObject) (SaveWordResponseObject, error) {
	ctx, user := getCaller(ctx)
	word, err := s.Vocabulary.SaveWord(ctx, user, *request.Body)
	return SaveWord200JSONResponse(word), err
}

// RemoveSavedWord serves DELETE /saved-words/{id}.
func (s *Server) RemoveSavedWord(ctx context.Context, request RemoveSavedWordRequestObject) (RemoveSavedWordResponseObject, error) {
	ctx, user := getCaller(ctx)
	return RemoveSavedWord204Response{}, s.Vocabulary.RemoveWord(ctx, user, request.ID)
}
