package motion

import (
	"fmt"
	"maps"
	"slices"
)

// Measurement says what a criterion measures in a repetition.
type Measurement struct {
	Metric Metric `json:"metric" yaml:"metric"`
	// Limb selects the arm or leg, for a metric of one limb.
	Limb Limb `json:"limb,omitempty" yaml:"limb,omitempty"`
	// Phase selects the frames, for a metric that is not a duration.
	Phase Phase `json:"phase,omitempty" yaml:"phase,omitempty"`
	// Statistic selects one frame of the phase.
	Statistic Statistic `json:"statistic,omitempty" yaml:"statistic,omitempty"`
	// ActionIndex is an index into Technique.Actions.
	ActionIndex int `json:"actionIndex,omitempty" yaml:"actionIndex,omitempty"`
}

// Limb is the role of an arm or leg in an action.
type Limb string

// The roles. LimbGuard and LimbSupport are the arm and the leg opposite the strike.
const (
	LimbStrike  Limb = "strike"
	LimbGuard   Limb = "guard"
	LimbSupport Limb = "support"
	LimbNear    Limb = "near"
	LimbHigher  Limb = "higher"
)

// Phase is a part of an action.
type Phase string

// The phases. event.selectPhaseFrames defines them.
const (
	PhaseSetup         Phase = "setup"
	PhaseLoad          Phase = "load"
	PhasePeak          Phase = "peak"
	PhaseFollowThrough Phase = "follow_through"
	PhaseHold          Phase = "hold"
	PhaseLanding       Phase = "landing"
	PhaseReset         Phase = "reset"
)

// Statistic reduces the values of a phase to one.
type Statistic string

// The statistics.
const (
	StatisticMedian Statistic = ""
	StatisticMax    Statistic = "max"
	StatisticMin    Statistic = "min"
)

// Validate returns an error that names the first invalid field.
func (measurement Measurement) Validate() error {
	if err := validateOption("metric", measurement.Metric, slices.Sorted(maps.Keys(metricDefinitions))); err != nil {
		return err
	}
	definition := metricDefinitions[measurement.Metric]

	limbs := []Limb{""}
	if definition.hasLimb {
		limbs = []Limb{LimbStrike, LimbGuard, LimbSupport, LimbNear, LimbHigher}
	}
	if err := validateOption("limb", measurement.Limb, limbs); err != nil {
		return err
	}

	phases := []Phase{""}
	if definition.measureInterval == nil {
		phases = []Phase{PhaseSetup, PhaseLoad, PhasePeak, PhaseFollowThrough, PhaseHold, PhaseLanding, PhaseReset}
	}
	if err := validateOption("phase", measurement.Phase, phases); err != nil {
		return err
	}

	if measurement.ActionIndex < 0 {
		return fmt.Errorf("actionIndex: expected 0 or more, value=%d", measurement.ActionIndex)
	}
	return validateOption("statistic", measurement.Statistic, []Statistic{StatisticMedian, StatisticMax, StatisticMin})
}
