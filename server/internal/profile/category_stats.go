package profile

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/analysis/scoring"
)

// CategoryStats holds the details of one criterion category. The clips are nil until a result scores it.
type CategoryStats struct {
	// Criteria is lowest average first.
	Criteria   []CriterionAverage
	BestClip   *CategoryClip
	LatestClip *CategoryClip
	LessonIDs  []string
}

// CategoryClip is a result's score in a category, with the comment on its lowest criterion of that category.
type CategoryClip struct {
	SubmissionID uuid.UUID
	Score        int
	Comment      string
}

// GetCategoryStats returns the user's details of category, which is one of scoring.Categories.
func GetCategoryStats(db *gorm.DB, userID uuid.UUID, category scoring.Category) (CategoryStats, error) {
	lessons, err := ListLessonStates(db, userID)
	if err != nil {
		return CategoryStats{}, err
	}
	recentResults, err := listResults(db, userID, recentResultCount)
	if err != nil {
		return CategoryStats{}, err
	}
	scoreColumn := clause.Column{Name: string(category) + "_score"}
	hasScore := clause.Neq{Column: scoreColumn, Value: nil}
	latestResult, err := findFirstResult(db.Where(hasScore), userID)
	if err != nil {
		return CategoryStats{}, err
	}
	bestResult, err := findFirstResult(db.Where(hasScore).Order(clause.OrderByColumn{Column: scoreColumn, Desc: true}), userID)
	if err != nil {
		return CategoryStats{}, err
	}

	isOtherCategory := func(average CriterionAverage) bool { return average.Category != category }
	hasCategory := func(lesson LessonState) bool { return lesson.HasCriterionCategory(category) }
	return CategoryStats{
		Criteria:   slices.DeleteFunc(rankCriteria(recentResults, lessons), isOtherCategory),
		BestClip:   newCategoryClip(bestResult, category),
		LatestClip: newCategoryClip(latestResult, category),
		LessonIDs:  listLessonIDs(filterLessons(lessons, hasCategory)),
	}, nil
}

func newCategoryClip(result *resultScores, category scoring.Category) *CategoryClip {
	if result == nil {
		return nil
	}
	criteria := slices.DeleteFunc(slices.Clone(result.Criteria), func(criterion criterionScore) bool {
		return criterion.Category != category
	})
	lowest := slices.MinFunc(criteria, func(first, second criterionScore) int { return first.Score - second.Score })
	return &CategoryClip{SubmissionID: result.SubmissionID, Score: *result.Categories.getScore(category), Comment: lowest.Comment}
}
