package api

import "context"

// SynthesizeSpeech serves POST /ai/synthesis.
func (s *Server) SynthesizeSpeech(ctx context.Context, request SynthesizeSpeechRequestObject) (SynthesizeSpeechResponseObject, error) {
	ctx, user := getCaller(ctx)
	file, err := s.Synthesis.SynthesizePrompt(ctx, user, request.Body.Text)
	return SynthesizeSpeech200JSONResponse(file), err
}
