// Package scoring turns the measurements of a pose track into scores, a verdict and comments. It does no I/O.
package scoring

import (
	"errors"
	"fmt"
	"slices"

	"mongkon/server/internal/analysis/motion"
)

// Rubric is what a lesson asks of a clip.
type Rubric struct {
	Technique motion.Technique
	Criteria  []Criterion
}

// Criterion is one scored point of a technique.
type Criterion struct {
	ID            string             `json:"id" yaml:"id"`
	Title         string             `json:"title" yaml:"title"`
	Description   string             `json:"description" yaml:"description"`
	Category      Category           `json:"category" yaml:"category"`
	Weight        float64            `json:"weight" yaml:"weight"`
	PassThreshold int                `json:"passThreshold" yaml:"passThreshold"`
	Measurement   motion.Measurement `json:"measurement" yaml:"measurement"`
	Range         Range              `json:"range" yaml:"range"`
	Wording       Wording            `json:"wording" yaml:"wording"`
}

// Category groups criteria in the fighter profile.
type Category string

// The categories.
const (
	CategoryStance    Category = "stance"
	CategoryGuard     Category = "guard"
	CategoryRotation  Category = "rotation"
	CategoryBalance   Category = "balance"
	CategoryExtension Category = "extension"
	CategoryRecovery  Category = "recovery"
)

// Categories lists every category in display order.
var Categories = []Category{
	CategoryStance, CategoryGuard, CategoryRotation, CategoryBalance, CategoryExtension, CategoryRecovery,
}

// Validate checks the technique, each criterion and their agreement. The error names the first invalid field.
func (rubric Rubric) Validate() error {
	if err := rubric.Technique.Validate(); err != nil {
		return fmt.Errorf("technique.%w", err)
	}
	for index, criterion := range rubric.Criteria {
		if err := criterion.Validate(); err != nil {
			return fmt.Errorf("criteria[%d].%w", index, err)
		}
		if actionCount := len(rubric.Technique.Actions); criterion.Measurement.ActionIndex >= actionCount {
			return fmt.Errorf("criteria[%d].measurement.actionIndex: expected less than %d, value=%d",
				index, actionCount, criterion.Measurement.ActionIndex)
		}
	}
	return nil
}

// Validate returns an error that names the first invalid field.
func (criterion Criterion) Validate() error {
	switch {
	case criterion.ID == "":
		return errors.New("id: is required")
	case criterion.Title == "":
		return errors.New("title: is required")
	case criterion.Description == "":
		return errors.New("description: is required")
	case !slices.Contains(Categories, criterion.Category):
		return fmt.Errorf("category: unknown value %q, expected one of %q", criterion.Category, Categories)
	case criterion.Weight <= 0:
		return fmt.Errorf("weight: expected more than 0, value=%g", criterion.Weight)
	case criterion.PassThreshold < 0 || criterion.PassThreshold > idealScore:
		return fmt.Errorf("passThreshold: expected 0 to %d, value=%d", idealScore, criterion.PassThreshold)
	}
	if err := criterion.Measurement.Validate(); err != nil {
		return fmt.Errorf("measurement.%w", err)
	}
	if err := criterion.Range.validate(); err != nil {
		return fmt.Errorf("range.%w", err)
	}
	if err := criterion.Wording.validate(criterion.Range); err != nil {
		return fmt.Errorf("wording.%w", err)
	}
	return nil
}
