package scoring

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/analysis/motion"
)

var (
	kick           = motion.Technique{Noun: "kick", PluralNoun: "kicks"}
	guardCriterion = Criterion{PassThreshold: 60, Wording: Wording{
		Good: "It stayed up",
		Low:  &FaultWording{Slight: "It sat low", Clear: "It dropped", Severe: "It fell"},
		High: &FaultWording{Clear: "It rose"},
	}}
)

// buildObservations needs scores in ascending order.
func buildObservations(scores ...int) []observation {
	observations := make([]observation, len(scores))
	for index, score := range scores {
		observations[index] = observation{repetitionIndex: index, score: score}
	}
	return observations
}

func commentOn(observations []observation, repetitionCount int) string {
	_, typical := summariseObservations(guardCriterion, observations)
	return buildComment(guardCriterion, kick, typical, observations, repetitionCount)
}

func TestCriterionScoreIsTheMedianOverTheRepetitions(t *testing.T) {
	for expected, scores := range map[int][]int{90: {0, 90, 95}, 76: {0, 70, 81, 100}} {
		actual, _ := summariseObservations(guardCriterion, buildObservations(scores...))

		assert.Equal(t, expected, actual)
	}
}

func TestCommentFollowsTheSeverity(t *testing.T) {
	for score, expected := range map[int]string{80: "It stayed up.", 60: "It sat low.", 59: "It dropped.", 0: "It fell."} {
		assert.Equal(t, expected, commentOn(buildObservations(score), 1))
	}
}

func TestCommentCountsTheRepetitionsOfWhichItIsTrue(t *testing.T) {
	for expected, scores := range map[string][]int{
		"It stayed up on both kicks.":   {90, 95},
		"It stayed up on all 3 kicks.":  {85, 90, 95},
		"It stayed up on 2 of 3 kicks.": {40, 90, 95},
		"It dropped on 2 of 3 kicks.":   {0, 45, 95},
		"It dropped on 1 of 2 kicks.":   {35, 82},
	} {
		assert.Equal(t, expected, commentOn(buildObservations(scores...), len(scores)))
	}
}

func TestCommentCountsOnlyFaultsOnItsSideOfTheRange(t *testing.T) {
	observations := buildObservations(40, 45, 50)
	observations[1].isTooHigh, observations[2].isTooHigh = true, true

	assert.Equal(t, "It rose on 2 of 3 kicks.", commentOn(observations, 3))
}

func TestCommentClaimsNothingOfHiddenRepetitions(t *testing.T) {
	for expected, scores := range map[string][]int{
		"It stayed up on the one kick that showed it.":   {90},
		"It stayed up on the 2 kicks that showed it.":    {90, 95},
		"It dropped on 2 of the 3 kicks that showed it.": {40, 45, 95},
	} {
		assert.Equal(t, expected, commentOn(buildObservations(scores...), 5))
	}
}
