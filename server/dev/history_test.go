package main

import (
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/account"
	"mongkon/server/internal/app"
	"mongkon/server/internal/profile"
	"mongkon/server/internal/storage"
	"mongkon/server/internal/submission"
	"mongkon/server/test/testdb"
)

const testContentDirectory = "../content"

func createTrainedUser(t *testing.T) (*app.Platform, uuid.UUID) {
	t.Helper()
	store, err := storage.OpenDirectory(t.TempDir())
	require.NoError(t, err)
	platform := &app.Platform{DB: testdb.Open(t), Storage: store, Logger: slog.New(slog.DiscardHandler)}
	require.NoError(t, migrateAndPublish(t.Context(), platform, testContentDirectory))
	accounts := account.Service{DB: platform.DB, TokenKey: []byte("test-key")}
	grant, err := accounts.Register(t.Context(), trainedUserEmail, testPassword, "")
	require.NoError(t, err)
	require.NoError(t, seedHistory(t.Context(), platform, testContentDirectory))
	return platform, grant.UserID
}

func listSubmissions(t *testing.T, platform *app.Platform) []submission.Submission {
	t.Helper()
	var submissions []submission.Submission
	require.NoError(t, platform.DB.Preload("Result").Order("created_at").Find(&submissions).Error)
	return submissions
}

func TestHistory(t *testing.T) {
	platform, userID := createTrainedUser(t)
	submissions := listSubmissions(t, platform)
	require.Len(t, submissions, 60)

	t.Run("a clip fails exactly the criterion in its name", func(t *testing.T) {
		for index, attempt := range planAttempts(time.Now()) {
			var expectedIDs, actualIDs []string
			if strings.Contains(attempt.clipName, ".") {
				expectedIDs = []string{attempt.clipName}
			}
			require.NotNil(t, submissions[index].Result, attempt.clipName)
			for _, criterion := range submissions[index].Result.Scores.CriterionResults {
				if !criterion.Passed {
					actualIDs = append(actualIDs, criterion.CriterionID)
				}
			}
			assert.Equal(t, expectedIDs, actualIDs)
		}
	})
	t.Run("every submission has a playback copy", func(t *testing.T) {
		for _, submitted := range submissions {
			assert.NotNil(t, submitted.ClipKey)
		}
	})
	t.Run("every category improves", func(t *testing.T) {
		stats, err := profile.GetStats(platform.DB, userID, time.Now())
		require.NoError(t, err)
		for _, progress := range stats.Categories {
			assert.Greater(t, *progress.AverageScore, *progress.StartingScore, progress.Category)
		}
	})
	t.Run("a second start adds nothing", func(t *testing.T) {
		require.NoError(t, seedHistory(t.Context(), platform, testContentDirectory))
		assert.Len(t, listSubmissions(t, platform), 60)
	})
}
