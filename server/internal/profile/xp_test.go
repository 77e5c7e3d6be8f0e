package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

func TestFirstPassAwardsFullXP(t *testing.T) {
	f := newFixture(t)

	award := f.recordScores("jab", 80)

	assert.Equal(t, 80, award.XP)
	assert.Equal(t, 80, f.getOverview().Level.TotalXP)
}

func TestRepeatPassAwards25Percent(t *testing.T) {
	assert.Equal(t, 20, newFixture(t).recordScores("jab", 90, 80).XP)
}

func TestFailAwards10Percent(t *testing.T) {
	assert.Equal(t, 5, newFixture(t).recordScores("jab", 50).XP)
}

func TestFailAfterPassStillAwards10Percent(t *testing.T) {
	assert.Equal(t, 5, newFixture(t).recordScores("jab", 90, 50).XP)
}

func TestPassAfterFailIsFirstPass(t *testing.T) {
	assert.Equal(t, 80, newFixture(t).recordScores("jab", 50, 80).XP)
}

func TestXPUsesStyleAtTimeOfResult(t *testing.T) {
	f := newFixture(t)
	f.updateProfile(Update{StyleID: new("technician")})
	record := f.createRecord(verdictInput{lessonID: "teep", score: 80})
	f.updateProfile(Update{StyleID: new("kicker")})

	award, err := f.commitRecord(record)

	require.NoError(t, err)
	assert.Equal(t, 120, award.XP)
	expected := XPCalculation{Kind: AwardFirstPass, BaseXP: 100, StyleName: new("Muay Tae"), StyleWeight: 1.5, Multiplier: 1}
	assert.Equal(t, expected, award.Growth.XP)
}

func TestXPIsRoundedHalfUpOnce(t *testing.T) {
	testCases := map[string]struct {
		calculation       XPCalculation
		score, expectedXP int
	}{
		"20.5 rounds up":                          {XPCalculation{BaseXP: 100, StyleWeight: 1, Multiplier: 0.25}, 82, 21},
		"20.25 rounds down":                       {XPCalculation{BaseXP: 100, StyleWeight: 1, Multiplier: 0.25}, 81, 20},
		"103.5 rounds up, though float64 is less": {XPCalculation{BaseXP: 100, StyleWeight: 1.15, Multiplier: 1}, 90, 104},
		"109.5 is not rounded before the 25%":     {XPCalculation{BaseXP: 100, StyleWeight: 1.5, Multiplier: 0.25}, 73, 27},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedXP, testCase.calculation.calculateXP(testCase.score))
		})
	}
}

func TestSubmissionIsAwardedOnce(t *testing.T) {
	f := newFixture(t)
	record := f.createRecord(verdictInput{lessonID: "jab", score: 80})
	_, err := f.commitRecord(record)
	require.NoError(t, err)

	_, err = f.commitRecord(record)

	require.ErrorIs(t, err, gorm.ErrDuplicatedKey)
	assert.Equal(t, 80, f.getOverview().Level.TotalXP)
	assert.Equal(t, 1, f.getLessonState("jab").Progress.AttemptCount)
}

func TestOnlyOneOfConcurrentPassesIsFirst(t *testing.T) {
	f := newFixture(t)
	records := make([]VerdictRecord, 4)
	for index := range records {
		records[index] = f.createRecord(verdictInput{lessonID: "jab", score: 80})
	}

	actualXP := make([]int, len(records))
	var group errgroup.Group
	for index, record := range records {
		group.Go(func() error {
			award, err := f.commitRecord(record)
			actualXP[index] = award.XP
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.ElementsMatch(t, []int{80, 20, 20, 20}, actualXP)
	assert.Equal(t, 140, f.getOverview().Level.TotalXP)
}
