package motion

import "errors"

// Measurement says what a criterion measures in a repetition.
type Measurement struct {
	Metric Metric `json:"metric" yaml:"metric"`
	// Limb selects the arm or leg, for a metric of one limb.
	Limb Limb `json:"limb,omitempty" yaml:"limb,omitempty"`
	// Phase selects the frames, for a metric that is not a duration.
	Phase Phase `json:"phase,omitempty" yaml:"phase,omitempty"`
	// ActionIndex is an index into Technique.Actions.
	ActionIndex int `json:"actionIndex,omitempty" yaml:"actionIndex,omitempty"`
}

// Metric names a quantity of the body.
type Metric string

// Limb is the role of an arm or leg in an action.
type Limb string

// Phase is a part of an action.
type Phase string

// Validate returns an error that names the first invalid field.
func (measurement Measurement) Validate() error {
	if measurement.Metric == "" {
		return errors.New("metric: is required")
	}
	return nil
}
