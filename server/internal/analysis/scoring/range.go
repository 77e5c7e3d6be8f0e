package scoring

import (
	"errors"
	"fmt"
	"math"
)

// The scores at the three values of a Limit.
const (
	faultyScore = 30
	goodScore   = 80
	idealScore  = 100
)

// Range maps a measured value to a score. A side without a limit is never a fault.
type Range struct {
	Low  *Limit `json:"low,omitempty" yaml:"low,omitempty"`
	High *Limit `json:"high,omitempty" yaml:"high,omitempty"`
}

// Limit is one side of a Range: the values that score faultyScore, goodScore and idealScore.
type Limit struct {
	Faulty float64 `json:"faulty" yaml:"faulty"`
	Good   float64 `json:"good" yaml:"good"`
	Ideal  float64 `json:"ideal" yaml:"ideal"`
}

func (valueRange Range) validate() error {
	low, high := valueRange.Low, valueRange.High
	switch {
	case low == nil && high == nil:
		return errors.New("low: is required without high")
	case low != nil && (low.Faulty >= low.Good || low.Good >= low.Ideal):
		return fmt.Errorf("low: inverted range, expected faulty < good < ideal, value=%+v", *low)
	case high != nil && (high.Ideal >= high.Good || high.Good >= high.Faulty):
		return fmt.Errorf("high: inverted range, expected ideal < good < faulty, value=%+v", *high)
	case low != nil && high != nil && low.Ideal > high.Ideal:
		return fmt.Errorf("low.ideal: inverted range, expected at most high.ideal=%g, value=%g", high.Ideal, low.Ideal)
	}
	return nil
}

// scoreValue returns the score of value from 0 to idealScore, and whether the high limit set it.
func (valueRange Range) scoreValue(value float64) (score float64, isTooHigh bool) {
	lowScore, highScore := valueRange.Low.scoreValue(value), valueRange.High.scoreValue(value)
	return max(min(lowScore, highScore, idealScore), 0), highScore < lowScore
}

// scoreValue is linear on each side of Good, and unbounded. A nil limit never lowers a score.
func (limit *Limit) scoreValue(value float64) float64 {
	if limit == nil {
		return math.Inf(1)
	}
	if progress := (value - limit.Good) / (limit.Ideal - limit.Good); progress >= 0 {
		return goodScore + progress*(idealScore-goodScore)
	}
	return goodScore - (value-limit.Good)/(limit.Faulty-limit.Good)*(goodScore-faultyScore)
}

// calculateTargetBounds returns the good values to draw. An open side ends as far past Ideal as Good is before it.
func (valueRange Range) calculateTargetBounds() (minValue, maxValue float64) {
	low, high := valueRange.Low, valueRange.High
	switch {
	case low == nil:
		return 2*high.Ideal - high.Good, high.Good
	case high == nil:
		return low.Good, 2*low.Ideal - low.Good
	default:
		return low.Good, high.Good
	}
}
