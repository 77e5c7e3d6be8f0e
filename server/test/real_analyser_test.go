package test

import (
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/api"
	"mongkon/server/internal/analysis"
)

var getRealAnalyser = sync.OnceValues(func() (*analysis.Analyser, error) {
	options, err := analysis.FindDevelopmentOptions()
	if err != nil {
		return nil, err
	}
	return analysis.NewAnalyser(options)
})

// submitToRealAnalyser declares clip as a jab of 2 s and returns the outcome.
func submitToRealAnalyser(t *testing.T, clip []byte) (*testClient, api.Submission) {
	analyser, err := getRealAnalyser()
	require.NoError(t, err)
	server := startServerWithoutWorker(t)
	server.startWorker(analyser)
	user := server.registerUser()
	return user, user.waitForOutcome(user.uploadClip("jab", clip))
}

func TestReferenceJabPassesWithRealAnalyser(t *testing.T) {
	t.Parallel()
	clip, err := os.ReadFile("../content/lessons/jab/reference.mp4")
	require.NoError(t, err)

	_, actual := submitToRealAnalyser(t, clip)

	require.Equal(t, api.SubmissionStatusDone, actual.Status)
	assert.Equal(t, api.VerdictPass, actual.Result.Verdict)
}

func TestClipWithoutPersonIsNoPoseWithRealAnalyser(t *testing.T) {
	t.Parallel()

	user, actual := submitToRealAnalyser(t, getDefaultClip(t))

	requireFailure(t, actual, api.SubmissionErrorCodeNoPose)
	assert.Empty(t, getJSON[api.PoseTrack](user, buildSubmissionPath(actual.ID)+"/pose-track").Frames)
}

func TestFileIsRefusedByItsBytesWhateverWasDeclared(t *testing.T) {
	t.Parallel()
	for expectedCode, clip := range map[api.SubmissionErrorCode][]byte{
		api.SubmissionErrorCodeUnsupportedVideo: []byte("This text file is named clip.mp4."),
		api.SubmissionErrorCodeClipTooLong:      generateClip(t, 20),
		api.SubmissionErrorCodeClipTooShort:     generateClip(t, 1),
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			user, actual := submitToRealAnalyser(t, clip)

			requireFailure(t, actual, expectedCode)
			assert.Empty(t, user.listStoredFiles())
		})
	}
}
