package catalog

import (
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	shippedContentDirectory = "../../content"
	jabFile                 = "lessons/jab/lesson.yaml"
)

// createContentDirectory returns a temporary copy of the shipped styles and the jab lesson.
func createContentDirectory(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	for _, subdirectory := range []string{"styles", "lessons/jab"} {
		source := os.DirFS(filepath.Join(shippedContentDirectory, subdirectory))
		require.NoError(t, os.CopyFS(filepath.Join(directory, subdirectory), source))
	}
	return directory
}

// addLesson copies the jab lesson to lessonID, as the second lesson.
func addLesson(t *testing.T, directory, lessonID string) {
	t.Helper()
	source := os.DirFS(filepath.Join(directory, "lessons/jab"))
	require.NoError(t, os.CopyFS(filepath.Join(directory, "lessons", lessonID), source))
	replaceFirstMatch(t, filepath.Join(directory, "lessons", lessonID, "lesson.yaml"), `order: \d+`, "order: 2")
}

func replaceFirstMatch(t *testing.T, path, pattern, replacement string) {
	t.Helper()
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	bounds := regexp.MustCompile(pattern).FindIndex(data)
	require.NotNil(t, bounds, "pattern=%q path=%s", pattern, path)
	writeFile(t, path, string(data[:bounds[0]])+replacement+string(data[bounds[1]:]))
}

func writeFile(t *testing.T, path, text string) {
	t.Helper()
	require.NoError(t, os.WriteFile(path, []byte(text), 0o600))
}

func readValidContent(t *testing.T, directory string) Content {
	t.Helper()
	content, err := ReadContent(directory)
	require.NoError(t, err)
	return content
}
