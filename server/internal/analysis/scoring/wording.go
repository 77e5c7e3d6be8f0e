package scoring

import (
	"errors"
	"fmt"
)

// Wording holds the texts of a criterion. A clause has no full stop, because the comment appends the repetition count.
type Wording struct {
	// Target labels the region that the replay draws.
	Target string `json:"target" yaml:"target"`
	// Good is the clause for a score of goodScore or more.
	Good string `json:"good" yaml:"good"`
	// NotVisible is the whole comment of an estimated criterion. It says how to film it.
	NotVisible string `json:"notVisible" yaml:"notVisible"`
	// Low and High describe the fault on that side of the Range.
	Low  *FaultWording `json:"low,omitempty" yaml:"low,omitempty"`
	High *FaultWording `json:"high,omitempty" yaml:"high,omitempty"`
}

// FaultWording holds a clause for each severity of one fault, and its correction.
type FaultWording struct {
	// Slight passes the threshold but is below goodScore.
	Slight string `json:"slight" yaml:"slight"`
	// Clear is below the threshold.
	Clear string `json:"clear" yaml:"clear"`
	// Severe is beyond the faulty value.
	Severe string `json:"severe" yaml:"severe"`
	// Tip is a short command, followed by a sentence or two on how to practise it.
	Tip string `json:"tip" yaml:"tip"`
}

func (wording Wording) validate(valueRange Range) error {
	switch {
	case wording.Target == "":
		return errors.New("target: is required")
	case wording.Good == "":
		return errors.New("good: is required")
	case wording.NotVisible == "":
		return errors.New("notVisible: is required")
	}
	if err := validateFaultWording("low", wording.Low, valueRange.Low); err != nil {
		return err
	}
	return validateFaultWording("high", wording.High, valueRange.High)
}

func validateFaultWording(field string, fault *FaultWording, limit *Limit) error {
	if (fault == nil) != (limit == nil) {
		return fmt.Errorf("%s: is required with range.%s, and not allowed without it", field, field)
	}
	if fault != nil && (fault.Slight == "" || fault.Clear == "" || fault.Severe == "" || fault.Tip == "") {
		return fmt.Errorf("%s: slight, clear, severe and tip are required", field)
	}
	return nil
}

// selectFault returns the wording of the given side, or of the only side that the range has.
func (wording Wording) selectFault(isTooHigh bool) FaultWording {
	if wording.Low == nil || isTooHigh {
		return *wording.High
	}
	return *wording.Low
}
