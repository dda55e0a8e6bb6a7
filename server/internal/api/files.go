package api

import (
	"io"
	"net/http"
	"path"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
)

// uploadFile serves PUT /files/{id}.
func (s *Server) uploadFile(c *gin.Context) error {
	data, err := readFormFile(c)
	if err != nil {
		return err
	}
	kind := contract.FileKind(c.PostForm("kind"))
	if !kind.Valid() {
		return apperror.NewInvalidField("kind", apperror.FieldInvalid, "must be image or audio")
	}
	ctx, user := getCaller(c)
	file, err := s.Files.SaveUpload(ctx, user.ID, uuid.MustParse(c.Param("id")), kind, data)
	if err != nil {
		return err
	}
	return writeJSON(c, http.StatusOK, file)
}

// readFormFile returns the bytes of the "file" part of a multipart request, and checks the form's text fields.
func readFormFile(c *gin.Context) ([]byte, error) {
	const field = "file"
	header, err := c.FormFile(field)
	if isBodyTooLarge(err) {
		return nil, err
	}
	if err != nil {
		return nil, apperror.NewInvalidField(field, apperror.FieldRequired, "is required, as a file of a multipart/form-data body")
	}
	for name := range c.Request.MultipartForm.Value {
		if err := requireStorableText(name, c.PostForm(name)); err != nil {
			return nil, err
		}
	}
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer file.Close()
	data := make([]byte, header.Size)
	_, err = io.ReadFull(file, data)
	return data, err
}

// requireSignature runs before the static handler of GET /media/{name}, which serves any existing file.
func (s *Server) requireSignature(c *gin.Context) error {
	if !s.Files.IsSignatureValid(c.Param("name"), c.Query("expires"), c.Query("signature")) {
		return apperror.NewNotFound("file")
	}
	c.Header("Cache-Control", "private, max-age=86400")
	// A minimal system has no MIME table with an entry for .wav, and iOS plays nothing without the type.
	if path.Ext(c.Param("name")) == ".wav" {
		c.Header("Content-Type", "audio/wav")
	}
	return nil
}

func reportMissingFile(c *gin.Context) error {
	c.Header("Cache-Control", "")
	c.Header("Content-Type", "")
	return apperror.NewNotFound("file")
}
