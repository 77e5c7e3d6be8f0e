package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGrowthHoldsLevelBeforeAndAfter(t *testing.T) {
	growth := newFixture(t).recordScores("jab", 80, 88).Growth

	assert.Equal(t, LevelProgress{TotalXP: 80, Level: 1, LevelStartXP: 0, NextLevelXP: 100}, growth.Before)
	assert.Equal(t, LevelProgress{TotalXP: 102, Level: 2, LevelStartXP: 100, NextLevelXP: 400}, growth.After)
}

func TestGrowthNamesRankOnlyOnVerdictThatGainsIt(t *testing.T) {
	f := newFixture(t)

	var actual []*Rank
	for _, lessonID := range []string{"jab", "cross", "teep", "knee", "elbow"} {
		actual = append(actual, f.recordScores(lessonID, 100).Growth.NewRank)
	}

	assert.Equal(t, []*Rank{nil, nil, nil, &ranks[1], nil}, actual)
}

func TestPersonalBest(t *testing.T) {
	testCases := map[string]struct {
		scores   []int
		expected bool
	}{
		"a first attempt":               {[]int{90}, false},
		"equal to the best":             {[]int{90, 90}, false},
		"above the previous score only": {[]int{90, 70, 80}, false},
		"above the best":                {[]int{90, 70, 91}, true},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, newFixture(t).recordScores("jab", testCase.scores...).Growth.IsPersonalBest)
		})
	}
}

func TestPreviousScoreIsThatOfSameLesson(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 90, 64)
	f.recordScores("cross", 77)

	assert.Equal(t, new(64), f.recordScores("jab", 80).Growth.PreviousScore)
}

func TestFirstAttemptHasNoPreviousScore(t *testing.T) {
	assert.Nil(t, newFixture(t).recordScores("jab", 80).Growth.PreviousScore)
}

func TestGrowthListsOnlyChangedCategories(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 70)

	award, _ := f.recordVerdict(verdictInput{lessonID: "knee", score: 70, scores: scoresByCategory{guard: 80}})

	assert.Equal(t, []CategoryChange{{guard, new(70), 75}, {recovery, nil, 70}}, award.Growth.CategoryChanges)
}

func TestGrowthCountsThisPassInItsWeapon(t *testing.T) {
	expected := WeaponMastery{Category: "kick", PassedCount: 1, LessonCount: 2}

	assert.Equal(t, expected, newFixture(t).recordScores("teep", 80).Growth.Weapon)
}

func TestGrowthNamesLessonOnlyOnVerdictThatUnlocksIt(t *testing.T) {
	f := newFixture(t)

	var actual [][]UnlockedLesson
	for _, lessonID := range []string{"jab", "cross", "teep"} {
		actual = append(actual, f.recordScores(lessonID, 80).Growth.UnlockedLessons)
	}

	assert.Equal(t, [][]UnlockedLesson{{}, {{ID: "head_kick", Title: "Title of head_kick"}}, {}}, actual)
}

func TestGrowthNamesOnlyNewMilestones(t *testing.T) {
	expected := []Milestone{{
		ID: "first_pass", Title: "First pass", Description: "Pass your first lesson.",
		Progress: 1, Target: 1, EarnedAt: &wednesdayNoon,
	}}

	assert.Equal(t, expected, newFixture(t).recordScores("jab", 65, 75).Growth.Milestones)
}
