package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"

	"mongkon/server/api"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/profile"
)

// GetProfile implements GET /profile.
func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	userProfile, err := s.getUserProfile(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse{UserProfileJSONResponse: api.UserProfileJSONResponse(userProfile)}, nil
}

// UpdateProfile implements PATCH /profile.
func (s *Server) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	update := profile.Update{
		DisplayName: request.Body.DisplayName,
		StyleID:     request.Body.StyleID,
		Stance:      (*string)(request.Body.Stance),
		TimeZone:    request.Body.TimeZone,
	}
	if err := profile.UpdateProfile(s.DB.WithContext(ctx), getUserID(ctx), update, time.Now()); err != nil {
		return nil, err
	}
	userProfile, err := s.getUserProfile(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse{UserProfileJSONResponse: api.UserProfileJSONResponse(userProfile)}, nil
}

// GetProfileStats implements GET /profile/stats.
func (s *Server) GetProfileStats(ctx context.Context, _ api.GetProfileStatsRequestObject) (api.GetProfileStatsResponseObject, error) {
	stats, err := profile.GetStats(s.DB.WithContext(ctx), getUserID(ctx), time.Now())
	if err != nil {
		return nil, err
	}
	return api.GetProfileStats200JSONResponse(convertStats(stats)), nil
}

// GetCategoryStats implements GET /profile/categories/{category}.
func (s *Server) GetCategoryStats(ctx context.Context, request api.GetCategoryStatsRequestObject) (api.GetCategoryStatsResponseObject, error) {
	stats, err := profile.GetCategoryStats(s.DB.WithContext(ctx), getUserID(ctx), scoring.Category(request.Category))
	if err != nil {
		return nil, err
	}
	bestClip, err := s.getCategoryClip(ctx, stats.BestClip)
	if err != nil {
		return nil, err
	}
	latestClip, err := s.getCategoryClip(ctx, stats.LatestClip)
	if err != nil {
		return nil, err
	}
	return api.GetCategoryStats200JSONResponse{
		Category:   request.Category,
		Criteria:   convertSlice(stats.Criteria, convertCriterionAverage),
		BestClip:   bestClip,
		LatestClip: latestClip,
		LessonIds:  stats.LessonIDs,
	}, nil
}

func (s *Server) getUserProfile(ctx context.Context, userID uuid.UUID) (api.UserProfile, error) {
	identity, err := s.Accounts.GetIdentity(ctx, userID)
	if err != nil {
		return api.UserProfile{}, err
	}
	overview, err := profile.GetOverview(s.DB.WithContext(ctx), userID, time.Now())
	if err != nil {
		return api.UserProfile{}, err
	}
	userProfile := convertOverview(overview)
	userProfile.AuthSubject, userProfile.Email = identity.AuthSubject, identity.Email
	return userProfile, nil
}

// getCategoryClip adds the submission's details to clip. It returns nil for a nil clip.
func (s *Server) getCategoryClip(ctx context.Context, clip *profile.CategoryClip) (*api.CategoryClip, error) {
	if clip == nil {
		return nil, nil
	}
	submitted, err := s.Submissions.GetSubmission(ctx, getUserID(ctx), clip.SubmissionID)
	if err != nil {
		return nil, err
	}
	return &api.CategoryClip{
		SubmissionID: clip.SubmissionID,
		LessonTitle:  submitted.LessonTitle,
		Score:        clip.Score,
		Comment:      clip.Comment,
		ThumbnailURL: s.signMediaURL(ctx, submitted.ThumbnailKey),
		CreatedAt:    submitted.CreatedAt,
	}, nil
}
