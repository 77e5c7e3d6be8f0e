package profile

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/analysis/scoring"
)

const (
	// recentResultCount is the number of results in a category's or a criterion's average.
	recentResultCount = 20
	newestFirstOrder  = "recorded_at DESC, id DESC"
)

// categoryScores holds one result's mean score in each category, or nil where it measured no criterion.
type categoryScores struct {
	StanceScore    *int
	GuardScore     *int
	RotationScore  *int
	BalanceScore   *int
	ExtensionScore *int
	RecoveryScore  *int
}

// criterionScore is a measured criterion of a result.
type criterionScore struct {
	CriterionID string           `json:"criterionId"`
	Title       string           `json:"title"`
	Category    scoring.Category `json:"category"`
	Score       int              `json:"score"`
	Comment     string           `json:"comment"`
}

// resultScores is the part of a result that charts and averages read. It has no estimated criterion.
type resultScores struct {
	ID           int64
	SubmissionID uuid.UUID
	UserID       uuid.UUID
	LessonID     string
	RecordedAt   time.Time
	OverallScore int
	Categories   categoryScores `gorm:"embedded"`
	Tip          string
	Criteria     []criterionScore `gorm:"serializer:json"`
}

func newResultScores(record VerdictRecord) resultScores {
	var criteria []criterionScore
	scoresByCategory := map[scoring.Category][]int{}
	for _, row := range record.Result.CriterionResults {
		if row.IsEstimated {
			continue
		}
		criteria = append(criteria, criterionScore{
			CriterionID: row.CriterionID, Title: row.Title, Category: row.Category, Score: row.Score, Comment: row.Comment,
		})
		scoresByCategory[row.Category] = append(scoresByCategory[row.Category], row.Score)
	}
	return resultScores{
		SubmissionID: record.SubmissionID,
		UserID:       record.UserID,
		LessonID:     record.Lesson.ID,
		RecordedAt:   record.RecordedAt,
		OverallScore: record.Result.OverallScore,
		Tip:          record.Result.Tip,
		Criteria:     criteria,
		Categories: categoryScores{
			StanceScore:    calculateOptionalAverage(scoresByCategory[scoring.CategoryStance]),
			GuardScore:     calculateOptionalAverage(scoresByCategory[scoring.CategoryGuard]),
			RotationScore:  calculateOptionalAverage(scoresByCategory[scoring.CategoryRotation]),
			BalanceScore:   calculateOptionalAverage(scoresByCategory[scoring.CategoryBalance]),
			ExtensionScore: calculateOptionalAverage(scoresByCategory[scoring.CategoryExtension]),
			RecoveryScore:  calculateOptionalAverage(scoresByCategory[scoring.CategoryRecovery]),
		},
	}
}

func (scores categoryScores) getScore(category scoring.Category) *int {
	switch category {
	case scoring.CategoryStance:
		return scores.StanceScore
	case scoring.CategoryGuard:
		return scores.GuardScore
	case scoring.CategoryRotation:
		return scores.RotationScore
	case scoring.CategoryBalance:
		return scores.BalanceScore
	case scoring.CategoryExtension:
		return scores.ExtensionScore
	case scoring.CategoryRecovery:
		return scores.RecoveryScore
	}
	return nil
}

// GetPreviousScores returns the measured scores of the user's latest result on lessonID, by criterion id.
func GetPreviousScores(db *gorm.DB, userID uuid.UUID, lessonID string) (map[string]int, error) {
	result, err := findLatestLessonResult(db, userID, lessonID)
	if result == nil {
		return nil, err
	}
	scores := map[string]int{}
	for _, criterion := range result.Criteria {
		scores[criterion.CriterionID] = criterion.Score
	}
	return scores, nil
}

// FindLastTip returns the tip of the user's latest result on lessonID, or nil.
func FindLastTip(db *gorm.DB, userID uuid.UUID, lessonID string) (*string, error) {
	result, err := findLatestLessonResult(db, userID, lessonID)
	if result == nil {
		return nil, err
	}
	return &result.Tip, nil
}

func findLatestLessonResult(db *gorm.DB, userID uuid.UUID, lessonID string) (*resultScores, error) {
	return findFirstResult(db.Where("lesson_id = ?", lessonID), userID)
}

// findFirstResult returns the first result of listResults, or nil.
func findFirstResult(query *gorm.DB, userID uuid.UUID) (*resultScores, error) {
	results, err := listResults(query, userID, 1)
	if len(results) == 0 {
		return nil, err
	}
	return &results[0], nil
}

// listResults returns at most limit of the user's results that match query, in query's order and then newest first.
func listResults(query *gorm.DB, userID uuid.UUID, limit int) ([]resultScores, error) {
	var results []resultScores
	if err := query.Order(newestFirstOrder).Limit(limit).Find(&results, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list results: userID=%s: %w", userID, err)
	}
	return results, nil
}
