package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

func (c *testClient) updateProfile(update api.ProfileUpdate) api.UserProfile {
	c.t.Helper()
	return decodeJSON[api.UserProfile](c.sendJSON(http.MethodPatch, "/profile", update), http.StatusOK)
}

func (c *testClient) getStats() api.ProfileStats {
	c.t.Helper()
	return getJSON[api.ProfileStats](c, "/profile/stats")
}

func TestStyleChangeUpdatesRecommendationAndKeepsXP(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	user.updateProfile(api.ProfileUpdate{StyleID: new("muay_mat")})
	user.submitAttempt("jab")
	before := user.getProfile()
	require.Equal(t, new("cross"), before.RecommendedLessonID)
	require.Equal(t, 120, before.TotalXp)

	after := user.updateProfile(api.ProfileUpdate{StyleID: new("muay_khao")})

	assert.Equal(t, new("straight_knee"), after.RecommendedLessonID)
	assert.Equal(t, 120, after.TotalXp)
}

func TestProfileUpdateIsStored(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	expected := user.getProfile()
	expected.DisplayName, expected.Stance, expected.TimeZone = "Test Fighter", api.StanceSouthpaw, "Asia/Calcutta"

	user.updateProfile(api.ProfileUpdate{DisplayName: &expected.DisplayName, Stance: &expected.Stance, TimeZone: &expected.TimeZone})

	assert.Equal(t, expected, user.getProfile())
}

func TestProfileUpdateRefusesInvalidValues(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()

	for field, value := range map[string]string{"styleId": "karate", "stance": "square", "timeZone": "../etc", "displayName": " "} {
		response := user.sendJSON(http.MethodPatch, "/profile", map[string]string{field: value})

		response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestNewUserHasNoResultsAndNoMilestoneProgress(t *testing.T) {
	t.Parallel()

	stats := startServerWithoutWorker(t).registerUser().getStats()

	assert.Zero(t, stats.ResultCount)
	require.Len(t, stats.Milestones, 12)
	for _, milestone := range stats.Milestones {
		assert.Zero(t, milestone.Progress, milestone.ID)
	}
}

func TestFailedCriterionLeadsWeaknesses(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.analyser.setBehaviour(fakeBehaviour{score: 90, criterionScores: map[string]int{"jab.guard": 40}})
	user := server.registerUser()
	user.submitAttempt("jab")

	stats := user.getStats()

	assert.Equal(t, api.CategoryAverage{Category: api.CriterionCategoryGuard, AverageScore: 40}, stats.Weaknesses[0])
	assert.Equal(t, "jab.guard", stats.WeakestCriteria[0].CriterionID)
}

func TestDeletedSubmissionLeavesAveragesAndKeepsTrainingDay(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()

	user.deleteSubmission(user.submitAttempt("jab").ID)

	stats := user.getStats()
	assert.Empty(t, stats.Strengths)
	assert.Equal(t, 1, stats.TrainingDayCount)
}

func TestGrowthReadsSameAfterLaterVerdictAndStyleChange(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	user.updateProfile(api.ProfileUpdate{StyleID: new("muay_mat")})
	first := user.submitAttempt("jab")
	require.Equal(t, api.LevelProgress{TotalXp: 120, Level: 2, LevelStartXp: 100, NextLevelXp: 400}, first.Result.Growth.After)

	user.updateProfile(api.ProfileUpdate{StyleID: new("muay_khao")})
	user.submitAttempt("jab")

	assert.Equal(t, first.Result.Growth, user.getSubmission(first.ID).Result.Growth)
}

func TestCategoryClipLinksToSubmissionAndThumbnail(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	submission := user.waitForPlaybackCopy(user.uploadJab())

	clip := getJSON[api.CategoryStats](user, "/profile/categories/guard").BestClip

	assert.Equal(t, submission.ID, clip.SubmissionID)
	assert.Equal(t, "image/jpeg", user.downloadMedia(*clip.ThumbnailURL).header.Get("Content-Type"))
}

func TestUnknownCategoryIsRefused(t *testing.T) {
	t.Parallel()

	response := startServerWithoutWorker(t).registerUser().sendJSON(http.MethodGet, "/profile/categories/overall", nil)

	response.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
