package profile

import (
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
)

var readCurriculumOnce = sync.OnceValues(func() (catalog.Content, error) { return catalog.ReadContent("../../content") })

func readCurriculum(t *testing.T) catalog.Content {
	t.Helper()
	content, err := readCurriculumOnce()
	require.NoError(t, err)
	return content
}

// passRecommendedLessons passes each recommended lesson once with score, until no unlocked lesson is left.
func passRecommendedLessons(content catalog.Content, styleID string, score int) (passedIDs []string, totalXP int) {
	profile := Profile{StyleID: &styleID}
	progressByLessonID := map[string]LessonProgress{}
	for {
		var lessons []LessonState
		for _, lesson := range content.Lessons {
			lessons = append(lessons, newLessonState(lesson.LessonSummary, profile, progressByLessonID[lesson.ID]))
		}
		lessonID := selectRecommendation(lessons, "").LessonID
		if slices.Contains(passedIDs, lessonID) {
			return passedIDs, profile.TotalXP
		}
		lesson := lessons[slices.Index(listLessonIDs(lessons), lessonID)]
		profile.TotalXP += newXPCalculation(lesson, true).calculateXP(score)
		progressByLessonID[lessonID] = LessonProgress{FirstPassAt: &wednesdayNoon, BestScore: score}
		passedIDs = append(passedIDs, lessonID)
	}
}

func TestEveryStyleUnlocksEveryLessonByFirstPassesAt75(t *testing.T) {
	content := readCurriculum(t)
	for _, style := range content.Styles {
		passedIDs, _ := passRecommendedLessons(content, style.ID, 75)

		assert.Len(t, passedIDs, len(content.Lessons), "style=%s", style.ID)
	}
}

func TestStylesDifferWithinFirstFourLessons(t *testing.T) {
	content := readCurriculum(t)
	styleIDsByOrder := map[string][]string{}
	for _, style := range content.Styles {
		passedIDs, _ := passRecommendedLessons(content, style.ID, 75)
		order := strings.Join(passedIDs[:4], " ")
		styleIDsByOrder[order] = append(styleIDsByOrder[order], style.ID)
	}

	assert.Len(t, styleIDsByOrder, len(content.Styles))
}

func TestEveryStylePathStartsAtZeroXP(t *testing.T) {
	content := readCurriculum(t)
	for _, style := range content.Styles {
		hasOpenLesson := slices.ContainsFunc(content.Lessons, func(lesson catalog.Lesson) bool {
			return lesson.RequiredXP == 0 && lesson.GetStyleWeight(style.ID) > catalog.DefaultStyleWeight
		})

		assert.True(t, hasOpenLesson, "style=%s", style.ID)
	}
}

func TestEveryStyleReachesTopRankByFirstPassesAt90(t *testing.T) {
	content := readCurriculum(t)
	for _, style := range content.Styles {
		_, totalXP := passRecommendedLessons(content, style.ID, 90)

		assert.GreaterOrEqual(t, totalXP, ranks[len(ranks)-1].MinXP, "style=%s", style.ID)
	}
}

func TestBeginnerLessonsAreOpenAtZeroXP(t *testing.T) {
	for _, lesson := range readCurriculum(t).Lessons {
		isBeginnerLesson := lesson.Difficulty == 1 || lesson.ID == "rear_body_kick"

		assert.Equal(t, isBeginnerLesson, lesson.RequiredXP == 0, "lesson=%s", lesson.ID)
	}
}

func TestLessonsOpenAtZeroXPScoreEveryCategory(t *testing.T) {
	var actual []scoring.Category
	for _, lesson := range readCurriculum(t).Lessons {
		if lesson.RequiredXP == 0 {
			actual = append(actual, lesson.CriterionCategories...)
		}
	}

	assert.Subset(t, actual, scoring.Categories)
}
