package catalog

import (
	"errors"
	"fmt"
)

// readCaptions reads a captions.yaml. A caption that names a criterion gets that criterion's id and title.
func readCaptions(path string, lesson Lesson) ([]Caption, error) {
	var entries []Caption
	if err := decodeYAMLFile(path, &entries); err != nil {
		return nil, err
	}
	captions := make([]Caption, len(entries))
	var errs []error
	previousEndMs := 0
	for index, entry := range entries {
		caption, err := buildCaption(entry, previousEndMs, lesson)
		if err != nil {
			errs = append(errs, fmt.Errorf("[%d].%w", index, err))
		}
		captions[index] = caption
		previousEndMs = entry.EndMs
	}
	return captions, joinFileErrors(path, errs...)
}

func buildCaption(entry Caption, previousEndMs int, lesson Lesson) (Caption, error) {
	switch {
	case entry.StartMs < previousEndMs:
		return Caption{}, fmt.Errorf("startMs: expected at least %d, value=%d", previousEndMs, entry.StartMs)
	case entry.EndMs <= entry.StartMs:
		return Caption{}, fmt.Errorf("endMs: expected more than startMs=%d, value=%d", entry.StartMs, entry.EndMs)
	case (entry.Text == "") == (entry.CriterionID == nil):
		return Caption{}, errors.New("text: expected either text or criterion")
	case entry.CriterionID == nil:
		return entry, nil
	}

	criterionIndex := findCriterionIndex(lesson.Criteria, buildCriterionID(lesson.ID, *entry.CriterionID))
	if criterionIndex < 0 {
		return Caption{}, fmt.Errorf("criterion: %s has no criterion with id %q", lessonFileName, *entry.CriterionID)
	}
	criterion := lesson.Criteria[criterionIndex]
	return Caption{StartMs: entry.StartMs, EndMs: entry.EndMs, Text: criterion.Title, CriterionID: &criterion.ID}, nil
}
