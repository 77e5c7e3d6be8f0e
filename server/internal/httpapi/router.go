package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"mongkon/server/api"
	"mongkon/server/internal/apperror"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every route.
func NewHandler(s *Server) (http.Handler, error) {
	document, err := api.GetDocument()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	handleUpload, err := s.newUploadHandler()
	if err != nil {
		return nil, err
	}
	compressJSON, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}))
	if err != nil {
		return nil, fmt.Errorf("create compression middleware: %w", err)
	}

	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(s.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(assignRequestID, s.logRequest, gin.CustomRecoveryWithWriter(nil, abortWithPanic), setDefaultHeaders, s.storeBaseURL)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, fmt.Errorf("%w: route", apperror.ErrNotFound)) })
	router.Match([]string{http.MethodGet, http.MethodHead}, mediaPath+"*key", s.serveMedia)

	documented := router.Group("", s.authorizeRequest(document))
	documented.GET("/events", s.streamEvents)
	documented.Match([]string{http.MethodHead, http.MethodPatch, http.MethodPut}, uploadPath+":id", handleUpload)

	handlers := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidInput,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(documented.Group("", limitBodySize, validateRequest(document)), handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidInput(c, err) },
	})
	return compressJSON(router), nil
}
