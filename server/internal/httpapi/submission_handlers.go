package httpapi

import (
	"context"
	"io"
	"net/http"

	"mongkon/server/api"
	"mongkon/server/internal/ratelimit"
	"mongkon/server/internal/submission"
)

// CreateSubmission implements POST /submissions.
func (s *Server) CreateSubmission(ctx context.Context, request api.CreateSubmissionRequestObject) (api.CreateSubmissionResponseObject, error) {
	if err := s.limitSubmissionRate(ctx); err != nil {
		return nil, err
	}
	created, err := s.Submissions.CreateSubmission(ctx, getUserID(ctx), submission.Request{
		ID:          request.Body.ID,
		LessonID:    request.Body.LessonID,
		Source:      string(request.Body.Source),
		DurationSec: request.Body.DurationSec,
		SizeBytes:   request.Body.SizeBytes,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateSubmission201JSONResponse{SubmissionJSONResponse: s.convertSubmission(ctx, created)}, nil
}

// ListSubmissions implements GET /submissions.
func (s *Server) ListSubmissions(ctx context.Context, request api.ListSubmissionsRequestObject) (api.ListSubmissionsResponseObject, error) {
	page, err := s.Submissions.ListSubmissions(ctx, getUserID(ctx), submission.ListOptions{
		LessonID: request.Params.LessonID,
		Verdict:  (*string)(request.Params.Verdict),
		Cursor:   request.Params.Cursor,
	})
	if err != nil {
		return nil, err
	}
	items := convertSlice(page.Submissions, func(item submission.Submission) api.Submission {
		return api.Submission(s.convertSubmission(ctx, item))
	})
	return api.ListSubmissions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetSubmission implements GET /submissions/{id}.
func (s *Server) GetSubmission(ctx context.Context, request api.GetSubmissionRequestObject) (api.GetSubmissionResponseObject, error) {
	found, err := s.Submissions.GetSubmission(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSubmission200JSONResponse{SubmissionJSONResponse: s.convertSubmission(ctx, found)}, nil
}

// DeleteSubmission implements DELETE /submissions/{id}.
func (s *Server) DeleteSubmission(ctx context.Context, request api.DeleteSubmissionRequestObject) (api.DeleteSubmissionResponseObject, error) {
	return api.DeleteSubmission204Response{}, s.Submissions.DeleteSubmission(ctx, getUserID(ctx), request.ID)
}

// CancelSubmission implements POST /submissions/{id}/cancel.
func (s *Server) CancelSubmission(ctx context.Context, request api.CancelSubmissionRequestObject) (api.CancelSubmissionResponseObject, error) {
	cancelled, err := s.Submissions.CancelSubmission(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelSubmission200JSONResponse{SubmissionJSONResponse: s.convertSubmission(ctx, cancelled)}, nil
}

// RetrySubmission implements POST /submissions/{id}/retry.
func (s *Server) RetrySubmission(ctx context.Context, request api.RetrySubmissionRequestObject) (api.RetrySubmissionResponseObject, error) {
	if err := s.limitSubmissionRate(ctx); err != nil {
		return nil, err
	}
	retried, err := s.Submissions.RetrySubmission(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RetrySubmission200JSONResponse{SubmissionJSONResponse: s.convertSubmission(ctx, retried)}, nil
}

// GetPoseTrack implements GET /submissions/{id}/pose-track.
func (s *Server) GetPoseTrack(ctx context.Context, request api.GetPoseTrackRequestObject) (api.GetPoseTrackResponseObject, error) {
	content, err := s.Submissions.OpenPoseTrack(ctx, getUserID(ctx), request.ID)
	return storedPoseTrackResponse{content}, err
}

// storedPoseTrackResponse sends the stored JSON without decoding it.
type storedPoseTrackResponse struct {
	content io.ReadCloser
}

func (response storedPoseTrackResponse) VisitGetPoseTrackResponse(writer http.ResponseWriter) error {
	defer response.content.Close()
	writer.Header().Set("Content-Type", "application/json")
	_, err := io.Copy(writer, response.content)
	return err
}

func (s *Server) limitSubmissionRate(ctx context.Context) error {
	return s.Limiter.CountRequest(ctx, ratelimit.SubmissionsPerUser, getUserID(ctx).String())
}
