package api

import (
	"fmt"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/static"
	"github.com/gin-gonic/gin"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/storage"
)

// RouterOptions holds the settings that depend on what stands in front of the server.
type RouterOptions struct {
	// TrustedProxies lists the addresses whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// CORSOrigins lists the browser origins that may call the API. Phones need none.
	CORSOrigins []string
}

// NewRouter returns the handler of every route.
func NewRouter(server *Server, options RouterOptions) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	// handleUpload bounds the memory of the forms being parsed.
	router.MaxMultipartMemory = maxUploadBodyBytes
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(server.recordRequest, gin.CustomRecoveryWithWriter(nil, server.recoverPanic))
	if len(options.CORSOrigins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = options.CORSOrigins
		corsConfig.AddAllowHeaders("Authorization", "Range")
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.NoRoute(func(c *gin.Context) { server.writeError(c, apperror.NewNotFound("route")) })

	guarded := router.Group("", server.newContractGuard())
	strictHandler := NewStrictHandlerWithOptions(server, nil, StrictGinServerOptions{
		RequestErrorHandlerFunc:  server.writeDecodeError,
		HandlerErrorFunc:         server.writeError,
		ResponseErrorHandlerFunc: server.writeError,
	})
	RegisterHandlersWithOptions(guarded, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { server.writeDecodeError(c, err) },
	})
	server.registerRawRoutes(guarded)
	return router, nil
}

// registerRawRoutes adds the operations that openapi.yaml tags as raw.
func (s *Server) registerRawRoutes(routes gin.IRoutes) {
	routes.GET("/events", s.streamEvents)
	routes.POST("/ai/chat", s.handleRaw(s.sendChatMessage))
	routes.POST("/ai/voice", s.handleUpload(s.sendVoiceTurn))
	routes.PUT("/files/:id", s.handleUpload(s.uploadFile))
	routes.POST("/ai/speech", s.handleUpload(s.scoreSpeech))
	routes.POST("/word-lists/file", s.handleUpload(s.parseWordListFile))
	routes.GET(storage.MediaPrefix+"/:name", s.handleRaw(s.requireSignature),
		static.Serve(storage.MediaPrefix, static.LocalFile(s.Files.Directory(), false)), s.handleRaw(reportMissingFile))
}

// handleRaw adapts a plain Gin handler that returns its error, as the strict handlers do.
func (s *Server) handleRaw(handler func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			s.writeError(c, err)
		}
	}
}
