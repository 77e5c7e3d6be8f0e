package profile

import (
	"cmp"
	"fmt"
	"slices"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
)

// Recommendation is the lesson to train next. Reason is shown to the user.
type Recommendation struct {
	LessonID string
	Reason   string
}

// selectRecommendation returns nil when every lesson is locked. weakestCategory is empty while it is unknown.
func selectRecommendation(lessons []LessonState, weakestCategory scoring.Category) *Recommendation {
	candidates := filterLessonsByStatus(lessons, StatusAvailable)
	if len(candidates) == 0 {
		candidates = filterLessonsByStatus(lessons, StatusPassed)
	}
	if len(candidates) == 0 {
		return nil
	}

	getWeaknessPriority := func(lesson LessonState) int {
		if lesson.HasCriterionCategory(weakestCategory) {
			return 1
		}
		return 0
	}
	lesson := slices.MinFunc(candidates, func(first, second LessonState) int {
		return cmp.Or(
			cmp.Compare(calculateStylePriority(second), calculateStylePriority(first)),
			cmp.Compare(getWeaknessPriority(second), getWeaknessPriority(first)),
			cmp.Compare(first.Difficulty, second.Difficulty),
			cmp.Compare(first.SortOrder, second.SortOrder),
		)
	})
	return &Recommendation{LessonID: lesson.ID, Reason: describeRecommendation(lesson, weakestCategory)}
}

// calculateStylePriority returns the style weight in percent, times (101 − best score) for a passed lesson.
func calculateStylePriority(lesson LessonState) int {
	priority := convertToPercent(lesson.StyleWeight)
	if lesson.Status == StatusPassed {
		priority *= maxScore + 1 - lesson.Progress.BestScore
	}
	return priority
}

func describeRecommendation(lesson LessonState, weakestCategory scoring.Category) string {
	switch {
	case lesson.Status == StatusPassed && lesson.Progress.BestScore == maxScore:
		return "Keep your perfect score sharp."
	case lesson.Status == StatusPassed:
		return fmt.Sprintf("Beat your best of %d.", lesson.Progress.BestScore)
	case lesson.StyleWeight == catalog.MaxStyleWeight && lesson.Category == catalog.CategoryDefence:
		return "Your style is built on this."
	case lesson.StyleWeight == catalog.MaxStyleWeight:
		return "Your style’s main weapon."
	case lesson.StyleWeight > catalog.DefaultStyleWeight:
		return "On your style’s path."
	case lesson.HasCriterionCategory(weakestCategory):
		return fmt.Sprintf("Trains %s, your weakest area.", weakestCategory)
	case lesson.Progress.AttemptCount > 0:
		return "Finish what you started."
	default:
		return "A new technique to learn."
	}
}
