package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
	"mongkon/server/internal/catalog"
)

// publishLessons replaces the lessons of the running server.
func (s *testServer) publishLessons(lessons []catalog.Lesson) {
	s.t.Helper()
	content := catalog.Content{Styles: publishedContent.Styles, Lessons: lessons}
	require.NoError(s.t, catalog.PublishContent(s.t.Context(), s.db, s.storage, content))
}

func (s *testServer) retireJab() {
	s.t.Helper()
	s.publishLessons(slices.DeleteFunc(slices.Clone(publishedContent.Lessons), func(lesson catalog.Lesson) bool { return lesson.ID == "jab" }))
}

func TestStylesAreListedInOrder(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()

	var actualOrders []int
	for _, style := range getJSON[api.FighterStyleList](user, "/styles").Items {
		actualOrders = append(actualOrders, style.Order)
	}

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 7, 8}, actualOrders)
}

func TestLessonListShowsUsersStatus(t *testing.T) {
	t.Parallel()
	user := startServer(t).registerUser()
	user.submitAttempt("jab")

	actual := map[string]api.LessonStatus{}
	for _, lesson := range getJSON[api.LessonList](user, "/lessons").Items {
		actual[lesson.ID] = lesson.Status
	}

	assert.Subset(t, actual, map[string]api.LessonStatus{
		"jab": api.LessonStatusPassed, "cross": api.LessonStatusAvailable, "head_kick": api.LessonStatusLocked,
	})
}

func TestLessonDetailShowsUsersLastAttempt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.analyser.setBehaviour(fakeBehaviour{score: 55})
	user := server.registerUser()
	result := user.submitAttempt("jab").Result

	lesson := getJSON[api.LessonDetail](user, "/lessons/jab")

	assert.Equal(t, api.LessonProgress{BestScore: 55, Attempts: 1}, lesson.Progress)
	assert.Equal(t, &result.Tip, lesson.LastTip)
}

func TestCatalogueMediaIsServedWithoutToken(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	lesson := getJSON[api.LessonDetail](user, "/lessons/head_kick")
	style := getJSON[api.FighterStyleList](user, "/styles").Items[0]
	expectedTypes := map[string]string{
		style.ImageURL:                "image/webp",
		lesson.PosterURL:              "image/webp",
		lesson.FigureURL:              "image/webp",
		lesson.VideoURL:               "video/mp4",
		lesson.Reference.ClipURL:      "video/mp4",
		lesson.Reference.PoseTrackURL: "application/json",
	}

	for url, expectedType := range expectedTypes {
		response := server.newAnonymousClient().downloadMedia(url)

		response.requireStatus(http.StatusOK)
		assert.Equal(t, expectedType, response.header.Get("Content-Type"))
	}
}

func TestRunningServerServesNewlyPublishedContent(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	lessons := slices.Clone(publishedContent.Lessons)
	path := "/lessons/" + lessons[0].ID
	require.Equal(t, lessons[0].Title, getJSON[api.LessonDetail](user, path).Title)
	lessons[0].Title = "Edited"

	server.publishLessons(lessons)

	assert.Equal(t, "Edited", getJSON[api.LessonDetail](user, path).Title)
}

func TestRetiredLessonIsNotFound(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)

	server.retireJab()

	server.registerUser().sendJSON(http.MethodGet, "/lessons/jab", nil).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRetiredLessonKeepsStoredResults(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.registerUser()
	expected := user.submitAttempt("jab")

	server.retireJab()

	assert.Equal(t, expected.Result, user.getSubmission(expected.ID).Result)
}

func TestSubmissionQueuedBeforeLessonWasRetiredGetsVerdict(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	submissionID := user.uploadJab()
	server.retireJab()

	server.startWorker(server.analyser)

	assert.Equal(t, api.SubmissionStatusDone, user.waitForOutcome(submissionID).Status)
}
