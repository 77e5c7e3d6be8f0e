package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"mongkon/server/api"
)

// listSubmissionIDs follows nextCursor to the last page. filter is a query string.
func (c *testClient) listSubmissionIDs(filter string) (ids []uuid.UUID) {
	c.t.Helper()
	c.visitPages(filter, func(_ string, page api.SubmissionList) {
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
	})
	return ids
}

func (c *testClient) visitPages(filter string, visit func(path string, page api.SubmissionList)) {
	for path := "/submissions?" + filter; ; {
		page := getJSON[api.SubmissionList](c, path)
		visit(path, page)
		if page.NextCursor == nil {
			return
		}
		path = "/submissions?" + filter + "&cursor=" + *page.NextCursor
	}
}

// createSubmissions returns the new ids, newest first.
func (c *testClient) createSubmissions(count int) (ids []uuid.UUID) {
	for range count {
		ids = append(ids, c.createSubmission("jab", getDefaultClip(c.t)).ID)
	}
	slices.Reverse(ids)
	return ids
}

func TestHistoryPagesListOwnSubmissionsNewestFirst(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	expected := user.createSubmissions(21)
	server.registerUser().createSubmissions(1)

	assert.Equal(t, expected, user.listSubmissionIDs(""))
}

func TestHistoryPagesListEqualTimestampsOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	user := server.registerUser()
	expected := user.createSubmissions(22)
	server.executeSQL("UPDATE submissions SET created_at = now()")

	assert.ElementsMatch(t, expected, user.listSubmissionIDs(""))
}

func TestHistoryCursorSurvivesDeletionOfItsSubmission(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()
	ids := user.createSubmissions(21)
	firstPage := getJSON[api.SubmissionList](user, "/submissions")

	user.deleteSubmission(ids[19])

	assert.Equal(t, ids[20:], user.listSubmissionIDs("cursor="+*firstPage.NextCursor))
}

func TestHistoryFiltersByLessonAndVerdict(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.registerUser()
	passedJab, passedCross := user.submitAttempt("jab").ID, user.submitAttempt("cross").ID
	server.analyser.setBehaviour(fakeBehaviour{score: 40})
	failedJab, uploadingJab := user.submitAttempt("jab").ID, user.uploadFirstHalf().ID

	for filter, expected := range map[string][]uuid.UUID{
		"lessonId=jab":                {uploadingJab, failedJab, passedJab},
		"verdict=pass":                {passedCross, passedJab},
		"lessonId=jab&verdict=fail":   {failedJab},
		"lessonId=cross&verdict=fail": nil,
	} {
		assert.Equal(t, expected, user.listSubmissionIDs(filter), filter)
	}
}

func TestHistoryRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	user := startServerWithoutWorker(t).registerUser()

	for _, query := range []string{"cursor=!", "cursor=bm90IGpzb24", "verdict=draw", "lessonId=%00", "lessonId=%ff"} {
		assert.Equal(t, http.StatusBadRequest, user.sendJSON(http.MethodGet, "/submissions?"+query, nil).status, query)
	}
}
