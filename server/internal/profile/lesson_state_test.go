package profile

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/apperror"
)

func TestLessonIsLockedOneXPBelowRequiredXP(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)
	f.recordScores("cross", 79)

	assert.ErrorIs(t, CheckLessonUnlocked(f.db, f.userID, f.getLesson("head_kick")), apperror.ErrLessonLocked)
}

func TestLessonUnlocksAtRequiredXP(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)
	f.recordScores("cross", 80)

	assert.NoError(t, CheckLessonUnlocked(f.db, f.userID, f.getLesson("head_kick")))
}

func TestPassedLessonStaysOpenWhenRequiredXPRises(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)
	lesson := f.getLesson("jab")
	lesson.RequiredXP = 1000

	assert.NoError(t, CheckLessonUnlocked(f.db, f.userID, lesson))
}

func TestFailDoesNotPassLesson(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 50)

	assert.Equal(t, StatusAvailable, f.getLessonState("jab").Status)
}

func TestLaterFailKeepsPassAndBestScore(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 88, 40)

	state := f.getLessonState("jab")

	assert.Equal(t, StatusPassed, state.Status)
	assert.Equal(t, 88, state.Progress.BestScore)
	assert.Equal(t, 2, state.Progress.AttemptCount)
}

func TestRepeatPassKeepsFirstPassTime(t *testing.T) {
	f := newFixture(t)
	firstPassAt := wednesdayNoon.Add(-time.Hour)
	f.recordVerdict(verdictInput{lessonID: "jab", score: 80, recordedAt: firstPassAt})
	f.recordScores("jab", 90)

	assert.Equal(t, firstPassAt, f.getLessonState("jab").Progress.FirstPassAt.UTC())
}

func TestMaxXPIncludesStyleWeight(t *testing.T) {
	f := newFixture(t)
	f.updateProfile(Update{StyleID: new("kicker")})

	assert.Equal(t, 150, f.getLessonState("teep").CalculateMaxXP())
}

func TestMaxXPOfPassedLessonIsRepeatAward(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)

	assert.Equal(t, 25, f.getLessonState("jab").CalculateMaxXP())
}
