package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"mongkon/server/internal/storage"
)

const mediaPath = "/media/"

// buildPublicMediaURL returns the URL of an object under storage.PublicPrefix.
func buildPublicMediaURL(ctx context.Context, key string) string {
	return buildAbsoluteURL(ctx, mediaPath+key)
}

// signMediaURL returns an expiring URL of a private object, or nil for a nil key.
func (s *Server) signMediaURL(ctx context.Context, key *string) *string {
	if key == nil {
		return nil
	}
	query := mediaSigner(s.MediaSigningKey).signKey(*key, time.Now())
	return new(buildAbsoluteURL(ctx, mediaPath+*key+"?"+query.Encode()))
}

// serveMedia serves a public object, or a private one whose URL is signed, with byte ranges.
func (s *Server) serveMedia(c *gin.Context) {
	key := strings.TrimPrefix(c.Param("key"), "/")
	cacheControl := "public, max-age=31536000, immutable"
	if !storage.IsPublicKey(key) {
		if err := mediaSigner(s.MediaSigningKey).verifyKey(key, c.Request.URL.Query(), time.Now()); err != nil {
			abortWithError(c, err)
			return
		}
		cacheControl = fmt.Sprintf("private, max-age=%.0f", signatureWindow.Seconds())
	}
	object, err := s.Storage.Open(c.Request.Context(), key)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer object.Close()
	c.Header("Cache-Control", cacheControl)
	c.Header("Content-Type", object.ContentType())
	http.ServeContent(c.Writer, c.Request, key, object.ModTime(), object)
}
