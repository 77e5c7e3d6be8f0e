package httpapi

import (
	"context"

	"mongkon/server/api"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/submission"
)

func (s *Server) convertSubmission(ctx context.Context, source submission.Submission) api.SubmissionJSONResponse {
	converted := api.SubmissionJSONResponse{
		ID:           source.ID,
		UserID:       source.UserID,
		LessonID:     source.LessonID,
		LessonTitle:  source.LessonTitle,
		DurationSec:  source.DurationSec,
		Source:       api.SubmissionSource(source.Source),
		Status:       api.SubmissionStatus(source.Status),
		ErrorCode:    (*api.SubmissionErrorCode)(source.ErrorCode),
		ErrorDetail:  source.ErrorDetail,
		ClipURL:      s.signMediaURL(ctx, source.ClipKey),
		ThumbnailURL: s.signMediaURL(ctx, source.ThumbnailKey),
		CreatedAt:    source.CreatedAt.UTC(),
	}
	if source.Status == submission.StatusUploading {
		converted.UploadURL = new(buildAbsoluteURL(ctx, uploadPath+source.ID.String()))
	}
	if source.Result != nil {
		converted.Result = new(convertAnalysisResult(*source.Result))
	}
	return converted
}

func convertAnalysisResult(result submission.AnalysisResult) api.AnalysisResult {
	return api.AnalysisResult{
		SubmissionID:     result.SubmissionID,
		Verdict:          api.Verdict(result.Scores.Verdict),
		OverallScore:     result.Scores.OverallScore,
		CriterionResults: convertSlice(result.Scores.CriterionResults, convertCriterionResult),
		Repetitions:      convertSlice(result.Scores.Repetitions, convertRepetition),
		Facing:           api.Facing(result.Scores.Facing),
		Summary:          result.Scores.Summary,
		Tip:              result.Scores.Tip,
		TipCriterionID:   result.Scores.TipCriterionID,
		XpAwarded:        result.XPAwarded,
		ModelVersion:     result.ModelVersion,
		Growth:           convertGrowth(result.Growth),
	}
}

func convertCriterionResult(result scoring.CriterionResult) api.CriterionResult {
	converted := api.CriterionResult{
		CriterionID:    result.CriterionID,
		Title:          result.Title,
		Category:       api.CriterionCategory(result.Category),
		Score:          result.Score,
		PassThreshold:  result.PassThreshold,
		Passed:         result.Passed,
		IsEstimated:    result.IsEstimated,
		Comment:        result.Comment,
		EvidenceTimeMs: result.EvidenceTimeMs,
	}
	if evidence := result.Evidence; evidence != nil {
		converted.Evidence = &api.Evidence{
			RepetitionIndex: evidence.RepetitionIndex,
			LandmarkIndex:   evidence.LandmarkIndex,
			TargetLabel:     evidence.TargetLabel,
			TargetPolygon:   convertSlice(evidence.TargetPolygon, func(point [2]float64) []float64 { return point[:] }),
		}
	}
	return converted
}

func convertRepetition(repetition scoring.Repetition) api.Repetition {
	return api.Repetition{
		StartMs: repetition.StartMs,
		PeakMs:  repetition.PeakMs,
		EndMs:   repetition.EndMs,
		Score:   repetition.Score,
		Passed:  repetition.Passed,
	}
}
