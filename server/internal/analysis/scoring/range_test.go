package scoring

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var twoSidedRange = Range{Low: &Limit{Faulty: 0, Good: 10, Ideal: 20}, High: &Limit{Ideal: 30, Good: 40, Faulty: 50}}

func TestScoreIsPiecewiseLinearAndClamped(t *testing.T) {
	for value, expected := range map[float64]float64{-99: 0, 0: 30, 5: 55, 10: 80, 15: 90, 25: 100, 40: 80, 50: 30, 99: 0} {
		actual, _ := twoSidedRange.scoreValue(value)

		assert.InDelta(t, expected, actual, 1e-9, "value=%g", value)
	}
}

func TestScoreNamesTheNearerSideOfTheRange(t *testing.T) {
	for value, expected := range map[float64]bool{5: false, 15: false, 35: true, 45: true} {
		_, isTooHigh := twoSidedRange.scoreValue(value)

		assert.Equal(t, expected, isTooHigh, "value=%g", value)
	}
}

func TestSideWithoutALimitIsNeverAFault(t *testing.T) {
	actual, _ := Range{Low: twoSidedRange.Low}.scoreValue(1000)

	assert.InDelta(t, idealScore, actual, 1e-9)
}
