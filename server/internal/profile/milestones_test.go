package profile

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

type milestoneStatus struct {
	progress, target int
	isEarned         bool
}

func (f fixture) getMilestoneStatus(milestoneID string) milestoneStatus {
	milestones := f.getStats().Milestones
	milestone := milestones[slices.IndexFunc(milestones, func(milestone Milestone) bool { return milestone.ID == milestoneID })]
	return milestoneStatus{progress: milestone.Progress, target: milestone.Target, isEarned: milestone.EarnedAt != nil}
}

func buildJabAttempts(scores ...int) []verdictInput {
	var inputs []verdictInput
	for _, score := range scores {
		inputs = append(inputs, verdictInput{lessonID: "jab", score: score})
	}
	return inputs
}

func buildPasses(lessonIDs ...string) []verdictInput {
	var inputs []verdictInput
	for _, lessonID := range lessonIDs {
		inputs = append(inputs, verdictInput{lessonID: lessonID, score: 80})
	}
	return inputs
}

// buildGuardAttempts returns jabs that score 75 in every category except guard.
func buildGuardAttempts(guardScores ...int) []verdictInput {
	var inputs []verdictInput
	for _, guardScore := range guardScores {
		inputs = append(inputs, verdictInput{lessonID: "jab", score: 75, scores: scoresByCategory{guard: guardScore}})
	}
	return inputs
}

func buildWeeklyAttempts(weekCount int) []verdictInput {
	var inputs []verdictInput
	for index := range weekCount {
		inputs = append(inputs, verdictInput{lessonID: "jab", recordedAt: addWeeks(wednesdayNoon, index+1-weekCount)})
	}
	return inputs
}

func (f fixture) recordVerdicts(inputs []verdictInput) {
	for _, input := range inputs {
		f.recordVerdict(input)
	}
}

func TestLastVerdictEarnsMilestone(t *testing.T) {
	testCases := map[string]struct {
		verdicts               []verdictInput
		progressBefore, target int
	}{
		"first_verdict":          {buildJabAttempts(40), 0, 1},
		"first_pass":             {buildJabAttempts(40, 70), 0, 1},
		"score_90":               {buildJabAttempts(89, 90), 89, 90},
		"pass_after_three_fails": {buildJabAttempts(40, 40, 40, 70), 3, 4},
		"improve_by_15":          {buildJabAttempts(60, 40, 74, 75), 14, 15},
		"five_passes_in_a_row":   {buildJabAttempts(70, 40, 70, 70, 70, 70, 70), 4, 5},
		"ten_solid_guards":       {buildGuardAttempts(80, 79, 80, 80, 80, 80, 80, 80, 80, 80, 80), 9, 10},
		"weakness_to_strength":   {buildGuardAttempts(68, 68, 68, 68, 68, 100, 100), 0, 1},
		"every_weapon":           {buildPasses("jab", "cross", "teep", "knee", "elbow", "check"), 4, 5},
		"weapon_mastered":        {buildPasses("jab", "teep", "cross"), 1, 2},
		"style_path_complete":    {buildPasses("jab", "teep", "head_kick"), 1, 2},
		"four_week_streak":       {buildWeeklyAttempts(4), 3, 4},
	}
	for _, rule := range milestoneRules {
		t.Run(rule.id, func(t *testing.T) {
			f := newFixture(t)
			f.updateProfile(Update{StyleID: new("kicker")})
			testCase := testCases[rule.id]
			lastIndex := len(testCase.verdicts) - 1

			f.recordVerdicts(testCase.verdicts[:lastIndex])
			assert.Equal(t, milestoneStatus{testCase.progressBefore, testCase.target, false}, f.getMilestoneStatus(rule.id))

			f.recordVerdict(testCase.verdicts[lastIndex])
			assert.Equal(t, milestoneStatus{testCase.target, testCase.target, true}, f.getMilestoneStatus(rule.id))
		})
	}
}

func TestEarnedMilestoneStaysComplete(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 70, 70, 70, 70, 70, 40)

	assert.Equal(t, milestoneStatus{5, 5, true}, f.getMilestoneStatus("five_passes_in_a_row"))
}

func TestFailsAloneDoNotEarnPassAfterThreeFails(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 40, 40, 40, 40, 40)

	assert.Equal(t, milestoneStatus{3, 4, false}, f.getMilestoneStatus("pass_after_three_fails"))
}

func TestRankingOfFirstResultsDoesNotEarnTurnaround(t *testing.T) {
	f := newFixture(t)
	f.recordVerdicts(buildGuardAttempts(65, 100))

	assert.False(t, f.getMilestoneStatus("weakness_to_strength").isEarned)
}

func TestSmallGainDoesNotEarnTurnaround(t *testing.T) {
	f := newFixture(t)
	f.recordVerdicts(buildGuardAttempts(74, 74, 74, 74, 74, 86))

	assert.False(t, f.getMilestoneStatus("weakness_to_strength").isEarned)
}

func TestUserWithoutStyleDoesNotCompleteStylePath(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)

	assert.False(t, f.getMilestoneStatus("style_path_complete").isEarned)
}

func TestChangeToCompletedStyleEarnsStylePath(t *testing.T) {
	f := newFixture(t)
	f.recordScores("teep", 80)

	f.updateProfile(Update{StyleID: new("technician")})

	assert.True(t, f.getMilestoneStatus("style_path_complete").isEarned)
}
