package catalog

import (
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/storage"
	"mongkon/server/test/testdb"
)

// publisher publishes a temporary content directory to its own database and store.
type publisher struct {
	t         *testing.T
	directory string
	db        *gorm.DB
	store     storage.Store
}

func newPublisher(t *testing.T) publisher {
	t.Helper()
	t.Parallel()
	store, err := storage.OpenDirectory(t.TempDir())
	require.NoError(t, err)
	return publisher{t: t, directory: createContentDirectory(t), db: testdb.Open(t), store: store}
}

func (p publisher) publishDirectory() Content {
	content := readValidContent(p.t, p.directory)
	require.NoError(p.t, PublishContent(p.t.Context(), p.db, p.store, content))
	return content
}

func (p publisher) getJab() Lesson {
	lesson, err := GetLesson(p.db, "jab")
	require.NoError(p.t, err)
	return lesson
}

func (p publisher) listLessonIDs() []string {
	lessons, err := ListLessons(p.db)
	require.NoError(p.t, err)
	var lessonIDs []string
	for _, lesson := range lessons {
		lessonIDs = append(lessonIDs, lesson.ID)
	}
	return lessonIDs
}

func (p publisher) readObject(key string) []byte {
	object, err := p.store.Open(p.t.Context(), key)
	require.NoError(p.t, err)
	defer object.Close()
	data, err := io.ReadAll(object)
	require.NoError(p.t, err)
	return data
}

func (p publisher) readJabFile(fileName string) []byte {
	data, err := os.ReadFile(buildLessonPath(p.directory, "jab", fileName))
	require.NoError(p.t, err)
	return data
}

// retireLesson publishes a second lesson, and then the directory without it.
func (p publisher) retireLesson(lessonID string) Lesson {
	addLesson(p.t, p.directory, lessonID)
	lesson := p.publishDirectory().Lessons[1]
	require.NoError(p.t, os.RemoveAll(filepath.Join(p.directory, "lessons", lessonID)))
	p.publishDirectory()
	return lesson
}

func TestPublishedLessonEqualsItsFiles(t *testing.T) {
	p := newPublisher(t)

	content := p.publishDirectory()

	assert.Equal(t, content.Lessons[0], p.getJab())
}

func TestPublishedStylesEqualTheirFiles(t *testing.T) {
	p := newPublisher(t)
	content := p.publishDirectory()

	styles, err := ListStyles(p.db)

	require.NoError(t, err)
	assert.Equal(t, content.Styles, styles)
}

func TestRepeatedPublishChangesNothing(t *testing.T) {
	p := newPublisher(t)
	expected := p.publishDirectory().Lessons[0]

	p.publishDirectory()

	assert.Equal(t, expected, p.getJab())
}

func TestPublishAppliesEdits(t *testing.T) {
	p := newPublisher(t)
	expected := p.publishDirectory().Lessons[0]
	replaceFirstMatch(t, filepath.Join(p.directory, jabFile), `thaiName: .*\n`, "")
	replaceFirstMatch(t, filepath.Join(p.directory, jabFile), `passThreshold: \d+`, "passThreshold: 41")
	expected.ThaiName, expected.Criteria[0].PassThreshold = nil, 41

	p.publishDirectory()

	assert.Equal(t, expected, p.getJab())
}

func TestLessonsAreListedInCatalogueOrder(t *testing.T) {
	p := newPublisher(t)
	addLesson(t, p.directory, "double_jab")

	p.publishDirectory()

	assert.Equal(t, []string{"jab", "double_jab"}, p.listLessonIDs())
}

func TestReplacedVideoGetsNewKeyAndOldKeyStillOpens(t *testing.T) {
	p := newPublisher(t)
	oldKey := p.publishDirectory().Lessons[0].VideoKey
	oldVideo, newVideo := p.readJabFile("video.mp4"), p.readJabFile("reference.mp4")
	writeFile(t, buildLessonPath(p.directory, "jab", "video.mp4"), string(newVideo))

	p.publishDirectory()

	assert.Equal(t, newVideo, p.readObject(p.getJab().VideoKey))
	assert.Equal(t, oldVideo, p.readObject(oldKey))
}

func TestFailedMediaWriteKeepsPreviousCatalogue(t *testing.T) {
	p := newPublisher(t)
	p.publishDirectory()
	addLesson(t, p.directory, "double_jab")
	content := readValidContent(t, p.directory)
	content.MediaFiles = append(content.MediaFiles, MediaFile{Path: "missing.mp4", Key: "content/missing.mp4"})

	require.ErrorIs(t, PublishContent(t.Context(), p.db, p.store, content), os.ErrNotExist)

	assert.Equal(t, []string{"jab"}, p.listLessonIDs())
}

func TestRetiredLessonLeavesCatalogue(t *testing.T) {
	p := newPublisher(t)
	p.retireLesson("double_jab")

	_, err := GetLesson(p.db, "double_jab")

	require.ErrorIs(t, err, apperror.ErrNotFound)
	assert.Equal(t, []string{"jab"}, p.listLessonIDs())
}

func TestRetiredLessonKeepsRubricForQueuedSubmissions(t *testing.T) {
	p := newPublisher(t)
	expected := p.retireLesson("double_jab").BuildRubric()

	lesson, err := GetLessonIncludingRetired(p.db, "double_jab")

	require.NoError(t, err)
	assert.Equal(t, expected, lesson.BuildRubric())
}

func TestRetiredLessonCanBePublishedAgain(t *testing.T) {
	p := newPublisher(t)
	p.retireLesson("double_jab")
	addLesson(t, p.directory, "double_jab")

	p.publishDirectory()

	assert.Equal(t, []string{"jab", "double_jab"}, p.listLessonIDs())
}
