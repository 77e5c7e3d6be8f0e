package profile

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
)

var descendingScores = scoresByCategory{recovery: 95, stance: 90, extension: 85, balance: 80, rotation: 75, guard: 70}

func getCategoryProgress(stats Stats, category scoring.Category) CategoryProgress {
	return stats.Categories[slices.Index(scoring.Categories, category)]
}

func retireJab(t *testing.T, f fixture) {
	t.Helper()
	content := buildTestContent()
	content.Lessons = content.Lessons[1:]
	require.NoError(t, catalog.PublishContent(t.Context(), f.db, nil, content))
}

func TestStatsWithoutResultsHoldNoScore(t *testing.T) {
	stats := newFixture(t).getStats()

	assert.Empty(t, stats.Strengths)
	assert.Empty(t, stats.Weaknesses)
	assert.Empty(t, stats.WeakestCriteria)
	for _, category := range scoring.Categories {
		assert.Equal(t, CategoryProgress{Category: category}, getCategoryProgress(stats, category))
	}
}

func TestFirstResultScoresOnlyItsOwnCategories(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)

	stats := f.getStats()

	assert.Equal(t, CategoryProgress{Category: guard, AverageScore: new(80)}, getCategoryProgress(stats, guard))
	assert.Equal(t, CategoryProgress{Category: rotation}, getCategoryProgress(stats, rotation))
}

func TestSecondResultIsComparedWithFirst(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 60, 81)

	expected := CategoryProgress{Category: guard, AverageScore: new(71), StartingScore: new(60)}
	assert.Equal(t, expected, getCategoryProgress(f.getStats(), guard))
}

func TestStrengthsAndWeaknessesAreHighestAndLowestThree(t *testing.T) {
	f := newFixture(t)
	f.recordVerdict(verdictInput{lessonID: "cross", scores: descendingScores})

	stats := f.getStats()

	assert.Equal(t, []CategoryAverage{{recovery, 95}, {stance, 90}, {extension, 85}}, stats.Strengths)
	assert.Equal(t, []CategoryAverage{{guard, 70}, {rotation, 75}, {balance, 80}}, stats.Weaknesses)
}

func TestFiveScoredCategoriesAreSplitWithoutOverlap(t *testing.T) {
	f := newFixture(t)
	f.recordVerdict(verdictInput{lessonID: "elbow", scores: descendingScores})

	stats := f.getStats()

	assert.Equal(t, []CategoryAverage{{recovery, 95}, {extension, 85}}, stats.Strengths)
	assert.Equal(t, []CategoryAverage{{guard, 70}, {rotation, 75}}, stats.Weaknesses)
}

func TestCategoriesAreRankedBeforeRounding(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80, 80)
	f.recordVerdict(verdictInput{lessonID: "jab", score: 80, scores: scoresByCategory{extension: 81}})

	assert.Equal(t, CategoryAverage{extension, 80}, f.getStats().Strengths[0])
}

func TestAveragesCoverLast20Results(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 0, 60)
	f.recordScores("jab", slices.Repeat([]int{80}, 19)...)

	stats := f.getStats()

	assert.Equal(t, new(79), getCategoryProgress(stats, guard).AverageScore)
	assert.Equal(t, 79, stats.WeakestCriteria[0].AverageScore)
}

func TestEstimatedCriterionIsLeftOutOfAverages(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 60)
	f.recordVerdict(verdictInput{lessonID: "jab", score: 90, estimatedCategory: guard})

	stats := f.getStats()

	assert.Equal(t, new(60), getCategoryProgress(stats, guard).AverageScore)
	assert.Equal(t, 60, stats.WeakestCriteria[0].AverageScore)
}

func TestWeakestCriteriaAreLowestThreeAcrossLessons(t *testing.T) {
	f := newFixture(t)
	f.recordVerdict(verdictInput{lessonID: "jab", score: 90, scores: scoresByCategory{guard: 40, stance: 70}})
	f.recordVerdict(verdictInput{lessonID: "jab", score: 90, scores: scoresByCategory{guard: 80, stance: 70}})
	f.recordVerdict(verdictInput{lessonID: "knee", score: 90, scores: scoresByCategory{recovery: 55}})

	expected := []CriterionAverage{
		{"knee.recovery_3", "Title of recovery", recovery, "knee", "Title of knee", 55},
		{"jab.guard_1", "Title of guard", guard, "jab", "Title of jab", 60},
		{"jab.stance_0", "Title of stance", stance, "jab", "Title of jab", 70},
	}
	assert.Equal(t, expected, f.getStats().WeakestCriteria)
}

func TestWeaponsCountPassedLessons(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80, 80)
	f.recordScores("teep", 50)

	expected := []WeaponMastery{{"punch", 1, 2}, {"kick", 0, 2}, {"knee", 0, 1}, {"elbow", 0, 1}, {"defence", 0, 1}}
	assert.Equal(t, expected, f.getStats().Weapons)
}

func TestStylePathListsWeightedLessonsInUnlockOrder(t *testing.T) {
	late, unweighted, early := buildAvailableLesson("late", 1), buildAvailableLesson("unweighted", 2), buildAvailableLesson("early", 3)
	late.StyleWeight, late.RequiredXP = 1.5, 500
	early.StyleWeight = 1.2

	assert.Equal(t, []string{"early", "late"}, listLessonIDs(selectStylePath([]LessonState{late, unweighted, early})))
}

func TestDeletedSubmissionLeavesChartsAndAverages(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 72)
	expected := f.getStats()
	_, submissionID := f.recordVerdict(verdictInput{lessonID: "cross", scores: descendingScores})

	f.deleteSubmission(submissionID)

	actual := f.getStats()
	assert.Equal(t, expected.Trends, actual.Trends)
	assert.Equal(t, expected.Categories, actual.Categories)
	assert.Equal(t, expected.Strengths, actual.Strengths)
	assert.Equal(t, expected.WeakestCriteria, actual.WeakestCriteria)
}

func TestDeletedSubmissionKeepsWhatItEarned(t *testing.T) {
	f := newFixture(t)
	_, submissionID := f.recordVerdict(verdictInput{lessonID: "jab", score: 95})
	expectedStats, expectedLesson := f.getStats(), f.getLessonState("jab")

	f.deleteSubmission(submissionID)

	assert.Equal(t, 95, f.getOverview().Level.TotalXP)
	assert.Equal(t, expectedLesson, f.getLessonState("jab"))
	assert.Equal(t, expectedStats.Milestones, f.getStats().Milestones)
	assert.Equal(t, expectedStats.TrainingDays, f.getStats().TrainingDays)
}

func TestRetiredLessonKeepsItsResultsInCharts(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)
	expected := f.getStats().Trends

	retireJab(t, f)

	assert.Equal(t, expected, f.getStats().Trends)
}

func TestRetiredLessonLeavesWeakestCriteria(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)

	retireJab(t, f)

	assert.Empty(t, f.getStats().WeakestCriteria)
}

func TestVerdictOnRetiredLessonEarnsXP(t *testing.T) {
	f := newFixture(t)
	retireJab(t, f)

	assert.Equal(t, 80, f.recordScores("jab", 80).XP)
}
