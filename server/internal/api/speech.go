package api

import (
	"encoding/json"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/pronunciation"
)

const maxSpeechTextLength = 2000

// scoreSpeech serves POST /ai/speech.
func (s *Server) scoreSpeech(c *gin.Context) error {
	request, err := parseSpeechForm(c)
	if err != nil {
		return err
	}
	ctx, user := getCaller(c)
	result, err := s.Pronunciation.AssessForCaller(ctx, user, request)
	if err != nil {
		return err
	}
	return writeJSON(c, http.StatusOK, result)
}

func parseSpeechForm(c *gin.Context) (pronunciation.Request, error) {
	wav, err := readFormFile(c)
	if err != nil {
		return pronunciation.Request{}, err
	}
	request := pronunciation.Request{
		WAV:  wav,
		Mode: contract.SpeakingMode(c.PostForm("mode")),
		// Multipart encoding turns each line feed into CRLF, which would shift the indices of readings.
		Text: strings.ReplaceAll(c.PostForm("text"), "\r\n", "\n"),
	}
	if !request.Mode.Valid() {
		return request, apperror.NewInvalidField("mode", apperror.FieldInvalid, "must be char, word, sentence, passage or free")
	}
	if utf8.RuneCountInString(request.Text) > maxSpeechTextLength {
		return request, apperror.NewInvalidField("text", apperror.FieldTooLong, "must have at most %d characters", maxSpeechTextLength)
	}
	if readings := c.PostForm("readings"); readings != "" {
		if len(readings) > maxSpeechTextLength || json.Unmarshal([]byte(readings), &request.Readings) != nil {
			return request, apperror.NewInvalidField("readings", apperror.FieldInvalid, "must be a JSON object from index to pinyin, of at most %d bytes", maxSpeechTextLength)
		}
	}
	return request, nil
}
