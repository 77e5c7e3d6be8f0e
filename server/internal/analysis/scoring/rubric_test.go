package scoring_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/test/testtrack"
)

func TestValidationErrorNamesTheField(t *testing.T) {
	for expected, invalidate := range map[string]func(*scoring.Rubric){
		"technique.noun:":                      func(r *scoring.Rubric) { r.Technique.Noun = "" },
		"technique.actions:":                   func(r *scoring.Rubric) { r.Technique.Actions = nil },
		"technique.actions[0].kind:":           func(r *scoring.Rubric) { r.Technique.Actions[0].Kind = "headbutt" },
		"technique.actions[0].entry:":          func(r *scoring.Rubric) { r.Technique.Actions[0].Entry = "switch" },
		"criteria[1].weight:":                  func(r *scoring.Rubric) { r.Criteria[1].Weight = 0 },
		"criteria[1].passThreshold:":           func(r *scoring.Rubric) { r.Criteria[1].PassThreshold = 101 },
		"criteria[0].measurement.metric:":      func(r *scoring.Rubric) { r.Criteria[0].Measurement.Metric = "power" },
		"criteria[1].measurement.limb:":        func(r *scoring.Rubric) { r.Criteria[1].Measurement.Limb = "" },
		"criteria[0].measurement.phase:":       func(r *scoring.Rubric) { r.Criteria[0].Measurement.Phase = "" },
		"criteria[0].measurement.actionIndex:": func(r *scoring.Rubric) { r.Criteria[0].Measurement.ActionIndex = 1 },
		"criteria[0].range.low: inverted":      func(r *scoring.Rubric) { r.Criteria[0].Range.Low.Faulty = 9 },
		"criteria[0].range.high: inverted":     func(r *scoring.Rubric) { r.Criteria[0].Range.High.Faulty = 0 },
		"criteria[0].wording.high:":            func(r *scoring.Rubric) { r.Criteria[0].Wording.High = nil },
	} {
		rubric := testtrack.ReadRubric(t, "jab")
		invalidate(&rubric)

		assert.ErrorContains(t, rubric.Validate(), expected)
	}
}
