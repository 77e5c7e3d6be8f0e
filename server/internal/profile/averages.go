package profile

import (
	"cmp"
	"slices"

	"mongkon/server/internal/analysis/scoring"
)

// CategoryAverage is the mean of a category's scores over the recent results.
type CategoryAverage struct {
	Category     scoring.Category
	AverageScore int
}

// CriterionAverage is the mean of a criterion's scores over the recent results.
type CriterionAverage struct {
	CriterionID  string
	Title        string
	Category     scoring.Category
	LessonID     string
	LessonTitle  string
	AverageScore int
}

// categoryRanking holds the scored categories, highest average first.
type categoryRanking []CategoryAverage

func rankCategories(results []resultScores) categoryRanking {
	var ranking categoryRanking
	scoresByCategory := map[scoring.Category][]int{}
	for _, category := range scoring.Categories {
		for _, result := range results {
			if score := result.Categories.getScore(category); score != nil {
				scoresByCategory[category] = append(scoresByCategory[category], *score)
			}
		}
		if scores := scoresByCategory[category]; len(scores) > 0 {
			ranking = append(ranking, CategoryAverage{Category: category, AverageScore: calculateAverage(scores)})
		}
	}
	slices.SortStableFunc(ranking, func(first, second CategoryAverage) int {
		return compareExactAverages(scoresByCategory[second.Category], scoresByCategory[first.Category])
	})
	return ranking
}

// listStrengths returns the upper half, highest first. The middle category of an odd count is in neither half.
func (ranking categoryRanking) listStrengths() []CategoryAverage {
	return ranking[:len(ranking)/2]
}

// listWeaknesses returns the lower half, lowest first.
func (ranking categoryRanking) listWeaknesses() []CategoryAverage {
	ascending := slices.Clone(ranking)
	slices.Reverse(ascending)
	return ascending[:len(ascending)/2]
}

// getWeakestCategory returns "" when there is no weakness.
func (ranking categoryRanking) getWeakestCategory() scoring.Category {
	if weaknesses := ranking.listWeaknesses(); len(weaknesses) > 0 {
		return weaknesses[0].Category
	}
	return ""
}

// findAverage returns nil for a category without a score.
func (ranking categoryRanking) findAverage(category scoring.Category) *int {
	for _, average := range ranking {
		if average.Category == category {
			return &average.AverageScore
		}
	}
	return nil
}

// rankCriteria returns the criteria of results, which are newest first, lowest average first. It leaves out a lesson
// that is not in lessons, because the user can no longer train it.
func rankCriteria(results []resultScores, lessons []LessonState) []CriterionAverage {
	var averages []CriterionAverage
	scoresByCriterionID := map[string][]int{}
	for _, result := range results {
		lessonIndex := slices.IndexFunc(lessons, func(lesson LessonState) bool { return lesson.ID == result.LessonID })
		if lessonIndex < 0 {
			continue
		}
		for _, criterion := range result.Criteria {
			if len(scoresByCriterionID[criterion.CriterionID]) == 0 {
				averages = append(averages, CriterionAverage{
					CriterionID: criterion.CriterionID,
					Title:       criterion.Title,
					Category:    criterion.Category,
					LessonID:    result.LessonID,
					LessonTitle: lessons[lessonIndex].Title,
				})
			}
			scoresByCriterionID[criterion.CriterionID] = append(scoresByCriterionID[criterion.CriterionID], criterion.Score)
		}
	}
	for index, average := range averages {
		averages[index].AverageScore = calculateAverage(scoresByCriterionID[average.CriterionID])
	}
	slices.SortStableFunc(averages, func(first, second CriterionAverage) int {
		return compareExactAverages(scoresByCriterionID[first.CriterionID], scoresByCriterionID[second.CriterionID])
	})
	return averages
}

// calculateAverage returns the mean of at least one score, rounded half up.
func calculateAverage(scores []int) int {
	return divideRoundingHalfUp(sumScores(scores), len(scores))
}

// calculateOptionalAverage returns nil for no scores.
func calculateOptionalAverage(scores []int) *int {
	if len(scores) == 0 {
		return nil
	}
	return new(calculateAverage(scores))
}

// compareExactAverages compares two means before rounding.
func compareExactAverages(first, second []int) int {
	return cmp.Compare(sumScores(first)*len(second), sumScores(second)*len(first))
}

func sumScores(scores []int) int {
	sum := 0
	for _, score := range scores {
		sum += score
	}
	return sum
}
