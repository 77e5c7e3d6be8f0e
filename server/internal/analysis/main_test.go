package analysis_test

import (
	"log"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
	"mongkon/server/test/testclip"
)

// maxScoreDifference is how far the overall score may move when the performance is the same.
const maxScoreDifference = 5

var (
	analyser *analysis.Analyser
	jabPath  = testclip.GetReferencePath("jab")
	// referenceOutcome caches analyseReference.
	referenceOutcome *analysis.Outcome
)

func TestMain(m *testing.M) {
	options, err := analysis.FindDevelopmentOptions()
	if err != nil {
		log.Fatal(err)
	}
	if analyser, err = analysis.NewAnalyser(options); err != nil {
		log.Fatal(err)
	}
	defer analyser.Close()
	m.Run()
}

func readRubric(t testing.TB, lessonID string) scoring.Rubric {
	t.Helper()
	lesson, err := catalog.ReadLesson(testclip.GetContentDirectory(), lessonID)
	require.NoError(t, err)
	return lesson.BuildRubric()
}

func analyseClip(t testing.TB, lessonID, clipPath string) analysis.Outcome {
	t.Helper()
	outcome, err := analyser.AnalyseClip(t.Context(), analysis.Request{ClipPath: clipPath, Rubric: readRubric(t, lessonID)})
	require.NoError(t, err)
	return outcome
}

func analyseReference(t *testing.T) analysis.Outcome {
	t.Helper()
	if referenceOutcome == nil {
		referenceOutcome = new(analyseClip(t, "jab", jabPath))
	}
	require.Nil(t, referenceOutcome.Rejection)
	return *referenceOutcome
}

// assertReferenceVerdict checks that actual has the verdict, and nearly the score, of the reference jab.
func assertReferenceVerdict(t *testing.T, actual analysis.Outcome) {
	t.Helper()
	expected := analyseReference(t).Result
	require.Nil(t, actual.Rejection)
	assert.Equal(t, expected.Verdict, actual.Result.Verdict)
	assert.InDelta(t, expected.OverallScore, actual.Result.OverallScore, maxScoreDifference)
	require.Len(t, actual.Result.Repetitions, len(expected.Repetitions))
}
