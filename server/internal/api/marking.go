package api

import "context"

// MarkAnswer serves POST /ai/mark.
func (s *Server) MarkAnswer(ctx context.Context, request MarkAnswerRequestObject) (MarkAnswerResponseObject, error) {
	ctx, user := getCaller(ctx)
	result, err := s.Marking.MarkAnswer(ctx, user, *request.Body)
	return MarkAnswer200JSONResponse(result), err
}

// GetDialogueReply serves POST /ai/dialogue/turn.
func (s *Server) GetDialogueReply(ctx context.Context, request GetDialogueReplyRequestObject) (GetDialogueReplyResponseObject, error) {
	ctx, user := getCaller(ctx)
	reply, err := s.Marking.GetDialogueReply(ctx, user, *request.Body)
	return GetDialogueReply200JSONResponse(reply), err
}

// GetDialogueHint serves POST /ai/dialogue/hint.
func (s *Server) GetDialogueHint(ctx context.Context, request GetDialogueHintRequestObject) (GetDialogueHintResponseObject, error) {
	ctx, user := getCaller(ctx)
	hint, err := s.Marking.GetDialogueHint(ctx, user, *request.Body)
	return GetDialogueHint200JSONResponse(hint), err
}
