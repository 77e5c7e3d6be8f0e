package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPreviousScoresAreMeasuredScoresOfLatestAttempt(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 50)
	f.recordVerdict(verdictInput{lessonID: "jab", score: 70, estimatedCategory: guard})
	f.recordScores("cross", 90)

	scores, err := GetPreviousScores(f.db, f.userID, "jab")

	require.NoError(t, err)
	assert.Equal(t, map[string]int{"jab.stance_0": 70, "jab.balance_2": 70, "jab.extension_3": 70}, scores)
}

func TestLastTipIsThatOfLatestAttempt(t *testing.T) {
	f := newFixture(t)
	f.recordVerdict(verdictInput{lessonID: "jab", score: 90, scores: scoresByCategory{guard: 40}})
	f.recordVerdict(verdictInput{lessonID: "jab", score: 90, scores: scoresByCategory{balance: 40}})

	tip, err := FindLastTip(f.db, f.userID, "jab")

	require.NoError(t, err)
	assert.Equal(t, new("Tip for balance"), tip)
}

func TestUnattemptedLessonHasNoLastTip(t *testing.T) {
	f := newFixture(t)
	f.recordScores("cross", 90)

	tip, err := FindLastTip(f.db, f.userID, "jab")

	require.NoError(t, err)
	assert.Nil(t, tip)
}
