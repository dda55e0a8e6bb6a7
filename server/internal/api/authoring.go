package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/contract"
)

// wordListSlot admits one file at a time, since a workbook's size says little about the work of reading it.
var wordListSlot = semaphore.NewWeighted(1)

// ParseWordListText serves POST /word-lists/text.
func (s *Server) ParseWordListText(_ context.Context, request ParseWordListTextRequestObject) (ParseWordListTextResponseObject, error) {
	list, err := authoring.ParseWordListText(*request.Body)
	return ParseWordListText200JSONResponse(list), err
}

// parseWordListFile serves POST /word-lists/file.
func (s *Server) parseWordListFile(c *gin.Context) error {
	data, err := readFormFile(c)
	if err != nil {
		return err
	}
	list, err := parseWordListInSlot(c, data)
	if err != nil {
		return err
	}
	return writeJSON(c, http.StatusOK, list)
}

// parseWordListInSlot releases wordListSlot before the response is written, so that a slow client holds up nobody.
func parseWordListInSlot(c *gin.Context, data []byte) (contract.WordList, error) {
	if err := wordListSlot.Acquire(c.Request.Context(), 1); err != nil {
		return contract.WordList{}, err
	}
	defer wordListSlot.Release(1)
	return authoring.ParseWordListFile(data, c.Query("encoding"), c.Query("sheet"), c.QueryArray("roles"))
}

// CreateWordDraft serves POST /classes/{id}/word-drafts.
func (s *Server) CreateWordDraft(ctx context.Context, request CreateWordDraftRequestObject) (CreateWordDraftResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Authoring.CreateWordDraft(ctx, user, request.ID, *request.Body)
	return CreateWordDraft201JSONResponse(detail), err
}

// CreateAiDraft serves POST /classes/{id}/ai-drafts.
func (s *Server) CreateAiDraft(ctx context.Context, request CreateAiDraftRequestObject) (CreateAiDraftResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Authoring.CreateAIDraft(ctx, user, request.ID, *request.Body)
	return CreateAiDraft201JSONResponse(detail), err
}

// GetAssignmentSource serves GET /assignments/{id}/source.
func (s *Server) GetAssignmentSource(ctx context.Context, request GetAssignmentSourceRequestObject) (GetAssignmentSourceResponseObject, error) {
	ctx, user := getCaller(ctx)
	source, err := s.Authoring.GetSource(ctx, user, request.ID)
	return GetAssignmentSource200JSONResponse(source), err
}

// DropExercise serves DELETE /assignments/{id}/exercises/{exerciseId}.
func (s *Server) DropExercise(ctx context.Context, request DropExerciseRequestObject) (DropExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Authoring.DropExercise(ctx, user, request.ID, request.ExerciseID)
	return DropExercise200JSONResponse(detail), err
}

// RegenerateExercise serves POST /assignments/{id}/exercises/{exerciseId}/regenerate.
func (s *Server) RegenerateExercise(ctx context.Context, request RegenerateExerciseRequestObject) (RegenerateExerciseResponseObject, error) {
	ctx, user := getCaller(ctx)
	detail, err := s.Authoring.RegenerateExercise(ctx, user, request.ID, request.ExerciseID)
	return RegenerateExercise200JSONResponse(detail), err
}

// CopyAssignment serves POST /assignments/{id}/copies.
func (s *Server) CopyAssignment(ctx context.Context, request CopyAssignmentRequestObject) (CopyAssignmentResponseObject, error) {
	ctx, user := getCaller(ctx)
	copies, err := s.Authoring.CopyAssignment(ctx, user, request.ID, *request.Body)
	return CopyAssignment201JSONResponse(copies), err
}

// SendAssignmentWords serves POST /assignments/{id}/word-books.
func (s *Server) SendAssignmentWords(ctx context.Context, request SendAssignmentWordsRequestObject) (SendAssignmentWordsResponseObject, error) {
	ctx, user := getCaller(ctx)
	sent, err := s.Authoring.SendWords(ctx, user, request.ID)
	return SendAssignmentWords200JSONResponse(sent), err
}
