package api

import (
	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"
)

// uploadBudgetBytes is the total size of the bodies that one route processes at a time: four
// recordings of 120 s, or a hundred of 5 s. It must be at least maxUploadBodyBytes.
const uploadBudgetBytes = 16 << 20

// handleUpload is handleRaw for a multipart route. The body waits on disk until it fits the route's
// budget, so neither a burst nor a slow client holds memory. Each route has its own budget, which
// keeps a stalled AI provider from blocking homework uploads.
func (s *Server) handleUpload(handler func(c *gin.Context) error) gin.HandlerFunc {
	budget := semaphore.NewWeighted(uploadBudgetBytes)
	return s.handleRaw(func(c *gin.Context) error {
		body, size, err := s.Files.Spool(c.Request.Body)
		if err != nil {
			return err
		}
		c.Request.Body = body
		defer c.Request.Body.Close()
		if err := budget.Acquire(c.Request.Context(), size); err != nil {
			return err
		}
		defer budget.Release(size)
		return handler(c)
	})
}
