package catalog

import (
	"errors"
	"fmt"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
)

const (
	stylesDirectoryName  = "styles"
	lessonsDirectoryName = "lessons"
	lessonFileName       = "lesson.yaml"
)

var idPattern = regexp.MustCompile(`^[a-z0-9_]+$`)

// Content is a validated content directory. Styles and Lessons are in catalogue order.
type Content struct {
	Styles     []Style
	Lessons    []Lesson
	MediaFiles []MediaFile
}

// ReadContent reads and validates every style and lesson. The error has one line for each fault.
func ReadContent(contentDirectory string) (Content, error) {
	reader := contentReader{directory: contentDirectory}
	reader.readStyles()
	reader.readLessons()
	if err := errors.Join(reader.errs...); err != nil {
		return Content{}, err
	}

	content := reader.content
	if len(content.Styles) == 0 {
		return Content{}, fmt.Errorf("%s: expected at least one style", contentDirectory)
	}
	if !slices.ContainsFunc(content.Lessons, func(lesson Lesson) bool { return lesson.RequiredXP == 0 }) {
		return Content{}, fmt.Errorf("%s: expected at least one lesson with requiredXp=0", contentDirectory)
	}
	slices.SortFunc(content.Styles, func(first, second Style) int { return first.SortOrder - second.SortOrder })
	slices.SortFunc(content.Lessons, func(first, second Lesson) int { return first.SortOrder - second.SortOrder })
	return content, nil
}

// contentReader continues after an error, so that an editor sees every fault in one run.
type contentReader struct {
	directory string
	styleIDs  []string
	content   Content
	errs      []error
}

func (reader *contentReader) addError(err error) {
	if err != nil {
		reader.errs = append(reader.errs, err)
	}
}

func (reader *contentReader) readStyles() {
	entries, err := os.ReadDir(filepath.Join(reader.directory, stylesDirectoryName))
	reader.addError(err)
	for _, entry := range entries {
		if styleID, isYAML := strings.CutSuffix(entry.Name(), ".yaml"); isYAML {
			reader.styleIDs = append(reader.styleIDs, styleID)
			reader.readStyle(styleID)
		}
	}
}

func (reader *contentReader) readStyle(styleID string) {
	basePath := filepath.Join(reader.directory, stylesDirectoryName, styleID)
	path := basePath + ".yaml"
	style := Style{ID: styleID, ImageKey: reader.addMediaFile(basePath + ".webp")}
	if err := decodeYAMLFile(path, &style); err != nil {
		reader.addError(err)
		return
	}
	errs := append(validateFields(style), validateID(styleID))
	for _, other := range reader.content.Styles {
		if other.SortOrder == style.SortOrder {
			errs = append(errs, newDuplicateOrderError(other.ID, other.SortOrder))
		}
	}
	reader.addError(joinFileErrors(path, errs...))
	reader.content.Styles = append(reader.content.Styles, style)
}

func (reader *contentReader) readLessons() {
	entries, err := os.ReadDir(filepath.Join(reader.directory, lessonsDirectoryName))
	reader.addError(err)
	for _, entry := range entries {
		if entry.IsDir() {
			reader.readLessonDirectory(entry.Name())
		}
	}
}

func (reader *contentReader) readLessonDirectory(lessonID string) {
	buildPath := func(fileName string) string { return buildLessonPath(reader.directory, lessonID, fileName) }
	lesson, err := ReadLesson(reader.directory, lessonID)
	if err != nil {
		reader.addError(err)
		return
	}
	reader.addError(joinFileErrors(buildPath(lessonFileName), reader.validateCrossReferences(lesson)...))

	lesson.Captions, err = readCaptions(buildPath("captions.yaml"), lesson)
	reader.addError(err)
	trackPath := buildPath("reference-track.json")
	if lesson.Reference, err = scoreReferenceTrack(trackPath, lesson.BuildRubric()); err != nil {
		reader.addError(err)
	} else {
		lesson.Reference.PoseTrackKey = reader.addMediaFile(trackPath)
	}
	lesson.Reference.ClipKey = reader.addMediaFile(buildPath("reference.mp4"))
	lesson.VideoKey = reader.addMediaFile(buildPath("video.mp4"))
	lesson.PosterKey = reader.addMediaFile(buildPath("poster.webp"))
	lesson.FigureKey = reader.addMediaFile(buildPath("figure.webp"))
	reader.content.Lessons = append(reader.content.Lessons, lesson)
}

// validateCrossReferences checks lesson against the styles and the lessons that were read before it.
func (reader *contentReader) validateCrossReferences(lesson Lesson) []error {
	errs := []error{validateID(lesson.ID)}
	for _, styleID := range slices.Sorted(maps.Keys(lesson.StyleWeights)) {
		if !slices.Contains(reader.styleIDs, styleID) {
			errs = append(errs, fmt.Errorf("styleWeights.%s: unknown style, expected one of %q", styleID, reader.styleIDs))
		}
	}
	for _, other := range reader.content.Lessons {
		if other.SortOrder == lesson.SortOrder {
			errs = append(errs, newDuplicateOrderError(other.ID, other.SortOrder))
		}
	}
	return errs
}

// addMediaFile adds the file at path to the content and returns its storage key.
func (reader *contentReader) addMediaFile(path string) string {
	file, err := readMediaFile(path)
	reader.addError(err)
	reader.content.MediaFiles = append(reader.content.MediaFiles, file)
	return file.Key
}

func validateID(id string) error {
	if !idPattern.MatchString(id) {
		return fmt.Errorf("id: expected a name that matches %s, value=%q", idPattern, id)
	}
	return nil
}

func newDuplicateOrderError(otherID string, order int) error {
	return fmt.Errorf("order: %d is also the order of %s", order, otherID)
}
