package main

import (
	"fmt"
	"io"
	"slices"
	"text/tabwriter"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat"
)

// tally counts the cases of one measure.
type tally struct {
	hitCount int
	misses   []string
}

// add counts a case. format and args describe it when it is a miss.
func (t *tally) add(isHit bool, format string, args ...any) {
	if isHit {
		t.hitCount++
	} else {
		t.misses = append(t.misses, fmt.Sprintf(format, args...))
	}
}

// report holds the measures of the tuning set or of the held-out set.
type report struct {
	foundRepetitions, realRepetitions tally
	verdicts, excerptVerdicts         tally
	obliqueNotFailed                  tally
	passedRepetitions                 tally
	repetitionScores                  []float64
	caughtFaults                      [len(faults)]tally
	otherFamilyRefusals               tally
	variants                          variantReport
}

type row struct {
	measure, target, value string
	misses                 []string
}

func (t *tally) buildRow(measure, target string) row {
	return row{measure, target, formatShare(t.hitCount, t.hitCount+len(t.misses)), t.misses}
}

func (r *report) buildRows() []row {
	perfectCount := floats.Count(func(score float64) bool { return score == 100 }, r.repetitionScores)
	rows := []row{
		r.foundRepetitions.buildRow("Labelled reps found", "95%"),
		r.realRepetitions.buildRow("Found reps that are real", "95%"),
		r.verdicts.buildRow("Side-on clips that get a verdict", "95%"),
		r.excerptVerdicts.buildRow("Their reps, cut out alone, that get a verdict", "95%"),
		r.obliqueNotFailed.buildRow("Clips over 45° off side-on that get no Fail", "none"),
		r.passedRepetitions.buildRow("Ordinary reps that pass", "80%"),
		{"Middle half of their scores", "8 points", formatQuartiles(r.repetitionScores), nil},
		{"Reps that score 100", "under 10%", formatShare(perfectCount, len(r.repetitionScores)), nil},
	}
	for index, f := range faults {
		rows = append(rows, r.caughtFaults[index].buildRow("Edited fault fails its criterion: "+f.name, "95%"))
	}
	rows = append(rows, r.otherFamilyRefusals.buildRow("Other movements that do not pass a strike lesson", "100%"))
	return append(rows, r.variants.buildRows()...)
}

func (r *report) printMisses(output io.Writer) {
	for _, measureRow := range r.buildRows() {
		for _, miss := range measureRow.misses {
			fmt.Fprintf(output, "%s: %s\n", measureRow.measure, miss)
		}
	}
}

func printTable(output io.Writer, tuningReport, heldOutReport *report) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "Measure\tTarget\tTuning set\tHeld-out set")
	heldOutRows := heldOutReport.buildRows()
	for index, tuningRow := range tuningReport.buildRows() {
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\n", tuningRow.measure, tuningRow.target, tuningRow.value, heldOutRows[index].value)
	}
	return table.Flush()
}

func formatShare(count, totalCount int) string {
	if totalCount == 0 {
		return "no cases"
	}
	return fmt.Sprintf("%d/%d (%.1f%%)", count, totalCount, 100*float64(count)/float64(totalCount))
}

func formatQuartiles(scores []float64) string {
	if len(scores) == 0 {
		return "no cases"
	}
	sorted := slices.Sorted(slices.Values(scores))
	lower, upper := stat.Quantile(0.25, stat.Empirical, sorted, nil), stat.Quantile(0.75, stat.Empirical, sorted, nil)
	return fmt.Sprintf("%g to %g (%g points)", lower, upper, upper-lower)
}
