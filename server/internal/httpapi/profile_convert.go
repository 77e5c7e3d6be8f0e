package httpapi

import (
	"github.com/oapi-codegen/runtime/types"

	"mongkon/server/api"
	"mongkon/server/internal/profile"
)

// convertSlice never returns nil, so that an empty list is encoded as [].
func convertSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

func convertOverview(overview profile.Overview) api.UserProfile {
	userProfile := api.UserProfile{
		ID:                overview.Profile.UserID,
		DisplayName:       overview.Profile.DisplayName,
		Stance:            api.Stance(overview.Profile.Stance),
		TimeZone:          overview.Profile.TimeZone,
		TotalXp:           overview.Level.TotalXP,
		Level:             overview.Level.Level,
		LevelStartXp:      overview.Level.LevelStartXP,
		NextLevelXp:       overview.Level.NextLevelXP,
		Rank:              convertRank(overview.Rank),
		PassedLessonCount: overview.PassedLessonCount,
		LessonCount:       overview.LessonCount,
		StreakWeeks:       overview.StreakWeeks,
		CreatedAt:         overview.Profile.CreatedAt,
	}
	if overview.Style != nil {
		userProfile.StyleID = &overview.Style.ID
	}
	if overview.Recommendation != nil {
		userProfile.RecommendedLessonID = &overview.Recommendation.LessonID
		userProfile.RecommendationReason = &overview.Recommendation.Reason
	}
	return userProfile
}

func convertStats(stats profile.Stats) api.ProfileStats {
	return api.ProfileStats{
		ResultCount:        stats.ResultCount,
		Categories:         convertSlice(stats.Categories, convertCategoryProgress),
		Strengths:          convertSlice(stats.Strengths, convertCategoryAverage),
		Weaknesses:         convertSlice(stats.Weaknesses, convertCategoryAverage),
		WeakestCriteria:    convertSlice(stats.WeakestCriteria, convertCriterionAverage),
		Trends:             convertSlice(stats.Trends, convertTrend),
		Weapons:            convertSlice(stats.Weapons, convertWeaponMastery),
		StylePathLessonIds: stats.StylePathLessonIDs,
		Today:              types.Date{Time: stats.Today},
		TrainingDays:       convertSlice(stats.TrainingDays, convertTrainingDay),
		TrainingDayCount:   stats.TrainingDayCount,
		Milestones:         convertSlice(stats.Milestones, convertMilestone),
		Ranks:              convertSlice(stats.Ranks, convertRank),
	}
}

func convertGrowth(growth profile.Growth) api.Growth {
	converted := api.Growth{
		Xp: api.XpCalculation{
			Kind:        api.XpAwardKind(growth.XP.Kind),
			BaseXp:      growth.XP.BaseXP,
			StyleName:   growth.XP.StyleName,
			StyleWeight: growth.XP.StyleWeight,
			Multiplier:  growth.XP.Multiplier,
		},
		Before:          convertLevelProgress(growth.Before),
		After:           convertLevelProgress(growth.After),
		PreviousScore:   growth.PreviousScore,
		IsPersonalBest:  growth.IsPersonalBest,
		CategoryChanges: convertSlice(growth.CategoryChanges, convertCategoryChange),
		Weapon:          convertWeaponMastery(growth.Weapon),
		UnlockedLessons: convertSlice(growth.UnlockedLessons, convertUnlockedLesson),
		Milestones:      convertSlice(growth.Milestones, convertMilestone),
	}
	if growth.NewRank != nil {
		converted.NewRank = new(convertRank(*growth.NewRank))
	}
	return converted
}

func convertRank(rank profile.Rank) api.Rank {
	return api.Rank{
		ID:          rank.ID,
		Name:        rank.Name,
		Description: rank.Description,
		Color:       rank.Color,
		MinLevel:    rank.MinLevel,
		MinXp:       rank.MinXP,
	}
}

func convertLevelProgress(progress profile.LevelProgress) api.LevelProgress {
	return api.LevelProgress{
		TotalXp:      progress.TotalXP,
		Level:        progress.Level,
		LevelStartXp: progress.LevelStartXP,
		NextLevelXp:  progress.NextLevelXP,
	}
}

func convertCategoryProgress(progress profile.CategoryProgress) api.CategoryProgress {
	return api.CategoryProgress{
		Category:      api.CriterionCategory(progress.Category),
		AverageScore:  progress.AverageScore,
		StartingScore: progress.StartingScore,
	}
}

func convertCategoryAverage(average profile.CategoryAverage) api.CategoryAverage {
	return api.CategoryAverage{Category: api.CriterionCategory(average.Category), AverageScore: average.AverageScore}
}

func convertCategoryChange(change profile.CategoryChange) api.CategoryChange {
	return api.CategoryChange{Category: api.CriterionCategory(change.Category), Before: change.Before, After: change.After}
}

func convertCriterionAverage(average profile.CriterionAverage) api.CriterionAverage {
	return api.CriterionAverage{
		CriterionID:  average.CriterionID,
		Title:        average.Title,
		Category:     api.CriterionCategory(average.Category),
		LessonID:     average.LessonID,
		LessonTitle:  average.LessonTitle,
		AverageScore: average.AverageScore,
	}
}

func convertTrend(trend profile.Trend) api.Trend {
	return api.Trend{
		Category: api.CriterionCategory(trend.Category),
		Period:   api.TrendPeriod(trend.Period),
		Points:   convertSlice(trend.Points, convertTrendPoint),
		Change:   trend.Change,
	}
}

func convertTrendPoint(point profile.TrendPoint) api.TrendPoint {
	return api.TrendPoint{Time: point.Time, Score: point.Score, ResultCount: point.ResultCount, SubmissionID: point.SubmissionID}
}

func convertWeaponMastery(weapon profile.WeaponMastery) api.WeaponMastery {
	return api.WeaponMastery{
		Category:    api.LessonCategory(weapon.Category),
		PassedCount: weapon.PassedCount,
		LessonCount: weapon.LessonCount,
	}
}

func convertTrainingDay(day profile.TrainingDay) api.TrainingDay {
	return api.TrainingDay{Date: types.Date{Time: day.Date}, VerdictCount: day.VerdictCount}
}

func convertMilestone(milestone profile.Milestone) api.Milestone {
	return api.Milestone{
		ID:          api.MilestoneID(milestone.ID),
		Title:       milestone.Title,
		Description: milestone.Description,
		Progress:    milestone.Progress,
		Target:      milestone.Target,
		EarnedAt:    milestone.EarnedAt,
	}
}

func convertUnlockedLesson(lesson profile.UnlockedLesson) api.UnlockedLesson {
	return api.UnlockedLesson(lesson)
}
