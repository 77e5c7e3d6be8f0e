package catalog

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
)

func TestShippedContentIsValid(t *testing.T) {
	_, err := ReadContent(shippedContentDirectory)

	assert.NoError(t, err)
}

func TestErrorNamesFileAndField(t *testing.T) {
	const (
		styleFile    = "styles/muay_mat.yaml"
		captionsFile = "lessons/jab/captions.yaml"
		trackFile    = "lessons/jab/reference-track.json"
		wholeFile    = `(?s).*`
	)
	testCases := map[string]struct{ file, pattern, replacement, expectedText string }{
		"unknown key":              {jabFile, `baseXp:`, "baseXP:", "field baseXP not found"},
		"unknown nested key":       {jabFile, `limb:`, "arm:", "field arm not found"},
		"unknown metric":           {jabFile, `metric: \w+`, "metric: power", "criteria[0].measurement.metric:"},
		"inverted range":           {jabFile, `faulty: [\d.]+`, "faulty: 999", "criteria[0].range.low: inverted range"},
		"style weight above 1.5":   {jabFile, `muay_mat: 1.5`, "muay_mat: 1.6", "styleWeights.muay_mat: expected 1.0 to 1.5"},
		"style weight below 1.0":   {jabFile, `muay_mat: 1.5`, "muay_mat: 0.9", "styleWeights.muay_mat: expected 1.0 to 1.5"},
		"style weight too precise": {jabFile, `muay_mat: 1.5`, "muay_mat: 1.125", "at most 2 decimals"},
		"unknown style":            {jabFile, `muay_mat:`, "karate:", "styleWeights.karate: unknown style"},
		"unknown category":         {jabFile, `category: punch`, "category: throw", "category: expected oneof="},
		"difficulty above 5":       {jabFile, `difficulty: 1`, "difficulty: 6", "difficulty: expected max=5, value=6"},
		"missing title":            {jabFile, `title: Jab\n`, "", "title: is required"},
		"no criteria":              {jabFile, `(?s)\ncriteria:.*`, "", "criteria: expected min=4, count=0"},
		"duplicate criterion":      {jabFile, `id: guard`, "id: arm_extension", `.id: "arm_extension" is also the id of`},
		"invalid colour":           {styleFile, `color: .*`, "color: crimson", "color: expected hexcolor"},
		"caption without text":     {captionsFile, wholeFile, "- {startMs: 0, endMs: 9}", "[0].text:"},
		"inverted caption":         {captionsFile, wholeFile, "- {startMs: 9, endMs: 0, text: A}", "[0].endMs:"},
		"overlapping captions":     {captionsFile, wholeFile, "[{endMs: 9, text: A}, {startMs: 8, endMs: 20, text: B}]", "[1].startMs:"},
		"unknown criterion":        {captionsFile, wholeFile, "- {endMs: 9, criterion: pivot}", "[0].criterion:"},
		"text in a video file":     {"lessons/jab/video.mp4", wholeFile, "text", "expected video/mp4, detected text/plain"},
		"track without a person":   {trackFile, wholeFile, `{"width": 9, "height": 9, "frames": []}`, "no_pose"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			directory := createContentDirectory(t)
			replaceFirstMatch(t, filepath.Join(directory, testCase.file), testCase.pattern, testCase.replacement)

			_, err := ReadContent(directory)

			assert.ErrorContains(t, err, testCase.file)
			assert.ErrorContains(t, err, testCase.expectedText)
		})
	}
}

func TestErrorListsEveryMissingFile(t *testing.T) {
	directory := createContentDirectory(t)
	files := []string{
		"styles/muay_mat.webp", "lessons/jab/video.mp4", "lessons/jab/reference.mp4", "lessons/jab/reference-track.json",
		"lessons/jab/poster.webp", "lessons/jab/figure.webp", "lessons/jab/captions.yaml",
	}
	for _, file := range files {
		require.NoError(t, os.Remove(filepath.Join(directory, file)))
	}

	_, err := ReadContent(directory)

	for _, file := range files {
		assert.ErrorContains(t, err, file)
	}
}

func TestReferenceMustPassItsLesson(t *testing.T) {
	directory := createContentDirectory(t)
	// No elbow opens to 190 degrees.
	replaceFirstMatch(t, filepath.Join(directory, jabFile), `low: \{ faulty: 1\d\d,.*`, "low: { faulty: 190, good: 200, ideal: 210 }")

	_, err := ReadContent(directory)

	assert.ErrorContains(t, err, "lessons/jab/reference-track.json: expected a pass of its own lesson")
}

func TestLessonOrderMustBeUnique(t *testing.T) {
	directory := createContentDirectory(t)
	addLesson(t, directory, "double_jab")
	replaceFirstMatch(t, filepath.Join(directory, jabFile), `order: 1`, "order: 2")

	_, err := ReadContent(directory)

	assert.ErrorContains(t, err, jabFile+": order: 2 is also the order of double_jab")
}

func TestLessonIDMustBeSnakeCase(t *testing.T) {
	directory := createContentDirectory(t)
	addLesson(t, directory, "Jab copy")

	_, err := ReadContent(directory)

	assert.ErrorContains(t, err, "lessons/Jab copy/lesson.yaml: id:")
}

func TestContentNeedsLessonOpenAtZeroXP(t *testing.T) {
	directory := createContentDirectory(t)
	replaceFirstMatch(t, filepath.Join(directory, jabFile), `requiredXp: 0`, "requiredXp: 1")

	_, err := ReadContent(directory)

	assert.ErrorContains(t, err, "expected at least one lesson with requiredXp=0")
}

func TestCriterionCaptionGetsIDAndTitle(t *testing.T) {
	directory := createContentDirectory(t)
	writeFile(t, filepath.Join(directory, "lessons/jab/captions.yaml"), "- {startMs: 100, endMs: 900, criterion: arm_extension}")

	lesson := readValidContent(t, directory).Lessons[0]

	criterion := lesson.Criteria[findCriterionIndex(lesson.Criteria, "jab.arm_extension")]
	expected := Caption{StartMs: 100, EndMs: 900, Text: criterion.Title, CriterionID: new("jab.arm_extension")}
	assert.Equal(t, []Caption{expected}, lesson.Captions)
}

func TestReferenceHoldsScoresOfItsTrack(t *testing.T) {
	directory := createContentDirectory(t)
	track, err := posetrack.ReadFile(filepath.Join(directory, "lessons/jab/reference-track.json"))
	require.NoError(t, err)

	lesson := readValidContent(t, directory).Lessons[0]

	expected, err := scoring.ScoreTrack(track, lesson.BuildRubric(), nil)
	require.NoError(t, err)
	assert.Equal(t, expected.OverallScore, lesson.Reference.OverallScore)
	assert.Equal(t, expected.Repetitions[0].PeakMs, lesson.Reference.PeakMs)
	assert.Equal(t, expected.CriterionResults[0].Score, lesson.Reference.CriterionScores[lesson.Criteria[0].ID])
}
