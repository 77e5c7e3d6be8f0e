package httpapi

import (
	"cmp"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	tus "github.com/tus/tusd/v2/pkg/handler"
	expslog "golang.org/x/exp/slog"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/submission"
)

const (
	uploadPath = "/uploads/"
	tusVersion = "1.0.0"
)

// newUploadHandler returns the tus endpoint. tusd knows no users, so it only sees requests for an upload that the
// sender owns. Its routes for creating, downloading and terminating uploads are not mounted.
func (s *Server) newUploadHandler() (gin.HandlerFunc, error) {
	tusHandler, err := tus.NewHandler(tus.Config{
		StoreComposer:             s.Uploads,
		DisableDownload:           true,
		Cors:                      &tus.CorsConfig{Disable: true},
		NetworkTimeout:            s.UploadIdleTimeout,
		PreFinishResponseCallback: s.completeUpload,
		Logger:                    s.newTusLogger(),
	})
	if err != nil {
		return nil, fmt.Errorf("create tus handler: %w", err)
	}
	return func(c *gin.Context) {
		id, err := uuid.Parse(c.Param("id"))
		if err != nil {
			abortWithInvalidInput(c, err)
			return
		}
		owned, err := s.Submissions.GetSubmission(c.Request.Context(), getUserID(c), id)
		switch {
		case err != nil:
			abortWithError(c, err)
		case owned.Status == submission.StatusUploading:
			tusHandler.ServeHTTP(c.Writer, buildTusRequest(c.Request, id))
		case c.Request.Method == http.MethodHead && owned.IsUploaded():
			// The client may have lost the response to its last PATCH.
			size := strconv.FormatInt(owned.SizeBytes, 10)
			c.Header("Tus-Resumable", tusVersion)
			c.Header("Upload-Offset", size)
			c.Header("Upload-Length", size)
		default:
			abortWithError(c, fmt.Errorf("%w: submission id=%s has status=%s", apperror.ErrInvalidState, id, owned.Status))
		}
	}, nil
}

// buildTusRequest addresses the upload id, and maps PUT, for which tusd has no route, to PATCH.
func buildTusRequest(request *http.Request, id uuid.UUID) *http.Request {
	tusRequest := request.Clone(request.Context())
	tusRequest.URL.Path = id.String()
	if request.Method == http.MethodPut {
		tusRequest.Method = http.MethodPatch
		tusRequest.Header.Set("Tus-Resumable", tusVersion)
		tusRequest.Header.Set("Content-Type", "application/offset+octet-stream")
		tusRequest.Header.Set("Upload-Offset", cmp.Or(request.Header.Get("Upload-Offset"), "0"))
	}
	return tusRequest
}

// completeUpload never fails the request: every byte is on disk, and tusd would not call it again.
func (s *Server) completeUpload(event tus.HookEvent) (tus.HTTPResponse, error) {
	if err := s.Submissions.CompleteUpload(event.Context, uuid.MustParse(event.Upload.ID)); err != nil {
		s.Logger.ErrorContext(event.Context, "upload completion is deferred to maintenance", "submissionId", event.Upload.ID, "error", err)
	}
	return tus.HTTPResponse{}, nil
}

// newTusLogger forwards the errors of tusd, which takes the logger type of x/exp.
func (s *Server) newTusLogger() *expslog.Logger {
	output := slog.NewLogLogger(s.Logger.Handler(), slog.LevelWarn).Writer()
	return expslog.New(expslog.NewTextHandler(output, &expslog.HandlerOptions{Level: expslog.LevelError}))
}
