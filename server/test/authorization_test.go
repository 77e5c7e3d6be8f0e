package test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

type accessLevel int

const (
	accessPublic accessLevel = iota
	accessAnyUser
	accessOwnerOnly
)

// routeAccess repeats the security of api/openapi.yaml on purpose: opening a route takes an edit in both files.
// events_test.go covers the token of /events, and media_test.go covers the URLs under /media.
var routeAccess = map[string]accessLevel{
	"GET /healthz":                       accessPublic,
	"GET /events":                        accessPublic,
	"GET /auth/providers":                accessPublic,
	"POST /auth/register":                accessPublic,
	"POST /auth/login":                   accessPublic,
	"POST /auth/social":                  accessPublic,
	"POST /auth/password-reset":          accessPublic,
	"POST /auth/password-reset/confirm":  accessPublic,
	"POST /auth/refresh":                 accessAnyUser,
	"POST /auth/logout":                  accessAnyUser,
	"DELETE /account":                    accessAnyUser,
	"GET /profile":                       accessAnyUser,
	"PATCH /profile":                     accessAnyUser,
	"GET /profile/stats":                 accessAnyUser,
	"GET /profile/categories/{category}": accessAnyUser,
	"GET /styles":                        accessAnyUser,
	"GET /lessons":                       accessAnyUser,
	"GET /lessons/{id}":                  accessAnyUser,
	"GET /submissions":                   accessAnyUser,
	"POST /submissions":                  accessAnyUser,
	"GET /submissions/{id}":              accessOwnerOnly,
	"DELETE /submissions/{id}":           accessOwnerOnly,
	"POST /submissions/{id}/cancel":      accessOwnerOnly,
	"POST /submissions/{id}/retry":       accessOwnerOnly,
	"GET /submissions/{id}/pose-track":   accessOwnerOnly,
	"HEAD /uploads/{id}":                 accessOwnerOnly,
	"PATCH /uploads/{id}":                accessOwnerOnly,
	"PUT /uploads/{id}":                  accessOwnerOnly,
}

func (c *testClient) sendRoute(route string, submission api.Submission) testResponse {
	method, path, _ := strings.Cut(route, " ")
	path = strings.NewReplacer("{id}", submission.ID.String(), "{category}", "guard").Replace(path)
	return c.sendRequest(c.newRequest(method, path, nil))
}

func TestRouteAccessListsEveryDocumentedRoute(t *testing.T) {
	document, err := api.GetDocument()
	require.NoError(t, err)
	var expected []string
	for path, item := range document.Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+path)
		}
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(routeAccess)))
}

func TestOnlyPublicRoutesAnswerWithoutToken(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	submission := server.registerUser().uploadFirstHalf()

	for route, access := range routeAccess {
		actual := server.newAnonymousClient().sendRoute(route, submission).status
		assert.Equal(t, access != accessPublic, actual == http.StatusUnauthorized, "%s: status=%d", route, actual)
	}
}

func TestAnotherUsersSubmissionIsNotFoundOnEveryRoute(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner, otherUser := server.registerUser(), server.registerUser()

	for _, submission := range []api.Submission{owner.uploadFirstHalf(), owner.submitAttempt("jab")} {
		for route, access := range routeAccess {
			if access == accessOwnerOnly {
				assert.Equal(t, http.StatusNotFound, otherUser.sendRoute(route, submission).status, route)
			}
		}
		assert.Equal(t, submission.Status, owner.getSubmission(submission.ID).Status)
	}
}

func TestAnotherUsersSubmissionIDCannotBeReused(t *testing.T) {
	t.Parallel()
	server := startServerWithoutWorker(t)
	request := buildSubmissionRequest("jab", getDefaultClip(t))
	server.registerUser().sendSubmission(request).requireStatus(http.StatusCreated)

	server.registerUser().sendSubmission(request).requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadCannotBeDownloadedTerminatedOrCreatedThroughTus(t *testing.T) {
	t.Parallel()
	owner := startServerWithoutWorker(t).registerUser()
	submission := owner.uploadFirstHalf()

	for _, route := range []string{"GET /uploads/{id}", "DELETE /uploads/{id}", "POST /uploads/{id}", "POST /uploads"} {
		assert.Equal(t, http.StatusNotFound, owner.sendRoute(route, submission).status, route)
	}
}
