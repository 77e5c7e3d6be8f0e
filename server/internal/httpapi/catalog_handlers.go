package httpapi

import (
	"context"

	"mongkon/server/api"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
	"mongkon/server/internal/profile"
)

// ListStyles implements GET /styles.
func (s *Server) ListStyles(ctx context.Context, _ api.ListStylesRequestObject) (api.ListStylesResponseObject, error) {
	styles, err := catalog.ListStyles(s.DB.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	items := convertSlice(styles, func(style catalog.Style) api.FighterStyle { return convertStyle(ctx, style) })
	return api.ListStyles200JSONResponse{Items: items}, nil
}

// ListLessons implements GET /lessons.
func (s *Server) ListLessons(ctx context.Context, _ api.ListLessonsRequestObject) (api.ListLessonsResponseObject, error) {
	lessons, err := profile.ListLessonStates(s.DB.WithContext(ctx), getUserID(ctx))
	if err != nil {
		return nil, err
	}
	items := convertSlice(lessons, func(lesson profile.LessonState) api.Lesson { return convertLesson(ctx, lesson) })
	return api.ListLessons200JSONResponse{Items: items}, nil
}

// GetLesson implements GET /lessons/{id}.
func (s *Server) GetLesson(ctx context.Context, request api.GetLessonRequestObject) (api.GetLessonResponseObject, error) {
	db, userID := s.DB.WithContext(ctx), getUserID(ctx)
	lesson, err := catalog.GetLesson(db, request.ID)
	if err != nil {
		return nil, err
	}
	state, err := profile.GetLessonState(db, userID, lesson)
	if err != nil {
		return nil, err
	}
	lastTip, err := profile.FindLastTip(db, userID, lesson.ID)
	if err != nil {
		return nil, err
	}
	return api.GetLesson200JSONResponse(convertLessonDetail(ctx, lesson, state, lastTip)), nil
}

func convertStyle(ctx context.Context, style catalog.Style) api.FighterStyle {
	return api.FighterStyle{
		ID:           style.ID,
		Name:         style.Name,
		Nickname:     style.Nickname,
		Description:  style.Description,
		ImageURL:     buildPublicMediaURL(ctx, style.ImageKey),
		Color:        style.Color,
		EmphasisTags: style.EmphasisTags,
		Order:        style.SortOrder,
	}
}

func convertLesson(ctx context.Context, lesson profile.LessonState) api.Lesson {
	return api.Lesson{
		ID:           lesson.ID,
		Title:        lesson.Title,
		ThaiName:     lesson.ThaiName,
		Category:     api.LessonCategory(lesson.Category),
		Difficulty:   lesson.Difficulty,
		VideoURL:     buildPublicMediaURL(ctx, lesson.VideoKey),
		PosterURL:    buildPublicMediaURL(ctx, lesson.PosterKey),
		FigureURL:    buildPublicMediaURL(ctx, lesson.FigureKey),
		RequiredXp:   lesson.RequiredXP,
		BaseXp:       lesson.BaseXP,
		StyleWeights: lesson.StyleWeights,
		StyleWeight:  lesson.StyleWeight,
		MaxXp:        lesson.CalculateMaxXP(),
		CameraSide:   api.CameraSide(lesson.CameraSide),
		Status:       api.LessonStatus(lesson.Status),
		Progress: api.LessonProgress{
			BestScore:   lesson.Progress.BestScore,
			Passed:      lesson.Progress.IsPassed(),
			Attempts:    lesson.Progress.AttemptCount,
			FirstPassAt: lesson.Progress.FirstPassAt,
		},
	}
}

func convertLessonDetail(ctx context.Context, lesson catalog.Lesson, state profile.LessonState, lastTip *string) api.LessonDetail {
	summary := convertLesson(ctx, state)
	return api.LessonDetail{
		ID:           summary.ID,
		Title:        summary.Title,
		ThaiName:     summary.ThaiName,
		Category:     summary.Category,
		Difficulty:   summary.Difficulty,
		VideoURL:     summary.VideoURL,
		PosterURL:    summary.PosterURL,
		FigureURL:    summary.FigureURL,
		RequiredXp:   summary.RequiredXp,
		BaseXp:       summary.BaseXp,
		StyleWeights: summary.StyleWeights,
		StyleWeight:  summary.StyleWeight,
		MaxXp:        summary.MaxXp,
		CameraSide:   summary.CameraSide,
		Status:       summary.Status,
		Progress:     summary.Progress,

		Introduction: lesson.Introduction,
		Steps:        lesson.Steps,
		SafetyNote:   lesson.SafetyNote,
		Criteria:     convertCriteria(lesson),
		Captions:     convertSlice(lesson.Captions, convertCaption),
		Reference:    convertReferenceClip(ctx, lesson.Reference),
		LastTip:      lastTip,
	}
}

func convertCriteria(lesson catalog.Lesson) []api.Criterion {
	return convertSlice(lesson.Criteria, func(criterion scoring.Criterion) api.Criterion {
		return api.Criterion{
			ID:            criterion.ID,
			LessonID:      lesson.ID,
			Title:         criterion.Title,
			Description:   criterion.Description,
			Category:      api.CriterionCategory(criterion.Category),
			Weight:        criterion.Weight,
			PassThreshold: criterion.PassThreshold,
		}
	})
}

func convertCaption(caption catalog.Caption) api.Caption {
	return api.Caption{StartMs: caption.StartMs, EndMs: caption.EndMs, Text: caption.Text, CriterionID: caption.CriterionID}
}

func convertReferenceClip(ctx context.Context, reference catalog.ReferenceClip) api.ReferenceClip {
	return api.ReferenceClip{
		ClipURL:         buildPublicMediaURL(ctx, reference.ClipKey),
		PoseTrackURL:    buildPublicMediaURL(ctx, reference.PoseTrackKey),
		PeakMs:          reference.PeakMs,
		Facing:          api.Facing(reference.Facing),
		OverallScore:    reference.OverallScore,
		CriterionScores: reference.CriterionScores,
	}
}
