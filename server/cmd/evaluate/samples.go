package main

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"mongkon/server/internal/analysis/posetrack"
)

// heldOutInterval holds out every third file of each subdirectory, in name order.
const heldOutInterval = 3

// sample is one labelled clip or pose track.
type sample struct {
	path      string
	technique techniqueLabel
	// isSideOn is false for a clip that is filmed more than about 45° off side-on.
	isSideOn bool
	// repetitionIntervals holds [startMs, endMs] pairs. It is empty when the repetitions are not labelled.
	repetitionIntervals [][2]int
	isHeldOut           bool
	track               posetrack.Track
}

// techniqueLabel says what a label means in terms of lessons.
type techniqueLabel struct {
	// categories are the lesson categories that the clip may pass.
	categories []string
	// lessonIDs are the lessons of the technique. The stance is not labelled, so a left kick has more than one.
	lessonIDs []string
}

var techniqueLabels = map[string]techniqueLabel{
	"none":           {},
	"stance":         {nil, []string{"stance_and_guard"}},
	"straight_punch": {[]string{"punch"}, []string{"jab", "cross"}},
	"hook_left":      {[]string{"punch"}, []string{"lead_hook"}},
	"hook":           {[]string{"punch"}, nil},
	"body_hook":      {[]string{"punch"}, nil},
	"uppercut":       {[]string{"punch"}, []string{"rear_uppercut"}},
	"elbow":          {[]string{"elbow"}, nil},
	"spear_elbow":    {[]string{"elbow"}, []string{"spear_elbow"}},
	"teep":           {[]string{"kick"}, []string{"lead_teep", "rear_teep"}},
	"low_kick":       {[]string{"kick"}, []string{"low_kick", "switch_kick"}},
	"body_kick":      {[]string{"kick"}, []string{"rear_body_kick", "switch_kick"}},
	"head_kick":      {[]string{"kick"}, []string{"head_kick"}},
	"side_kick":      {[]string{"kick"}, nil},
	"knee":           {[]string{"knee"}, []string{"straight_knee", "switch_knee"}},
	"flying_knee":    {[]string{"knee"}, []string{"flying_knee"}},
	"lead_knee":      {[]string{"knee"}, nil},
	"check":          {nil, []string{"lead_check"}},
	"check_and_kick": {[]string{"kick"}, []string{"check_and_counter"}},
}

// readSamples returns the files that the CSV files of directory list, and the other videos in its clips directory.
func readSamples(directory string) ([]sample, error) {
	samplesByPath := map[string]sample{}
	clipPaths, err := filepath.Glob(filepath.Join(directory, "clips", "*.m[op][v4]"))
	if err != nil {
		return nil, fmt.Errorf("list clips: %w", err)
	}
	for _, path := range clipPaths {
		samplesByPath[path] = sample{path: path, technique: findLabelByFileName(filepath.Base(path)), isSideOn: true}
	}
	labelPaths, err := filepath.Glob(filepath.Join(directory, "*.csv"))
	if err != nil {
		return nil, fmt.Errorf("list label files: %w", err)
	}
	for _, labelPath := range labelPaths {
		if err := readLabelFile(labelPath, samplesByPath); err != nil {
			return nil, fmt.Errorf("read labels: path=%s: %w", labelPath, err)
		}
	}
	if len(samplesByPath) == 0 {
		return nil, fmt.Errorf("read samples: no CSV file and no clips: directory=%s", directory)
	}

	var samples []sample
	fileCounts := map[string]int{}
	for _, path := range slices.Sorted(maps.Keys(samplesByPath)) {
		fileCounts[filepath.Dir(path)]++
		s := samplesByPath[path]
		s.isHeldOut = fileCounts[filepath.Dir(path)]%heldOutInterval == 0
		samples = append(samples, s)
	}
	return samples, nil
}

// findLabelByFileName returns the technique of the lesson whose id starts fileName, or no technique.
func findLabelByFileName(fileName string) techniqueLabel {
	for _, label := range techniqueLabels {
		if slices.ContainsFunc(label.lessonIDs, func(lessonID string) bool { return strings.HasPrefix(fileName, lessonID) }) {
			return label
		}
	}
	return techniqueLabel{}
}

func readLabelFile(labelPath string, samplesByPath map[string]sample) error {
	encoded, err := os.ReadFile(labelPath)
	if err != nil {
		return err
	}
	rows, err := csv.NewReader(bytes.NewReader(encoded)).ReadAll()
	if err != nil {
		return err
	}
	for rowIndex := 1; rowIndex < len(rows); rowIndex++ {
		fields := map[string]string{}
		for columnIndex, columnName := range rows[0] {
			fields[columnName] = rows[rowIndex][columnIndex]
		}
		s, err := parseSample(filepath.Dir(labelPath), fields)
		if err != nil {
			return fmt.Errorf("line %d: %w", rowIndex+1, err)
		}
		samplesByPath[s.path] = s
	}
	return nil
}

func parseSample(directory string, fields map[string]string) (sample, error) {
	label, isKnown := techniqueLabels[fields["technique"]+"_"+fields["striking_side"]]
	if !isKnown {
		if label, isKnown = techniqueLabels[fields["technique"]]; !isKnown {
			return sample{}, fmt.Errorf("technique: unknown value %q", fields["technique"])
		}
	}
	s := sample{path: filepath.Join(directory, fields["file"]), technique: label, isSideOn: fields["view"] != "oblique"}
	for text := range strings.FieldsSeq(fields["rep_intervals_ms"]) {
		var interval [2]int
		if _, err := fmt.Sscanf(text, "%d-%d", &interval[0], &interval[1]); err != nil {
			return sample{}, fmt.Errorf("rep_intervals_ms: value=%q: %w", text, err)
		}
		s.repetitionIntervals = append(s.repetitionIntervals, interval)
	}
	return s, nil
}
