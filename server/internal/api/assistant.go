package api

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/assistant"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
)

// sendChatMessage serves POST /ai/chat.
func (s *Server) sendChatMessage(c *gin.Context) error {
	var request contract.ChatRequest
	if err := bindValidatedBody(c, &request); err != nil {
		return err
	}
	ctx, user := getCaller(c)
	return s.streamTurn(c, func(send assistant.EventSink) error { return s.Assistant.SendChatMessage(ctx, user, request, send) })
}

// sendVoiceTurn serves POST /ai/voice.
func (s *Server) sendVoiceTurn(c *gin.Context) (err error) {
	var turn assistant.VoiceTurn
	if turn.WAV, err = readFormFile(c); err != nil {
		return err
	}
	if turn.ThreadID, err = readFormID(c, "threadId"); err != nil {
		return err
	}
	if turn.MessageID, err = readFormID(c, "messageId"); err != nil {
		return err
	}
	ctx, user := getCaller(c)
	return s.streamTurn(c, func(send assistant.EventSink) error { return s.Assistant.SendVoiceTurn(ctx, user, turn, send) })
}

func readFormID(c *gin.Context, field string) (uuid.UUID, error) {
	id, err := uuid.Parse(c.PostForm(field))
	if err != nil || id == uuid.Nil {
		return uuid.Nil, apperror.NewInvalidField(field, apperror.FieldInvalid, "must be a UUID")
	}
	return id, nil
}

// streamTurn writes the events of runTurn as lines of JSON. An error before the first event is an
// ordinary error response; a later one is the stream's last event.
func (s *Server) streamTurn(c *gin.Context, runTurn func(send assistant.EventSink) error) error {
	send := func(event contract.TurnEvent) error {
		line, err := runtime.JSONMarshal(event)
		if err != nil {
			return err
		}
		// Tells a reverse proxy to pass each line on at once.
		c.Header("X-Accel-Buffering", "no")
		c.Header("Content-Type", "application/x-ndjson")
		_, err = c.Writer.Write(append(line, '\n'))
		c.Writer.Flush()
		return err
	}
	err := runTurn(send)
	if err == nil || !c.Writer.Written() {
		return err
	}
	_, failure := s.describeError(c, err)
	_ = send(contract.TurnEvent{Failure: failure}) // It fails only when the client has gone.
	return nil
}

// StartVoiceThread serves POST /voice-threads.
func (s *Server) StartVoiceThread(ctx context.Context, request StartVoiceThreadRequestObject) (StartVoiceThreadResponseObject, error) {
	ctx, user := getCaller(ctx)
	thread, err := s.Assistant.StartVoiceThread(ctx, user, request.Body.Topic)
	return StartVoiceThread201JSONResponse(thread), err
}

// ListChatThreads serves GET /chat-threads.
func (s *Server) ListChatThreads(ctx context.Context, request ListChatThreadsRequestObject) (ListChatThreadsResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Assistant.ListThreads(ctx, user, request.Params)
	return ListChatThreads200JSONResponse(page), err
}

// DeleteChatThread serves DELETE /chat-threads/{id}.
func (s *Server) DeleteChatThread(ctx context.Context, request DeleteChatThreadRequestObject) (DeleteChatThreadResponseObject, error) {
	ctx, user := getCaller(ctx)
	return DeleteChatThread204Response{}, s.Assistant.DeleteThread(ctx, user, request.ID)
}

// ListChatMessages serves GET /chat-threads/{id}/messages.
func (s *Server) ListChatMessages(ctx context.Context, request ListChatMessagesRequestObject) (ListChatMessagesResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Assistant.ListMessages(ctx, user, request.ID, database.PageRequest(request.Params))
	return ListChatMessages200JSONResponse(page), err
}

// TranslateText serves POST /ai/translate.
func (s *Server) TranslateText(ctx context.Context, request TranslateTextRequestObject) (TranslateTextResponseObject, error) {
	ctx, user := getCaller(ctx)
	translation, err := s.Assistant.Translate(ctx, user, *request.Body)
	return TranslateText201JSONResponse(translation), err
}

// ListTranslations serves GET /translations.
func (s *Server) ListTranslations(ctx context.Context, request ListTranslationsRequestObject) (ListTranslationsResponseObject, error) {
	ctx, user := getCaller(ctx)
	page, err := s.Assistant.ListTranslations(ctx, user, request.Params)
	return ListTranslations200JSONResponse(page), err
}

// DeleteTranslation serves DELETE /translations/{id}.
func (s *Server) DeleteTranslation(ctx context.Context, request DeleteTranslationRequestObject) (DeleteTranslationResponseObject, error) {
	ctx, user := getCaller(ctx)
	return DeleteTranslation204Response{}, s.Assistant.DeleteTranslation(ctx, user, request.ID)
}
