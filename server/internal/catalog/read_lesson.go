package catalog

import (
	"fmt"
	"maps"
	"math"
	"path/filepath"
	"slices"

	"mongkon/server/internal/analysis/scoring"
)

// ReadLesson reads and validates the lesson.yaml of lessonID. The lesson has no media keys, captions or reference.
func ReadLesson(contentDirectory, lessonID string) (Lesson, error) {
	path := buildLessonPath(contentDirectory, lessonID, lessonFileName)
	lesson := Lesson{LessonSummary: LessonSummary{ID: lessonID}}
	if err := decodeYAMLFile(path, &lesson); err != nil {
		return Lesson{}, err
	}
	errs := slices.Concat(
		validateFields(lesson),
		validateStyleWeights(lesson.StyleWeights),
		[]error{lesson.BuildRubric().Validate()},
		validateCriterionKeys(lesson.Criteria),
	)
	if err := joinFileErrors(path, errs...); err != nil {
		return Lesson{}, err
	}

	if lesson.StyleWeights == nil {
		lesson.StyleWeights = map[string]float64{}
	}
	for index, criterion := range lesson.Criteria {
		lesson.Criteria[index].ID = buildCriterionID(lessonID, criterion.ID)
		if !lesson.HasCriterionCategory(criterion.Category) {
			lesson.CriterionCategories = append(lesson.CriterionCategories, criterion.Category)
		}
	}
	return lesson, nil
}

func validateStyleWeights(styleWeights map[string]float64) []error {
	var errs []error
	for _, styleID := range slices.Sorted(maps.Keys(styleWeights)) {
		// XP is calculated in integers, from the weight in hundredths.
		weight := styleWeights[styleID]
		if weight < DefaultStyleWeight || weight > MaxStyleWeight || math.Round(weight*100)/100 != weight {
			errs = append(errs, fmt.Errorf("styleWeights.%s: expected %.1f to %.1f with at most 2 decimals, value=%g",
				styleID, DefaultStyleWeight, MaxStyleWeight, weight))
		}
	}
	return errs
}

func validateCriterionKeys(criteria []scoring.Criterion) []error {
	var errs []error
	for index, criterion := range criteria {
		if firstIndex := findCriterionIndex(criteria, criterion.ID); firstIndex != index {
			errs = append(errs, fmt.Errorf("criteria[%d].id: %q is also the id of criteria[%d]", index, criterion.ID, firstIndex))
		}
	}
	return errs
}

func findCriterionIndex(criteria []scoring.Criterion, criterionID string) int {
	return slices.IndexFunc(criteria, func(criterion scoring.Criterion) bool { return criterion.ID == criterionID })
}

func buildCriterionID(lessonID, criterionKey string) string {
	return lessonID + "." + criterionKey
}

func buildLessonPath(contentDirectory, lessonID, fileName string) string {
	return filepath.Join(contentDirectory, lessonsDirectoryName, lessonID, fileName)
}
