package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
)

func buildAvailableLesson(id string, sortOrder int) LessonState {
	summary := catalog.LessonSummary{ID: id, SortOrder: sortOrder, Difficulty: 2}
	return LessonState{LessonSummary: summary, Status: StatusAvailable, StyleWeight: 1}
}

func markPassed(lesson *LessonState, bestScore int) {
	lesson.Status, lesson.Progress.BestScore = StatusPassed, bestScore
}

func TestRecommendationOrder(t *testing.T) {
	trainsGuard := []scoring.Category{guard}
	// Each case makes expected win over other, which comes first in the catalogue.
	testCases := map[string]func(expected, other *LessonState){
		"a locked lesson is skipped": func(_, other *LessonState) {
			other.Status, other.StyleWeight = StatusLocked, 1.5
		},
		"an unpassed lesson precedes a passed one": func(_, other *LessonState) {
			markPassed(other, 70)
			other.StyleWeight = 1.5
		},
		"style weight precedes the weakest category": func(expected, other *LessonState) {
			expected.StyleWeight, other.CriterionCategories = 1.2, trainsGuard
		},
		"the weakest category precedes difficulty": func(expected, other *LessonState) {
			expected.CriterionCategories, other.Difficulty = trainsGuard, 1
		},
		"difficulty precedes catalogue order": func(expected, _ *LessonState) {
			expected.Difficulty = 1
		},
		"catalogue order breaks the last tie": func(_, other *LessonState) {
			other.SortOrder = 3
		},
		"among passed lessons 1.0 × 31 precedes 1.5 × 20": func(expected, other *LessonState) {
			markPassed(expected, 70)
			markPassed(other, 81)
			other.StyleWeight = 1.5
		},
		"among passed lessons 1.5 × 21 precedes 1.0 × 31": func(expected, other *LessonState) {
			markPassed(expected, 80)
			markPassed(other, 70)
			expected.StyleWeight = 1.5
		},
	}
	for name, arrange := range testCases {
		t.Run(name, func(t *testing.T) {
			other, expected := buildAvailableLesson("other", 1), buildAvailableLesson("expected", 2)
			arrange(&expected, &other)

			assert.Equal(t, "expected", selectRecommendation([]LessonState{other, expected}, guard).LessonID)
		})
	}
}

func TestRecommendationReason(t *testing.T) {
	testCases := map[string]func(*LessonState){
		"Your style’s main weapon.":      func(lesson *LessonState) { lesson.StyleWeight = 1.5 },
		"Your style is built on this.":   func(lesson *LessonState) { lesson.StyleWeight, lesson.Category = 1.5, catalog.CategoryDefence },
		"On your style’s path.":          func(lesson *LessonState) { lesson.StyleWeight = 1.2 },
		"Finish what you started.":       func(lesson *LessonState) { lesson.Progress.AttemptCount = 1 },
		"Beat your best of 78.":          func(lesson *LessonState) { markPassed(lesson, 78) },
		"Keep your perfect score sharp.": func(lesson *LessonState) { markPassed(lesson, 100) },
		"A new technique to learn.":      func(*LessonState) {},
	}
	for expectedReason, arrange := range testCases {
		t.Run(expectedReason, func(t *testing.T) {
			lesson := buildAvailableLesson("jab", 1)
			arrange(&lesson)

			assert.Equal(t, expectedReason, selectRecommendation([]LessonState{lesson}, guard).Reason)
		})
	}
}

func TestRecommendationFollowsWeakestCategoryOfResults(t *testing.T) {
	f := newFixture(t)
	f.recordVerdict(verdictInput{lessonID: "cross", score: 90, scores: scoresByCategory{rotation: 65}})

	expected := &Recommendation{LessonID: "elbow", Reason: "Trains rotation, your weakest area."}
	assert.Equal(t, expected, f.getOverview().Recommendation)
}

func TestEmptyCatalogueHasNoRecommendation(t *testing.T) {
	assert.Nil(t, selectRecommendation(nil, ""))
}
