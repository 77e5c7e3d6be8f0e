package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
)

const testPassword = "correct horse battery"

// testClient sends requests as one user, or anonymously when token is empty.
type testClient struct {
	t       testing.TB
	baseURL string
	token   string
	userID  uuid.UUID
	email   string
}

type testResponse struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

func (s *testServer) newAnonymousClient() *testClient {
	return &testClient{t: s.t, baseURL: s.baseURL}
}

func (s *testServer) newSessionClient(session api.Session) *testClient {
	return &testClient{t: s.t, baseURL: s.baseURL, token: session.Token, userID: session.Profile.ID}
}

// registerUser creates an account with testPassword and no style.
func (s *testServer) registerUser() *testClient {
	s.t.Helper()
	email := uuid.NewString() + "@example.com"
	client := s.newSessionClient(decodeJSON[api.Session](s.sendRegistration(email, testPassword), http.StatusCreated))
	client.email = email
	return client
}

func (s *testServer) sendRegistration(email, password string) testResponse {
	return s.newAnonymousClient().sendJSON(http.MethodPost, "/auth/register", api.RegisterRequest{Email: email, Password: password})
}

func (s *testServer) sendLogin(email, password string) testResponse {
	return s.newAnonymousClient().sendJSON(http.MethodPost, "/auth/login", api.LoginRequest{Email: email, Password: password})
}

// newRequest takes a path or an absolute URL as target.
func (c *testClient) newRequest(method, target string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+strings.TrimPrefix(target, c.baseURL), body)
	require.NoError(c.t, err)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	return request
}

func (c *testClient) sendRequest(request *http.Request) testResponse {
	c.t.Helper()
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return testResponse{t: c.t, status: response.StatusCode, header: response.Header, body: body}
}

// sendJSON sends body, unless it is nil, and checks the response against api/openapi.yaml.
func (c *testClient) sendJSON(method, path string, body any) testResponse {
	c.t.Helper()
	var encodedBody bytes.Buffer
	if body != nil {
		require.NoError(c.t, json.NewEncoder(&encodedBody).Encode(body))
	}
	request := c.newRequest(method, path, &encodedBody)
	request.Header.Set("Content-Type", "application/json")
	response := c.sendRequest(request)
	assertMatchesDocument(request, response)
	return response
}

func (c *testClient) downloadMedia(url string) testResponse {
	c.t.Helper()
	return c.sendRequest(c.newRequest(http.MethodGet, url, nil))
}

func (c *testClient) getProfile() api.UserProfile {
	c.t.Helper()
	return getJSON[api.UserProfile](c, "/profile")
}

func getJSON[Body any](client *testClient, path string) Body {
	client.t.Helper()
	return decodeJSON[Body](client.sendJSON(http.MethodGet, path, nil), http.StatusOK)
}

func decodeJSON[Body any](response testResponse, expectedStatus int) (body Body) {
	response.t.Helper()
	response.requireStatus(expectedStatus)
	require.NoError(response.t, json.Unmarshal(response.body, &body))
	return body
}

func (r testResponse) requireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, "body: %.500s", r.body)
}

func (r testResponse) requireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, decodeJSON[api.Error](r, expectedStatus).Code)
}

var getDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.GetDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func assertMatchesDocument(request *http.Request, response testResponse) {
	response.t.Helper()
	router, err := getDocumentRouter()
	require.NoError(response.t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(response.t, err)
	assert.NoError(response.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.status,
		Header:                 response.header,
		Body:                   io.NopCloser(bytes.NewReader(response.body)),
	}))
}
